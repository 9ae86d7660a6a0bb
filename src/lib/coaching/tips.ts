import { givesTip } from '~/lib/tiers';
import type { Run } from '~/model/run';
import type { CoachTip } from '~/model/tip';
import bundled from '../../../assets/tips.json';

const TIPS = bundled as readonly CoachTip[];

/** The wordings of a trigger that this tier gets. */
export function tipsFor(trigger: string, pro: boolean): CoachTip[] {
  return TIPS.filter(tip => tip.trigger === trigger && givesTip(pro, tip));
}

/** The one thing to work on after a run; `null` for a run without a score. */
export function nextFocus(run: Run, pro: boolean): CoachTip | null {
  if (run.score === null) return null;
  return [...run.workOn, 'nextStep'].flatMap(trigger => tipsFor(trigger, pro))[0] ?? null;
}
