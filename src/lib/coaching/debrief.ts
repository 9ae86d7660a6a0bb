// What a closed descent teaches the coach, and what the skier is told of it.
import { Habits } from '~/engine/score/habits';
import { SignReader } from '~/engine/score/signs';
import { type Descent, type MeasuredTurn, basisOf } from '~/model/run';
import type { CoachTip, Stage } from '~/model/tip';
import { type Attempt, type Drill, drillFor, drillOn, passes, withTurn } from './drills';
import { chooseFocus, groundsOf, heldOrChanged, type Headway, progressOf, rested } from './focus';
import { rungOf, stageShown, suits, usualStage } from './ladder';
import { type Focus, type Learner, stageOf } from './learner';
import { tipsFor } from './tips';

export interface Debrief {
  score: number;
  /** Against the descent before; `null` unless that was scored in the same way. */
  change: number | null;
  /** The stage that the descent has lifted the skier to. */
  promoted: Stage | null;
  attempt: (Attempt & { passed: boolean }) | null;
  /** The focus that the descent was skied with, as it showed. */
  reviewed: (Focus & { progress: Headway }) | null;
  newFocus: Focus | null;
  /** The one thing for the next descent. */
  next: { tip: CoachTip } | { drill: Drill } | null;
}

/** Fewer turns show neither a stage nor a habit. */
const FEWEST_TURNS = 4;
const REMEMBERED_DESCENTS = 5;
/** Words that have not helped in this many descents give way to a drill, as often again. */
const DRILL_EVERY = 3;

/** The trigger's next wording, for the lower of the skier's stage and the one being skied. */
export function word(learner: Learner, trigger: string, shown: Stage, pro: boolean) {
  const stage = stageOf(learner) ?? shown;
  const tips = tipsFor(trigger, rungOf(shown) < rungOf(stage) ? shown : stage, pro);
  const count = learner.worded[trigger] ?? 0;
  const tip = tips[count % tips.length] ?? null;
  return { tip, learner: { ...learner, worded: { ...learner.worded, [trigger]: count + 1 } } };
}

function attemptAt(drill: Drill, turns: readonly MeasuredTurn[]) {
  const reader = new SignReader();
  const start: Attempt = { drill, good: 0, turns: 0 };
  const attempt = turns.reduce((sofar, turn) => withTurn(sofar, reader.read(turn)), start);
  return { ...attempt, passed: passes(attempt) };
}

function remembering(learner: Learner, stage: Stage, turns: readonly MeasuredTurn[]): Learner {
  const latest = { t: turns[0]!.startT, stage, sums: Habits.of(turns).sums };
  const recent = [...learner.recent, latest].slice(-REMEMBERED_DESCENTS);
  const resting = Object.entries(learner.resting).map(
    ([fault, left]) => [fault, left - 1] as const,
  );
  return {
    ...learner,
    recent,
    shownStage: usualStage(
      recent.map(descent => descent.stage),
      learner.shownStage,
    ),
    resting: Object.fromEntries(resting.filter(([, left]) => left > 0)),
  };
}

/** The focus after a descent that was skied with it, or without any. */
function refocused(learner: Learner, shown: Stage, pro: boolean) {
  const { focus } = learner;
  const grounds = groundsOf(learner, pro)!;
  if (!focus) return { learner: { ...learner, focus: chooseFocus(grounds) }, reviewed: null };
  const showing = suits(focus.fault, shown) ? grounds.latest.showing(focus.fault) : null;
  const held = { ...focus, showing: showing ?? focus.showing, descents: focus.descents + 1 };
  const reviewed = showing && { ...held, progress: progressOf(focus, showing) };
  const next = reviewed?.progress === 'met' ? chooseFocus(grounds) : heldOrChanged(held, grounds);
  const resting =
    next?.fault === focus.fault ? learner.resting : rested(learner.resting, focus.fault);
  return { learner: { ...learner, focus: next, resting }, reviewed };
}

/** `null` for a descent without a score. */
export function debrief(
  before: Learner,
  { score, subscores, scoreVersion }: Descent,
  turns: readonly MeasuredTurn[],
  pro: boolean,
): { learner: Learner; debrief: Debrief } | null {
  if (score === null) return null;
  const basis = basisOf({ scoreVersion, subscores });
  const change = before.lastScore?.basis === basis ? score - before.lastScore.score : null;
  const told: Debrief = {
    score,
    change,
    promoted: null,
    attempt: null,
    reviewed: null,
    newFocus: null,
    next: null,
  };
  const shown = turns.length >= FEWEST_TURNS && stageShown(turns);
  if (!shown) return { learner: before, debrief: { ...told, change: null } };
  const scored = { ...before, lastScore: { score, basis } };

  // A drill is not the skier's own way of skiing, so it moves neither stage nor focus.
  const drill = drillOn(before, turns);
  if (drill) {
    const attempt = attemptAt(drill, turns);
    const passedDrills = [...new Set([...before.passedDrills, drill.id])];
    const learner = attempt.passed ? { ...scored, drillId: null, passedDrills } : scored;
    return { learner, debrief: { ...told, attempt, next: attempt.passed ? null : { drill } } };
  }

  const { learner, reviewed } = refocused(remembering(scored, shown, turns), shown, pro);
  const { focus } = learner;
  const [from, to] = [stageOf(before), stageOf(learner)!];
  const promoted = from && rungOf(to) > rungOf(from) ? to : null;
  const newFocus = focus?.descents === 0 ? focus : null;
  // Nothing is said of a focus that this descent did not show.
  if (!focus || !(newFocus || reviewed?.fault === focus.fault))
    return { learner, debrief: { ...told, promoted, reviewed } };
  const stuck = !newFocus && focus.descents % DRILL_EVERY === 0 && reviewed?.progress !== 'better';
  const suggested = stuck && drillFor(focus.fault, to, pro);
  const worded = word(learner, focus.fault, shown, pro);
  const next = suggested ? { drill: suggested } : worded.tip && { tip: worded.tip };
  return {
    learner: suggested ? learner : worded.learner,
    debrief: { ...told, promoted, reviewed, newFocus, next },
  };
}
