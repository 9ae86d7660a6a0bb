export type FallAction = 'ok' | 'call';

export interface FallNotification {
  title: string;
  /** The position, the hall, or that neither is known. */
  place: string;
  body: string;
  actions: Record<FallAction, string>;
}

/** Local notifications. A new one replaces the last of its kind. No call throws. */
export interface Notifier {
  /** All of it shows on a locked phone, whatever the lock screen hides of other notifications. */
  showFall(notification: FallNotification): void;
  dismissFall(): void;
  /** Has the system ring an alarm of its own, where the app's may be too quiet. */
  ringIn(ms: number, title: string, stop: string): void;
  stopRinging(): void;
  showInfo(title: string, body: string): void;
  /** As prominent as the platform allows, for what keeps the skier from being watched. */
  showWarning(title: string, body: string): void;
  /** A warning that the system shows after `ms`, also when it has ended the app by then. */
  warnIn(ms: number, title: string, body: string): void;
  /** Takes that back, whether it has been shown or not. */
  cancelWarning(): void;
  /** Also reports an action from while the app did not run, where the platform has kept it. */
  onFallAction(listener: (action: FallAction) => void): void;
}
