// Every rule is an impact followed by stillness. The softer the impact, the more else it needs.
import { between, type Slice, SLICE_MS } from '~/engine/motion/slice';
import { SECOND_MS } from '~/util/time';
import { isHard, landingMps } from './impact';
import { postureBefore, stayedDown, tumbled } from './posture';
import type { Scene } from './scene';
import { BUZZ_G, SWAY_G } from './stillness';

export interface Rule {
  /** The stillness starts within this long of the impact. */
  settleMs: number;
  stillMs: number;
  /** How much slow movement still counts as none. */
  swayG: number;
  /** Whether this slice, one of those before the stillness, holds the impact of a fall. */
  isFall(impact: Slice, scene: Scene): boolean;
}

/** Ten seconds, wherever in its slice the impact lies. */
const SLIDE_MS = 10 * SECOND_MS + 2 * SLICE_MS;

/** A hard impact and then at once stillness, in any posture. */
const KNOCKED_OUT: Rule = {
  settleMs: 500,
  stillMs: 2 * SECOND_MS,
  swayG: SWAY_G.still,
  isFall: (impact, { slices }) => isHard(slices, impact),
};

/** A hard impact that bounces, tumbles or slides before it ends. */
const CRASH: Rule = {
  settleMs: SLIDE_MS,
  stillMs: 2 * SECOND_MS,
  swayG: SWAY_G.stirring,
  isFall(impact, { slices }) {
    const upright = isHard(slices, impact) && postureBefore(slices, impact);
    if (!upright) return false;
    const after = between(slices, impact.toT, Infinity);
    return stayedDown(after, upright) || tumbled(after, upright);
  },
};

export const SLUMP_NEEDS = {
  /** Above a walker's steps. No rule takes a softer impact. */
  peakG: 1.8,
  /** Faster than lying down, or than sitting down with any care. */
  landingMps: 1.1,
  /** Further than from a skier's crouch to standing, which is up to 45° on the chest. */
  tiltDeg: 50,
};

/** A softer impact that stops a body, and leaves it lying. */
const SLUMP: Rule = {
  ...CRASH,
  stillMs: 4 * SECOND_MS,
  isFall(impact, { slices, posture }) {
    if (impact.peakG - (impact.buzzing ? BUZZ_G : 0) < SLUMP_NEEDS.peakG) return false;
    const upright = postureBefore(slices, impact);
    return (
      upright !== undefined &&
      upright.angleDegTo(posture) >= SLUMP_NEEDS.tiltDeg &&
      landingMps(slices, impact) >= SLUMP_NEEDS.landingMps &&
      stayedDown(between(slices, impact.toT, Infinity), upright)
    );
  },
};

export const RULES = [KNOCKED_OUT, CRASH, SLUMP];
