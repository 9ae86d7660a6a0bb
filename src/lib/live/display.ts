import { max } from 'd3-array';
import EventEmitter from 'eventemitter3';

import { figuresOf } from '~/engine/run/record';
import type { RunBuilder } from '~/engine/run/runBuilder';
import type { Alerts } from '~/lib/alert/alerts';
import type { Standing } from '~/lib/recorder/events';
import type { Recorder } from '~/lib/recorder/recorder';
import type { Keeper } from '~/lib/storage/keeper';
import { isDescent, type Segment } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { IDLE, type LiveState, RECENT_S } from './state';

const KEYS = Object.keys(IDLE) as (keyof LiveState)[];

/** Keeps the screen's state, and reports it only when it has changed. */
export class Display extends EventEmitter<{ changed(state: LiveState): void }> {
  state = IDLE;
  /** What the state's figures were last taken from. */
  private shown: { skiing: RunBuilder; totals: RunBuilder['totals']; ended?: Segment } | null =
    null;

  constructor(recorder: Recorder, alerts: Alerts, keeper: Keeper) {
    super();
    recorder.on('changed', standing => this.show(this.stateOf(standing)));
    alerts.on('changed', alert => this.show({ ...this.state, alert }));
    keeper.on('failing', saveFailed => this.show({ ...this.state, saveFailed }));
  }

  private show(next: LiveState): void {
    const { state } = this;
    let same = 0;
    while (same < KEYS.length && next[KEYS[same]!] === state[KEYS[same]!]) same++;
    if (same === KEYS.length) return;
    this.state = next;
    this.emit('changed', next);
  }

  private stateOf({
    now,
    status,
    plan,
    sensors,
    fallWatch,
    skiing,
    descents,
    runCount,
  }: Standing): LiveState {
    const { saveFailed, alert } = this.state;
    const next: LiveState = { ...IDLE, status, plan, runCount, saveFailed, alert };
    if (status !== 'idle') next.fallWatch = fallWatch;
    if (sensors && status !== 'idle') {
      const { receiver, trail } = sensors.engine;
      next.feed = sensors.status;
      next.gps = receiver.state(now);
      if (skiing && !plan?.facility) next.speedMs = trail!.track.speedMs(now);
    }
    if (descents) {
      next.descentCount = descents.descentCount;
      next.descent = descents.last;
    }
    if (skiing) this.addSkiing(next, skiing, now);
    this.shown = skiing && { skiing, totals: skiing.totals, ended: skiing.segments.at(-2) };
    return next;
  }

  private addSkiing(next: LiveState, skiing: RunBuilder, now: number): void {
    const before = skiing === this.shown?.skiing ? this.state : IDLE;
    const { segments, totals, sensed } = skiing;
    const { measured } = before.totals;
    const sameSensors =
      measured.speed === sensed.speed &&
      measured.vertical === sensed.vertical &&
      measured.turns === skiing.course.measuresTurns;
    next.totals = totals === this.shown?.totals && sameSensors ? before.totals : figuresOf(skiing);
    next.doing = segments[segments.length - 1]!.kind;
    const ended = segments.at(-2);
    next.bestScore =
      before !== IDLE && ended === this.shown?.ended ? before.bestScore : bestScore(segments);
    next.elapsedS = Math.max(before.elapsedS, Math.floor((now - skiing.startT) / SECOND_MS));
    if (!next.plan?.facility) next.recentSpeeds = recentSpeeds(before, next);
  }
}

function bestScore(segments: Segment[]): number | null {
  return max(segments.slice(0, -1).filter(isDescent), descent => descent.score) ?? null;
}

function recentSpeeds(before: LiveState, { elapsedS, speedMs }: LiveState) {
  const old = before.recentSpeeds;
  const seconds = Math.min(RECENT_S, elapsedS - before.elapsedS);
  if (seconds === 0) return old;
  const speeds = old.slice(Math.max(0, old.length + seconds - RECENT_S));
  for (let missed = 1; missed < seconds; missed++) speeds.push(null);
  speeds.push(speedMs);
  return speeds.length === old.length && speeds.every((v, i) => v === old[i]) ? old : speeds;
}
