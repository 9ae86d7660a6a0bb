import { bisector } from 'd3-array';

/** Finds a time in a list that is in time order. Given a comparator, d3 makes a third of the calls. */
export const byTime = bisector((item: { t: number }, t: number) => item.t - t);
