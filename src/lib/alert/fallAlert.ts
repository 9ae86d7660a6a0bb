import type { Alarm } from '~/lib/ports/alarm';
import type { Position } from '~/model/live';
import type { Turn } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { LinkedTurns } from './linkedTurns';
import { COUNTDOWN_MS, countdownPulse, distressPulse } from './soundPattern';
import type { AlertState } from './state';

/** How long one pulse may shake the phone. */
const PULSE_MS = SECOND_MS;

interface Outputs {
  alarm: Alarm;
  /** At each change of stage, position or whole second. */
  onChange(state: AlertState | null): void;
  /** The phone vibrates between these times. */
  onPulse(fromT: number, toT: number): void;
}

type Cause = Pick<AlertState, 'now' | 'position' | 'facilityId' | 'fall'>;

/** Nothing but an answer or skiing on may end that. */
export function isSounding(state: AlertState | null): boolean {
  return state?.stage === 'countdown' || state?.stage === 'unanswered';
}

/** A fall alert from its countdown to its answer. It has no timer: `tick` drives it. */
export class FallAlert {
  state: AlertState | null = null;

  private turns = new LinkedTurns(Infinity);
  private distressFromT = 0;
  private lastPulseT = -Infinity;

  constructor(private readonly outputs: Outputs) {}

  /** Starts a countdown. With `fall: null` it is a test, which never displaces a real alert. */
  raise({ now, position, facilityId, fall }: Cause): void {
    const real = this.state?.fall ? this.state : null;
    if (real && !fall) return;
    // A second fall must not put off the distress signal.
    const raisedAt = real?.stage === 'countdown' ? real.raisedAt : now;
    position ??= real?.position ?? null;
    this.open({ stage: 'countdown', raisedAt, now: raisedAt, position, facilityId, fall }, now);
  }

  /** Brings back the alert that was up when the app was killed. Its deadline ran on meanwhile. */
  resume(stored: AlertState, now: number): void {
    if (this.state?.fall) return;
    // The clock may have been set back between launches; what had passed stays passed.
    const setBackMs = Math.max(0, stored.now - now);
    const raisedAt = stored.raisedAt - setBackMs;
    this.open({ ...stored, raisedAt, now: stored.now - setBackMs }, now);
  }

  /** `position` is the latest known, or `null` to keep the one that the alert has. */
  tick(now: number, position: Position | null): void {
    if (!this.state || !Number.isFinite(now) || now < this.state.now) return;
    this.show(advanced(this.state, now, position));
    this.sound(now);
  }

  /** Only linked turns show that the skier is up again: a body can slide, at any speed. */
  turn(turn: Turn): void {
    if (this.state && isSounding(this.state) && this.turns.add(turn)) {
      this.show({ ...this.state, stage: 'recovered' });
    }
  }

  /** Goes quiet for the call, and keeps the position up. */
  call(): void {
    if (this.state && this.state.stage !== 'called') this.show({ ...this.state, stage: 'called' });
  }

  dismiss(): void {
    this.show(null);
  }

  private open(state: AlertState, now: number): void {
    this.turns = new LinkedTurns(now);
    // After a relaunch the signal starts over, so that it does not come back in its pause.
    this.distressFromT = state.stage === 'countdown' ? Math.max(now, deadline(state)) : now;
    this.lastPulseT = -Infinity;
    this.show(advanced(state, now, null));
    this.sound(now);
  }

  private show(next: AlertState | null): void {
    if (next === this.state) return;
    const { alarm, onChange } = this.outputs;
    const wasSounding = isSounding(this.state);
    this.state = next;
    if (isSounding(next) && !wasSounding) alarm.begin();
    if (!isSounding(next) && wasSounding) alarm.end();
    onChange(next);
  }

  /** Sounds the pulse that is due. Those missed while no tick came are not made up. */
  private sound(now: number): void {
    if (!this.state || !isSounding(this.state)) return;
    const counting = this.state.stage === 'countdown';
    const fromT = counting ? this.state.raisedAt : this.distressFromT;
    const pulse = (counting ? countdownPulse : distressPulse)(Math.max(0, now - fromT));
    if (!pulse || fromT + pulse.atMs <= this.lastPulseT) return;
    this.lastPulseT = fromT + pulse.atMs;
    this.outputs.onPulse(now, now + PULSE_MS);
    this.outputs.alarm.pulse(pulse.urgency);
  }
}

function deadline(state: AlertState): number {
  return state.raisedAt + COUNTDOWN_MS;
}

/** The state at time `t`; the same object when nothing that is shown has changed. */
function advanced(state: AlertState, t: number, latest: Position | null): AlertState {
  const now = state.raisedAt + Math.floor(Math.max(0, t - state.raisedAt) / SECOND_MS) * SECOND_MS;
  const stage = state.stage === 'countdown' && t >= deadline(state) ? 'unanswered' : state.stage;
  const position = latest && latest.t !== state.position?.t ? latest : state.position;
  const same = now === state.now && stage === state.stage && position === state.position;
  return same ? state : { ...state, now, stage, position };
}
