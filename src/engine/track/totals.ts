import type { Figures, TrackPoint } from '~/model/run';

export class Totals {
  private distanceM = 0;
  private movingS = 0;
  private maxSpeedMs = 0;
  private verticalM = 0;
  private last: TrackPoint | null = null;

  add(p: TrackPoint): void {
    const last = this.last;
    this.last = p;
    if (p.phase !== 'skiing') return;
    this.maxSpeedMs = Math.max(this.maxSpeedMs, p.speedMs ?? 0);
    if (!last || p.afterGap) return;
    if (last.altM !== null && p.altM !== null) this.verticalM += Math.max(0, last.altM - p.altM);
    if (p.speedMs === null) return;
    this.movingS += (p.t - last.t) / 1000;
    this.distanceM += (p.speedMs * (p.t - last.t)) / 1000;
  }

  clone(): Totals {
    return Object.assign(new Totals(), this);
  }

  figures(): Figures {
    const { distanceM, movingS, maxSpeedMs, verticalM } = this;
    const avgSpeedMs = movingS && distanceM / movingS;
    return { distanceM, movingS, maxSpeedMs, verticalM, avgSpeedMs };
  }
}

export function figuresOf(points: readonly TrackPoint[]): Figures {
  const totals = new Totals();
  for (const p of points) totals.add(p);
  return totals.figures();
}
