import { stage, STEP_POINTS, type Steps } from '~/engine/steps';
import { makePoints, type Samples } from '~/engine/track/fromFixes';
import type { Point } from '~/engine/track/pointMaker';
import { findTurns } from '~/engine/turns/fromTrack';
import type { RunRecord } from '~/model/run';
import { byTime } from '~/util/byTime';
import { recordOf, type RunLabel } from './record';
import { type Course, RunBuilder } from './runBuilder';
import { segmentWhole } from './wholeCourse';

/** The share of the time that has passed by the end of each stage but the last. */
const DONE = { points: 0.4, segments: 0.75, turns: 0.85 };

/** One unscored run from what a file recorded. It yields its progress, from 0 to 1. */
export function* runFromSamples(samples: Samples, label: RunLabel): Steps<RunRecord> {
  const points = yield* stage(makePoints(samples), 0, DONE.points);
  const startT = points[0]!.t;
  const segmenter = yield* stage(segmentWhole(startT, points, false), DONE.points, DONE.segments);
  const skied = segmenter.parts
    .filter(part => part.kind === 'descent')
    .map(part => [byTime.right(points, part.startT), byTime.right(points, part.endT)] as const);
  const turns = yield* stage(findTurns(points, skied), DONE.segments, DONE.turns);
  const course = { segmenter, turns: turns ?? [], measuresTurns: turns !== null, indoor: false };
  return recordOf(yield* stage(build(course, points), DONE.turns, 1), label, []);
}

function* build(course: Course, points: readonly Point[]): Steps<RunBuilder> {
  const builder = new RunBuilder(course, points[0]!.t);
  for (let i = STEP_POINTS; i < points.length - 1; i += STEP_POINTS) {
    builder.update(points[i]!.t);
    yield i / points.length;
  }
  return builder.update(points[points.length - 1]!.t);
}
