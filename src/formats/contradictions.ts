// What a schema cannot see. Each check gives the field that is at odds with the rest, or `null`.
// The lists of a run with holes must be in order, but need not cover it or add up.
import { sum } from 'd3-array';

import { CorrectionError, correctParts } from '~/engine/run/correctParts';
import type { FirstReleaseRecord } from '~/model/firstRelease';
import { isDescent, type RunRecord } from '~/model/run';
import type { BackedUpSession } from '~/model/session';

const SUMMED = ['distanceM', 'verticalM', 'movingS', 'turnCount'] as const;
const UNCORRECTED = ['id', 'mode', 'sessionId', 'state', 'utcOffsetMin', 'fallCount'] as const;
/** Fractions add up a little differently in another order. */
const SUM_TOLERANCE = 1e-9;

export function contradiction(
  { run, points, turns, falls, holes }: FirstReleaseRecord & Pick<RunRecord, 'holes'>,
  session: BackedUpSession | null,
): string | null {
  if (run.endedAt !== null && run.endedAt < run.startedAt) return 'run.endedAt';
  if (points.some((point, i) => i > 0 && point.t < points[i - 1]!.t)) return 'run.points';
  if (turns.some((turn, i) => i > 0 && turn.startT < turns[i - 1]!.startT)) return 'run.turns';
  if (holes?.some(hole => hole.endT < hole.startT)) return 'run.holes';
  if (!holes && run.turnCount !== turns.length) return 'run.turnCount';
  if (run.fallCount !== falls.length) return 'run.fallCount';
  if (session && session.id !== run.sessionId) return 'run.sessionId';
  return null;
}

/** Whether the original is this run's, and its corrections could be made again. */
export function correctionContradiction(
  { run, holes }: RunRecord,
  { original, corrections }: NonNullable<RunRecord['corrected']>,
): string | null {
  const differs = UNCORRECTED.find(name => original.run[name] !== run[name]);
  if (differs) return `corrected.original.${differs}`;
  if (original.holes) return holes ? null : 'corrected.original.holes';
  try {
    const { parts } = correctParts(original.segments, corrections);
    if (parts[0]!.startT === run.startedAt && parts.at(-1)!.endT === run.endedAt) return null;
  } catch (error) {
    if (!(error instanceof CorrectionError)) throw error;
  }
  return 'corrected.corrections';
}

export function segmentContradiction({ run, segments, holes }: RunRecord): string | null {
  let coveredT = run.startedAt;
  for (const [i, { startT, endT }] of segments.entries()) {
    if (holes ? startT < coveredT : startT !== coveredT) return `run.segments.${i}.startT`;
    if (endT < startT) return `run.segments.${i}.endT`;
    coveredT = endT;
  }
  if (holes) return null;
  if (run.endedAt !== null && coveredT !== run.endedAt) return 'run.segments';

  const descents = segments.filter(isDescent);
  if (run.descentCount !== descents.length) return 'run.descentCount';
  const off = SUMMED.find(
    name =>
      Math.abs(sum(descents, descent => descent[name]) - run[name]) > SUM_TOLERANCE * run[name],
  );
  return off ? `run.${off}` : null;
}
