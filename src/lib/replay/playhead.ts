import { Trace } from '~/formats/traceSamples';
import type { FeedStatus } from '~/lib/ports/sensorFeed';
import type { Sample } from '~/model/sample';

/** How far into a lazy source to look for its streams. An array or a trace is known whole. */
const LOOK_AHEAD = 1000;

/** A place in a list or a lazy source of samples. */
export class Playhead {
  /** Each stream's latest sample, or its first until one has been taken. */
  readonly latest: Partial<Record<Sample[0], Sample>> = {};
  /** A phone with the streams that the samples have. */
  readonly status: FeedStatus;
  /** Added to the time of each sample from here on. */
  delayMs = 0;
  private readonly rest: Iterator<Sample>;
  /** Samples already read, the next one last. */
  private readonly ahead: Sample[] = [];

  constructor(samples: Iterable<Sample>) {
    this.rest = samples[Symbol.iterator]();
    while (this.ahead.length < LOOK_AHEAD && this.readAhead());
    if (samples instanceof Trace) Object.assign(this.latest, samples.firsts);
    const known: readonly Sample[] = Array.isArray(samples) ? samples : this.ahead;
    for (const sample of known) this.latest[sample[0]] ??= sample;
    this.ahead.reverse();
    this.status = {
      location: this.latest.fix ? 'precise' : 'off',
      accelerometer: !!this.latest.accel,
      gyroscope: !!this.latest.gyro,
      barometer: !!this.latest.baro,
      accelRangeG: null,
      survivesLock: true,
      locationAsKeepAlive: false,
    };
  }

  get ended(): boolean {
    return this.ahead.length === 0;
  }

  /** When the next sample is due: never after the last, and at once when its time is no number. */
  get nextT(): number {
    const next = this.ahead[this.ahead.length - 1];
    if (!next) return Infinity;
    return Number.isFinite(next[1]) ? next[1] + this.delayMs : -Infinity;
  }

  take(): Sample {
    const sample = this.ahead.pop()!;
    if (this.ended) this.readAhead();
    this.latest[sample[0]] = sample;
    if (this.delayMs === 0) return sample;
    const [stream, t, ...values] = sample;
    return [stream, t + this.delayMs, ...values] as unknown as Sample;
  }

  private readAhead(): boolean {
    const next = this.rest.next();
    if (!next.done) this.ahead.push(next.value);
    return !next.done;
  }
}
