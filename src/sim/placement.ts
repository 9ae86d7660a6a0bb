import { RAD_PER_DEG } from '~/util/math';

/** The shares of the skis' motion that reach the phone in a turn. The path is the same for all. */
export interface Shares {
  roll: number;
  /** Of the skis' swing to either side of the fall line. */
  twist: number;
  shake: number;
}

/**
 * The boot holds the calf to the ski. A real chest rolled 20° over skis at 55°, turned half as
 * fast as a calf, and shook about half as much. Thigh and hip are estimates between the two.
 */
export const PLACEMENTS = {
  chest: { roll: 20 / 55, twist: 0.5, shake: 0.5 },
  hip: { roll: 0.6, twist: 0.7, shake: 0.65 },
  thigh: { roll: 0.85, twist: 0.85, shake: 0.8 },
  calf: { roll: 1, twist: 1, shake: 1 },
} as const satisfies Record<string, Shares>;

export type Placement = keyof typeof PLACEMENTS;

/** Hips and spine turn no further than this against the skis. */
const MOST_COUNTER = 40 * RAD_PER_DEG;

/** By how much the body stays turned downhill, when the skis point `across` from the fall line. */
export function counterTurn({ twist }: Shares, across: number): number {
  return MOST_COUNTER * Math.tanh(((1 - twist) * across) / MOST_COUNTER);
}
