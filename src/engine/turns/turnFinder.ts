import { SECOND_MS } from '~/util/time';
import { Series } from './series';
import { shapeOf, type TurnShape } from './shape';
import { Steering } from './steering';
import { type Swing, Swings } from './swings';
import { Vector } from './vector';

export type { TurnShape };

export const MIN_TURN_MS = 600;
/** A turn changes the phone's heading, or else leans against a side force. Braking does neither. */
const LEAST = { sweptDeg: 10, edgeDeg: 8, sideG: 0.15 };
/** Samples are averaged over a tenth of a second, so that every sample rate gives the same turns. */
const MOMENT_MS = 96;
/** After this long without the gyroscope, the phone may lie any way. */
const GAP_MS = 1000;
/** Ticks run ahead of samples that are still on their way. */
const SILENCE_MS = 3000;
/** Means beyond any sensor's range, or a free fall with no direction, are left out. */
const MOST_RAD_S = 40;
const ACCEL_G = { least: 0.01, most: 30 };

/** Finds turns in the accelerometer's and gyroscope's samples. */
export class TurnFinder {
  private readonly accelSum = new Vector();
  private accelCount = 0;
  private readonly gyroSum = new Vector();
  private gyroCount = 0;
  /** Without an accelerometer, the phone is taken to lie flat. */
  private readonly meanAccel = new Vector(0, 0, 1);
  private readonly meanGyro = new Vector();
  private momentT = -Infinity;
  private lastEndT = -Infinity;
  /** `null` while the gyroscope is silent. */
  private reading: { steering: Steering; swings: Swings } | null = null;

  private readonly series: Series;

  constructor(onTurn: (shape: TurnShape) => void) {
    this.series = new Series(onTurn);
  }

  accel(_t: number, x: number, y: number, z: number): void {
    const sum = this.accelSum;
    sum.x += x;
    sum.y += y;
    sum.z += z;
    this.accelCount++;
  }

  gyro(t: number, x: number, y: number, z: number): void {
    const sum = this.gyroSum;
    sum.x += x;
    sum.y += y;
    sum.z += z;
    this.gyroCount++;
    const ms = t - this.momentT;
    if (ms >= MOMENT_MS || ms < -GAP_MS) this.endMoment(t, ms);
  }

  tick(now: number): void {
    this.series.tick(now);
    if (now - this.momentT <= SILENCE_MS) return;
    this.finish();
    this.takeMeans();
  }

  finish(): void {
    this.reading?.swings.close();
    this.reading = null;
    this.series.end();
  }

  private endMoment(t: number, ms: number): void {
    if (!Number.isFinite(t)) return;
    this.momentT = t;
    this.takeMeans();
    const unbroken = ms > 0 && ms <= GAP_MS;
    if (!unbroken) this.finish();
    this.reading ??= { steering: new Steering(), swings: new Swings(swing => this.found(swing)) };
    const seconds = (unbroken ? ms : MOMENT_MS) / SECOND_MS;
    this.reading.swings.add(this.reading.steering.step(t, seconds, this.meanGyro, this.meanAccel));
  }

  /** Where a sensor gave nothing usable, its last mean stands. */
  private takeMeans(): void {
    const g = this.accelSum.length() / this.accelCount;
    if (g > ACCEL_G.least && g < ACCEL_G.most) {
      this.meanAccel.setScaled(this.accelSum, 1 / this.accelCount);
    }
    if (this.gyroSum.length() / this.gyroCount < MOST_RAD_S) {
      this.meanGyro.setScaled(this.gyroSum, 1 / this.gyroCount);
    }
    this.accelSum.set(0, 0, 0);
    this.gyroSum.set(0, 0, 0);
    this.accelCount = this.gyroCount = 0;
  }

  private found(swing: Swing): void {
    const { startT, endT, seconds, moments } = swing;
    // The skis' lag can stretch a flick of the leg past the minimum, so the yaw's own time counts too.
    const ms = Math.min(endT - startT, seconds * SECOND_MS + MOMENT_MS / 4);
    if (ms < MIN_TURN_MS || moments.length < 2) return;
    if (startT < this.lastEndT) return;
    const shape = shapeOf(swing);
    const leans = shape.edgeDeg >= LEAST.edgeDeg && shape.sideG >= LEAST.sideG;
    if (shape.sweptDeg < LEAST.sweptDeg && !leans) return;
    this.lastEndT = endT;
    this.series.add(shape);
  }
}
