import { Segmenter } from '~/engine/segments/segmenter';
import type { Point } from '~/engine/track/pointMaker';
import type { Turn } from '~/model/run';
import type { Course } from './runBuilder';

/** The course of a track that is known whole and has no motion data, so its turns prove nothing. */
export function wholeCourse(
  startT: number,
  points: readonly Point[],
  turns: readonly Turn[],
  indoor = false,
): Course {
  const segmenter = new Segmenter({ startT, indoor, points, turns: [], carriedAt: () => null });
  segmenter.read(Infinity, true);
  segmenter.finish(points[points.length - 1]?.t ?? startT);
  return { segmenter, turns, measuresTurns: true, indoor };
}
