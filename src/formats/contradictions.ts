// What a schema cannot see. Each check gives the field that is at odds with the rest, or `null`.
// The lists of a run with holes must be in order, but need not cover it or add up.
import { sum } from 'd3-array';

import type { FirstReleaseRecord } from '~/model/firstRelease';
import { isDescent, type RunRecord } from '~/model/run';
import type { Session } from '~/model/session';

const SUMMED = ['distanceM', 'verticalM', 'movingS', 'turnCount'] as const;
/** Fractions add up a little differently in another order. */
const SUM_TOLERANCE = 1e-9;

export function contradiction(
  { run, points, turns, falls, holes }: FirstReleaseRecord & Pick<RunRecord, 'holes'>,
  session: Session | null,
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
