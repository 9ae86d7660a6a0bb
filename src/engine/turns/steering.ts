import { RAD_PER_DEG } from '~/util/math';
import type { Moment } from './moment';
import { Vector } from '~/util/vector';
import { Vertical } from './vertical';

/** A short memory sheds the gyroscope's error and suits finding turns; a long one measures them. */
const QUICK_VERTICAL_S = 0.7;
const STEADY_VERTICAL_S = 3;
/** A balanced skier's load runs along the body, so its mean over a turn marks the body's axis. */
const BODY_AXIS_S = 2.5;
/** How long the way that the skier leans into turns is remembered. */
const HABIT_S = 14;

const YAW_SMOOTHING_S = 0.4;
/** Until turns have shown otherwise, as if this much moderate skiing had been seen. */
const FIRST_GUESS = { leanDeg: 12, yawRate: 40, seconds: 1 };
/** Keeps `leanPerYawS` from growing on a body that sways without turning. */
const LEAST_YAW_RATE = 3;
const MOST_LEAN_PER_YAW_S = 1.5;
/** °/s that each degree of lean adds to the turn rate, and to the steer rate at 1 s of lean per yaw. */
const LEAN_IN_TURN_RATE = 0.3;
const LEAN_IN_STEER_RATE = 2;
/** Part of the mean yaw rate is the piste's own bend, which would hide a carver's shallow turns. */
const BEND = { seconds: 4, share: 0.7 };

const SMOOTHING_S = 0.17;
/** How far the smoothed signals run behind the motion. */
export const SMOOTHING_DELAY_MS = 290;

/** Two low-pass stages, and the sum of what comes out. */
class SmoothedRate {
  rate = 0;
  deg = 0;
  private halfway = 0;

  add(rate: number, seconds: number): void {
    const share = seconds / (SMOOTHING_S + seconds);
    this.halfway += (rate - this.halfway) * share;
    this.rate += (this.halfway - this.rate) * share;
    this.deg += this.rate * seconds;
  }
}

/**
 * Reads which way the skier is turning, however the phone lies.
 *
 * Yaw alone misses turns: a good skier's chest keeps facing downhill. So it learns towards which
 * side of the phone the skier leans when yawing left, and counts that lean as turning too.
 */
export class Steering {
  private ageS = 0;
  private readonly quick = new Vertical(QUICK_VERTICAL_S);
  private readonly steady = new Vertical(STEADY_VERTICAL_S);
  private readonly lastGyro = new Vector();
  private readonly halfTurn = new Vector();
  private readonly meanAccel = new Vector();
  private readonly bodyAxis = new Vector();
  private readonly tilt = new Vector();
  /** The sum of tilt times yaw rate: it points the way that the phone tilts in a left turn. */
  private readonly leftTilt = new Vector();
  private smoothYaw = 0;
  private bendRate = 0;
  private leanSquares = FIRST_GUESS.leanDeg ** 2 * FIRST_GUESS.seconds;
  private yawSquares = FIRST_GUESS.yawRate ** 2 * FIRST_GUESS.seconds;
  private readonly heading = new SmoothedRate();
  private readonly steer = new SmoothedRate();

  /** Takes the mean readings of the `seconds` up to `t`. */
  step(t: number, seconds: number, gyro: Vector, accel: Vector): Moment {
    this.orient(seconds, gyro, accel);
    // About a line between the vertical and the body: each errs in its own way.
    const yaw = (gyro.dot(this.quick.up) + gyro.dot(this.bodyAxis)) / (2 * RAD_PER_DEG);
    const leanDeg = this.learnLean(seconds, yaw);
    const leanPerYawS = Math.min(
      MOST_LEAN_PER_YAW_S,
      Math.sqrt(this.leanSquares / this.yawSquares),
    );

    this.bendRate += ((yaw - this.bendRate) * seconds) / BEND.seconds;
    const bend = BEND.share * Math.min(1, leanPerYawS) * this.bendRate;
    const leanWeight = LEAN_IN_STEER_RATE * leanPerYawS * Math.sqrt(leanPerYawS);
    const turnRate = yaw + LEAN_IN_TURN_RATE * leanDeg;
    this.steer.add(yaw - bend + leanWeight * leanDeg, seconds);
    this.heading.add(turnRate, seconds);

    const { up } = this.steady;
    return {
      t,
      seconds,
      up: up.clone(),
      accel: accel.clone(),
      loadG: accel.length(),
      yawRate: gyro.dot(up) / RAD_PER_DEG,
      turnRate,
      headingDeg: this.heading.deg,
      steerRate: this.steer.rate,
      steerDeg: this.steer.deg,
      leanPerYawS,
    };
  }

  private orient(seconds: number, gyro: Vector, accel: Vector): void {
    this.ageS += seconds;
    const warmUp = seconds / this.ageS;
    this.halfTurn.setScaled(gyro, -seconds / 4).add(this.lastGyro, -seconds / 4);
    this.lastGyro.setScaled(gyro, 1);
    this.quick.update(this.halfTurn, accel, seconds, warmUp);
    this.steady.update(this.halfTurn, accel, seconds, warmUp);
    this.meanAccel.approach(accel, Math.max(warmUp, seconds / BODY_AXIS_S));
    this.bodyAxis.setDirection(this.meanAccel);
  }

  /** Updates the skier's habits, and gives the present lean to the left in degrees. */
  private learnLean(seconds: number, yaw: number): number {
    const { tilt, leftTilt, bodyAxis } = this;
    const { up } = this.quick;
    const kept = 1 - seconds / HABIT_S;
    const smoothYaw = (this.smoothYaw +=
      ((yaw - this.smoothYaw) * seconds) / (YAW_SMOOTHING_S + seconds));
    tilt.setScaled(up, 1).add(bodyAxis, -up.dot(bodyAxis));
    leftTilt.setScaled(leftTilt, kept).add(tilt, smoothYaw * seconds);
    const leanDeg = tilt.dot(leftTilt) / (leftTilt.length() || 1) / RAD_PER_DEG;
    this.leanSquares = this.leanSquares * kept + leanDeg * leanDeg * seconds;
    this.yawSquares =
      this.yawSquares * kept + (smoothYaw * smoothYaw + LEAST_YAW_RATE * LEAST_YAW_RATE) * seconds;
    return leanDeg;
  }
}
