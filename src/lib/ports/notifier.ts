export type FallAction = 'ok' | 'call';

/** Local notifications. A new one replaces the last of its kind. No call throws. */
export interface Notifier {
  showFall(title: string, body: string, actions: Record<FallAction, string>): void;
  dismissFall(): void;
  showInfo(title: string, body: string): void;
  /** Also reports an action that launched the app. */
  onFallAction(listener: (action: FallAction) => void): void;
}
