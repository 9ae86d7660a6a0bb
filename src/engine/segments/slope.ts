// Small slopes, where a few seconds or metres are much of a descent.
import { bisector } from 'd3-array';
import type { Turn } from '~/model/run';
import { byTime } from '~/util/byTime';
import { SECOND_MS } from '~/util/time';
import type { Climb } from './climbFinder';
import { isLively } from './evidence';
import { LEAST_CLIMB_MPS, type Reading, SHIFT } from './gauge';
import type { Sources } from './pieces';
import { RETURN, SERIES_TURNS } from './verdicts';

/** The shortest carpet, with getting on and off. */
const CARPET_MS = 12 * SECOND_MS;
/** By this long after the last turn, the barometer shows the foot of the slope. */
const STOPPING_MS = 4 * SECOND_MS;
/** With other signs of a slope, a level is left at this share of the noise: about a metre. */
const LEFT_SHARE = 1 / 3;
/** A reading's pressure is up to this old. */
export const LAG_MS = SECOND_MS;

const byMetres = bisector((reading: Reading) => reading.metres);

/**
 * The last reading on the level at `from`, on the way to `to`, which may be earlier. The height
 * leaves it downwards for a `sign` of -1, and upwards for 1. `null` if it stays there, and
 * `from` if it leaves the other way.
 */
function edgeOfLevel(
  readings: readonly Reading[],
  from: Reading,
  to: Reading,
  sign: 1 | -1,
): Reading | null {
  const step = to.t > from.t ? 1 : -1;
  const end = byTime.left(readings, to.t) + step;
  let [edge, levelM, lastM] = [from, sign * from.heightM, Infinity];
  for (let i = byTime.left(readings, from.t); i !== end && readings[i]; i += step) {
    const reading = readings[i]!;
    const m = sign * reading.heightM;
    levelM = Math.min(levelM, m);
    const movedM = LEFT_SHARE * reading.noiseM;
    if (sign * from.heightM - m >= movedM) return from;
    if (m - levelM >= movedM) return edge;
    // A slow start is still near the level, but leaves it with every reading.
    if (m - levelM < SHIFT.near * reading.noiseM && m <= lastM) edge = reading;
    lastM = m;
  }
  return null;
}

/** The part of a stretch in which the skier went down, made `turns`, or was seen to move. */
export function slopeWithin(
  { readings, readingAt }: Sources,
  a: Reading,
  b: Reading,
  turns: readonly Turn[],
): { from: Reading; to: Reading } {
  const whole = { from: a, to: b };
  if (!b.byBarometer) return whole;
  const [top, foot] = [edgeOfLevel(readings, a, b, -1) ?? b, edgeOfLevel(readings, b, a, 1) ?? a];
  const fromT = Math.min(top.t, turns[0]?.startT ?? Infinity);
  const toT = Math.max(foot.t, (turns.at(-1)?.endT ?? -Infinity) + LAG_MS);
  const setOff = readings[byMetres.right(readings, a.metres) - 1] ?? a;
  const halted = readings[byMetres.left(readings, b.metres) + 1] ?? b;
  const from = readingAt(Math.max(a.t, Math.min(fromT, setOff.t)));
  const to = readingAt(Math.min(b.t, Math.max(toT, halted.t)));
  return from.t < to.t ? { from, to } : whole;
}

/**
 * The climbs, with the rises that are too slight to prove themselves. Each is a quiet pause in
 * the `turns` that wins back most of the height skied since the climb before, as weather does not.
 */
export function withCarpets(
  { climbs, readings, readingAt: at }: Sources,
  turns: readonly Turn[],
  endT: number,
): readonly Climb[] {
  const all: Climb[] = [];
  let [next, first] = [0, 0];
  for (let i = 0; i < turns.length; i++) {
    const fromT = turns[i]!.endT;
    const toT = turns[i + 1]?.startT ?? endT;
    if (toT - fromT < CARPET_MS) continue;
    while (next < climbs.length && climbs[next]!.from.t < toT) all.push(climbs[next++]!);
    const topT = all.at(-1)?.to.t ?? -Infinity;
    while (first < turns.length && turns[first]!.endT < topT) first++;
    if (i + 1 - first < SERIES_TURNS) continue;
    const carpet = carpetBetween(
      readings,
      at(turns[first]!.startT),
      at(fromT + STOPPING_MS),
      at(toT),
    );
    if (carpet) all.push(carpet);
  }
  return all.concat(climbs.slice(next));
}

function carpetBetween(
  readings: readonly Reading[],
  top: Reading,
  foot: Reading,
  end: Reading,
): Climb | null {
  const [dropM, riseM] = [top.heightM - foot.heightM, end.heightM - foot.heightM];
  if (!top.byBarometer || !end.byBarometer || dropM <= 0 || riseM < RETURN.share * dropM)
    return null;
  const from = edgeOfLevel(readings, foot, end, 1);
  const to = edgeOfLevel(readings, end, foot, -1);
  if (!from || !to) return null;
  // Getting up from the snow is quicker, and the weather slower.
  const ms = to.t - from.t;
  const steady = ms >= CARPET_MS / 2 && riseM * SECOND_MS >= LEAST_CLIMB_MPS * ms;
  return steady && !isLively(from, to) ? { from, to } : null;
}
