import type { Sample } from '~/model/sample';
import { round } from '~/util/math';

/** Finer than a phone's sensors resolve: 0.1 mg, 0.006°/s and a centimetre of position. */
const DECIMALS = { accel: 4, gyro: 4, baro: 4, fix: 7 };

/** A sample as a line of a trace file, with its line end. */
export function traceLine([stream, ...values]: Sample): string {
  const rounded = values.map(value => value && round(value, DECIMALS[stream]));
  return `${JSON.stringify([stream, ...rounded])}\n`;
}
