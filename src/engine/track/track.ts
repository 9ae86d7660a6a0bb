import { byTime, countUntil } from '~/util/byTime';
import type { Fix } from '~/model/sample';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { FIX_GAP_MS, HINDSIGHT_POINTS, isAccurate } from './limits';
import { type Point, PointMaker } from './pointMaker';
import { Seconds } from './seconds';

/** Android can hold a batch of fixes back for minutes. One later than this is dropped. */
const MAX_LATE_MS = 5 * MINUTE_MS;
/** How often the state is kept, which bounds the work that a late fix causes. */
const SNAPSHOT_MS = 15 * SECOND_MS;
/** Points are no closer than this, however fast the receiver is. */
const MIN_SPACING_MS = 0.7 * SECOND_MS;

/** With a tick each second, a speed this old is off the screen within 5 s. */
export const FRESH_MS = 4 * SECOND_MS;

/** The state just after time `t`, with the points that hindsight may still replace. */
interface Snapshot {
  t: number;
  maker: PointMaker;
  points: Point[];
}

/**
 * Makes points of fixes and pressure at once, as if nothing came late. When a fix does, it goes back
 * to a snapshot from before that fix and makes them again, so the order of arrival leaves no mark.
 */
export class Track {
  /** Always the same list. A point that is revised is replaced in it, and so is every later one. */
  readonly points: Point[] = [];
  private readonly seconds: Seconds;
  private maker = new PointMaker(this.points);
  /** The fixes since the oldest snapshot, in time order. The first `used` have been made points. */
  private readonly fixes: Fix[] = [];
  private used = 0;
  private readonly snapshots: Snapshot[] = [];

  constructor(readonly startT: number) {
    this.seconds = new Seconds(startT);
    this.snapshot(startT - 1);
  }

  /** Points before this time never change. */
  get settledT(): number {
    const oldest = this.snapshots[0]!;
    return oldest.points[0]?.t ?? oldest.t;
  }

  /** `null` when no recent fix has a speed that can be believed. */
  speedMs(now: number): number | null {
    const { points } = this;
    for (let i = points.length - 1; i >= 0 && now - points[i]!.t <= FRESH_MS; i--) {
      const { speedMs } = points[i]!;
      if (speedMs !== null) return speedMs;
    }
    return null;
  }

  baro(t: number, hPa: number): void {
    this.seconds.baro(t, hPa);
  }

  fix(fix: Fix): void {
    const { fixes, points } = this;
    if (!isAccurate(fix) || fix.t <= this.snapshots[0]!.t) return;
    const at = countUntil(fixes, fix.t - 1);
    const twin = fixes[at]?.t === fix.t ? fixes[at] : null;
    if (twin && !isBetter(fix, twin)) return;
    fixes.splice(at, twin ? 1 : 0, fix);

    // Blanks stand where no fix was expected any more, so one that comes may undo a whole gap.
    const lastT = points[points.length - 1]?.t ?? -Infinity;
    if (at < this.used || lastT > this.maker.lastFixT) this.rewindBefore(fix.t - FIX_GAP_MS);
    this.useFixes();
  }

  private useFixes(): void {
    const { fixes } = this;
    for (; this.used < fixes.length; this.used++) {
      const fix = fixes[this.used]!;
      if (fix.t - this.maker.lastFixT < MIN_SPACING_MS) continue;
      if (this.inGap(fix.t)) this.addBlanks(fix.t - MIN_SPACING_MS);
      this.maker.fix(fix, this.seconds.pressureBefore(fix.t));
      this.snapshotIfDue(fix.t);
    }
  }

  /** Time has passed: fills a gap that is open, and settles what no fix can reach any more. */
  tick(now: number): void {
    this.seconds.passUntil(now);
    if (this.inGap(now)) this.addBlanks(now - MIN_SPACING_MS);

    const { snapshots } = this;
    const reachT = now - MAX_LATE_MS - FIX_GAP_MS;
    if (snapshots.length < 2 || snapshots[1]!.t >= reachT) return;
    snapshots.splice(0, byTime.left(snapshots, reachT) - 1);
    const oldestT = snapshots[0]!.t;
    this.used -= this.fixes.splice(0, byTime.right(this.fixes, oldestT)).length;
    this.seconds.forgetBefore(oldestT - SECOND_MS);
  }

  /** `endT` is the last sample's time. Ticks since then leave no mark, however late Stop came. */
  finish(endT: number): void {
    if (endT - FIX_GAP_MS > this.snapshots[0]!.t || this.snapshots[0]!.points.length === 0) {
      this.rewindBefore(endT - FIX_GAP_MS);
      this.useFixes();
    }
    if (this.inGap(endT) || !this.points.length) this.addBlanks(endT);
  }

  private inGap(t: number): boolean {
    return t - Math.max(this.maker.lastFixT, this.startT) > FIX_GAP_MS;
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
    const points = this.points.slice(-HINDSIGHT_POINTS);
    this.snapshots.push({ t, maker: this.maker.clone(), points });
  }

  private rewindBefore(t: number): void {
    const { snapshots, points } = this;
    snapshots.length = Math.max(1, byTime.left(snapshots, t));
    const snapshot = snapshots[snapshots.length - 1]!;
    points.length = byTime.left(points, snapshot.points[0]?.t ?? -Infinity);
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
