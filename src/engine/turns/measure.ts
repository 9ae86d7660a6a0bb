import type { TrackPoint, Turn } from '~/model/run';
import type { TurnShape } from './turnFinder';

export interface MeasuredTurn {
  turn: Turn;
}

export function measureTurn(
  { side, startT, endT, sweptDeg }: TurnShape,
  _points: readonly TrackPoint[],
  _bpm: number | null,
): MeasuredTurn | null {
  const quality = Math.min(100, Math.round(sweptDeg));
  return { turn: { side, startT, endT, edgeAngleDeg: 0, radiusM: null, quality } };
}
