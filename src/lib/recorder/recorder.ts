import pLimit from 'p-limit';

import type { MeasuredTurn } from '~/engine/turns/measure';
import type { Alarm } from '~/lib/ports/alarm';
import type { SensorFeed } from '~/lib/ports/sensorFeed';
import type { TempoSource } from '~/lib/ports/tempoSource';
import type { Archive } from '~/lib/storage/types';
import type { Run, RunRecord } from '~/model/run';
import { HOUR_MS, SECOND_MS } from '~/util/time';
import { Alerts } from './alerts';
import { Allowance } from './allowance';
import { Display } from './display';
import { Recording } from './recording';
import { RunWriter } from './runWriter';
import { Sensors } from './sensors';
import { StandInTimer } from './standInTimer';
import { TempoPoll } from './tempoPoll';
import type { LiveState, RecorderEvent, RunPlan } from './types';
import { WriteQueue } from './writeQueue';

const MAX_WATCH_MS = 8 * HOUR_MS;

interface RecorderOptions {
  feed: SensorFeed;
  archive: Archive;
  alarm: Alarm;
  tempo: TempoSource;
  isPro(): boolean;
  utcOffsetMin(t: number): number;
  onState(state: LiveState): void;
  onEvent(event: RecorderEvent): void;
  /** Each turn of a recording, as soon as it ends. */
  onTurn(turn: MeasuredTurn): void;
}

/** Idle, watching for falls, or recording. All its deadlines are checked on the feed's ticks. */
export class Recorder {
  private recording: Recording | null = null;
  private plan: RunPlan | null = null;
  /** When watching will end; `null` when it is off. */
  private watchEndT: number | null = null;
  /** A Start is waiting for the feed. */
  private starting = false;
  /** Stops that are waiting for their save, with the feed still on. */
  private stopping = 0;
  /** The second of the engine that has been dealt with. */
  private second = NaN;

  private readonly presses = pLimit(1);
  private readonly queue = new WriteQueue(() => this.publish());
  private readonly timer = new StandInTimer(() => this.onTimer());
  private readonly writer: RunWriter;
  private readonly allowance: Allowance;
  private readonly tempo: TempoPoll;
  private readonly display: Display;
  private readonly sensors: Sensors;
  private readonly alerts: Alerts;

  constructor(private readonly options: RecorderOptions) {
    const { archive, feed, alarm, onEvent, utcOffsetMin } = options;
    this.writer = new RunWriter(archive, this.queue, onEvent);
    this.allowance = new Allowance(options);
    this.tempo = new TempoPoll(options.tempo);
    this.display = new Display(options.onState);
    this.alerts = new Alerts({
      alarm,
      utcOffsetMin,
      writer: this.writer,
      now: () => this.now(),
      connection: () => this.sensors.connection,
      recording: () => this.recording,
      plan: () => this.plan,
      onChange: () => (this.alerts.needsFeed ? this.publish() : void this.settleFeed()),
    });
    this.sensors = new Sensors(feed, () => this.wantedFeed(), {
      onFix: () => this.publish(),
      onStatus: () => this.publish(),
      onTick: now => this.onTick(now),
      onFall: fall => this.alerts.fell(fall),
      onTurn: turn => this.onTurn(turn),
      bpm: () => this.tempo.bpm,
    });
  }

  get state(): LiveState {
    return this.display.state;
  }

  /** Opens the archive, stops leftovers and brings back an alert. Gives the recovered runs. */
  async launch(): Promise<Run[]> {
    const { archive } = this.options;
    this.sensors.leftOn = !this.sensors.connection;
    // The alert is asked for first, so that a slow or failed recovery cannot hold it up.
    const resumed = archive.alert().then(stored => {
      if (stored) this.alerts.resume(stored);
      return this.settleFeed();
    });
    const opened = archive.open();
    await Promise.allSettled([this.settleFeed(), resumed, opened]);
    await resumed;
    return opened;
  }

  /** Rejects when the feed fails to start. */
  start(plan: RunPlan): Promise<'started' | 'limitReached'> {
    return this.presses(async () => {
      if (this.recording) return 'started';
      const loaded = this.allowance.load(this.now());
      if (!this.options.isPro()) await loaded;
      if (!this.allowance.allowsRunAt(this.now())) return 'limitReached';
      await this.record(plan);
      return 'started';
    });
  }

  /** Watches for falls without recording. Rejects when the feed fails to start. */
  async watch(): Promise<void> {
    this.watchEndT = this.now() + MAX_WATCH_MS;
    try {
      await this.sensors.sync();
    } catch (error) {
      this.watchEndT = null;
      throw error;
    } finally {
      await this.settleFeed();
    }
  }

  /** Ends recording and watching, but no alert. Gives the runs it closed, once saving was tried. */
  async stop(): Promise<RunRecord[]> {
    this.watchEndT = null;
    this.stopping++;
    try {
      const closed = await this.presses(() => this.endRecording(this.now(), 'now'));
      this.publish();
      // iOS suspends the app within seconds of location going off.
      if (closed) await this.queue.tried();
      return closed ?? [];
    } finally {
      this.stopping--;
      await this.settleFeed();
    }
  }

  async testAlert(): Promise<void> {
    this.alerts.test();
    await this.settleFeed();
  }

  answerAlert(outcome: 'ok' | 'called'): void {
    this.alerts.answer(outcome);
  }

  /** Closes an alert that has gone quiet. */
  dismissAlert(): void {
    if (!this.alerts.unanswered) this.alerts.close();
  }

  /** Goes idle and drops all that is unsaved, so that the archive can be cleared for good. */
  async reset(): Promise<void> {
    this.watchEndT = null;
    await this.presses(() => {
      this.recording = null;
      this.alerts.close();
      this.queue.drop();
      this.allowance.reset();
    });
    await Promise.all([this.queue.tried(), this.settleFeed()]);
  }

  /** Resolves once every write so far has been tried, and its events have been sent. */
  flushed(): Promise<void> {
    return this.queue.tried();
  }

  private async record(plan: RunPlan): Promise<void> {
    const before = this.plan;
    this.plan = plan;
    this.starting = true;
    try {
      await this.sensors.sync();
      const connection = this.sensors.connection!;
      const terrain = { dropM: plan.facility?.dropM ?? null, splitAtLifts: !!plan.sessionId };
      const engine = connection.restart(this.now(), terrain);
      const { expectsMotion } = connection;
      const context = { engine, plan, expectsMotion, utcOffsetMin: this.options.utcOffsetMin };
      this.recording = new Recording(context, this.writer, this.allowance);
      this.tempo.restart(engine.startT);
    } catch (error) {
      this.plan = before;
      throw error;
    } finally {
      this.starting = false;
      await this.settleFeed();
    }
  }

  private endRecording(now: number, at: 'now' | 'lastMotion'): RunRecord[] | null {
    const { recording } = this;
    if (!recording) return null;
    const { engine } = recording.context;
    engine.tick(now, this.options.feed.ended);
    this.recording = null;
    this.sensors.connection?.restart(now);
    const { lastT } = engine.activity.data;
    // A trace gives the same run however long after its end that run is stopped.
    if (this.options.feed.ended) return recording.finish(lastT);
    return recording.finish(at === 'now' ? Math.max(now, lastT) : engine.lastMotionT);
  }

  private onTick(now: number): void {
    const { connection } = this.sensors;
    connection?.engine.tick(now, this.options.feed.ended);
    this.alerts.tick(now);
    // The rest is done on the engine's whole seconds, so that the elapsed time steps evenly.
    const second = Math.floor((now - (connection?.engine.startT ?? 0)) / SECOND_MS);
    if (second === this.second) return;
    this.second = second;
    if (this.recording) this.tickRecording(this.recording, now);
    else this.tickWatching(now);
    this.queue.tick(now);
    this.publish(now);
  }

  private tickRecording(recording: Recording, now: number): void {
    this.tempo.tick(now);
    recording.tick(now);
    if (this.alerts.unanswered) recording.hold(now);
    const { limitReached } = recording;
    if (!limitReached && !recording.isIdle(now)) return;
    this.watchEndT = now + MAX_WATCH_MS;
    this.endRecording(now, 'lastMotion');
    this.publish(now);
    this.options.onEvent({ type: limitReached ? 'limitReached' : 'autoStopped' });
  }

  private tickWatching(now: number): void {
    this.sensors.connection?.forgetOld(now);
    if (this.watchEndT === null || now < this.watchEndT || this.alerts.needsFeed) return;
    this.watchEndT = null;
    void this.settleFeed();
    this.options.onEvent({ type: 'watchEnded' });
  }

  private onTurn(measured: MeasuredTurn): void {
    this.alerts.turn(measured.turn);
    if (this.recording) this.options.onTurn(measured);
  }

  private onTimer(): void {
    this.onTick(this.now());
    if (!this.sensors.busy) void this.settleFeed();
  }

  private wantedFeed(): { indoor: boolean } | null {
    if (this.starting || this.recording || this.watchEndT !== null) {
      return { indoor: !!this.plan?.facility };
    }
    if (this.alerts.needsFeed) return { indoor: !!this.alerts.state?.facilityId };
    return this.stopping > 0 ? this.sensors.connection : null;
  }

  /** For callers who cannot act on a feed that fails to start: the timer tries it again. */
  private async settleFeed(): Promise<void> {
    this.publish();
    await this.sensors.sync().catch(() => {});
    this.publish();
  }

  private publish(now = this.now()): void {
    const { recording } = this;
    const { connection, leftOn } = this.sensors;
    const saveFailed = this.queue.failed;
    const watching = this.watchEndT !== null || this.alerts.needsFeed;
    if (!recording && !watching && !this.starting) this.plan = null;
    this.timer.run(!connection && (saveFailed || leftOn || watching));
    const status = recording ? 'recording' : watching && connection ? 'watching' : 'idle';
    const plan = status === 'idle' ? null : this.plan;
    const overall = { status, plan, saveFailed, alert: this.alerts.state } as const;
    this.display.show(overall, connection, recording, now);
  }

  private now(): number {
    return Math.round(this.options.feed.now());
  }
}
