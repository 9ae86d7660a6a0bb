import type { FeedListener, FeedStatus, SensorFeed } from '~/lib/ports/sensorFeed';
import { deliver, type Sample } from '~/model/sample';
import { MINUTE_MS } from '~/util/time';

import { Playhead } from './playhead';

/** Ticks fall on the samples' own time, so that a replay gives the same run at any pace. */
export const TICK_MS = 250;
/** Longer than an auto-stop takes. The rest of a longer silence is skipped. */
const LONGEST_SILENCE_MS = 15 * MINUTE_MS;

/** Plays samples to its listener, one tick at each call of `step`. Its clock starts at the first. */
export class ReplayFeed implements SensorFeed {
  protected playhead: Playhead;
  protected listener: FeedListener | null = null;
  protected clockT: number;
  protected indoor = false;
  private silenceMs = 0;

  constructor(
    samples: Iterable<Sample>,
    /** Otherwise the status follows from the streams that the samples have. */
    protected overrides: Partial<FeedStatus> = {},
  ) {
    this.playhead = new Playhead(samples);
    this.clockT = Number.isFinite(this.playhead.nextT) ? this.playhead.nextT : 0;
  }

  /** Every sample has been played. */
  get ended(): boolean {
    return this.playhead.ended;
  }

  protected get status(): FeedStatus {
    return { ...this.playhead.status, ...this.overrides };
  }

  async probe(): Promise<FeedStatus> {
    return this.status;
  }

  async start(listener: FeedListener, { indoor }: { indoor: boolean }): Promise<FeedStatus> {
    this.listener = listener;
    this.indoor = indoor;
    return this.status;
  }

  async setIndoor(indoor: boolean): Promise<FeedStatus> {
    this.indoor = indoor;
    return this.status;
  }

  /** What a trace has missed stays missed. */
  async restartMotion(): Promise<void> {}

  async stop(): Promise<void> {
    this.listener = null;
  }

  now(): number {
    return this.clockT;
  }

  /** One batch of samples and its tick. The last batch ends at the last sample; ticks go on after. */
  step(): void {
    const { playhead } = this;
    const endedBefore = playhead.ended;
    const skip = !endedBefore && this.silenceMs >= LONGEST_SILENCE_MS;
    const untilT = Math.max(this.clockT + TICK_MS, skip ? playhead.nextT - TICK_MS : -Infinity);
    const withFixes = !this.indoor && this.overrides.location !== 'denied';
    this.silenceMs += TICK_MS;
    for (let t; (t = playhead.nextT) <= untilT; this.silenceMs = 0) {
      if (t > this.clockT) this.clockT = t;
      const sample = playhead.take();
      if (this.listener && (withFixes || sample[0] !== 'fix')) deliver(sample, this.listener);
    }
    if (endedBefore || !playhead.ended) this.clockT = untilT;
    this.listener?.tick(this.clockT);
  }
}
