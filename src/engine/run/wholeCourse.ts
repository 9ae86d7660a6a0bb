import { Segmenter } from '~/engine/segments/segmenter';
import { atOnce, stage, STEP_POINTS, type Steps } from '~/engine/steps';
import type { Point } from '~/engine/track/pointMaker';
import type { Turn } from '~/model/run';
import type { Course } from './runBuilder';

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
  yield* stage(segmenter.finishWhole(), READ_SHARE, 1);
  return segmenter;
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
