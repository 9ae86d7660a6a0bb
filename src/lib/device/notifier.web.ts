import type { Notifier } from '~/lib/ports/notifier';

/** A browser has no lock screen to reach past: the page itself shows every alert and notice. */
export const notifier: Notifier = {
  showFall() {},
  dismissFall() {},
  ringIn() {},
  stopRinging() {},
  showInfo() {},
  showWarning() {},
  warnIn() {},
  cancelWarning() {},
  onFallAction() {},
};
