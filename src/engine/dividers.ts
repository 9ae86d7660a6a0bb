// The three ways in which one Start is divided into runs.
import type { TrackPoint } from '~/model/run';
import { LapCounter } from './indoor/lapCounter';
import { firstFrom } from './tally';

/** The stretch of a recording that makes one run. */
export interface Span {
  startT: number;
  /** The drop by the barometer, for an indoor lap. */
  lapM: number | null;
  /** It borders on a lift ride, so it may be only the queue. */
  byLift: boolean;
}

export type ClosedSpan = Span & { endT: number };

export interface Divider {
  /** The run under way. Its start may still move while its first point is unsettled. */
  readonly open: Span | null;
  baro?(t: number, hPa: number): void;
  /** The runs that have ended since the last call. The first is the one that was open. */
  advance(now: number): ClosedSpan[];
  /** The same, once the recording has ended; `open` is among them. */
  finish(endT: number): ClosedSpan[];
}

export class OneRun implements Divider {
  readonly open: Span;

  constructor(startT: number) {
    this.open = { startT, lapM: null, byLift: false };
  }

  advance(): ClosedSpan[] {
    return [];
  }

  finish(endT: number): ClosedSpan[] {
    return [{ ...this.open, endT }];
  }
}

export class RunPerLap implements Divider {
  private readonly closed: ClosedSpan[] = [];
  private readonly counter: LapCounter;

  constructor(dropM: number) {
    this.counter = new LapCounter(dropM, {
      onCounted() {},
      onClosed: lap => this.closed.push({ ...lapSpan(lap), endT: lap.endT }),
    });
  }

  get open(): Span | null {
    return this.counter.open && lapSpan(this.counter.open);
  }

  baro(t: number, hPa: number): void {
    this.counter.baro(t, hPa);
  }

  advance(now: number): ClosedSpan[] {
    this.counter.tick(now);
    return this.closed.splice(0);
  }

  finish(): ClosedSpan[] {
    this.counter.finish();
    return this.closed.splice(0);
  }
}

function lapSpan({ startT, verticalM }: { startT: number; verticalM: number }): Span {
  return { startT, lapM: verticalM, byLift: false };
}

/** Cuts as soon as the track shows a ride, without waiting for those points to settle. */
export class RunPerDescent implements Divider {
  open: Span | null;
  /** Earlier points belong to closed runs, or to rides for good. */
  private cutT = -Infinity;
  /** Between `open` and this index no point can become part of a ride. */
  private searched = 0;

  constructor(
    private readonly track: { points: readonly TrackPoint[]; settled: number },
    startT: number,
  ) {
    this.open = { startT, lapM: null, byLift: false };
  }

  advance(): ClosedSpan[] {
    const { points, settled } = this.track;
    const closed: ClosedSpan[] = [];
    for (;;) {
      const first = this.openAfterRide();
      let ride = Math.max(first, this.searched);
      while (ride < points.length && points[ride]!.phase !== 'lift') ride++;
      const { open } = this;
      // With nothing after the ride, what seemed to be a run has turned out to be part of it.
      const vanished = first === points.length && this.cutT > -Infinity;
      if (!open || (ride === points.length && !vanished)) break;
      const endT = ride > first ? points[ride - 1]!.t : open.startT;
      closed.push({ ...open, endT, byLift: true });
      this.open = null;
      if (!vanished) this.cutT = points[ride]!.t;
    }
    this.searched = settled;
    return closed;
  }

  finish(endT: number): ClosedSpan[] {
    const closed = this.advance();
    return this.open ? [...closed, { ...this.open, endT }] : closed;
  }

  /** Opens a run at the first point after the last ride, if there is one, and gives its index. */
  private openAfterRide(): number {
    if (this.cutT === -Infinity) return 0;
    const { points, settled } = this.track;
    let first = firstFrom(points, this.cutT);
    for (; points[first]?.phase === 'lift'; first++) {
      if (first < settled) this.cutT = points[first]!.t;
    }
    const point = points[first];
    if (point) this.open = { startT: point.t, lapM: null, byLift: true };
    return first;
  }
}
