// How the focus is chosen, held and given up.
import { type Fault, FAULTS, isWeakSide, leadOver } from '~/engine/score/faults';
import { EVIDENT, Habits, type Showing } from '~/engine/score/habits';
import type { Stage } from '~/model/tip';
import { LADDER, rungOf, suits, teaches } from './ladder';
import { type Focus, type Learner, recentHabits, stageOf } from './learner';
import { tipsFor } from './tips';

/** A habit takes this many descents to change. After the most, it is time for something else. */
const HELD_DESCENTS = { least: 3, most: 8 };
/** A focus that has been skipped, mended or laboured does not come back for this many descents. */
const REST_DESCENTS = 6;

export type Headway = 'met' | 'better' | 'same' | 'worse';

export interface Grounds {
  /** The skier's, and the one that the latest descent showed. */
  stage: Stage;
  shown: Stage;
  pro: boolean;
  resting: Learner['resting'];
  /** The recent descents together, and the latest alone. */
  pooled: Habits;
  latest: Habits;
}

export function groundsOf(learner: Learner, pro: boolean): Grounds | null {
  const [stage, last] = [stageOf(learner), learner.recent.at(-1)];
  if (!stage || !last) return null;
  const { resting } = learner;
  const [pooled, latest] = [recentHabits(learner), new Habits(last.sums)];
  return { stage, shown: last.stage, pro, resting, pooled, latest };
}

const isOpen = (fault: Fault, { stage, shown, pro, resting }: Grounds) =>
  !resting[fault] && suits(fault, shown) && tipsFor(fault, stage, pro).length > 0;

/** The stage's worst fault that is beyond the noise, and that the latest descent has too. */
export function evidentFault(grounds: Grounds, errors = EVIDENT): Focus | null {
  for (const fault of grounds.pooled.faults(false, errors)) {
    const { target } = FAULTS[fault];
    const showing = grounds.latest.showing(fault);
    const persists = showing && leadOver(fault, showing.value, target) < 0;
    if (persists && LADDER[grounds.stage].faults.includes(fault) && isOpen(fault, grounds)) {
      return { fault, target, showing, descents: 0 };
    }
  }
  return null;
}

/** One step up from where the skier is. */
function nextStep(grounds: Grounds): Focus | null {
  const { fault, upTo } = LADDER[grounds.stage].next;
  const [usual, showing] = [grounds.pooled.showing(fault), grounds.latest.showing(fault)];
  if (!usual || !showing || !isOpen(fault, grounds)) return null;
  const best = leadOver(fault, usual.value, showing.value) > 0 ? usual : showing;
  const target = best.value + FAULTS[fault].target - FAULTS[fault].named;
  return leadOver(fault, target, upTo) > 0 ? null : { fault, target, showing, descents: 0 };
}

const faultOrStep = (grounds: Grounds) => evidentFault(grounds) ?? nextStep(grounds);

/** Where the record offers nothing, as for a skier who is outgrowing it, the latest descent decides. */
export function chooseFocus(grounds: Grounds): Focus | null {
  const { stage, shown, latest } = grounds;
  const higher = rungOf(shown) > rungOf(stage) ? shown : stage;
  return faultOrStep(grounds) ?? faultOrStep({ ...grounds, stage: higher, pooled: latest });
}

export function rested(resting: Learner['resting'], fault: Fault): Learner['resting'] {
  return { ...resting, [fault]: REST_DESCENTS };
}

/** Whether its last descent was past the target, though within the noise. */
export function isTouched({ fault, target, showing }: Focus): boolean {
  return leadOver(fault, showing.value, target) >= 0;
}

/** Past the target by more than its own error, or twice running. A side that has caught up is weak no longer. */
export function meets(focus: Focus, { value, error }: Showing): boolean {
  const { fault, target } = focus;
  const margin = isTouched(focus) ? 0 : error;
  return leadOver(fault, value, target) >= margin || (isWeakSide(fault) && value <= 0);
}

export function progressOf(focus: Focus, now: Showing): Headway {
  if (meets(focus, now)) return 'met';
  const gain = leadOver(focus.fault, now.value, focus.showing.value);
  if (Math.abs(gain) <= EVIDENT * Math.hypot(now.error, focus.showing.error)) return 'same';
  return gain > 0 ? 'better' : 'worse';
}

/** The focus for the next descent, given one that has not been met. */
export function heldOrChanged(focus: Focus, grounds: Grounds): Focus | null {
  const { fault, descents } = focus;
  if (descents < HELD_DESCENTS.least) return focus;
  const others = { ...grounds, resting: rested(grounds.resting, fault) };
  if (!teaches(grounds.stage, fault) || !grounds.pooled.showing(fault)) return chooseFocus(others);
  if (descents >= HELD_DESCENTS.most) return chooseFocus(others) ?? focus;
  // A step up waits while something is wrong.
  return (LADDER[grounds.stage].next.fault === fault && evidentFault(others)) || focus;
}
