// Settles the pieces that their own evidence left in doubt, by the sure ones on either side.
import type { SegmentKind } from '~/model/run';
import { MINUTE_MS } from '~/util/time';
import type { Evidence } from './evidence';
import type { Piece } from './pieces';
import {
  CLEAR_DROP_M,
  isAtWalkingPace,
  isDownhill,
  isSteep,
  POWERED_M,
  poweredM,
  SERIES_TURNS,
  SURE_S,
} from './verdicts';

/** After a halt this long the skis may be off. */
export const REST_MS = 3 * MINUTE_MS;
/** Less than this, with no turn and no slope, is a shuffle to the next lift or a stray position. */
const SHUFFLE_M = 100;
/** A skier who has just pushed off has not shown a slope or a turn yet. */
const PUSH_OFF_S = 45;

/** A row of doubtful pieces, with what it adds up to and what is sure on either side. */
interface Row {
  before: SegmentKind | null;
  after: SegmentKind | null;
  metres: number;
  dropM: number;
  turns: number;
  downhill: boolean;
  /** Any of them set off from rest. */
  boarded: boolean;
  /** How much longer the body was carried than it was not. */
  carriedS: number;
  driven: boolean;
}

/**
 * `before` is the last sure kind ahead of the pieces. `open` says that the last is still going on.
 * Changes the pieces in place.
 */
export function settleDoubts(pieces: Piece[], before: SegmentKind | null, open: boolean): void {
  spreadVehicles(pieces, before === 'vehicle');
  spreadVehicles([...pieces].reverse(), false);
  let first = 0;
  for (let i = 0; i <= pieces.length; i++) {
    const piece = pieces[i];
    if (piece && before === 'lift' && glidesBlind(piece)) piece.sure = true;
    if (piece && !isLandmark(piece)) continue;
    const after = piece?.kind ?? null;
    if (i > first) settleRow(pieces.slice(first, i), before, after, open && !piece);
    before = after;
    first = i + 1;
  }
}

/** A road's hill passes for a gentle lift, but nobody gets from a car onto one without a walk or a wait. */
function spreadVehicles(pieces: readonly Piece[], inVehicle: boolean): void {
  for (const piece of pieces) {
    if (inVehicle && piece.kind === 'lift' && !isSteep(piece.evidence!)) piece.kind = 'vehicle';
    if (isLandmark(piece)) inVehicle = piece.kind === 'vehicle';
  }
}

/** Where no height can show the way down from a lift, the pace has to. */
function glidesBlind({ kind, evidence }: Piece): boolean {
  if (kind !== 'descent' || !Number.isNaN(evidence!.dropM)) return false;
  return evidence!.metres >= SHUFFLE_M && !evidence!.calm && !isAtWalkingPace(evidence!);
}

/** A piece that its neighbours can be judged by. Steps or a rest are one without ending a descent. */
function isLandmark({ kind, sure, startT, endT, evidence }: Piece): boolean {
  if (kind === 'stop') return endT - startT >= REST_MS;
  return sure || (kind === 'walk' && evidence!.onFoot);
}

function settleRow(
  pieces: Piece[],
  before: Row['before'],
  after: Row['after'],
  open: boolean,
): void {
  const moves = pieces.filter(piece => piece.kind !== 'stop');
  const row: Row = {
    before,
    after,
    metres: 0,
    dropM: 0,
    turns: 0,
    downhill: false,
    boarded: false,
    carriedS: 0,
    driven: false,
  };
  let missingDropM = 0;
  for (const { evidence, kind } of moves) {
    const e = evidence!;
    row.metres += e.metres || 0;
    row.dropM += e.dropM || 0;
    row.turns += kind === 'descent' ? e.turns : 0;
    row.boarded ||= e.fromRest;
    row.downhill ||= isDownhill(e);
    if (kind !== 'walk') missingDropM += poweredM(e);
    if (kind === 'vehicle') row.carriedS += e.seconds;
    else if (kind === 'descent' && !e.calm) row.carriedS -= e.seconds;
  }
  // Traffic cuts a drive into legs that prove nothing singly.
  row.driven = missingDropM > POWERED_M || row.carriedS >= SURE_S.indirect;
  for (const piece of moves) {
    const e = piece.evidence!;
    const pushingOff = open && piece === pieces.at(-1) && e.seconds < PUSH_OFF_S;
    piece.kind = kindIn(row, piece.kind, e, pushingOff);
    if (piece.kind === 'vehicle') piece.sure = row.driven;
    if (piece.kind === 'descent') piece.sure = e.dropM >= CLEAR_DROP_M;
  }
}

function kindIn(row: Row, kind: SegmentKind, e: Evidence, pushingOff: boolean): SegmentKind {
  const { before, after } = row;
  const onSnow = (side: Row['before']) => side === 'lift' || side === 'descent';
  const downhill = isDownhill(e);
  if (kind === 'descent' && e.calm && row.carriedS >= SURE_S.direct) return 'vehicle';
  // What has gone up by lift skis down, and so does what leads to one.
  if (downhill && (kind === 'descent' || kind === 'walk') && (onSnow(before) || onSnow(after)))
    return 'descent';
  // A cat track, or a first gentle turn, can be smooth enough to pass for a ride.
  const beside = before === 'descent' || after === 'descent';
  if ((downhill || e.turns > 0) && kind === 'vehicle' && beside && !row.driven) return 'descent';
  if (kind === 'walk') {
    // Without steps to show for it, a slow stretch beside a descent is shuffled on skis.
    const onSkis = (onSnow(before) && onSnow(after)) || row.metres < SHUFFLE_M;
    return beside && onSkis && !e.onFoot ? 'descent' : kind;
  }
  if (before === 'vehicle' || after === 'vehicle' || row.driven) return 'vehicle';
  // A ride must have been boarded. A recording that begins on the move has only the default.
  if (kind !== 'descent') {
    if (!row.boarded && before === null && after === null) return 'descent';
    return before === 'lift' || after === 'lift' ? 'lift' : kind;
  }
  if (row.downhill || pushingOff || beside) return kind;
  if (row.turns >= SERIES_TURNS && (row.metres > 0 || row.dropM >= e.noiseM)) return kind;
  if (before === 'lift' && e.dropM >= e.noiseM / 3 && !isAtWalkingPace(e)) return kind;
  if (row.metres < SHUFFLE_M && row.turns === 0 && (before || after)) return 'stop';
  // With the skis off, and no slope to set them going.
  const level = !Number.isNaN(e.dropM) && before !== null && !onSnow(before);
  if (!level || (e.lively && row.metres >= SHUFFLE_M)) return kind;
  return isAtWalkingPace(e) || e.lively || e.metres < SHUFFLE_M ? 'walk' : 'vehicle';
}
