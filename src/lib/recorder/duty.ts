// What the recorder is asked to do, and when it starts a run or gives up by itself.
import type { Part } from '~/engine/segments/parts';
import type { Facility } from '~/model/facility';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '~/util/time';

/** Watching and waiting end by themselves after this long. */
export const MAX_WATCH_MS = 8 * HOUR_MS;
/** Longer than the bus from one lift to another. */
const DRIVE_HOME_MS = 30 * MINUTE_MS;
/** A skier is under way this long before the speed or the height shows it. */
const LEAD_MS = 3 * SECOND_MS;

/** What a press of Start asks for. */
export interface RunPlan {
  /** The hall, indoors; `null` outdoors. */
  facility: Facility | null;
  sessionId: string | null;
}

export function isSamePlan(a: RunPlan, b: RunPlan): boolean {
  return a.sessionId === b.sessionId && a.facility?.code === b.facility?.code;
}

/** What the recorder has been asked to go on with, and takes up again after a kill. */
export interface Duty {
  /** For the runs that start by themselves. `null` when none will. */
  plan: RunPlan | null;
  /** "Fall detection only" is switched on, and outlasts the Stop of a run. */
  watchAsked: boolean;
  untilT: number;
}

/** For a skier who was watched at `t`, when no more than that is known. */
export function watchFrom(t: number): Duty {
  return { plan: null, watchAsked: true, untilT: t + MAX_WATCH_MS };
}

/** Where the next run begins: at the first sure lift or descent after the last. */
export function nextRunT(parts: readonly Part[], sinceT: number): number | null {
  const part = parts.find(
    ({ kind, sure, endT }) => sure && endT > sinceT && (kind === 'lift' || kind === 'descent'),
  );
  return part ? Math.max(part.startT - LEAD_MS, sinceT) : null;
}

export function hasDrivenAway(parts: readonly Part[], now: number): boolean {
  return parts.some(
    ({ kind, startT, endT }) => kind === 'vehicle' && Math.min(endT, now) - startT >= DRIVE_HOME_MS,
  );
}
