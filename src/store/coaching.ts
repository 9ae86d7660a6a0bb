import { type CoachingView, NO_COACHING } from '~/lib/coaching/coaching';

import { createScreenStore } from './screenStore';

export const useCoachingStore = createScreenStore<CoachingView & { voiceMissing: boolean }>({
  ...NO_COACHING,
  voiceMissing: false,
});
