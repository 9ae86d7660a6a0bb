import type { Fix, SampleSink } from '~/model/sample';
import { SECOND_MS } from '~/util/time';

// Beyond what any phone's sensor can report.
const MAX_POWER_G2 = 100 ** 2;
const MAX_RAD_S = 100;
const MIN_RAD_S = -MAX_RAD_S;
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

/** Takes motion with the accelerometer's squared magnitude, which validating has worked out. */
interface MotionSink {
  accel(t: number, x: number, y: number, z: number, power: number): void;
  gyro(t: number, x: number, y: number, z: number): void;
}

interface RestSink extends Pick<SampleSink, 'baro' | 'fix'> {
  tick(now: number): void;
}

/**
 * The one door for samples. Whatever passes is finite, in range, and not from the future; all but
 * fixes, which may come late, also move forward in time. NaN fails every comparison here.
 */
export class Validator implements SampleSink {
  private accelT = -Infinity;
  private gyroT = -Infinity;
  private baroT = -Infinity;
  private tickT = -Infinity;
  private horizonT = -Infinity;

  constructor(
    private readonly clock: () => number,
    private readonly motion: MotionSink,
    private readonly rest: RestSink,
  ) {}

  /** Once the feed runs and its clock is set. */
  started(now: number): void {
    this.accelT = this.gyroT = this.baroT = this.tickT = now - BEFORE_START_MS;
  }

  accel(t: number, x: number, y: number, z: number): void {
    const power = x * x + y * y + z * z;
    if (power < MAX_POWER_G2 && t > this.accelT && (t <= this.horizonT || this.isNow(t))) {
      this.accelT = t;
      this.motion.accel(t, x, y, z, power);
    }
  }

  gyro(t: number, x: number, y: number, z: number): void {
    const sound = x < MAX_RAD_S && y < MAX_RAD_S && z < MAX_RAD_S;
    if (
      sound &&
      x > MIN_RAD_S &&
      y > MIN_RAD_S &&
      z > MIN_RAD_S &&
      t > this.gyroT &&
      (t <= this.horizonT || this.isNow(t))
    ) {
      this.gyroT = t;
      this.motion.gyro(t, x, y, z);
    }
  }

  baro(t: number, hPa: number): void {
    if (!(t > this.baroT && this.isNow(t)) || !isPressure(hPa)) return;
    this.baroT = t;
    this.rest.baro(Math.round(t), hPa);
  }

  fix(fix: Fix): void {
    const valid = fix.t > 0 && this.isNow(fix.t) && validFix(fix);
    if (valid) this.rest.fix(valid);
  }

  tick(now: number): void {
    if (!(now >= this.tickT && this.isNow(now))) return;
    this.tickT = now;
    this.rest.tick(Math.round(now));
  }

  /** Only the clock can tell a wild time from the first sample after the app was suspended. */
  private isNow(t: number): boolean {
    if (t > this.horizonT) this.horizonT = this.clock() + AHEAD_MS;
    return t <= this.horizonT;
  }
}
