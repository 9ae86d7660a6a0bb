import type { CoachTip } from '~/model/tip';

import { createScreenStore } from './screenStore';

interface CoachingState {
  muted: boolean;
  /** The last tip of this recording. */
  tip: CoachTip | null;
  voiceMissing: boolean;
}

export const useCoachingStore = createScreenStore<CoachingState>({
  muted: false,
  tip: null,
  voiceMissing: false,
});
