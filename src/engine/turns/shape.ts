import type { Side, TurnMeasures } from '~/model/run';
import { type Lean, leanOf } from './lean';
import { type Footing, footingOf } from './footing';
import type { Swing } from './swings';

/** A turn as the motion sensors saw it. */
export interface TurnShape
  extends Lean, Footing, Pick<TurnMeasures, 'seconds' | 'pivot' | 'straightS' | 'leanPerYawS'> {
  side: Side;
  startT: number;
  endT: number;
  /** How far the phone turned about the vertical. */
  sweptDeg: number;
}

/** Steering at less than this share of the turn's strongest is running straight. */
const STRAIGHT_SHARE = 0.25;

export function shapeOf(swing: Swing): TurnShape {
  const { sign, startT, endT, seconds, moments } = swing;
  const third = (moments.length - 1) / 3;
  let sweptDeg = 0;
  let turned = 0;
  let turnedEarly = 0;
  let strongest = 0;
  let straightS = 0;
  for (let i = 1; i < moments.length; i++) {
    const moment = moments[i]!;
    const deg = Math.max(0, sign * moment.turnRate) * moment.seconds;
    sweptDeg += sign * moment.yawRate * moment.seconds;
    turned += deg;
    if (i < third + 1) turnedEarly += deg * Math.min(1, third + 1 - i);
    strongest = Math.max(strongest, sign * moment.steerRate);
  }
  for (let i = 0; i < moments.length; i++) {
    const moment = moments[i]!;
    if (Math.abs(moment.steerRate) < STRAIGHT_SHARE * strongest) straightS += moment.seconds;
  }
  return {
    side: sign > 0 ? 'left' : 'right',
    startT,
    endT,
    seconds,
    sweptDeg: Math.max(0, sweptDeg),
    pivot: turned > 0 ? turnedEarly / turned : 0,
    straightS,
    leanPerYawS: moments.at(-1)!.leanPerYawS,
    ...leanOf(moments),
    ...footingOf(swing, sweptDeg),
  };
}
