import type { Fall } from '~/engine/falls/fallDetector';
import { FallAlert } from '~/lib/alert/fallAlert';
import type { AlertState } from '~/lib/alert/state';
import type { Alarm } from '~/lib/ports/alarm';
import type { Turn } from '~/model/run';
import { HOUR_MS, SECOND_MS } from '~/util/time';
import type { Connection } from './connection';
import { FallLog, type FallLogOptions } from './fallLog';
import type { RunPlan } from './types';

/** How far the position of the stored alert may lag. */
const POSITION_SAVE_MS = 10 * SECOND_MS;
/** How long an alert that has gone quiet keeps the feed on, for the position during a call. */
const QUIET_FEED_MS = HOUR_MS;

interface Options extends FallLogOptions {
  alarm: Alarm;
  now(): number;
  connection(): Connection | null;
  plan(): RunPlan | null;
  /** `state` or `needsFeed` has changed. */
  onChange(): void;
}

/** Joins the alert to the sensors and to storage. It never waits for storage. */
export class Alerts {
  needsFeed = false;
  private quietSinceT = 0;
  private saved: AlertState | null = null;
  private readonly log: FallLog;
  private readonly alert: FallAlert;

  constructor(private readonly options: Options) {
    this.log = new FallLog(options);
    this.alert = new FallAlert({
      alarm: options.alarm,
      onChange: state => this.changed(state),
      onPulse: (fromT, toT) => options.connection()?.falls.ignoreVibration(fromT, toT),
    });
  }

  get state(): AlertState | null {
    return this.alert.state;
  }

  /** It is sounding, and nothing but an answer or skiing on may end that. */
  get unanswered(): boolean {
    return this.state?.stage === 'countdown' || this.state?.stage === 'unanswered';
  }

  fell(fall: Fall): void {
    const { connection, plan } = this.options;
    // A fall that the skier skied away from stays unanswered.
    if (!this.unanswered) this.log.forget();
    this.raise(this.log.add(fall, connection()?.position ?? null, plan()));
  }

  test(): void {
    this.raise(null);
  }

  resume(stored: AlertState): void {
    if (!stored.fall || this.state?.fall) return;
    if (stored.stage !== 'called') this.log.resume(stored.fall);
    this.quietSinceT = this.options.now();
    this.alert.resume(stored, this.quietSinceT);
  }

  tick(now: number): void {
    if (!this.state) return;
    if (this.unanswered) this.quietSinceT = now;
    this.alert.tick(now, this.options.connection()?.position ?? null);
  }

  turn(turn: Turn): void {
    this.alert.turn(turn);
  }

  answer(outcome: 'ok' | 'called'): void {
    this.log.answer(outcome);
    if (outcome === 'called') this.alert.call();
    else this.close();
  }

  close(): void {
    this.log.forget();
    this.alert.dismiss();
  }

  private raise(fall: AlertState['fall']): void {
    const { now, connection, plan } = this.options;
    const position = connection()?.position ?? null;
    const facilityId = plan()?.facility?.code ?? null;
    this.quietSinceT = now();
    this.alert.raise({ now: this.quietSinceT, position, facilityId, fall });
  }

  private changed(state: AlertState | null): void {
    this.needsFeed = !!state && (this.unanswered || state.now - this.quietSinceT < QUIET_FEED_MS);
    const real = state?.fall ? state : null;
    if (worthSaving(real, this.saved)) {
      this.saved = real;
      this.options.writer.saveAlert(real);
    }
    this.options.onChange();
  }
}

function worthSaving(alert: AlertState | null, saved: AlertState | null): boolean {
  if (!alert || !saved) return alert !== saved;
  const movedMs = (alert.position?.t ?? 0) - (saved.position?.t ?? 0);
  return alert.stage !== saved.stage || alert.fall !== saved.fall || movedMs >= POSITION_SAVE_MS;
}
