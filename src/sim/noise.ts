import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const TABLE_SIZE = 8192;
const MASK = TABLE_SIZE - 1;
/** How far apart in the table the channels start. */
const CHANNEL_STRIDE = 397;

/** Rises from 0 to 1 as `u` does, flat at both ends and beyond them. */
export function ease(u: number): number {
  return u <= 0 ? 0 : u >= 1 ? 1 : u * u * (3 - 2 * u);
}

/** The steepest slope of `ease`. */
export const EASE_PEAK_SLOPE = 1.5;

/** Seeded noise that is a function of its argument, so that every sample rate sees the same. */
export class Noise {
  private readonly table = new Float64Array(TABLE_SIZE);

  constructor(seed: number) {
    const random = xoroshiro128plus(seed);
    // Close seeds start alike.
    random.jump();
    for (let i = 0; i < TABLE_SIZE; i++) {
      const sum = uniformFloat32(random) + uniformFloat32(random) + uniformFloat32(random);
      this.table[i] = 2 * sum - 3;
    }
  }

  /** Bell-shaped between -3 and 3 with a spread of 1, and unrelated from one index to the next. */
  white(channel: number, index: number): number {
    return this.table[(index + channel * CHANNEL_STRIDE) & MASK]!;
  }

  /** Passes smoothly through the values of `white` at whole `x`. */
  smooth(channel: number, x: number): number {
    const index = Math.floor(x);
    const u = x - index;
    const at = index + channel * CHANNEL_STRIDE;
    const from = this.table[at & MASK]!;
    return from + (this.table[(at + 1) & MASK]! - from) * u * u * (3 - 2 * u);
  }
}

/** One channel for each use; those with three axes take three. */
export const CHANNEL = {
  chatter: 0,
  wobble: 3,
  accel: 6,
  gyro: 9,
  position: 12,
  speed: 15,
  baro: 16,
  cadence: 17,
  edge: 18,
  sway: 19,
  road: 20,
  traffic: 21,
} as const;
