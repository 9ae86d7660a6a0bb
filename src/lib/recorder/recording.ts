import type { ClosedSpan } from '~/engine/dividers';
import { LiveTally } from '~/engine/liveTally';
import type { Tally } from '~/engine/tally';
import type { FallEvent, RunRecord } from '~/model/run';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import type { Allowance } from './allowance';
import { isWait, OpenRun, type RunContext } from './openRun';
import type { RunWriter } from './runWriter';
import type { LiveState } from './types';

/** With a tick's delay and the write's own time, a kill loses 10 s at most. */
const CHECKPOINT_MS = 8 * SECOND_MS;
const AUTO_STOP_MS = 10 * MINUTE_MS;

type LiveFigures = Pick<
  LiveState,
  'maxSpeedMs' | 'avgSpeedMs' | 'distanceM' | 'verticalM' | 'turnCount' | 'score'
>;

/** One Start: it turns the engine's spans into runs, and hands them to the writer. */
export class Recording {
  /** A run has closed and the day allows no other. */
  limitReached = false;
  private open: OpenRun | null = null;
  private checkpointT = -Infinity;
  private now: number;
  private heldT: number;
  private closedRuns = 0;
  private closedVerticalM = 0;
  private readonly tally: LiveTally;
  private shown: { tally: Tally; figures: LiveFigures } | null = null;

  constructor(
    readonly context: RunContext,
    private readonly writer: RunWriter,
    private readonly allowance: Allowance,
  ) {
    const { engine } = context;
    this.now = this.heldT = engine.startT;
    this.tally = new LiveTally(engine, engine.startT);
    if (engine.divider.open) this.open = this.newRun();
  }

  tick(now: number): void {
    this.now = now;
    const { divider } = this.context.engine;
    this.close(divider.advance(now));
    if (this.limitReached || !divider.open) return;
    this.open ??= this.newRun();
    if (now - this.checkpointT >= CHECKPOINT_MS) this.checkpoint();
  }

  /** Starts the wait for auto-stop over. */
  hold(now: number): void {
    this.heldT = now;
  }

  isIdle(now: number): boolean {
    return now - Math.max(this.heldT, this.context.engine.lastMotionT) >= AUTO_STOP_MS;
  }

  /** Gives the runs that this closes. */
  finish(endT: number): RunRecord[] {
    return this.close(this.context.engine.finish(Math.round(endT)));
  }

  /** Gives the id of the run that took the fall, or `null` between runs. */
  addFall(fall: FallEvent): string | null {
    if (!this.open) return null;
    this.open.falls.push(fall);
    this.checkpoint();
    return this.open.id;
  }

  isOpen(runId: string): boolean {
    return this.open?.id === runId;
  }

  checkpoint(): void {
    const { open } = this;
    const span = this.context.engine.divider.open;
    if (!open || !span) return;
    this.checkpointT = this.now;
    this.writer.checkpoint(open.id, () => open.snapshot(span, this.now));
  }

  /** For the whole Start. They correct themselves as the track does. */
  figures(): LiveFigures {
    const { engine, plan } = this.context;
    const tally = this.tally.current();
    if (this.shown?.tally !== tally) {
      const { maxSpeedMs, avgSpeedMs, distanceM, verticalM } = tally.totals.figures();
      const { score } = tally.card.result(plan.facility !== null);
      const { turnCount } = tally;
      const figures = { maxSpeedMs, avgSpeedMs, distanceM, verticalM, turnCount, score };
      this.shown = { tally, figures };
    }
    if (!plan.facility) return this.shown.figures;
    const verticalM = this.closedVerticalM + (engine.divider.open?.lapM ?? 0);
    return { ...this.shown.figures, verticalM };
  }

  /** A lap counts while it is still under way. */
  get runCount(): number {
    return this.closedRuns + (this.context.engine.divider.open?.lapM ? 1 : 0);
  }

  private newRun(): OpenRun {
    return new OpenRun(this.context, this.tally);
  }

  private close(spans: ClosedSpan[]): RunRecord[] {
    const records: RunRecord[] = [];
    for (const span of spans) {
      if (this.limitReached) break;
      const record = (this.open ?? this.newRun()).close(span);
      const { run } = record;
      this.open = null;
      this.checkpointT = -Infinity;
      if (isWait(span, run, run.turnCount) && run.fallCount === 0) {
        this.writer.forget(record);
        continue;
      }
      records.push(record);
      this.writer.save(record);
      if (!run.countsTowardLimit) continue;
      this.closedRuns++;
      this.closedVerticalM += run.verticalM;
      this.allowance.count(run);
      this.limitReached = !this.allowance.allowsRunAt(this.now);
    }
    return records;
  }
}
