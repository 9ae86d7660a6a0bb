// Tells a long slide from going on with a phone that a blow has only turned in its pocket.
import { between, meanAccel, type Slice, stretches } from '~/engine/motion/slice';
import { SECOND_MS } from '~/util/time';
import type { Vector } from '~/util/vector';
import { showsSkiing, showsWalking } from './motions';
import { tumbled } from './posture';
import { isRestless } from './stillness';

/** Longer than a roll, over which a tumble's readings cancel to less than this. */
const HELD = { ms: 3 * SECOND_MS, leastG: 0.7 };

/** The postures that were held for some seconds. */
export function posturesIn(slices: readonly Slice[]): Vector[] {
  return stretches(slices, HELD.ms)
    .map(meanAccel)
    .filter(up => up.length() > HELD.leastG);
}

/** `slices` lead from an impact to rest in `posture`. A slide has no pause before `runOutT`. */
export function isSlide(
  slices: Slice[],
  runOutT: number,
  isUpright: (up: Vector) => boolean,
  posture: Vector,
): boolean {
  if (posturesIn(slices).some(isUpright)) return false;
  if (!stretches(between(slices, -Infinity, runOutT), HELD.ms).every(isRestless)) return false;
  if (showsSkiing(slices)) return false;
  // A tumble bounces as evenly as steps do.
  const later = between(slices, slices[0]!.fromT + HELD.ms, Infinity);
  return !showsWalking(slices) || tumbled(later, posture);
}
