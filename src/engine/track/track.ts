import type { GpsState, Position } from '~/model/live';
import type { TrackPoint } from '~/model/run';
import type { Fix } from '~/model/sample';
import { isAirPressure, PressureMotion } from '~/util/pressure';
import { SECOND_MS } from '~/util/time';
import { GAP_MS } from './limits';
import { Timeline } from './timeline';
import { altitudeOf, hasPlace, isAccurate } from './validFix';

/** With a tick each second, a speed this old is off the screen within 5 s. */
const FRESH_MS = 4 * SECOND_MS;

/** Turns a recording's fixes and pressure into track points, and says how things stand now. */
export class Track {
  /** The newest place known, however poor its accuracy. */
  position: Position | null = null;
  /** The last time that the fixes or the pressure showed real movement. */
  lastMotionT: number;
  private readonly timeline: Timeline;
  private readonly pressureMotion = new PressureMotion();
  private now: number;
  /** The newest fix that was near enough to the clock to be used at once. */
  private fixT = -Infinity;
  private accurateT = -Infinity;

  constructor(startT: number) {
    this.timeline = new Timeline(startT);
    this.lastMotionT = this.now = startT;
  }

  /** Always the same list. A point that is revised is replaced in it. */
  get points(): TrackPoint[] {
    return this.timeline.points;
  }

  /** Points before this index never change. It trails by some minutes, for late fixes and lifts. */
  get settled(): number {
    return this.timeline.settled;
  }

  fix(fix: Fix): void {
    const { t } = fix;
    if (!isTime(t) || !hasPlace(fix)) return;
    if (isAccurate(fix)) this.timeline.insert(fix);
    // A fix from the future waits for the clock, so that a wrong time cannot block the true ones.
    if (t > Math.max(this.now, this.fixT) + GAP_MS) return;
    if (isAccurate(fix) && t > this.accurateT) this.accurateT = t;
    if (t >= this.fixT) {
      this.fixT = t;
      const { lat, lon, accuracyM } = fix;
      this.position = { t, lat, lon, altM: altitudeOf(fix), accuracyM: accuracyM || null };
    }
    this.timeline.useFixes(this.fixT);
    this.noteMotion();
  }

  baro(t: number, hPa: number): void {
    if (!isTime(t) || !isAirPressure(hPa)) return;
    if (t > this.now) this.now = t;
    this.timeline.seconds.baro(t, hPa);
    if (this.pressureMotion.moved(t, hPa) && t > this.lastMotionT) this.lastMotionT = t;
  }

  tick(now: number): void {
    if (isTime(now) && now > this.now) this.now = now;
    this.timeline.advance(this.now);
    this.noteMotion();
  }

  finish(): void {
    this.timeline.finish(Math.max(this.now, this.fixT));
  }

  /** `null` when no recent fix has a speed that can be believed. */
  speedMs(now: number): number | null {
    const { points } = this;
    for (let i = points.length - 1; i >= 0 && now - points[i]!.t <= FRESH_MS; i--) {
      const { speedMs } = points[i]!;
      if (speedMs !== null) return speedMs;
    }
    return null;
  }

  gps(now: number): GpsState {
    if (this.points[this.points.length - 1]?.phase === 'lift') return 'lift';
    if (now - this.accurateT <= FRESH_MS) return 'good';
    return now - this.fixT <= GAP_MS ? 'weak' : 'searching';
  }

  private noteMotion(): void {
    const last = this.points[this.points.length - 1];
    if (last?.speedMs && last.t > this.lastMotionT) this.lastMotionT = last.t;
  }
}

/** Beyond the safe integers, adding a second changes nothing. */
function isTime(t: number): boolean {
  return Math.abs(t) < Number.MAX_SAFE_INTEGER;
}
