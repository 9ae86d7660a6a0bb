// What the files that list or number a run's descents have in common.
import { isDescent, middleOf, type Segment, type Turn } from '~/model/run';
import { byEnd } from '~/util/byTime';

/** Decimal places of a figure in CSV and GPX. */
export const FIGURE_DECIMALS = 3;

export interface Numbered {
  segment: Segment;
  /** `null` for any segment but a descent. */
  descent: number | null;
}

export function numbered(segments: readonly Segment[], first: number): Numbered[] {
  let next = first;
  return segments.map(segment => ({ segment, descent: isDescent(segment) ? next++ : null }));
}

/** Gives the number of the descent that holds a turn's middle. */
export function descentOfTurn(
  segments: readonly Segment[],
  first: number,
): (turn: Turn) => number | null {
  const descents = segments.filter(isDescent);
  return turn => {
    const middleT = middleOf(turn);
    const index = byEnd.left(descents, middleT);
    return index < descents.length && descents[index]!.startT <= middleT ? first + index : null;
  };
}
