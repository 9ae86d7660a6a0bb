import { median } from 'd3-array';
import type { TrackPoint } from '~/model/run';
import { distanceM } from '~/util/geo';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { Height } from './height';
import { HINDSIGHT_POINTS } from './limits';
import { phaseOffLift } from './phase';
import { Ride, STATION_MS } from './ride';

/** No glide carries a skier this high for this long. The noise in the height comes on top. */
const CLIMB = { minRiseM: 12, minMs: 25 * SECOND_MS };
/** The rise must come within this time, which leaves out weather and drifting altitudes. */
const CLIMB_WINDOW = { ms: 3 * MINUTE_MS, points: 400 };
/** In m/s: from a ride with its halts and queue, to the fastest cable cars. */
const MIN_LIFT_SPEED = 0.5;
const MAX_LIFT_SPEED = 12.5;
/** Level ground before a lift lies within this height of the lowest point. */
const LEVEL_M = 2;

/** Recognises lift rides from a sustained climb, and marks their points, also in hindsight. */
export class LiftFinder {
  private height = new Height();
  private ride: Ride | null = null;
  /** Where the climb in question began, and its heights from there on. */
  private from = 0;
  private heights: number[] = [];
  private lastMeasured: TrackPoint | null = null;

  constructor(private readonly points: TrackPoint[]) {}

  /** Points before this index keep their phase. */
  get decided(): number {
    return Math.max(0, (this.ride ? this.ride.end : this.from) - HINDSIGHT_POINTS);
  }

  /** Judges the point that was added last. */
  add(p: TrackPoint): void {
    const { ride, height } = this;
    const index = this.points.length - 1;
    const measured = height.add(p);
    if (!ride) this.watchClimb(p, index, measured);
    else if (ride.goesOn(p, index, height)) p.phase = 'lift';
    else this.alight(ride);
    if (measured) this.lastMeasured = p;
  }

  finish(): void {
    if (this.ride && !this.ride.atStation) this.alight(this.ride);
  }

  clone(): LiftFinder {
    return Object.assign(new LiftFinder(this.points), this, {
      height: this.height.clone(),
      ride: this.ride?.clone() ?? null,
      heights: [...this.heights],
    });
  }

  private watchClimb(p: TrackPoint, index: number, measured: boolean): void {
    const { points, height, heights, lastMeasured } = this;
    const { m } = height;
    const tooFast = p.speedMs !== null && p.speedMs > MAX_LIFT_SPEED;
    if (!lastMeasured || !heights.length || tooFast || (measured && m <= heights[0]!)) {
      this.from = index;
      this.heights = [m];
      return;
    }
    heights.push(m);
    // Counted from the last height, so that a ride with no fixes on the way is still seen.
    const oldestT = lastMeasured.t - CLIMB_WINDOW.ms;
    while (points[this.from]!.t < oldestT || heights.length > CLIMB_WINDOW.points) {
      heights.shift();
      this.from++;
    }
    const risen = m - heights[0]! >= CLIMB.minRiseM + height.noiseM;
    if (risen && measured) this.tryBoarding(p, index, lastMeasured);
  }

  private tryBoarding(p: TrackPoint, index: number, lastMeasured: TrackPoint): void {
    const { points, height, heights, from } = this;
    const isBlank = (at: number) => !height.fromBarometer && points[from + at]!.lat === null;
    let foot = heights.length - 1;
    while (heights[foot]! > heights[0]! + LEVEL_M) foot--;
    while (foot > 0 && (heights[foot - 1]! < heights[foot]! || isBlank(foot))) foot--;
    const start = isBlank(foot) ? lastMeasured : points[from + foot]!;
    const crest = heights.findIndex((m, at) => at > foot && m >= height.m - LEVEL_M);
    if (points[from + crest]!.t - start.t < CLIMB.minMs) return;
    // An altitude that rises on the spot is the receiver finding its satellites.
    const leastM = Math.max(height.m - heights[0]!, (MIN_LIFT_SPEED * (p.t - start.t)) / SECOND_MS);
    if (!height.fromBarometer && groundM(start, p) < leastM) return;

    const cableMs = median(points.slice(from + foot), point => point.speedMs || null) ?? 0;
    const ride = new Ride(start, heights[foot]!, cableMs);
    ride.goesOn(p, index, height);
    for (let i = this.boardingIndex(ride, from + foot); i <= index; i++) {
      points[i] = { ...points[i]!, phase: 'lift' };
    }
    this.ride = ride;
  }

  /** A ride begins where the skier last stood, if that was in the station, or else at its foot. */
  private boardingIndex(ride: Ride, foot: number): number {
    const { points } = this;
    for (let i = foot; i > foot - HINDSIGHT_POINTS; i--) {
      const p = points[i];
      if (!p || p.speedMs === 0) return i + 1;
      if (points[foot]!.t - p.t > STATION_MS || ride.outruns(p)) break;
    }
    return ride.outruns(points[foot]!) ? foot + 1 : foot;
  }

  /** Ends the ride, and gives back the points after its top. */
  private alight(ride: Ride): void {
    const { points } = this;
    for (let i = ride.end; i < points.length; i++) {
      points[i] = { ...points[i]!, phase: phaseOffLift(points, i) };
    }
    this.ride = null;
    this.from = points.length;
    this.heights = [];
  }
}

function groundM(a: TrackPoint, b: TrackPoint): number {
  return a.lat === null || b.lat === null ? 0 : distanceM(a.lat, a.lon!, b.lat, b.lon!);
}
