// The JSON export, as restoring checks it. docs/run.schema.json is made from this and from
// test/publishedSchema.ts, by `WRITE_SCHEMA=1 npx jest src/formats/json && npm run format`.
import * as v from 'valibot';

import {
  type Column,
  type Fields,
  type NumberColumn,
  POINT_COLUMNS,
  TURN_COLUMNS,
} from '~/model/columns';
import {
  FALL_OUTCOMES,
  LOSSES,
  NO_SCORE_REASONS,
  RUN_MODES,
  SEGMENT_KINDS,
  STYLES,
  SUBSCORES,
  type TrackPoint,
  type Turn,
} from '~/model/run';

import { JSON_FORMAT, JSON_VERSION } from './json';
import { LearnerSchema } from './learnerSchema';
import { Amount, between, Count, Measure, Score, whole } from './numberSchemas';
import { MAX_MAGNITUDE, TIME_TEXT, timeOf } from './rows';

const MAX_OFFSET_MIN = 15 * 60;
/** Round the globe, and the 32 corners of a line. */
const MAX_LINE_STEPS = 1e7;
const MAX_LINE_NUMBERS = 64;

const Id = v.pipe(v.string(), v.uuid());
const Time = v.pipe(v.string(), v.regex(TIME_TEXT), v.transform(timeOf), v.number());
const DescentNumber = whole(1, MAX_MAGNITUDE);
const Measured = v.object({ speed: v.boolean(), vertical: v.boolean(), turns: v.boolean() });
const Subscores = v.object(v.entriesFromList(SUBSCORES, v.nullable(Score)));

function numberSchema({ decimals, range }: NumberColumn) {
  if (!range) return Measure;
  return decimals === 0 ? whole(...range) : between(...range);
}

function schemaOf(column: Column): v.GenericSchema {
  switch (column.kind) {
    case 'time':
      return Time;
    case 'number':
      return column.nullable ? v.nullable(numberSchema(column)) : numberSchema(column);
    case 'flag':
      return v.boolean();
    case 'choice':
      return v.picklist(column.options);
    case 'group':
      return v.nullable(v.object(entriesOf<Fields>(column.columns)));
  }
}

function entriesOf<Row>(columns: Record<keyof Row, Column>) {
  const entries = Object.entries<Column>(columns).map(([name, column]) => [name, schemaOf(column)]);
  return Object.fromEntries(entries) as {
    [Name in keyof Row]: v.GenericSchema<unknown, Row[Name]>;
  };
}

const POINT = entriesOf<TrackPoint>(POINT_COLUMNS);
const { measures, ...FIRST_RELEASE_TURN } = {
  id: Id,
  runId: Id,
  index: Count,
  ...entriesOf<Turn>(TURN_COLUMNS),
};

const FallSchema = v.object({
  id: Id,
  runId: Id,
  t: Time,
  peakG: Amount,
  outcome: v.picklist(FALL_OUTCOMES),
  lat: POINT.lat,
  lon: POINT.lon,
});

const FIGURES = {
  distanceM: Amount,
  verticalM: Amount,
  maxSpeedMs: Amount,
  avgSpeedMs: Amount,
  movingS: Amount,
  turnCount: Count,
  score: v.nullable(Score),
  subscores: v.nullable(Subscores),
};
const ADDED_FIGURES = {
  measured: Measured,
  scoreVersion: v.nullable(Count),
  style: v.nullable(v.picklist(STYLES)),
};

const SegmentSchema = v.variant('kind', [
  v.object({
    kind: v.literal('descent'),
    number: DescentNumber,
    startT: Time,
    endT: Time,
    ...FIGURES,
    ...ADDED_FIGURES,
  }),
  v.object({
    kind: v.picklist(SEGMENT_KINDS.filter(kind => kind !== 'descent')),
    startT: Time,
    endT: Time,
    distanceM: Amount,
    verticalM: Amount,
    measured: Measured,
  }),
]);

const FirstReleaseRunSchema = v.object({
  id: Id,
  startedAt: Time,
  endedAt: v.nullable(Time),
  utcOffsetMin: whole(-MAX_OFFSET_MIN, MAX_OFFSET_MIN),
  mode: v.picklist(RUN_MODES),
  facilityId: v.nullable(v.string()),
  sessionId: v.nullable(Id),
  state: v.picklist(['finished', 'discarded']),
  ...FIGURES,
  noScoreReason: v.nullable(v.picklist(NO_SCORE_REASONS)),
  workOn: v.array(v.string()),
  fallCount: Count,
  countsTowardLimit: v.boolean(),
  sensorGapS: Amount,
  points: v.array(v.object({ runId: Id, ...POINT })),
  turns: v.array(v.object(FIRST_RELEASE_TURN)),
  falls: v.array(FallSchema),
});

const RunSchema = v.object({
  ...FirstReleaseRunSchema.entries,
  turns: v.array(v.object({ ...FIRST_RELEASE_TURN, measures, descent: v.nullable(DescentNumber) })),
  descentCount: Count,
  ...ADDED_FIGURES,
  segments: v.array(SegmentSchema),
  holes: v.optional(v.array(v.object({ lost: v.picklist(LOSSES), startT: Time, endT: Time }))),
});

const SessionSchema = v.object({
  id: Id,
  startedAt: Time,
  pupilId: v.optional(Id),
  pupilLabel: v.nullable(v.string()),
  runIds: v.array(Id),
});

const Span = { startT: Time, endT: Time };
const CorrectionSchema = v.variant('type', [
  v.object({ type: v.literal('kind'), ...Span, kind: v.picklist(SEGMENT_KINDS) }),
  v.object({ type: v.literal('trim'), ...Span }),
]);

const LineSchema = v.object({
  lat: between(-90, 90),
  lon: between(-180, 180),
  way: v.pipe(
    v.array(whole(-MAX_LINE_STEPS, MAX_LINE_STEPS)),
    v.minLength(2),
    v.maxLength(MAX_LINE_NUMBERS),
  ),
});

/** The coach can learn it anew, so one of another shape must not cost the rest of its file. */
const LearnerOrNone = v.fallback(v.nullable(LearnerSchema), null);
const PupilSchema = v.object({
  id: Id,
  name: v.string(),
  notes: v.string(),
  learner: LearnerOrNone,
});

const LabelsSchema = v.object({
  day: v.object({ name: v.string(), note: v.string() }),
  pistes: v.array(v.object({ name: v.string(), line: LineSchema })),
  pupil: v.optional(PupilSchema),
});

export const SkiersFileSchema = v.object({
  format: v.literal(JSON_FORMAT),
  version: v.literal(JSON_VERSION),
  skiers: v.object({ owner: LearnerOrNone, pupils: v.array(PupilSchema) }),
});

const fileSchema = <const Version extends number, Run extends v.GenericSchema>(
  version: Version,
  run: Run,
) =>
  v.object({
    format: v.literal(JSON_FORMAT),
    version: v.literal(version),
    session: v.nullable(SessionSchema),
    run,
  });

export const FirstReleaseFileSchema = fileSchema(1, FirstReleaseRunSchema);

export const RunFileSchema = v.pipe(
  v.object({
    ...fileSchema(JSON_VERSION, RunSchema).entries,
    labels: v.optional(LabelsSchema),
    corrected: v.optional(
      v.object({
        corrections: v.pipe(v.array(CorrectionSchema), v.minLength(1)),
        original: RunSchema,
      }),
    ),
  }),
  v.title('Offline Ski Coach run'),
  v.description(
    'One run with its points, turns, falls, segments, session, labels and corrections. See formats.md.',
  ),
);

/** The parts that the published schema names, in place of spelling each out where it is used. */
export const SHARED_SCHEMAS = {
  Id,
  Time,
  Measure,
  Amount,
  Count,
  Score,
  DescentNumber,
  Measured,
  Subscores,
  Run: RunSchema,
};
