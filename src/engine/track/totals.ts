import type { Figures, TrackPoint } from '~/model/run';
import { distanceM } from '~/util/geo';
import { SECOND_MS } from '~/util/time';
import { GAP_MS, MOVING_SPEED } from './limits';
import { Vertical } from './vertical';

/** Distance is measured in strides at least this long, so that jitter along the way adds little. */
const STRIDE_M = 8;
/** A gap leads down or up a slope when the height changes this much, at a grade like a piste's. */
const SLOPE = { minM: 20, minGrade: 0.05, maxGrade: 1 };

/** A point whose position and speed were believed. */
type Measured = TrackPoint & { lat: number; lon: number; speedMs: number };

/** Adds up points in time order. Lift rides, stops and points in doubt add nothing. */
export class Totals {
  private distanceM = 0;
  private movingMs = 0;
  private maxSpeedMs = 0;
  private vertical = new Vertical();
  private last: Measured | null = null;
  /** A gap or a jump has come since `last`. */
  private broken = false;
  private strideFrom: Measured | null = null;
  private strideM = 0;

  add(p: TrackPoint): void {
    if (p.afterGap) this.broken = true;
    const measured = p.speedMs !== null && p.lat !== null && p.lon !== null;
    const moved = measured && this.moveTo(p as Measured);
    const skiing = p.phase === 'skiing';
    if (skiing && p.speedMs !== null && p.speedMs > this.maxSpeedMs) this.maxSpeedMs = p.speedMs;
    this.vertical.add(p, moved || skiing);
  }

  clone(): Totals {
    return Object.assign(new Totals(), this, { vertical: this.vertical.clone() });
  }

  figures(): Figures {
    const { maxSpeedMs } = this;
    const movingS = this.movingMs / SECOND_MS;
    // Nobody covers more ground than their top speed allows; the rest is noise in the positions.
    const distanceM = Math.min(this.distanceM + this.strideM, maxSpeedMs * movingS);
    const avgSpeedMs = movingS && Math.min(distanceM / movingS, maxSpeedMs);
    return { distanceM, verticalM: this.vertical.m, maxSpeedMs, avgSpeedMs, movingS };
  }

  /** Whether the way to this point was skied. */
  private moveTo(p: Measured): boolean {
    const { last, broken } = this;
    this.last = p;
    this.broken = false;
    if (last && !broken && (p.phase === 'skiing' || brakes(last, p))) {
      this.movingMs += p.t - last.t;
      this.strideM = metresBetween(this.strideFrom!, p);
      if (this.strideM >= STRIDE_M) this.endStride(p);
      return true;
    }
    this.endStride(p);
    const metres = last && broken && p.phase !== 'lift' ? bridgeM(last, p) : 0;
    if (!last || !metres) return false;
    // The skier may have stood for most of a gap.
    const paceMs = Math.max(MOVING_SPEED, (last.speedMs + p.speedMs) / 2);
    this.movingMs += Math.min(p.t - last.t, (metres / paceMs) * SECOND_MS);
    this.distanceM += metres;
    return true;
  }

  private endStride(p: Measured): void {
    this.distanceM += this.strideM;
    this.strideM = 0;
    this.strideFrom = p;
  }
}

export function figuresOf(points: readonly TrackPoint[]): Figures {
  const totals = new Totals();
  for (let i = 0; i < points.length; i++) totals.add(points[i]!);
  return totals.figures();
}

function metresBetween(a: Measured, b: Measured): number {
  return distanceM(a.lat, a.lon, b.lat, b.lon);
}

/** The step into a stop, which is still covered on the move. */
function brakes(from: Measured, to: Measured): boolean {
  if (from.phase !== 'skiing' || to.phase !== 'stopped') return false;
  return metresBetween(from, to) > (MOVING_SPEED * (to.t - from.t)) / SECOND_MS;
}

/** What was skied across a jump or a gap. */
function bridgeM(from: Measured, to: Measured): number {
  const fromMs = from.phase === 'lift' ? 0 : from.speedMs;
  const bySpeedM = (Math.max(fromMs, to.speedMs) * (to.t - from.t)) / SECOND_MS;
  // The positions either side of a jump say nothing, so the speeds stand in.
  if (to.t - from.t <= GAP_MS) return bySpeedM;

  const lineM = metresBetween(from, to);
  const dropM = from.altM === null || to.altM === null ? 0 : from.altM - to.altM;
  const heightM = Math.abs(dropM);
  const sloped = heightM >= SLOPE.minM && heightM >= SLOPE.minGrade * lineM;
  if (sloped && heightM <= SLOPE.maxGrade * lineM) return dropM > 0 ? lineM : 0;
  return Math.min(lineM, bySpeedM);
}
