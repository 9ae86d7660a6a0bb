import type { TempoSource } from '~/lib/ports/tempoSource';
import { SECOND_MS } from '~/util/time';

const POLL_MS = 5 * SECOND_MS;

/** The music's tempo without waiting for it. An answer that misses the next poll is no answer. */
export class TempoPoll {
  bpm: number | null = null;
  private askedT = -Infinity;
  private answered = false;

  constructor(private readonly source: TempoSource) {}

  /** Forgets the last recording's tempo and asks anew. */
  restart(now: number): void {
    this.bpm = null;
    void this.ask(now);
  }

  tick(now: number): void {
    if (now - this.askedT < POLL_MS) return;
    if (!this.answered) this.bpm = null;
    void this.ask(now);
  }

  private async ask(now: number): Promise<void> {
    this.askedT = now;
    this.answered = false;
    let bpm: number | null;
    try {
      bpm = await this.source.currentTempo();
    } catch {
      bpm = null;
    }
    if (this.askedT !== now) return;
    this.answered = true;
    this.bpm = bpm !== null && bpm > 0 && bpm < Infinity ? bpm : null;
  }
}
