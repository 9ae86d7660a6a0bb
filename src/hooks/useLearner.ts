import type { Learner } from '~/lib/coaching/learner';
import { useCoachingStore } from '~/store/coaching';

/** What the coach knows of the owner, or of a lesson's pupil. It keeps only the latest lesson's. */
export function useLearner(sessionId: string | null): Learner | null {
  return useCoachingStore(({ owner, lesson }) => {
    if (sessionId === null) return owner;
    return lesson?.id === sessionId ? lesson.pupil : null;
  });
}
