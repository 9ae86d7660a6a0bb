import * as v from 'valibot';

import { upgradeRecord } from '~/engine/run/upgrade';
import { POINT_COLUMNS, TURN_COLUMNS } from '~/model/columns';
import { isKept, type RunRecord, type Segment } from '~/model/run';
import type { Session } from '~/model/session';

import { contradiction, segmentContradiction } from './contradictions';
import { FileError } from './errors';
import { JSON_FORMAT, JSON_VERSION } from './json';
import { FirstReleaseFileSchema, RunFileSchema } from './jsonSchema';
import { MAX_JSON_BYTES, refuseOver } from './limits';
import { readRows } from './rows';
import { decodeText } from './text';

export interface RunFile {
  record: RunRecord;
  session: Session | null;
}

const FileSchema = v.variant('version', [RunFileSchema, FirstReleaseFileSchema]);
type Checked = v.InferOutput<typeof FileSchema>;

const NewerFileSchema = v.object({ version: v.pipe(v.number(), v.gtValue(JSON_VERSION)) });

/** Enough to see whether the outermost brackets close. */
const TAIL_CHARS = 64;

function parse(text: string): Checked {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const closed = /[\]}]\s*}\s*$/.test(text.slice(-TAIL_CHARS));
    throw new FileError('backup', closed ? 'damaged' : 'cutShort');
  }
  if (v.is(NewerFileSchema, json)) throw new FileError('backup', 'newerVersion');
  const result = v.safeParse(FileSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  throw new FileError('backup', 'damaged', v.getDotPath(result.issues[0]) ?? undefined);
}

function refuse(field: string | null): void {
  if (field) throw new FileError('backup', 'damaged', field);
}

function listsOf({ points, turns, falls }: Checked['run']) {
  return {
    points: readRows(points, POINT_COLUMNS),
    turns: readRows(turns, TURN_COLUMNS),
    falls: falls.map(({ runId, ...fall }) => fall),
  };
}

function toRecord(file: Checked): RunRecord {
  const lists = listsOf(file.run);
  if (file.version === 1) {
    const { points, turns, falls, ...run } = file.run;
    refuse(contradiction({ run, ...lists }, file.session));
    return upgradeRecord({ run, ...lists });
  }
  const { points, turns, falls, segments: listed, holes, ...run } = file.run;
  const segments = listed.map((segment): Segment => {
    if (segment.kind !== 'descent') return segment;
    const { number, ...descent } = segment;
    return descent;
  });
  const record = { run, segments, ...lists, ...(holes && { holes }) };
  refuse(contradiction(record, file.session) ?? segmentContradiction(record));
  return record;
}

/** Reads the JSON export back. `null` for a file that some other program wrote. */
export function readRunJson(bytes: Uint8Array): RunFile | null {
  refuseOver(MAX_JSON_BYTES, bytes.length, 'backup');
  const text = decodeText(bytes);
  if (!text.includes(`"${JSON_FORMAT}"`)) return null;

  const file = parse(text);
  const record = toRecord(file);
  // The command line can export a recording that was too short to keep.
  if (!isKept(record.run)) throw new FileError('backup', 'noRuns');
  return { record, session: file.session };
}
