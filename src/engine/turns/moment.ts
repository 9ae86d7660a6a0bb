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
  /** The yaw rate with a little lean mixed in, which steadies it. Not smoothed. */
  turnRate: number;
  /** The sum of `turnRate`, smoothed. Its extremes tell when one turn gives way to the next. */
  headingDeg: number;
  /** The yaw rate with as much lean as this skier's turns show, smoothed. */
  steerRate: number;
  /** The sum of `steerRate`. Its swings tell whether there is a turn. */
  steerDeg: number;
  /** Degrees of lean for each °/s of yaw, lately: high when carving, near 0 in a snowplough. */
  leanPerYawS: number;
}
