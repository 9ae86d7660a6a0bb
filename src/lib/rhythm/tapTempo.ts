import { mean, medianIndex } from 'd3-array';

import { MINUTE_MS } from '~/util/time';

export const MIN_BPM = 40;
export const MAX_BPM = 220;

/** A touch this soon after a tap is the same tap, bouncing. */
const BOUNCE_MS = 150;
/** A pause this long starts a new count. */
const PAUSE_MS = 2500;
const MAX_BEATS = 12;
/** A beat further than this share from the usual one was missed or fumbled. */
const STRAY_SHARE = 0.3;

/** Finds the tempo of taps along to music. */
export class TapTempo {
  private lastT = -Infinity;
  private beatsMs: number[] = [];

  /** The tempo so far, which need not be in the range of music. `null` at the first tap. */
  tap(t: number): number | null {
    const sinceMs = t - this.lastT;
    const continues = sinceMs >= 0 && sinceMs <= PAUSE_MS;
    if (continues && sinceMs < BOUNCE_MS) return this.bpm();
    this.beatsMs = continues ? [...this.beatsMs, sinceMs].slice(-MAX_BEATS) : [];
    this.lastT = t;
    return this.bpm();
  }

  private bpm(): number | null {
    if (this.beatsMs.length === 0) return null;
    const usualMs = this.beatsMs[medianIndex(this.beatsMs)]!;
    const steady = this.beatsMs.filter(ms => Math.abs(ms - usualMs) <= STRAY_SHARE * usualMs);
    return Math.round(MINUTE_MS / mean(steady)!);
  }
}

/** A typed tempo, with a decimal point or comma, to the whole beat. `null` when it is none. */
export function parseBpm(typed: string): number | null {
  const text = typed.trim().replace(',', '.');
  const bpm = /^\d+(\.\d*)?$/.test(text) ? Math.round(Number(text)) : NaN;
  return bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : null;
}
