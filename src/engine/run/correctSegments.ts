// Gives each part of a corrected run its figures and rows: its own if it is as it was recorded.
import { firstReading, Gauge, type Reading } from '~/engine/segments/gauge';
import type { Part } from '~/engine/segments/parts';
import { STEP_POINTS, type Steps } from '~/engine/steps';
import { turnsFromPoints } from '~/engine/turns/fromTrack';
import {
  estimatesTurns,
  isDescent,
  middleOf,
  type RunRecord,
  type Segment,
  type TrackPoint,
  type Turn,
} from '~/model/run';
import { byEnd, byTime } from '~/util/byTime';
import type { Span } from './correctParts';
import { RunBuilder } from './runBuilder';

export interface Stretch {
  segment: Segment;
  points: TrackPoint[];
  turns: Turn[];
}

const overlap = (a: Span, b: Span) => a.startT < b.endT && b.startT < a.endT;

/** A point tells of the way to it, so one on a boundary goes with the earlier segment. */
function pointRange({ run, points }: RunRecord, { startT, endT }: Span): [number, number] {
  return [
    startT === run.startedAt ? 0 : byTime.right(points, startT),
    endT === run.endedAt ? points.length : byTime.right(points, endT),
  ];
}

function stretchesOf(record: RunRecord): Stretch[] {
  let next = 0;
  return record.segments.map(segment => ({
    segment,
    points: record.points.slice(...pointRange(record, segment)),
    turns: isDescent(segment) ? record.turns.slice(next, (next += segment.turnCount)) : [],
  }));
}

export class Remeasurer {
  private readonly recorded: Stretch[];
  /** One a point, as far as they have been needed. */
  private readonly readings: Reading[] = [];
  private readonly first: Reading;
  private readonly gauge: Gauge;
  private readonly indoor: boolean;

  constructor(
    private readonly original: RunRecord,
    private readonly halts: readonly Span[],
  ) {
    this.recorded = stretchesOf(original);
    this.indoor = original.run.mode === 'indoor';
    this.first = firstReading(original.run.startedAt);
    this.gauge = new Gauge(this.first, this.indoor);
  }

  *stretchOf(part: Part): Steps<Stretch> {
    const { kind, startT, endT } = part;
    const same = this.recorded.find(
      ({ segment }) => segment.kind === kind && segment.startT === startT && segment.endT === endT,
    );
    if (same && !this.halts.some(halt => overlap(halt, part))) return same;
    yield* this.readUpTo(pointRange(this.original, part)[1]);
    return this.measure(part);
  }

  private measure(part: Part): Stretch {
    const { original, readings, indoor } = this;
    const { kind, startT, endT } = part;
    const [from, to] = pointRange(original, part);
    const readingAt = (t: number) => readings[byTime.right(readings, t) - 1] ?? this.first;
    const sources = kind === 'descent' ? this.recorded.filter(s => overlap(s.segment, part)) : [];
    const course = {
      segmenter: { readings, readingAt, parts: [{ ...part, endT: Infinity }] },
      turns: this.turnsOf(sources),
      // A recording keeps no turns from outside its descents.
      measuresTurns:
        (estimatesTurns(original.run) && original.run.measured.turns) ||
        sources.some(s => s.segment.measured.turns && isDescent(s.segment)),
      indoor,
    };
    const built = new RunBuilder(course, startT).update(endT);
    const firstBuilt = byTime.left(original.points, startT);
    const points = original.points.slice(from, to).map((point, i) => {
      if (this.isHalted(point.t)) return { ...point, phase: 'stopped' as const };
      const was = original.segments[byEnd.left(original.segments, point.t)];
      const phase = built.points[from + i - firstBuilt]?.phase;
      return phase && was?.kind !== kind ? { ...point, phase } : point;
    });
    return { segment: built.segments[0]!, points, turns: built.turns };
  }

  private turnsOf(sources: readonly Stretch[]): Turn[] {
    const { run, turns: kept } = this.original;
    const found = sources.flatMap(({ segment, points, turns }) =>
      isDescent(segment) || !estimatesTurns(run)
        ? turns
        : turnsFromPoints(points).filter(turn => !kept.some(other => overlap(turn, other))),
    );
    return found.filter(turn => !this.isHalted(middleOf(turn)));
  }

  private isHalted(t: number): boolean {
    return this.halts.some(({ startT, endT }) => t > startT && t <= endT);
  }

  /** From the run's start, since a height rests on all that came before it. */
  private *readUpTo(count: number): Steps<void> {
    const { readings, gauge } = this;
    const { points } = this.original;
    for (let i = readings.length; i < count; i++) {
      const point = points[i]!;
      const read = point.speedMs && this.isHalted(point.t) ? { ...point, speedMs: 0 } : point;
      readings.push(gauge.read(read, null, i === points.length - 1));
      if (i % STEP_POINTS === 0) yield i / points.length;
    }
  }
}
