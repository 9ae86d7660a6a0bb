import { RAD_PER_DEG } from '~/util/math';
import type { Gradient } from './script';

/** Right-handed, in radians, applied in this order. Yaw is anticlockwise from east. */
export interface Angles {
  yaw: number;
  pitch: number;
  roll: number;
}

/** How the body moves and lies at one moment. */
export interface Pose extends Angles {
  /** Over the ground. */
  speedMs: number;
  climbMps: number;
  /** The direction of travel, which differs from yaw in a skid. */
  course: number;
  /** The spread of the vibration on each axis. */
  shakeG: number;
  /** From 0 in the pocket to 1 out of it, where the pose is the phone's own. */
  unpocketed: number;
}

/** A stretch of motion. */
export interface Move {
  seconds: number;
  /** Overwrites the fields of `pose` that differ from standing still, `s` seconds in. */
  shape(s: number, pose: Pose): void;
}

export function restingPose(course: number): Pose {
  return {
    speedMs: 0,
    climbMps: 0,
    course,
    yaw: course,
    pitch: 0,
    roll: 0,
    shakeG: 0,
    unpocketed: 0,
  };
}

/** Snow shakes a pocket by about 0.4 g at a carver's speed. */
export const SHAKE_G_PER_MPS = 0.04;
export const STANDING_SHAKE_G = 0.04;
export const RESTING_SHAKE_G = 0.003;
export const SEATED_PITCH = -65 * RAD_PER_DEG;
export const LYING_ROLL = 90 * RAD_PER_DEG;
const PISTE_SLOPE_DEG = 14;

/** Metres of descent for each metre over the ground. */
export function steepness(gradient: Gradient, lengthM: number): number {
  const { dropM, slopeDeg = PISTE_SLOPE_DEG } = gradient;
  return dropM === undefined ? Math.tan(slopeDeg * RAD_PER_DEG) : dropM / lengthM;
}
