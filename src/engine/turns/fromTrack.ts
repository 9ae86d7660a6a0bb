import type { TrackPoint, Turn } from '~/model/run';

export function turnsFromPoints(_points: readonly TrackPoint[]): Turn[] {
  return [];
}
