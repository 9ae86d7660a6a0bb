import EventEmitter from 'eventemitter3';
import pLimit from 'p-limit';

import type { Fall } from '~/engine/falls/fallDetector';
import { LONGEST_HALT_MS } from '~/engine/segments/parts';
import type { Trail } from '~/engine/trail';
import type { SensorFeed } from '~/lib/ports/sensorFeed';
import type { TempoSource } from '~/lib/ports/tempoSource';
import { TempoPoll } from '~/lib/rhythm/tempoPoll';
import type { Facility } from '~/model/facility';
import type { RunRecord } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { Allowance, type AllowanceOptions } from './allowance';
import { type Duty, hasDrivenAway, isSamePlan, MAX_WATCH_MS, nextRunT, type RunPlan } from './duty';
import type { Notice, RecorderEvents } from './events';
import { fallEventOf, type RunContext, runOfFall } from './openRun';
import { Outing } from './outing';
import { Sensors, type Spell } from './sensors';
import { dutyOf, planOf, type Recording, type State } from './state';

/** While nothing is recorded and no alert is up, nothing is urgent, and hours of it cost battery. */
const IDLE_STEP_MS = 5 * SECOND_MS;

export interface RecorderOptions extends AllowanceOptions {
  feed: SensorFeed;
  tempo: TempoSource;
  /** Resolves once what has been announced has been written, or tried. */
  saved(): Promise<void>;
  /** The error that a run would meet however much room there is, or `null`. */
  refusal(): unknown;
}

/** What an alert asks of the recorder: the feed on with its fixes, and while it sounds no auto-stop. */
export type Hold = 'sounding' | 'quiet';

/**
 * Turns presses and samples into runs, and announces what happens. All its deadlines are checked
 * on the feed's ticks. Listeners reach back only by `hold`, `maskVibration`, `saved` with `stayOnUntil`, and `spareBattery`.
 */
export class Recorder extends EventEmitter<RecorderEvents> {
  private state: State = { status: 'idle' };
  private watchAsked = false;
  private held: Hold | null = null;
  private soundedT = -Infinity;
  private advancedT = -Infinity;
  private announcedT = -Infinity;
  private readonly presses = pLimit(1);
  private readonly allowance: Allowance;
  private readonly tempo: TempoPoll;
  private readonly sensors: Sensors;

  constructor(private readonly options: RecorderOptions) {
    super();
    this.allowance = new Allowance(options);
    this.tempo = new TempoPoll(options.tempo);
    this.sensors = new Sensors(options.feed, {
      wanted: () =>
        this.state.status === 'idle' && !this.held ? null : { indoor: !!this.hall && !this.held },
      unasked: () => this.unasked,
      onTick: now => this.onTick(now),
      onFall: fall => this.onFall(fall),
      onFix: () => this.state.status === 'recording' && this.advance(this.now()),
      onChange: () => this.advance(this.now()),
    });
  }

  get plan(): RunPlan | null {
    return planOf(this.state);
  }

  /** Only while recording is the skier known to be in it. */
  get hall(): Facility | null {
    return this.state.status === 'recording' ? this.state.context.plan.facility : null;
  }

  /** The sensors are on, and the skier pressed neither Start nor the watch for that. */
  private get unasked(): boolean {
    return this.state.status !== 'recording' && !this.watchAsked && !this.held;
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
    return this.presses(async () => {
      if (this.plan && !isSamePlan(this.plan, plan)) {
        this.leavePlan(true);
        void this.sensors.settle();
      }
      if (this.state.status === 'recording') return 'started';
      if (this.options.refusal()) throw this.options.refusal();
      const loaded = this.allowance.load(this.now());
      if (!this.options.isPro()) await loaded;
      if (!this.allowance.allowsRunAt(this.now())) return 'limitReached';
      if (this.state.status === 'waiting') {
        // The wait is over even if the feed then fails, and listeners can tell this from a resume.
        this.enterWatching(this.now());
        this.announce(this.now());
      }
      await this.sensors.during({ indoor: plan.facility !== null }, spell => {
        const startT = this.now();
        this.enterRecording(this.follow(spell, plan, startT), startT);
      });
      return 'started';
    });
  }

  /** Watches for falls without recording. Rejects when the feed fails to start. */
  watch(): Promise<void> {
    const enter = async () => {
      const { state, watchAsked } = this;
      this.watchAsked = true;
      if (state.status === 'idle' || state.status === 'watching') this.enterWatching(this.now());
      const entered = this.state;
      await this.sensors.require(() => {
        if (this.state === entered) Object.assign(this, { state, watchAsked });
      });
    };
    // Only a Stop can come before it. A Start may be waiting for storage, which a watch must not.
    return this.state.status === 'recording' ? this.presses(enter) : enter();
  }

  /**
   * After a kill. It watches at once, and waits for the next run once `recovered` says that runs can
   * be stored and that the one cut off has been counted. A feed that fails to start is tried again.
   */
  async resume({ plan, watchAsked, untilT }: Duty, recovered: Promise<boolean>): Promise<void> {
    if (this.state.status !== 'idle' || this.now() >= untilT) return;
    const watching: State = (this.state = { status: 'watching', plan, untilT });
    this.watchAsked = watchAsked;
    await this.sensors.settle();
    if (!plan || !(await recovered)) return;
    await this.allowance.load(this.now());
    const { spell } = this.sensors;
    const sinceT = this.now();
    if (this.state !== watching || !spell || !this.allowance.allowsRunAt(sinceT)) return;
    this.state = { status: 'waiting', context: this.follow(spell, plan, sinceT), sinceT, untilT };
    this.advance(sinceT);
  }

  /**
   * Ends all but an alert, and but a watch from before the run. Gives the runs that it closed, once
   * saving them has been tried.
   */
  stop(): Promise<RunRecord[]> {
    if (this.state.status !== 'recording') this.enterIdle();
    return this.closing(() =>
      this.state.status === 'recording' ? this.finish(this.state, this.watchAsked) : null,
    );
  }

  /**
   * For the beginning or the end of a lesson: nothing more is recorded, started or filed under the
   * plan. An alert and a watch go on. Gives the runs that it closed, once saving them has been tried.
   */
  endPlan(): Promise<RunRecord[]> {
    return this.closing(() => this.plan && this.leavePlan(this.watchAsked));
  }

  /** In a lesson or a hall, closes the run under way, and records on. Resolves once saving has been tried. */
  async nextRun(): Promise<void> {
    await this.presses(() => {
      this.advance(this.now());
      if (this.state.status !== 'recording') return;
      this.state.outing.cut();
      this.advance(this.now());
    });
    await this.options.saved();
  }

  /** Saves the run while the battery still allows it, and goes on watching. */
  spareBattery(): void {
    if (this.state.status !== 'recording') return;
    this.finish(this.state, true);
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
      this.enterIdle();
      this.allowance.reset();
      return this.sensors.settle();
    });
  }

  /** Resolves once the feed has followed, if it can. */
  hold(hold: Hold | null): Promise<void> {
    this.held = hold;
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

  private follow({ engine, status }: Spell, plan: RunPlan, startT: number): RunContext {
    const indoor = plan.facility !== null;
    const trail = engine.follow({ startT, indoor, bpm: () => this.tempo.bpm });
    const expectsMotion = status.accelerometer || status.gyroscope;
    this.tempo.restart(startT);
    const { utcOffsetMin } = this.options;
    return { trail, plan, expectsMotion, utcOffsetMin, toldOfLowerSlope: false };
  }

  /** Takes its turn among the presses, but does not hold them up while what `close` gives is saved. */
  private async closing(close: () => RunRecord[] | null): Promise<RunRecord[]> {
    const { closed, saving } = await this.presses(() => {
      const runs = close();
      const { sensors, options } = this;
      return {
        closed: runs ?? [],
        saving: runs ? sensors.release(options.saved) : sensors.settle(),
      };
    });
    await saving;
    return closed;
  }

  private leavePlan(watchOn: boolean): RunRecord[] {
    const { state } = this;
    if (state.status === 'recording') return this.finish(state, watchOn);
    this.state = state.status === 'watching' ? { ...state, plan: null } : { status: 'idle' };
    if (state.status === 'waiting' && watchOn) this.enterWatching(this.now());
    this.advance(this.now());
    return [];
  }

  private finish({ context: { trail }, outing }: Recording, watchOn: boolean): RunRecord[] {
    this.state = { status: 'idle' };
    if (watchOn) this.enterWatching(this.now());
    this.sensors.spell!.engine.unfollow();
    const endT = Math.round(trail.deliveries.data.lastT);
    const closed = outing.end(endT, trail.finish(endT).revisedT);
    this.advance(this.now());
    return closed;
  }

  private enterIdle(): void {
    this.state = { status: 'idle' };
    this.watchAsked = false;
  }

  private enterRecording(context: RunContext, startT: number): void {
    const outing = new Outing(context, startT, this.allowance, this);
    this.state = { status: 'recording', context, outing };
  }

  private enterWatching(now: number): void {
    this.state = { status: 'watching', plan: this.plan, untilT: now + MAX_WATCH_MS };
  }

  private onTick(now: number): void {
    this.emit('tick', now, this.sensors.spell?.engine.receiver.position ?? null);
    const { state } = this;
    const recording = state.status === 'recording';
    const stepMs = recording || this.held ? SECOND_MS : IDLE_STEP_MS;
    if (now - this.advancedT >= stepMs) return this.advance(now);
    // Each fix moves everything on, but the elapsed time must step on its own whole seconds.
    if (recording && (now - state.outing.whole.startT) % SECOND_MS < now - this.announcedT) {
      this.announce(now);
    }
  }

  private onFall(detected: Fall): void {
    const { state } = this;
    const { position } = this.sensors.spell!.engine.receiver;
    const fall = fallEventOf(detected, position);
    let runId = state.status === 'recording' ? state.outing.addFall(fall) : null;
    if (runId === null) {
      const record = runOfFall(
        fall,
        this.plan && { ...this.plan, facility: this.hall },
        this.options.utcOffsetMin(fall.t),
      );
      runId = record.run.id;
      this.emit('runClosed', record);
    }
    this.emit('fall', fall, { runId, position });
  }

  /** Catches up with the samples, takes whatever step is due, and announces how things stand. */
  private advance(now: number): void {
    this.advancedT = now;
    if (this.held === 'sounding') this.soundedT = now;
    const { state } = this;
    const trail = this.followedTrail(now);
    const news = trail?.update(now);
    const notice = this.step(now, news?.revisedT ?? Infinity);
    trail?.forgetSettled();
    this.announce(now);
    // Fixes are off only while a hall is being skied.
    if (this.state !== state && this.plan?.facility) void this.sensors.settle();
    if (notice) this.emit('notice', notice);
    if (news?.turns.length) for (const turn of news.turns) this.emit('turn', turn);
  }

  private announce(now: number): void {
    this.announcedT = now;
    const { state, plan } = this;
    const sensors = this.sensors.spell;
    const outing = state.status === 'recording' ? state.outing : null;
    const status = state.status === 'idle' && this.held && sensors ? 'watching' : state.status;
    this.emit('changed', {
      now,
      status,
      plan,
      sensors,
      fallWatch: this.sensors.check(now),
      duty: dutyOf(state, this.watchAsked, now),
      skiing: outing?.whole ?? null,
      descents: outing?.descents ?? null,
      runCount: outing?.runCount ?? 0,
    });
  }

  /** Watching needs a trail only to tell a table from the slope, or that a fallen skier is up again. */
  private followedTrail(now: number): Trail | null {
    const { state } = this;
    if ('context' in state) return state.context.trail;
    const engine = this.sensors.spell?.engine;
    const needed = this.held === 'sounding' || (state.status === 'watching' && this.unasked);
    if (engine && needed)
      return engine.trail ?? engine.follow({ startT: now, indoor: false, bpm: () => null });
    if (engine?.trail) engine.unfollow();
    return null;
  }

  private step(now: number, revisedT: number): Notice | null {
    const { state } = this;
    if (state.status === 'idle') return null;
    if (state.status !== 'watching') this.tempo.tick(now);
    if (state.status === 'recording') return this.stepRecording(state, now, revisedT);
    if (state.status === 'waiting') {
      const { trail } = state.context;
      const startT = nextRunT(trail.segmenter.parts, state.sinceT);
      if (startT !== null) {
        this.enterRecording(state.context, startT);
        return this.step(now, Infinity) ?? 'resumed';
      }
      if (hasDrivenAway(trail.segmenter.parts, now) && !this.held) return this.leave('droveAway');
    }
    return now >= state.untilT && !this.held ? this.leave('watchEnded') : null;
  }

  private stepRecording(
    { context, outing }: Recording,
    now: number,
    revisedT: number,
  ): Notice | null {
    outing.update(now, revisedT);
    const motionT = Math.max(outing.whole.startT, context.trail.lastMotionT(now));
    if (!outing.limitReached && now - Math.max(motionT, this.soundedT) < LONGEST_HALT_MS)
      return null;
    outing.end(Math.round(motionT), Infinity);
    if (outing.limitReached) {
      this.enterWatching(now);
      return 'limitReached';
    }
    this.state = {
      status: 'waiting',
      context,
      sinceT: outing.whole.endT,
      untilT: now + MAX_WATCH_MS,
    };
    return this.step(now, Infinity) ?? 'autoStopped';
  }

  private leave(notice: Notice): Notice {
    this.enterIdle();
    void this.sensors.release(this.options.saved);
    return notice;
  }
}
