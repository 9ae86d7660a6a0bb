import type { Reading } from '~/engine/segments/gauge';
import { Segmenter } from '~/engine/segments/segmenter';
import { atOnce, stage, STEP_POINTS, type Steps } from '~/engine/steps';
import type { Point } from '~/engine/track/pointMaker';
import type { Turn } from '~/model/run';
import { byTime } from '~/util/byTime';
import { CREEP_MS } from './odometer';
import { type Course, RunBuilder } from './runBuilder';

/** Of the time that dividing takes. The rest is judging. */
const READ_SHARE = 0.95;

/** Divides a track that is known whole and has no motion data. */
export function* segmentWhole(
  startT: number,
  track: readonly Point[],
  indoor: boolean,
): Steps<Segmenter> {
  const points: Point[] = [];
  const segmenter = new Segmenter({ startT, indoor, points, turns: [], carriedAt: () => null });
  do {
    points.push(...track.slice(points.length, points.length + STEP_POINTS));
    segmenter.read(Infinity, points.length === track.length);
    yield (READ_SHARE * points.length) / track.length;
  } while (points.length < track.length);
  points.length = 0;
  yield* stage(segmenter.finishWhole(), READ_SHARE, 1);
  return segmenter;
}

/** Builds the run of such a track. The readings are most of its memory, and are used up on the way. */
export function* buildWhole(
  course: Course & { segmenter: { readings: Reading[] } },
  startT: number,
  endT: number,
): Steps<RunBuilder> {
  const { readings } = course.segmenter;
  const builder = new RunBuilder(course, startT);
  for (let next = STEP_POINTS; next < readings.length && readings[next]!.t < endT;) {
    const { t } = readings[next]!;
    builder.update(t);
    next += STEP_POINTS - readings.splice(0, byTime.left(readings, t - CREEP_MS)).length;
    yield (t - startT) / (endT - startT);
  }
  return builder.update(endT);
}

/** The course of such a track. Its turns prove nothing of its segments. */
export function wholeCourse(
  startT: number,
  points: readonly Point[],
  turns: readonly Turn[],
  indoor = false,
): Course {
  const segmenter = atOnce(segmentWhole(startT, points, indoor));
  return { segmenter, turns, measuresTurns: true, indoor };
}
