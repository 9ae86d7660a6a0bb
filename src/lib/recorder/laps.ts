// Where the runs of a lesson or a hall begin and end, beyond what the segmenter says.
import type { RunBuilder } from '~/engine/run/runBuilder';
import type { Part } from '~/engine/segments/parts';
import { BOUT_MS, measuredIn } from '~/engine/segments/pieces';
import { SERIES_TURNS } from '~/engine/segments/verdicts';
import type { Trail } from '~/engine/trail';
import { MIN_RUN_S, type Run } from '~/model/run';
import { countUntil } from '~/util/byTime';
import { SECOND_MS } from '~/util/time';

/**
 * From when a part is skiing that no run up to `closedT` holds, or `null`. A run may have been
 * closed in mid-descent, or hindsight may have undone the lift that closed it.
 */
export function unrecordedT(trail: Trail, part: Part, closedT: number, now: number): number | null {
  if (part.kind !== 'descent' || part.startT >= now || part.endT <= closedT) return null;
  if (part.startT >= closedT) return part.startT;
  const endT = Math.min(part.endT, now);
  const [turn] = measuredIn({ startT: closedT, endT }, trail.turns);
  if (!turn && endT - closedT < MIN_RUN_S * SECOND_MS) return null;
  const { readings } = trail.segmenter;
  let i = countUntil(readings, closedT);
  while (readings[i]?.movement === 'still') i++;
  const setOffT = Math.min(readings[i]?.sinceT ?? Infinity, turn?.startT ?? Infinity);
  return setOffT < endT ? Math.max(setOffT, closedT) : null;
}

/** With neither a position nor a height, a long pause in the turns is all that shows of a lift. */
export function hasRested({ sensed, turns }: RunBuilder, now: number): boolean {
  if (sensed.speed || sensed.vertical || turns.length < SERIES_TURNS) return false;
  return now - turns[turns.length - 1]!.endT >= BOUT_MS;
}

export function isLowerSlope({ mode, state, turnCount, measured }: Run): boolean {
  return mode === 'indoor' && state === 'discarded' && turnCount > 0 && measured.vertical;
}
