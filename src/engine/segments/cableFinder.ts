import { MOVING_MPS } from '~/engine/track/limits';
import { isLocated, type Located, metresBetween } from '~/engine/track/located';
import { byTime } from '~/util/byTime';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { MAX_PAUSE_MS } from './ascent';
import { Cable, isEven, paceOf } from './cable';
import { type Climb, MAX_LIFT_MPS } from './climbFinder';
import { isLively } from './evidence';
import type { Reading } from './gauge';
import { CHAIR_MPS, STATION_M } from './verdicts';

/** Skiers hold a line and a pace for half a minute, but not for a whole one. */
const EVEN_MS = MINUTE_MS;
/** How often the last minute is looked at. */
const LOOK_MS = 10 * SECOND_MS;
/**
 * One ride is enough when it is faster than a walk and longer than a traverse is poled. Faster than
 * a chair, it must be longer than any schuss.
 */
const ONCE = { mps: 1.5, m: 300, fastM: 1500 };
/** Any two shorter stretches in one yard would pass for that. */
const AGAIN_M = 150;
/** More rides than anyone takes between two on the same lift. */
const REMEMBERED = 40;

interface Ride extends Climb {
  proven: boolean;
}

const apartM = (a: Reading, b: Reading) => metresBetween(a.place!, b.place!);

/** Finds the lifts where no height is known: they are straight and even, or ridden again. */
export class CableFinder {
  /** Those that are over, oldest first. */
  private rides: Ride[] = [];
  private riding: { from: Reading; cable: Cable } | null = null;
  /** No ride reaches back past a height, or into the ride before. */
  private sinceT = -Infinity;
  private lookT = -Infinity;

  constructor(private readonly readings: readonly Reading[]) {}

  /** Takes the reading that was added last. True when a ride has begun or ended. */
  add(reading: Reading): boolean {
    const { riding } = this;
    if (riding && !reading.heightFresh && riding.cable.goesOn(reading)) return false;
    if (riding) this.finish();
    if (reading.heightFresh) this.sinceT = reading.t;
    else if (isLocated(reading.point) && this.look(reading, reading.point)) return true;
    return riding !== null;
  }

  finish(): void {
    if (this.riding) this.end(rideOf(this.riding.from, this.riding.cable));
    this.riding = null;
  }

  /** The sure rides, oldest first. One that is under way reaches to `last`. */
  lifts(last: Reading): Climb[] {
    const { riding, rides } = this;
    const all = riding ? [...rides, { ...rideOf(riding.from, riding.cable), to: last }] : rides;
    return all.filter(ride => ride.proven);
  }

  forgetBefore(t: number): void {
    while (this.rides.length > REMEMBERED && this.rides[0]!.to.t <= t) this.rides.shift();
  }

  clone(): CableFinder {
    const riding = this.riding && { from: this.riding.from, cable: this.riding.cable.clone() };
    return Object.assign(new CableFinder(this.readings), this, { rides: [...this.rides], riding });
  }

  private look(reading: Reading, place: Located): boolean {
    const { readings, sinceT } = this;
    const before = readings[readings.length - 2]?.place;
    const silent = !!before && reading.t - before.t >= EVEN_MS;
    if (reading.t < this.lookT && !silent) return false;
    this.lookT = reading.t + LOOK_MS;
    const origin = readings[byTime.right(readings, reading.t - EVEN_MS) - 1]?.place;
    if (!origin || origin.t < sinceT) return false;
    let first = byTime.left(readings, origin.t);
    const from = readings[first]!;
    const mps = paceOf(origin, place);
    // Only a line that was seen tells a cable car from a skier as fast.
    const fastestMps = silent ? CHAIR_MPS : MAX_LIFT_MPS;
    if (from.t !== origin.t || mps < MOVING_MPS || mps > fastestMps || isLively(from, reading)) {
      return false;
    }
    // A cabin may hide the sky, and some apps pause on a lift. Only another ride can show that.
    if (silent) this.end({ from, to: reading, proven: false });
    if (silent || !isEven(readings, first)) return silent;

    const back = new Cable(place, from);
    while (--first >= 0 && readings[first]!.t >= sinceT && back.goesOn(readings[first]!));
    this.riding = { from: back.end, cable: new Cable(origin, reading) };
    return true;
  }

  private end(ride: Ride): void {
    const { rides } = this;
    const last = rides.at(-1);
    // A stray position, a slowing or a bend in the line breaks one ride in two.
    if (last && ride.from.t - last.to.t < MAX_PAUSE_MS && continues(last, ride)) {
      rides.pop();
      ride = { from: last.from, to: ride.to, proven: last.proven || ride.proven };
    }
    for (let i = Math.max(0, rides.length - REMEMBERED); i < rides.length; i++) {
      if (!repeats(rides[i]!, ride)) continue;
      rides[i] = { ...rides[i]!, proven: true };
      ride.proven = true;
    }
    rides.push(ride);
    this.sinceT = ride.to.t;
  }
}

function rideOf(from: Reading, { end, mps }: Cable): Ride {
  const leastM = mps > CHAIR_MPS ? ONCE.fastM : ONCE.m;
  return { from, to: end, proven: mps >= ONCE.mps && apartM(from, end) >= leastM };
}

function continues(a: Ride, b: Ride): boolean {
  const inLine = apartM(a.from, b.to) + STATION_M > apartM(a.from, a.to) + apartM(b.from, b.to);
  return inLine && apartM(a.to, b.from) < STATION_M;
}

function repeats(a: Ride, b: Ride): boolean {
  const sameEnds = apartM(a.from, b.from) < STATION_M && apartM(a.to, b.to) < STATION_M;
  return sameEnds && apartM(b.from, b.to) >= AGAIN_M;
}
