import { bisector } from 'd3-array';

import type { TrackPoint, Turn } from '~/model/run';
import { byTime } from '~/util/byTime';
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

/** Collects the points and turns that a tally reads. */
export interface Detail {
  points: TrackPoint[];
  turns: Turn[];
}

/** The index of the first point at or after a time. */
export const firstFrom = byTime.left;

/** A turn belongs to the run in which its middle lies. */
function middleOf({ shape }: Swing): number {
  return (shape.startT + shape.endT) / 2;
}

const firstSwingFrom = bisector(middleOf).left;

/** The figures and score of a trail from some time on, added up as far as it has been read. */
export class Tally {
  totals = new Totals();
  card = new ScoreCard();
  pointCount = 0;
  turnCount = 0;
  lastPoint: TrackPoint | null = null;
  /** Indices into the trail; 0 until something has been read. */
  nextPoint = 0;
  nextSwing = 0;

  constructor(
    private readonly trail: Trail,
    private readonly startT: number,
  ) {}

  /** The track replaces a point that it revises, and with it every later one. */
  get outdated(): boolean {
    return (
      this.lastPoint !== null && this.lastPoint !== this.trail.track.points[this.nextPoint - 1]
    );
  }

  /** Reads on up to `endT`, but no more than `limit` points. */
  readPoints(endT: number, into: Detail, limit = Infinity): this {
    const { points } = this.trail.track;
    let i = this.nextPoint || firstFrom(points, this.startT);
    const end = Math.min(points.length, i + limit);
    for (; i < end && points[i]!.t <= endT; this.nextPoint = ++i) {
      this.lastPoint = points[i]!;
      this.totals.add(this.lastPoint);
      into.points[this.pointCount++] = this.lastPoint;
    }
    return this;
  }

  /** Reads on over the turns whose middle, or whose end, has come by `endT`. */
  readTurns(by: 'middle' | 'end', endT: number, into: Detail): this {
    const { swings, track } = this.trail;
    let i = this.nextSwing || firstSwingFrom(swings, this.startT);
    for (; i < swings.length; this.nextSwing = ++i) {
      const swing = swings[i]!;
      if ((by === 'end' ? swing.shape.endT : middleOf(swing)) > endT) break;
      const measured = measureTurn(swing.shape, track.points, swing.bpm);
      if (!measured) continue;
      this.card.add(measured);
      into.turns[this.turnCount++] = measured.turn;
    }
    return this;
  }

  clone(): Tally {
    const parts = { totals: this.totals.clone(), card: this.card.clone() };
    return Object.assign(Object.create(Tally.prototype) as Tally, this, parts);
  }
}
