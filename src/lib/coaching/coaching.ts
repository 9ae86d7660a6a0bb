import EventEmitter from 'eventemitter3';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { Standing } from '~/lib/recorder/events';
import type { Recorder } from '~/lib/recorder/recorder';
import type { Archive } from '~/lib/storage/types';
import { originalOf, type Run } from '~/model/run';
import type { CoachTip } from '~/model/tip';
import { SECOND_MS } from '~/util/time';
import type { CoachOptions } from './coach';
import type { Debrief } from './debrief';
import type { Attempt } from './drills';
import { type Learner, NEWCOMER } from './learner';
import { Memory, type PupilArchive } from './memory';
import { RememberingCoach } from './rememberingCoach';

/** By then a tip is about turns that are long past. */
const TIP_MS = 30 * SECOND_MS;
/** Turns that were held back come all at once, and get one sound. */
const CHIME_MS = SECOND_MS / 2;

/** All that the screens show of the coach. */
export interface CoachingView {
  owner: Learner;
  /** The lesson being skied, or skied last. Its pupil teaches the coach nothing about the owner. */
  lesson: { id: string; pupil: Learner } | null;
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
  archive: PupilArchive & Pick<Archive, 'overview' | 'read'>;
  settings(): CoachOptions;
  alarmSounds(): boolean;
}

/** Gives each turn and descent to the coach of whoever is skiing, and keeps what they learn. */
export class Coaching extends EventEmitter<Events> {
  view = NO_COACHING;
  readonly owner: RememberingCoach;
  private lesson: { id: string; coach: RememberingCoach } | null = null;
  private readonly memory: Memory;
  private status: Standing['status'] = 'idle';
  private remarkT = 0;
  private chimedT = -Infinity;

  constructor(private readonly options: Options) {
    super();
    const { recorder, store, archive, alarmSounds } = options;
    this.memory = new Memory(store, archive);
    this.owner = this.coachOf(null);
    recorder.on('changed', standing => this.follow(standing));
    recorder.on('turn', turn => {
      if (this.status !== 'recording') return;
      if (this.view.remark && 'debrief' in this.view.remark) this.show({ remark: null });
      this.skiing.hear(turn, !alarmSounds());
    });
    recorder.on('descentClosed', (descent, turns) => this.skiing.close(descent, turns));
  }

  /** At launch, and after the store has been cleared. What is garbled is learned anew in a few descents. */
  async load(): Promise<void> {
    this.lesson = null;
    await this.owner.startOver();
    this.show({ ...NO_COACHING, ...this.learners() });
  }

  /** Does `change`, which deletes a run or gives it to someone else, and has its coach unlearn it. */
  async letGo(runId: string, change: () => Promise<void>): Promise<void> {
    const run = await this.asRecorded(runId).catch(() => null);
    // An import taught nothing, and may cover the time of a run that did.
    if (!run || run.mode === 'imported') return change();
    // A pupil is read first, as their lesson may go with the run. They may be in a later one now.
    const coach = run.sessionId === null ? this.owner : this.coachOf(run.sessionId);
    await coach.recall();
    await change();
    coach.forget(run);
    this.lesson?.coach.forget(run);
  }

  /** Forgets every write that has not begun. */
  drop(): Promise<void> {
    return this.memory.drop();
  }

  /** The coach has also learned from what a trim has cut off. */
  private async asRecorded(runId: string): Promise<Run> {
    const { archive } = this.options;
    const { run, corrections } = await archive.overview(runId);
    return corrections > 0 ? originalOf(await archive.read(runId)).run : run;
  }

  private get skiing(): RememberingCoach {
    return this.lesson?.coach ?? this.owner;
  }

  private learners(): Pick<CoachingView, 'owner' | 'lesson'> {
    const { owner, lesson } = this;
    return {
      owner: owner.learner,
      lesson: lesson && { id: lesson.id, pupil: lesson.coach.learner },
    };
  }

  private follow({ now, status, plan }: Standing): void {
    this.memory.queue.tick(now);
    const id = plan?.sessionId ?? null;
    // A run that starts by itself may close a descent before it is announced.
    const armed = status === 'recording' || status === 'waiting';
    const otherSkier = armed && id !== (this.lesson?.id ?? null);
    const began = otherSkier || (status === 'recording' && this.status !== 'recording');
    const ended = status === 'idle' && this.status !== 'idle';
    this.status = status;
    if (began) this.begin(id);
    const { remark } = this.view;
    const stale =
      remark &&
      'tip' in remark &&
      (now - this.remarkT > TIP_MS || this.options.settings().verbosity === 'off');
    if (stale || began || ended) this.show({ ...this.learners(), remark: null, attempt: null });
  }

  private begin(id: string | null): void {
    if (id !== this.lesson?.id) this.lesson = id === null ? null : { id, coach: this.coachOf(id) };
    this.skiing.setOff();
    this.skiing.followTier();
    void this.skiing.recall();
  }

  /** For a lesson's pupil, or else the owner. */
  private coachOf(sessionId: string | null): RememberingCoach {
    const { recorder, settings } = this.options;
    const coach = new RememberingCoach(
      () => this.memory.recall(sessionId),
      settings,
      () => this.show(this.learners()),
    );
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
