import { byTime } from '~/util/byTime';
import type { TrackPoint } from '~/model/run';
import type { Fix } from '~/model/sample';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { GAP_MS } from './limits';
import { PointMaker } from './pointMaker';
import { Seconds } from './seconds';

/** Android can hold a batch of fixes back for minutes. One later than this is dropped. */
const MAX_LATE_MS = 5 * MINUTE_MS;
/** How often the state is kept, which bounds the work that a late fix causes. */
const SNAPSHOT_MS = 15 * SECOND_MS;
/** Points are no closer than this, however fast the receiver is. */
const MIN_SPACING_MS = 0.7 * SECOND_MS;

/** The state just after the last of `points`, which are the track's from index `from` on. */
interface Snapshot {
  t: number;
  maker: PointMaker;
  from: number;
  points: TrackPoint[];
}

/**
 * Makes points at once, as if nothing came late. When a fix does, it goes back to a snapshot from
 * before that fix and makes them again, so the order of arrival leaves no mark.
 */
export class Timeline {
  readonly points: TrackPoint[] = [];
  readonly seconds: Seconds;
  private maker = new PointMaker(this.points);
  /** The fixes since the oldest snapshot, in time order. The first `used` have been made points. */
  private readonly fixes: Fix[] = [];
  private used = 0;
  private readonly snapshots: Snapshot[] = [];
  private finished = false;

  constructor(private readonly startT: number) {
    this.seconds = new Seconds(startT);
    this.snapshot(startT - 1);
  }

  get settled(): number {
    return this.finished ? this.points.length : this.snapshots[0]!.from;
  }

  /** The fix becomes a point at the next `advance` that reaches its time. */
  insert(fix: Fix): void {
    const { fixes, points } = this;
    if (this.finished || fix.t <= this.snapshots[0]!.t) return;
    const at = byTime.left(fixes, fix.t);
    const twin = fixes[at]?.t === fix.t ? fixes[at] : null;
    if (twin && !isBetter(fix, twin)) return;
    fixes.splice(at, twin ? 1 : 0, fix);

    // Blanks stand where no fix was expected any more, so one that comes may undo a whole gap.
    const lastT = points[points.length - 1]?.t ?? -Infinity;
    if (at < this.used || lastT > this.maker.lastFixT) this.rewindBefore(fix.t - GAP_MS);
  }

  /** Makes points of the fixes up to `t`. */
  useFixes(t: number): void {
    const { fixes } = this;
    for (; this.used < fixes.length && fixes[this.used]!.t <= t; this.used++) {
      const fix = fixes[this.used]!;
      if (fix.t - this.maker.lastFixT < MIN_SPACING_MS) continue;
      if (this.inGap(fix.t)) this.addBlanks(fix.t - MIN_SPACING_MS);
      this.maker.fix(fix, this.seconds.pressureBefore(fix.t));
      this.snapshotIfDue(fix.t);
    }
  }

  /** Time has passed: fills a gap that is open, and settles what no fix can reach any more. */
  advance(now: number): void {
    if (this.finished) return;
    this.seconds.passUntil(now);
    this.useFixes(now);
    if (this.inGap(now)) this.addBlanks(now - MIN_SPACING_MS);

    const { snapshots } = this;
    const expired = byTime.left(snapshots, now - MAX_LATE_MS - GAP_MS) - 1;
    if (expired <= 0) return;
    snapshots.splice(0, expired);
    const oldestT = snapshots[0]!.t;
    this.used -= this.fixes.splice(0, byTime.right(this.fixes, oldestT)).length;
    this.seconds.forgetBefore(oldestT - SECOND_MS);
  }

  finish(now: number): void {
    if (this.finished) return;
    this.useFixes(now);
    if (this.inGap(now) || !this.points.length) this.addBlanks(now);
    this.maker.finish();
    this.finished = true;
  }

  private inGap(t: number): boolean {
    return t - Math.max(this.maker.lastFixT, this.startT) > GAP_MS;
  }

  private addBlanks(untilT: number): void {
    this.seconds.passUntil(untilT + 1);
    const lastT = this.points[this.points.length - 1]?.t ?? -Infinity;
    for (const { t, hPa } of this.seconds.between(lastT + MIN_SPACING_MS, untilT)) {
      this.maker.blank(t, hPa);
      this.snapshotIfDue(t);
    }
  }

  private snapshotIfDue(t: number): void {
    if (t - this.snapshots[this.snapshots.length - 1]!.t >= SNAPSHOT_MS) this.snapshot(t);
  }

  private snapshot(t: number): void {
    const from = this.maker.decided;
    this.snapshots.push({ t, maker: this.maker.clone(), from, points: this.points.slice(from) });
  }

  private rewindBefore(t: number): void {
    const { snapshots, points } = this;
    snapshots.length = Math.max(1, byTime.left(snapshots, t));
    const snapshot = snapshots[snapshots.length - 1]!;
    points.length = snapshot.from;
    for (const p of snapshot.points) points.push(p);
    this.maker = snapshot.maker.clone();
    this.used = byTime.right(this.fixes, snapshot.t);
  }
}

/** Chooses between two fixes of one time by their content, so that their order does not matter. */
function isBetter(a: Fix, b: Fix): boolean {
  const speedOf = (fix: Fix) => fix.speedMs ?? -1;
  const accuracyOf = (fix: Fix) => fix.accuracyM ?? 0;
  const lead =
    accuracyOf(b) - accuracyOf(a) || speedOf(a) - speedOf(b) || a.lat - b.lat || a.lon - b.lon;
  return lead > 0;
}
