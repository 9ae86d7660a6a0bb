import type { Fault } from '~/engine/score/faults';
import type { Sign, Signs } from '~/engine/score/signs';
import { gives } from '~/lib/tiers';
import type { MeasuredTurn } from '~/model/run';
import type { Level, Stage, Wording } from '~/model/tip';
import bundled from '../../../assets/drills.json';
import { rungOf } from './ladder';
import { type Learner, stageOf } from './learner';

/** What a good turn keeps to. */
export interface Bound {
  sign: Sign;
  min?: number;
  max?: number;
}

/** The track that a drill's picture shows. */
export interface Drawing {
  turns: number;
  /** From 0, the fall line, to 1, right across the slope. */
  width: number;
  /** The part of each turn to attend to. */
  marked: 'start' | 'middle' | 'end' | 'change' | 'whole';
  skis: 'wedge' | 'closing' | 'parallel';
}

export interface Drill {
  id: string;
  stage: Stage;
  level: Level;
  /** The focuses that suggest it. */
  mends: Fault[];
  terrain: 'nursery' | 'easy' | 'moderate';
  good: Bound[];
  /** One descent must hold this many good turns, and they must be `PASS_SHARE` of its turns. */
  turns: number;
  drawing: Drawing;
  name: Wording;
  purpose: Wording;
  how: Wording;
}

/** In the order of the ladder. */
export const DRILLS = bundled as readonly Drill[];
export const PASS_SHARE = 0.7;

export function findDrill(id: string | null): Drill | null {
  return DRILLS.find(drill => drill.id === id) ?? null;
}

/** The hardest for this fault that the stage has reached. */
export function drillFor(fault: Fault, stage: Stage, pro: boolean): Drill | null {
  const suits = (drill: Drill) =>
    drill.mends.includes(fault) && gives(pro, drill) && rungOf(drill.stage) <= rungOf(stage);
  return DRILLS.filter(suits).at(-1) ?? null;
}

export function drillForFocus(learner: Learner, pro: boolean): Drill | null {
  const { focus } = learner;
  return focus && drillFor(focus.fault, stageOf(learner) ?? 'snowplough', pro);
}

/** The chosen drill, unless it goes by a speed that these turns lack, as in a hall. It then waits. */
export function drillOn({ drillId }: Learner, turns: readonly MeasuredTurn[]): Drill | null {
  const drill = findDrill(drillId);
  const needsSpeed = drill?.good.some(({ sign }) => sign === 'gain');
  return needsSpeed && turns.every(turn => turn.radiusM === null) ? null : drill;
}

/** One descent's go at a drill. */
export interface Attempt {
  drill: Drill;
  good: number;
  /** The turns that could be judged. */
  turns: number;
}

/** The attempt after one more turn; the same when that turn cannot show what the drill asks. */
export function withTurn(attempt: Attempt, signs: Signs): Attempt {
  const { drill } = attempt;
  if (drill.good.some(({ sign }) => signs[sign] === null)) return attempt;
  const good = drill.good.every(
    ({ sign, min = -Infinity, max = Infinity }) => signs[sign]! >= min && signs[sign]! <= max,
  );
  return { drill, good: attempt.good + Number(good), turns: attempt.turns + 1 };
}

export function passes({ drill, good, turns }: Attempt): boolean {
  return good >= drill.turns && good >= PASS_SHARE * turns;
}
