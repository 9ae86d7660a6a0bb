import { HARD_G, type Slice } from './slice';
import { dot, length, meanOf, minus } from './vector';

/** The most vibration within a still slice: shivering passes, skis running over snow do not. */
const SHAKE_G = 0.15;
/** The most that the phone's own motor adds to a reading. */
export const BUZZ_G = 1;
/** The motor is faster than the sensor, so a part of its vibration reads as sway. */
const BUZZ_SWAY_G = 0.5;
/** A steady reading further than this from 1 g is a jump or a long turn, not rest. */
const GRAVITY_TOLERANCE_G = 0.3;

/** Whether one slice can be part of a stillness. A gap cannot; the alarm's vibration can. */
export function isSteady(slice: Slice): boolean {
  const shakeG = slice.buzzing ? BUZZ_G : SHAKE_G;
  return !slice.afterGap && slice.peakG <= HARD_G && slice.power - dot(slice, slice) <= shakeG ** 2;
}

/** Whether all slices are steady, and none lies further than `swayG` from their mean. */
export function isStill(slices: readonly Slice[], swayG: number): boolean {
  if (!slices.every(isSteady)) return false;
  const unshaken = slices.filter(slice => !slice.buzzing);
  const mean = meanOf(unshaken.length > 0 ? unshaken : slices);
  return (
    Math.abs(length(mean) - 1) <= GRAVITY_TOLERANCE_G &&
    slices.every(slice => length(minus(slice, mean)) <= (slice.buzzing ? BUZZ_SWAY_G : swayG))
  );
}
