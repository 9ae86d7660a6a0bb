// What the track says of a turn.
import { MOVING_MPS, SKIING_MPS } from '~/engine/track/limits';
import type { Point } from '~/engine/track/pointMaker';
import { byTime } from '~/util/byTime';
import { SECOND_MS } from '~/util/time';

/** A turn at less speed than this means that the receiver has frozen. */
const FROZEN_MPS = 0.5;
/** Pressure rises this fast, about 0.5 m/s downwards, on a piste but not on stairs. */
const DESCENT_HPA_S = 0.055;
/** And this fast, about 0.1 m/s, at walking pace on the gentlest slope that skis run on. */
const GLIDE_HPA_S = 0.012;
/** Speed ebbs and flows within a turn, so its trend is taken from this long before it. */
const TREND_LEAD_MS = 3000;
/** A point a second: a short turn may have none of its own. */
export const POINT_REACH_MS = 600;
/** Any two readings lie on a line. */
const FEWEST_FOR_TREND = 3;

interface Span {
  startT: number;
  endT: number;
}

/** A reading's least-squares slope each second, and its lowest value. */
interface Trend {
  slope: number;
  least: number;
}

function meanSpeed(points: readonly Point[], span: Span, leastMps: number): number | null {
  const toT = span.endT + POINT_REACH_MS;
  let count = 0;
  let sum = 0;
  const first = byTime.left(points, span.startT - POINT_REACH_MS);
  for (let i = first; i < points.length && points[i]!.t <= toT; i++) {
    const { speedMs } = points[i]!;
    if (speedMs === null || speedMs < leastMps) continue;
    count++;
    sum += speedMs;
  }
  return count > 0 ? sum / count : null;
}

function trend(
  points: readonly Point[],
  span: Span,
  key: 'speedMs' | 'pressureHpa',
  leadMs = TREND_LEAD_MS,
): Trend | null {
  let n = 0;
  let sumS = 0;
  let sum = 0;
  let sumSS = 0;
  let sumProducts = 0;
  let least = Infinity;
  const first = byTime.left(points, span.startT - leadMs);
  for (let i = first; i < points.length && points[i]!.t <= span.endT; i++) {
    const point = points[i]!;
    const value = point[key];
    if (value === null) continue;
    const s = (point.t - span.startT) / SECOND_MS;
    n++;
    sumS += s;
    sum += value;
    sumSS += s * s;
    sumProducts += s * value;
    if (value < least) least = value;
  }
  if (n < FEWEST_FOR_TREND) return null;
  return {
    slope: (n * sumProducts - sumS * sum) / (n * sumSS - sumS * sumS),
    least,
  };
}

export function speedIn(points: readonly Point[], turn: Span): number | null {
  return meanSpeed(points, turn, FROZEN_MPS);
}

/** In m/s². */
export function gainAround(points: readonly Point[], turn: Span): number | null {
  const speeds = trend(points, turn, 'speedMs');
  return speeds && speeds.least >= FROZEN_MPS ? speeds.slope : null;
}

/** The track can vouch for a gentle turn, but never speak against one: its speed may freeze at 0. */
export function vouches(points: readonly Point[], turn: Span & { stepless: boolean }): boolean {
  const speedMs = meanSpeed(points, turn, 0) ?? 0;
  if (speedMs >= SKIING_MPS) return true;
  const sinking = (leadMs: number) => trend(points, turn, 'pressureHpa', leadMs)?.slope ?? 0;
  if (!turn.stepless) return sinking(TREND_LEAD_MS) >= DESCENT_HPA_S;
  // The wait before it hides the slope of a first turn.
  const hPaS = Math.max(sinking(TREND_LEAD_MS), sinking(0));
  return hPaS >= GLIDE_HPA_S || (speedMs >= MOVING_MPS && hPaS > -GLIDE_HPA_S);
}
