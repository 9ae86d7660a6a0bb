import type { Run } from '~/model/run';

/** Release 1.0 scored whole runs, and kept neither a style nor the measurements behind a score. */
export const isScoredWhole = (run: Run) => run.score !== null && run.style === null;
