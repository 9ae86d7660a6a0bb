import type EventEmitter from 'eventemitter3';

import { LONGEST_HALT_MS } from '~/engine/segments/parts';
import type { Trail } from '~/engine/trail';
import type { TempoSource } from '~/lib/ports/tempoSource';
import { TempoPoll } from '~/lib/rhythm/tempoPoll';
import type { Facility } from '~/model/facility';
import type { RunRecord } from '~/model/run';
import type { Allowance } from './allowance';
import { type Duty, hasDrivenAway, MAX_WATCH_MS, nextRunT, type RunPlan } from './duty';
import type { Notice, RecorderEvents, RecorderStatus } from './events';
import type { RunContext } from './openRun';
import { Outing } from './outing';
import type { Spell } from './sensors';

type State =
  | { status: 'idle' }
  /** With a `plan`, runs would go on under it, but for the day's limit or a launch under way. */
  | { status: 'watching'; plan: RunPlan | null; untilT: number }
  /** `sinceT` is where the last run ended. */
  | { status: 'waiting'; context: RunContext; sinceT: number; untilT: number }
  | { status: 'recording'; context: RunContext; outing: Outing };

type In<Status> = Extract<State, { status: Status }>;

/** What an alert asks of the recorder: the feed on with its fixes, and while it sounds no auto-stop. */
export type Hold = 'sounding' | 'quiet';

export interface StatesOptions {
  tempo: TempoSource;
  utcOffsetMin(t: number): number;
}

/** The recorder's four states, and every step between them. Nothing here waits or switches a sensor. */
export class States {
  current: State = { status: 'idle' };
  /** "Fall detection only" is switched on. */
  watchAsked = false;
  held: Hold | null = null;
  private soundedT = -Infinity;
  private readonly tempo: TempoPoll;

  constructor(
    private readonly options: StatesOptions,
    private readonly allowance: Allowance,
    private readonly events: EventEmitter<RecorderEvents>,
  ) {
    this.tempo = new TempoPoll(options.tempo);
  }

  get status(): RecorderStatus {
    return this.current.status;
  }

  get plan(): RunPlan | null {
    const state = this.current;
    return 'context' in state ? state.context.plan : 'plan' in state ? state.plan : null;
  }

  /** Only while recording is the skier known to be in it. */
  get hall(): Facility | null {
    return this.current.status === 'recording' ? this.current.context.plan.facility : null;
  }

  get outing(): Outing | null {
    return this.current.status === 'recording' ? this.current.outing : null;
  }

  /** The one that runs are made of. */
  get trail(): Trail | null {
    return 'context' in this.current ? this.current.context.trail : null;
  }

  /** The skier pressed neither Start nor the watch for the sensors that are on. */
  get unasked(): boolean {
    return this.status !== 'recording' && !this.watchAsked && !this.held;
  }

  duty(now: number): Duty | null {
    const { current, plan, watchAsked } = this;
    if (current.status === 'idle') return null;
    return { plan, watchAsked, untilT: 'untilT' in current ? current.untilT : now + MAX_WATCH_MS };
  }

  toIdle(): void {
    this.current = { status: 'idle' };
    this.watchAsked = false;
  }

  toWatching(now: number, plan = this.plan): void {
    this.current = { status: 'watching', plan, untilT: now + MAX_WATCH_MS };
  }

  toRecording(spell: Spell, plan: RunPlan, now: number): void {
    this.record(this.follow(spell, plan, now), now);
  }

  /** Switches "Fall detection only" on, and gives the way to take that back. */
  askWatch(now: number): () => void {
    const { current, watchAsked } = this;
    this.watchAsked = true;
    if (!this.trail) this.toWatching(now);
    const entered = this.current;
    return () => this.current === entered && Object.assign(this, { current, watchAsked });
  }

  /** Watches as before a kill. Gives the step on to waiting, which is void after any other. */
  resume({ plan, watchAsked, untilT }: Duty): (spell: Spell, now: number) => void {
    const watching: State = (this.current = { status: 'watching', plan, untilT });
    this.watchAsked = watchAsked;
    return (spell, sinceT) => {
      if (this.current !== watching || !plan || !this.allowance.allowsRunAt(sinceT)) return;
      const context = this.follow(spell, plan, sinceT);
      this.current = { status: 'waiting', context, sinceT, untilT };
    };
  }

  /** Nothing more is recorded, started or filed under the plan. Gives the runs that this closes. */
  leavePlan(now: number, watchOn: boolean): RunRecord[] {
    const state = this.current;
    if (state.status === 'watching') this.current = { ...state, plan: null };
    if (!('context' in state)) return [];
    if (watchOn) this.toWatching(now, null);
    else this.toIdle();
    if (state.status === 'waiting') return [];
    const { engine, trail } = state.context;
    engine.unfollow();
    const endT = Math.round(trail.deliveries.data.lastT);
    return state.outing.end(endT, trail.finish(endT).revisedT);
  }

  /** Takes whatever step is due by itself. The trail has changed from `revisedT` on. */
  step(now: number, revisedT: number): Notice | null {
    if (this.held === 'sounding') this.soundedT = now;
    if (this.trail) this.tempo.tick(now);
    const state = this.current;
    switch (state.status) {
      case 'idle':
        return null;
      case 'watching':
        return this.giveUp(now >= state.untilT && 'watchEnded');
      case 'waiting':
        return this.stepWaiting(state, now);
      case 'recording':
        return this.stepRecording(state, now, revisedT);
    }
  }

  private stepWaiting({ context, sinceT, untilT }: In<'waiting'>, now: number): Notice | null {
    const { parts } = context.trail.segmenter;
    const startT = nextRunT(parts, sinceT);
    if (startT === null) {
      return this.giveUp(hasDrivenAway(parts, now) ? 'droveAway' : now >= untilT && 'watchEnded');
    }
    this.record(context, startT);
    return this.step(now, Infinity) ?? 'resumed';
  }

  private stepRecording(state: In<'recording'>, now: number, revisedT: number): Notice | null {
    const { context, outing } = state;
    outing.update(now, revisedT);
    const motionT = Math.max(outing.whole.startT, context.trail.lastMotionT(now));
    const rested = now - Math.max(motionT, this.soundedT) >= LONGEST_HALT_MS;
    if (!rested && !outing.limitReached) return null;
    outing.end(Math.round(motionT), Infinity);
    if (outing.limitReached) {
      this.toWatching(now);
      return 'limitReached';
    }
    const sinceT = outing.whole.endT;
    this.current = { status: 'waiting', context, sinceT, untilT: now + MAX_WATCH_MS };
    return this.step(now, Infinity) ?? 'autoStopped';
  }

  /** Never under an alert. */
  private giveUp(reason: Notice | false): Notice | null {
    if (!reason || this.held) return null;
    this.toIdle();
    return reason;
  }

  private record(context: RunContext, startT: number): void {
    const outing = new Outing(context, startT, this.allowance, this.events);
    this.current = { status: 'recording', context, outing };
  }

  private follow({ engine, status }: Spell, plan: RunPlan, startT: number): RunContext {
    const indoor = plan.facility !== null;
    const trail = engine.follow({ startT, indoor, bpm: () => this.tempo.bpm });
    const expectsMotion = status.accelerometer || status.gyroscope;
    this.tempo.restart(startT);
    const { utcOffsetMin } = this.options;
    return { engine, trail, plan, expectsMotion, utcOffsetMin, toldOfLowerSlope: false };
  }
}
