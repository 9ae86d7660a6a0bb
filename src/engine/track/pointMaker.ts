import { DECIMALS, type TrackPoint } from '~/model/run';
import type { Fix } from '~/model/sample';
import { round } from '~/util/math';
import { LiftFinder } from './liftFinder';
import { GAP_MS, HINDSIGHT_POINTS } from './limits';
import { phaseOffLift } from './phase';
import { SpeedFilter } from './speedFilter';
import { altitudeOf } from './validFix';

/**
 * Appends a point for each input, which must come in time order. A point that hindsight corrects
 * is replaced and never changed, so a copy of the list keeps its state.
 */
export class PointMaker {
  lastFixT = -Infinity;
  private speeds = new SpeedFilter();
  private lifts: LiftFinder;

  constructor(private readonly points: TrackPoint[]) {
    this.lifts = new LiftFinder(points);
  }

  /** No later input changes the points before this index. */
  get decided(): number {
    return this.lifts.decided;
  }

  fix(fix: Fix, pressureHpa: number | null): void {
    const { speeds, points } = this;
    const { t } = fix;
    const believedMs = speeds.add(fix);
    const speedMs = believedMs === null ? null : round(believedMs, DECIMALS.speedMs);
    if (speedMs !== null && speeds.sinceT < t) this.backfill(speedMs, speeds.sinceT);
    const altM = altitudeOf(fix);
    const afterGap = points.length > 0 && (speeds.jumped || t - this.lastFixT > GAP_MS);
    this.lastFixT = t;
    this.append({
      t,
      lat: round(fix.lat, DECIMALS.lat),
      lon: round(fix.lon, DECIMALS.lon),
      altM: altM === null ? null : round(altM, DECIMALS.altM),
      speedMs,
      pressureHpa,
      phase: 'stopped',
      afterGap,
    });
  }

  /** A point without a position. */
  blank(t: number, pressureHpa: number | null): void {
    this.append({
      t,
      lat: null,
      lon: null,
      altM: null,
      speedMs: null,
      pressureHpa,
      phase: 'stopped',
      afterGap: false,
    });
  }

  finish(): void {
    this.lifts.finish();
  }

  /** The copy appends to the same list. */
  clone(): PointMaker {
    const parts = { speeds: this.speeds.clone(), lifts: this.lifts.clone() };
    return Object.assign(new PointMaker(this.points), this, parts);
  }

  private append(p: TrackPoint): void {
    p.phase = phaseOffLift(this.points, this.points.push(p) - 1);
    this.lifts.add(p);
  }

  /** Gives a speed that is now confirmed to the points that were in doubt, or taken for jitter. */
  private backfill(speedMs: number, sinceT: number): void {
    const { points } = this;
    const first = Math.max(0, points.length - HINDSIGHT_POINTS);
    for (let i = points.length - 1; i >= first; i--) {
      const p = points[i]!;
      if (p.t < sinceT || p.speedMs || p.lat === null) return;
      const filled = { ...p, speedMs };
      points[i] = filled;
      if (p.phase !== 'lift') filled.phase = phaseOffLift(points, i);
      if (p.afterGap) return;
    }
  }
}
