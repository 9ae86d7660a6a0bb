// Sitting down, or putting the phone down or away, knocks it, turns it and leaves it still too.
import { between, meanAccel, type Slice, stretches } from '~/engine/motion/slice';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { Vector } from '~/util/vector';
import type { Activity } from './activity';
import { dropMps, isHard, landingMps } from './impact';
import { steppingMs } from './motions';
import { FALLING_MS, samePosture } from './posture';
import type { Scene } from './scene';
import { stillSeconds, SWAY_G } from './stillness';

/** How long before an impact a halt, a posture, a walk and a fall still bear on it. */
export const RECALL_MS = {
  halt: 3 * SECOND_MS,
  posture: 10 * SECOND_MS,
  walk: 30 * SECOND_MS,
  fall: MINUTE_MS,
};

/** Whether something other than a fall explains the impact. In doubt it was a fall. */
export function isEveryday(impact: Slice, scene: Scene): boolean {
  const { slices, circumstances } = scene;
  const hard = isHard(slices, impact);
  if (hard && !circumstances.unasked()) return false;
  const activity = circumstances.activityAt(impact.toT, slices[slices.length - 1]!.toT);
  if (activity === 'skiing') return false;
  if (activity !== 'onSlope' && putDown(impact, scene)) return true;
  if (hard) return false;
  return wentBack(impact, scene) || stowed(impact, scene) || satDown(impact, scene, activity);
}

// The phone's y axis runs up its screen, and z points out of it.
const ON_END = [new Vector(0, 1, 0), new Vector(0, -1, 0)];
const FLAT = [new Vector(0, 0, 1), new Vector(0, 0, -1)];
/** Screen up, and tipped toward the reader. */
const READ = new Vector(0, 1, 2);

/** Level but for a camera's bump and the sensor's offset, and met more gently than a 20 cm drop. */
const TABLE = { tiltDeg: 10, mps: 2 };

/** No body came down with the phone, which has since lain flat and perfectly still. */
function putDown(impact: Slice, { slices }: Scene): boolean {
  const isFlat = (up: Vector) => FLAT.some(flat => up.angleDegTo(flat) <= TABLE.tiltDeg);
  return (
    Math.max(dropMps(slices, impact), landingMps(slices, impact)) < TABLE.mps &&
    stillSeconds(between(slices, impact.toT, Infinity), SWAY_G.table).some(isFlat)
  );
}

function recentPostures(slices: readonly Slice[], { fromT }: Slice): Vector[] {
  const before = between(slices, fromT - RECALL_MS.posture, fromT - FALLING_MS);
  return stretches(before, SECOND_MS).map(meanAccel);
}

/** Up again from a seat or a fall, or the phone back in its pocket. A fall ends in a new posture. */
function wentBack(impact: Slice, { slices, posture, lastFall }: Scene): boolean {
  const postures = recentPostures(slices, impact);
  if (lastFall?.upright && impact.toT - lastFall.t <= RECALL_MS.fall)
    postures.push(lastFall.upright);
  return postures.some(earlier => samePosture(earlier, posture));
}

/** A drop faster than this is a body's, not a hand's. */
const LOWERING_MPS = 0.8;

/** The phone went from being read to standing on end, as in the pocket of someone upright. */
function stowed(impact: Slice, { slices, posture }: Scene): boolean {
  return (
    ON_END.some(end => samePosture(posture, end)) &&
    recentPostures(slices, impact).some(earlier => samePosture(earlier, READ)) &&
    dropMps(slices, impact) < LOWERING_MPS
  );
}

/** A free fall of 30 cm, from a bent knee to a seat. */
const SEAT_MPS = 2.4;

/**
 * A seat is taken from a halt, which a trip or a slip does not have. Recent steps stand in for a
 * trail, or for a walk too short for the segmenter.
 */
function satDown(impact: Slice, { slices }: Scene, activity: Activity): boolean {
  const before = (ms: number) => between(slices, impact.fromT - ms, impact.fromT);
  return (
    landingMps(slices, impact) < SEAT_MPS &&
    stillSeconds(before(RECALL_MS.halt), SWAY_G.still).length > 0 &&
    (activity ? activity === 'seatAtHand' : steppingMs(before(RECALL_MS.walk)) > 0)
  );
}
