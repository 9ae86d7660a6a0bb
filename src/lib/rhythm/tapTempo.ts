import { mean, medianIndex } from 'd3-array';

import { MINUTE_MS } from '~/util/time';

export const MIN_BPM = 40;
export const MAX_BPM = 220;

/** A touch this soon after a tap is the same tap, bouncing. */
const BOUNCE_MS = 150;
/** A pause this long starts a new count. */
const PAUSE_MS = 2500;
const MIN_BEATS = 3;
const MAX_BEATS = 12;
/** A beat further than this share from the usual one was missed or fumbled. */
const STRAY_SHARE = 0.3;

function wholeBpm(bpm: number): number | null {
  const whole = Math.round(bpm);
  return whole >= MIN_BPM && whole <= MAX_BPM ? whole : null;
}

/** Finds the tempo of taps along to music. */
export class TapTempo {
  private lastT = -Infinity;
  private beatsMs: number[] = [];

  /** The tempo so far: `null` before the fourth tap, and outside the range of music. */
  tap(t: number): number | null {
    const sinceMs = t - this.lastT;
    const continues = sinceMs >= 0 && sinceMs <= PAUSE_MS;
    if (continues && sinceMs < BOUNCE_MS) return this.bpm();
    this.beatsMs = continues ? [...this.beatsMs, sinceMs].slice(-MAX_BEATS) : [];
    this.lastT = t;
    return this.bpm();
  }

  private bpm(): number | null {
    if (this.beatsMs.length < MIN_BEATS) return null;
    const usualMs = this.beatsMs[medianIndex(this.beatsMs)]!;
    const steady = this.beatsMs.filter(ms => Math.abs(ms - usualMs) <= STRAY_SHARE * usualMs);
    return wholeBpm(MINUTE_MS / mean(steady)!);
  }
}

/** A typed tempo, with a decimal point or comma, to the whole beat. `null` when it is none. */
export function parseBpm(typed: string): number | null {
  const text = typed.trim().replace(',', '.');
  return /^\d+(\.\d*)?$/.test(text) ? wholeBpm(Number(text)) : null;
}
