import { stage, STEP_POINTS, type Steps } from '~/engine/steps';
import { makePoints, type Samples } from '~/engine/track/fromFixes';
import type { Point } from '~/engine/track/pointMaker';
import { findTurns } from '~/engine/turns/fromTrack';
import type { RunRecord } from '~/model/run';
import { recordOf, type RunLabel } from './record';
import { type Course, RunBuilder } from './runBuilder';
import { segmentWhole } from './wholeCourse';

/** The share of the time that has passed by the end of each stage but the last. */
const DONE = { points: 0.4, turns: 0.5, segments: 0.85 };

/** One unscored run from what a file recorded. It yields its progress, from 0 to 1. */
export function* runFromSamples(samples: Samples, label: RunLabel): Steps<RunRecord> {
  const points = yield* stage(makePoints(samples), 0, DONE.points);
  const turns = yield* stage(findTurns(points), DONE.points, DONE.turns);
  const startT = points[0]!.t;
  const segmenter = yield* stage(segmentWhole(startT, points, false), DONE.turns, DONE.segments);
  const course = { segmenter, turns, measuresTurns: true, indoor: false };
  return recordOf(yield* stage(build(course, points), DONE.segments, 1), label, []);
}

function* build(course: Course, points: readonly Point[]): Steps<RunBuilder> {
  const builder = new RunBuilder(course, points[0]!.t);
  for (let i = STEP_POINTS; i < points.length - 1; i += STEP_POINTS) {
    builder.update(points[i]!.t);
    yield i / points.length;
  }
  return builder.update(points[points.length - 1]!.t);
}
