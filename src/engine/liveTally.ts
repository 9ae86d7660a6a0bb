import { SECOND_MS } from '~/util/time';
import { type Detail, Tally, type Trail } from './tally';

/** A turn is measured on points no later than this after it. */
const TURN_REACH_MS = SECOND_MS;
const POINTS_PER_MARK = 10;

/**
 * A tally that keeps up with a recording. When late fixes or a lift revise the track, it goes back
 * to its last mark before the change, so the cost follows what changed and not the unsettled tail.
 */
export class LiveTally {
  /** All that `current` has read. Later calls rewrite it in place, after the settled part. */
  readonly detail: Detail = { points: [], turns: [] };
  /** Oldest first. The first holds only what has settled. */
  private readonly marks: Tally[];
  /** Every point, and the turns that need no further ones. */
  private head: Tally;
  private latest: Tally;
  private pointsSeen = 0;
  private swingsSeen = 0;

  constructor(
    private readonly trail: Trail,
    readonly startT: number,
  ) {
    this.head = this.latest = new Tally(trail, startT);
    this.marks = [this.head.clone()];
  }

  /** How much of `detail` will never change. */
  get settled(): { points: number; turns: number } {
    return { points: this.marks[0]!.pointCount, turns: this.marks[0]!.turnCount };
  }

  /** The same object for as long as the trail is unchanged. */
  current(): Tally {
    const { marks, detail } = this;
    const { track, swings } = this.trail;
    const { points } = track;
    if (this.head.outdated) {
      while (marks[marks.length - 1]!.outdated) marks.pop();
      this.head = marks[marks.length - 1]!.clone();
    } else if (points.length === this.pointsSeen && swings.length === this.swingsSeen) {
      return this.latest;
    }
    this.pointsSeen = points.length;
    this.swingsSeen = swings.length;
    this.readOn();
    while (marks.length > 1 && marks[1]!.nextPoint <= track.settled) marks.shift();
    this.latest = this.head.clone().readTurns('end', Infinity, detail);
    detail.points.length = this.latest.pointCount;
    detail.turns.length = this.latest.turnCount;
    return this.latest;
  }

  private readOn(): void {
    const { head, marks, detail } = this;
    for (;;) {
      const nextMark = marks[marks.length - 1]!.pointCount + POINTS_PER_MARK;
      head.readPoints(Infinity, detail, nextMark - head.pointCount);
      head.readTurns('end', (head.lastPoint?.t ?? -Infinity) - TURN_REACH_MS, detail);
      if (head.pointCount < nextMark) return;
      marks.push(head.clone());
    }
  }
}
