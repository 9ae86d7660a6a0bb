// Putting the phone away knocks it, turns it over and leaves it still, just as a fall does.
import { RAD_PER_DEG } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { dropSpeedMps } from './impact';
import { samePosture } from './posture';
import { between, meanAccel, type Slice, stretches } from '~/engine/motion/slice';
import { isSteady } from './stillness';
import { Vector } from '~/util/vector';

/** From the last look at the screen to the last knock in the pocket. */
export const STOWING_MS = 5 * SECOND_MS;
/** Screen up: from flat to tipped toward the reader, and not far to either side. */
const READING = { minTipDeg: -10, maxTipDeg: 65, maxSideDeg: 25 };
/** A drop faster than this is a body's, not a hand's. */
const MAX_LOWERING_MPS = 0.8;

// The phone's y axis runs up its screen, and z points out of it.
const HEAD_UP = new Vector(0, 1, 0);
const HEAD_DOWN = new Vector(0, -1, 0);

function isBeingRead(second: readonly Slice[]): boolean {
  // A hand wavers, but does not shake throughout as a pocket does on snow.
  if (second.filter(isSteady).length < second.length / 2) return false;
  const { x, y, z } = meanAccel(second);
  const tipDeg = Math.atan2(y, z) / RAD_PER_DEG;
  const sideDeg = Math.atan2(Math.abs(x), Math.hypot(y, z)) / RAD_PER_DEG;
  return tipDeg > READING.minTipDeg && tipDeg < READING.maxTipDeg && sideDeg < READING.maxSideDeg;
}

/** Whether the phone went from being read to standing on end, as in the pocket of someone upright. */
export function stowed(slices: readonly Slice[], impact: Slice, posture: Vector): boolean {
  if (!samePosture(posture, HEAD_UP) && !samePosture(posture, HEAD_DOWN)) return false;
  const before = between(slices, impact.fromT - STOWING_MS, impact.fromT);
  return (
    stretches(before, SECOND_MS).some(isBeingRead) &&
    dropSpeedMps(slices, impact) < MAX_LOWERING_MPS
  );
}
