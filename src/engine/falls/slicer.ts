import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { HARD_G, type Slice, SLICE_MS } from './slice';

/** Beyond any phone's range, so a broken reading. */
const MAX_G = 100;
const MAX_RAD_PER_S = 100;
/** A longer wait between samples is a gap. A sensor at 5 Hz has none. */
const GAP_MS = 350;
/** This many samples in a row, this far in the past, mean that the clock has been set back. */
const SET_BACK = { samples: 20, ms: 2 * SECOND_MS };

const HARD_POWER = HARD_G ** 2;
const MAX_POWER = MAX_G ** 2;
const MAX_SPIN = MAX_RAD_PER_S ** 2;

/** Sums samples into slices. This is all the work that is done for each sample. */
export class Slicer {
  /** The newest accelerometer sample. */
  lastT = -Infinity;

  private fromT = -Infinity;
  private toT = -Infinity;
  private samples = 0;
  private x = 0;
  private y = 0;
  private z = 0;
  private power = 0;
  private peakPower = 0;
  private peakT = 0;
  private afterGap = false;
  private staleSamples = 0;

  private spins = 0;
  private spinX = 0;
  private spinY = 0;
  private spinZ = 0;
  private turned = { x: 0, y: 0, z: 0 };

  private buzzes: { fromT: number; toT: number }[] = [];

  constructor(private readonly onSlice: (slice: Slice) => void) {}

  accel(t: number, x: number, y: number, z: number): void {
    const power = x * x + y * y + z * z;
    if (!(power < MAX_POWER)) return;
    const waitMs = t - this.lastT;
    if (waitMs > 0 && waitMs <= GAP_MS) this.lastT = t;
    else if (!this.acceptOddTime(t, waitMs)) return;

    this.samples++;
    this.x += x;
    this.y += y;
    this.z += z;
    this.power += power;
    if (power > this.peakPower) {
      this.peakPower = power;
      this.peakT = t;
    }
    // Slices are counted from the last hard impact, so the time to settle is measured exactly.
    if (power > HARD_POWER) this.toT = this.lastT + SLICE_MS;
    else if (t >= this.toT) this.close();
  }

  gyro(x: number, y: number, z: number): void {
    if (!(x * x + y * y + z * z < MAX_SPIN)) return;
    this.spins++;
    this.spinX += x;
    this.spinY += y;
    this.spinZ += z;
  }

  buzz(fromT: number, toT: number): void {
    this.buzzes = this.buzzes.filter(buzz => buzz.toT > fromT - MINUTE_MS);
    this.buzzes.push({ fromT, toT });
  }

  private acceptOddTime(t: number, waitMs: number): boolean {
    if (!Number.isFinite(t)) return false;
    // A sample that is only just out of order may be the impact.
    if (Math.abs(waitMs) <= GAP_MS) return true;
    if (waitMs < 0 && (waitMs > -SET_BACK.ms || ++this.staleSamples < SET_BACK.samples)) {
      return false;
    }
    if (this.samples > 0) {
      this.toT = this.lastT;
      this.close();
    }
    this.lastT = this.fromT = t;
    this.toT = t + SLICE_MS;
    this.afterGap = true;
    return true;
  }

  private close(): void {
    const { fromT, samples } = this;
    const toT = this.lastT - this.toT < SLICE_MS ? this.toT : this.lastT;
    const spinS = this.spins && (toT - fromT) / SECOND_MS / this.spins;
    const { x, y, z } = this.turned;
    this.turned = {
      x: x + this.spinX * spinS,
      y: y + this.spinY * spinS,
      z: z + this.spinZ * spinS,
    };
    const slice: Slice = {
      fromT,
      toT,
      samples,
      x: this.x / samples,
      y: this.y / samples,
      z: this.z / samples,
      power: this.power / samples,
      peakG: Math.sqrt(this.peakPower),
      peakT: this.peakT,
      turned: this.turned,
      afterGap: this.afterGap,
      buzzing: this.buzzes.length > 0 && this.buzzedBetween(fromT, toT),
    };
    this.fromT = toT;
    this.toT = toT + SLICE_MS;
    this.afterGap = false;
    this.samples = this.x = this.y = this.z = this.power = this.peakPower = this.staleSamples = 0;
    this.spins = this.spinX = this.spinY = this.spinZ = 0;
    this.onSlice(slice);
  }

  private buzzedBetween(fromT: number, toT: number): boolean {
    if (this.buzzes[0]!.toT < fromT) this.buzzes.shift();
    return this.buzzes.some(buzz => buzz.fromT <= toT && buzz.toT >= fromT);
  }
}
