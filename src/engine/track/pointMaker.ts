import { DECIMALS, type TrackPoint } from '~/model/run';
import type { Fix } from '~/model/sample';
import { round } from '~/util/math';
import { FIX_GAP_MS, HINDSIGHT_POINTS } from './limits';
import { SpeedFilter } from './speedFilter';

/** A track point before the segmenter has said what it is part of. */
export type Point = Omit<TrackPoint, 'phase'>;

/**
 * Appends a point for each input, which must come in time order. A point that hindsight corrects
 * is replaced and never changed, so a copy of the list keeps its state.
 */
export class PointMaker {
  lastFixT = -Infinity;
  private speeds = new SpeedFilter();

  constructor(private readonly points: Point[]) {}

  fix(fix: Fix, pressureHpa: number | null): void {
    const { speeds, points } = this;
    const { t, altM } = fix;
    const believedMps = speeds.add(fix);
    const speedMs = believedMps === null ? null : round(believedMps, DECIMALS.speedMs);
    if (speedMs !== null && speeds.sinceT < t) this.backfill(speedMs, speeds.sinceT);
    const afterGap = points.length > 0 && (speeds.jumped || t - this.lastFixT > FIX_GAP_MS);
    this.lastFixT = t;
    this.points.push({
      t,
      lat: round(fix.lat, DECIMALS.lat),
      lon: round(fix.lon, DECIMALS.lon),
      altM: altM === null ? null : round(altM, DECIMALS.altM),
      speedMs,
      pressureHpa,
      afterGap,
    });
  }

  /** A point without a position. */
  blank(t: number, pressureHpa: number | null): void {
    this.points.push({
      t,
      lat: null,
      lon: null,
      altM: null,
      speedMs: null,
      pressureHpa,
      afterGap: false,
    });
  }

  /** The copy appends to the same list. */
  clone(): PointMaker {
    return Object.assign(new PointMaker(this.points), this, { speeds: this.speeds.clone() });
  }

  /** Gives a speed that is now confirmed to the points that were in doubt, or taken for jitter. */
  private backfill(speedMs: number, sinceT: number): void {
    const { points } = this;
    const first = Math.max(0, points.length - HINDSIGHT_POINTS);
    for (let i = points.length - 1; i >= first; i--) {
      const p = points[i]!;
      if (p.t < sinceT || p.speedMs || p.lat === null) return;
      points[i] = { ...p, speedMs };
      if (p.afterGap) return;
    }
  }
}
