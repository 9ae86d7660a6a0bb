import type { TrackPoint } from '~/model/run';
import { SECOND_MS } from '~/util/time';

/** Speed by the share of the way covered, from 0 to 1, so that halts do not shift two descents apart. */
export function speedProfile(points: TrackPoint[]): { share: number; speedMs: number }[] {
  let wayM = 0;
  const rows = points
    .filter(point => point.speedMs !== null)
    .map(({ t, speedMs }, i, all) => {
      const before = all[i - 1];
      if (before) wayM += (((before.speedMs! + speedMs!) / 2) * (t - before.t)) / SECOND_MS;
      return { wayM, speedMs: speedMs! };
    });
  return wayM > 0 ? rows.map(row => ({ share: row.wayM / wayM, speedMs: row.speedMs })) : [];
}
