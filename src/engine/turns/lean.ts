import type { TurnMeasures } from '~/model/run';
import { clamp, RAD_PER_DEG } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import type { Moment } from './moment';
import { Vector } from '~/util/vector';

/** How the body rolled into a turn and out of it. */
export interface Lean extends Pick<
  TurnMeasures,
  'crossoverRate' | 'earlyDeg' | 'centre' | 'waver' | 'jolt'
> {
  /** The lean at the height of the turn. */
  edgeDeg: number;
}

/** Both are a little over the time meant, to allow for uneven sampling. */
const CROSSOVER_MS = 350;
const EARLY_MS = 550;
/** Shares of the edge angle are taken of at least this, so that no lean does not magnify noise. */
const LEAST_EDGE_DEG = 8;

/** The line along which the vertical strays most from `upright`, pointing into the turn. */
function rollLine(moments: readonly Moment[], upright: Vector): Vector {
  const inward = moments[moments.length >> 1]!.up.clone().add(moments[0]!.up, -1);
  const uprightInward = upright.dot(inward);
  const line = new Vector();
  for (let i = 0; i < moments.length; i++) {
    const { up } = moments[i]!;
    line.add(up, up.dot(inward) - uprightInward);
  }
  return line.setDirection(line.add(upright, -line.dot(upright)));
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
  const rolls = moments.map(({ up }) => Math.asin(clamp(up.dot(inward), -1, 1)) / RAD_PER_DEG);
  const [start, end] = [rolls[0]!, rolls[last]!];

  const sums = { size: 0, square: 0, travel: 0, bulge: 0, bulgeTime: 0, jolt: 0 };
  let peak = start;
  let pitch = first.up.dot(ahead);
  let pitchStep = 0;
  let crossoverRate = 0;
  let earlyDeg = 0;
  for (let i = 1; i <= last; i++) {
    const roll = rolls[i]!;
    const { t, up } = moments[i]!;
    // The lean above the straight line from start to end, which no drift or lag can add to.
    const bulge = Math.max(0, roll - start - ((end - start) * i) / last);
    const step = up.dot(ahead) - pitch;
    sums.size += Math.abs(roll);
    sums.square += roll * roll;
    sums.travel += Math.abs(roll - rolls[i - 1]!);
    sums.bulge += bulge;
    sums.bulgeTime += (bulge * i) / last;
    if (i > 1) sums.jolt += Math.abs(step - pitchStep);
    pitch += step;
    pitchStep = step;
    if (roll > peak) peak = roll;
    const ms = t - first.t;
    if (ms <= CROSSOVER_MS || i === 1) crossoverRate = ((roll - start) * SECOND_MS) / ms;
    if (ms <= EARLY_MS && bulge > earlyDeg) earlyDeg = bulge;
  }

  // The height of the half sine wave with these sums: steadier than the highest reading alone.
  const height = sums.size > 0 ? ((4 / Math.PI) * sums.square) / sums.size : 0;
  const edgeDeg = Math.min(height, Math.max(peak, Math.abs(start)));
  const scale = Math.max(LEAST_EDGE_DEG, edgeDeg);
  return {
    edgeDeg,
    crossoverRate,
    earlyDeg,
    centre: sums.bulge > 0 ? sums.bulgeTime / sums.bulge : 0.5,
    waver: (sums.travel - (2 * peak - start - end)) / 2 / scale,
    jolt: sums.jolt / last / RAD_PER_DEG / scale,
  };
}
