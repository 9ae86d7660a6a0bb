import type { TrackPoint } from '~/model/run';
import type { Fix } from '~/model/sample';
import { Track } from './track';

export function pointsFromFixes(fixes: readonly Fix[]): TrackPoint[] {
  const track = new Track(fixes[0]?.t ?? 0);
  for (const fix of fixes) track.fix(fix);
  return track.points;
}
