import { SECOND_MS } from '~/util/time';
import { Coverage } from './coverage';

const MOTION_PAUSE_MS = 2 * SECOND_MS;
/** Receivers that save power may report only this often. */
const DATA_PAUSE_MS = 30 * SECOND_MS;

/** When the sensors delivered. */
export class Deliveries {
  /** Accelerometer and gyroscope. */
  readonly motion: Coverage;
  /** Any stream. */
  readonly data: Coverage;
  hasGyroscope = false;

  constructor(startT: number) {
    this.motion = new Coverage(startT, MOTION_PAUSE_MS);
    this.data = new Coverage(startT, DATA_PAUSE_MS);
  }

  /** Motion has come without a pause up to `t`. */
  motionReached(t: number): void {
    this.motion.reach(t);
    this.data.reach(t);
  }

  motionResumed(lastT: number, t: number): void {
    this.motionReached(lastT);
    this.motion.add(t);
    this.data.add(t);
  }
}
