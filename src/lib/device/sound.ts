import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

/** A bundled sound, played by expo-audio. The caller holds the audio session. */
export class Sound {
  private player: AudioPlayer | null = null;

  constructor(private readonly source: number) {}

  /** From its start, unless it is no longer `wanted` by then. */
  async play(wanted: () => boolean): Promise<void> {
    const player = (this.player ??= createAudioPlayer(this.source, {
      keepAudioSessionActive: true,
    }));
    // expo-audio halves it when a call or Siri interrupts, and may never put it back.
    player.volume = 1;
    if (player.currentTime > 0) await player.seekTo(0);
    // This also takes the session back after a phone call or the loss of earbuds.
    if (wanted()) player.play();
  }

  pause(): void {
    this.player?.pause();
  }
}
