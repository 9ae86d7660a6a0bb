// Every rule is an impact followed by stillness. The softer the impact, the more else it needs.
import { between, type Slice, SLICE_MS } from '~/engine/motion/slice';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import type { Vector } from '~/util/vector';
import { RECALL_MS } from './everyday';
import { isHard, landingMps } from './impact';
import { showsSkiing, showsWalking } from './motions';
import { FALLING_MS, postureBefore, samePosture, stayedDown, tumbled } from './posture';
import type { Scene } from './scene';
import { isSlide, posturesIn } from './slide';
import { BUZZ_G, SWAY_G } from './stillness';

export interface Rule {
  /** The stillness starts within this long of the impact. */
  settleMs: number;
  stillMs: number;
  /** How much slow movement still counts as none. */
  swayG: number;
  /** Those of the slices before the stillness that hold the impact of a fall. */
  falls(before: Slice[], scene: Scene): Slice[];
}

/** Ten seconds, wherever in its slice the impact lies. */
export const SETTLE_MS = 10 * SECOND_MS + 2 * SLICE_MS;

/** A hard impact and then at once stillness, in any posture. */
const KNOCKED_OUT: Rule = {
  settleMs: 500,
  stillMs: 2 * SECOND_MS,
  swayG: SWAY_G.still,
  falls: (before, { slices }) => before.filter(impact => isHard(slices, impact)),
};

/** A hard impact that bounces, tumbles or slides before it ends. */
const CRASH: Rule = {
  settleMs: SETTLE_MS,
  stillMs: 2 * SECOND_MS,
  swayG: SWAY_G.stirring,
  falls: (before, { slices }) =>
    before.filter(impact => {
      const upright = isHard(slices, impact) && postureBefore(slices, impact);
      if (!upright) return false;
      const after = between(slices, impact.toT, Infinity);
      return stayedDown(after, upright) || tumbled(after, upright);
    }),
};

export const SLUMP_NEEDS = {
  /** Above a walker's steps. No rule takes a softer impact. */
  peakG: 1.8,
  /** Faster than lying down, or than sitting down with any care. */
  landingMps: 1.1,
  /** Further than from a skier's crouch to standing, which is up to 45° on the chest. */
  tiltDeg: 50,
};

function stopsBody(slices: readonly Slice[], impact: Slice): boolean {
  return (
    impact.peakG - (impact.buzzing ? BUZZ_G : 0) >= SLUMP_NEEDS.peakG &&
    landingMps(slices, impact) >= SLUMP_NEEDS.landingMps
  );
}

/**
 * Back in the posture that is usual on skis, as from a chairlift or a tuck. Turns or steps in the
 * other posture show that the phone had been turned, and that it was upright then.
 */
function gotUp({ fromT }: Slice, { slices, posture, active }: Scene): boolean {
  if (!active.wasUsual(posture, fromT - FALLING_MS)) return false;
  const before = between(slices, fromT - RECALL_MS.posture, fromT);
  return !showsSkiing(before) && !showsWalking(before);
}

/** Which way was up before the impact, if the body now lies far from that. */
function toppledFrom(impact: Slice, scene: Scene): Vector | undefined {
  const upright = postureBefore(scene.slices, impact);
  if (!upright || upright.angleDegTo(scene.posture) < SLUMP_NEEDS.tiltDeg) return undefined;
  return gotUp(impact, scene) ? undefined : upright;
}

/** A softer impact that stops a body, and leaves it lying. */
const SLUMP: Rule = {
  ...CRASH,
  stillMs: 4 * SECOND_MS,
  falls: (before, scene) =>
    before.filter(impact => {
      const { slices } = scene;
      const upright = stopsBody(slices, impact) && toppledFrom(impact, scene);
      return upright && stayedDown(between(slices, impact.toT, Infinity), upright);
    }),
};

/** Either impact, and then a slide of up to a minute, as down steep ice. */
const LONG_SLIDE: Rule = {
  ...SLUMP,
  settleMs: MINUTE_MS,
  falls(before, scene) {
    const { slices, posture, active } = scene;
    const restT = before.at(-1)?.toT ?? -Infinity;
    // Most stops are upright, and are spared the search.
    const topples = (up: Vector) => up.angleDegTo(posture) >= SLUMP_NEEDS.tiltDeg;
    if (!posturesIn(between(slices, -Infinity, restT)).some(topples)) return [];
    return between(before, -Infinity, restT - SETTLE_MS).filter(impact => {
      const blow = isHard(slices, impact) || stopsBody(slices, impact);
      const upright = blow && toppledFrom(impact, scene);
      if (!upright) return false;
      // Whoever was down before the impact may have got up with it.
      const isUpright = (up: Vector) =>
        samePosture(up, upright) || active.wasUsual(up, impact.fromT - FALLING_MS);
      return isSlide(between(before, impact.toT, restT), restT - SETTLE_MS, isUpright, posture);
    });
  },
};

export const RULES = [KNOCKED_OUT, CRASH, SLUMP, LONG_SLIDE];
