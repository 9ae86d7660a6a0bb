// The thresholds that several parts of the track share.
import { SECOND_MS } from '~/util/time';

/** In m/s. Anything slower is standing. */
export const MOVING_SPEED = 1;
/** 200 km/h in m/s. Anything faster is a spike. */
export const MAX_SPEED = 200 / 3.6;
/** In m/s²: gravity along a frictionless 38° slope. */
export const MAX_ACCELERATION = 6;
/** Receivers that save power skip several seconds; a longer silence is a gap. */
export const GAP_MS = 10 * SECOND_MS;
/** How many points back a speed or a phase may be corrected in hindsight. */
export const HINDSIGHT_POINTS = 30;
