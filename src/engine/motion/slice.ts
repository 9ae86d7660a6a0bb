import { bisector } from 'd3-array';

import { Vector } from '~/util/vector';

/** Long enough to average out vibration, short enough to follow a body. */
export const SLICE_MS = 100;
/** A peak above this is a hard impact. */
export const HARD_G = 4;

/** A tenth of a second of motion. */
export interface Slice {
  fromT: number;
  toT: number;
  samples: number;
  /** The mean acceleration in g, and the mean rotation in rad/s; `null` without a gyroscope. */
  accel: Vector;
  spin: Vector | null;
  /** The mean of the squared magnitude, in g². */
  power: number;
  peakG: number;
  peakT: number;
  /** No samples came for a while before it. */
  afterGap: boolean;
  /** The alarm was vibrating. */
  buzzing: boolean;
}

const byEnd = bisector((slice: Slice, t: number) => slice.toT - t);

/** The slices that end after `fromT` and no later than `toT`. */
export function between(slices: readonly Slice[], fromT: number, toT: number): Slice[] {
  return slices.slice(byEnd.right(slices, fromT), byEnd.right(slices, toT));
}

export function meanAccel(slices: readonly Slice[]): Vector {
  let x = 0;
  let y = 0;
  let z = 0;
  for (let i = 0; i < slices.length; i++) {
    const { accel } = slices[i]!;
    x += accel.x;
    y += accel.y;
    z += accel.z;
  }
  const count = slices.length || 1;
  return new Vector(x / count, y / count, z / count);
}

/** Stretches of `ms` each, one after the other. A shorter remainder is left out. */
export function stretches(slices: readonly Slice[], ms: number): Slice[][] {
  const found: Slice[][] = [];
  let start = 0;
  for (let i = 0; i < slices.length; i++) {
    if (slices[i]!.toT - slices[start]!.fromT < ms) continue;
    found.push(slices.slice(start, i + 1));
    start = i + 1;
  }
  return found;
}
