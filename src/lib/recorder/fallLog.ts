import { v4 as uuid } from 'uuid';

import type { Fall } from '~/engine/falls/fallDetector';
import type { AlertState } from '~/lib/alert/state';
import type { Position } from '~/model/live';
import { DECIMALS, type FallEvent, type FallOutcome, type RunRecord } from '~/model/run';
import { round } from '~/util/math';
import { blankRun } from './openRun';
import type { Recording } from './recording';
import type { RunWriter } from './runWriter';
import type { RunPlan } from './types';

const NO_PLAN: RunPlan = { facility: null, sessionId: null };

type FallKey = NonNullable<AlertState['fall']>;

export interface FallLogOptions {
  writer: RunWriter;
  recording(): Recording | null;
  utcOffsetMin(t: number): number;
}

/** Stores falls and their answers. */
export class FallLog {
  /** The falls that the alert on screen asks about; no event for one from before a relaunch. */
  private awaiting: { key: FallKey; event?: FallEvent }[] = [];

  constructor(private readonly options: FallLogOptions) {}

  add({ t, peakG }: Fall, position: Position | null, plan: RunPlan | null): FallKey {
    const { writer, recording, utcOffsetMin } = this.options;
    const event: FallEvent = {
      id: uuid(),
      t: Math.round(t),
      peakG: round(peakG, 2),
      outcome: 'noResponse',
      lat: position && round(position.lat, DECIMALS.lat),
      lon: position && round(position.lon, DECIMALS.lon),
    };
    let runId = recording()?.addFall(event);
    if (!runId) {
      runId = uuid();
      writer.save(runOfFall(runId, event, plan ?? NO_PLAN, utcOffsetMin(event.t)));
    }
    const key = { runId, id: event.id };
    this.awaiting.push({ key, event });
    return key;
  }

  /** Asks again about a fall from before a relaunch. */
  resume(key: FallKey): void {
    this.awaiting.unshift({ key });
  }

  answer(outcome: FallOutcome): void {
    const recording = this.options.recording();
    for (const { key, event } of this.awaiting.splice(0)) {
      // Open runs and unsaved records hold this very object.
      if (event) event.outcome = outcome;
      if (recording?.isOpen(key.runId)) recording.checkpoint();
      else this.options.writer.setOutcome(key.runId, key.id, outcome);
    }
  }

  /** Leaves the falls so far as they are stored. */
  forget(): void {
    this.awaiting = [];
  }
}

/** The uncounted run that carries a fall from outside any run. */
function runOfFall(id: string, fall: FallEvent, plan: RunPlan, utcOffsetMin: number): RunRecord {
  const { t, lat, lon } = fall;
  const unknown = { altM: null, speedMs: null, pressureHpa: null };
  return {
    run: { ...blankRun(id, plan, t, utcOffsetMin), fallCount: 1 },
    points: [{ t, lat, lon, ...unknown, phase: 'stopped', afterGap: false }],
    turns: [],
    falls: [fall],
  };
}
