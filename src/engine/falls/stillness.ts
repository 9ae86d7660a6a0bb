import { mean } from 'd3-array';
import { between, HARD_G, meanAccel, type Slice } from '~/engine/motion/slice';
import { SECOND_MS } from '~/util/time';
import type { Vector } from '~/util/vector';

/** The most vibration within a still slice: shivering passes, skis running over snow do not. */
const SHAKE_G = 0.15;
/** The most slow movement of a phone that nothing holds, of a still body, and of one that stirs. */
export const SWAY_G = { table: 0.02, still: 0.07, stirring: 0.1 };
/** The most that the phone's own motor adds to a reading. */
export const BUZZ_G = 1;
/** The motor is faster than the sensor, so a part of its vibration reads as sway. */
const BUZZ_SWAY_G = 0.5;
/** A steady reading further than this from 1 g is a jump or a long turn, not rest. */
const GRAVITY_TOLERANCE_G = 0.3;

/** Whether one slice can be part of a stillness. A gap cannot; the alarm's vibration can. */
export function isSteady(slice: Slice): boolean {
  const shakeG = slice.buzzing ? BUZZ_G : SHAKE_G;
  return (
    !slice.afterGap &&
    slice.peakG <= HARD_G &&
    slice.power - slice.accel.dot(slice.accel) <= shakeG * shakeG
  );
}

/** Whether a steady slice lies within `swayG` of a posture. */
export function keeps(slice: Slice, posture: Vector, swayG: number): boolean {
  return slice.accel.distanceTo(posture) <= (slice.buzzing ? BUZZ_SWAY_G : swayG);
}

/** Which way is up if the phone is still throughout, or else `null`. */
export function stillPosture(slices: readonly Slice[], swayG: number): Vector | null {
  const unshaken = slices.filter(slice => !slice.buzzing);
  const posture = meanAccel(unshaken.length > 0 ? unshaken : slices);
  const still =
    Math.abs(posture.length() - 1) <= GRAVITY_TOLERANCE_G &&
    slices.every(slice => keeps(slice, posture, swayG)) &&
    slices.every(isSteady);
  return still ? posture : null;
}

/** Which way is up in every still second, wherever it starts. */
export function stillSeconds(slices: readonly Slice[], swayG: number): Vector[] {
  return slices
    .filter(({ toT }) => toT - slices[0]!.fromT >= SECOND_MS)
    .flatMap(({ toT }) => stillPosture(between(slices, toT - SECOND_MS, toT), swayG) ?? []);
}

/** Whether the phone was shaken or swung over these slices by more than a body stirs. */
export function isRestless(slices: readonly Slice[]): boolean {
  const accel = meanAccel(slices);
  return mean(slices, slice => slice.power)! - accel.dot(accel) > SWAY_G.stirring ** 2;
}
