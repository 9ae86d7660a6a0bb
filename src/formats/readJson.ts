import * as v from 'valibot';

import { upgradeRecord } from '~/engine/run/upgrade';
import { POINT_COLUMNS, TURN_COLUMNS } from '~/model/columns';
import { isKept, type RunRecord, type Segment } from '~/model/run';
import type { Session } from '~/model/session';

import { contradiction, correctionContradiction, segmentContradiction } from './contradictions';
import { FileError } from './errors';
import { JSON_FORMAT, JSON_VERSION } from './json';
import { FirstReleaseFileSchema, RunFileSchema } from './jsonSchema';
import { type Labels, NO_LABELS } from './labels';
import { MAX_JSON_BYTES, refuseOver } from './limits';
import { readRows } from './rows';
import { decodeText } from './text';

export interface RunFile {
  record: RunRecord;
  session: Session | null;
  /** Absent where the format has none. */
  labels?: Labels;
}

const FileSchema = v.variant('version', [RunFileSchema, FirstReleaseFileSchema]);
type Checked = v.InferOutput<typeof FileSchema>;
type CheckedRun = v.InferOutput<typeof RunFileSchema>['run'];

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

/** `path` is where the file has the run. */
function checkedRecord(json: CheckedRun, session: Session | null, path: string): RunRecord {
  const { points, turns, falls, segments: listed, holes, ...run } = json;
  const segments = listed.map((segment): Segment => {
    if (segment.kind !== 'descent') return segment;
    const { number, ...descent } = segment;
    return descent;
  });
  const record = { run, segments, ...listsOf(json), ...(holes && { holes }) };
  const field = contradiction(record, session) ?? segmentContradiction(record);
  refuse(field && path + field.slice('run'.length));
  return record;
}

function toRecord(file: Checked): RunRecord {
  if (file.version === 1) {
    const { points, turns, falls, ...run } = file.run;
    const record = { run, ...listsOf(file.run) };
    refuse(contradiction(record, file.session));
    return upgradeRecord(record);
  }
  const record = checkedRecord(file.run, file.session, 'run');
  if (!file.corrected) return record;
  const original = checkedRecord(file.corrected.original, file.session, 'corrected.original');
  const corrected = { original, corrections: file.corrected.corrections };
  refuse(correctionContradiction(record, corrected));
  return { ...record, corrected };
}

function labelsIn(file: Checked): Labels {
  const labels = (file.version === 1 ? undefined : file.labels) ?? NO_LABELS;
  const odd = labels.pistes.findIndex(({ line }) => line.way.length % 2 !== 0);
  refuse(odd < 0 ? null : `labels.pistes.${odd}.line.way`);
  return labels;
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
  return { record, session: file.session, labels: labelsIn(file) };
}
