import { downsample } from '~/engine/track/downsample';
import type { RunRecord } from '~/model/run';

import type { RunOverview } from './types';

export function overviewOf({ turns, corrected, ...record }: RunRecord): RunOverview {
  const points = downsample(record.points);
  // Thinning keeps only the longest gaps, and no line may cross a hole.
  for (const { lost, endT } of record.holes ?? []) {
    if (lost !== 'points') continue;
    const next = points.find(({ t }) => t >= endT);
    const nextPlaced = points.find(({ t, lat }) => t >= endT && lat !== null);
    for (const point of [next, nextPlaced]) if (point) point.afterGap = true;
  }
  return { ...record, points, corrections: corrected?.corrections.length ?? 0 };
}
