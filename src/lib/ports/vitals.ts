/** The phone's own settings that bear on being watched and heard. */
export interface Setup {
  /** From 0 to 1. `null` where the alarm does not depend on it. */
  mediaVolume: number | null;
  notifications: boolean;
  /** The system has an alarm of its own, and the skier has not allowed it. */
  systemAlarmRefused: boolean;
  /** A battery saver that may stop location, or the app, while the phone is locked. */
  batterySaver: boolean;
}

/** No call rejects. */
export interface Vitals {
  /** The charge from 0 to 1; `null` while charging, and where the phone does not tell. */
  battery(): Promise<number | null>;
  setup(): Promise<Setup>;
}
