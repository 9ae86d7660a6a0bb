import { isLocated, type Located, metresBetween, offsetFrom } from '~/engine/track/located';
import { eastM, northM } from '~/util/geo';
import { SECOND_MS } from '~/util/time';
import { isOffLine, MAX_PAUSE_MS, OFF_LINE_M, outrunsCable } from './ascent';
import type { Reading } from './gauge';

/** A receiver on a chair keeps this close to where an even pace in a straight line would put it. */
const EVEN_M = 12;
/** Fewer positions could lie in line by chance. */
const LEAST_POSITIONS = 6;
/** Progress at less than this share of the cable's speed is a queue, or a halt. */
const CREEP_SHARE = 0.5;
/** A step within 25° of the line, by its cosine, is along it. */
const ALONG = 0.9;
/** The pace is judged over this long, since single steps scatter. */
const PACE_MS = 5 * SECOND_MS;

/** Whether the readings from `first` on, whose ends are located, went straight at an even pace. */
export function isEven(readings: readonly Reading[], first: number): boolean {
  const from = readings[first]!.point as Located;
  const to = readings[readings.length - 1]!.point as Located;
  const east = eastM(from.lat, from.lon, to.lon);
  const north = northM(from.lat, to.lat);
  let count = 0;
  for (let i = first; i < readings.length; i++) {
    const { point } = readings[i]!;
    if (!isLocated(point)) continue;
    const share = (point.t - from.t) / (to.t - from.t);
    const x = eastM(from.lat, from.lon, point.lon) - share * east;
    const y = northM(from.lat, point.lat) - share * north;
    if (x * x + y * y > EVEN_M * EVEN_M) return false;
    count++;
  }
  return count >= LEAST_POSITIONS;
}

/** Follows an even stretch on to its station, forward or back in time. */
export class Cable {
  readonly mps: number;
  private paced: Located;

  /** It is followed away from `origin`, and surely reaches `end`. */
  constructor(
    private readonly origin: Located,
    public end: Reading,
  ) {
    this.paced = end.place!;
    this.mps = paceOf(origin, this.paced);
  }

  /** Takes the next reading, and tells whether the ride may still be going on. */
  goesOn(reading: Reading): boolean {
    const { origin, paced, mps } = this;
    const { point } = reading;
    if (!isLocated(point) || Math.abs(point.t - paced.t) < PACE_MS) return true;
    const offset = offsetFrom(origin, this.end.place!, point);
    const paceMps = paceOf(paced, point);
    this.paced = point;
    if (isOffLine(offset) || outrunsCable(paceMps, mps)) return false;
    const { onM, besideM } = offset;
    const moves = paceMps > CREEP_SHARE * mps || onM > OFF_LINE_M;
    if (moves && onM > ALONG * Math.hypot(onM, besideM)) this.end = reading;
    return Math.abs(point.t - this.end.t) <= MAX_PAUSE_MS;
  }

  clone(): Cable {
    return Object.assign(new Cable(this.origin, this.end), this);
  }
}

export function paceOf(a: Located, b: Located): number {
  return (metresBetween(a, b) * SECOND_MS) / Math.abs(b.t - a.t);
}
