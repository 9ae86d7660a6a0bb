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
/** In m/s: the fastest cable cars. */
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

  constructor(private readonly points: TrackPoint[]) {}

  /** Points before this index keep their phase. */
  get decided(): number {
    return Math.max(0, (this.ride ? this.ride.end : this.from) - HINDSIGHT_POINTS);
  }

  /** Judges the point that was added last. */
  add(p: TrackPoint): void {
    const { points, ride, height, heights } = this;
    const index = points.length - 1;
    height.add(p);
    if (ride) {
      if (ride.goesOn(p, index, height)) p.phase = 'lift';
      else this.alight(ride);
      return;
    }
    const { m } = height;
    if (!heights.length || m <= heights[0]! || (p.speedMs ?? 0) > MAX_LIFT_SPEED) {
      this.from = index;
      this.heights = height.known ? [m] : [];
      return;
    }
    heights.push(m);
    // Counted from the point before, so that a ride with no fixes on the way is still seen.
    const oldestT = points[index - 1]!.t - CLIMB_WINDOW.ms;
    while (points[this.from]!.t < oldestT || heights.length > CLIMB_WINDOW.points) {
      heights.shift();
      this.from++;
    }
    if (m - heights[0]! >= CLIMB.minRiseM + height.noiseM) this.tryBoarding(p, index);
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

  private tryBoarding(p: TrackPoint, index: number): void {
    const { points, height, heights, from } = this;
    let foot = heights.length - 1;
    while (heights[foot]! > heights[0]! + LEVEL_M) foot--;
    while (foot > 0 && heights[foot - 1]! < heights[foot]!) foot--;
    const start = points[from + foot]!;
    if (p.t - start.t < CLIMB.minMs) return;
    // An altitude that rises on the spot is the receiver finding its satellites.
    if (!height.fromBarometer && groundM(start, p) < height.m - heights[0]!) return;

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
