import { greatest } from 'd3-array';
import { squareToSegment } from '~/util/geo';

/** A straight stretch, with the point that lies furthest from it. */
interface Leg {
  from: number;
  to: number;
  furthest: number;
  square: number;
}

/**
 * The indices of the points, after the first, that keep a way within `slack` of them all. The
 * worst leg is split first, so a way that needs more than `most` keeps those that matter most.
 */
export function cornersOf(
  xs: readonly number[],
  ys: readonly number[],
  slack: number,
  most: number,
): number[] {
  function legOf(from: number, to: number): Leg {
    const leg = { from, to, furthest: from, square: 0 };
    const [x, y] = [xs[from]!, ys[from]!];
    const [east, north] = [xs[to]! - x, ys[to]! - y];
    for (let i = from + 1; i < to; i++) {
      const square = squareToSegment(xs[i]! - x, ys[i]! - y, east, north);
      if (square <= leg.square) continue;
      leg.square = square;
      leg.furthest = i;
    }
    return leg;
  }

  const legs = [legOf(0, xs.length - 1)];
  while (legs.length < most) {
    const worst = greatest(legs, leg => leg.square)!;
    if (worst.square <= slack * slack) break;
    const { from, furthest, to } = worst;
    legs.splice(legs.indexOf(worst), 1, legOf(from, furthest), legOf(furthest, to));
  }
  return legs.map(leg => leg.to);
}
