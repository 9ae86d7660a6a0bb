import { GAIT_TENTHS } from '~/engine/motion/gait';
import { MOMENT_MS } from '~/engine/motion/motionSums';
import { byTime } from '~/util/byTime';
import { clamp } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import type { Moment } from './moment';
import { Stance } from './stance';
import { SMOOTHING_DELAY_MS, STRAIGHT_RATE } from './steering';

/** A stretch of steering one way. It may yet prove too short, or not to be skiing. */
export interface Swing {
  /** 1 to the left, -1 to the right. */
  sign: number;
  startT: number;
  endT: number;
  /** From one reversal of the steering to the next, not rounded to moments. */
  seconds: number;
  moments: Moment[];
  /** The same, with enough before them to tell a gait by. */
  lately: Moment[];
}

interface OpenSwing {
  sign: number;
  /** When the phone began to turn this way, and when the skis did. */
  fromT: number;
  startT: number;
  /** Where the steering has gone furthest. */
  extreme: Moment;
}

/** Skis cannot be put on edge and taken off it again any faster. */
const MIN_TURN_MS = 600;
/**
 * A wobble in a slow snowplough is larger than a whole short turn. So to end a swing, the skier must
 * steer back by this many degrees for each second that it has lasted.
 */
const WOBBLE_RATE = 6;
/** No wobble lasts longer. So the bar stops rising here, and going straight this long ends a swing. */
const WOBBLE_MS = 3000;
/** Steering within this of its extreme is the skis running flat between two turns. */
const FLAT_DEG = 6;
/** Tipping a leg on edge twists it ahead of the ski. The skis follow this late in a full carve. */
const SKI_LAG_MS = 500;
/** Anything longer is a bend in a road or a track. */
const LONGEST_SWING_MS = 30_000;
/** Going down and getting up take about this long, and nothing in them is a turn. */
const TOPPLE_MARGIN_MS = 1500;
const GAIT_MS = (GAIT_TENTHS * SECOND_MS) / 10;

/** Cuts the stream of moments into swings to the left and right. */
export class Swings {
  /** From a few seconds before the open swing. */
  private readonly moments: Moment[] = [];
  private readonly stance = new Stance();
  private open: OpenSwing | null = null;
  private steeredT = -Infinity;
  private toppledT = -Infinity;
  /** No swing reaches back past the last that was closed. */
  private closedT = -Infinity;

  constructor(private readonly onSwing: (swing: Swing) => void) {}

  /** When the swing that is under way began. */
  get openT(): number | undefined {
    return this.open?.startT;
  }

  add(moment: Moment): void {
    const { t, steerRate } = moment;
    const { open } = this;
    this.moments.push(moment);
    if (this.stance.isLost(moment)) this.toppledT = t;
    if (steerRate > STRAIGHT_RATE || steerRate < -STRAIGHT_RATE) this.steeredT = t;
    const upright = t - this.toppledT >= TOPPLE_MARGIN_MS;

    if (!open) {
      if (upright && this.steeredT === t) this.depart(moment);
      // The past is let go in larger pieces.
      else if (t - this.moments[0]!.t > 2 * GAIT_MS) this.forgetBefore(t);
    } else if (!upright || t - this.steeredT >= WOBBLE_MS || t - open.fromT > LONGEST_SWING_MS) {
      this.close();
    } else {
      const backDeg = open.sign * (open.extreme.steerDeg - moment.steerDeg);
      if (backDeg <= 0) open.extreme = moment;
      else if (backDeg > wobbleDeg(open)) this.reverse(open, moment);
    }
  }

  /** No more moments will come, so the steering that the smoothing still holds back is added. */
  finish(): void {
    const { open } = this;
    const last = this.moments.at(-1);
    if (!open || !last) return;
    const finalDeg = last.steerDeg + (last.steerRate * SMOOTHING_DELAY_MS) / SECOND_MS;
    if (open.sign * (open.extreme.steerDeg - finalDeg) > wobbleDeg(open)) this.reverse(open, last);
    this.close();
  }

  /** Ends the open swing where its steering died away. One that ran into a fall is dropped. */
  private close(): void {
    const { open, moments } = this;
    if (!open) return;
    const fell = this.toppledT > open.fromT;
    const fall = fell ? byTime.left(moments, this.toppledT - TOPPLE_MARGIN_MS) : Infinity;
    let i = Math.min(moments.lastIndexOf(open.extreme), fall);
    while (i > 0 && open.sign * moments[i]!.steerRate < STRAIGHT_RATE) i--;
    while (i > 0 && open.sign * moments[i]!.turnRate < STRAIGHT_RATE) i--;
    if (i < fall) this.emit(open, moments[i]!.t, this.skisFollowAt(moments[i]!.t));
    this.open = null;
    this.closedT = moments.at(-1)!.t;
  }

  /** Opens a swing out of a straight run. */
  private depart(now: Moment): void {
    const { moments } = this;
    const sign = Math.sign(now.steerRate);
    const first = byTime.left(moments, this.closedT);
    let i = moments.length - 1;
    while (i > first && sign * moments[i]!.turnRate > STRAIGHT_RATE) i--;
    // The moment before may be from before the finder fell asleep.
    const t = Math.max(moments[i]!.t, (moments[i + 1] ?? now).t - 2 * MOMENT_MS);
    this.open = { sign, fromT: t, startT: t, extreme: now };
    this.forgetBefore(t);
  }

  private reverse(open: OpenSwing, now: Moment): void {
    const fromT = this.reversalT(open);
    const startT = this.skisFollowAt(fromT);
    this.emit(open, fromT, startT);
    this.open = { sign: -open.sign, fromT, startT, extreme: now };
    this.forgetBefore(fromT);
  }

  /** The middle of the flat stretch around the extreme, since the very top is set by noise. */
  private reversalT(open: OpenSwing): number {
    const { moments } = this;
    const { sign, extreme } = open;
    const flatDeg = Math.min(FLAT_DEG, wobbleDeg(open));
    let weights = 0;
    let sum = 0;
    for (let i = moments.length - 1; i >= 0 && moments[i]!.t >= open.fromT; i--) {
      const { t, steerDeg } = moments[i]!;
      const weight = flatDeg - sign * (extreme.steerDeg - steerDeg);
      if (weight > 0) {
        weights += weight;
        sum += weight * (t - extreme.t);
      } else if (t < extreme.t) break;
    }
    return extreme.t + sum / weights - SMOOTHING_DELAY_MS;
  }

  private skisFollowAt(t: number): number {
    const { moments } = this;
    const lagMs = SKI_LAG_MS * Math.min(1, Math.sqrt(moments.at(-1)!.leanOverYaw));
    return moments[byTime.center(moments, t + lagMs)]!.t;
  }

  private emit({ sign, fromT, startT }: OpenSwing, toT: number, endT: number): void {
    // The skis' lag can stretch a flick of the leg past the minimum, so the phone's time counts too.
    if (Math.min(endT - startT, toT - fromT + MOMENT_MS / 2) < MIN_TURN_MS) return;
    const end = byTime.center(this.moments, toT) + 1;
    const since = (t: number) => this.moments.slice(byTime.center(this.moments, t), end);
    this.onSwing({
      sign,
      startT,
      endT,
      seconds: (toT - fromT) / SECOND_MS,
      moments: since(fromT),
      lately: since(Math.min(fromT, toT - GAIT_MS)),
    });
  }

  private forgetBefore(t: number): void {
    this.moments.splice(0, byTime.left(this.moments, t - GAIT_MS));
  }
}

function wobbleDeg({ fromT, extreme }: OpenSwing): number {
  const ms = clamp(extreme.t - SMOOTHING_DELAY_MS - fromT, MIN_TURN_MS, WOBBLE_MS);
  return (WOBBLE_RATE * ms) / SECOND_MS;
}
