import { eastM, METRES_PER_DEG, northM, squareToSegment } from '~/util/geo';
import { type Line, STEP_M } from './line';

export const SAME_PISTE = {
  /** The yard around a lift's station, in which two descents may begin or end apart. */
  endsM: 200,
  /** A piste's width. */
  widthM: 50,
  /** So much of either may lie further from the other: round a clump of trees, or a lost position. */
  strayShare: 0.15,
};

/** Each line is tried at this many even places. */
const PROBES = 20;

/** Whether two descents went down the same piste, from the same top to the same foot. */
export const sameLine = matcherOf(SAME_PISTE);

export function matcherOf({ endsM, widthM, strayShare }: typeof SAME_PISTE) {
  const endsDeg = endsM / METRES_PER_DEG;
  const endsSquare = (endsM / STEP_M) ** 2;
  const widthSquare = (widthM / STEP_M) ** 2;
  const mostStrays = Math.round(strayShare * PROBES);

  /** Whether `way` keeps by `other`, whose top is at (`topX`, `topY`). */
  function follows(way: number[], other: number[], topX: number, topY: number): boolean {
    const spacing = lengthOf(way) / PROBES;
    let ahead = spacing / 2;
    let strays = 0;
    let leg = 0;
    for (let i = 0, x = 0, y = 0; i < way.length; x = way[i++]!, y = way[i++]!) {
      const east = way[i]! - x;
      const north = way[i + 1]! - y;
      const length = Math.sqrt(east * east + north * north);
      for (; ahead < length; ahead += spacing) {
        const share = ahead / length;
        const near = legNear(other, leg, x + share * east - topX, y + share * north - topY);
        if (near >= 0) leg = near;
        else if (++strays > mostStrays) return false;
      }
      ahead -= length;
    }
    return true;
  }

  /** The index of a leg that passes by a place, or -1. The search starts at `first`. */
  function legNear(way: number[], first: number, x: number, y: number): number {
    let leg = first;
    do {
      const fromX = leg && way[leg - 2]!;
      const fromY = leg && way[leg - 1]!;
      const square = squareToSegment(
        x - fromX,
        y - fromY,
        way[leg]! - fromX,
        way[leg + 1]! - fromY,
      );
      if (square <= widthSquare) return leg;
      leg = (leg + 2) % way.length;
    } while (leg !== first);
    return -1;
  }

  return (a: Line, b: Line): boolean => {
    if (a.lat - b.lat > endsDeg || b.lat - a.lat > endsDeg) return false;
    const x = eastM((a.lat + b.lat) / 2, a.lon, b.lon) / STEP_M;
    const y = northM(a.lat, b.lat) / STEP_M;
    if (x * x + y * y > endsSquare) return false;
    const footX = b.way[b.way.length - 2]! - a.way[a.way.length - 2]! + x;
    const footY = b.way[b.way.length - 1]! - a.way[a.way.length - 1]! + y;
    if (footX * footX + footY * footY > endsSquare) return false;
    return follows(a.way, b.way, x, y) && follows(b.way, a.way, -x, -y);
  };
}

function lengthOf(way: number[]): number {
  let length = 0;
  for (let i = 0, x = 0, y = 0; i < way.length; x = way[i++]!, y = way[i++]!) {
    const east = way[i]! - x;
    const north = way[i + 1]! - y;
    length += Math.sqrt(east * east + north * north);
  }
  return length;
}
