import type { Reading } from '~/engine/segments/gauge';
import type { Part } from '~/engine/segments/parts';
import { byMiddle } from '~/engine/segments/pieces';
import { metresBetween } from '~/engine/track/located';
import type { Interlude, Phase, Segment, SegmentKind, TrackPoint, Turn } from '~/model/run';
import { byTime, countUntil } from '~/util/byTime';
import { DescentTally, noTotals, type Totals } from './descentTally';
import { Odometer } from './odometer';

/** What a run is built from: a recording as it goes on, or a whole track. */
export interface Course {
  readonly segmenter: {
    readonly readings: readonly Reading[];
    readonly parts: readonly Part[];
    readingAt(t: number): Reading;
  };
  readonly turns: readonly Turn[];
  readonly measuresTurns: boolean;
  readonly indoor: boolean;
}

/** How far one segment has been read. */
interface Entry {
  kind: SegmentKind;
  startT: number;
  from: Reading;
  /** Where its rows begin in the run's lists. */
  firstPoint: number;
  firstTurn: number;
  tally: DescentTally | null;
  /** The run up to its end. */
  totals: Totals;
}

/**
 * Makes the segments, points, turns and sums of the stretch of a course from `startT` on, for the
 * screen, a checkpoint, a closed run and an import alike. An update costs as much as has changed.
 * No row is ever altered: one that is revised is replaced, and so is every later one in its list.
 */
export class RunBuilder {
  readonly segments: Segment[] = [];
  readonly points: TrackPoint[] = [];
  readonly turns: Turn[] = [];
  endT: number;
  /** Whether any point had a speed, and a height. */
  readonly sensed = { speed: false, vertical: false };
  private readonly entries: Entry[] = [];
  private readonly none: Totals;

  constructor(
    readonly course: Course,
    readonly startT: number,
  ) {
    this.endT = startT;
    this.none = noTotals(course.indoor);
  }

  get totals(): Totals {
    return this.entries[this.entries.length - 1]?.totals ?? this.none;
  }

  /** Reads the course up to `endT`. Since the last call it has changed from `revisedT` on. */
  update(endT: number, revisedT = Infinity): this {
    const { entries } = this;
    const staleT = endT < this.endT ? Math.min(endT, revisedT) : revisedT;
    if (staleT < Infinity) this.dropFrom(staleT);
    this.endT = endT;

    const { parts } = this.course.segmenter;
    const openT = entries[entries.length - 1]?.startT ?? this.startT;
    let index = parts.length - 1;
    while (index > 0 && parts[index]!.startT > openT) index--;
    if (entries.length === 0) this.open(parts[index]!.kind, openT);
    for (; parts[index]!.endT < endT; index++) {
      this.readUntil(parts[index]!.endT);
      this.open(parts[index + 1]!.kind, parts[index]!.endT);
    }
    this.readUntil(endT);
    return this;
  }

  private dropFrom(t: number): void {
    const { entries, points, turns } = this;
    while (entries.length > 0 && entries[entries.length - 1]!.startT >= t) this.dropLast();
    const entry = entries[entries.length - 1];
    if (!entry) return;
    points.length = Math.max(entry.firstPoint, byTime.left(points, t));
    const { tally } = entry;
    if (!tally) return;
    // Sums cannot be taken back, so whichever reaches into the revision is begun again.
    if (tally.odometer.t >= t) tally.odometer = this.odometerFrom(entry.from);
    const turnCount = byMiddle.left(turns, t);
    if (turnCount === turns.length) return;
    turns.length = turnCount;
    entry.tally = this.newTally(tally.odometer, entries.length - 1);
    for (let i = entry.firstTurn; i < turnCount; i++) entry.tally.addTurn(turns[i]!);
  }

  private dropLast(): void {
    const { firstPoint, firstTurn } = this.entries.pop()!;
    this.segments.length = this.entries.length;
    this.points.length = firstPoint;
    this.turns.length = firstTurn;
  }

  private open(kind: SegmentKind, startT: number): void {
    const from = this.course.segmenter.readingAt(startT);
    const tally =
      kind === 'descent' ? this.newTally(this.odometerFrom(from), this.entries.length) : null;
    const [firstPoint, firstTurn] = [this.points.length, this.turns.length];
    this.entries.push({ kind, startT, from, firstPoint, firstTurn, tally, totals: this.totals });
  }

  private odometerFrom(top: Reading): Odometer {
    return new Odometer(top, this.course.segmenter.readings);
  }

  private newTally(odometer: Odometer, index: number): DescentTally {
    const before = this.entries[index - 1]?.totals ?? this.none;
    return new DescentTally(odometer, before, this.course.indoor);
  }

  /** Extends the last segment. */
  private readUntil(endT: number): void {
    const { course, entries, points, sensed } = this;
    const { readings, readingAt } = course.segmenter;
    const entry = entries[entries.length - 1]!;
    const { kind, startT, tally } = entry;

    const pointsT = points[points.length - 1]?.t ?? this.startT - 1;
    const fromT = tally && tally.odometer.t < pointsT ? tally.odometer.t : pointsT;
    for (let i = countUntil(readings, fromT); i < readings.length && readings[i]!.t <= endT; i++) {
      const reading = readings[i]!;
      if (tally && reading.t > tally.odometer.t) tally.odometer.add(reading);
      if (reading.t <= pointsT) continue;
      points.push(pointOf(reading, kind));
      sensed.speed ||= reading.point.speedMs !== null;
      sensed.vertical ||= reading.heightFresh;
    }

    if (kind !== 'descent') {
      this.segments[entries.length - 1] = interludeOf(
        kind,
        startT,
        endT,
        entry.from,
        readingAt(endT),
      );
      return;
    }
    const { turns } = course;
    const caughtUp = turns[turns.length - 1] === this.turns[this.turns.length - 1];
    const end = caughtUp ? 0 : byMiddle.left(turns, endT);
    for (let k = end && byMiddle.left(turns, startT) + tally!.turnCount; k < end; k++) {
      this.turns.push(turns[k]!);
      tally!.addTurn(turns[k]!);
    }
    entry.totals = tally!.totals(startT, endT, course.measuresTurns);
    this.segments[entries.length - 1] = entry.totals.last!;
  }
}

function phaseOf({ point, movement, carried }: Reading, kind: SegmentKind): Phase {
  if (kind !== 'descent') return kind === 'stop' ? 'stopped' : kind;
  const moves =
    point.speedMs === null ? movement !== 'still' || carried === 'lively' : point.speedMs > 0;
  return moves ? 'skiing' : 'stopped';
}

function pointOf(reading: Reading, kind: SegmentKind): TrackPoint {
  const { t, lat, lon, altM, speedMs, pressureHpa, afterGap } = reading.point;
  return { t, lat, lon, altM, speedMs, pressureHpa, phase: phaseOf(reading, kind), afterGap };
}

function interludeOf(
  kind: Interlude['kind'],
  startT: number,
  endT: number,
  from: Reading,
  to: Reading,
): Interlude {
  const moved = kind !== 'stop';
  // A carpet is too slow for the receiver's speed, but its ends show how far it went.
  const lineM = from.place && to.place ? metresBetween(from.place, to.place) : 0;
  return {
    kind,
    startT,
    endT,
    distanceM: moved ? Math.round(Math.max(to.metres - from.metres, lineM)) : 0,
    verticalM: moved ? Math.round(Math.abs(to.heightM - from.heightM)) : 0,
    measured: { speed: to.locatedS > from.locatedS, vertical: to.heightKnown, turns: false },
  };
}
