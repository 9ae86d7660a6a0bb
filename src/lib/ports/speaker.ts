export interface Voice {
  id: string;
  /** A language tag as the platform spells it, such as `de-AT` or `de_AT`. */
  language: string;
  /** `null` where the platform does not tell. */
  offline: boolean | null;
}

/** The platform's speech, with music ducked under it. No call throws. */
export interface Speaker {
  voices(): Promise<Voice[]>;
  /** `onDone` may never be called. */
  speak(text: string, voice: Voice, onDone: () => void): void;
  stop(): void;
  /** A short, friendly sound. */
  chime(): void;
  /** Opens the system's page for installing voices. False where there is none. */
  openInstaller(): Promise<boolean>;
}
