import { IDLE, type LiveState } from '~/lib/live/state';

import { createScreenStore } from './screenStore';

/** A copy of the recorder's state. Select single fields, so that a fix renders only what it changed. */
export const useLiveStore = createScreenStore<LiveState>(IDLE);
