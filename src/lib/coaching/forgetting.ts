import { endOfRun, type Run } from '~/model/run';
import { chooseFocus, groundsOf } from './focus';
import { usualStage } from './ladder';
import type { Learner } from './learner';

/** The learner without the descents of a run that is no longer the skier's; the same if it has none. */
export function forgetting(learner: Learner, run: Run, pro: boolean): Learner {
  const isOfRun = ({ t }: { t: number }) => t >= run.startedAt && t <= endOfRun(run);
  const first = learner.recent.findIndex(isOfRun);
  if (first < 0) return learner;

  const recent = learner.recent.filter(descent => !isOfRun(descent));
  const stages = recent.map(({ stage }) => stage);
  const rest: Learner = {
    ...learner,
    recent,
    shownStage: usualStage(stages, null),
    lastScore: isOfRun(learner.recent.at(-1)!) ? null : learner.lastScore,
  };
  const grounds = groundsOf(rest, pro);
  const { focus } = learner;
  // A focus that was chosen before the run is the skier's own, and stays.
  const isOlder = focus && focus.descents >= learner.recent.length - first;
  const showing = isOlder && grounds?.latest.showing(focus.fault);
  return { ...rest, focus: showing ? { ...focus, showing } : grounds && chooseFocus(grounds) };
}
