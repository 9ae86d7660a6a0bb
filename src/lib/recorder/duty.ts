import type { Facility } from '~/model/facility';
import { HOUR_MS } from '~/util/time';

/** Watching and waiting end by themselves after this long. */
export const MAX_WATCH_MS = 8 * HOUR_MS;

/** What a press of Start asks for. */
export interface RunPlan {
  /** The hall, indoors; `null` outdoors. */
  facility: Facility | null;
  sessionId: string | null;
}

/** What the recorder has been asked to go on with, and takes up again after a kill. */
export interface Duty {
  /** For the runs that start by themselves. `null` when it only watches. */
  plan: RunPlan | null;
  /** "Fall detection only" is switched on, and outlasts the Stop of a run. */
  watchAsked: boolean;
  untilT: number;
}

/** For a skier who was watched at `t`, when no more than that is known. */
export function watchFrom(t: number): Duty {
  return { plan: null, watchAsked: true, untilT: t + MAX_WATCH_MS };
}
