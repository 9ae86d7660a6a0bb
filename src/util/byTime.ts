import { bisector } from 'd3-array';

/** Finds a time in a list that is in time order. Given a comparator, d3 makes a third of the calls. */
export const byTime = bisector((item: { t: number }, t: number) => item.t - t);

/** The same for segments or turns, by their ends. */
export const byEnd = bisector((span: { endT: number }) => span.endT);

/** How many items are at or before `t`. A recording asks each second, about its last one or two. */
export function countUntil(items: readonly { t: number }[], t: number): number {
  const count = items.length;
  if (count < 2 || items[count - 2]!.t > t) return byTime.right(items, t);
  return items[count - 1]!.t > t ? count - 1 : count;
}
