import type { SampleSink } from '~/model/sample';
import { SourceClock } from './sourceClock';

// A batch is a flat array of rows: stream, milliseconds on the sensor's clock, x, y, z.
// Pressure is in x. SensorBatcher.kt writes the same layout.
export const ACCEL = 0;
export const GYRO = 1;
export const BARO = 2;
const ROW = 5;

/** Turns a platform's batches into samples on the feed's clock, in its units and in order. */
export class BatchReader {
  private readonly motionClock = new SourceClock();
  /** The barometer is another chip, and need not count from the same moment. */
  private readonly baroClock = new SourceClock();
  private readonly lastT = [-Infinity, -Infinity, -Infinity];

  /** `gPerUnit` is negative where the platform's axis that points up reads below zero. */
  constructor(private readonly gPerUnit: number) {}

  get hasHeardBarometer(): boolean {
    return this.lastT[BARO]! > -Infinity;
  }

  read(rows: readonly number[], now: number, sink: SampleSink): void {
    this.setClocks(rows, now);
    const g = this.gPerUnit;
    for (let i = 0; i < rows.length; i += ROW) {
      const stream = rows[i]!;
      const clock = stream === BARO ? this.baroClock : this.motionClock;
      const t = Math.round(rows[i + 1]! + clock.offsetMs);
      if (!(t > this.lastT[stream]! && t <= now)) continue;
      this.lastT[stream] = t;
      if (stream === ACCEL) sink.accel(t, g * rows[i + 2]!, g * rows[i + 3]!, g * rows[i + 4]!);
      else if (stream === GYRO) sink.gyro(t, rows[i + 2]!, rows[i + 3]!, rows[i + 4]!);
      else sink.baro(t, rows[i + 2]!);
    }
  }

  private setClocks(rows: readonly number[], now: number): void {
    let motionMs = -Infinity;
    let baroMs = -Infinity;
    for (let i = 0; i < rows.length; i += ROW) {
      const ms = rows[i + 1]!;
      if (rows[i] === BARO) baroMs = ms > baroMs ? ms : baroMs;
      else motionMs = ms > motionMs ? ms : motionMs;
    }
    if (Number.isFinite(motionMs)) this.motionClock.observe(motionMs, now);
    if (Number.isFinite(baroMs)) this.baroClock.observe(baroMs, now);
  }
}
