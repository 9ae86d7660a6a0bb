import { mean } from 'd3-array';

import { SUBSCORES, type Run, type SubscoreName } from '~/model/run';

const MIN_RUNS = 2;

interface ComparisonRow {
  name: 'score' | SubscoreName;
  /** The rounded mean of that side's runs that have this figure; `null` when none has. */
  before: number | null;
  after: number | null;
  /** From the rounded means, so that the row adds up as shown. */
  delta: number | null;
}

interface Comparison {
  runsEachSide: number;
  /** The runs were scored on different scales, so no row has a `delta`. */
  scalesDiffer: boolean;
  rows: ComparisonRow[];
}

function meanOf(runs: readonly Run[], name: ComparisonRow['name']): number | null {
  const value = mean(runs, run => (name === 'score' ? run.score : run.subscores?.[name]));
  return value === undefined ? null : Math.round(value);
}

/**
 * A lesson's first finished run against its last, or its first third against its last third.
 * `null` with fewer than two.
 */
export function compareRuns(runs: readonly Run[], split: 'ends' | 'thirds'): Comparison | null {
  const finished = runs
    .filter(run => run.state === 'finished')
    .sort((a, b) => a.startedAt - b.startedAt);
  if (finished.length < MIN_RUNS) return null;

  const runsEachSide = split === 'ends' ? 1 : Math.max(1, Math.floor(finished.length / 3));
  const [first, last] = [finished.slice(0, runsEachSide), finished.slice(-runsEachSide)];
  const scalesDiffer = new Set([...first, ...last].flatMap(run => run.scoreVersion ?? [])).size > 1;
  const rows = (['score', ...SUBSCORES] as const).map(name => {
    const [before, after] = [meanOf(first, name), meanOf(last, name)];
    const delta = scalesDiffer || before === null || after === null ? null : after - before;
    return { name, before, after, delta };
  });
  return { runsEachSide, scalesDiffer, rows };
}
