// Finds one descent's rows among its run's.
import { sum } from 'd3-array';

import { holding } from '~/lib/days/stretch';
import { type Descent, isDescent, middleOf, type RunRecord, type Segment } from '~/model/run';
import { byTime } from '~/util/byTime';

import type { DescentDetail } from './types';

/** Both ends included. */
export function between<Row extends { t: number }>(rows: Row[], startT: number, endT: number) {
  return rows.slice(byTime.left(rows, startT), byTime.right(rows, endT));
}

/** A whole run's turns are those of its descents, one after another. */
export function turnRangeOf(segments: readonly Segment[], descent: Descent): [number, number] {
  const earlier = segments.slice(0, segments.indexOf(descent)).filter(isDescent);
  const from = sum(earlier, ({ turnCount }) => turnCount);
  return [from, from + descent.turnCount];
}

export function detailOfDescent(record: RunRecord, t: number): DescentDetail | null {
  const { run, segments, points, turns, falls, holes } = record;
  const descent = holding(segments.filter(isDescent), t);
  if (!descent) return null;
  const { startT, endT } = descent;
  return {
    run,
    segments,
    descent,
    points: between(points, startT, endT),
    turns: holes
      ? turns.filter(turn => middleOf(turn) >= startT && middleOf(turn) < endT)
      : turns.slice(...turnRangeOf(segments, descent)),
    falls: between(falls, startT, endT),
    corrections: record.corrected?.corrections.length ?? 0,
  };
}
