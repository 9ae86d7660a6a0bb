import * as v from 'valibot';

import { MAX_MAGNITUDE } from './rows';

export const between = (low: number, high: number) =>
  v.pipe(v.number(), v.minValue(low), v.maxValue(high));
export const whole = (low: number, high: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(low), v.maxValue(high));

export const Measure = between(-MAX_MAGNITUDE, MAX_MAGNITUDE);
export const Amount = between(0, MAX_MAGNITUDE);
export const Count = whole(0, MAX_MAGNITUDE);
export const Score = whole(0, 100);
