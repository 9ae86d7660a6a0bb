import type { TempoSource } from '~/lib/ports/tempoSource';

/** Always the same tempo; `null` stands for nothing playing. */
export function fixedTempo(bpm: number | null): TempoSource {
  return { currentTempo: async () => bpm };
}

/** The skier's own tempo while music plays. With no tempo set, the system is not asked. */
export function playingTempo(
  bpm: () => number | null,
  isMusicPlaying: () => Promise<boolean>,
): TempoSource {
  return {
    async currentTempo() {
      try {
        return bpm() !== null && (await isMusicPlaying()) ? bpm() : null;
      } catch {
        // Without an answer the rhythm subscore is left out, as it is without music.
        return null;
      }
    },
  };
}
