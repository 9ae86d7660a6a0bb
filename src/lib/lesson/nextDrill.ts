import { type Drill, drillForFocus, DRILLS } from '~/lib/coaching/drills';
import { type Learner, stageOf } from '~/lib/coaching/learner';
import { gives } from '~/lib/tiers';

/** For a pupil to take home: the drill for their focus, or else the first of their stage. */
export function nextDrill(learner: Learner, pro: boolean): Drill | null {
  const stage = stageOf(learner);
  return (
    drillForFocus(learner, pro) ??
    DRILLS.find(drill => drill.stage === stage && gives(pro, drill)) ??
    null
  );
}
