import type { TrackOverview, TrackPoint } from '~/model/run';

export function overviewOf(points: readonly TrackPoint[]): TrackOverview {
  const every = Math.ceil(points.length / 400);
  return { points: points.filter((_, i) => i % every === 0), descents: [] };
}
