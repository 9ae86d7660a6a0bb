// Turning round on the spot, as onto a lift and off it, where a sensor would have shown travel.
import { bisector } from 'd3-array';

import { EDGED_DEG, LINKED_MS } from '~/engine/score/signs';
import type { Turn } from '~/model/run';
import { byEnd } from '~/util/byTime';
import { SECOND_MS } from '~/util/time';
import type { Climb } from './climbFinder';
import { type Reading, SHIFT } from './gauge';
import { LAG_MS } from './slope';

type ReadingAt = (t: number) => Reading;

/** From facing down the slope to facing up it, less what a turn before or after takes. */
const TURN_ROUND_DEG = 140;

/** A carpet's last metres rise too little to show. */
const RUN_OFF_MS = 5 * SECOND_MS;

const byStart = bisector((turn: Turn) => turn.startT);

const leans = ({ edgeAngleDeg }: Turn) => (edgeAngleDeg ?? 0) >= EDGED_DEG;

/** The turns from index `first` up to `end` that were skied. One in the midst of a series always was. */
export function withoutSwivels(
  turns: readonly Turn[],
  first: number,
  end: number,
  readingAt: ReadingAt,
): Turn[] {
  const skied: Turn[] = [];
  let follows =
    first > 0 && first < end && turns[first]!.startT - turns[first - 1]!.endT < LINKED_MS;
  for (let i = first; i < end; i++) {
    const turn = turns[i]!;
    const next = turns[i + 1];
    const leadsOn = next !== undefined && next.startT - turn.endT < LINKED_MS;
    if ((follows && leadsOn) || !isSwivel(turn, follows || leadsOn, readingAt)) skied.push(turn);
    follows = leadsOn;
  }
  return skied;
}

/** A turn at the end of a series, or alone, must lose height, unless it is linked and leans. */
function isSwivel(turn: Turn, linked: boolean, at: ReadingAt): boolean {
  const [from, to] = [at(turn.startT), at(turn.endT)];
  if (to.byBarometer && to.heightFresh && to.fastS === from.fastS) {
    const [riseM, levelM] = [to.heightM - from.heightM, SHIFT.near * to.noiseM];
    if (riseM > (leans(turn) && linked ? levelM : -levelM)) return true;
  }
  return !linked && !leans(turn) && (to.point.speedMs !== null || to.byBarometer);
}

/** The climb, with the half circles by which the skier got onto it and off it. */
export function withTurnsRound({ from, to }: Climb, turns: readonly Turn[], at: ReadingAt): Climb {
  const on = turns[byStart.left(turns, from.t) - 1];
  const off = turns[byEnd.right(turns, to.t)];
  return {
    from:
      on && turnsRound(on, from.t - on.endT, at(on.startT + LAG_MS), from) ? at(on.startT) : from,
    to: off && turnsRound(off, off.startT - to.t, to, at(off.endT)) ? at(off.endT) : to,
  };
}

/**
 * One that leans is a turn of the descent, unless part of it was made on the climb. So is one that
 * would give the climb a way downhill, from `a` to `b`: it has only run on into the turning round.
 */
function turnsRound(turn: Turn, apartMs: number, a: Reading, b: Reading): boolean {
  const descends = a.heightM - b.heightM > SHIFT.moved * b.noiseM;
  const isNear = apartMs < (leans(turn) ? 0 : RUN_OFF_MS);
  return (turn.measures?.arcDeg ?? 0) >= TURN_ROUND_DEG && isNear && !descends;
}
