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

/** The slices that end after `fromT` and no later than `toT`. */
export function between(slices: readonly Slice[], fromT: number, toT: number): Slice[] {
  let end = slices.length;
  while (end > 0 && slices[end - 1]!.toT > toT) end--;
  let start = end;
  while (start > 0 && slices[start - 1]!.toT > fromT) start--;
  return slices.slice(start, end);
}

export function meanAccel(slices: readonly Slice[]): Vector {
  const sum = new Vector();
  for (const { accel } of slices) sum.add(accel, 1);
  return sum.setScaled(sum, 1 / (slices.length || 1));
}

/** Stretches of `ms` each, one after the other. A shorter remainder is left out. */
export function stretches(slices: readonly Slice[], ms: number): Slice[][] {
  const found: Slice[][] = [];
  let start = 0;
  slices.forEach((slice, i) => {
    if (slice.toT - slices[start]!.fromT < ms) return;
    found.push(slices.slice(start, i + 1));
    start = i + 1;
  });
  return found;
}
