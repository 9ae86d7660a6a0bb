import type { FeedListener, FeedStatus } from '~/lib/ports/sensorFeed';
import type { Fix, SampleSink } from '~/model/sample';
import { isAirPressure } from '~/util/pressure';
import { SECOND_MS } from '~/util/time';

// Beyond what any phone's sensor can report.
const MAX_ACCEL_G = 100;
const MAX_GYRO_RAD_S = 100;
const MAX_ALTITUDE_M = 10_000;
const MAX_SPEED_MS = 1000;
const MAX_ACCURACY_M = 100_000;
const MAX_BEARING_DEG = 360;
/** How far a sample's time may run ahead of the feed's clock. */
const AHEAD_MS = 5 * SECOND_MS;
/** How long before the feed started a buffered sample may have been taken. */
const BEFORE_START_MS = 5 * SECOND_MS;

interface FeedEvents {
  /** After the sink has had it. */
  onFix(): void;
  onTick(now: number): void;
  onStatus(status: FeedStatus): void;
}

/**
 * The one door for samples. Whatever passes is finite, in range, and not from the future; all but
 * fixes, which may come late, also move forward in time. NaN fails every comparison here.
 */
export class Guard implements FeedListener {
  private accelT = -Infinity;
  private gyroT = -Infinity;
  private baroT = -Infinity;
  private tickT = -Infinity;
  private horizonT = -Infinity;

  constructor(
    private readonly clock: () => number,
    public sink: SampleSink,
    private readonly events: FeedEvents,
  ) {}

  accel(t: number, x: number, y: number, z: number): void {
    if (!(t > this.accelT && (t <= this.horizonT || this.isNow(t)))) return;
    if (!(x < MAX_ACCEL_G && y < MAX_ACCEL_G && z < MAX_ACCEL_G)) return;
    if (x < -MAX_ACCEL_G || y < -MAX_ACCEL_G || z < -MAX_ACCEL_G) return;
    this.accelT = t;
    this.sink.accel(t, x, y, z);
  }

  gyro(t: number, x: number, y: number, z: number): void {
    if (!(t > this.gyroT && (t <= this.horizonT || this.isNow(t)))) return;
    if (!(x < MAX_GYRO_RAD_S && y < MAX_GYRO_RAD_S && z < MAX_GYRO_RAD_S)) return;
    if (x < -MAX_GYRO_RAD_S || y < -MAX_GYRO_RAD_S || z < -MAX_GYRO_RAD_S) return;
    this.gyroT = t;
    this.sink.gyro(t, x, y, z);
  }

  baro(t: number, hPa: number): void {
    if (!(t > this.baroT && this.isNow(t) && isAirPressure(hPa))) return;
    this.baroT = t;
    this.sink.baro(Math.round(t), hPa);
  }

  fix({ t, lat, lon, altM, speedMs, accuracyM, bearingDeg }: Fix): void {
    if (!(t > 0 && this.isNow(t) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return;
    // Read as unknown, a broken accuracy would pass for a usable one.
    if (within(accuracyM, MAX_ACCURACY_M) !== accuracyM) return;
    this.sink.fix({
      t: Math.round(t),
      lat,
      lon,
      altM: within(altM, MAX_ALTITUDE_M),
      speedMs: within(speedMs, MAX_SPEED_MS),
      accuracyM,
      bearingDeg: within(bearingDeg, MAX_BEARING_DEG),
    });
    this.events.onFix();
  }

  tick(now: number): void {
    if (!(now >= this.tickT && this.isNow(now))) return;
    this.tickT = now;
    this.events.onTick(Math.round(now));
  }

  status(status: FeedStatus): void {
    this.events.onStatus(status);
  }

  /** Once the feed runs and its clock is set. */
  started(now: number): void {
    this.accelT = this.gyroT = this.baroT = this.tickT = now - BEFORE_START_MS;
  }

  /** Only the clock can tell a wild time from the first sample after the app was suspended. */
  private isNow(t: number): boolean {
    if (t > this.horizonT) this.horizonT = this.clock() + AHEAD_MS;
    return t <= this.horizonT;
  }
}

function within(value: number | null, limit: number): number | null {
  return value !== null && Math.abs(value) <= limit ? value : null;
}
