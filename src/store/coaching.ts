import { create } from 'zustand';

import type { CoachTip } from '~/model/tip';

interface CoachingState {
  muted: boolean;
  /** The last tip of this recording. */
  tip: CoachTip | null;
  voiceMissing: boolean;
}

export const useCoachingStore = create<CoachingState>(() => ({
  muted: false,
  tip: null,
  voiceMissing: false,
}));
