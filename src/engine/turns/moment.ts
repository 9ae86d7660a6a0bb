import type { Vector } from '~/util/vector';

/** The skier's motion over about a tenth of a second. Rates are in °/s, and left is positive. */
export interface Moment {
  t: number;
  seconds: number;
  /** The vertical, along the phone's axes. */
  up: Vector;
  /** In g, along the phone's axes. */
  accel: Vector;
  loadG: number;
  /** About the vertical. */
  yawRate: number;
  /** The yaw rate with the lean counted in. */
  turnRate: number;
  /** The same, smoothed. */
  steerRate: number;
  /** The sum of `steerRate`. One turn gives way to the next at each of its extremes. */
  steerDeg: number;
  /** The lean's power over the yaw's, lately: about 1 s² when carving, near 0 in a snowplough. */
  leanOverYaw: number;
}
