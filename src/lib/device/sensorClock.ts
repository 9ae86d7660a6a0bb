import { SECOND_MS } from '~/util/time';

/** Samples that all come this late, for this long, are no backlog: their clock has stood still. */
const SLIPPED_MS = SECOND_MS;
const SLIPPED_FOR_MS = SECOND_MS;

/** Relates a sensor's clock, which counts from boot, to the feed's by the promptest sample seen. */
export class SensorClock {
  /** Added to a sensor time, gives the feed's. */
  offsetMs = Infinity;
  private slippedSince: number | null = null;

  /** The newest sample of a batch, stamped `sensorMs`, has arrived at `now`. */
  observe(sensorMs: number, now: number): void {
    const offsetMs = now - sensorMs;
    if (offsetMs - this.offsetMs < SLIPPED_MS) {
      this.offsetMs = Math.min(this.offsetMs, offsetMs);
      this.slippedSince = null;
      return;
    }
    this.slippedSince ??= now;
    if (now - this.slippedSince < SLIPPED_FOR_MS) return;
    this.offsetMs = offsetMs;
    this.slippedSince = null;
  }
}
