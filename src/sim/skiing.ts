import { GRAVITY_MPS2, RAD_PER_DEG } from '~/util/math';
import { CHANNEL, ease, type Noise } from './noise';
import { counterTurn, type Shares } from './placement';
import { type Move, SHAKE_G_PER_MPS, steepness } from './pose';
import type { Mistake, Ski, Technique } from './script';

/** Leans and turn times are those measured on real legs. */
export const TECHNIQUES = {
  snowplough: { leanDeg: 10, turnS: 6.5, speedMs: 3.5, skidDeg: 5 },
  skidded: { leanDeg: 25, turnS: 2.3, speedMs: 7, skidDeg: 20 },
  carved: { leanDeg: 35, turnS: 2.3, speedMs: 9, skidDeg: 10 },
} as const satisfies Record<string, Technique>;

/** The mean of `edging` over a turn. */
const MEAN_EDGING = 0.74;
const MAX_SWING = 150 * RAD_PER_DEG;
/** Speed ebbs and flows by this share within a turn. */
const SURGE = 0.04;
const MOGUL = { hz: 1.3, heaveMps: 0.8, pitch: 8 * RAD_PER_DEG, shake: 1.5 };

const WEAK_LEAN = 0.55;
/** Raising the phase to this power moves the greatest lean to the last quarter. */
const LATE_POWER = 2.6;
const UNSTEADY = { hz: 4.3, share: 0.3 };
/** A Z-shaped turn does most of its turning in its first part. */
const PIVOT = { part: 0.3, share: 0.8 };
/** A skier who lets go of each turn early stays near the fall line, and so runs faster. */
const UNFINISHED = { lean: 0.8, time: 0.8, speed: 1.7, skid: 0.35 };
/** The straight after each turn, as a share of the turn's time. */
const TRAVERSE_SHARE = 0.9;
const UNEVEN_SHARE = 0.45;
const RUNAWAY = { gainMps2: 0.35, topMps: 33 };
const NOISY = { shake: 2, hz: 7, pitch: 10 * RAD_PER_DEG };

/** How much of a round turn is done at phase `u`. */
const turned = (u: number) => (u >= 1 ? 1 : (1 - Math.cos(Math.PI * u)) / 2);
/** The lean at phase `u`, as a share of the greatest: on early, and held. */
const edging = (u: number) => (Math.sin(Math.PI * u) + 0.1 * Math.sin(3 * Math.PI * u)) / 0.9;

/** Short, usual and long turns come in threes, so that neither side gets more of them. */
const unevenness = (turn: number, noise: Noise) =>
  (turn % 3) - 1 + 0.2 * Math.tanh(noise.white(CHANNEL.cadence, turn));

const unfinished = ({ leanDeg, turnS, speedMs, skidDeg }: Technique): Technique => ({
  leanDeg: leanDeg * UNFINISHED.lean,
  turnS: turnS * UNFINISHED.time,
  speedMs: speedMs * UNFINISHED.speed,
  skidDeg: skidDeg * UNFINISHED.skid,
});

/** When each turn starts, and when the last one ends. */
function turnStarts(ski: Ski, cycleS: number, uneven: boolean, noise: Noise): number[] {
  const count = 'turns' in ski ? ski.turns : Math.max(1, Math.round(ski.seconds / cycleS));
  const starts = [0];
  for (let i = 0; i < count; i++) {
    const stretch = uneven ? unevenness(i, noise) * UNEVEN_SHARE : 0;
    starts.push(starts[i]! + cycleS * (1 + stretch));
  }
  return 'turns' in ski ? starts : starts.map(s => (s * ski.seconds) / starts[count]!);
}

export function skiing(ski: Ski, noise: Noise, shares: Shares): Move {
  const has = (fault: Mistake) => ski.faults?.includes(fault) ?? false;
  const meant = { ...TECHNIQUES.carved, ...ski };
  const { leanDeg, turnS, speedMs, skidDeg } = has('unfinished') ? unfinished(meant) : meant;
  const [late, unsteady, zShaped] = [has('lateEdging'), has('unsteadyEdge'), has('zShaped')];
  const [runaway, noisy] = [has('runaway'), has('noisyBody')];
  const cycle = has('traverses') ? 1 + TRAVERSE_SHARE : 1;
  const starts = turnStarts(ski, turnS * cycle, has('unevenCadence'), noise);
  const last = starts.length - 2;
  const seconds = starts[last + 1]!;

  const lean = leanDeg * RAD_PER_DEG;
  const leftLean = has('weakLeft') ? lean * WEAK_LEAN : lean;
  const rightLean = has('weakRight') ? lean * WEAK_LEAN : lean;
  // A balanced skier's path bends at g tan(lean) / speed.
  const balancedSwing = ((GRAVITY_MPS2 * Math.tan(lean)) / speedMs) * MEAN_EDGING * turnS;
  const swing = Math.min(MAX_SWING, balancedSwing);
  const skid = skidDeg * RAD_PER_DEG;
  const descent = steepness(ski, speedMs * seconds);
  const shake =
    shares.shake * SHAKE_G_PER_MPS * (noisy ? NOISY.shake : 1) * (ski.moguls ? MOGUL.shake : 1);

  let turn = 0;
  return {
    seconds,
    shape(s, pose) {
      while (turn < last && s >= starts[turn + 1]!) turn++;
      while (turn > 0 && s < starts[turn]!) turn--;
      const u = Math.min(1, (cycle * (s - starts[turn]!)) / (starts[turn + 1]! - starts[turn]!));
      const left = turn % 2 === 0;
      const side = left ? 1 : -1;

      const path = turned(u);
      const skis = zShaped ? path + PIVOT.share * (turned(u / PIVOT.part) - path) : path;
      const skidBefore = turn === 0 ? 0 : skid;
      const skidAfter = turn === last ? 0 : skid;
      const heading =
        (left ? 0 : swing) + side * (skis * (swing + skidBefore + skidAfter) - skidBefore);
      // The skier sets off and finishes square to the skis.
      const linked = ease(Math.min(s, seconds - s) / turnS);
      pose.yaw += heading - linked * counterTurn(shares, heading - swing / 2);
      pose.course += (left ? 0 : swing) + side * path * swing;

      const held = runaway ? Math.min(RUNAWAY.topMps, speedMs + RUNAWAY.gainMps2 * s) : speedMs;
      const usualLean = left ? -leftLean : rightLean;
      // The same bend at a higher speed takes more lean.
      const peak = runaway ? Math.atan((Math.tan(usualLean) * held) / speedMs) : usualLean;
      pose.roll = shares.roll * peak * edging(late ? u ** LATE_POWER : u);
      if (unsteady) pose.roll *= 1 + UNSTEADY.share * noise.smooth(CHANNEL.edge, s * UNSTEADY.hz);
      if (noisy) pose.pitch = NOISY.pitch * noise.smooth(CHANNEL.sway, s * NOISY.hz);

      pose.speedMs = held * (1 + SURGE * Math.sin(2 * Math.PI * u));
      pose.climbMps = -descent * pose.speedMs;
      pose.shakeG = shake * held;
      if (ski.moguls) {
        const bump = Math.sin(2 * Math.PI * MOGUL.hz * s);
        pose.climbMps += MOGUL.heaveMps * bump;
        pose.pitch -= shares.roll * MOGUL.pitch * bump;
      }
    },
  };
}
