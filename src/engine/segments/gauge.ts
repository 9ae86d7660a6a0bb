import type { Carried } from '~/engine/motion/carriage';
import { FIX_GAP_MS, MOVING_MPS, SKIING_MPS } from '~/engine/track/limits';
import { brakes, isLocated, isSloped, type Located, metresBetween } from '~/engine/track/located';
import type { Point } from '~/engine/track/pointMaker';
import { SECOND_MS } from '~/util/time';
import { Height } from './height';
import { LONGEST_HALT_MS } from './parts';

export type Movement = 'still' | 'steps' | 'moving';

/** All that the sensors say at one point. Its sums run from the start, so any stretch is a difference. */
export interface Reading {
  t: number;
  point: Point;
  /** The last point whose position and speed were believed. */
  place: Located | null;
  carried: Carried | null;
  /** How the skier got here, and since when that has been so, which hindsight may put far back. */
  movement: Movement;
  sinceT: number;
  heightM: number;
  heightKnown: boolean;
  /** The height is this point's own, and not the last one known. */
  heightFresh: boolean;
  byBarometer: boolean;
  noiseM: number;
  metres: number;
  /** Seconds with a known speed, the sum of its square over them, and those above walking pace. */
  locatedS: number;
  speedSquares: number;
  fastS: number;
  calmS: number;
  livelyS: number;
  stepS: number;
}

/** Steps above this speed are a skier's: skating, or short turns. */
const RUNNING_MPS = 2.5;
/** As shares of the barometer's noise: a height that has moved, and one that has not yet left. */
export const SHIFT = { moved: 1 / 2, near: 1 / 8 };
/** Five times as fast as a storm front. */
export const LEAST_CLIMB_MPS = 0.06;
/** Without a speed, a change in height stands for movement for this long, or until it levels out. */
const SHIFT_HOLDS_MS = 2 * SECOND_MS;

/** A pressure that has not changed for longer than this is level, and not merely old. */
const SLOWEST_BAROMETER_MS = 12 * SECOND_MS;

/** What stands before the first point. */
export function firstReading(t: number): Reading {
  const unknown = { lat: null, lon: null, altM: null, speedMs: null, pressureHpa: null };
  return {
    t,
    point: { t, ...unknown, afterGap: false },
    place: null,
    carried: null,
    movement: 'still',
    sinceT: t,
    heightM: 0,
    heightKnown: false,
    heightFresh: false,
    byBarometer: false,
    noiseM: Infinity,
    metres: 0,
    locatedS: 0,
    speedSquares: 0,
    fastS: 0,
    calmS: 0,
    livelyS: 0,
    stepS: 0,
  };
}

/** Makes a reading of each point. */
export class Gauge {
  private height: Height;
  /** The height from which the next change is measured, and when the phone was last near it. */
  private levelM = 0;
  private levelT: number;
  private shiftedT = -Infinity;
  private freshT = -Infinity;

  constructor(
    private before: Reading,
    private readonly indoor: boolean,
  ) {
    this.height = new Height(indoor);
    this.levelT = before.t;
  }

  /** `last` says that no point will follow. */
  read(point: Point, carried: Carried | null, last = false): Reading {
    const { before, height } = this;
    const { t } = point;
    let { place, metres, locatedS, speedSquares, fastS } = before;
    let sinceT = before.t;
    // A fix in doubt changes nothing.
    let moving = before.movement === 'moving' && point.lat !== null && place !== null;
    if (isLocated(point)) {
      const fromT = place?.t ?? t;
      const seconds = (t - fromT) / SECOND_MS;
      let { speedMs } = point;
      moving = speedMs > 0;
      if (t - fromT <= FIX_GAP_MS) {
        moving ||= place !== null && brakes(place, point);
      } else if (height.byBarometer) {
        // The barometer has followed the gap, and knows better than its ends what happened in it.
        speedMs = NaN;
      } else {
        speedMs = metresBetween(place!, point) / seconds;
        if (speedMs > MOVING_MPS || (isSloped(place!, point) && t - fromT < LONGEST_HALT_MS))
          [moving, sinceT] = [true, fromT];
        else [speedMs, sinceT] = [0, moving ? t : sinceT];
      }
      if (speedMs >= 0) {
        metres += speedMs * seconds;
        locatedS += seconds;
        speedSquares += speedMs * speedMs * seconds;
        if (speedMs > SKIING_MPS) fastS += seconds;
      }
      place = point;
    }

    const heightFresh = height.add(point, metres, last);
    const leftT = heightFresh ? this.shiftedSince(t) : null;
    if (heightFresh) this.freshT = t;
    else if (point.pressureHpa !== null && t - this.freshT > SLOWEST_BAROMETER_MS) this.levelT = t;
    if (leftT !== null && !moving) [moving, sinceT] = [true, leftT];
    if (point.speedMs === null && t - this.shiftedT <= SHIFT_HOLDS_MS) {
      moving = true;
      if (before.heightM - height.m > (LEAST_CLIMB_MPS * (t - before.t)) / SECOND_MS)
        this.shiftedT = t;
    }

    const walks = carried === 'steps' && (point.speedMs ?? 0) <= RUNNING_MPS;
    // The motion says nothing of a time that the app slept through.
    const seconds = Math.min(t - before.t, FIX_GAP_MS) / SECOND_MS;
    return (this.before = {
      t,
      point,
      place,
      carried,
      movement: walks ? 'steps' : moving ? 'moving' : 'still',
      sinceT: walks ? before.t : sinceT,
      heightM: height.m,
      heightKnown: height.known,
      heightFresh,
      byBarometer: height.byBarometer,
      noiseM: height.noiseM,
      metres,
      locatedS,
      speedSquares,
      fastS,
      calmS: carried === 'calm' ? before.calmS + seconds : before.calmS,
      livelyS: carried && carried !== 'calm' ? before.livelyS + seconds : before.livelyS,
      stepS: walks ? before.stepS + seconds : before.stepS,
    });
  }

  clone(): Gauge {
    return Object.assign(new Gauge(this.before, this.indoor), this, {
      height: this.height.clone(),
    });
  }

  /** When the phone left its level, if the barometer has just shown that it did. */
  private shiftedSince(t: number): number | null {
    const { m, noiseM, byBarometer } = this.height;
    const { levelT } = this;
    const awayM = m > this.levelM ? m - this.levelM : this.levelM - m;
    if (awayM < SHIFT.near * noiseM) this.levelT = t;
    if (awayM < SHIFT.moved * noiseM && byBarometer) return null;
    this.levelM = m;
    this.levelT = t;
    if (!byBarometer || awayM * SECOND_MS < LEAST_CLIMB_MPS * (t - levelT)) return null;
    this.shiftedT = t;
    return levelT;
  }
}
