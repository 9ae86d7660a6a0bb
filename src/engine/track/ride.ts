import type { TrackPoint } from '~/model/run';
import { eastM, northM } from '~/util/geo';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import type { Height } from './height';

/** The level stretch at either station lasts no longer than this. */
export const STATION_MS = 20 * SECOND_MS;
/** A cable keeps to its speed within this much. */
const CABLE_SLACK = { factor: 1.3, speedMs: 1 };
/** Its speed is the mean of about this many points. */
const CABLE_POINTS = 10;
/** The climb has gone on when it has gained this much. */
const CLIMB_STEP_M = 1;
/** The deepest dip in a cable, unless that is more than half of the climb so far. */
const MAX_DIP_M = 40;
/** A cable runs straight, so a skier this far from its line has got off. */
const OFF_LINE_M = 30;
/** The longest halt or level stretch. */
const MAX_PAUSE_MS = 5 * MINUTE_MS;

/** A lift ride under way. After its highest point it may be over, or only halted or in a dip. */
export class Ride {
  /** The points before this index are surely part of the ride. */
  end = 0;
  /** Nothing since the top has looked different from a top station. */
  atStation = true;
  private top: TrackPoint;
  private topM: number;

  /** `cableMs` is 0 when no speed is known. */
  constructor(
    private readonly foot: TrackPoint,
    private readonly footM: number,
    private cableMs: number,
  ) {
    this.top = foot;
    this.topM = footM;
  }

  outruns(p: TrackPoint): boolean {
    const limitMs = CABLE_SLACK.factor * this.cableMs + CABLE_SLACK.speedMs;
    return this.cableMs > 0 && p.speedMs !== null && p.speedMs > limitMs;
  }

  /** Takes the next point, and tells whether the skier may still be on the lift. */
  goesOn(p: TrackPoint, index: number, height: Height): boolean {
    const dipM = this.topM - height.m;
    if (dipM <= -CLIMB_STEP_M) {
      if (p.speedMs) this.cableMs += (p.speedMs - this.cableMs) / (this.cableMs ? CABLE_POINTS : 1);
      this.top = p;
      this.topM = height.m;
      this.end = index + 1;
      this.atStation = true;
      return true;
    }
    const pauseMs = p.t - this.top.t;
    const fast = this.outruns(p);
    const dipping = dipM > height.noiseM;
    if (fast || dipping || pauseMs > STATION_MS) this.atStation = false;
    if (this.atStation && p.speedMs === 0) {
      this.end = index + 1;
      this.atStation = false;
    }
    if ((fast && dipping) || pauseMs > MAX_PAUSE_MS || this.isOffLine(p)) return false;
    return !dipping || (dipM < MAX_DIP_M && dipM < (this.topM - this.footM) / 2);
  }

  clone(): Ride {
    return Object.assign(new Ride(this.foot, this.footM, this.cableMs), this);
  }

  /** Beside the line from the foot through the top, or back down along it. */
  private isOffLine(p: TrackPoint): boolean {
    const { foot, top } = this;
    if (!p.speedMs || foot.lat === null || top.lat === null) return false;
    const lineX = eastM(top.lat, foot.lon!, top.lon!);
    const lineY = northM(foot.lat, top.lat);
    const x = eastM(top.lat, top.lon!, p.lon!);
    const y = northM(top.lat, p.lat!);
    const limit = OFF_LINE_M * Math.sqrt(lineX * lineX + lineY * lineY);
    return Math.abs(lineX * y - lineY * x) > limit || lineX * x + lineY * y < -limit;
  }
}
