import type { TrackPoint } from '~/model/run';
import type { Fix } from '~/model/sample';
import { PointMaker } from './pointMaker';
import { hasPlace, isAccurate } from './validFix';

/** The points of an imported track: one a fix. The fixes are in time order, each time once. */
export function pointsFromFixes(fixes: readonly Fix[]): TrackPoint[] {
  const points: TrackPoint[] = [];
  const maker = new PointMaker(points);
  for (let i = 0; i < fixes.length; i++) {
    const fix = fixes[i]!;
    if (hasPlace(fix) && isAccurate(fix)) maker.fix(fix, null);
    else maker.blank(fix.t, null);
  }
  maker.finish();
  return points;
}
