import { pairs, sum } from 'd3-array';

import type { RunOverview } from '~/lib/storage/types';
import { endOfRun, known, secondsOf, type SegmentKind } from '~/model/run';

export const PASTIMES = ['skiing', 'lifts', 'rest', 'other'] as const;
export type TimeSpent = Record<(typeof PASTIMES)[number], number>;

/**
 * Whole seconds that add up to the time from the first run's start to the last one's end. A halt
 * within a descent is rest, where a speed shows it. What lies between laps in a hall is not known.
 */
export function timeSpent(overviews: Pick<RunOverview, 'run' | 'segments'>[]): TimeSpent {
  const runs = overviews.map(({ run }) => run);
  const segments = overviews.flatMap(overview => overview.segments);
  const inKinds = (...kinds: SegmentKind[]) =>
    sum(segments, segment => (kinds.includes(segment.kind) ? secondsOf(segment) : 0));
  const betweenLapsS = sum(pairs(runs), ([before, after]) =>
    before.mode === 'indoor' && after.mode === 'indoor'
      ? secondsOf({ startT: endOfRun(before), endT: after.startedAt })
      : 0,
  );
  const skiing = Math.floor(
    sum(segments, segment =>
      segment.kind === 'descent' ? (known(segment).movingS ?? secondsOf(segment)) : 0,
    ),
  );
  const lifts = Math.floor(inKinds('lift'));
  const other = Math.floor(inKinds('walk', 'vehicle') + betweenLapsS);
  const all = secondsOf({ startT: runs[0]!.startedAt, endT: Math.max(...runs.map(endOfRun)) });
  return { skiing, lifts, other, rest: Math.max(0, Math.floor(all) - skiing - lifts - other) };
}
