import type { Phase, SegmentKind } from '~/model/run';

/** The ways of getting about that are not skiing. Each has a colour of its name. */
export const PASSAGES = ['lift', 'walk', 'vehicle'] as const;
export type Passage = (typeof PASSAGES)[number];

/** Dashes, dots and a thin line, so that colour is not all that tells them apart. */
export const PASSAGE_LOOKS = {
  lift: { strokeWidth: 2, strokeDasharray: '4 6' },
  walk: { strokeWidth: 3, strokeDasharray: '0.1 5' },
  vehicle: { strokeWidth: 1.5 },
};

export function isPassage(kind: Phase | SegmentKind): kind is Passage {
  return PASSAGES.some(passage => passage === kind);
}
