import type { Run } from '~/model/run';
import type { Session } from '~/model/session';
import { deviceOffsetMin, localDay } from '~/util/time';

/** The day on which a lesson was given, where it was given. */
export function dayOfLesson({ startedAt }: Session, runs: readonly Run[]): number {
  return localDay(startedAt, runs[0]?.utcOffsetMin ?? deviceOffsetMin(startedAt));
}
