import EventEmitter from 'eventemitter3';

import type { Alarm } from '~/lib/ports/alarm';
import type { Recorder } from '~/lib/recorder/recorder';
import type { Hold } from '~/lib/recorder/states';
import type { FallOutcome } from '~/model/run';
import { HOUR_MS } from '~/util/time';
import { FallAlert, isSounding } from './fallAlert';
import type { AlertState } from './state';

/** How long an alert that has gone quiet keeps the feed on, for the position during a call. */
const QUIET_FEED_MS = HOUR_MS;

type FallKey = NonNullable<AlertState['fall']>;

interface AlertEvents {
  changed(state: AlertState | null): void;
  answered(fall: FallKey, outcome: FallOutcome): void;
}

/** Raises the alert when the recorder announces a fall. It never waits for storage. */
export class Alerts extends EventEmitter<AlertEvents> {
  private readonly alert: FallAlert;
  /** The falls that the alert on screen asks about. */
  private awaiting: FallKey[] = [];
  private quietSinceT = 0;
  /** What was last asked of the recorder, and when it will have followed. */
  private holding: Hold | null = null;
  private followed = Promise.resolve();

  constructor(
    private readonly recorder: Recorder,
    alarm: Alarm,
  ) {
    super();
    this.alert = new FallAlert({
      alarm,
      onChange: state => this.changed(state),
      onPulse: (fromT, toT) => recorder.maskVibration(fromT, toT),
    });
    recorder.on('turn', turn => this.alert.turn(turn));
    recorder.on('tick', (now, position) => {
      if (!this.state) return;
      if (isSounding(this.state)) this.quietSinceT = now;
      this.alert.tick(now, position);
    });
    recorder.on('fall', ({ id }, { runId, ...place }) => {
      // A fall that the skier skied away from stays unanswered.
      if (!isSounding(this.state)) this.awaiting = [];
      this.awaiting.push({ runId, id });
      this.raise({ fall: { runId, id }, ...place });
    });
  }

  get state(): AlertState | null {
    return this.alert.state;
  }

  test(): Promise<void> {
    this.raise({ fall: null, position: null, facilityId: null });
    return this.followed;
  }

  /** Asks again about a fall from before a relaunch. */
  async resume(stored: AlertState): Promise<void> {
    if (!stored.fall || this.state?.fall) return;
    if (stored.stage !== 'called') this.awaiting.unshift(stored.fall);
    this.quietSinceT = this.recorder.now();
    this.alert.resume(stored, this.quietSinceT);
    return this.followed;
  }

  answer(outcome: 'ok' | 'called'): void {
    for (const fall of this.awaiting.splice(0)) this.emit('answered', fall, outcome);
    if (outcome === 'called') this.alert.call();
    else void this.close();
  }

  /** Closes an alert that has gone quiet. */
  dismiss(): void {
    if (!isSounding(this.state)) void this.close();
  }

  /** Closes any alert, and leaves its falls as they are stored. */
  close(): Promise<void> {
    this.awaiting = [];
    this.alert.dismiss();
    return this.followed;
  }

  private raise(cause: Pick<AlertState, 'fall' | 'position' | 'facilityId'>): void {
    this.quietSinceT = this.recorder.now();
    this.alert.raise({ now: this.quietSinceT, ...cause });
  }

  private changed(state: AlertState | null): void {
    const sounding = isSounding(state);
    const quiet = state && state.now - this.quietSinceT < QUIET_FEED_MS;
    const holding = sounding ? 'sounding' : quiet ? 'quiet' : null;
    if (holding !== this.holding) {
      this.holding = holding;
      this.followed = this.recorder.hold(holding);
    }
    this.emit('changed', state);
  }
}
