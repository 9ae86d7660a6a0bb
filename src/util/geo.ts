import { RAD_PER_DEG } from './math';

export const METRES_PER_DEG = 6371008.8 * RAD_PER_DEG;

/** Metres east from one longitude to another at a latitude, the short way round the globe. */
export function eastM(lat: number, fromLon: number, toLon: number): number {
  const deg = toLon - fromLon;
  const short = deg > 180 ? deg - 360 : deg < -180 ? deg + 360 : deg;
  return short * METRES_PER_DEG * Math.cos(lat * RAD_PER_DEG);
}

export function northM(fromLat: number, toLat: number): number {
  return (toLat - fromLat) * METRES_PER_DEG;
}

/** Ground distance on a flat map, which is within centimetres over the length of a piste. */
export function distanceM(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const east = eastM((lat1 + lat2) / 2, lon1, lon2);
  const north = northM(lat1, lat2);
  return Math.sqrt(east * east + north * north);
}

/** The squared distance from (`x`, `y`) to the segment from the origin to (`toX`, `toY`). */
export function squareToSegment(x: number, y: number, toX: number, toY: number): number {
  const along = x * toX + y * toY;
  if (along <= 0) return x * x + y * y;
  const length = toX * toX + toY * toY;
  if (along >= length) return (x - toX) * (x - toX) + (y - toY) * (y - toY);
  const across = x * toY - y * toX;
  return (across * across) / length;
}
