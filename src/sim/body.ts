import { moveOf } from './moves';
import { ease, type Noise } from './noise';
import type { Shares } from './placement';
import { type Move, type Pose, restingPose } from './pose';
import type { Act } from './script';

const SOUTH = -Math.PI / 2;
const SPEED_CHANGE_MPS2 = 3;
const POSTURE_CHANGE_S = 1;
/** Position is summed in steps that do not depend on any sensor's rate. */
const STEP_S = 0.1;

const shortWay = (angle: number) => Math.atan2(Math.sin(angle), Math.cos(angle));

/** The one motion from which every sensor reads. Times are seconds from the start. */
export class Body {
  private readonly acts: Iterator<Act>;
  private move: Move = { seconds: 0, shape() {} };
  private moveStartS = 0;
  private course = SOUTH;
  /** By how much the move before ended away from this one's start. It fades out. */
  private readonly carried = restingPose(0);
  private speedChangeS = POSTURE_CHANGE_S;
  private readonly scratch = restingPose(0);
  private steps = 0;
  private readonly stepped = { eastM: 0, northM: 0, upM: 0 };
  readonly position = { ...this.stepped };

  constructor(
    acts: Iterable<Act>,
    private readonly noise: Noise,
    private readonly shares: Shares,
  ) {
    this.acts = acts[Symbol.iterator]();
    this.nextMove();
    // The first act is under way from the first moment.
    Object.assign(this.carried, restingPose(0));
  }

  /** Moves on to `s`, which never goes back. False once the script has ended. */
  advance(s: number): boolean {
    while (s > this.moveStartS + this.move.seconds) {
      this.stepTo(this.moveStartS + this.move.seconds);
      if (!this.nextMove()) return false;
    }
    return true;
  }

  /** Writes the pose at `s`, a moment at or just after the one advanced to. */
  pose(s: number, pose: Pose): Pose {
    const inS = s - this.moveStartS;
    pose.speedMs = pose.climbMps = pose.pitch = pose.roll = pose.shakeG = pose.unpocketed = 0;
    pose.yaw = pose.course = this.course;
    this.move.shape(inS, pose);
    if (inS < this.speedChangeS) {
      const slow = 1 - ease(inS / this.speedChangeS);
      const quick = 1 - ease(inS / POSTURE_CHANGE_S);
      pose.speedMs += this.carried.speedMs * slow;
      pose.climbMps += this.carried.climbMps * slow;
      pose.shakeG += this.carried.shakeG * slow;
      pose.yaw += this.carried.yaw * quick;
      pose.pitch += this.carried.pitch * quick;
      pose.roll += this.carried.roll * quick;
    }
    return pose;
  }

  /** Brings `position` up to `s`, the moment advanced to. */
  locate(s: number): void {
    this.stepTo(s);
    Object.assign(this.position, this.stepped);
    this.travel(this.position, s, s - this.steps * STEP_S);
  }

  /** Takes every step whose middle is not after `s`. */
  private stepTo(s: number): void {
    for (; (this.steps + 0.5) * STEP_S <= s; this.steps++) {
      this.travel(this.stepped, (this.steps + 0.5) * STEP_S, STEP_S);
    }
  }

  private travel(position: Body['position'], s: number, seconds: number): void {
    const { speedMs, climbMps, course } = this.pose(s, this.scratch);
    position.eastM += speedMs * Math.cos(course) * seconds;
    position.northM += speedMs * Math.sin(course) * seconds;
    position.upM += climbMps * seconds;
  }

  private nextMove(): boolean {
    const next = this.acts.next();
    if (next.done) return false;
    const endS = this.moveStartS + this.move.seconds;
    const from = this.pose(endS, restingPose(0));
    from.roll = shortWay(from.roll);
    this.move = moveOf(next.value, from, this.noise, this.shares);
    this.moveStartS = endS;
    this.course = from.course;

    const to = restingPose(from.course);
    this.move.shape(0, to);
    for (const key of Object.keys(to) as (keyof Pose)[]) this.carried[key] = from[key] - to[key];
    const speedChangeS = Math.abs(this.carried.speedMs) / SPEED_CHANGE_MPS2;
    this.speedChangeS = Math.max(POSTURE_CHANGE_S, speedChangeS);
    return true;
  }
}
