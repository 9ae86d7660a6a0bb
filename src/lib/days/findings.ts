// What a skier should take from a series of figures, where they say anything.
import { greatest, group, mean } from 'd3-array';

import { FAULTS } from '~/engine/score/faults';
import type { BySide, DescentRef, PisteVisit } from '~/model/day';
import { basisOf, type Scoring } from '~/model/run';

import { isClearChange } from './noise';
import { holds } from './stretch';
import { sidesFrom, sumsBehind } from './totals';

const LEAST_A_THIRD = 2;
const LEAST_TURNS_A_SIDE = 4;

/** The first third of a day's scores against the last. `null` with too few on the same basis. */
export function fatigue(descents: Scoring[]) {
  const scored = descents.filter(({ score }) => score !== null);
  const alike = greatest(group(scored, basisOf).values(), all => all.length) ?? [];
  const count = Math.floor(alike.length / 3);
  if (count < LEAST_A_THIRD) return null;
  const meanOf = (part: Scoring[]) => Math.round(mean(part, ({ score }) => score)!);
  const [first, last] = [meanOf(alike.slice(0, count)), meanOf(alike.slice(-count))];
  const clear = isClearChange('score', last - first, count);
  const trend = !clear ? 'held' : last < first ? 'faded' : 'rose';
  return { count, first, last, trend } as const;
}

/** The side with less edge, by the lead at which the coach would name it. */
export function weakerSide({ left, right }: BySide) {
  const enough = Math.min(left.count, right.count) >= LEAST_TURNS_A_SIDE;
  if (!enough || left.edgeAngleDeg === null || right.edgeAngleDeg === null) return null;
  // As the screen shows them, so that the sentence agrees with the table under it.
  const leadDeg = Math.round(right.edgeAngleDeg) - Math.round(left.edgeAngleDeg);
  const side = Math.abs(leadDeg) < FAULTS.weakLeft.named ? 'even' : leadDeg > 0 ? 'left' : 'right';
  return { side, degrees: Math.abs(leadDeg) } as const;
}

/** The sides of several days, each weighing as much as it has turns. */
export const pooledSides = (all: BySide[]): BySide => sidesFrom(all.map(sumsBehind));

/** Which time on its piste a descent is, and the best that another scored on the same scales. */
export function standingOn(visits: PisteVisit[], { runId, t }: DescentRef) {
  const index = visits.findIndex(visit => visit.runId === runId && holds(visit, t));
  const own = visits[index];
  if (!own) return null;
  const rivals = visits.filter(
    visit => visit !== own && visit.score !== null && visit.scoreVersion === own.scoreVersion,
  );
  const rival = greatest(rivals, visit => visit.score!) ?? null;
  return { own, nth: index + 1, rival, best: rival !== null && own.score! >= rival.score! };
}
