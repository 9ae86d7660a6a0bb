import type { Position } from '~/model/live';

export const COUNTDOWN_S = 30;

/** A fall alert as the screen and the notification show it. It is plain data, and is stored. */
export interface AlertState {
  /**
   * `countdown` for 30 s; `unanswered` after that, with the distress signal; `recovered` once the
   * skier has linked turns again, in silence; `called` keeps the position on screen for the call.
   */
  stage: 'countdown' | 'unanswered' | 'recovered' | 'called';
  raisedAt: number;
  /** The feed's clock, to the whole second since `raisedAt`. */
  now: number;
  position: Position | null;
  /** The hall's code, for a fall while skiing in one. A position, once there is one, says more. */
  facilityId: string | null;
  /** The stored fall that an answer updates; `null` for a test, which stores nothing and cannot dial. */
  fall: { runId: string; id: string } | null;
}
