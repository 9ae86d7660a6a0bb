import type { Urgency } from '~/lib/ports/alarm';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { COUNTDOWN_S } from './state';

/** One tone of the alarm, due `atMs` after its pattern began. */
interface Pulse {
  atMs: number;
  urgency: Urgency;
}

export const COUNTDOWN_MS = COUNTDOWN_S * SECOND_MS;

/** The countdown's thirds. None is quicker than the feed's slowest tick, one a second. */
const STEPS = [
  { urgency: 0, everyMs: 2.5 * SECOND_MS },
  { urgency: 1, everyMs: 2 * SECOND_MS },
  { urgency: 2, everyMs: SECOND_MS },
] as const;
const STEP_MS = COUNTDOWN_MS / STEPS.length;

/** The latest pulse due, from 0 up to `COUNTDOWN_MS` into the countdown. */
export function countdownPulse(elapsedMs: number): Pulse {
  const { urgency, everyMs } = STEPS[Math.floor(elapsedMs / STEP_MS)]!;
  return { atMs: elapsedMs - ((elapsedMs % STEP_MS) % everyMs), urgency };
}

const DISTRESS_EVERY_MS = MINUTE_MS / 6;

/** The Alpine distress signal: six pulses in a minute, then `null` for a minute's pause. */
export function distressPulse(elapsedMs: number): Pulse | null {
  if (elapsedMs % (2 * MINUTE_MS) >= MINUTE_MS) return null;
  return { atMs: elapsedMs - (elapsedMs % DISTRESS_EVERY_MS), urgency: 2 };
}
