import type { Side } from '~/model/run';
import { clamp, RAD_PER_DEG } from '~/util/math';
import { type Arc, arcOf } from './arc';
import { type Footing, footingOf } from './footing';
import { type Lean, leanOf } from './lean';
import { loadOf } from './load';
import type { Swing } from './swings';

/** A turn as the motion sensors saw it. */
export interface TurnShape extends Omit<Lean, 'bulges' | 'meanBulge'>, Arc, Footing {
  side: Side;
  startT: number;
  endT: number;
  seconds: number;
  /** Those of them that it would last as a round turn, without its traverses. */
  turningS: number;
  /** The mean level force. */
  forceG: number;
  /** The lean that balances that force at its height. */
  balanceDeg: number;
}

/** Even a round turn is near straight for the rest of its time. */
const TURNING_SHARE = 0.75;
/** However long its traverse seems, a turn takes at least this share of its time. */
const LEAST_TURNING_SHARE = 0.5;

export function shapeOf(swing: Swing): TurnShape {
  const { sign, startT, endT, seconds, moments } = swing;
  const lean = leanOf(moments);
  const { sweptDeg, pivot, straightS } = arcOf(swing, lean);
  const { meanG, peakG } = loadOf(moments);
  const turning = clamp((1 - straightS / seconds) / TURNING_SHARE, LEAST_TURNING_SHARE, 1);
  return {
    side: sign > 0 ? 'left' : 'right',
    startT,
    endT,
    seconds,
    turningS: turning * seconds,
    sweptDeg,
    pivot,
    straightS,
    forceG: meanG,
    balanceDeg: Math.atan(peakG / turning) / RAD_PER_DEG,
    rollDeg: lean.rollDeg,
    earlyShare: lean.earlyShare,
    changeS: lean.changeS,
    centre: lean.centre,
    waver: lean.waver,
    joltDeg: lean.joltDeg,
    ...footingOf(swing, sweptDeg),
  };
}
