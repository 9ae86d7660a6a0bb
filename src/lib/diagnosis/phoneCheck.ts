import EventEmitter from 'eventemitter3';

import type { Alerts } from '~/lib/alert/alerts';
import { isSounding } from '~/lib/alert/fallAlert';
import type { Alarm } from '~/lib/ports/alarm';
import type { Vitals } from '~/lib/ports/vitals';
import type { Recorder } from '~/lib/recorder/recorder';
import type { Spell } from '~/lib/recorder/sensors';
import { blindnessOf } from '~/model/live';
import { SECOND_MS } from '~/util/time';
import type { CheckReport } from './findings';
import { type Delivered, Measurement } from './measurement';
import type { Taps } from './taps';

/** The steps, with their seconds. */
const STEPS = { left: 8, right: 8, locked: 44 };
export type CheckStep = keyof typeof STEPS;

/** When the phone should be locked in a pocket, in seconds from that step's start. */
const VOICE_S = 18;
const TONES_S = [28, 30, 32];

export type CheckState =
  | { stage: 'idle' }
  | { stage: CheckStep; secondsLeft: number }
  | { stage: 'done'; report: CheckReport };

interface Options {
  recorder: Recorder;
  alerts: Alerts;
  taps: Taps;
  alarm: Alarm;
  vitals: Vitals;
  isVisible(): boolean;
  say(what: CheckStep | 'voice' | 'done'): void;
}

/** A minute's guided test of the sensors, the voice and the alarm. It goes by the feed's ticks. */
export class PhoneCheck extends EventEmitter<{ changed(state: CheckState): void }> {
  private running: AbortController | null = null;
  private hiddenMs = 0;

  constructor(private readonly options: Options) {
    super();
  }

  /** Rejects when the feed fails to start. */
  async run(): Promise<void> {
    this.cancel();
    const { signal } = (this.running = new AbortController());
    const report = await this.options.recorder.withSensors(spell => this.gather(spell, signal));
    if (signal.aborted || !report) return;
    this.emit('changed', { stage: 'done', report });
    this.options.say('done');
  }

  cancel(): void {
    this.running?.abort();
    this.emit('changed', { stage: 'idle' });
  }

  private async gather(spell: Spell, signal: AbortSignal): Promise<CheckReport | null> {
    const { recorder, alerts, alarm, vitals, say } = this.options;
    const cues = new Map(TONES_S.map(second => [second, () => this.tone()]));
    cues.set(VOICE_S, () => say('voice'));
    const left = await this.measure('left', signal);
    const right = await this.measure('right', signal);
    this.hiddenMs = 0;
    const locked = await this.measure('locked', signal, cues);
    if (!isSounding(alerts.state)) alarm.end();
    if (!left || !right || !locked) return null;
    return {
      ...locked,
      leftDeg: left.turnedDeg,
      rightDeg: right.turnedDeg,
      lockedS: this.hiddenMs / SECOND_MS,
      blindness: blindnessOf(spell.engine.falls.watch(recorder.now(), spell.status.accelRangeG)),
      feed: spell.status,
      setup: await vitals.setup(),
    };
  }

  /** A cue whose second passes while the app is suspended is not made up, since it tests just that. */
  private measure(
    stage: CheckStep,
    signal: AbortSignal,
    cues?: Map<number, () => void>,
  ): Promise<Delivered | null> {
    if (signal.aborted) return Promise.resolve(null);
    const { recorder, taps, isVisible, say } = this.options;
    const startT = recorder.now();
    const measurement = new Measurement(startT);
    const untap = taps.add(sample => measurement.add(sample, recorder.now()));
    let last = { t: startT, second: -1 };
    say(stage);
    return new Promise(resolve => {
      const end = (measured: Delivered | null) => {
        untap();
        recorder.off('tick', tick);
        signal.removeEventListener('abort', abort);
        resolve(measured);
      };
      const abort = () => end(null);
      const tick = (now: number) => {
        const second = Math.floor((now - startT) / SECOND_MS);
        if (!isVisible()) this.hiddenMs += now - last.t;
        if (second >= STEPS[stage]) return end(measurement.until(now));
        if (second > last.second) {
          cues?.get(second)?.();
          this.emit('changed', { stage, secondsLeft: STEPS[stage] - second });
        }
        last = { t: now, second };
      };
      recorder.on('tick', tick);
      signal.addEventListener('abort', abort);
      tick(startT);
    });
  }

  /** A real alert has the alarm to itself. */
  private tone(): void {
    const { alarm, alerts, recorder } = this.options;
    if (isSounding(alerts.state)) return;
    alarm.begin();
    recorder.maskVibration(recorder.now(), recorder.now() + SECOND_MS);
    alarm.pulse(2);
  }
}
