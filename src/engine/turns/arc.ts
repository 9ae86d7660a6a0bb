import type { TurnMeasures } from '~/model/run';
import type { Lean } from './lean';
import type { Swing } from './swings';

/** How the phone turned about the vertical. */
export interface Arc extends Pick<TurnMeasures, 'pivot' | 'straightS'> {
  sweptDeg: number;
}

/** With less than this share of the turn's mean yaw and lean, the skis are running straight. */
const STRAIGHT_SHARE = 0.4;
/** Means below these, in °/s and degrees, are noise, and are not scaled up to count as turning. */
const LEAST_MEAN = { yawRate: 5, bulgeDeg: 1 };

export function arcOf({ sign, seconds, moments }: Swing, { bulges, meanBulge }: Lean): Arc {
  const last = moments.length - 1;
  const third = last / 3;
  // Each with its two neighbours, against chatter.
  const rates = [0];
  let sweptDeg = 0;
  let turned = 0;
  let turnedEarly = 0;
  for (let i = 1; i <= last; i++) {
    const moment = moments[i]!;
    const around = moments[i - 1]!.yawRate + moments[i < last ? i + 1 : i]!.yawRate;
    const rate = (rates[i] = (sign * (moment.yawRate + around)) / 3);
    sweptDeg += sign * moment.yawRate * moment.seconds;
    if (rate <= 0) continue;
    turned += rate;
    if (i < third + 1) turnedEarly += i < third ? rate : rate * (third + 1 - i);
  }

  // Each over its own mean, so that they weigh the same in any pocket.
  const perRate = 1 / Math.max(LEAST_MEAN.yawRate, turned / last);
  const perBulge = 1 / Math.max(LEAST_MEAN.bulgeDeg, meanBulge);
  let straight = 0;
  for (let i = 1; i <= last; i++) {
    if (rates[i]! * perRate + bulges[i]! * perBulge < 2 * STRAIGHT_SHARE) straight++;
  }

  return {
    sweptDeg: Math.max(0, sweptDeg),
    pivot: turned > 0 ? turnedEarly / turned : 0,
    straightS: (seconds * straight) / last,
  };
}
