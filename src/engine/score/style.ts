import { median } from 'd3-array';

import type { MeasuredTurn } from '~/model/run';

export function styleOf(
  turns: readonly MeasuredTurn[],
): 'snowplough' | 'skidded' | 'carved' | null {
  if (turns.length === 0) return null;
  if (median(turns, turn => turn.edgeAngleDeg)! < 16) return 'snowplough';
  return median(turns, turn => turn.quality)! < 60 ? 'skidded' : 'carved';
}
