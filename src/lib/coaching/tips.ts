import type { Fault } from '~/engine/score/faults';
import { gives } from '~/lib/tiers';
import type { CoachTip, Stage } from '~/model/tip';
import bundled from '../../../assets/tips.json';
import { rungOf } from './ladder';

const TIPS = bundled as readonly CoachTip[];

/** The trigger of the praise for mending each fault. */
export const PRAISE: Record<Fault, string> = {
  lowEdge: 'betterEdging',
  lateEdging: 'betterEdging',
  unsteadyEdge: 'betterEdging',
  skidding: 'betterEdging',
  wedge: 'betterMatching',
  weakLeft: 'betterSymmetry',
  weakRight: 'betterSymmetry',
  zShaped: 'betterShape',
  unfinished: 'betterShape',
  slowTurns: 'betterFlow',
  traverses: 'betterFlow',
  unevenCadence: 'betterFlow',
  noisyBody: 'betterCalm',
  runaway: 'betterSpeed',
  behindBeat: 'betterRhythm',
  aheadOfBeat: 'betterRhythm',
};

/** The wordings of a trigger that suit this stage, and that this tier gets. */
export function tipsFor(trigger: string, stage: Stage, pro: boolean): CoachTip[] {
  return TIPS.filter(
    tip =>
      tip.trigger === trigger &&
      gives(pro, tip) &&
      (!tip.from || rungOf(tip.from) <= rungOf(stage)),
  );
}
