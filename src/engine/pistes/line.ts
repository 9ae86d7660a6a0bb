import { isLocated } from '~/engine/track/located';
import type { TrackPoint } from '~/model/run';
import { eastM, northM } from '~/util/geo';
import { round } from '~/util/math';
import { cornersOf } from './corners';

/**
 * Where one descent went, without its turns. It is stored and exported, so its shape is fixed.
 * `lat` and `lon` are its top, in degrees. `way` has the east and the north of each later corner,
 * in whole steps of 5 m from the top: 1 to 32 pairs, of which the last is its foot.
 */
export interface Line {
  lat: number;
  lon: number;
  way: number[];
}

export const STEP_M = 5;
const MAX_CORNERS = 32;
/** A metre. */
const TOP_DECIMALS = 5;
/** Turns and the receiver's scatter stay within this of the way. */
const WEAVE_M = 10;
/** A shorter descent is no longer than the slack between two that match. */
const LEAST_M = 100;
const LEAST_POSITIONS = 5;

/** The line of one descent's points, or `null` if they show too little of it. */
export function lineOf(points: readonly TrackPoint[]): Line | null {
  const xs: number[] = [];
  const ys: number[] = [];
  let [lat, lon] = [0, 0];
  for (let i = 0; i < points.length; i++) {
    const point = points[i]!;
    if (!isLocated(point) || point.speedMs === 0) continue;
    if (xs.length === 0)
      [lat, lon] = [round(point.lat, TOP_DECIMALS), round(point.lon, TOP_DECIMALS)];
    xs.push(eastM(lat, lon, point.lon));
    ys.push(northM(lat, point.lat));
  }
  if (xs.length < LEAST_POSITIONS || Math.hypot(xs.at(-1)!, ys.at(-1)!) < LEAST_M) return null;
  const way = cornersOf(xs, ys, WEAVE_M, MAX_CORNERS).flatMap(i => [
    round(xs[i]! / STEP_M, 0),
    round(ys[i]! / STEP_M, 0),
  ]);
  return { lat, lon, way };
}
