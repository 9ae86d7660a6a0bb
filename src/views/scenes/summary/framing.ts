// Keeps the drawings on the skiing, so that the drive home does not shrink it to a dot.
import { extent } from 'd3-array';

import type { RunOverview } from '~/lib/storage/types';
import { isDescent, type TrackPoint } from '~/model/run';

/** How much of what came before and after is shown, as a share of the skiing's own time. */
const MARGIN_SHARE = 0.3;

/** The points that the trace must hold. The way to and from the slopes may run off its edge. */
export function framedPlaces<Point extends TrackPoint>(points: Point[]): Point[] {
  return points.some(({ phase }) => phase === 'skiing')
    ? points.filter(({ phase }) => phase === 'skiing' || phase === 'lift')
    : points;
}

/** The time that the chart spans: every descent, lift and fall, and a little on either side. */
export function framedTimes({ run, segments, falls }: RunOverview): [from: number, to: number] {
  const endedAt = run.endedAt ?? run.startedAt;
  if (!segments.some(isDescent)) return [run.startedAt, endedAt];
  const [first = 0, last = 0] = extent([
    ...segments
      .filter(({ kind }) => kind === 'descent' || kind === 'lift')
      .flatMap(({ startT, endT }) => [startT, endT]),
    ...falls.map(fall => fall.t),
  ]);
  const marginMs = (last - first) * MARGIN_SHARE;
  return [Math.max(run.startedAt, first - marginMs), Math.min(endedAt, last + marginMs)];
}
