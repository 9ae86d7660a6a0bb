import { bisector } from 'd3-array';

import type { TrackPoint, Turn } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { ScoreCard } from './score/scoreCard';
import { Totals } from './track/totals';
import { measureTurn } from './turns/measure';
import type { TurnShape } from './turns/turnFinder';

/** A turn as the motion sensors saw it, before the track has had its say. */
export interface Swing {
  shape: TurnShape;
  /** The music's tempo at the time. */
  bpm: number | null;
}

/** What a recording has gathered so far, in time order. */
export interface Trail {
  readonly track: { readonly points: readonly TrackPoint[]; readonly settled: number };
  readonly swings: readonly Swing[];
}

/** A turn is measured on the points up to this long after it. */
const TURN_REACH_MS = 10 * SECOND_MS;

/** The index of the first point at or after a time. */
export const firstFrom = bisector((point: TrackPoint) => point.t).left;
const byMiddle = bisector(middleOf);

function middleOf({ shape }: Swing): number {
  return (shape.startT + shape.endT) / 2;
}

/** The figures and score of a trail from some time on, added up as far as it has been read. */
export class Tally {
  totals = new Totals();
  card = new ScoreCard();
  turnCount = 0;
  private nextPoint = 0;
  private nextSwing = 0;

  constructor(
    private readonly trail: Trail,
    readonly startT: number,
  ) {}

  /** Reads on over what can no longer change. */
  readSettled(into?: Detail): this {
    const { points, settled } = this.trail.track;
    const settledT = points[settled - 1]?.t ?? -Infinity;
    this.readPoints(settledT, into);
    this.readSwings(swing => swing.shape.endT + TURN_REACH_MS <= settledT, into);
    return this;
  }

  /** Reads on to `endT` as things stand. A turn belongs where its middle is. */
  readTo(endT: number, into?: Detail): this {
    this.readPoints(endT, into);
    this.readSwings(swing => middleOf(swing) <= endT, into);
    return this;
  }

  clone(): Tally {
    const copy = new Tally(this.trail, this.startT);
    copy.totals = this.totals.clone();
    copy.card = this.card.clone();
    copy.turnCount = this.turnCount;
    copy.nextPoint = this.nextPoint;
    copy.nextSwing = this.nextSwing;
    return copy;
  }

  private readPoints(endT: number, into?: Detail): void {
    const { points } = this.trail.track;
    let i = this.nextPoint || firstFrom(points, this.startT);
    for (; i < points.length && points[i]!.t <= endT; this.nextPoint = ++i) {
      this.totals.add(points[i]!);
      into?.points.push({ ...points[i]! });
    }
  }

  private readSwings(wanted: (swing: Swing) => boolean, into?: Detail): void {
    const { swings, track } = this.trail;
    let i = this.nextSwing || byMiddle.left(swings, this.startT);
    for (; i < swings.length && wanted(swings[i]!); this.nextSwing = ++i) {
      const measured = measureTurn(swings[i]!.shape, track.points, swings[i]!.bpm);
      if (!measured) continue;
      this.card.add(measured);
      this.turnCount++;
      into?.turns.push(measured.turn);
    }
  }
}

/** Collects the points and turns that a tally reads. */
export interface Detail {
  points: TrackPoint[];
  turns: Turn[];
}
