import { between, HARD_G, type Slice } from '~/engine/motion/slice';
import { GRAVITY_MPS2 } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { FALLING_MS } from './posture';

/** After a hard impact a body bounces for this long, with blows of at least this size. */
export const BOUNCE = { ms: 2 * SECOND_MS, peakG: 3 };

/** Whether this is a hard impact, or a bounce of one. */
export function isHard(slices: readonly Slice[], impact: Slice): boolean {
  return (
    impact.peakG > BOUNCE.peakG &&
    between(slices, impact.toT - BOUNCE.ms, impact.toT).some(slice => slice.peakG > HARD_G)
  );
}

/** Hands, hip and shoulder land within this long of the strongest blow. */
const LANDING_MS = 400;

/**
 * The speed that an impact took away, from how much more than usual the phone weighed. A knock on
 * the phone is sharp, but stops no body.
 */
export function landingMps(slices: readonly Slice[], impact: Slice): number {
  return speedChangeMps(between(slices, impact.fromT - LANDING_MS, impact.toT + LANDING_MS), 1);
}

/** The speed at which the phone was falling before the impact, from how much less it weighed. */
export function dropMps(slices: readonly Slice[], impact: Slice): number {
  return speedChangeMps(between(slices, impact.fromT - FALLING_MS, impact.toT), -1);
}

function speedChangeMps(slices: readonly Slice[], sign: 1 | -1): number {
  let mps = 0;
  let mostMps = 0;
  for (const slice of slices) {
    const gainMps = ((weightG(slice) - 1) * GRAVITY_MPS2 * (slice.toT - slice.fromT)) / SECOND_MS;
    mps = Math.max(0, mps + sign * gainMps);
    mostMps = Math.max(mostMps, mps);
  }
  return mostMps;
}

/** What a click has above a hard impact is left out: in the power it would pass for a long blow. */
function weightG({ power, peakG, samples }: Slice): number {
  return Math.sqrt(power - Math.max(0, peakG ** 2 - HARD_G ** 2) / samples);
}
