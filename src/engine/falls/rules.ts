// Every rule is an impact followed by stillness. The softer the impact, the more else it needs.
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { stoppedSpeedMps } from './impact';
import { postureBefore, samePosture, stoodAgain, toppled, tumbled } from './posture';
import { between, HARD_G, type Slice, SLICE_MS } from '~/engine/motion/slice';
import { BUZZ_G } from './stillness';
import { stowed } from './stowing';
import type { Vector } from '~/util/vector';

/** What is known when a stillness has lasted long enough. */
export interface Scene {
  /** The recent past, up to now. */
  slices: readonly Slice[];
  /** Which way is up, now that the phone is still. */
  posture: Vector;
  /** When the last fall was reported, and which way was up before it. */
  lastFall: { t: number; upright: Vector | undefined } | null;
}

export interface Rule {
  /** The stillness starts within this long of the impact. */
  settleMs: number;
  stillMs: number;
  /** How much slow movement still counts as none. */
  swayG: number;
  /** Whether this slice, one of those before the stillness, holds the impact of a fall. */
  isFall(impact: Slice, scene: Scene): boolean;
}

const FIRM_G = 3;
/** No rule takes a softer impact. */
export const SOFTEST_G = 2;
/** A body bounces for this long after a hard impact. */
export const BOUNCE_MS = 2 * SECOND_MS;
/** Ten seconds, wherever in its slice the impact lies. */
const SLIDE_MS = 10 * SECOND_MS + 2 * SLICE_MS;

/** A hard impact and then at once stillness, in any posture. Nothing overrules it. */
const KNOCKED_OUT: Rule = {
  settleMs: 500,
  stillMs: 2 * SECOND_MS,
  swayG: 0.07,
  isFall: (impact, { slices }) =>
    impact.peakG > FIRM_G &&
    between(slices, impact.toT - BOUNCE_MS, impact.toT).some(slice => slice.peakG > HARD_G),
};

/** A fall that bounces, tumbles or slides before it ends. */
const CRASH: Rule = {
  settleMs: SLIDE_MS,
  stillMs: 2 * SECOND_MS,
  swayG: 0.1,
  isFall: (impact, scene) =>
    wentDown(impact, scene, { minG: FIRM_G, tiltDeg: 45, orTumbled: true }),
};

/** Someone who only sat down hard is moving again before this rule's stillness is over. */
const SOFT_FALL: Rule = {
  settleMs: SLIDE_MS,
  stillMs: 4 * SECOND_MS,
  swayG: 0.07,
  isFall: (impact, scene) => wentDown(impact, scene, { minG: 2.5, tiltDeg: 60 }),
};

/** The least speed at which a slumping body lands. */
const SLUMP_SPEED_MPS = 1.1;

/** As soft as taking a chairlift, but it stops a body and is at once very still. */
const SLUMP: Rule = {
  settleMs: 3 * SECOND_MS,
  stillMs: 4 * SECOND_MS,
  swayG: 0.05,
  isFall: (impact, scene) =>
    wentDown(impact, scene, { minG: SOFTEST_G, tiltDeg: 50 }) &&
    stoppedSpeedMps(scene.slices, impact) >= SLUMP_SPEED_MPS,
};

export const RULES = [KNOCKED_OUT, CRASH, SOFT_FALL, SLUMP];

function wentDown(
  impact: Slice,
  scene: Scene,
  needs: { minG: number; tiltDeg: number; orTumbled?: true },
): boolean {
  const { slices, posture } = scene;
  const hard = impact.peakG > HARD_G;
  if (impact.peakG - (impact.buzzing ? BUZZ_G : 0) < needs.minG) return false;
  const upright = postureBefore(slices, impact);
  if (!upright) return false;
  if (!hard && (stowed(slices, impact, posture) || gotUp(impact, upright, scene))) return false;
  const after = between(slices, impact.toT, Infinity);
  if (needs.orTumbled && tumbled(after, upright)) return true;
  return (
    upright.angleDegTo(posture) >= needs.tiltDeg &&
    // Any ski run is full of softer impacts, so one of those must have brought the change about.
    (hard || toppled(slices, impact, upright)) &&
    !stoodAgain(after, upright)
  );
}

const GETTING_UP_MS = MINUTE_MS;

/** Getting up after a fall knocks the phone and turns it too, but back to how it was. */
function gotUp(impact: Slice, before: Vector, { posture, lastFall }: Scene): boolean {
  if (!lastFall?.upright || impact.toT - lastFall.t > GETTING_UP_MS) return false;
  return !samePosture(before, lastFall.upright) && samePosture(posture, lastFall.upright);
}
