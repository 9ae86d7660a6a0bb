import { type Duty, MAX_WATCH_MS, type RunPlan } from './duty';
import type { RunContext } from './openRun';
import type { Outing } from './outing';

export type State =
  | { status: 'idle' }
  /** `plan` is that of the runs before, under which a fall is still filed. */
  | { status: 'watching'; plan: RunPlan | null; untilT: number }
  /** `sinceT` is where the last run ended. */
  | { status: 'waiting'; context: RunContext; sinceT: number; untilT: number }
  | { status: 'recording'; context: RunContext; outing: Outing };

export type Recording = Extract<State, { status: 'recording' }>;

export function planOf(state: State): RunPlan | null {
  return 'context' in state ? state.context.plan : 'plan' in state ? state.plan : null;
}

export function dutyOf(state: State, watchAsked: boolean, now: number): Duty | null {
  if (state.status === 'idle') return null;
  return {
    plan: 'context' in state ? state.context.plan : null,
    watchAsked,
    untilT: 'untilT' in state ? state.untilT : now + MAX_WATCH_MS,
  };
}
