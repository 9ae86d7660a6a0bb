// Before and after, like with like: on the same scales, and by the subscores that every run has.
import { mean } from 'd3-array';

import { total } from '~/engine/score/scoreCard';
import { isClearChange, type ScoreName } from '~/lib/days/noise';
import { type Run, SUBSCORES, type Subscores } from '~/model/run';

export const LEAST_RUNS = 2;

export interface Change {
  name: ScoreName;
  /** The rounded mean of each side. */
  before: number;
  after: number;
  /** From the rounded means, so that the row adds up as shown. `null` across a change of scales. */
  delta: number | null;
  clear: boolean;
}

export type Split = { by: 'ends' | 'thirds' } | { by: 'choice'; before: string; after: string };
export type Pairing = Record<'before' | 'after', Run[]>;

/** Oldest first. A glide to the lift has no score, and says nothing of technique. */
export function scoredRuns(runs: readonly Run[]): Run[] {
  return runs
    .filter(run => run.state === 'finished' && run.subscores !== null)
    .sort((a, b) => a.startedAt - b.startedAt);
}

/** The subscores that all these scored runs have, and each run's score by those alone. */
export function commonBasis(runs: readonly Run[]) {
  const has = (name: keyof Subscores) => (run: Run) => run.subscores![name] !== null;
  const names = SUBSCORES.filter(name => runs.every(has(name)));
  const leftOut = SUBSCORES.filter(name => !names.includes(name) && runs.some(has(name)));
  const without = Object.fromEntries(leftOut.map(name => [name, null]));
  return {
    names,
    leftOut,
    scoreOf: (run: Run) =>
      leftOut.length > 0 ? total({ ...run.subscores!, ...without }) : run.score!,
  };
}

/** How many runs make a third; `null` where that would be the first and the last again. */
export function thirdOf(runs: readonly Run[]): number | null {
  const third = Math.floor(runs.length / 3);
  return third > 1 ? third : null;
}

/** A run that was chosen and has gone since gives way to the first or the last. */
export function pairingOf(runs: readonly Run[], split: Split): Pairing {
  const count = (split.by === 'thirds' && thirdOf(runs)) || 1;
  const chosen = (side: keyof Pairing) =>
    runs.filter(({ id }) => split.by === 'choice' && id === split[side]);
  const [before, after] = [chosen('before'), chosen('after')];
  return {
    before: before.length > 0 ? before : runs.slice(0, count),
    after: after.length > 0 ? after : runs.slice(-count),
  };
}

/** Of scored runs, as many on each side. */
export function compareRuns({ before, after }: Pairing) {
  const all = [...before, ...after];
  const { names, leftOut, scoreOf } = commonBasis(all);
  const scalesDiffer = new Set(all.map(run => run.scoreVersion)).size > 1;
  const changes = (['score', ...names] as const).map((name): Change => {
    const meanOf = (runs: Run[]) =>
      Math.round(mean(runs, run => (name === 'score' ? scoreOf(run) : run.subscores![name]))!);
    const means = { before: meanOf(before), after: meanOf(after) };
    const delta = scalesDiffer ? null : means.after - means.before;
    return {
      name,
      ...means,
      delta,
      clear: delta !== null && isClearChange(name, delta, before.length),
    };
  });
  return { changes, leftOut, scalesDiffer };
}
