import { isLocated, offsetFrom } from '~/engine/track/located';
import type { Point } from '~/engine/track/pointMaker';
import { hasPosition } from '~/model/run';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { type Reading, SHIFT } from './gauge';

/** The level stretch at either station lasts no longer than this. */
export const STATION_MS = 20 * SECOND_MS;
/** A cable keeps to its speed within this much. */
const CABLE_SLACK = { factor: 1.3, mps: 1 };
/** Its speed is the mean of about this many points. */
const CABLE_POINTS = 10;
/** The climb has gone on when it has gained this much. */
const CLIMB_STEP_M = 1;
/** The deepest dip in a cable, unless that is more than half of the climb so far. */
const MAX_DIP_M = 40;
/** A cable runs straight, so a skier this far from its line has got off. */
export const OFF_LINE_M = 30;
/** The longest halt or level stretch. */
export const MAX_PAUSE_MS = 5 * MINUTE_MS;

/** A climb under way. After its highest point it may be over, or only halted or in a dip. */
export class Ascent {
  /** Where it began, and how far it surely reaches. */
  from: Reading;
  to: Reading;
  /** Nothing since the top has looked different from a top station. */
  atStation = true;
  private top: Reading;

  /** `cableMps` is 0 when no speed is known. A hall's lift has no dips. */
  constructor(
    private readonly foot: Reading,
    private cableMps: number,
    private readonly indoor: boolean,
  ) {
    this.from = this.to = this.top = foot;
  }

  outruns({ point: { speedMs } }: Reading): boolean {
    return this.cableMps > 0 && speedMs !== null && outrunsCable(speedMs, this.cableMps);
  }

  /** Takes the next reading, and tells whether the climb may still be going on. */
  goesOn(reading: Reading): boolean {
    const { top, cableMps } = this;
    const { speedMs } = reading.point;
    const dipM = top.heightM - reading.heightM;
    if (dipM <= -CLIMB_STEP_M) {
      if (speedMs) this.cableMps += (speedMs - cableMps) / (cableMps ? CABLE_POINTS : 1);
      this.to = this.top = reading;
      return (this.atStation = true);
    }
    const pauseMs = reading.t - top.t;
    const fast = this.outruns(reading);
    const dipping = dipM > reading.noiseM;
    // A carpet is too slow for the receiver, and takes many seconds over its last step.
    const creeps = !speedMs && reading.heightM - this.to.heightM > SHIFT.near * reading.noiseM;
    if (fast || dipping || pauseMs > STATION_MS) this.atStation = false;
    else if (creeps && reading.byBarometer) this.to = reading;
    if (this.atStation && speedMs === 0) {
      this.to = reading;
      this.atStation = false;
    }
    if (pauseMs > MAX_PAUSE_MS || this.hasLeftLine(reading.point)) return false;
    if (!dipping) return true;
    const skis = fast || this.indoor || reading.livelyS - top.livelyS > reading.calmS - top.calmS;
    return !skis && dipM < MAX_DIP_M && dipM < (top.heightM - this.foot.heightM) / 2;
  }

  clone(): Ascent {
    return Object.assign(new Ascent(this.foot, this.cableMps, this.indoor), this);
  }

  private hasLeftLine(place: Point): boolean {
    const foot = this.foot.point;
    const top = this.top.point;
    if (!isLocated(place) || !place.speedMs || !hasPosition(foot) || !hasPosition(top))
      return false;
    return isOffLine(offsetFrom(foot, top, place));
  }
}

/** Beside a cable's line, or back down along it. */
export function isOffLine({ onM, besideM }: { onM: number; besideM: number }): boolean {
  return besideM > OFF_LINE_M || onM < -OFF_LINE_M;
}

export function outrunsCable(mps: number, cableMps: number): boolean {
  return mps > CABLE_SLACK.factor * cableMps + CABLE_SLACK.mps;
}
