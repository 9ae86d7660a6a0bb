import EventEmitter from 'eventemitter3';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { Standing } from '~/lib/recorder/events';
import type { Recorder } from '~/lib/recorder/recorder';
import { ifDamaged, read, write } from '~/lib/storage/values';
import { WriteQueue } from '~/lib/storage/writeQueue';
import type { CoachTip } from '~/model/tip';
import { SECOND_MS } from '~/util/time';
import { Coach, type CoachOptions } from './coach';
import type { Debrief } from './debrief';
import type { Attempt } from './drills';
import { type Learner, NEWCOMER } from './learner';

const KEY = 'ski/coach';
/** By then a tip is about turns that are long past. */
const TIP_MS = 30 * SECOND_MS;
/** Turns that were held back come all at once, and get one sound. */
const CHIME_MS = SECOND_MS / 2;

interface Learners {
  owner: Learner;
  /** The pupil of the latest lesson, whose skiing teaches the coach nothing about the owner. */
  lesson: { id: string; pupil: Learner } | null;
}

/** All that the screens show of the coach. */
export interface CoachingView extends Learners {
  /** The last thing said, for as long as it holds. */
  remark: { tip: CoachTip } | { debrief: Debrief } | null;
  /** The running drill, on this descent. */
  attempt: Attempt | null;
}

export const NO_COACHING: CoachingView = {
  owner: NEWCOMER,
  lesson: null,
  remark: null,
  attempt: null,
};

interface Events {
  changed(view: CoachingView): void;
  tip(tip: CoachTip): void;
  debrief(debrief: Debrief): void;
  goodTurn(): void;
}

interface Options {
  recorder: Recorder;
  store: KeyValueStore;
  settings(): CoachOptions;
  alarmSounds(): boolean;
}

/** Gives each turn and descent to the coach of whoever is skiing, and keeps what they learn. */
export class Coaching extends EventEmitter<Events> {
  view = NO_COACHING;
  readonly owner: Coach;
  private skiing: Coach | null = null;
  private readonly queue = new WriteQueue(() => {});
  private status: Standing['status'] = 'idle';
  private remarkT = 0;
  private chimedT = -Infinity;

  constructor(private readonly options: Options) {
    super();
    const { recorder, alarmSounds } = options;
    this.owner = this.coachOf(NEWCOMER, owner => ({ owner }));
    recorder.on('changed', standing => this.follow(standing));
    recorder.on('turn', turn => {
      if (this.status !== 'recording') return;
      if (this.view.remark && 'debrief' in this.view.remark) this.show({ remark: null });
      this.skiing?.hear(turn, !alarmSounds());
    });
    recorder.on('descentClosed', (descent, turns) => this.skiing?.close(descent, turns));
  }

  /** At launch, and after the store has been cleared. What is damaged is learned anew in a few descents. */
  async load(): Promise<void> {
    const reading = () => read<Learners>(this.options.store, KEY);
    const stored = await ifDamaged(reading().catch(reading), null);
    this.owner.learner = stored?.owner ?? NEWCOMER;
    this.show({ ...NO_COACHING, ...stored });
    this.owner.followTier();
  }

  /** Forgets every write that has not begun. */
  drop(): Promise<void> {
    this.queue.drop();
    return this.queue.tried();
  }

  private follow({ now, status, plan }: Standing): void {
    this.queue.tick(now);
    const began = status === 'recording' && this.status !== 'recording';
    const ended = status === 'idle' && this.status !== 'idle';
    this.status = status;
    if (began) this.begin(plan?.sessionId ?? null);
    const { remark } = this.view;
    const stale =
      remark &&
      'tip' in remark &&
      (now - this.remarkT > TIP_MS || this.options.settings().verbosity === 'off');
    if (stale || began || ended) this.show({ remark: null, attempt: null });
  }

  private begin(id: string | null): void {
    const { lesson } = this.view;
    const pupil = lesson?.id === id ? lesson.pupil : NEWCOMER;
    this.skiing = id
      ? this.coachOf(pupil, learned => ({ lesson: { id, pupil: learned } }))
      : this.owner;
    this.skiing.setOff();
  }

  private coachOf(learner: Learner, place: (learner: Learner) => Partial<Learners>): Coach {
    const { recorder, settings, store } = this.options;
    const coach = new Coach(learner, settings);
    coach.on('learned', learned => {
      this.show(place(learned));
      const { owner, lesson } = this.view;
      void this.queue.put(KEY, () => write(store, KEY, { owner, lesson } satisfies Learners));
    });
    coach.on('tip', tip => {
      this.remarkT = recorder.now();
      this.show({ remark: { tip } });
      this.emit('tip', tip);
    });
    coach.on('debrief', debrief => {
      this.show({ remark: { debrief }, attempt: null });
      this.emit('debrief', debrief);
    });
    coach.on('drilled', (attempt, good) => {
      this.show({ attempt });
      if (!good || Math.abs(recorder.now() - this.chimedT) < CHIME_MS) return;
      this.chimedT = recorder.now();
      this.emit('goodTurn');
    });
    return coach;
  }

  private show(change: Partial<CoachingView>): void {
    this.view = { ...this.view, ...change };
    this.emit('changed', this.view);
  }
}
