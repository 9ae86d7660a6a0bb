import { atOnce, STEP_POINTS, type Steps } from '~/engine/steps';
import { isPressure, validFix } from '~/engine/validator';
import { DECIMALS } from '~/model/run';
import type { Fix } from '~/model/sample';
import { round } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { FIX_GAP_MS, isAccurate } from './limits';
import { type Point, PointMaker } from './pointMaker';

/** What a file recorded. Each list is in time order with each time once, and there is a fix. */
export interface Samples {
  fixes: readonly Fix[];
  pressures: readonly { t: number; hPa: number }[];
}

/** One point a fix. Where only the barometer went on, one a second, as in a recording. */
export function* makePoints({ fixes, pressures }: Samples): Steps<Point[]> {
  const points: Point[] = [];
  const maker = new PointMaker(points);
  let next = 0;
  let baroT = -Infinity;
  let pressureHpa: number | null = null;
  for (let i = 0; i < fixes.length; i++) {
    if (i % STEP_POINTS === 0) yield i / fixes.length;
    const { t } = fixes[i]!;
    for (; next < pressures.length && pressures[next]!.t <= t; next++) {
      if (next % STEP_POINTS === 0) yield i / fixes.length;
      const pressure = pressures[next]!;
      if (!isPressure(pressure.hPa)) continue;
      baroT = Math.round(pressure.t);
      pressureHpa = round(pressure.hPa, DECIMALS.pressureHpa);
      const inGap = i > 0 && t - fixes[i - 1]!.t > FIX_GAP_MS && t - baroT >= SECOND_MS;
      if (inGap && baroT - points[points.length - 1]!.t >= SECOND_MS)
        maker.blank(baroT, pressureHpa);
    }
    if (t - baroT > FIX_GAP_MS) pressureHpa = null;
    const fix = validFix(fixes[i]!);
    if (fix && isAccurate(fix)) maker.fix(fix, pressureHpa);
    else maker.blank(t, pressureHpa);
  }
  return points;
}

export function pointsFromFixes(fixes: readonly Fix[]): Point[] {
  return atOnce(makePoints({ fixes, pressures: [] }));
}
