// The JSON export, as restoring checks it. docs/run.schema.json is made from this.
import * as v from 'valibot';

import { DECIMALS, FALL_OUTCOMES, NO_SCORE_REASONS, PHASES, RUN_MODES, SIDES } from '~/model/run';
import { round } from '~/util/math';

import { JSON_FORMAT, JSON_VERSION } from './json';

/** Far above any measurement, and below where numbers are written with an exponent. */
const MAX_MAGNITUDE = 1e12;
const MAX_OFFSET_MIN = 15 * 60;

const between = (low: number, high: number) =>
  v.pipe(v.number(), v.minValue(low), v.maxValue(high));
const whole = (low: number, high: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(low), v.maxValue(high));
/** A number of a point or turn, brought to the decimals that are stored. */
const measured = (name: keyof typeof DECIMALS, limit = MAX_MAGNITUDE) =>
  v.pipe(
    v.number(),
    v.minValue(-limit),
    v.maxValue(limit),
    v.transform(value => round(value, DECIMALS[name])),
  );

const Id = v.pipe(v.string(), v.uuid());
const Time = v.pipe(
  v.string(),
  v.regex(/^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.transform(Date.parse),
  v.number(),
);
const Amount = between(0, MAX_MAGNITUDE);
const Count = whole(0, MAX_MAGNITUDE);
const Score = whole(0, 100);

const PointSchema = v.object({
  runId: Id,
  t: Time,
  lat: v.nullable(measured('lat', 90)),
  lon: v.nullable(measured('lon', 180)),
  altM: v.nullable(measured('altM')),
  speedMs: v.nullable(measured('speedMs')),
  pressureHpa: v.nullable(measured('pressureHpa')),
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
  edgeAngleDeg: measured('edgeAngleDeg'),
  radiusM: v.nullable(measured('radiusM')),
  quality: Score,
});

const FallSchema = v.object({
  id: Id,
  runId: Id,
  t: Time,
  peakG: Amount,
  outcome: v.picklist(FALL_OUTCOMES),
  lat: v.nullable(between(-90, 90)),
  lon: v.nullable(between(-180, 180)),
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
