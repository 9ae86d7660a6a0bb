import { SECOND_MS } from '~/util/time';
import { Vector } from '~/util/vector';
import { HARD_G, type Slice, SLICE_MS } from './slice';

/** A longer wait between accelerometer samples is a gap. A sensor at 5 Hz has none. */
const ACCEL_GAP_MS = 350;
/** After this long without the gyroscope, the phone may lie any way. */
const GYRO_GAP_MS = SECOND_MS;
/** A tenth of a second, whatever the gyroscope's rate, so that every rate gives the same turns. */
export const MOMENT_MS = 96;
const IDLE_MOMENT_MS = 4 * MOMENT_MS;
/** A mean below this is a free fall, which has no direction. */
const LEAST_ACCEL_G = 0.01;

const HARD_POWER = HARD_G ** 2;
const LEAST_POWER = LEAST_ACCEL_G ** 2;

/** Takes what the turns and the segmenter need of the motion. */
export interface MotionListener {
  /** A stream has begun, or is back after a gap. `lastT` is the sample before, of either stream. */
  resumed(lastT: number, t: number): void;
  slice(slice: Slice): void;
  /**
   * The means over the `ms` up to `t`; `null` after a gap. The vectors are used again. False says
   * that nothing is going on, so that the next may be longer.
   */
  moment(t: number, ms: number | null, gyro: Vector, accel: Vector): boolean;
}

/** Where a reader of one stream's running sums last stood. */
class Cursor {
  private count = 0;
  private x = 0;
  private y = 0;
  private z = 0;

  /** Moves on, and writes the mean of the samples passed into `mean`. `null` when there were none. */
  advance(count: number, x: number, y: number, z: number, mean: Vector): Vector | null {
    const samples = count - this.count;
    if (samples === 0) return null;
    mean.x = (x - this.x) / samples;
    mean.y = (y - this.y) / samples;
    mean.z = (z - this.z) / samples;
    this.count = count;
    this.x = x;
    this.y = y;
    this.z = z;
    return mean;
  }
}

/**
 * Sums the motion samples, which is all the work that is done for each of them. Slices follow the
 * accelerometer's time and moments the gyroscope's, and both are differences of the same sums.
 */
export class MotionSums {
  accelT = -Infinity;
  gyroT = -Infinity;

  private accels = 0;
  private accelX = 0;
  private accelY = 0;
  private accelZ = 0;
  private gyros = 0;
  private gyroX = 0;
  private gyroY = 0;
  private gyroZ = 0;

  private readonly sliceAccel = new Cursor();
  private readonly sliceGyro = new Cursor();
  private accelsBefore = 0;
  private fromT = -Infinity;
  private toT = -Infinity;
  private power = 0;
  private peakPower = 0;
  private peakT = 0;
  private afterGap = false;

  private listener: MotionListener | null = null;
  private readonly momentAccel = new Cursor();
  private readonly momentGyro = new Cursor();
  /** Without an accelerometer, the phone is taken to lie flat. */
  private readonly meanAccel = new Vector(0, 0, 1);
  private readonly mean = new Vector();
  private momentT = -Infinity;
  private momentDueT = Infinity;

  constructor(private readonly falls: { add(slice: Slice): void }) {}

  get lastT(): number {
    return this.accelT > this.gyroT ? this.accelT : this.gyroT;
  }

  /** Without a listener no moments are made. */
  listen(listener: MotionListener | null): void {
    this.listener = listener;
    this.momentT = -Infinity;
    this.momentDueT = listener ? -Infinity : Infinity;
    this.takeMomentAccel();
    this.momentGyro.advance(this.gyros, this.gyroX, this.gyroY, this.gyroZ, this.mean);
  }

  accel(t: number, x: number, y: number, z: number, power: number): void {
    const due = t >= this.toT;
    if (due && t - this.accelT > ACCEL_GAP_MS) this.resumeSlices(t);
    this.accelT = t;
    this.accels++;
    this.accelX += x;
    this.accelY += y;
    this.accelZ += z;
    this.power += power;
    if (power > this.peakPower) {
      this.peakPower = power;
      this.peakT = t;
    }
    // Slices are counted from the last hard impact, so the time to settle is measured exactly.
    if (power > HARD_POWER) this.toT = t + SLICE_MS;
    else if (due && t >= this.toT) this.closeSlice();
  }

  gyro(t: number, x: number, y: number, z: number): void {
    this.gyros++;
    this.gyroX += x;
    this.gyroY += y;
    this.gyroZ += z;
    if (t >= this.momentDueT) this.closeMoment(t);
    this.gyroT = t;
  }

  private resumeSlices(t: number): void {
    if (this.accels > this.accelsBefore) {
      this.toT = this.accelT;
      this.closeSlice();
    }
    this.listener?.resumed(this.lastT, t);
    this.fromT = t;
    this.toT = t + SLICE_MS;
    this.afterGap = true;
  }

  private closeSlice(): void {
    const { accels, accelT } = this;
    const samples = accels - this.accelsBefore;
    const toT = accelT - this.toT < SLICE_MS ? this.toT : accelT;
    const slice: Slice = {
      fromT: this.fromT,
      toT,
      samples,
      accel: this.sliceAccel.advance(accels, this.accelX, this.accelY, this.accelZ, new Vector())!,
      spin: this.sliceGyro.advance(this.gyros, this.gyroX, this.gyroY, this.gyroZ, new Vector()),
      power: this.power / samples,
      peakG: Math.sqrt(this.peakPower),
      peakT: this.peakT,
      afterGap: this.afterGap,
      buzzing: false,
    };
    this.accelsBefore = accels;
    this.fromT = toT;
    this.toT = toT + SLICE_MS;
    this.afterGap = false;
    this.power = this.peakPower = 0;
    this.falls.add(slice);
    this.listener?.slice(slice);
  }

  private closeMoment(t: number): void {
    const ms = t - this.momentT;
    const listener = this.listener!;
    if (ms > GYRO_GAP_MS) listener.resumed(this.lastT, t);
    this.momentT = t;
    this.takeMomentAccel();
    this.momentGyro.advance(this.gyros, this.gyroX, this.gyroY, this.gyroZ, this.mean);
    const busy = listener.moment(t, ms > GYRO_GAP_MS ? null : ms, this.mean, this.meanAccel);
    this.momentDueT = t + (busy ? MOMENT_MS : IDLE_MOMENT_MS);
  }

  /** Where the accelerometer gave nothing usable, its last mean stands. */
  private takeMomentAccel(): void {
    const { accels, accelX, accelY, accelZ } = this;
    const mean = this.momentAccel.advance(accels, accelX, accelY, accelZ, this.mean);
    if (mean && mean.dot(mean) > LEAST_POWER) this.meanAccel.setScaled(mean, 1);
  }
}
