import EventEmitter from 'eventemitter3';

import { isWeakSide, leadOver } from '~/engine/score/faults';
import { EVIDENT, Habits } from '~/engine/score/habits';
import { SignReader } from '~/engine/score/signs';
import { gives } from '~/lib/tiers';
import type { Descent, MeasuredTurn, Run } from '~/model/run';
import type { Verbosity } from '~/model/settings';
import type { CoachTip, Stage } from '~/model/tip';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { type Debrief, debrief, word } from './debrief';
import { type Attempt, drillOn, findDrill, withTurn } from './drills';
import { chooseFocus, evidentFault, groundsOf, meets, rested } from './focus';
import { forgetting } from './forgetting';
import { stageShown, suits, teaches } from './ladder';
import { type Focus, type Learner, stageOf } from './learner';
import { PRAISE, tipsFor } from './tips';

export interface CoachOptions {
  verbosity: Verbosity;
  pro: boolean;
}

interface CoachEvents {
  learned(learner: Learner): void;
  tip(tip: CoachTip): void;
  /** After each turn that a running drill could judge. */
  drilled(attempt: Attempt, good: boolean): void;
  debrief(debrief: Debrief): void;
}

/** The coach looks again after each turn, so chance has many tries, and the bar is higher. */
const EVIDENT_MIDWAY = EVIDENT + 1;
/** A stage cannot be told from fewer, and a cue must suit it. */
const FEWEST_HEARD = 6;
/** The stage being skied is read from this many of the latest turns. */
const MOST_KEPT = 30;
/** Each cue that goes unheeded doubles the wait, up to the longest. */
const QUIET_MS = { key: 45 * SECOND_MS, detailed: 15 * SECOND_MS, longest: 10 * MINUTE_MS };

/** A descent under way. */
class Slope {
  readonly reader = new SignReader();
  readonly whole = new Habits();
  sinceSpoken = new Habits();
  latest: MeasuredTurn[] = [];
  attempt: Attempt | null = null;
  cued = false;
}

/** Coaches one skier on one focus. Its clock is the turns' own time. */
export class Coach extends EventEmitter<CoachEvents> {
  private slope = new Slope();
  private spokeT = -Infinity;
  private unheeded = 0;

  constructor(
    public learner: Learner,
    private readonly options: () => CoachOptions,
  ) {
    super();
  }

  /** As each turn ends. With `mayCue` false, as under an alarm, it only listens. */
  hear(turn: MeasuredTurn, mayCue = true): void {
    const { slope } = this;
    const signs = slope.reader.read(turn);
    slope.whole.add(turn, signs);
    slope.sinceSpoken.add(turn, signs);
    if (slope.latest.push(turn) > MOST_KEPT) slope.latest.shift();

    const drill = drillOn(this.learner, slope.latest);
    if (drill) {
      const before = slope.attempt?.drill === drill ? slope.attempt : { drill, good: 0, turns: 0 };
      const attempt = (slope.attempt = withTurn(before, signs));
      if (attempt !== before) this.emit('drilled', attempt, attempt.good > before.good);
      return;
    }
    const { verbosity } = this.options();
    if (
      !mayCue ||
      verbosity === 'off' ||
      slope.reader.pushingOff ||
      slope.latest.length < FEWEST_HEARD
    )
      return;
    if (turn.endT - this.spokeT >= QUIET_MS[verbosity])
      this.consider(turn.endT, QUIET_MS[verbosity]);
  }

  /** `turns` are the descent's own, as hindsight has left them. */
  close(descent: Descent, turns: readonly MeasuredTurn[]): void {
    this.slope = new Slope();
    const outcome = debrief(this.learner, descent, turns, this.options().pro);
    if (!outcome) return;
    this.learn(outcome.learner);
    this.emit('debrief', outcome.debrief);
  }

  /** For a new run. */
  setOff(): void {
    this.slope = new Slope();
    this.unheeded = 0;
  }

  /** `null` leaves it to the descents. */
  chooseStage(chosenStage: Stage | null): void {
    this.learn({ ...this.learner, chosenStage });
    const [stage, { focus }] = [stageOf(this.learner), this.learner];
    if (!focus || (stage && !teaches(stage, focus.fault))) this.refocus(this.learner);
  }

  skipFocus(): void {
    const { focus, resting } = this.learner;
    if (focus) this.refocus({ ...this.learner, resting: rested(resting, focus.fault) });
  }

  /** It runs on each descent until it is passed. `null` ends it. */
  chooseDrill(drillId: string | null): void {
    this.learn({ ...this.learner, drillId });
  }

  forget(run: Run): void {
    const learner = forgetting(this.learner, run, this.options().pro);
    if (learner !== this.learner) this.learn(learner);
  }

  /** Gives up a focus or a drill that the tier no longer has. */
  followTier(): void {
    const { pro } = this.options();
    const { focus, drillId } = this.learner;
    const drill = findDrill(drillId);
    if (drill && !gives(pro, drill)) this.chooseDrill(null);
    if (focus && tipsFor(focus.fault, 'carving', pro).length === 0) this.refocus(this.learner);
  }

  private consider(now: number, quietMs: number): void {
    const { slope } = this;
    const focus = this.learner.focus ?? this.firstFocus();
    const lately = focus && slope.sinceSpoken.showing(focus.fault);
    if (!focus || !lately) return;
    if (slope.cued && meets(focus, lately)) return this.say(focus, true, now);
    // A side is called weak only when the whole descent so far says so.
    const judged = isWeakSide(focus.fault) ? [lately, slope.whole.showing(focus.fault)!] : [lately];
    const misses = judged.every(
      ({ value, error }) => -leadOver(focus.fault, value, focus.target) > EVIDENT * error,
    );
    const waitMs = Math.min(QUIET_MS.longest, quietMs * 2 ** this.unheeded);
    if (misses && now - this.spokeT >= waitMs) this.say(focus, false, now);
  }

  /** A skier without a focus need not wait for the lift to get one, if the fault is plain. */
  private firstFocus(): Focus | null {
    const { learner, slope } = this;
    if (slope.whole.faults(false, EVIDENT_MIDWAY).length === 0) return null;
    const shown = stageShown(slope.latest)!;
    const grounds = {
      stage: stageOf(learner) ?? shown,
      shown,
      pro: this.options().pro,
      resting: learner.resting,
      pooled: slope.whole,
      latest: slope.whole,
    };
    const focus = evidentFault(grounds, EVIDENT_MIDWAY);
    if (focus) this.learn({ ...learner, focus });
    return focus;
  }

  private say({ fault }: Focus, mended: boolean, now: number): void {
    const { slope } = this;
    const shown = stageShown(slope.latest)!;
    if (!suits(fault, shown)) return;
    const { tip, learner } = word(
      this.learner,
      mended ? PRAISE[fault] : fault,
      shown,
      this.options().pro,
    );
    if (!tip) return;
    this.learn(learner);
    this.spokeT = now;
    this.unheeded = mended ? 0 : this.unheeded + 1;
    slope.cued = !mended;
    slope.sinceSpoken = new Habits();
    this.emit('tip', tip);
  }

  private refocus(learner: Learner): void {
    const grounds = groundsOf(learner, this.options().pro);
    this.learn({ ...learner, focus: grounds && chooseFocus(grounds) });
  }

  protected learn(learner: Learner): void {
    if (learner.focus?.fault !== this.learner.focus?.fault) this.unheeded = 0;
    this.learner = learner;
    this.emit('learned', learner);
  }
}
