import { useCallback } from 'react';

import type { Learner } from '~/lib/coaching/learner';
import { useCoachingStore } from '~/store/coaching';

import { useSession } from './useSession';
import { useStored } from './useStored';

/** What the coach knows of the owner, or of a lesson's pupil. */
export function useLearner(sessionId: string | null): Learner | null {
  const skiing = useCoachingStore(({ owner, lesson }) => {
    if (sessionId === null) return owner;
    return lesson?.id === sessionId ? lesson.pupil : null;
  });
  const pupilId = useSession(skiing ? null : sessionId).data?.session.pupilId;
  const stored = useStored(
    useCallback(async archive => (pupilId ? archive.pupil(pupilId) : null), [pupilId]),
  );
  return skiing ?? stored.data?.learner ?? null;
}
