import { Accelerometer, Barometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';

import type { FeedStatus } from '~/lib/ports/sensorFeed';
import { GRAVITY_MPS2 } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { lockedRecording } from './lockedRecording';
import { ACCEL, BARO, GYRO } from './sampleBatch';

const ACCEL_INTERVAL_MS = 10;
const GYRO_INTERVAL_MS = 20;
const BARO_INTERVAL_MS = 200;
const BATCH_MS = 100;

/** The accelerometer, gyroscope and barometer, as one platform offers them. */
interface MotionSource {
  /** Turns the accelerometer's readings into g, with "up" positive. */
  gPerUnit: number;
  probe(): Promise<Pick<FeedStatus, 'accelerometer' | 'gyroscope' | 'barometer' | 'accelRangeG'>>;
  /** Batches come several times a second, also empty. Resolves to the function that stops them. */
  start(onBatch: (rows: readonly number[]) => void): Promise<() => unknown>;
}

const fromModule = (native: NonNullable<typeof lockedRecording>): MotionSource => ({
  gPerUnit: 1 / GRAVITY_MPS2,
  async probe() {
    const { accelRange, gyroscope, barometer } = await native.sensors();
    const accelRangeG = accelRange ? accelRange / GRAVITY_MPS2 : null;
    return { accelerometer: accelRange !== null, gyroscope, barometer, accelRangeG };
  },
  async start(onBatch) {
    await native.startSensors();
    const subscription = native.addListener('batch', ({ rows }) => onBatch(rows));
    return () => {
      subscription.remove();
      return native.stopSensors();
    };
  },
});

/** Without Motion & Fitness, the iOS barometer reports nothing, not even an error. */
async function mayUseBarometer(): Promise<boolean> {
  return Platform.OS !== 'ios' || (await DeviceMotion.getPermissionsAsync()).status !== 'denied';
}

/** For iOS, and for Expo Go on Android, where these sensors stop with the screen. */
const fromExpo: MotionSource = {
  gPerUnit: Platform.OS === 'ios' ? -1 : 1,
  probe: async () => ({
    accelerometer: await Accelerometer.isAvailableAsync(),
    gyroscope: await Gyroscope.isAvailableAsync(),
    barometer: (await Barometer.isAvailableAsync()) && (await mayUseBarometer()),
    accelRangeG: null,
  }),
  async start(onBatch) {
    let rows: number[] = [];
    const flush = () => {
      const full = rows;
      rows = [];
      onBatch(full);
    };
    const add = (stream: number, seconds: number, x: number, y: number, z: number) => {
      const ms = seconds * SECOND_MS;
      rows.push(stream, ms, x, y, z);
      if (Math.abs(ms - rows[1]!) >= BATCH_MS) flush();
    };
    Accelerometer.setUpdateInterval(ACCEL_INTERVAL_MS);
    Gyroscope.setUpdateInterval(GYRO_INTERVAL_MS);
    Barometer.setUpdateInterval(BARO_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener(e => add(ACCEL, e.timestamp, e.x, e.y, e.z)),
      Gyroscope.addListener(e => add(GYRO, e.timestamp, e.x, e.y, e.z)),
      Barometer.addListener(e => add(BARO, e.timestamp, e.pressure, 0, 0)),
    ];
    // Samples drive the batches. This only keeps the ticks coming should every sensor fall silent,
    // and timers do run wherever these sensors can.
    const timer = setInterval(flush, SECOND_MS / 2);
    return () => {
      clearInterval(timer);
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};

export const motion = lockedRecording ? fromModule(lockedRecording) : fromExpo;
