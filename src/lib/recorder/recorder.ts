import pLimit from 'p-limit';

import type { Fall } from '~/engine/falls/fallDetector';
import type { MeasuredTurn } from '~/engine/turns/measure';
import { FallAlert } from '~/lib/alert/fallAlert';
import type { AlertState } from '~/lib/alert/state';
import type { Alarm } from '~/lib/ports/alarm';
import type { SensorFeed } from '~/lib/ports/sensorFeed';
import type { TempoSource } from '~/lib/ports/tempoSource';
import type { Archive } from '~/lib/storage/types';
import type { Run, RunRecord } from '~/model/run';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '~/util/time';
import { Allowance } from './allowance';
import { Display } from './display';
import { FallLog } from './fallLog';
import { Recording } from './recording';
import { RunWriter } from './runWriter';
import { Sensors } from './sensors';
import { TempoPoll } from './tempoPoll';
import type { LiveState, RecorderEvent, RunPlan } from './types';
import { WriteQueue } from './writeQueue';

const MAX_WATCH_MS = 8 * HOUR_MS;
/** While watching, the engine starts afresh this often, so that nothing piles up in it. */
const WATCH_MEMORY_MS = 10 * MINUTE_MS;
const RETRY_MS = 3 * SECOND_MS;

export interface RecorderOptions {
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
  /** A Start is waiting for the feed. */
  private starting = false;
  /** Stops that are waiting for their save, with the feed still on. */
  private saving = 0;
  private watching = false;
  /** When watching, or the feed that an alert alone keeps on, comes to its end. */
  private watchEndT = Infinity;
  private secondT = -Infinity;
  private retryT = -Infinity;
  private timer: ReturnType<typeof setTimeout> | null = null;

  private readonly presses = pLimit(1);
  private readonly queue = new WriteQueue(() => this.publishWrites());
  private readonly writer: RunWriter;
  private readonly allowance: Allowance;
  private readonly tempo: TempoPoll;
  private readonly display: Display;
  private readonly sensors: Sensors;
  private readonly fallLog: FallLog;
  private readonly alert: FallAlert;

  constructor(private readonly options: RecorderOptions) {
    const { archive, feed, alarm, onEvent, utcOffsetMin } = options;
    const writer = (this.writer = new RunWriter(archive, this.queue, onEvent));
    this.allowance = new Allowance(options);
    this.tempo = new TempoPoll(options.tempo);
    this.display = new Display(options.onState);
    this.fallLog = new FallLog({ writer, utcOffsetMin, recording: () => this.recording });
    this.alert = new FallAlert({
      alarm,
      onChange: alert => this.onAlert(alert),
      onPulse: (fromT, toT) => this.sensors.connection?.falls.ignoreVibration(fromT, toT),
    });
    this.sensors = new Sensors(feed, () => this.wantedFeed(), {
      onFix: () => this.publish(),
      onStatus: () => this.publish(),
      onTick: now => this.onTick(now),
      onFall: fall => this.onFall(fall),
      onTurn: turn => this.onTurn(turn),
      bpm: () => this.tempo.bpm,
    });
  }

  get state(): LiveState {
    return this.display.state;
  }

  /** Opens the archive, stops leftovers and brings back an alert. Gives the recovered runs. */
  async launch(): Promise<Run[]> {
    const { archive, feed } = this.options;
    // Asked for first, so that neither a long migration nor a full disk keeps an alert away.
    const resumed = archive.alert().then(stored => {
      if (!stored || this.alert.state?.fall) return;
      this.fallLog.resumed(stored);
      this.alert.resume(stored, feed.now());
    });
    const opened = archive.open();
    this.sensors.leftOn = !this.sensors.connection;
    await Promise.allSettled([this.settleFeed(), resumed, opened]);
    await this.settleFeed();
    await resumed;
    return opened;
  }

  /** Rejects when the feed fails to start. */
  start(plan: RunPlan): Promise<'started' | 'limitReached'> {
    return this.presses(async () => {
      if (this.recording) return 'started';
      const { feed, isPro } = this.options;
      const loaded = this.allowance.load(feed.now());
      if (!isPro()) await loaded;
      if (!this.allowance.allowsRunAt(feed.now())) return 'limitReached';
      await this.record(plan);
      return 'started';
    });
  }

  /** Watches for falls without recording. Rejects when the feed fails to start. */
  async watch(): Promise<void> {
    if (this.recording) return;
    if (!this.wantedFeed()) this.plan = null;
    this.watchFrom(this.options.feed.now());
    try {
      await this.sensors.sync();
    } catch (error) {
      this.watching = false;
      throw error;
    } finally {
      this.publish();
    }
  }

  /** Ends recording and watching, but no alert. Gives the runs that it closed, once saving was tried. */
  async stop(): Promise<RunRecord[]> {
    this.watching = false;
    this.saving++;
    try {
      const closed = await this.presses(() => this.endRecording(this.options.feed.now()));
      this.publish();
      // iOS suspends the app within seconds of location going off.
      if (closed.length > 0) await this.queue.tried();
      return closed;
    } finally {
      this.saving--;
      await this.settleFeed();
    }
  }

  async testAlert(): Promise<void> {
    this.raise(null);
    await this.settleFeed();
  }

  answerAlert(outcome: 'ok' | 'called'): void {
    this.fallLog.answer(outcome);
    if (outcome === 'called') this.alert.call();
    else this.alert.dismiss();
  }

  /** Closes an alert that has gone quiet. */
  dismissAlert(): void {
    if (!this.isUnanswered()) this.alert.dismiss();
  }

  /** Goes idle and drops all that is unsaved, so that the archive can be cleared for good. */
  async reset(): Promise<void> {
    this.watching = false;
    await this.presses(() => {
      this.recording = null;
      this.alert.dismiss();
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
    const { feed, utcOffsetMin } = this.options;
    const before = this.plan;
    this.plan = plan;
    this.starting = true;
    try {
      await this.sensors.sync();
      const connection = this.sensors.connection!;
      const terrain = { dropM: plan.facility?.dropM ?? null, splitAtLifts: !!plan.sessionId };
      const engine = connection.restart(feed.now(), terrain);
      const expectsMotion = !!(connection.status?.accelerometer || connection.status?.gyroscope);
      const context = { engine, plan, expectsMotion, utcOffsetMin };
      this.recording = new Recording(context, this.writer, this.allowance);
      this.secondT = engine.startT;
      this.tempo.restart(engine.startT);
    } catch (error) {
      this.plan = before;
      throw error;
    } finally {
      this.starting = false;
      await this.settleFeed();
    }
  }

  private endRecording(now: number, cutT?: number): RunRecord[] {
    const { recording } = this;
    if (!recording) return [];
    const { engine } = recording.context;
    engine.tick(Math.round(now));
    const closed = recording.finish(cutT ?? Math.max(now, engine.activity.data.lastT));
    this.recording = null;
    this.watchEndT = now + MAX_WATCH_MS;
    this.sensors.connection?.restart(now);
    return closed;
  }

  private watchFrom(now: number): void {
    this.watching = true;
    this.watchEndT = now + MAX_WATCH_MS;
  }

  private onTick(now: number): void {
    const { connection } = this.sensors;
    connection?.engine.tick(now);
    this.alert.tick(now, connection?.position ?? null);
    if (now < this.secondT) return;
    // On the engine's whole seconds, so that the elapsed time steps evenly.
    this.secondT = now + SECOND_MS - ((now - (connection?.engine.startT ?? now)) % SECOND_MS);
    if (this.recording) this.tickRecording(this.recording, now);
    else this.tickWatching(now);
    if (now >= this.retryT && this.queue.failed) {
      this.retryT = now + RETRY_MS;
      this.queue.retry();
    }
    this.publish(now);
  }

  private tickRecording(recording: Recording, now: number): void {
    this.tempo.tick(now);
    recording.tick(now);
    if (this.isUnanswered()) recording.hold(now);
    const { limitReached } = recording;
    if (!limitReached && !recording.isIdle(now)) return;
    this.endRecording(now, recording.context.engine.lastMotionT);
    this.watchFrom(now);
    this.publish(now);
    this.options.onEvent({ type: limitReached ? 'limitReached' : 'autoStopped' });
  }

  private tickWatching(now: number): void {
    const { connection } = this.sensors;
    if (connection && now - connection.engine.startT >= WATCH_MEMORY_MS) connection.restart(now);
    if (now < this.watchEndT || this.isUnanswered()) return;
    const wasWatching = this.watching;
    this.watching = false;
    this.watchEndT = Infinity;
    this.alert.dismiss();
    if (wasWatching) this.options.onEvent({ type: 'watchEnded' });
    void this.settleFeed();
  }

  private onFall(fall: Fall): void {
    this.raise(this.fallLog.add(fall, this.sensors.connection?.position ?? null, this.plan));
  }

  private raise(fall: AlertState['fall']): void {
    const now = Math.round(this.options.feed.now());
    const position = this.sensors.connection?.position ?? null;
    const facilityId = (this.wantedFeed() && this.plan?.facility?.code) ?? null;
    this.alert.raise({ now, position, facilityId, fall });
  }

  private onAlert(alert: AlertState | null): void {
    if (alert && !this.watching) this.watchEndT = alert.raisedAt + MAX_WATCH_MS;
    this.fallLog.alertChanged(alert);
    this.publish();
    if (!alert) void this.settleFeed();
  }

  private onTurn(measured: MeasuredTurn): void {
    this.alert.turn(measured.turn);
    if (this.recording) this.options.onTurn(measured);
  }

  private isUnanswered(): boolean {
    const stage = this.alert.state?.stage;
    return stage === 'countdown' || stage === 'unanswered';
  }

  private wantedFeed(): { indoor: boolean } | null {
    const { connection } = this.sensors;
    const alert = this.alert.state;
    if (this.starting || this.recording) return { indoor: !!this.plan?.facility };
    if (this.watching) return { indoor: !!this.plan?.facility };
    if (connection && (alert || this.saving > 0)) return connection;
    return alert && { indoor: alert.facilityId !== null };
  }

  /** For callers who cannot act on a feed that fails: the timer tries again where it matters. */
  private async settleFeed(): Promise<void> {
    this.publish();
    await this.sensors.sync().catch(() => {
      this.watching = false;
    });
    if (!this.wantedFeed()) this.plan = null;
    this.publish();
  }

  private publishWrites(): void {
    if (this.queue.failed !== this.state.saveFailed) this.publish();
  }

  private publish(now = this.options.feed.now()): void {
    const { recording } = this;
    const { connection, leftOn } = this.sensors;
    const alert = this.alert.state;
    const saveFailed = this.queue.failed;
    const watching = connection && (this.watching || alert);
    const status = recording ? 'recording' : watching ? 'watching' : 'idle';
    const plan = status === 'idle' ? null : this.plan;
    if (!connection && (saveFailed || leftOn || this.isUnanswered())) this.tickByTimer();
    this.display.show({ status, plan, saveFailed, alert }, connection, recording, now);
  }

  /** With the feed off there are no ticks, so a timer stands in for what is left to do. */
  private tickByTimer(): void {
    this.timer ??= setTimeout(() => {
      this.timer = null;
      if (this.sensors.connection) return;
      this.onTick(Math.round(this.options.feed.now()));
      if (this.sensors.busy) this.publish();
      else void this.settleFeed();
    }, SECOND_MS);
  }
}
