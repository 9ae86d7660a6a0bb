import EventEmitter from 'eventemitter3';
import pLimit from 'p-limit';

import type { Fall } from '~/engine/falls/fallDetector';
import type { Trail } from '~/engine/trail';
import type { SensorFeed } from '~/lib/ports/sensorFeed';
import type { RunRecord } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { Allowance, type AllowanceOptions } from './allowance';
import { type Duty, isSamePlan, type RunPlan } from './duty';
import type { RecorderEvents } from './events';
import { fallEventOf, runOfFall } from './openRun';
import { Sensors, type Spell } from './sensors';
import { type Hold, States, type StatesOptions } from './states';

/** While nothing is recorded and no alert is up, nothing is urgent, and hours of it cost battery. */
const IDLE_STEP_MS = 5 * SECOND_MS;

export interface RecorderOptions extends AllowanceOptions, StatesOptions {
  feed: SensorFeed;
  /** Resolves once what has been announced has been written, or tried. */
  saved(): Promise<void>;
  /** The error that a run would meet however much room there is, or `null`. */
  refusal(): unknown;
}

/**
 * Hands presses and the feed's ticks to `States`, has the sensors follow, and announces what
 * happens. Listeners reach back only by `hold`, `maskVibration`, `stayOnUntil` and `spareBattery`.
 */
export class Recorder extends EventEmitter<RecorderEvents> {
  private advancedT = -Infinity;
  private announcedT = -Infinity;
  private readonly presses = pLimit(1);
  private readonly allowance: Allowance;
  private readonly states: States;
  private readonly sensors: Sensors;

  constructor(private readonly options: RecorderOptions) {
    super();
    this.allowance = new Allowance(options);
    const states = (this.states = new States(options, this.allowance, this));
    this.sensors = new Sensors(options.feed, {
      wanted: () =>
        states.status === 'idle' && !states.held ? null : { indoor: !!states.hall && !states.held },
      unasked: () => states.unasked,
      onTick: now => this.onTick(now),
      onFall: fall => this.onFall(fall),
      onFix: () => states.outing && this.advance(this.now()),
      onChange: () => this.advance(this.now()),
    });
  }

  get plan(): RunPlan | null {
    return this.states.plan;
  }

  now(): number {
    return Math.round(this.options.feed.now());
  }

  launch(): Promise<void> {
    return this.sensors.launch();
  }

  /**
   * Closes whatever goes on under another plan, also when it then starts nothing, and listeners
   * see `watching` in between. Rejects when the feed fails to start, or the run could not be stored.
   */
  start(plan: RunPlan): Promise<'started' | 'limitReached'> {
    const { states, sensors, allowance, options } = this;
    return this.presses(async () => {
      if (states.plan && !isSamePlan(states.plan, plan)) {
        this.leavePlan(true);
        void sensors.settle();
      }
      if (states.outing) return 'started';
      if (options.refusal()) throw options.refusal();
      const loaded = allowance.load(this.now());
      if (!options.isPro()) await loaded;
      if (!allowance.allowsRunAt(this.now())) return 'limitReached';
      // The wait may have ended in a run while storage answered.
      if (states.outing) return 'started';
      if (states.status === 'waiting') {
        // The wait is over even if the feed then fails, and listeners can tell this from a resume.
        states.toWatching(this.now());
        this.announce(this.now());
      }
      const indoor = plan.facility !== null;
      await sensors.during({ indoor }, spell => states.toRecording(spell, plan, this.now()));
      return 'started';
    });
  }

  /** Watches for falls without recording. Rejects when the feed fails to start. */
  watch(): Promise<void> {
    const enter = () => this.sensors.require(this.states.askWatch(this.now()));
    // Only a Stop can come before it. A Start may be waiting for storage, which a watch must not.
    return this.states.outing ? this.presses(enter) : enter();
  }

  /**
   * After a kill. It watches at once, and waits for the next run once `recovered` says that runs can
   * be stored and that the one cut off has been counted. A feed that fails to start is tried again.
   */
  async resume(duty: Duty, recovered: Promise<boolean>): Promise<void> {
    if (this.states.status !== 'idle' || this.now() >= duty.untilT) return;
    const toWaiting = this.states.resume(duty);
    await this.sensors.settle();
    if (!duty.plan || !(await recovered)) return;
    await this.allowance.load(this.now());
    if (this.sensors.spell) toWaiting(this.sensors.spell, this.now());
    this.advance(this.now());
  }

  /**
   * Ends all but an alert, and but a watch from before the run. Gives the runs that it closed, once
   * saving them has been tried.
   */
  stop(): Promise<RunRecord[]> {
    if (!this.states.outing) this.states.toIdle();
    return this.endPlan();
  }

  /**
   * For the beginning or the end of a lesson: nothing more is recorded, started or filed under the
   * plan. An alert and a watch go on. Gives the runs that it closed, once saving them has been tried.
   */
  async endPlan(): Promise<RunRecord[]> {
    const { states, sensors, options } = this;
    // The saving does not hold up the next press.
    const { closed, saving } = await this.presses(() =>
      states.plan
        ? { closed: this.leavePlan(states.watchAsked), saving: sensors.release(options.saved) }
        : { closed: [], saving: sensors.settle() },
    );
    await saving;
    return closed;
  }

  /** In a lesson or a hall, closes the run under way, and records on. Resolves once saving has been tried. */
  async nextRun(): Promise<void> {
    await this.presses(() => {
      this.advance(this.now());
      this.states.outing?.cut();
      this.advance(this.now());
    });
    await this.options.saved();
  }

  /** Saves the run while the battery still allows it, and goes on watching. */
  spareBattery(): void {
    if (!this.states.outing) return;
    this.leavePlan(true);
    this.emit('notice', 'batteryEmpty');
    void this.sensors.settle();
  }

  /** Keeps the feed on, outdoors, while `work` runs. Rejects when the feed fails to start. */
  withSensors<T>(work: (spell: Spell) => Promise<T>): Promise<T> {
    return this.sensors.during(null, work);
  }

  /** Goes idle without closing a run, and forgets the day's count. */
  abandon(): Promise<void> {
    return this.presses(() => {
      this.states.toIdle();
      this.allowance.reset();
      return this.sensors.settle();
    });
  }

  /** Resolves once the feed has followed, if it can. */
  hold(hold: Hold | null): Promise<void> {
    this.states.held = hold;
    return this.sensors.settle();
  }

  /** For a run that is in memory alone: without the feed, the system may end the app. */
  stayOnUntil(written: Promise<void>): void {
    void this.sensors.release(() => written);
  }

  /** The phone's own motor runs between these times. */
  maskVibration(fromT: number, toT: number): void {
    this.sensors.spell?.engine.falls.ignoreVibration(fromT, toT);
  }

  private leavePlan(watchOn: boolean): RunRecord[] {
    const closed = this.states.leavePlan(this.now(), watchOn);
    this.advance(this.now());
    return closed;
  }

  private onTick(now: number): void {
    this.emit('tick', now, this.sensors.spell?.engine.receiver.position ?? null);
    const { outing, held } = this.states;
    const stepMs = outing || held ? SECOND_MS : IDLE_STEP_MS;
    if (now - this.advancedT >= stepMs) return this.advance(now);
    // Each fix moves everything on, but the elapsed time must step on its own whole seconds.
    if (outing && (now - outing.whole.startT) % SECOND_MS < now - this.announcedT) {
      this.announce(now);
    }
  }

  /** The fall is announced before its run, so that the alert is the first to be stored. */
  private onFall(detected: Fall): void {
    const { outing, plan, hall } = this.states;
    const { position } = this.sensors.spell!.engine.receiver;
    const fall = fallEventOf(detected, position);
    const where = { position, facilityId: hall?.code ?? null };
    if (outing?.openRunId) {
      this.emit('fall', fall, { ...where, runId: outing.openRunId });
      outing.addFall(fall);
    } else {
      const filedUnder = plan && { ...plan, facility: hall };
      const record = runOfFall(fall, filedUnder, this.options.utcOffsetMin(fall.t));
      this.emit('fall', fall, { ...where, runId: record.run.id });
      this.emit('runClosed', record);
    }
  }

  /** Catches up with the samples, takes whatever step is due, and announces how things stand. */
  private advance(now: number): void {
    this.advancedT = now;
    const { states, sensors } = this;
    const before = states.current;
    const trail = states.trail ?? this.trailForFalls(now);
    const news = trail?.update(now);
    const notice = states.step(now, news?.revisedT ?? Infinity);
    trail?.forgetSettled();
    this.announce(now);
    if (states.current !== before) {
      // The sensors go off only once all is saved. Fixes are off only while a hall is being skied.
      void (states.status === 'idle' ? sensors.release(this.options.saved) : sensors.settle());
    }
    if (notice) this.emit('notice', notice);
    if (news?.turns.length) for (const turn of news.turns) this.emit('turn', turn);
  }

  private announce(now: number): void {
    this.announcedT = now;
    const { states } = this;
    const { outing } = states;
    const sensors = this.sensors.spell;
    this.emit('changed', {
      now,
      status: states.status === 'idle' && states.held && sensors ? 'watching' : states.status,
      plan: states.plan,
      sensors,
      fallWatch: this.sensors.check(now),
      duty: states.duty(now),
      skiing: outing?.whole ?? null,
      descents: outing?.descents ?? null,
      runCount: outing?.runCount ?? 0,
    });
  }

  /** Watching needs a trail only to tell a table from the slope, or that a fallen skier is up again. */
  private trailForFalls(now: number): Trail | null {
    const { status, held, unasked } = this.states;
    const engine = this.sensors.spell?.engine;
    if (engine && (held === 'sounding' || (status === 'watching' && unasked))) {
      return engine.trail ?? engine.follow({ startT: now, indoor: false, bpm: () => null });
    }
    if (engine?.trail) engine.unfollow();
    return null;
  }
}
