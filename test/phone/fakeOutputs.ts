/** What the phone has played, and how its audio misbehaves. */
export class FakeOutputs {
  /** Tones that could be heard, by file name. */
  readonly tones: string[] = [];
  readonly vibrations: number[] = [];
  /** Speech never calls back unless a test does so through these. */
  readonly spoken: { text: string; voice: string; language?: string; end(): void }[] = [];
  readonly intents: string[] = [];
  readonly opened: string[] = [];
  /** From 0 to 1: the player's volume for each of `tones`, on iOS. */
  readonly toneVolumes: number[] = [];
  mediaVolume = 1;
  musicDucked = false;
  audioFails = false;
  private readonly players: { volume: number }[] = [];
  private audioMode: Record<string, unknown> = {};

  /** A call or Siri, after which iOS does not say that playing should resume. */
  interrupt(): void {
    for (const player of this.players) player.volume /= 2;
  }

  /** iOS reports the volume truly only to an active session. */
  readMediaVolume = async () => (this.musicDucked ? this.mediaVolume : 1);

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
          volume: 1,
          currentTime: 0,
          seekTo: async (seconds: number) => void (player.currentTime = seconds),
          pause() {},
          play: () => {
            this.failIfAsked();
            const { playsInSilentMode, shouldPlayInBackground } = this.audioMode;
            const audible = playsInSilentMode && shouldPlayInBackground && player.currentTime === 0;
            if (audible) this.tones.push(file);
            if (audible) this.toneVolumes.push(player.volume);
            player.currentTime = 1;
          },
        };
        this.players.push(player);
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
      playChime: call((file: string) => this.tones.push(file)),
      vibrate: async (ms: number) => void this.vibrations.push(ms),
      voices: call(() => [{ id: 'anna', language: 'de-DE', offline: true }]),
      speak: call(
        (text: string, voice: string) =>
          new Promise<void>(end => this.spoken.push({ text, voice, end })),
      ),
      stopSpeaking: call(() => this.spoken.at(-1)?.end()),
    };
  }

  private failIfAsked(): void {
    if (this.audioFails) throw new Error('The audio service is busy');
  }
}
