// What the screens take of a whole record: one descent, or an overview.
import { sum } from 'd3-array';

import { downsample } from '~/engine/track/downsample';
import { holding } from '~/lib/days/stretch';
import { type Descent, isDescent, middleOf, type RunRecord, type Segment } from '~/model/run';
import { byTime } from '~/util/byTime';

import type { DescentDetail, RunOverview } from '../types';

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

export function overviewOf({ turns, corrected, ...record }: RunRecord): RunOverview {
  const points = downsample(record.points);
  // Thinning keeps only the longest gaps, and no line may cross a hole.
  for (const { lost, endT } of record.holes ?? []) {
    if (lost !== 'points') continue;
    const next = points.find(({ t }) => t >= endT);
    const nextPlaced = points.find(({ t, lat }) => t >= endT && lat !== null);
    for (const point of [next, nextPlaced]) if (point) point.afterGap = true;
  }
  return { ...record, points, corrections: corrected?.corrections.length ?? 0 };
}
