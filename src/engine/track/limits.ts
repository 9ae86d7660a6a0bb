// The thresholds that several parts of the track share.
import type { Fix } from '~/model/sample';
import { SECOND_MS } from '~/util/time';

/** Anything slower is standing. */
export const MOVING_MPS = 1;
/** Nobody walks this fast in ski boots. */
export const SKIING_MPS = 2.2;
/** 200 km/h. Anything faster is a spike. */
export const MAX_SPEED_MPS = 200 / 3.6;
/** Gravity along a frictionless 38° slope. */
export const MAX_ACCELERATION_MPS2 = 6;
/** Receivers that save power skip several seconds; a longer silence is a gap. */
export const FIX_GAP_MS = 10 * SECOND_MS;
/** A phone smooths a jump away over this time, and its speed overshoots meanwhile. */
export const SETTLING_MS = 15 * SECOND_MS;
/** How many points back a speed may be corrected in hindsight. */
export const HINDSIGHT_POINTS = 30;
/** Fixes worse than this are no use for speed. */
const MAX_ACCURACY_M = 20;

/** Files give no accuracy, and are trusted. Android gives 0 when it does not know. */
export function isAccurate({ accuracyM }: Fix): boolean {
  return accuracyM === null || (accuracyM > 0 && accuracyM <= MAX_ACCURACY_M);
}
