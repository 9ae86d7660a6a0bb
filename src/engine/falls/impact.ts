// How much speed lies behind an impact, read from how much more or less than usual the phone weighs.
import { GRAVITY_MPS2 } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { FALLING_MS } from './posture';
import { between, type Slice } from '~/engine/motion/slice';

/** Hands, hip and shoulder land within this long of the strongest blow. */
const LANDING_MS = 400;

/** The speed at which the phone was falling before the impact. */
export function dropSpeedMps(slices: readonly Slice[], impact: Slice): number {
  return speedChangeMps(between(slices, impact.fromT - FALLING_MS, impact.toT), -1);
}

/** The speed that the impact took away. A knock on the phone is sharp, but stops no body. */
export function stoppedSpeedMps(slices: readonly Slice[], impact: Slice): number {
  return speedChangeMps(between(slices, impact.fromT - LANDING_MS, impact.toT + LANDING_MS), 1);
}

function speedChangeMps(slices: readonly Slice[], sign: 1 | -1): number {
  let speedMs = 0;
  let fastestMps = 0;
  for (const { power, fromT, toT } of slices) {
    const gainMps = ((Math.sqrt(power) - 1) * GRAVITY_MPS2 * (toT - fromT)) / SECOND_MS;
    speedMs = Math.max(0, speedMs + sign * gainMps);
    fastestMps = Math.max(fastestMps, speedMs);
  }
  return fastestMps;
}
