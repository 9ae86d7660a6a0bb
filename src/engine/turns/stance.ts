import { RAD_PER_DEG } from '~/util/math';
import { Vector } from '~/util/vector';
import type { Moment } from './moment';

/** About as long as going down takes, and as several turns. */
const PRESENT_S = 0.7;
const USUAL_S = 8;
/** However far a skier leans, the load stays along the body. On the ground it comes from aside. */
const LOST_COS = Math.cos(55 * RAD_PER_DEG);
/** Hard chatter scatters the load's direction, and a short mean of it says nothing. */
const LEAST_AGREEMENT = 0.6;

/** Notices a skier going down or getting up, and a phone being taken out. */
export class Stance {
  private readonly present = new Vector();
  private readonly usual = new Vector();

  /** Takes each moment in turn. */
  isLost({ accel, loadG, seconds }: Moment): boolean {
    const { present, usual } = this;
    const presentShare = seconds / (PRESENT_S + seconds);
    const usualShare = seconds / USUAL_S;
    // Directions only, so that no single jolt outweighs the rest.
    const perG = loadG && 1 / loadG;
    present.setMix(present, 1 - presentShare, accel, presentShare * perG);
    usual.setMix(usual, 1 - usualShare, accel, usualShare * perG);
    const along = present.dot(usual);
    // Both are shorter than 1, so nearly every moment of skiing is settled here.
    if (along > LOST_COS) return false;
    const agreement = present.length();
    return agreement > LEAST_AGREEMENT && along < LOST_COS * agreement * usual.length();
  }
}
