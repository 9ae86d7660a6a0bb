// Tells a long slide from going on with a phone that a blow has only turned in its pocket.
import { between, meanAccel, type Slice, stretches } from '~/engine/motion/slice';
import { SECOND_MS } from '~/util/time';
import type { Vector } from '~/util/vector';
import { steppingMs, turningMs } from './motions';
import { samePosture, tumbled } from './posture';
import { isRestless } from './stillness';

/** Longer than a roll, over which a tumble's readings cancel to less than this. */
const HELD = { ms: 3 * SECOND_MS, leastG: 0.7 };
/** A slide shows steps or turns by chance, but not for this share of its time. */
const CHANCE_SHARE = 1 / 3;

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
  upright: Vector,
  posture: Vector,
): boolean {
  if (posturesIn(slices).some(up => samePosture(up, upright))) return false;
  if (!stretches(between(slices, -Infinity, runOutT), HELD.ms).every(isRestless)) return false;
  const { fromT } = slices[0]!;
  const chanceMs = CHANCE_SHARE * (slices.at(-1)!.toT - fromT);
  if (turningMs(slices) > chanceMs) return false;
  // A tumble bounces as evenly as steps do.
  return (
    steppingMs(slices) <= chanceMs || tumbled(between(slices, fromT + HELD.ms, Infinity), posture)
  );
}
