import type { TurnMeasures } from '~/model/run';
import type { Lean } from './lean';
import type { Swing } from './swings';

/** How the phone turned about the vertical. */
export interface Arc extends Pick<TurnMeasures, 'pivot' | 'straightS'> {
  sweptDeg: number;
  /** The first and last moments of the turn proper, without a traverse before or after it. */
  from: number;
  to: number;
}

/** With less than this share of the turn's mean yaw and lean, the skis are running straight. */
const STRAIGHT_SHARE = 0.4;
/** A round turn is that straight for this share of its time at each end. More is a traverse. */
const ROUND_END_SHARE = 0.12;
/** Means below these, in °/s and degrees, are noise, and are not scaled up to count as turning. */
const LEAST_MEAN = { yawRate: 5, bulgeDeg: 1 };

/** The share of the turning from `from` to `to` that lies in its first third. */
function pivotOf(rates: readonly number[], from: number, to: number): number {
  const third = from + (to - from) / 3;
  let all = 0;
  let early = 0;
  for (let i = from + 1; i <= to; i++) {
    const rate = rates[i]!;
    if (rate <= 0) continue;
    all += rate;
    if (i < third + 1) early += i < third ? rate : rate * (third + 1 - i);
  }
  return all > 0 ? early / all : 0;
}

export function arcOf({ sign, seconds, moments }: Swing, { bulges, meanBulge }: Lean): Arc {
  const last = moments.length - 1;
  // Each with its two neighbours, against chatter.
  const rates = [0];
  let sweptDeg = 0;
  let rateSum = 0;
  let before = moments[0]!.yawRate;
  let moment = moments[1]!;
  for (let i = 1; i <= last; i++) {
    const { yawRate } = moment;
    sweptDeg += sign * yawRate * moment.seconds;
    if (i < last) moment = moments[i + 1]!;
    const rate = (rates[i] = (sign * (yawRate + (before + moment.yawRate))) / 3);
    if (rate > 0) rateSum += rate;
    before = yawRate;
  }

  // Each over its own mean, so that they weigh the same in any pocket.
  const perRate = 0.5 / Math.max(LEAST_MEAN.yawRate, rateSum / last);
  const perBulge = 0.5 / Math.max(LEAST_MEAN.bulgeDeg, meanBulge);
  let straight = 0;
  let first = 0;
  let final = last;
  for (let i = 1; i <= last; i++) {
    if (rates[i]! * perRate + bulges[i]! * perBulge < STRAIGHT_SHARE) straight++;
    else {
      first ||= i;
      final = i;
    }
  }

  const ends = Math.ceil(ROUND_END_SHARE * (final - first)) + 1;
  const from = Math.max(0, first - ends);
  const to = Math.min(last, final + ends);
  return {
    sweptDeg: Math.max(0, sweptDeg),
    pivot: pivotOf(rates, from, to),
    straightS: (seconds * straight) / last,
    from,
    to,
  };
}
