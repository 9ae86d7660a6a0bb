import { SECOND_MS } from '~/util/time';
import { Coverage } from './coverage';

/** Whether the phone moves shows in a few samples a second, so the rest cost nothing here. */
export const GLANCE_MS = 300;
// Walking passes both, and the sway of someone who stands or sits passes neither.
const MOVING_RAD_S = 0.3;
/** The change from one glance to the next. */
const MOVING_G = 0.35;
const MOTION_PAUSE_MS = 2 * SECOND_MS;
/** Receivers that save power may report only this often. */
const DATA_PAUSE_MS = 30 * SECOND_MS;

/** When the sensors delivered, and when the phone last moved in them. */
export class Activity {
  /** Accelerometer and gyroscope. */
  readonly motion: Coverage;
  /** Any stream. */
  readonly data: Coverage;
  lastMovedT: number;
  hasGyroscope = false;
  private x = NaN;
  private y = NaN;
  private z = NaN;

  constructor(startT: number) {
    this.motion = new Coverage(startT, MOTION_PAUSE_MS);
    this.data = new Coverage(startT, DATA_PAUSE_MS);
    this.lastMovedT = startT;
  }

  accel(t: number, x: number, y: number, z: number): void {
    const dx = x - this.x;
    const dy = y - this.y;
    const dz = z - this.z;
    this.x = x;
    this.y = y;
    this.z = z;
    if (dx * dx + dy * dy + dz * dz > MOVING_G ** 2) this.moved(t);
    this.delivered(t);
  }

  gyro(t: number, x: number, y: number, z: number): void {
    this.hasGyroscope = true;
    if (x * x + y * y + z * z > MOVING_RAD_S ** 2) this.moved(t);
    this.delivered(t);
  }

  /** A motion sample came at `t`. */
  delivered(t: number): void {
    this.motion.add(t);
    this.data.add(t);
  }

  moved(t: number): void {
    if (t > this.lastMovedT) this.lastMovedT = t;
  }
}
