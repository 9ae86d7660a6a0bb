import type { Side } from '~/model/run';
import { RAD_PER_DEG } from '~/util/math';
import { type Arc, arcOf } from './arc';
import { type Footing, footingOf } from './footing';
import { type Lean, leanOf } from './lean';
import { loadOf } from './load';
import type { Swing } from './swings';

/** A turn as the motion sensors saw it. */
export interface TurnShape
  extends Omit<Lean, 'bulges' | 'meanBulge'>, Omit<Arc, 'from' | 'to'>, Footing {
  side: Side;
  startT: number;
  endT: number;
  seconds: number;
  /** The same without its traverses. */
  turningS: number;
  /** The mean level force in that time. */
  forceG: number;
  /** The lean that balances that force at its height. */
  balanceDeg: number;
}

/** A turn proper that fills less than this share of its swing is measured again by itself. */
const TRAVERSED_SHARE = 0.8;

export function shapeOf(swing: Swing): TurnShape {
  const { sign, startT, endT, seconds, moments } = swing;
  const whole = leanOf(moments);
  const { sweptDeg, pivot, straightS, from, to } = arcOf(swing, whole);
  const share = (to - from) / (moments.length - 1);
  const traversed = share < TRAVERSED_SHARE;
  const turning = traversed ? moments.slice(from, to + 1) : moments;
  const lean = traversed ? leanOf(turning) : whole;
  const { meanG, peakG } = loadOf(turning);
  return {
    side: sign > 0 ? 'left' : 'right',
    startT,
    endT,
    seconds,
    turningS: traversed ? share * seconds : seconds,
    sweptDeg,
    pivot,
    straightS,
    forceG: meanG,
    balanceDeg: Math.atan(peakG) / RAD_PER_DEG,
    rollDeg: lean.rollDeg,
    earlyShare: lean.earlyShare,
    changeS: lean.changeS,
    centre: lean.centre,
    waver: lean.waver,
    joltDeg: lean.joltDeg,
    ...footingOf(swing, sweptDeg),
  };
}
