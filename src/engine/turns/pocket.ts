import { MINUTE_MS } from '~/util/time';
import type { TurnShape } from './shape';

/** What the skis did in a turn, as far as the phone can tell. */
export interface Skis {
  edgeDeg: number;
  /** How far they turned about the vertical, skid included. */
  sweptDeg: number;
}

/** What is left of the earlier turns with each new one: a memory of about eight. */
const KEPT = 0.88;
/** In a longer pause the phone may have gone into another pocket. */
const FORGET_MS = MINUTE_MS;
/** Beyond this the boot touches the snow. */
const FLAT_OUT_DEG = 75;
/** Even a chest rolls by more than this share. A force with less roll is a start or a stop. */
const LEAST_SHARE = 0.2;
/**
 * What stays upright also keeps facing downhill. A chest that rolled by half the balancing lean
 * turned by six tenths of the path; a leg that rolls by `fullAt` of it turns with the skis.
 */
const TWIST = { least: 0.3, fullAt: 0.8 };

/**
 * Learns how much of the skis' motion reaches the phone. Over a few turns the skis must be edged
 * as far as balances the load, and a phone that rolled less is higher up the body. The load
 * gives only that scale: chatter blurs it, and the roll tells one turn from the next better.
 */
export class Pocket {
  private rolls = 0;
  private balances = 0;
  private lastT = -Infinity;

  /** Takes each turn once, in order. */
  skisIn(shape: TurnShape): Skis {
    const { rollDeg, balanceDeg } = shape;
    const kept = shape.startT - this.lastT > FORGET_MS ? 0 : KEPT;
    const rolls = kept * this.rolls + rollDeg;
    const balances = kept * this.balances + balanceDeg;
    if (shape.onSkis) {
      this.rolls = rolls;
      this.balances = balances;
      this.lastT = shape.endT;
    }
    // No part of a skier rolls further than the skis, so a roll is never scaled down.
    const share = rolls < balances ? Math.max(LEAST_SHARE, rolls / balances) : 1;
    const twist = Math.min(1, TWIST.least + ((1 - TWIST.least) * share) / TWIST.fullAt);
    return {
      edgeDeg: Math.min(rollDeg / share, FLAT_OUT_DEG),
      sweptDeg: shape.sweptDeg / twist,
    };
  }
}
