/** What the phone has played and shown, and how its audio misbehaves. */
export class FakeOutputs {
  /** Tones that could be heard, by file name. */
  readonly tones: string[] = [];
  readonly vibrations: number[] = [];
  /** Speech never calls back unless a test does so through these. */
  readonly spoken: { text: string; voice: string; language?: string; end(): void }[] = [];
  readonly intents: string[] = [];
  readonly notifications = new Map<string, Record<string, unknown>>();
  readonly channels = new Map<string, Record<string, unknown>>();
  buttons: { identifier: string; options: object }[] = [];
  lastResponse: object | null = null;
  musicDucked = false;
  audioFails = false;
  private audioMode: Record<string, unknown> = {};

  /** expo-audio, with the silent switch on. */
  expoAudio() {
    return {
      setAudioModeAsync: async (mode: Record<string, unknown>) => void (this.audioMode = mode),
      setIsAudioActiveAsync: async (active: boolean) => {
        this.failIfAsked();
        this.musicDucked = active;
      },
      createAudioPlayer: (file: string) => {
        const player = {
          currentTime: 0,
          seekTo: async (seconds: number) => void (player.currentTime = seconds),
          pause() {},
          play: () => {
            this.failIfAsked();
            const { playsInSilentMode, shouldPlayInBackground } = this.audioMode;
            const audible = playsInSilentMode && shouldPlayInBackground && player.currentTime === 0;
            if (audible) this.tones.push(file);
            player.currentTime = 1;
          },
        };
        return player;
      },
    };
  }

  expoSpeech() {
    return {
      getAvailableVoicesAsync: async () => {
        this.failIfAsked();
        return [{ identifier: 'anna', language: 'de-DE' }];
      },
      speak: (text: string, { voice, language, onDone }: Record<string, never>) =>
        void this.spoken.push({ text, voice, language, end: onDone }),
      stop: async () => this.failIfAsked(),
    };
  }

  /** The audio calls of modules/locked-recording. */
  nativeAudio() {
    const call =
      <A extends unknown[]>(effect: (...args: A) => unknown) =>
      async (...args: A) => {
        this.failIfAsked();
        return effect(...args);
      };
    return {
      beginAlarm: call(() => (this.musicDucked = true)),
      endAlarm: call(() => (this.musicDucked = false)),
      playTone: call((file: string) => this.tones.push(file)),
      vibrate: async (ms: number) => void this.vibrations.push(ms),
      voices: call(() => [{ id: 'anna', language: 'de-DE', offline: true }]),
      speak: call(
        (text: string, voice: string) =>
          new Promise<void>(end => this.spoken.push({ text, voice, end })),
      ),
      stopSpeaking: call(() => this.spoken.at(-1)?.end()),
    };
  }

  expoNotifications(listen: (listener: never) => void) {
    return {
      AndroidAudioUsage: { ALARM: 'alarm' },
      AndroidImportance: { HIGH: 'high', DEFAULT: 'default' },
      AndroidNotificationVisibility: { PUBLIC: 'public' },
      AndroidNotificationPriority: { MAX: 'max' },
      setNotificationHandler() {},
      requestPermissionsAsync: async () => ({ granted: this.channels.size > 0 }),
      setNotificationChannelAsync: async (id: string, channel: Record<string, unknown>) =>
        void this.channels.set(id, channel),
      setNotificationCategoryAsync: async (_: string, buttons: FakeOutputs['buttons']) =>
        void (this.buttons = buttons),
      scheduleNotificationAsync: async ({ identifier, content, trigger }: Record<string, never>) =>
        void this.notifications.set(identifier, { ...(content as object), ...(trigger as object) }),
      dismissNotificationAsync: async (id: string) => void this.notifications.delete(id),
      addNotificationResponseReceivedListener: listen,
      getLastNotificationResponse: () => this.lastResponse,
      clearLastNotificationResponse: () => void (this.lastResponse = null),
    };
  }

  private failIfAsked(): void {
    if (this.audioFails) throw new Error('The audio service is busy');
  }
}
