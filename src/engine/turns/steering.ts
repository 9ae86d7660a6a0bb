import { RAD_PER_DEG } from '~/util/math';
import { Vector } from '~/util/vector';
import type { Moment } from './moment';
import { Vertical } from './vertical';

/** A body that rotates at fewer °/s is only swaying, or going straight. */
export const STRAIGHT_RATE = 5;

/** A short memory sheds the gyroscope's error and suits finding turns; a long one measures them. */
const QUICK_VERTICAL_S = 0.7;
const STEADY_VERTICAL_S = 3;
/** A balanced skier's load runs along the body, so its mean over a turn marks the body's axis. */
const BODY_AXIS_S = 2;
/** The way that the skier leans is learnt over several turns, and anew when the phone shifts. */
const HABIT_S = 15;
/** °/s that a degree of lean counts for, in a skier who leans a degree for each °/s of yaw. */
const LEAN_WEIGHT = 2;
/** Two stages of this pass the quickest turns, and stop the chatter of the skis. */
const SMOOTHING_S = 0.2;
/** How far that leaves the steering behind: 400 ms in the slowest turns, 300 in the quickest. */
export const SMOOTHING_DELAY_MS = 350;

/**
 * Reads which way the skier is turning, however the phone lies.
 *
 * Yaw alone misses turns: a good skier's chest keeps facing downhill. So it learns towards which
 * side of the phone the skier leans when yawing left, and counts that lean as turning too, by the
 * ratio of the lean's power to the yaw's.
 */
export class Steering {
  private ageS = 0;
  private readonly quick = new Vertical(QUICK_VERTICAL_S);
  private readonly steady = new Vertical(STEADY_VERTICAL_S);
  private lastGyro = new Vector();
  private readonly halfTurn = new Vector();
  private readonly meanAccel = new Vector();
  private readonly tilt = new Vector();
  /** The mean of tilt times yaw rate: it points the way that the phone tilts in a left turn. */
  private readonly leftTilt = new Vector();
  private smoothYaw = 0;
  private leanPower = 0;
  private yawPower = 0;
  private halfSmoothed = 0;
  private steerRate = 0;
  private steerDeg = 0;

  /** Takes the mean readings of the `seconds` up to `t`. */
  step(t: number, seconds: number, gyro: Vector, accel: Vector): Moment {
    this.orient(seconds, gyro, accel);
    const share = seconds / (SMOOTHING_S + seconds);
    const yaw = gyro.dot(this.quick.up) / RAD_PER_DEG;
    const leanDeg = this.learnLean(seconds, (this.smoothYaw += (yaw - this.smoothYaw) * share));
    const leanOverYaw = this.leanPower / this.yawPower;
    const turnRate = yaw + LEAN_WEIGHT * leanOverYaw * leanDeg;
    this.halfSmoothed += (turnRate - this.halfSmoothed) * share;
    const steerRate = (this.steerRate += (this.halfSmoothed - this.steerRate) * share);

    const { up } = this.steady;
    return {
      t,
      seconds,
      up: up.clone(),
      accel,
      loadG: accel.length(),
      yawRate: gyro.dot(up) / RAD_PER_DEG,
      turnRate,
      steerRate,
      steerDeg: (this.steerDeg += steerRate * seconds),
      leanOverYaw,
    };
  }

  private orient(seconds: number, gyro: Vector, accel: Vector): void {
    this.ageS += seconds;
    const warmUp = seconds / this.ageS;
    const back = seconds / -4;
    this.halfTurn.setMix(gyro, back, this.lastGyro, back);
    this.lastGyro = gyro;
    this.quick.update(this.halfTurn, accel, seconds, warmUp);
    this.steady.update(this.halfTurn, accel, seconds, warmUp);
    this.meanAccel.approach(accel, this.ageS < BODY_AXIS_S ? warmUp : seconds / BODY_AXIS_S);
  }

  /** Updates the skier's habits, and gives the present lean to the left in degrees. */
  private learnLean(seconds: number, yaw: number): number {
    const { leftTilt, meanAccel } = this;
    const { up } = this.quick;
    const share = seconds / HABIT_S;
    const along = up.dot(meanAccel) / (meanAccel.dot(meanAccel) || 1);
    const tilt = this.tilt.setMix(up, 1, meanAccel, -along);
    leftTilt.setMix(leftTilt, 1 - share, tilt, yaw * share);
    const leanDeg = tilt.dot(leftTilt) / (leftTilt.length() || 1) / RAD_PER_DEG;
    this.leanPower += (leanDeg * leanDeg - this.leanPower) * share;
    // With the floor, lean gains no weight on a body that sways without turning.
    this.yawPower += (yaw * yaw + STRAIGHT_RATE * STRAIGHT_RATE - this.yawPower) * share;
    return leanDeg;
  }
}
