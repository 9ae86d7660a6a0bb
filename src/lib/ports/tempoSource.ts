export interface TempoSource {
  /** Beats a minute, or `null` when nothing is playing. */
  currentTempo(): Promise<number | null>;
}
