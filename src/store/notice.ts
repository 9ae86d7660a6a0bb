import { onVisibility } from '~/lib/device/visibility';
import { SECOND_MS } from '~/util/time';

import { createScreenStore } from './screenStore';

interface Notice {
  tone: 'info' | 'error';
  text: string;
  detail?: string;
  /** Takes back what the notice tells of. */
  undo?: () => void;
  /** It tells of a limit that Pro lifts. */
  leadsToPro?: boolean;
}

/** A notice that arrives together with a change of screen belongs to the new screen. */
const ARRIVAL_MS = 500;
const UNDO_MS = 7 * SECOND_MS;

/** The one message shown under the header. */
export const useNoticeStore = createScreenStore<{ notice: Notice | null; shownAt: number }>({
  notice: null,
  shownAt: 0,
});

/** Ends the offer to undo that is on show. */
let endOffer: (() => void) | null = null;

export function showNotice(notice: Notice | null): void {
  const end = endOffer;
  endOffer = null;
  useNoticeStore.setState({ notice, shownAt: Date.now() });
  end?.();
}

/** Calls `undo`, or else `stands` once the notice has gone: in a few seconds, or with the screen. */
export function offerUndo(
  words: Pick<Notice, 'text' | 'detail'>,
  undo: () => void,
  stands?: () => void,
): void {
  let outcome = stands;
  showNotice({
    ...words,
    tone: 'info',
    undo() {
      outcome = undo;
      showNotice(null);
    },
  });
  const timer = setTimeout(() => showNotice(null), UNDO_MS);
  endOffer = () => {
    clearTimeout(timer);
    outcome?.();
  };
}

// Timers freeze while the app is away, and it may not come back.
onVisibility(visible => !visible && endOffer && showNotice(null));

/** For a change of screen: the user has moved on. */
export function dismissReadNotice(): void {
  if (Date.now() - useNoticeStore.getState().shownAt > ARRIVAL_MS) showNotice(null);
}
