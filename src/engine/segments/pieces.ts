import { bisector } from 'd3-array';
import { type MeasuredTurn, middleOf, type Turn } from '~/model/run';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import type { Climb } from './climbFinder';
import type { Cut } from './cutter';
import { type Evidence, evidenceOf } from './evidence';
import type { Movement, Reading } from './gauge';
import { LAG_MS, slopeWithin, withCarpets } from './slope';
import { withoutSwivels, withTurnsRound } from './swivels';
import {
  judgeClimb,
  judgeReturn,
  judgeRideDown,
  mayBeNursery,
  judgeSteps,
  judgeTravel,
  judgeTurns,
  type Verdict,
} from './verdicts';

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
  readings: readonly Reading[];
  readingAt(t: number): Reading;
  /** More readings will come. */
  open: boolean;
}

/** Turns further apart are two bouts of skiing. */
export const BOUT_MS = MINUTE_MS;
/** Where turns are all there is to go by, the skier glides on for this long after the last. */
const RUN_OUT_MS = 6 * SECOND_MS;

const JUDGES: Record<Movement | 'climb', (evidence: Evidence) => Verdict> = {
  climb: judgeClimb,
  steps: judgeSteps,
  moving: judgeTravel,
  still: () => ({ kind: 'stop', sure: false }),
};

export const byMiddle = bisector((turn: Turn, t: number) => middleOf(turn) - t);

function turnsBetween(turns: readonly Turn[], fromT: number, toT: number): Turn[] {
  return turns.slice(byMiddle.left(turns, fromT), byMiddle.left(turns, toT));
}

/** The turns of a stretch, but for any that no sensor measured. */
export function measuredIn(
  { startT, endT }: { startT: number; endT: number },
  turns: readonly Turn[],
): MeasuredTurn[] {
  return turnsBetween(turns, startT, endT).filter(
    (turn): turn is MeasuredTurn => turn.measures !== null,
  );
}

/** The time from `from` on, in order: the climbs, and what lies between them cut by movement. */
export function piecesOf(sources: Sources, from: Reading, last: Reading, endT: number): Piece[] {
  const { cuts, turns, readingAt } = sources;
  const [first, end] = [byMiddle.left(turns, from.t), byMiddle.left(turns, endT)];
  const skiedTurns = withoutSwivels(turns, first, end, readingAt);
  const climbs = withCarpets(sources, skiedTurns, last.t).map(climb =>
    withTurnsRound(climb, turns, readingAt),
  );
  const pieces: Piece[] = [];

  /** The last piece that looked like skiing. */
  let skied: { from: Reading; to: Reading; piece: Piece } | null = null;

  function add(a: Reading, b: Reading, movement: Movement | 'climb', fromRest: boolean): void {
    const toT = b === last ? endT : b.t;
    const evidence = evidenceOf(
      a,
      b,
      byMiddle.left(turns, toT) - byMiddle.left(turns, a.t),
      fromRest,
    );
    const back = skied && movement !== 'climb' && judgeReturn(skied, b, evidence);
    const down = movement === 'moving' && judgeRideDown(sources.climbs, a, b, evidence);
    const { kind, sure } = back || down || JUDGES[movement](evidence);
    if (kind === 'stop') return addHalt(a.t, toT, turnsBetween(skiedTurns, a.t, toT));
    const piece = { kind, sure, startT: a.t, endT: toT, evidence };
    pieces.push(piece);
    // The way back up shows that there was a slope.
    if (back) skied!.piece.sure = true;
    if (kind === 'descent') skied = mayBeNursery(evidence) ? { from: a, to: b, piece } : null;
    else if (sure) skied = null;
  }

  /** Turns may be all that shows the skiing in what the other sensors take for a halt. */
  function addHalt(fromT: number, toT: number, made: Turn[]): void {
    let t = fromT;
    const stopUntil = (untilT: number) => {
      if (untilT > t)
        pieces.push({ kind: 'stop', sure: false, startT: t, endT: untilT, evidence: null });
      t = untilT;
    };
    for (const bout of boutsOf(made)) {
      stopUntil(Math.max(t, readingAt(bout[0]!.startT).t));
      const lastTurnT = bout.at(-1)!.endT;
      const runOutMs = readingAt(lastTurnT).byBarometer ? LAG_MS : RUN_OUT_MS;
      const runOut = readingAt(Math.min(toT, lastTurnT + runOutMs));
      const boutEndT = runOut === last || runOut.t < lastTurnT ? toT : runOut.t;
      const evidence = evidenceOf(readingAt(t), runOut, bout.length, false);
      pieces.push({ ...judgeTurns(evidence), startT: t, endT: boutEndT, evidence });
      t = boutEndT;
    }
    stopUntil(toT);
  }

  /** The barometer's noise drags a way down out into the waits at either end. */
  function addTravel(a: Reading, b: Reading, fromRest: boolean): void {
    const slope = slopeWithin(sources, a, b, turnsBetween(skiedTurns, a.t, b.t));
    const [top, foot] = [slope.from, sources.open && b === last ? b : slope.to];
    if (top.t > a.t) add(a, top, 'still', false);
    add(top, foot, 'moving', fromRest || top.t > a.t);
    if (foot.t < b.t) add(foot, b, 'still', false);
  }

  let at = from;
  let cut = 0;
  function addCutsUntil(until: Reading): void {
    do {
      while (cut + 1 < cuts.length && cuts[cut + 1]!.from.t <= at.t) cut++;
      const next = cuts[cut + 1]?.from;
      const to = next && next.t < until.t ? next : until;
      const { from: cutFrom, movement } = cuts[cut]!;
      const fromRest = cutFrom.t === at.t && cut > 0 && cuts[cut - 1]!.movement !== 'moving';
      if (movement === 'moving') addTravel(at, to, fromRest);
      else add(at, to, movement, fromRest);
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

function boutsOf(turns: readonly Turn[]): Turn[][] {
  const bouts: Turn[][] = [];
  turns.forEach((turn, i) => {
    if (i > 0 && turn.startT - turns[i - 1]!.endT < BOUT_MS) bouts[bouts.length - 1]!.push(turn);
    else bouts.push([turn]);
  });
  return bouts;
}
