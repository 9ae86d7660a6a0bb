import { SECOND_MS } from '~/util/time';
import type { Connection } from './connection';
import type { Recording } from './recording';
import { IDLE, type LiveState, RECENT_S } from './types';

type Overall = Pick<LiveState, 'status' | 'plan' | 'saveFailed' | 'alert'>;

/** Keeps the screen's state, and reports it only when it has changed. */
export class Display {
  state = IDLE;
  private shown: Recording | null = null;

  constructor(private readonly onState: (state: LiveState) => void) {}

  show(overall: Overall, live: Connection | null, recording: Recording | null, now: number): void {
    const next: LiveState = { ...IDLE, ...overall };
    if (live?.status && overall.status !== 'idle') {
      const { status, falls } = live;
      next.feed = status;
      next.fallWatch = status.accelerometer ? falls.watch(now, status.accelRangeG) : 'noSensor';
      next.gps = live.gps(now);
    }
    if (recording) {
      const { engine, plan } = recording.context;
      const before = recording === this.shown ? this.state : IDLE;
      Object.assign(next, recording.figures());
      next.runCount = recording.runCount;
      next.elapsedS = Math.max(before.elapsedS, Math.floor((now - engine.startT) / SECOND_MS));
      if (!plan.facility) {
        next.speedMs = engine.track.speedMs(now);
        next.recentSpeeds = recentSpeeds(before, next);
      }
    }
    this.shown = recording;
    if (KEYS.every(key => next[key] === this.state[key])) return;
    this.state = next;
    this.onState(next);
  }
}

const KEYS = Object.keys(IDLE) as (keyof LiveState)[];

function recentSpeeds(before: LiveState, { elapsedS, speedMs }: LiveState) {
  const old = before.recentSpeeds;
  const seconds = Math.min(RECENT_S, elapsedS - before.elapsedS);
  if (seconds === 0) return old;
  const speeds = old.slice(Math.max(0, old.length + seconds - RECENT_S));
  for (let missed = 1; missed < seconds; missed++) speeds.push(null);
  speeds.push(speedMs);
  return speeds.length === old.length && speeds.every((v, i) => v === old[i]) ? old : speeds;
}
