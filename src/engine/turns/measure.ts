import { markShape } from '~/engine/score/marks';
import { SKIING_MPS } from '~/engine/track/limits';
import type { Point } from '~/engine/track/pointMaker';
import { DECIMALS, type MeasuredTurn, type TurnMeasures } from '~/model/run';
import { byTime } from '~/util/byTime';
import { GRAVITY_MPS2, RAD_PER_DEG, round } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import type { TurnShape } from './shape';

/** A turn at less speed than this means that the receiver has frozen. */
const FROZEN_MPS = 0.5;
/** Pressure rises this fast, about 0.5 m/s downwards, on a piste but not on stairs. */
const DESCENT_HPA_S = 0.055;
/** Speed ebbs and flows within a turn, so its trend is taken from this long before it. */
const TREND_LEAD_MS = 3000;
/** A point a second: a short turn may have none of its own. */
export const POINT_REACH_MS = 600;
/** Even a round turn is near straight for the rest of its time. */
const TURNING_SHARE = 0.8;
/** Yawing at fewer °/s under a side force this firm, the phone is on a quiet upper body. */
const QUIET_BODY_RATE = 25;
const FIRM_SIDE_G = 0.15;
/** Stands in for an unknown speed there. It never gives a radius. */
const USUAL_MPS = 8;
/** A curve wider than this is a straight run. */
const WIDEST_RADIUS_M = 150;

function between(points: readonly Point[], fromT: number, toT: number): Point[] {
  return points.slice(byTime.left(points, fromT), byTime.right(points, toT));
}

function meanSpeed(points: readonly Point[], leastMps: number): number | null {
  const speeds = points.filter(({ speedMs }) => speedMs !== null && speedMs >= leastMps);
  return speeds.length
    ? speeds.reduce((sum, { speedMs }) => sum + speedMs!, 0) / speeds.length
    : null;
}

/** The least-squares slope of a reading, each second; `null` with fewer than three readings. */
function trend(points: readonly Point[], key: 'speedMs' | 'pressureHpa'): number | null {
  let n = 0;
  let sumS = 0;
  let sum = 0;
  let sumSS = 0;
  let sumProducts = 0;
  for (let i = 0; i < points.length; i++) {
    const point = points[i]!;
    const value = point[key];
    if (value === null) continue;
    const s = (point.t - points[0]!.t) / SECOND_MS;
    n++;
    sumS += s;
    sum += value;
    sumSS += s * s;
    sumProducts += s * value;
  }
  return n < 3 ? null : (n * sumProducts - sumS * sum) / (n * sumSS - sumS * sumS);
}

/** The track can vouch for a gentle turn, but never speak against one: its speed may freeze at 0. */
function vouches(during: readonly Point[], around: readonly Point[]): boolean {
  return (
    (meanSpeed(during, 0) ?? 0) >= SKIING_MPS ||
    (trend(around, 'pressureHpa') ?? 0) >= DESCENT_HPA_S
  );
}

const isFrozen = ({ speedMs }: Point) => speedMs !== null && speedMs < FROZEN_MPS;

/** A chest turns far less than the skis do. The side force then tells how much the path bent. */
function arcOf({ sweptDeg, sideG, seconds }: TurnShape, speedMs: number | null): number {
  const forcedDeg = (sideG * GRAVITY_MPS2 * seconds) / (speedMs ?? USUAL_MPS) / RAD_PER_DEG;
  return sweptDeg < QUIET_BODY_RATE * seconds && sideG >= FIRM_SIDE_G
    ? Math.max(sweptDeg, forcedDeg)
    : sweptDeg;
}

/** Joins a shape to the track. Gives `null` for one that was made on foot or going straight. */
export function measureTurn(
  shape: TurnShape,
  points: readonly Point[],
  bpm: number | null,
): MeasuredTurn | null {
  const { side, startT, endT, seconds } = shape;
  const during = between(points, startT - POINT_REACH_MS, endT + POINT_REACH_MS);
  const around = between(points, startT - TREND_LEAD_MS, endT);
  if (!shape.onSkis && !vouches(during, around)) return null;

  const speedMs = meanSpeed(during, FROZEN_MPS);
  const turningS = Math.min(seconds, (seconds - shape.straightS) / TURNING_SHARE);
  const arcDeg = arcOf(shape, speedMs);
  const radiusM = speedMs && (speedMs * Math.max(turningS, seconds / 4)) / (arcDeg * RAD_PER_DEG);
  if (radiusM && radiusM > WIDEST_RADIUS_M) return null;

  const measures = rounded({
    seconds,
    arcDeg,
    earlyDeg: shape.earlyDeg,
    crossoverRate: shape.crossoverRate,
    centre: shape.centre,
    waver: shape.waver,
    jolt: shape.jolt,
    pivot: shape.pivot,
    straightS: shape.straightS,
    leanPerYawS: shape.leanPerYawS,
    gainMps2: around.some(isFrozen) ? null : trend(around, 'speedMs'),
    beats: bpm && (seconds * bpm) / 60,
  });
  return {
    side,
    startT: Math.round(startT),
    endT: Math.round(endT),
    edgeAngleDeg: round(shape.edgeDeg, DECIMALS.edgeAngleDeg),
    radiusM: radiusM && round(radiusM, DECIMALS.radiusM),
    quality: Math.round(100 * markShape(measures)),
    measures,
  };
}

/** As they are stored, so that stored turns give the very score that was shown. */
function rounded(measures: TurnMeasures): TurnMeasures {
  for (const name of Object.keys(measures) as (keyof TurnMeasures)[]) {
    const value = measures[name];
    if (value !== null) measures[name] = round(value, DECIMALS[name]);
  }
  return measures;
}
