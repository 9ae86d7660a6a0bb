// What a sample must be for the engine to take it. NaN fails every comparison here.
import type { Fix } from '~/model/sample';
import { SECOND_MS } from '~/util/time';

// Beyond what any phone's sensor can report.
export const MAX_POWER_G2 = 100 ** 2;
export const MAX_RAD_S = 100;
export const MIN_RAD_S = -MAX_RAD_S;
const SPEED_MPS = { min: -1000, max: 1000 };
const ACCURACY_M = { min: 0, max: 100_000 };
const BEARING_DEG = { min: -360, max: 360 };
/** From the Dead Sea to above the airliners. */
const ALTITUDE_M = { min: -1000, max: 20_000 };
/** From above Everest to below the Dead Sea. */
const PRESSURE_HPA = { min: 250, max: 1150 };
/** How far a sample's time may run ahead of the feed's clock. */
const AHEAD_MS = 5 * SECOND_MS;
/** How long before the feed started a buffered sample may have been taken. */
const BEFORE_START_MS = 5 * SECOND_MS;

function within(value: number | null, range: { min: number; max: number }): number | null {
  return value !== null && value >= range.min && value <= range.max ? value : null;
}

/** The fix with its impossible fields unknown, or `null` when it names no place. */
export function validFix({ t, lat, lon, altM, speedMs, accuracyM, bearingDeg }: Fix): Fix | null {
  const onEarth = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  // Receivers say 0,0 or a negative accuracy when they have no position.
  if (!onEarth || (lat === 0 && lon === 0) || within(accuracyM, ACCURACY_M) !== accuracyM) {
    return null;
  }
  return {
    t: Math.round(t),
    lat,
    lon,
    altM: within(altM, ALTITUDE_M),
    speedMs: within(speedMs, SPEED_MPS),
    accuracyM,
    bearingDeg: within(bearingDeg, BEARING_DEG),
  };
}

export function isPressure(hPa: number): boolean {
  return hPa >= PRESSURE_HPA.min && hPa <= PRESSURE_HPA.max;
}

/** The times that a sample can have: from just before the feed started, to just ahead of its clock. */
export class Timeframe {
  untilT = -Infinity;
  private fromT = -Infinity;

  constructor(private readonly clock: () => number) {}

  started(now: number): void {
    this.fromT = now - BEFORE_START_MS;
  }

  holds(t: number): boolean {
    return t > this.fromT && this.hasCome(t);
  }

  /** Only the clock can tell a wild time from the first sample after the app was suspended. */
  hasCome(t: number): boolean {
    if (t > this.untilT) this.untilT = this.clock() + AHEAD_MS;
    return t <= this.untilT;
  }
}
