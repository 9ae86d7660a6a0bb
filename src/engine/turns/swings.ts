import { GAIT_TENTHS } from '~/engine/motion/gait';
import { byTime } from '~/util/byTime';
import { clamp } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import type { Moment } from './moment';
import { SMOOTHING_DELAY_MS } from './steering';
import { Stance } from './stance';
import { TurnPace } from './turnPace';

/** A stretch of steering one way. It may yet prove too short, or not to be skiing. */
export interface Swing {
  /** 1 to the left, -1 to the right. */
  sign: number;
  startT: number;
  endT: number;
  /** From one change of the yaw rate's sign to the next, not rounded to moments. */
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
}

/** Below this many °/s the skier is going straight. */
const STRAIGHT_RATE = 4;
/** Going straight for this long ends a swing. */
const REST_MS = 3000;
const LONGEST_SWING_MS = 30_000;
const GAIT_MS = (GAIT_TENTHS * SECOND_MS) / 10;
/** Around a fall, nothing is a turn. */
const TOPPLE_MARGIN_MS = 1500;
/** Headings about this near the extreme have a say in when it came. */
const EXTREME_WIDTH_DEG = 2;
const MOST_EXPONENT = 50;
/** Tipping a leg on edge twists it ahead of the ski, so the more lean, the later the skis follow. */
const SKI_LAG = { msPerLeanPerYawS: 400, mostMs: 400 };

/** Cuts the stream of moments into swings to the left and right. */
export class Swings {
  /** From a few seconds before the open swing. */
  private moments: Moment[] = [];
  private readonly stance = new Stance();
  private readonly pace = new TurnPace();
  private open: OpenSwing | null = null;
  /** The extremes of steering since the last change of side. */
  private leftmost: Moment | null = null;
  private rightmost: Moment | null = null;
  private steeredT = -Infinity;
  private toppledT = -Infinity;

  constructor(private readonly onSwing: (swing: Swing) => void) {}

  add(moment: Moment): void {
    const { t, steerDeg } = moment;
    this.moments.push(moment);
    this.pace.add(moment);
    if (this.stance.isLost(moment)) this.toppledT = t;
    if (Math.abs(moment.steerRate) > STRAIGHT_RATE) this.steeredT = t;
    if (
      t - this.steeredT >= REST_MS ||
      t - this.toppledT < TOPPLE_MARGIN_MS ||
      t - this.moments[0]!.t > LONGEST_SWING_MS + GAIT_MS
    ) {
      this.close();
    }

    if (!this.leftmost || steerDeg >= this.leftmost.steerDeg) this.leftmost = moment;
    if (!this.rightmost || steerDeg <= this.rightmost.steerDeg) this.rightmost = moment;
    const sign = this.open?.sign;
    const needed = this.pace.leastSwingDeg;
    if (sign !== 1 && steerDeg - this.rightmost.steerDeg > needed) {
      this.begin(1, this.rightmost, moment);
      this.leftmost = moment;
    } else if (sign !== -1 && this.leftmost.steerDeg - steerDeg > needed) {
      this.begin(-1, this.leftmost, moment);
      this.rightmost = moment;
    }
  }

  /** Ends the open swing where its steering died away. One that ran into a fall is dropped. */
  close(): void {
    const { open, moments } = this;
    if (open) {
      const extreme = moments.indexOf((open.sign > 0 ? this.leftmost : this.rightmost)!);
      const fell = this.toppledT > open.fromT;
      const fall = fell ? byTime.left(moments, this.toppledT - TOPPLE_MARGIN_MS) : Infinity;
      let i = Math.min(extreme, fall);
      while (i > 0 && open.sign * moments[i]!.steerRate < STRAIGHT_RATE) i--;
      while (i > 0 && open.sign * moments[i]!.turnRate < STRAIGHT_RATE) i--;
      if (i < fall) this.emit(moments[i]!.t, this.skisFollowAt(moments[i]!.t));
    }
    this.open = this.leftmost = this.rightmost = null;
    // At rest this runs for every moment, so the past is let go in larger pieces.
    const now = moments[moments.length - 1]?.t ?? 0;
    if (open || now - (moments[0]?.t ?? 0) > 2 * GAIT_MS) this.forgetBefore(now);
  }

  private begin(sign: number, extreme: Moment, now: Moment): void {
    const { open } = this;
    const fromT = open ? this.reversalT(open, extreme) : this.departureT(now, sign);
    const startT = open ? this.skisFollowAt(fromT) : fromT;
    if (open) this.emit(fromT, startT);
    this.open = { sign, fromT, startT };
    this.forgetBefore(fromT);
  }

  /** When the heading stood at its extreme: a weighted mean, since the top is flat and noisy. */
  private reversalT({ sign, fromT }: OpenSwing, extreme: Moment): number {
    const { moments } = this;
    let weights = 0;
    let sum = 0;
    const halfway = byTime.left(moments, (fromT + SMOOTHING_DELAY_MS + extreme.t) / 2);
    for (let i = Math.min(halfway, moments.length - 1); i < moments.length; i++) {
      const { t, headingDeg } = moments[i]!;
      const beyond = (sign * (headingDeg - extreme.headingDeg)) / EXTREME_WIDTH_DEG;
      const weight = Math.exp(clamp(beyond, -MOST_EXPONENT, MOST_EXPONENT));
      weights += weight;
      sum += weight * (t - extreme.t);
    }
    return extreme.t + sum / weights - SMOOTHING_DELAY_MS;
  }

  /** When a swing out of a straight run began. */
  private departureT(now: Moment, sign: number): number {
    const { moments } = this;
    let i = moments.length - 1;
    while (i > 0 && sign * moments[i]!.steerRate > STRAIGHT_RATE) i--;
    i = byTime.center(moments, moments[i]!.t - SMOOTHING_DELAY_MS);
    while (moments[i] !== now && sign * moments[i + 1]!.turnRate < STRAIGHT_RATE) i++;
    return moments[i]!.t;
  }

  private skisFollowAt(t: number): number {
    const { moments } = this;
    const lagMs = Math.min(SKI_LAG.mostMs, SKI_LAG.msPerLeanPerYawS * moments.at(-1)!.leanPerYawS);
    return moments[byTime.center(moments, t + lagMs)]!.t;
  }

  private emit(toT: number, endT: number): void {
    const { sign, fromT, startT } = this.open!;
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
