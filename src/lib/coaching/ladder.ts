import { median } from 'd3-array';

import type { Fault } from '~/engine/score/faults';
import { styleOf } from '~/engine/score/style';
import type { MeasuredTurn } from '~/model/run';
import { type Stage, STAGES } from '~/model/tip';

interface Rung {
  /** What is worth mending at this stage. */
  faults: readonly Fault[];
  /** What leads on when none of them shows: one step at a time, and no further than `upTo`. */
  next: { fault: Fault; upTo: number };
}

const SHAPE = ['runaway', 'zShaped', 'unfinished', 'weakLeft', 'weakRight'] as const;
const FLOW = ['traverses', 'unevenCadence'] as const;
const FINISH = ['lateEdging', 'noisyBody', 'behindBeat', 'aheadOfBeat'] as const;

export const LADDER: Record<Stage, Rung> = {
  snowplough: { faults: SHAPE, next: { fault: 'slowTurns', upTo: 2.5 } },
  ploughParallel: { faults: [...SHAPE, ...FLOW], next: { fault: 'wedge', upTo: 35 } },
  parallel: {
    faults: [...SHAPE, ...FLOW, ...FINISH, 'lowEdge'],
    next: { fault: 'skidding', upTo: 0.9 },
  },
  carving: {
    faults: ['runaway', 'weakLeft', 'weakRight', ...FLOW, ...FINISH, 'unsteadyEdge', 'skidding'],
    next: { fault: 'lowEdge', upTo: 65 },
  },
};

/** A ski that is still stemmed into the turn cannot be tipped much further than this. */
const STEMMED_EDGE_DEG = 24;

export const rungOf = (stage: Stage) => STAGES.indexOf(stage);

export function teaches(stage: Stage, fault: Fault): boolean {
  return LADDER[stage].faults.includes(fault) || LADDER[stage].next.fault === fault;
}

/** Whoever skis a snowplough, on whatever day, has no use for a cue about edges and lean. */
export function suits(fault: Fault, shown: Stage): boolean {
  const ploughing: Stage[] = ['snowplough', 'ploughParallel'];
  return !ploughing.includes(shown) || ploughing.some(stage => teaches(stage, fault));
}

/** The stage that these turns show. */
export function stageShown(turns: readonly MeasuredTurn[]): Stage | null {
  const style = styleOf(turns);
  if (style !== 'skidded') return style === 'carved' ? 'carving' : style;
  return median(turns, turn => turn.edgeAngleDeg)! < STEMMED_EDGE_DEG
    ? 'ploughParallel'
    : 'parallel';
}

/** The middle one, so that one good or one easy descent moves nobody. `standing` settles a tie. */
export function usualStage(shown: readonly Stage[], standing: Stage | null): Stage | null {
  const rungs = shown.map(rungOf).sort((a, b) => a - b);
  const [low, high] = [rungs[(rungs.length - 1) >> 1], rungs[rungs.length >> 1]];
  if (low === undefined) return standing;
  return STAGES[Math.min(high!, Math.max(low, standing ? rungOf(standing) : 0))]!;
}
