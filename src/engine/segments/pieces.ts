import { bisector } from 'd3-array';
import { middleOf, type Turn } from '~/model/run';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import type { Climb } from './climbFinder';
import type { Cut } from './cutter';
import { type Evidence, evidenceOf } from './evidence';
import type { Movement, Reading } from './gauge';
import { judgeClimb, judgeSteps, judgeTravel, judgeTurns, type Verdict } from './verdicts';

/** A stretch that is judged as a whole. */
export interface Piece extends Verdict {
  startT: number;
  endT: number;
  /** `null` for a halt. */
  evidence: Evidence | null;
}

export interface Sources {
  cuts: readonly Cut[];
  climbs: readonly Climb[];
  turns: readonly Turn[];
  readingAt(t: number): Reading;
}

/** Turns further apart are two bouts of skiing. */
const BOUT_MS = MINUTE_MS;
/** Where turns are all there is to go by, the skier glides on for this long after the last. */
const RUN_OUT_MS = 6 * SECOND_MS;

export const byMiddle = bisector((turn: Turn, t: number) => middleOf(turn) - t);

/** The time from `from` on, in order: the climbs, and what lies between them cut by movement. */
export function piecesOf(sources: Sources, from: Reading, last: Reading, endT: number): Piece[] {
  const { cuts, climbs, turns, readingAt } = sources;
  const pieces: Piece[] = [];

  function add(a: Reading, b: Reading, movement: Movement | 'climb', fromRest: boolean): void {
    const toT = b === last ? endT : b.t;
    const [first, end] = [byMiddle.left(turns, a.t), byMiddle.left(turns, toT)];
    if (movement === 'still') return addHalt(a.t, toT, first, end);
    const evidence = evidenceOf(a, b, end - first, fromRest);
    const judge =
      movement === 'climb' ? judgeClimb : movement === 'steps' ? judgeSteps : judgeTravel;
    const { kind, sure } = judge(evidence);
    pieces.push({ kind, sure, startT: a.t, endT: toT, evidence });
  }

  function addHalt(fromT: number, toT: number, first: number, end: number): void {
    let t = fromT;
    const stopUntil = (untilT: number) => {
      if (untilT > t)
        pieces.push({ kind: 'stop', sure: false, startT: t, endT: untilT, evidence: null });
      t = untilT;
    };
    for (let i = first, next; i < end; i = next) {
      for (
        next = i + 1;
        next < end && turns[next]!.startT - turns[next - 1]!.endT < BOUT_MS;
        next++
      );
      stopUntil(Math.max(t, readingAt(turns[i]!.startT).t));
      const lastTurnT = turns[next - 1]!.endT;
      const runOut = readingAt(Math.min(toT, lastTurnT + RUN_OUT_MS));
      const boutEndT = runOut === last || runOut.t < lastTurnT ? toT : runOut.t;
      const evidence = evidenceOf(readingAt(t), runOut, next - i, false);
      pieces.push({ ...judgeTurns(evidence), startT: t, endT: boutEndT, evidence });
      t = boutEndT;
    }
    stopUntil(toT);
  }

  let at = from;
  let cut = 0;
  function addCutsUntil(until: Reading): void {
    do {
      while (cut + 1 < cuts.length && cuts[cut + 1]!.from.t <= at.t) cut++;
      const next = cuts[cut + 1]?.from;
      const to = next && next.t < until.t ? next : until;
      const { from: cutFrom, movement } = cuts[cut]!;
      add(at, to, movement, cutFrom.t === at.t && cut > 0 && cuts[cut - 1]!.movement !== 'moving');
      at = to;
    } while (at.t < until.t);
  }

  for (const climb of climbs) {
    if (climb.to.t <= at.t) continue;
    if (climb.from.t > at.t) addCutsUntil(climb.from);
    add(at, climb.to, 'climb', true);
    at = climb.to;
  }
  if (at.t < last.t || pieces.length === 0) addCutsUntil(last);
  return pieces;
}
