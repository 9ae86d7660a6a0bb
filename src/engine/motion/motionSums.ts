/* eslint-disable no-var -- Without a JIT, each use of a closure's `let` checks that it is set. */
import { MAX_POWER_G2, MAX_RAD_S, MIN_RAD_S, type Timeframe } from '~/engine/validator';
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
   * The means over the `ms` up to `t`; `null` after a gap. False says that nothing
   * is going on, so that the next may be longer.
   */
  moment(t: number, ms: number | null, gyro: Vector, accel: Vector): boolean;
}

/** Reads one stream's running sums: gives the mean of the samples since its last call, if any. */
function cursor() {
  var [count, x, y, z] = [0, 0, 0, 0];
  return (toCount: number, toX: number, toY: number, toZ: number): Vector | null => {
    const samples = toCount - count;
    if (samples === 0) return null;
    const mean = new Vector((toX - x) / samples, (toY - y) / samples, (toZ - z) / samples);
    count = toCount;
    x = toX;
    y = toY;
    z = toZ;
    return mean;
  };
}

/**
 * Checks and sums the motion samples, which is all the work that is done for each of them. Slices
 * follow the accelerometer's time and moments the gyroscope's, and both are differences of the
 * same sums. It is a closure, since variables are quicker than fields.
 */
export function motionSums(timeframe: Timeframe, falls: { add(slice: Slice): void }) {
  var [accelT, gyroT] = [-Infinity, -Infinity];
  /** Up to when each stream is known to be in the timeframe, which spares asking for each sample. */
  var [accelUntilT, gyroUntilT] = [-Infinity, -Infinity];
  var [accels, accelX, accelY, accelZ] = [0, 0, 0, 0];
  var [gyros, gyroX, gyroY, gyroZ] = [0, 0, 0, 0];

  var [sliceAccel, sliceGyro] = [cursor(), cursor()];
  var [fromT, toT] = [-Infinity, -Infinity];
  var [accelsBefore, powers, peakPower, peakT] = [0, 0, 0, 0];
  var afterGap = false;

  var listener: MotionListener | null = null;
  var [momentAccel, momentGyro] = [cursor(), cursor()];
  /** Without an accelerometer, the phone is taken to lie flat. */
  var meanAccel = new Vector(0, 0, 1);
  var [momentT, momentDueT] = [-Infinity, Infinity];

  const lastT = () => (accelT > gyroT ? accelT : gyroT);

  function accel(t: number, x: number, y: number, z: number): void {
    const power = x * x + y * y + z * z;
    if (!(power < MAX_POWER_G2 && t > accelT)) return;
    if (t > accelUntilT) {
      if (!timeframe.holds(t)) return;
      accelUntilT = timeframe.untilT;
    }
    const due = t >= toT;
    if (due && t - accelT > ACCEL_GAP_MS) resumeSlices(t);
    accelT = t;
    accels++;
    accelX += x;
    accelY += y;
    accelZ += z;
    powers += power;
    if (power > peakPower) {
      peakPower = power;
      peakT = t;
    }
    // Slices are counted from the last hard impact, so the time to settle is measured exactly.
    if (power > HARD_POWER) toT = t + SLICE_MS;
    else if (due && t >= toT) closeSlice();
  }

  function gyro(t: number, x: number, y: number, z: number): void {
    if (!(x < MAX_RAD_S && y < MAX_RAD_S && z < MAX_RAD_S)) return;
    if (!(x > MIN_RAD_S && y > MIN_RAD_S && z > MIN_RAD_S && t > gyroT)) return;
    if (t > gyroUntilT) {
      if (!timeframe.holds(t)) return;
      gyroUntilT = timeframe.untilT;
    }
    gyros++;
    gyroX += x;
    gyroY += y;
    gyroZ += z;
    if (t >= momentDueT) closeMoment(t);
    gyroT = t;
  }

  function resumeSlices(t: number): void {
    if (accels > accelsBefore) {
      toT = accelT;
      closeSlice();
    }
    listener?.resumed(lastT(), t);
    fromT = t;
    toT = t + SLICE_MS;
    afterGap = true;
  }

  function closeSlice(): void {
    const samples = accels - accelsBefore;
    const endT = accelT - toT < SLICE_MS ? toT : accelT;
    const slice: Slice = {
      fromT,
      toT: endT,
      samples,
      accel: sliceAccel(accels, accelX, accelY, accelZ)!,
      spin: sliceGyro(gyros, gyroX, gyroY, gyroZ),
      power: powers / samples,
      peakG: Math.sqrt(peakPower),
      peakT,
      afterGap,
      buzzing: false,
    };
    accelsBefore = accels;
    fromT = endT;
    toT = endT + SLICE_MS;
    afterGap = false;
    powers = peakPower = 0;
    falls.add(slice);
    listener?.slice(slice);
  }

  function closeMoment(t: number): void {
    const ms = t - momentT;
    if (ms > GYRO_GAP_MS) listener!.resumed(lastT(), t);
    momentT = t;
    const meanGyro = takeMeans()!;
    const busy = listener!.moment(t, ms > GYRO_GAP_MS ? null : ms, meanGyro, meanAccel);
    momentDueT = t + (busy ? MOMENT_MS : IDLE_MOMENT_MS);
  }

  /** Gives the gyroscope's. Where the accelerometer gave nothing usable, its last mean stands. */
  function takeMeans(): Vector | null {
    const mean = momentAccel(accels, accelX, accelY, accelZ);
    if (mean && mean.dot(mean) > LEAST_POWER) meanAccel = mean;
    return momentGyro(gyros, gyroX, gyroY, gyroZ);
  }

  return {
    accel,
    gyro,
    lastT,
    /** Without a listener no moments are made. */
    listen(next: MotionListener | null): void {
      listener = next;
      momentT = -Infinity;
      momentDueT = next ? -Infinity : Infinity;
      takeMeans();
    },
  };
}
