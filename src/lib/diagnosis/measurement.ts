import { median } from 'd3-array';

import type { Sample } from '~/model/sample';
import { RAD_PER_DEG } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { Vector } from '~/util/vector';

/** The share of each accelerometer sample in "up": a hand's jolts are quicker than its tilting. */
const UP_SHARE = 0.1;
/** A longer step between two gyroscope samples is a gap, in which nothing is known to have turned. */
const LONGEST_STEP_MS = SECOND_MS / 2;

export interface Delivered {
  hz: Record<Sample[0], number>;
  longestGapS: number;
  /** The median; `null` without a fix. */
  fixDelayS: number | null;
  /** About the true vertical, and positive to the left. */
  turnedDeg: number;
}

/** What the sensors deliver over one stretch of time. */
export class Measurement {
  private readonly counts = { accel: 0, gyro: 0, baro: 0, fix: 0 };
  private readonly fixDelaysMs: number[] = [];
  private readonly up = new Vector();
  private accelT: number;
  private gyroT = -Infinity;
  private longestGapMs = 0;
  private turnedRad = 0;

  constructor(private readonly startT: number) {
    this.accelT = startT;
  }

  add(sample: Sample, now: number): void {
    const t = sample[1];
    this.counts[sample[0]]++;
    if (sample[0] === 'fix') return void this.fixDelaysMs.push(now - t);
    if (sample[0] === 'baro') return;
    const reading = new Vector(sample[2], sample[3], sample[4]);
    if (sample[0] === 'accel') {
      this.up.approach(reading, UP_SHARE);
      this.longestGapMs = Math.max(this.longestGapMs, t - this.accelT);
      this.accelT = t;
      return;
    }
    const [ms, length] = [t - this.gyroT, this.up.length()];
    if (ms <= LONGEST_STEP_MS && length > 0)
      this.turnedRad += (reading.dot(this.up) / length) * (ms / SECOND_MS);
    this.gyroT = t;
  }

  until(endT: number): Delivered {
    const seconds = (endT - this.startT) / SECOND_MS;
    const { accel, gyro, baro, fix } = this.counts;
    const delayMs = median(this.fixDelaysMs);
    return {
      hz: {
        accel: accel / seconds,
        gyro: gyro / seconds,
        baro: baro / seconds,
        fix: fix / seconds,
      },
      longestGapS: Math.max(this.longestGapMs, endT - this.accelT) / SECOND_MS,
      fixDelayS: delayMs === undefined ? null : delayMs / SECOND_MS,
      turnedDeg: this.turnedRad / RAD_PER_DEG,
    };
  }
}
