import type EventEmitter from 'eventemitter3';

import { RunBuilder } from '~/engine/run/runBuilder';
import { isClosed } from '~/engine/segments/parts';
import { type Descent, type FallEvent, isKept, type RunRecord } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import type { Allowance } from './allowance';
import type { RecorderEvents } from './events';
import { hasRested, isLowerSlope, unrecordedT } from './laps';
import { Milestones } from './milestones';
import { OpenRun, type RunContext } from './openRun';

/** With a tick's delay and the write's own time, a kill loses 10 s at most. */
const CHECKPOINT_MS = 8 * SECOND_MS;
/** A slow turn is found this long after its middle, when it must wait for the next two to bear it out. */
const TURN_LAG_MS = 20 * SECOND_MS;

export interface Descents {
  descentCount: number;
  /** The one under way, or else the last. */
  last: Descent | null;
}

/**
 * The skiing from a Start, or from a start by itself, to Stop or auto-stop. It is one run, but in a
 * lesson or a hall each descent is one.
 */
export class Outing {
  /** All of it, which is what the screen shows. */
  readonly whole: RunBuilder;
  /** A run has closed and the day allows no other. */
  limitReached = false;
  private readonly runPerDescent: boolean;
  private open: OpenRun | null = null;
  private countedRuns = 0;
  private readonly milestones: Milestones;
  /** Where the last run ended. */
  private closedT: number;
  /** The descents that have closed, where each is a run. */
  private closed: Descents = { descentCount: 0, last: null };
  private checkpointed = { t: -Infinity, standing: false };
  /** Runs that have closed while late fixes or turns can still add to them. */
  private incomplete: OpenRun[] = [];

  constructor(
    private readonly context: RunContext,
    startT: number,
    private readonly allowance: Allowance,
    private readonly events: EventEmitter<RecorderEvents>,
  ) {
    const { trail, plan } = context;
    this.closedT = startT;
    this.whole = new RunBuilder(trail, startT).update(startT);
    this.runPerDescent = plan.facility !== null || plan.sessionId !== null;
    this.milestones = new Milestones(this.whole, events, !this.runPerDescent);
    if (!this.runPerDescent) this.open = new OpenRun(context, this.whole);
  }

  /** `null` between the runs of a lesson or a hall. */
  get openRunId(): string | null {
    return this.open?.id ?? null;
  }

  /** A lap counts while it is still under way. */
  get runCount(): number {
    const lap = this.context.plan.facility && this.open?.stands;
    return this.countedRuns + (lap ? 1 : 0);
  }

  /** As the runs divide them, which a press may do where the segmenter sees one. */
  get descents(): Descents {
    if (!this.runPerDescent) return this.whole.totals;
    const last = this.open?.builder.totals.last;
    return last ? { descentCount: this.closed.descentCount + 1, last } : this.closed;
  }

  /** Follows the trail, which has changed from `revisedT` on. */
  update(now: number, revisedT: number): void {
    this.whole.update(now, revisedT);
    const { trail } = this.context;
    if (this.runPerDescent) {
      this.followDescents(now, revisedT, false);
      this.complete(Math.min(now - TURN_LAG_MS, trail.indoor ? now : trail.track.settledT));
    }
    this.milestones.follow(false);
    const { open, checkpointed } = this;
    if (!open) return;
    // A run is checkpointed the moment that it is worth keeping, or a kill would cost it whole.
    const due = now - checkpointed.t >= CHECKPOINT_MS || (!checkpointed.standing && open.stands);
    if (due) this.checkpoint(open, now);
  }

  /** Gives the runs that this closes. */
  end(atT: number, revisedT: number): RunRecord[] {
    const endT = Math.max(atT, this.whole.startT, this.open?.falls.at(-1)?.t ?? -Infinity);
    this.whole.update(endT, revisedT);
    this.milestones.follow(true);
    const closed = this.runPerDescent ? this.followDescents(endT, revisedT, true) : [this.close()];
    this.complete(Infinity);
    return closed.filter(record => record !== null);
  }

  /** In a lesson or a hall, ends the run under way where it has got to, if anything was skied in it. */
  cut(): void {
    const { open } = this;
    if (!open || !this.runPerDescent) return;
    const { turnCount, verticalM } = open.builder.totals.figures;
    if (turnCount > 0 || verticalM > 0) this.closeDescent(open, this.whole.endT, false);
  }

  /** To the open run. */
  addFall(fall: FallEvent): void {
    this.open!.falls.push(fall);
    this.checkpoint(this.open!, this.whole.endT);
  }

  private checkpoint(open: OpenRun, now: number): void {
    this.checkpointed = { t: now, standing: open.stands };
    this.events.emit('checkpoint', open.id, () => open.record());
  }

  private followDescents(now: number, revisedT: number, ending: boolean): (RunRecord | null)[] {
    const { trail } = this.context;
    const { parts } = trail.segmenter;
    const closed: (RunRecord | null)[] = [];
    while (!this.limitReached) {
      const index = parts.findIndex(part => unrecordedT(trail, part, this.closedT, now) !== null);
      const descent = parts[index];
      if (!descent) break;
      const falls = this.open?.falls ?? [];
      const startT = Math.min(
        unrecordedT(trail, descent, this.closedT, now)!,
        falls[0]?.t ?? Infinity,
      );
      const endT = Math.min(now, Math.max(descent.endT, falls.at(-1)?.t ?? -Infinity));
      this.open ??= new OpenRun(this.context, new RunBuilder(trail, startT), this.closedT);
      if (this.open.builder.startT !== startT) this.open.builder = new RunBuilder(trail, startT);
      this.open.builder.update(endT, revisedT);
      if (!ending && !isClosed(parts, index) && !hasRested(this.open.builder, now)) return closed;
      this.open.confirmed =
        startT <= descent.startT &&
        parts.slice(index).some(({ kind, sure }) => kind === 'lift' && sure);
      closed.push(this.closeDescent(this.open, Math.min(now, descent.endT), ending));
    }
    if (this.open) closed.push(this.closeVanished(this.open, revisedT));
    return closed;
  }

  private closeDescent(open: OpenRun, atT: number, ending: boolean): RunRecord | null {
    this.closedT = atT;
    const { last } = open.builder.totals;
    this.closed = this.descents;
    if (last) this.milestones.announce(last);
    const record = this.close();
    if (!record) return null;
    this.incomplete.push(open);
    if (!ending && !this.context.toldOfLowerSlope && isLowerSlope(record.run)) {
      this.context.toldOfLowerSlope = true;
      this.events.emit('notice', 'lowerSlope');
    }
    return record;
  }

  /** What seemed to be a descent was something else. A fall in it must still be kept. */
  private closeVanished(open: OpenRun, revisedT: number): RunRecord | null {
    const fallT = open.falls.at(-1)?.t;
    if (fallT === undefined) return this.drop(open);
    open.builder.update(Math.max(fallT, open.builder.startT), revisedT);
    return this.close();
  }

  private close(): RunRecord | null {
    const open = this.open!;
    const record = open.record();
    const { run } = record;
    // A few metres with no turn are nothing that a skier in a hall would call a run.
    if (run.mode === 'indoor' && !isKept(run)) return this.drop(open);
    this.open = null;
    this.checkpointed = { t: -Infinity, standing: false };
    this.events.emit('runClosed', record);
    if (run.countsTowardLimit) {
      this.countedRuns++;
      this.allowance.count(run);
      this.limitReached = !this.allowance.allowsRunAt(this.whole.endT);
    }
    return record;
  }

  private drop({ id }: OpenRun): null {
    this.open = null;
    this.checkpointed = { t: -Infinity, standing: false };
    this.events.emit('runDropped', id);
    return null;
  }

  /** Closes again each run, ended before `t`, whose last fixes or turns came only after it had closed. */
  private complete(t: number): void {
    while (this.incomplete[0] && this.incomplete[0].builder.endT < t) {
      const run = this.incomplete.shift()!;
      const { startT, endT, totals } = run.builder;
      run.builder = new RunBuilder(this.context.trail, startT).update(endT);
      const { distanceM, turnCount } = run.builder.totals.figures;
      const gained = distanceM > totals.figures.distanceM || turnCount > totals.figures.turnCount;
      if (gained) this.events.emit('runClosed', run.record());
    }
  }
}
