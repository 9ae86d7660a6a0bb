import type { TurnMeasures } from '~/model/run';
import { RAD_PER_DEG } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { Vector } from '~/util/vector';
import type { Moment } from './moment';

/**
 * How the phone rolled into a turn and out of it. How far it rolls depends on the pocket, but not
 * when, so the timings are shares of its own roll.
 */
export interface Lean extends Pick<TurnMeasures, 'changeS' | 'centre' | 'waver'> {
  /** At the height of the turn. */
  rollDeg: number;
  /** The share of that which was built half a second in. */
  earlyShare: number;
  /** The mean jolt forward or back from one moment to the next. */
  joltDeg: number;
  /** Each moment's roll above the straight line from start to end, which no drift or lag adds to. */
  bulges: number[];
  meanBulge: number;
}

/** Both are a little over the time meant, to allow for uneven sampling. */
const CROSSOVER_MS = 250;
const EARLY_MS = 550;
/** Shares are taken of at least this roll, a chest's in a snowplough, so as not to magnify noise. */
const LEAST_ROLL_DEG = 3;
/** A roll that slows to less than this share of its pace has left the old edge, but not taken the new. */
const STALLED_SHARE = 0.5;
/** Any slower, and the edges are not being changed at all. */
const SLOWEST_CHANGE_S = 4;

/** The line along which the vertical strays most from `upright`, pointing into the turn. */
function rollLine(moments: readonly Moment[], upright: Vector): Vector {
  const inward = moments[moments.length >> 1]!.up.clone().add(moments[0]!.up, -1);
  const uprightInward = upright.dot(inward);
  const line = new Vector();
  // It is a mean of a slow motion, so every other moment will do.
  for (let i = 1; i < moments.length; i += 2) {
    const { up } = moments[i]!;
    line.add(up, up.dot(inward) - uprightInward);
  }
  return line.setDirection(line.add(upright, -line.dot(upright)));
}

function rollOf({ up }: Moment, inward: Vector): number {
  const sine = up.x * inward.x + up.y * inward.y + up.z * inward.z;
  return Math.asin(sine > 1 ? 1 : sine < -1 ? -1 : sine) / RAD_PER_DEG;
}

/**
 * Measures against the posture halfway between the turn's two ends. So nothing needs calibrating,
 * and a phone that shifts in the pocket spoils only the turn in which it moves.
 */
export function leanOf(moments: readonly Moment[]): Lean {
  const last = moments.length - 1;
  const first = moments[0]!;
  const upright = first.up.clone().add(moments[last]!.up, 1);
  upright.setDirection(upright);
  const inward = rollLine(moments, upright);
  const ahead = upright.cross(inward);
  const start = rollOf(first, inward);
  const end = rollOf(moments[last]!, inward);

  const bulges = [0];
  let sizes = 0;
  let squares = 0;
  let travel = 0;
  let bulgeSum = 0;
  let bulgeTimes = 0;
  let jolts = 0;
  let before = start;
  let peak = start;
  let pitch = first.up.dot(ahead);
  let pitchStep = 0;
  let crossoverRate = 0;
  let lastRate = 0;
  let earlyDeg = 0;
  for (let i = 1; i <= last; i++) {
    const moment = moments[i]!;
    const roll = rollOf(moment, inward);
    const above = roll - start - ((end - start) * i) / last;
    const bulge = (bulges[i] = above > 0 ? above : 0);
    const step = moment.up.dot(ahead) - pitch;
    sizes += roll > 0 ? roll : -roll;
    squares += roll * roll;
    travel += roll > before ? roll - before : before - roll;
    bulgeSum += bulge;
    bulgeTimes += bulge * i;
    if (i > 1) jolts += step > pitchStep ? step - pitchStep : pitchStep - step;
    pitch += step;
    pitchStep = step;
    if (roll > peak) peak = roll;
    const ms = moment.t - first.t;
    if (ms <= CROSSOVER_MS || i === 1) {
      crossoverRate = ((roll - start) * SECOND_MS) / ms;
      lastRate = (roll - before) / moment.seconds;
    }
    if (ms <= EARLY_MS && bulge > earlyDeg) earlyDeg = bulge;
    before = roll;
  }

  const changeRate = Math.min(crossoverRate, lastRate / STALLED_SHARE);
  // The height of the half sine wave with these sums: steadier than the highest reading alone.
  const height = sizes > 0 ? ((4 / Math.PI) * squares) / sizes : 0;
  const rollDeg = Math.min(height, Math.max(peak, Math.abs(start)));
  const scale = Math.max(LEAST_ROLL_DEG, rollDeg);
  return {
    rollDeg,
    earlyShare: Math.min(1, earlyDeg / scale),
    changeS: scale / Math.max(changeRate, scale / SLOWEST_CHANGE_S),
    centre: bulgeSum > 0 ? bulgeTimes / last / bulgeSum : 0.5,
    waver: (travel - (2 * peak - start - end)) / 2 / scale,
    joltDeg: jolts / last / RAD_PER_DEG,
    bulges,
    meanBulge: bulgeSum / last,
  };
}
