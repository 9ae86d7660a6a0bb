import { create } from 'zustand';

import { IDLE, type LiveState } from '~/lib/live/state';

/** A copy of the recorder's state. Select single fields, so that a fix renders only what it changed. */
export const useLiveStore = create<LiveState>(() => IDLE);
