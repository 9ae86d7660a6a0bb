import type { Descent, Run } from '~/model/run';

/** Release 1.0 scored whole runs, and kept neither a style nor the measurements behind a score. */
export const isScoredWhole = (run: Run) => run.score !== null && run.style === null;

/** Why there is no score, or the run does not count. */
export function caveatOf(run: Run, descent?: Descent) {
  const { state, mode, turnCount, descentCount, noScoreReason } = run;
  if (state === 'discarded') return mode === 'indoor' && turnCount > 0 ? 'lowerSlope' : 'uncounted';
  if (descentCount === 0) return 'noDescent';
  if (noScoreReason || descent?.score !== null) return noScoreReason;
  return isScoredWhole(run) ? 'olderRun' : 'noTurns';
}
