// Turning round on the spot, as onto a lift and off it, where a sensor would have shown travel.
import { EDGED_DEG, LINKED_MS } from '~/engine/score/signs';
import type { Turn } from '~/model/run';
import { type Reading, SHIFT } from './gauge';

type ReadingAt = (t: number) => Reading;

/** The turns from index `first` up to `end` that were skied. One in the midst of a series always was. */
export function withoutSwivels(
  turns: readonly Turn[],
  first: number,
  end: number,
  readingAt: ReadingAt,
): Turn[] {
  const skied: Turn[] = [];
  let follows = turns[first]?.startT! - turns[first - 1]?.endT! < LINKED_MS;
  for (let i = first; i < end; i++) {
    const turn = turns[i]!;
    const leadsOn = turns[i + 1]?.startT! - turn.endT < LINKED_MS;
    if ((follows && leadsOn) || !isSwivel(turn, follows || leadsOn, readingAt)) skied.push(turn);
    follows = leadsOn;
  }
  return skied;
}

/** A turn at the end of a series, or alone, must lose height, unless it is linked and leans. */
function isSwivel({ startT, endT, edgeAngleDeg }: Turn, linked: boolean, at: ReadingAt): boolean {
  const leans = (edgeAngleDeg ?? 0) >= EDGED_DEG;
  const [from, to] = [at(startT), at(endT)];
  if (to.byBarometer && to.heightFresh && to.fastS === from.fastS) {
    const [riseM, levelM] = [to.heightM - from.heightM, SHIFT.near * to.noiseM];
    if (riseM > (leans && linked ? levelM : -levelM)) return true;
  }
  return !linked && !leans && (to.point.speedMs !== null || to.byBarometer);
}
