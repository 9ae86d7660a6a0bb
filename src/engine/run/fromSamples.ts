import { stage, type Steps } from '~/engine/steps';
import type { Point } from '~/engine/track/pointMaker';
import { findTurns } from '~/engine/turns/fromTrack';
import type { RunRecord } from '~/model/run';
import { byTime } from '~/util/byTime';
import { recordOf, type RunLabel } from './record';
import { buildWhole, segmentWhole } from './wholeCourse';

/** The share of an import's analysis that `makePoints` takes. */
export const POINTS_SHARE = 0.4;
/** The share of the rest that has passed by the end of each stage but the last. */
const DONE = { segments: 0.6, turns: 0.75 };

/**
 * One unscored run from the points of a file. It yields its progress, from 0 to 1, and empties the
 * list, so that the points are not held beside the run's own.
 */
export function* runFromPoints(points: Point[], label: RunLabel): Steps<RunRecord> {
  const [startT, endT] = [points[0]!.t, points.at(-1)!.t];
  const segmenter = yield* stage(segmentWhole(startT, points, false), 0, DONE.segments);
  const skied = segmenter.parts
    .filter(part => part.kind === 'descent')
    .map(part => [byTime.right(points, part.startT), byTime.right(points, part.endT)] as const);
  const turns = yield* stage(findTurns(points, skied), DONE.segments, DONE.turns);
  points.length = 0;
  const course = { segmenter, turns: turns ?? [], measuresTurns: turns !== null, indoor: false };
  return recordOf(yield* stage(buildWhole(course, startT, endT), DONE.turns, 1), label, []);
}
