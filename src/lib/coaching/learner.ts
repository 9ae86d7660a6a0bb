// What the coach knows of one skier. It is plain data, is stored, and is never changed in place.
import type { Fault } from '~/engine/score/faults';
import { Habits, type Showing } from '~/engine/score/habits';
import type { Stage } from '~/model/tip';

/** The one thing to work on. */
export interface Focus {
  fault: Fault;
  target: number;
  /** From the last descent that could tell. */
  showing: Showing;
  /** How many descents it has been held for. */
  descents: number;
}

export interface Learner {
  /** The skier's own word, which overrules `shownStage`. */
  chosenStage: Stage | null;
  shownStage: Stage | null;
  /** The last few descents, oldest first, with the start of their first turn and the sums of their habits. */
  recent: { t: number; stage: Stage; sums: number[] }[];
  focus: Focus | null;
  /** Faults that have been skipped or mended, with the descents for which they still rest. */
  resting: Partial<Record<Fault, number>>;
  /** `basis` names the scales and subscores behind the score; only like is compared with like. */
  lastScore: { score: number; basis: string } | null;
  drillId: string | null;
  passedDrills: string[];
  /** How often each trigger has been worded, so that its wordings take turns across days. */
  worded: Record<string, number>;
}

export const NEWCOMER: Learner = {
  chosenStage: null,
  shownStage: null,
  recent: [],
  focus: null,
  resting: {},
  lastScore: null,
  drillId: null,
  passedDrills: [],
  worded: {},
};

/** Habits are judged over this many descents, as one is often an accident of its slope. */
const POOLED_DESCENTS = 3;

export function stageOf({ chosenStage, shownStage }: Learner): Stage | null {
  return chosenStage ?? shownStage;
}

/**
 * `earlier`, which is from a backup or could not be read before, with what was learned `since`. The
 * longer record decides stage and focus, and the skier's latest choices and results hold.
 */
export function joined(earlier: Learner, since: Learner): Learner {
  const longer = since.recent.length >= Math.max(1, earlier.recent.length) ? since : earlier;
  return {
    ...longer,
    chosenStage: since.chosenStage ?? longer.chosenStage,
    lastScore: since.lastScore ?? longer.lastScore,
    drillId: since.drillId ?? longer.drillId,
    passedDrills: [...new Set([...earlier.passedDrills, ...since.passedDrills])],
  };
}

export function recentHabits({ recent }: Learner): Habits {
  return recent
    .slice(-POOLED_DESCENTS)
    .reduce((all, { sums }) => all.plus(new Habits(sums)), new Habits());
}
