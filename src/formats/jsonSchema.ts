// The JSON export, as restoring checks it. docs/run.schema.json is made from this.
import * as v from 'valibot';

import { FALL_OUTCOMES, NO_SCORE_REASONS, PHASES, RUN_MODES, SIDES } from '~/model/run';

import { JSON_FORMAT, JSON_VERSION } from './json';

/** Far above any measurement, and below where numbers are written with an exponent. */
const MAX_MAGNITUDE = 1e15;
const MAX_OFFSET_MIN = 15 * 60;

const between = (low: number, high: number) =>
  v.pipe(v.number(), v.minValue(low), v.maxValue(high));
const whole = (low: number, high: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(low), v.maxValue(high));

const Id = v.pipe(v.string(), v.uuid());
/** Written in UTC with milliseconds, but a script that edits the file may spell it otherwise. */
const Time = v.pipe(
  v.string(),
  v.regex(/^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/),
  v.transform(Date.parse),
  v.number(),
);
const Latitude = between(-90, 90);
const Longitude = between(-180, 180);
const Measure = between(-MAX_MAGNITUDE, MAX_MAGNITUDE);
const Amount = between(0, MAX_MAGNITUDE);
const Count = whole(0, MAX_MAGNITUDE);
const Score = whole(0, 100);

const PointSchema = v.object({
  runId: Id,
  t: Time,
  lat: v.nullable(Latitude),
  lon: v.nullable(Longitude),
  altM: v.nullable(Measure),
  speedMs: v.nullable(Measure),
  pressureHpa: v.nullable(Measure),
  phase: v.picklist(PHASES),
  afterGap: v.boolean(),
});

const TurnSchema = v.object({
  id: Id,
  runId: Id,
  index: Count,
  side: v.picklist(SIDES),
  startT: Time,
  endT: Time,
  edgeAngleDeg: Measure,
  radiusM: v.nullable(Measure),
  quality: Score,
});

const FallSchema = v.object({
  id: Id,
  runId: Id,
  t: Time,
  peakG: Amount,
  outcome: v.picklist(FALL_OUTCOMES),
  lat: v.nullable(Latitude),
  lon: v.nullable(Longitude),
});

const RunSchema = v.object({
  id: Id,
  startedAt: Time,
  endedAt: v.nullable(Time),
  utcOffsetMin: whole(-MAX_OFFSET_MIN, MAX_OFFSET_MIN),
  mode: v.picklist(RUN_MODES),
  facilityId: v.nullable(v.string()),
  sessionId: v.nullable(Id),
  state: v.picklist(['finished', 'discarded']),
  distanceM: Amount,
  verticalM: Amount,
  maxSpeedMs: Amount,
  avgSpeedMs: Amount,
  movingS: Amount,
  turnCount: Count,
  score: v.nullable(Score),
  subscores: v.nullable(
    v.object({
      edgeControl: v.nullable(Score),
      turnQuality: v.nullable(Score),
      rhythm: v.nullable(Score),
      balance: v.nullable(Score),
      speedControl: v.nullable(Score),
    }),
  ),
  noScoreReason: v.nullable(v.picklist(NO_SCORE_REASONS)),
  workOn: v.array(v.string()),
  fallCount: Count,
  countsTowardLimit: v.boolean(),
  sensorGapS: Amount,
  points: v.array(PointSchema),
  turns: v.array(TurnSchema),
  falls: v.array(FallSchema),
});

const SessionSchema = v.object({
  id: Id,
  startedAt: Time,
  pupilLabel: v.nullable(v.string()),
  runIds: v.array(Id),
});

export const RunFileSchema = v.pipe(
  v.object({
    format: v.literal(JSON_FORMAT),
    version: v.literal(JSON_VERSION),
    session: v.nullable(SessionSchema),
    run: RunSchema,
  }),
  v.title('Offline Ski Coach run'),
  v.description('One run with its points, turns, falls and session. See formats.md.'),
);

/** The parts that the published schema names, in place of spelling each out where it is used. */
export const SHARED_SCHEMAS = { Id, Time, Latitude, Longitude, Measure, Amount, Count, Score };
