import type { Carried } from '~/engine/motion/carriage';
import type { Steps } from '~/engine/steps';
import type { Point } from '~/engine/track/pointMaker';
import type { SegmentKind, Turn } from '~/model/run';
import { byTime, countUntil } from '~/util/byTime';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { CableFinder } from './cableFinder';
import { type Climb, ClimbFinder } from './climbFinder';
import { REST_MS, settleDoubts } from './context';
import { Cutter } from './cutter';
import { firstReading, Gauge, type Reading } from './gauge';
import { judgeWhole } from './judgeWhole';
import { firstDifferenceT, LONGEST_HALT_MS, type Part, partsOf } from './parts';
import { piecesOf, type Sources } from './pieces';

interface Options {
  startT: number;
  indoor: boolean;
  /** The caller's own lists, which go on growing. */
  points: readonly Point[];
  turns: readonly Turn[];
  carriedAt(t: number): Carried | null;
}

/** What has been made of the points up to time `t`. */
interface Progress {
  t: number;
  gauge: Gauge;
  cutter: Cutter;
  climbFinder: ClimbFinder;
  cableFinder: CableFinder;
}

/** How often the progress is kept, which bounds the work that a revised point causes. */
const SNAPSHOT_MS = 15 * SECOND_MS;
/** A part that ended this long ago is beyond late fixes, and beyond any halt that could rejoin it. */
const SETTLED_MS = LONGEST_HALT_MS + 6 * MINUTE_MS;
/** How often the parts are judged anew, while the last piece is in doubt and while it is not. */
const REVIEW_MS = { doubtful: 2 * SECOND_MS, plain: 20 * SECOND_MS };

/**
 * Divides a recording, a lesson, a hall visit or an import into descents, lifts, walks, vehicles
 * and stops. Parts before `settledT` are final; the rest are judged again as evidence comes in.
 */
export class Segmenter {
  /** One a point. */
  readonly readings: Reading[] = [];
  parts: readonly Part[];
  private first: Reading;
  private progress: Progress;
  private readonly snapshots: Progress[];
  private settled: Part[] = [];
  private pending: Part[];
  /** Where the pending parts begin, and the last sure kind before that. */
  private pendingFrom: Reading;
  private before: SegmentKind | null = null;
  private reviewT = -Infinity;

  constructor(private readonly options: Options) {
    const { startT, indoor } = options;
    this.first = this.pendingFrom = firstReading(startT);
    this.parts = this.pending = [{ kind: 'stop', startT, endT: Infinity, sure: false }];
    this.progress = {
      t: -Infinity,
      gauge: new Gauge(this.first, indoor),
      cutter: new Cutter(this.readings, this.first),
      climbFinder: new ClimbFinder(this.readings, indoor),
      cableFinder: new CableFinder(this.readings),
    };
    this.snapshots = [copyOf(this.progress)];
  }

  get settledT(): number {
    return this.pendingFrom.t;
  }

  /** The last reading at or before `t`. */
  readingAt = (t: number): Reading => this.readings[countUntil(this.readings, t) - 1] ?? this.first;

  /**
   * Catches up with the points, of which those before `fixedT` will never be revised. Gives the
   * time of the first that is new or revised. `last` says that no more will come.
   */
  read(fixedT: number, last = false): number {
    const { readings, snapshots } = this;
    const { points, carriedAt } = this.options;
    let same = Math.min(readings.length, points.length);
    while (same > 0 && readings[same - 1]!.point !== points[same - 1]) same--;
    if (last && same === points.length && same > 0) same--;
    const changedT = Math.min(readings[same]?.t ?? Infinity, points[same]?.t ?? Infinity);
    if (same < readings.length) this.rewindBefore(changedT);

    const { progress } = this;
    for (let i = readings.length; i < points.length; i++) {
      const point = points[i]!;
      const { t } = point;
      const reading = progress.gauge.read(point, carriedAt(t), last && i === points.length - 1);
      readings.push(reading);
      progress.t = t;
      if (progress.cutter.add(reading)) this.reviewT = -Infinity;
      if (progress.climbFinder.add(reading)) this.reviewT = -Infinity;
      if (progress.cableFinder.add(reading)) this.reviewT = -Infinity;
      if (t - snapshots[snapshots.length - 1]!.t >= SNAPSHOT_MS && fixedT < Infinity) {
        snapshots.push(copyOf(progress));
        while (snapshots[1]!.t < fixedT) snapshots.shift();
      }
    }
    if (last) {
      progress.climbFinder.finish();
      progress.cableFinder.finish();
    }
    return changedT;
  }

  /** Judges the parts if that is due, and gives the time from which they have changed. */
  review(now: number, turned: boolean): number {
    const due = now >= this.reviewT || (turned && this.parts.at(-1)!.kind !== 'descent');
    return due ? this.judge(now, true) : Infinity;
  }

  /** The same for good, with no benefit of the doubt for what was still under way. */
  finish(now: number): number {
    return this.judge(now, false);
  }

  /** In place of `finish`, for a track that was read whole and never reviewed. */
  *finishWhole(): Steps<void> {
    const last = this.readings.at(-1) ?? this.first;
    this.parts = yield* judgeWhole(this.sources(last, false), this.first, last);
  }

  /** The caller drops as many points. Nothing from `settledT` on may go. */
  forget(count: number): void {
    this.first = this.readings.splice(0, count).at(-1) ?? this.first;
    this.settled = this.settled.filter(part => part.endT > this.first.t);
    const { cutter, climbFinder, cableFinder } = this.progress;
    cableFinder.forgetBefore(this.settledT);
    climbFinder.climbs = climbFinder.climbs.filter(climb => climb.to.t > this.settledT);
    // The cut before the first that is pending tells whether that began from rest.
    while ((cutter.cuts[2]?.from.t ?? Infinity) <= this.settledT) cutter.cuts.shift();
  }

  private rewindBefore(t: number): void {
    const { snapshots, readings } = this;
    snapshots.length = Math.max(1, byTime.left(snapshots, t));
    this.progress = copyOf(snapshots[snapshots.length - 1]!);
    readings.length = byTime.right(readings, this.progress.t);
    this.reviewT = -Infinity;
  }

  private sources(last: Reading, open: boolean): Sources {
    const { cutter, climbFinder, cableFinder } = this.progress;
    return {
      cuts: cutter.cuts,
      climbs: inOrder(climbFinder.lifts(last), cableFinder.lifts(last)),
      turns: this.options.turns,
      readings: this.readings,
      open,
      readingAt: this.readingAt,
    };
  }

  private judge(now: number, open: boolean): number {
    const last = this.readings[this.readings.length - 1] ?? this.first;
    const pieces = piecesOf(
      this.sources(last, open),
      this.pendingFrom,
      last,
      Math.max(now, last.t + 1),
    );
    const { kind, sure } = pieces[pieces.length - 1]!;
    this.reviewT = now + (sure || kind === 'stop' ? REVIEW_MS.plain : REVIEW_MS.doubtful);
    settleDoubts(pieces, this.before, open);
    const pending = partsOf(pieces);
    pending[pending.length - 1]!.endT = Infinity;
    const changedT = firstDifferenceT(this.pending, pending);
    this.pending = pending;
    // After the app has slept, even old points may still be open to a late fix.
    if (open) this.settleBefore(Math.min(now - SETTLED_MS, this.snapshots[0]!.t));
    this.parts = joined(this.settled, this.pending);
    return changedT;
  }

  /** Whole parts settle, but a stop may be cut anywhere, so that a long wait holds no memory. */
  private settleBefore(t: number): void {
    const { pending } = this;
    for (;;) {
      const part = pending[0]!;
      const over = part.endT <= t;
      if (!over && part.kind !== 'stop') return;
      const end = this.readingAt(Math.min(t, part.endT));
      if (!over && end.t - part.startT < REST_MS) return;
      if (over) pending.shift();
      else pending[0] = { ...part, startT: end.t };
      this.settled = joined(this.settled, [over ? part : { ...part, endT: end.t }]);
      if (part.sure || !over) this.before = part.kind;
      this.pendingFrom = end;
    }
  }
}

function copyOf({ t, gauge, cutter, climbFinder, cableFinder }: Progress): Progress {
  return {
    t,
    gauge: gauge.clone(),
    cutter: cutter.clone(),
    climbFinder: climbFinder.clone(),
    cableFinder: cableFinder.clone(),
  };
}

function inOrder(climbs: readonly Climb[], rides: readonly Climb[]): readonly Climb[] {
  return rides.length === 0 ? climbs : climbs.concat(rides).sort((a, b) => a.from.t - b.from.t);
}

function joined(earlier: readonly Part[], later: readonly Part[]): Part[] {
  const [last, next] = [earlier[earlier.length - 1], later[0]!];
  if (last?.kind !== next.kind || next.kind === 'descent') return earlier.concat(later);
  return [...earlier.slice(0, -1), { ...next, startT: last.startT }, ...later.slice(1)];
}
