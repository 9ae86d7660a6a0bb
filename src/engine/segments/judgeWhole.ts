import { bisector } from 'd3-array';
import type { Steps } from '~/engine/steps';
import type { SegmentKind } from '~/model/run';
import { settleDoubts } from './context';
import type { Reading } from './gauge';
import { type Part, partsOf } from './parts';
import { type Piece, piecesOf, type Sources } from './pieces';

/** Cuts, and climbs, between pauses. Few real days have more. */
const BATCH = 512;

const byFrom = bisector(({ from }: { from: Reading }, t: number) => from.t - t);

/** The parts of a track that is known whole, however many pieces it has. */
export function* judgeWhole(sources: Sources, first: Reading, last: Reading): Steps<Part[]> {
  const parts: Part[] = [];
  let waiting: Piece[] = [];
  let before: SegmentKind | null = null;
  for (let from = first; ;) {
    const cut = Math.max(0, byFrom.left(sources.cuts, from.t) - 1);
    const climb = byFrom.left(sources.climbs, from.t);
    const cuts = sources.cuts.slice(cut, cut + BATCH);
    let to = [sources.cuts[cut + BATCH], sources.climbs[climb + BATCH]].reduce(
      (end, next) => (next && next.from.t < end.t ? next.from : end),
      last,
    );
    const climbs = sources.climbs.slice(climb, byFrom.left(sources.climbs, to.t));
    for (const { to: top } of climbs) if (top.t > to.t) to = top;

    const done = to === last;
    const batch = piecesOf({ ...sources, cuts, climbs }, from, to, done ? to.t + 1 : to.t);
    const pieces = waiting.concat(batch);
    // What follows the last sure piece is judged with the next one, if there is any.
    const sureCount = done ? 0 : pieces.findLastIndex(piece => piece.sure) + 1;
    waiting = pieces.splice(sureCount || pieces.length);
    settleDoubts(pieces, before, false);
    partsOf(pieces, parts);
    if (done) break;
    if (sureCount > 0) before = pieces.at(-1)!.kind;
    from = to;
    yield (to.t - first.t) / (last.t - first.t);
  }
  parts.at(-1)!.endT = Infinity;
  return parts;
}
