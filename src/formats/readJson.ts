import * as v from 'valibot';

import type { RunRecord } from '~/model/run';
import type { Session } from '~/model/session';

import { FileError } from './errors';
import { JSON_FORMAT, JSON_VERSION } from './json';
import { RunFileSchema } from './jsonSchema';
import { MAX_JSON_BYTES, refuseOver } from './limits';
import { decodeText } from './text';

export interface RunFile {
  record: RunRecord;
  session: Session | null;
}

type Checked = v.InferOutput<typeof RunFileSchema>;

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
  const result = v.safeParse(RunFileSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  throw new FileError('backup', 'damaged', v.getDotPath(result.issues[0]) ?? undefined);
}

/** The field that is at odds with the rest, which a schema cannot see. */
function contradiction({ run, session }: Checked): string | null {
  const { points, turns, falls } = run;
  if (run.endedAt !== null && run.endedAt < run.startedAt) return 'run.endedAt';
  if (points.some((point, i) => i > 0 && point.t < points[i - 1]!.t)) return 'run.points';
  if (turns.some((turn, i) => i > 0 && turn.startT < turns[i - 1]!.startT)) return 'run.turns';
  if (run.turnCount !== turns.length) return 'run.turnCount';
  if (run.fallCount !== falls.length) return 'run.fallCount';
  if (session && session.id !== run.sessionId) return 'run.sessionId';
  return null;
}

function toRecord({ points, turns, falls, ...run }: Checked['run']): RunRecord {
  return {
    run,
    points: points.map(({ t, lat, lon, altM, speedMs, pressureHpa, phase, afterGap }) => ({
      t,
      lat,
      lon,
      altM,
      speedMs,
      pressureHpa,
      phase,
      afterGap,
    })),
    turns: turns.map(({ id, runId, index, ...turn }) => turn),
    falls: falls.map(({ runId, ...fall }) => fall),
  };
}

/** Reads the JSON export back. `null` for a file that some other program wrote. */
export function readRunJson(bytes: Uint8Array): RunFile | null {
  refuseOver(MAX_JSON_BYTES, bytes.length, 'backup');
  const text = decodeText(bytes);
  if (!text.includes(`"${JSON_FORMAT}"`)) return null;

  const checked = parse(text);
  const field = contradiction(checked);
  if (field) throw new FileError('backup', 'damaged', field);
  // The command line can export a recording that was too short to keep.
  if (checked.run.state === 'discarded' && checked.run.fallCount === 0) {
    throw new FileError('backup', 'noRuns');
  }
  return { record: toRecord(checked.run), session: checked.session };
}
