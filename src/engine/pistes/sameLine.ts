import { eastM, METRES_PER_DEG, northM, squareToSegment } from '~/util/geo';
import { type Line, STEP_M } from './line';

/** Two descents of one piste begin, and end, no further apart than this. */
export const ENDS_M = 150;
/** A piste's width, with the error of two receivers. */
const WIDTH_M = 60;

const ENDS_DEG = ENDS_M / METRES_PER_DEG;
const ENDS_SQUARE = (ENDS_M / STEP_M) ** 2;
const WIDTH_SQUARE = (WIDTH_M / STEP_M) ** 2;

/** Whether two descents went down the same piste, from the same top to the same foot. */
export function sameLine(a: Line, b: Line): boolean {
  if (a.lat - b.lat > ENDS_DEG || b.lat - a.lat > ENDS_DEG) return false;
  const x = eastM((a.lat + b.lat) / 2, a.lon, b.lon) / STEP_M;
  const y = northM(a.lat, b.lat) / STEP_M;
  if (x * x + y * y > ENDS_SQUARE) return false;
  const footX = b.way[b.way.length - 2]! - a.way[a.way.length - 2]! + x;
  const footY = b.way[b.way.length - 1]! - a.way[a.way.length - 1]! + y;
  if (footX * footX + footY * footY > ENDS_SQUARE) return false;
  return follows(a.way, b.way, x, y) && follows(b.way, a.way, -x, -y);
}

/** Whether each corner of `way` lies by `other`, in order. The other's top is at (`topX`, `topY`). */
function follows(way: number[], other: number[], topX: number, topY: number): boolean {
  let [leg, fromX, fromY] = [0, 0, 0];
  for (let i = 0; i < way.length - 2; i += 2) {
    if (isAtEnd(way, i)) continue;
    const x = way[i]! - topX;
    const y = way[i + 1]! - topY;
    for (;;) {
      if (leg === other.length) return false;
      const toX = other[leg]!;
      const toY = other[leg + 1]!;
      if (squareToSegment(x - fromX, y - fromY, toX - fromX, toY - fromY) <= WIDTH_SQUARE) break;
      fromX = toX;
      fromY = toY;
      leg += 2;
    }
  }
  return true;
}

function isAtEnd(way: number[], i: number): boolean {
  const x = way[i]!;
  const y = way[i + 1]!;
  const footX = way[way.length - 2]! - x;
  const footY = way[way.length - 1]! - y;
  return x * x + y * y <= ENDS_SQUARE || footX * footX + footY * footY <= ENDS_SQUARE;
}
