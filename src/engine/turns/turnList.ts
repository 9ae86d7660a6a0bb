import type { Point } from '~/engine/track/pointMaker';
import type { MeasuredTurn } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { POINT_REACH_MS } from './around';
import { measureTurn } from './measure';
import { Pocket, type Skis } from './pocket';
import type { TurnShape } from './shape';

/** A turn waits no longer than this for the points that cover it. */
const PATIENCE_MS = 3 * SECOND_MS;

/** The turns that the track bears out. Each is measured again when its points are revised. */
export class TurnList {
  /** A turn that is revised is replaced, and so is every later one. */
  readonly turns: MeasuredTurn[] = [];
  private shapes: { shape: TurnShape; skis: Skis; bpm: number | null }[] = [];
  private readonly pocket = new Pocket();
  /** How many shapes have been measured, and the end of the last that has been announced. */
  private measured = 0;
  private announcedT = -Infinity;

  constructor(private readonly points: readonly Point[]) {}

  /** `bpm` is the music's tempo at the time. */
  add(shape: TurnShape, bpm: number | null): void {
    this.shapes.push({ shape, skis: this.pocket.skisIn(shape), bpm });
  }

  /** Drops the turns that points from `t` on bear upon, and gives the time from which it did. */
  reviseFrom(t: number): number {
    const { shapes, turns } = this;
    let fromT = Infinity;
    while (this.measured > 0 && shapes[this.measured - 1]!.shape.endT + POINT_REACH_MS >= t) {
      fromT = Math.round(shapes[--this.measured]!.shape.startT);
    }
    while (turns.length > 0 && turns[turns.length - 1]!.startT >= fromT) turns.pop();
    return fromT;
  }

  /** Measures what is due, and gives the turns that are new. */
  measure(now: number): MeasuredTurn[] {
    const { shapes, points } = this;
    const fresh: MeasuredTurn[] = [];
    const coveredT = Math.max(now - PATIENCE_MS, points[points.length - 1]?.t ?? -Infinity);
    for (; this.measured < shapes.length; this.measured++) {
      const { shape, skis, bpm } = shapes[this.measured]!;
      const isNew = shape.endT > this.announcedT;
      if (isNew && shape.endT + POINT_REACH_MS > coveredT) break;
      const turn = measureTurn(shape, skis, points, bpm);
      if (turn) this.turns.push(turn);
      if (!isNew) continue;
      this.announcedT = shape.endT;
      if (turn) fresh.push(turn);
    }
    return fresh;
  }

  forgetBefore(t: number): void {
    const kept = this.shapes.filter(({ shape }) => shape.endT >= t);
    this.measured -= this.shapes.length - kept.length;
    this.shapes = kept;
    this.turns.splice(0, this.turns.filter(turn => turn.endT < t).length);
  }
}
