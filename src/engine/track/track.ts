import type { GpsState, Position } from '~/model/live';
import type { TrackPoint } from '~/model/run';
import type { Fix } from '~/model/sample';
import { distanceM } from '~/util/geo';
import { round } from '~/util/math';

export class Track {
  readonly points: TrackPoint[] = [];
  settled = 0;
  position: Position | null = null;
  lastMotionT: number;
  private hPa: number | null = null;
  private speed = 0;

  constructor(private readonly startT: number) {
    this.lastMotionT = startT;
  }

  fix(f: Fix): void {
    const last = this.position;
    if (f.t <= (this.points.at(-1)?.t ?? this.startT - 1)) return;
    const derived = last
      ? (1000 * distanceM(last.lat, last.lon, f.lat, f.lon)) / (f.t - last.t)
      : 0;
    this.speed = round(Math.min(55, f.speedMs ?? derived), 2);
    this.position = f;
    if (this.speed > 1) this.lastMotionT = f.t;
    const altM = f.altM === null ? null : round(f.altM, 1);
    this.push(f.t, round(f.lat, 6), round(f.lon, 6), altM, this.speed);
  }

  baro(t: number, hPa: number): void {
    this.hPa = round(hPa, 2);
    this.tick(t);
  }

  tick(now: number): void {
    if (this.gps(now) === 'good' || now < (this.points.at(-1)?.t ?? -Infinity) + 1000) return;
    this.push(now, null, null, null, null);
  }

  finish(): void {}

  speedMs(now: number): number | null {
    return this.gps(now) === 'good' ? this.speed : null;
  }

  gps(now: number): GpsState {
    return this.position && now - this.position.t < 5000 ? 'good' : 'searching';
  }

  private push(t: number, ...[lat, lon, altM, speedMs]: [N, N, N, N]): void {
    const phase = (speedMs ?? 0) > 1 ? 'skiing' : 'stopped';
    this.points.push({ t, lat, lon, altM, speedMs, pressureHpa: this.hPa, phase, afterGap: false });
    this.settled = this.points.length;
  }
}

type N = number | null;
