import { distanceM } from '~/util/geo';
import { SECOND_MS } from '~/util/time';
import { MOVING_MPS } from './limits';
import type { Point } from './pointMaker';

/** A point whose position and speed were believed. */
export type Located = Point & { lat: number; lon: number; speedMs: number };

/** A line leads down or up a slope when the height changes this much, at a grade like a piste's. */
const SLOPE = { minM: 20, minGrade: 0.05, maxGrade: 1 };

export function isLocated(point: Point): point is Located {
  return point.speedMs !== null && point.lat !== null;
}

export function metresBetween(a: Located, b: Located): number {
  return distanceM(a.lat, a.lon, b.lat, b.lon);
}

export function leadsDown(from: Located, to: Located): boolean {
  const dropM = from.altM === null || to.altM === null ? 0 : from.altM - to.altM;
  const grade = dropM / metresBetween(from, to);
  return dropM >= SLOPE.minM && grade >= SLOPE.minGrade && grade <= SLOPE.maxGrade;
}

/** The step into a stop, which is still covered on the move. */
export function brakes(from: Located, to: Located): boolean {
  return from.speedMs > 0 && metresBetween(from, to) > (MOVING_MPS * (to.t - from.t)) / SECOND_MS;
}

export function isSloped(a: Located, b: Located): boolean {
  return leadsDown(a, b) || leadsDown(b, a);
}
