import { createScreenStore } from './screenStore';

interface Notice {
  tone: 'info' | 'error';
  text: string;
  detail?: string;
}

/** A notice that arrives together with a change of screen belongs to the new screen. */
const ARRIVAL_MS = 500;

/** The one message shown under the header. */
export const useNoticeStore = createScreenStore<{ notice: Notice | null; shownAt: number }>({
  notice: null,
  shownAt: 0,
});

export function showNotice(notice: Notice | null): void {
  useNoticeStore.setState({ notice, shownAt: Date.now() });
}

/** For a change of screen: the user has moved on. */
export function dismissReadNotice(): void {
  if (Date.now() - useNoticeStore.getState().shownAt > ARRIVAL_MS) showNotice(null);
}
