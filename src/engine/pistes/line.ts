import { isLocated, type Located } from '~/engine/track/located';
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
/** Ends that are closer make a line hardly longer than a piste is wide. */
const LEAST_M = 100;
/** What lies between two passes this close to an end is a queue, or a trip to the hut and back. */
const RETURN_M = 25;
const LEAST_POSITIONS = 5;

/** The line of one descent's points, or `null` if they show too little of it. */
export function lineOf(points: readonly TrackPoint[]): Line | null {
  const moving = points.filter(point => isLocated(point) && point.speedMs > 0) as Located[];
  if (moving.length < LEAST_POSITIONS) return null;
  const lat = round(moving[0]!.lat, TOP_DECIMALS);
  const lon = round(moving[0]!.lon, TOP_DECIMALS);
  const xs = moving.map(point => eastM(lat, lon, point.lon));
  const ys = moving.map(point => northM(lat, point.lat));
  const within = (metres: number, a: number, b: number) => {
    const x = xs[a]! - xs[b]!;
    const y = ys[a]! - ys[b]!;
    return x * x + y * y <= metres * metres;
  };
  const foot = moving.length - 1;
  if (within(LEAST_M, 0, foot)) return null;

  let arrived = 0;
  while (!within(RETURN_M, arrived, foot)) arrived++;
  let left = arrived;
  while (!within(RETURN_M, 0, left)) left--;
  const skied = (values: number[]) => [0, ...values.slice(left + 1, arrived), values[foot]!];
  const [easts, norths] = [skied(xs), skied(ys)];
  const way = cornersOf(easts, norths, WEAVE_M, MAX_CORNERS).flatMap(i => [
    round(easts[i]! / STEP_M, 0),
    round(norths[i]! / STEP_M, 0),
  ]);
  return { lat, lon, way };
}
