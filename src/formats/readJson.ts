import * as v from 'valibot';

import { upgrading } from '~/engine/run/upgrade';
import { atOnce, stage, type Steps } from '~/engine/steps';
import { POINT_COLUMNS, TURN_COLUMNS } from '~/model/columns';
import { isKept, type RunRecord, type Segment } from '~/model/run';
import type { BackedUpSession } from '~/model/session';

import { ROWS_PER_CHUNK } from './chunks';
import { CHUNK_BYTES, type Content } from './content';
import { contradiction, correctionContradiction, segmentContradiction } from './contradictions';
import { FileError, refuse } from './errors';
import { JSON_FORMAT, JSON_VERSION } from './json';
import { JsonLists, LONG_LISTS } from './jsonLists';
import { FirstReleaseFileSchema, RunFileSchema, SkiersFileSchema } from './jsonSchema';
import { type Labels, NO_LABELS, type Skiers } from './labels';
import { MAX_JSON_BYTES } from './limits';
import { readPlainRows, readRows } from './rows';
import { span, type Step, stepThrough } from './step';
import { decodeText, readText } from './text';

export interface RunFile {
  record: RunRecord;
  session: BackedUpSession | null;
  /** Absent where the format has none. */
  labels?: Labels;
}

export type Backup = (RunFile | { skiers: Skiers }) & {
  /** It had a learner that does not fit the schema, and is read without. */
  lostLearner?: true;
};

const FileSchema = v.variant('version', [RunFileSchema, FirstReleaseFileSchema]);
type Checked = v.InferOutput<typeof FileSchema>;
type CheckedRun = v.InferOutput<typeof RunFileSchema>['run'];
type Lists = Partial<Record<(typeof LONG_LISTS)[number], unknown>>;

const NewerFileSchema = v.object({ version: v.pipe(v.number(), v.gtValue(JSON_VERSION)) });
const RUN = RunFileSchema.entries.run.entries;
const FIRST_RELEASE_RUN = FirstReleaseFileSchema.entries.run.entries;

/** The share of a version 1 file's time that goes to its rows. The rest is upgrading. */
const CHECKING = 0.3;
/** Enough to see whether the outermost brackets close. */
const TAIL_CHARS = 64;

function refuseField(field: string | null): void {
  if (field) throw new FileError('backup', 'damaged', field);
}

function checked<T>(
  schema: v.GenericSchema<unknown, T>,
  json: unknown,
  at = (path: string) => path,
): T {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (result.success) return result.output;
  throw new FileError('backup', 'damaged', at(v.getDotPath(result.issues[0]) ?? '') || undefined);
}

/** Checks a long list a chunk at a time, and keeps what `read` makes of each. */
function* rowsOf<Json, Row>(
  schema: v.GenericSchema<unknown, Json[]>,
  list: unknown,
  path: string,
  read: (rows: Json[]) => Row[],
  readQuickly?: (rows: unknown[]) => Row[] | null,
): Steps<Row[]> {
  const json = list as unknown[];
  const rows: Row[] = [];
  for (let from = 0; from < json.length; from += ROWS_PER_CHUNK) {
    yield from / json.length;
    const at = (within: string) => `${path}.${within.replace(/^\d+/, row => `${from + +row}`)}`;
    const chunk = json.slice(from, from + ROWS_PER_CHUNK);
    rows.push(...(readQuickly?.(chunk) ?? read(checked(schema, chunk, at))));
    // So that the rows are not in memory twice.
    json.fill(null, from, from + ROWS_PER_CHUNK);
  }
  return rows;
}

function* listsOf(
  { id, falls }: Checked['run'],
  lists: Lists,
  path: string,
  version: Checked['version'],
) {
  const { points, turns } = version === 1 ? FIRST_RELEASE_RUN : RUN;
  const isOwn = (point: unknown) => (point as { runId?: unknown } | null)?.runId === id;
  return {
    points: yield* rowsOf(
      points,
      lists.points,
      `${path}.points`,
      rows => readRows(rows, POINT_COLUMNS),
      rows => (rows.every(isOwn) ? readPlainRows(rows, POINT_COLUMNS) : null),
    ),
    turns: yield* rowsOf(turns, lists.turns, `${path}.turns`, rows => readRows(rows, TURN_COLUMNS)),
    falls: falls.map(({ runId, ...fall }) => fall),
  };
}

function segmentOf(segment: CheckedRun['segments'][number]): Segment {
  if (segment.kind !== 'descent') return segment;
  const { number, ...descent } = segment;
  return descent;
}

/** `path` is where the file has the run. */
function* checkedRecord(
  json: CheckedRun,
  lists: Lists,
  session: BackedUpSession | null,
  path: string,
): Steps<RunRecord> {
  const { points, turns, falls, segments: _, holes, ...run } = json;
  const rest = yield* listsOf(json, lists, path, JSON_VERSION);
  const segments = yield* rowsOf(RUN.segments, lists.segments, `${path}.segments`, rows =>
    rows.map(segmentOf),
  );
  const record = { run, segments, ...rest, ...(holes && { holes }) };
  const field = contradiction(record, session) ?? segmentContradiction(record);
  refuseField(field && path + field.slice('run'.length));
  return record;
}

function* toRecord(file: Checked, lists: Lists, originalLists: Lists): Steps<RunRecord> {
  const { session } = file;
  if (file.version === 1) {
    const { points, turns, falls, ...run } = file.run;
    const record = { run, ...(yield* stage(listsOf(file.run, lists, 'run', 1), 0, CHECKING)) };
    refuseField(contradiction(record, session));
    return yield* stage(upgrading(record), CHECKING, 1);
  }
  const record = yield* checkedRecord(file.run, lists, session, 'run');
  if (!file.corrected) return record;
  const { corrections, original: json } = file.corrected;
  const original = yield* checkedRecord(json, originalLists, session, 'corrected.original');
  refuseField(correctionContradiction(record, { original, corrections }));
  return { ...record, corrected: { original, corrections } };
}

function labelsIn(file: Checked): Labels {
  const labels = (file.version === 1 ? undefined : file.labels) ?? NO_LABELS;
  const odd = labels.pistes.findIndex(({ line }) => line.way.length % 2 !== 0);
  refuseField(odd < 0 ? null : `labels.pistes.${odd}.line.way`);
  refuseField(labels.pupil && labels.pupil.id !== file.session?.pupilId ? 'labels.pupil.id' : null);
  return labels;
}

/** Each pair is a learner as the file has it, and as it is after checking. */
function lossIn(pairs: [given: unknown, kept: unknown][]): Pick<Backup, 'lostLearner'> {
  return pairs.some(([given, kept]) => given && !kept) ? { lostLearner: true } : {};
}

function skiersIn(json: unknown): Backup {
  const { skiers } = checked(SkiersFileSchema, json);
  const learnersOf = ({ owner, pupils }: Skiers) => [owner, ...pupils.map(p => p.learner)];
  const kept = learnersOf(skiers);
  const given = learnersOf((json as { skiers: Skiers }).skiers);
  return { skiers, ...lossIn(given.map((learner, i) => [learner, kept[i]])) };
}

/** Reads the JSON export back, from its text in pieces. */
class RunJsonReader {
  private readonly json = new JsonLists();
  private isOurs = false;
  private tail = '';

  write(text: string): void {
    const recent = this.tail + text;
    this.isOurs ||= recent.includes(`"${JSON_FORMAT}"`);
    this.tail = recent.slice(-TAIL_CHARS);
    if (!this.json.isOverrun) this.json.write(text);
  }

  /** `null` for a file that some other program wrote. */
  *end(): Steps<Backup | null> {
    if (!this.isOurs) return null;
    const json = this.json.end();
    if (json === undefined) {
      throw new FileError('backup', this.json.isClosed(this.tail) ? 'damaged' : 'cutShort');
    }
    if (v.is(NewerFileSchema, json)) throw new FileError('backup', 'newerVersion');

    const { run, corrected, labels, skiers } = Object(json) as {
      run?: unknown;
      corrected?: { original?: unknown };
      labels?: Labels;
      skiers?: unknown;
    };
    if (skiers && !run) return skiersIn(json);
    const lists = [this.takeLists(run), this.takeLists(corrected?.original)] as const;
    const file = checked(FileSchema, json);
    const record = yield* toRecord(file, ...lists);
    // The command line can export a recording that was too short to keep.
    if (!isKept(record.run)) throw new FileError('backup', 'noRuns');
    const kept = labelsIn(file);
    const loss = lossIn([[labels?.pupil?.learner, kept.pupil?.learner]]);
    return { record, session: file.session, labels: kept, ...loss };
  }

  /** Leaves a run's long lists empty, so that the rest of it can be checked at once. */
  private takeLists(json: unknown): Lists {
    const run = Object(json) as Lists;
    const lists: Lists = {};
    for (const name of LONG_LISTS) {
      lists[name] = this.json.resolve(run[name]);
      if (Array.isArray(lists[name])) run[name] = [];
    }
    return lists;
  }
}

/** A file of the JSON export, as it streams in. */
export async function readBackup(content: Content, step: Step): Promise<Backup> {
  const reader = new RunJsonReader();
  await readText(content, { maxBytes: MAX_JSON_BYTES }, span(step, 0, 0.5), text =>
    reader.write(text),
  );
  return (await stepThrough(reader.end(), span(step, 0.5, 1))) ?? refuse('notGpx');
}

/** A whole file at once. */
export function readRunJson(bytes: Uint8Array): Backup | null {
  const reader = new RunJsonReader();
  const text = decodeText(bytes);
  for (let at = 0; at < text.length; at += CHUNK_BYTES)
    reader.write(text.slice(at, at + CHUNK_BYTES));
  return atOnce(reader.end());
}
