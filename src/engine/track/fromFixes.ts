import { validFix } from '~/engine/validator';
import type { Fix } from '~/model/sample';
import { isAccurate } from './limits';
import { type Point, PointMaker } from './pointMaker';

/** The points of an imported track: one a fix. The fixes are in time order, each time once. */
export function pointsFromFixes(fixes: readonly Fix[]): Point[] {
  const points: Point[] = [];
  const maker = new PointMaker(points);
  for (let i = 0; i < fixes.length; i++) {
    const fix = validFix(fixes[i]!);
    if (fix && isAccurate(fix)) maker.fix(fix, null);
    else maker.blank(fixes[i]!.t, null);
  }
  return points;
}
