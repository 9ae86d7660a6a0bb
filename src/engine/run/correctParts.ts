// What corrections make of a run's time, before any of it is measured.
import { type Part, partsOf } from '~/engine/segments/parts';
import type { Correction, Segment } from '~/model/run';

const REFUSALS = {
  damaged: 'A damaged run cannot be corrected.',
  recording: 'A run cannot be corrected while it is being recorded.',
  outside: 'The correction is not within the run.',
  nothingLeft: 'The correction would leave nothing of the run.',
  nothingToUndo: 'The run has no correction to undo.',
};

export class CorrectionError extends Error {
  override readonly name = 'CorrectionError';

  constructor(readonly reason: keyof typeof REFUSALS) {
    super(REFUSALS[reason]);
  }
}

export type Span = Pick<Part, 'startT' | 'endT'>;

/** Of a segment as it was recorded, or else `declared` by the skier. */
interface Piece extends Part {
  declared: boolean;
}

const clipped = (pieces: readonly Piece[], fromT: number, toT: number): Piece[] =>
  pieces
    .filter(({ startT, endT }) => endT > fromT && startT < toT)
    .map(p => ({ ...p, startT: Math.max(p.startT, fromT), endT: Math.min(p.endT, toT) }));

function piecesAfter(pieces: readonly Piece[], correction: Correction): Piece[] {
  const { startT, endT } = correction;
  const [first, last] = [pieces[0], pieces.at(-1)];
  const within = first && last && startT >= first.startT && endT <= last.endT;
  if (!within) throw new CorrectionError('outside');
  if (correction.type === 'trim') {
    if (endT <= startT) throw new CorrectionError('nothingLeft');
    return clipped(pieces, startT, endT);
  }
  if (endT <= startT) throw new CorrectionError('outside');
  return [
    ...clipped(pieces, -Infinity, startT),
    { kind: correction.kind, startT, endT, sure: true, declared: true },
    ...clipped(pieces, endT, Infinity),
  ];
}

/** Pieces join as the segmenter's do, but two that it kept apart need a correction between them. */
function joined(pieces: readonly Piece[]): Part[] {
  const chains: Piece[][] = [[]];
  let linked = true;
  for (const piece of pieces) {
    const recorded = !piece.declared && piece.kind !== 'stop';
    if (recorded && !linked) chains.push([]);
    chains.at(-1)!.push(piece);
    linked = piece.declared || (linked && !recorded);
  }
  return chains.flatMap(chain => partsOf(chain));
}

/** `halts` are the declared stops that lie within a descent. Throws for a correction that cannot be. */
export function correctParts(segments: readonly Segment[], corrections: readonly Correction[]) {
  const pieces = corrections.reduce<Piece[]>(
    piecesAfter,
    segments.map(({ kind, startT, endT }) => ({ kind, startT, endT, sure: true, declared: false })),
  );
  const parts = joined(pieces);
  const inDescent = ({ startT, endT }: Span) =>
    parts.some(part => part.kind === 'descent' && part.startT <= startT && endT <= part.endT);
  const halts: Span[] = pieces.filter(p => p.declared && p.kind === 'stop' && inDescent(p));
  return { parts, halts };
}
