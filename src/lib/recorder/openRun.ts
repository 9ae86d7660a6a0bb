import { v4 as uuid } from 'uuid';

import type { ClosedSpan, Span } from '~/engine/dividers';
import type { Engine } from '~/engine/engine';
import { LiveTally } from '~/engine/liveTally';
import { type Detail, Tally } from '~/engine/tally';
import { type FallEvent, type Figures, MIN_RUN_S, type Run, type RunRecord } from '~/model/run';
import { round } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import type { RunPlan } from './types';

// Beside a lift ride, less than both of these is the queue or a shuffle to the next lift.
const MIN_DESCENT_M = 10;
const MIN_DESCENT_TURNS = 4;

export interface RunContext {
  engine: Engine;
  plan: RunPlan;
  /** The phone has an accelerometer or a gyroscope, so their silence is a gap. */
  expectsMotion: boolean;
  utcOffsetMin(t: number): number;
}

/** A run that is still being recorded. */
export class OpenRun {
  readonly id = uuid();
  readonly falls: FallEvent[] = [];

  constructor(
    private readonly context: RunContext,
    /** That of the whole recording, which serves until the run is seen to start later. */
    private tally: LiveTally,
  ) {}

  /** The run as if it ended at `now`. Its unsettled points and turns go on changing in place. */
  snapshot(span: Span, now: number): { record: RunRecord; settled: LiveTally['settled'] } {
    if (this.tally.startT !== span.startT)
      this.tally = new LiveTally(this.context.engine, span.startT);
    const record = this.record({ ...span, endT: now }, this.tally.current(), this.tally.detail);
    return { record, settled: this.tally.settled };
  }

  /** Reads the span afresh, since its end may lie before what has been checkpointed. */
  close(span: ClosedSpan): RunRecord {
    const endT = Math.max(span.endT, this.falls.at(-1)?.t ?? -Infinity);
    const detail: Detail = { points: [], turns: [] };
    const tally = new Tally(this.context.engine, span.startT);
    tally.readPoints(endT, detail).readTurns('middle', endT, detail);
    return this.record({ ...span, endT }, tally, detail);
  }

  private record(span: ClosedSpan, tally: Tally, { points, turns }: Detail): RunRecord {
    const { engine, plan, expectsMotion, utcOffsetMin } = this.context;
    const { data, motion, hasGyroscope } = engine.activity;
    const startedAt = Math.min(span.startT, turns[0]?.startT ?? Infinity);
    const lastT = Math.max(points.at(-1)?.t ?? startedAt, turns.at(-1)?.endT ?? startedAt);
    const endedAt = Math.max(span.endT, lastT);
    const figures = span.lapM === null ? tally.totals.figures() : lapFigures(span.lapM);
    const scoring = tally.card.result(span.lapM !== null);
    const longEnough = data.coveredMs(startedAt, endedAt) >= MIN_RUN_S * SECOND_MS;
    const counts = span.lapM !== null || (longEnough && !isWait(span, figures, turns.length));
    const gapMs = expectsMotion ? motion.missingMs(startedAt, endedAt) : 0;
    const run: Run = {
      ...blankRun(this.id, plan, startedAt, utcOffsetMin(startedAt)),
      ...figures,
      ...scoring,
      endedAt,
      state: counts ? 'finished' : 'discarded',
      turnCount: turns.length,
      noScoreReason: scoring.score !== null ? null : hasGyroscope ? 'noTurns' : 'noGyroscope',
      fallCount: this.falls.length,
      countsTowardLimit: counts,
      sensorGapS: Math.round(gapMs / SECOND_MS),
    };
    return { run, points, turns, falls: this.falls.slice() };
  }
}

/** True for a stretch beside a lift ride in which nobody skied. */
export function isWait(span: Span, { verticalM }: Figures, turnCount: number): boolean {
  return span.byLift && verticalM < MIN_DESCENT_M && turnCount < MIN_DESCENT_TURNS;
}

function lapFigures(lapM: number): Figures {
  return { distanceM: 0, verticalM: round(lapM, 1), maxSpeedMs: 0, avgSpeedMs: 0, movingS: 0 };
}

/** An uncounted run in which nothing was skied. */
export function blankRun(id: string, plan: RunPlan, t: number, utcOffsetMin: number): Run {
  return {
    id,
    startedAt: t,
    endedAt: t,
    utcOffsetMin,
    mode: plan.facility ? 'indoor' : 'outdoor',
    facilityId: plan.facility?.code ?? null,
    sessionId: plan.sessionId,
    state: 'discarded',
    ...lapFigures(0),
    turnCount: 0,
    score: null,
    subscores: null,
    noScoreReason: 'noTurns',
    workOn: [],
    fallCount: 0,
    countsTowardLimit: false,
    sensorGapS: 0,
  };
}
