// How each kind of line is drawn. Patterns and widths differ too, so colour never stands alone.
import type { Phase, SegmentKind } from '~/model/run';
import type { Colors } from '~/util/theme';

/** The ways of getting about that are not skiing. Each has a colour of its name. */
export const PASSAGES = ['lift', 'walk', 'vehicle'] as const;
export type Passage = (typeof PASSAGES)[number];

export const SEGMENT_LOOKS = {
  descent: { icon: 'trending-down', color: 'accent' },
  lift: { icon: 'trending-up', color: 'lift' },
  walk: { icon: 'walk', color: 'walk' },
  vehicle: { icon: 'bus', color: 'vehicle' },
  stop: { icon: 'man', color: 'muted' },
} as const;

const PHASE_LOOKS = {
  skiing: { color: 'accent', strokeWidth: 2.5 },
  stopped: { color: 'muted', strokeWidth: 1 },
  lift: { color: 'lift', strokeWidth: 1.5, strokeDasharray: '3 5' },
  walk: { color: 'walk', strokeWidth: 3, strokeDasharray: '0.1 5' },
  vehicle: { color: 'vehicle', strokeWidth: 1.5, strokeDasharray: '9 4 0.1 4' },
} as const;

export function phaseLook(phase: Phase, colors: Colors) {
  const { color, ...pattern } = PHASE_LOOKS[phase];
  return { stroke: colors[color], ...pattern };
}

export function isPassage(kind: Phase | SegmentKind): kind is Passage {
  return PASSAGES.some(passage => passage === kind);
}

/** From best to worst, each with a colour of its name. The worse a turn, the wider its line. */
export const GRADES = [
  { name: 'good', least: 75, strokeWidth: 3 },
  { name: 'fair', least: 50, strokeWidth: 5.5 },
  { name: 'weak', least: 0, strokeWidth: 8 },
] as const;

export const gradeOf = (quality: number) => GRADES.find(({ least }) => quality >= least)!;
