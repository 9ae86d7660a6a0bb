import { v4 as uuid } from 'uuid';

import type { Fall } from '~/engine/falls/fallDetector';
import type { AlertState } from '~/lib/alert/state';
import type { Position } from '~/model/live';
import { DECIMALS, type FallEvent, type FallOutcome, type RunRecord } from '~/model/run';
import { round } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { blankRun } from './openRun';
import type { Recording } from './recording';
import type { RunWriter } from './runWriter';
import type { RunPlan } from './types';

/** How old the position of a stored alert may be. */
const POSITION_SAVE_MS = 10 * SECOND_MS;
const NO_PLAN: RunPlan = { facility: null, sessionId: null };

type FallKey = NonNullable<AlertState['fall']>;

interface Options {
  writer: RunWriter;
  recording(): Recording | null;
  utcOffsetMin(t: number): number;
}

/** Stores falls, their answers, and the alert that must outlive a kill. */
export class FallLog {
  /** The falls that the alert on screen asks about; no event for one from before a relaunch. */
  private awaiting: { key: FallKey; event?: FallEvent }[] = [];
  private saved: AlertState | null = null;

  constructor(private readonly options: Options) {}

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

  resumed(alert: AlertState): void {
    if (alert.fall && alert.stage !== 'called') this.awaiting.unshift({ key: alert.fall });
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

  alertChanged(alert: AlertState | null): void {
    // Earlier falls that the skier skied away from stay unanswered.
    if (!alert) this.awaiting = [];
    else if (alert.stage === 'recovered') this.awaiting.splice(0, this.awaiting.length - 1);
    const real = alert?.fall ? alert : null;
    if (!differs(real, this.saved)) return;
    this.saved = real;
    this.options.writer.saveAlert(real);
  }
}

function differs(alert: AlertState | null, saved: AlertState | null): boolean {
  if (!alert || !saved) return alert !== saved;
  const movedMs = (alert.position?.t ?? 0) - (saved.position?.t ?? 0);
  return alert.stage !== saved.stage || alert.fall !== saved.fall || movedMs >= POSITION_SAVE_MS;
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
