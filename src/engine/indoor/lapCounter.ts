import { isAirPressure, MOVEMENT, PressureMotion } from '~/util/pressure';
import { HOUR_MS, MINUTE_MS } from '~/util/time';
import { DepthGauge, READING_MS } from './depthGauge';

/** Near sea level, where the halls are. */
const METRES_PER_HPA = 8.3;
/** A descent counts at this share of the hall's drop. */
const COUNTING_SHARE = 0.3;
/** An ascent this high closes a lap, or less in a small hall. */
const ASCENT_M = 5;
/** While the skier waits at the top, it follows a pressure that rises as slowly as in a storm. */
const WEATHER = { hPaPerHour: 5, afterMs: 2 * MINUTE_MS };
/** What a lap can still gain too slowly to be told from the weather: the way to the lift. */
const CREEP_M = MOVEMENT.hPa * METRES_PER_HPA;
/** Depths this close are one level. */
const LEVEL_M = 0.5;
/** Of a longer silence, only the start is read. */
const MAX_CATCH_UP_MS = MINUTE_MS;

interface OpenLap {
  startT: number;
  verticalM: number;
}

interface LapListener {
  onCounted(startT: number): void;
  onClosed(lap: OpenLap & { endT: number }): void;
}

/** Counts the descents of a ski hall by barometer. Depths are metres, growing downhill. */
export class LapCounter {
  /** The lap that has been counted and not yet closed. */
  open: OpenLap | null = null;
  private readonly countingM: number;
  private readonly gauge = new DepthGauge();
  private readonly motion = new PressureMotion();
  private depthM = 0;
  private baroT = -Infinity;
  private nextReadingT = Infinity;
  private topM = Infinity;
  /** When the skier reached the top, and when they were last seen there. */
  private reachedT = 0;
  private leftT = 0;
  private bottomT = 0;
  /** How deep the open lap may get before the barometer shows real movement again. */
  private limitM = 0;

  constructor(
    dropM: number,
    private readonly listener: LapListener,
  ) {
    this.countingM = COUNTING_SHARE * dropM;
  }

  baro(t: number, hPa: number): void {
    if (!Number.isFinite(t) || t < this.baroT || !isAirPressure(hPa)) return;
    this.readBefore(t);
    const first = this.baroT === -Infinity;
    this.baroT = t;
    this.depthM = hPa * METRES_PER_HPA;
    if (this.motion.moved(t, hPa)) this.limitM = this.depthM + CREEP_M;
    if (!first) return;
    this.read(t);
    this.nextReadingT = t + READING_MS;
  }

  /** Between samples, the pressure is taken to hold. */
  tick(now: number): void {
    if (Number.isFinite(now)) this.readBefore(now);
  }

  /** At Stop nothing can reverse any more, so the last sample counts as it stands. */
  finish(): void {
    const { depthM, baroT, open } = this;
    if (open && depthM - this.topM > open.verticalM + CREEP_M) this.bottomT = baroT;
    this.descendTo(depthM, baroT);
    this.close(baroT);
  }

  private readBefore(t: number): void {
    const untilT = Math.min(t, this.nextReadingT + MAX_CATCH_UP_MS);
    const count = Math.ceil((untilT - this.nextReadingT) / READING_MS);
    for (let i = 0; i < count; i++) this.read(this.nextReadingT + i * READING_MS);
    if (count > 0) this.nextReadingT = Math.max(t, this.nextReadingT + count * READING_MS);
  }

  private read(t: number): void {
    const { gauge, open } = this;
    gauge.read(this.depthM);
    if (!open) this.followTop(t);
    this.descendTo(gauge.deepM, t);
    if (!open) return;
    const bottomM = this.topM + open.verticalM;
    if (gauge.sinking && gauge.deepM > bottomM - LEVEL_M) this.bottomT = t;
    const ascentM = bottomM - gauge.shallowM;
    if (ascentM >= Math.min(ASCENT_M, this.countingM)) this.close(t);
  }

  private followTop(t: number): void {
    const { gauge, depthM } = this;
    if (gauge.shallowM <= this.topM) {
      this.topM = gauge.shallowM;
      this.reachedT = t;
    } else if (t - this.reachedT > WEATHER.afterMs) {
      this.topM += (WEATHER.hPaPerHour * METRES_PER_HPA * READING_MS) / HOUR_MS;
    }
    const level = !gauge.sinking && depthM - gauge.deepM <= LEVEL_M;
    if (depthM - this.topM <= (level ? CREEP_M : LEVEL_M)) this.leftT = t;
  }

  private descendTo(depthM: number, t: number): void {
    const { open } = this;
    const verticalM = depthM - this.topM;
    if (open) {
      const weatherM = Math.max(0, depthM - Math.max(this.limitM, this.topM + open.verticalM));
      this.topM += weatherM;
      open.verticalM = Math.max(open.verticalM, verticalM - weatherM);
    } else if (verticalM >= this.countingM) {
      this.open = { startT: this.leftT, verticalM };
      this.bottomT = t;
      this.listener.onCounted(this.leftT);
    }
  }

  private close(t: number): void {
    const { open } = this;
    this.open = null;
    this.topM = Infinity;
    this.leftT = t;
    if (open) this.listener.onClosed({ ...open, endT: this.bottomT });
  }
}
