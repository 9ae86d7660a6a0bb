// The lines of a trace, on the ground and on screen.
import type { TrackPoint } from '~/model/run';
import { byTime } from '~/util/byTime';

import type { Spot } from '../chart/path';
import { type Box, type Camera, type Ground, type Place, spotOf } from './camera';

/** A point on the ground. */
export interface Step extends Ground {
  t: number;
  afterGap: boolean;
  point: TrackPoint;
}

/** A line without a break. */
export type Strand = Ground[];

/** Nearer than this on screen, a spot adds nothing to its line. */
const FINEST = 1.5;

/** A fix in doubt has no speed, and is left out so that a jump does not stretch the map. */
export function stepsOf(points: TrackPoint[], groundOf: (place: Place) => Ground): Step[] {
  const steps: Step[] = [];
  let afterGap = false;
  for (const point of points) {
    afterGap ||= point.afterGap;
    if (point.lat === null || point.lon === null || point.speedMs === null) continue;
    const { east, north } = groundOf(point as Place);
    steps.push({ east, north, t: point.t, afterGap, point });
    afterGap = false;
  }
  return steps;
}

/** Each leg takes the look of the step that it leads to. Legs join up, so that dashes run on. */
export function strandsByLook<Row extends { afterGap: boolean }, Look>(
  steps: Row[],
  lookOf: (step: Row) => Look,
) {
  const byLook = new Map<Look, Row[][]>();
  let open: { look: Look; strand: Row[] } | null = null;
  for (let i = 1; i < steps.length; i++) {
    const step = steps[i]!;
    if (step.afterGap) {
      open = null;
      continue;
    }
    const look = lookOf(step);
    if (!open || open.look !== look) {
      open = { look, strand: [steps[i - 1]!] };
      if (!byLook.has(look)) byLook.set(look, []);
      byLook.get(look)!.push(open.strand);
    }
    open.strand.push(step);
  }
  return byLook;
}

/** Where the skier was at any time: on the leg, or across a gap at its nearer end. */
export function groundAtTime(steps: Step[], t: number): Ground {
  const index = byTime.left(steps, t);
  const [from, to] = [steps[index - 1] ?? steps[0]!, steps[index] ?? steps.at(-1)!];
  const share = to.t > from.t ? (t - from.t) / (to.t - from.t) : 0;
  if (to.afterGap) return share < 0.5 ? from : to;
  return {
    east: from.east + (to.east - from.east) * share,
    north: from.north + (to.north - from.north) * share,
  };
}

/** The way from one time to another, broken at its gaps. */
export function strandsBetween(steps: Step[], startT: number, endT: number): Strand[] {
  const strands: Strand[] = [[groundAtTime(steps, startT)]];
  const end = byTime.left(steps, endT);
  for (let i = byTime.right(steps, startT); i <= end && i < steps.length; i++) {
    if (steps[i]!.afterGap) strands.push([]);
    strands.at(-1)!.push(i < end ? steps[i]! : groundAtTime(steps, endT));
  }
  return strands;
}

/** The spots to draw, with `null` at each break. What lies outside the box is left out. */
export function spotsOf(strands: Strand[], camera: Camera, box: Box): (Spot | null)[] {
  const spots: (Spot | null)[] = [];
  const sidesOf = (spot: Spot) =>
    (spot[0] < 0 ? 1 : spot[0] > box.width ? 2 : 0) |
    (spot[1] < 0 ? 4 : spot[1] > box.height ? 8 : 0);
  for (const strand of strands) {
    let from = spotOf(strand[0]!, camera, box);
    let joined = false;
    for (let i = 1; i < strand.length; i++) {
      const to = spotOf(strand[i]!, camera, box);
      const tiny = Math.abs(to[0] - from[0]) + Math.abs(to[1] - from[1]) < FINEST;
      if (tiny && i < strand.length - 1) continue;
      const seen: boolean = (sidesOf(from) & sidesOf(to)) === 0;
      if (seen && !joined) spots.push(null, from);
      if (seen) spots.push(to);
      joined = seen;
      from = to;
    }
  }
  return spots;
}
