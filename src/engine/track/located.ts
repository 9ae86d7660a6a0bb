import { distanceM, eastM, northM } from '~/util/geo';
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

type Place = Pick<Located, 'lat' | 'lon'>;

/** Where a place lies from the end of a line: how far on along it, and how far to either side. */
export function offsetFrom(
  start: Place,
  end: Place,
  place: Place,
): { onM: number; besideM: number } {
  const lineX = eastM(end.lat, start.lon, end.lon);
  const lineY = northM(start.lat, end.lat);
  const x = eastM(end.lat, end.lon, place.lon);
  const y = northM(end.lat, place.lat);
  const lengthM = Math.sqrt(lineX * lineX + lineY * lineY);
  return {
    onM: (lineX * x + lineY * y) / lengthM,
    besideM: Math.abs(lineX * y - lineY * x) / lengthM,
  };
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
