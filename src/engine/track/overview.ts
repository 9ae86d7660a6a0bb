import type { Descent, TrackOverview, TrackPoint } from '~/model/run';
import { downsample } from './downsample';
import { figuresOf } from './totals';

/** Less than this between two rides is only the way from one lift to the next. */
const MIN_DESCENT_M = 10;

export function overviewOf(points: readonly TrackPoint[]): TrackOverview {
  return { points: downsample(points), descents: descentsOf(points) };
}

function descentsOf(points: readonly TrackPoint[]): Descent[] {
  if (!points.some(p => p.phase === 'lift')) return [];
  const descents: Descent[] = [];
  for (let from = 0, to = 0; from < points.length; from = ++to) {
    while (to < points.length && points[to]!.phase !== 'lift') to++;
    if (to === from) continue;
    // The ride's last point is where the first step starts.
    const stretch = points.slice(Math.max(0, from - 1), to);
    const figures = figuresOf(stretch);
    const skied = stretch.filter(p => p.phase === 'skiing');
    if (figures.verticalM < MIN_DESCENT_M || !skied.length) continue;
    descents.push({ startT: skied[0]!.t, endT: skied[skied.length - 1]!.t, ...figures });
  }
  return descents;
}
