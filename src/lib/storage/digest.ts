// What lists and totals need of a run's rows. Its head keeps this, so that they read no detail.
import { cellOf } from '~/engine/pistes/cells';
import { lineOf } from '~/engine/pistes/line';
import { isLocated } from '~/engine/track/located';
import type { Point } from '~/engine/track/pointMaker';
import { hemisphereAt } from '~/lib/days/seasons';
import { dayOf, isOwn, tallyOf } from '~/lib/days/totals';
import { isDescent, known, type Run, type RunRecord } from '~/model/run';

import { between } from './descents';
import { SHARE, type Share, type Traced } from './shapes';
import { type PackedSketch, sketchOf } from './sketch';
import type { Tuple } from './tuples';

/** Far more than a day can hold, and their lines still fit one value. */
const MAX_TRACED = 1000;

export interface Digest {
  /** `null` for a run that is not the owner's. */
  share: Tuple<Share> | null;
  sketch: PackedSketch;
  /** Those under which its descents are filed. */
  cells: string[];
}

export interface Outline {
  run: Run;
  digest: Digest;
  lines: Traced[];
}

function shareOf(record: RunRecord): Tuple<Share> {
  const place = (record.points as readonly Point[]).find(isLocated);
  const hemisphere = place ? hemisphereAt(place.lat) : null;
  return SHARE.pack({ run: record.run, tally: tallyOf(record), hemisphere });
}

export function tracedOf({ run, segments, points }: RunRecord): Traced[] {
  const of = { runId: run.id, day: dayOf(run), utcOffsetMin: run.utcOffsetMin, own: isOwn(run) };
  return segments
    .filter(isDescent)
    .slice(0, MAX_TRACED)
    .flatMap(descent => {
      const { startT, endT, score, scoreVersion } = descent;
      const line = lineOf(between(points, startT, endT));
      if (!line) return [];
      const { maxSpeedMs, verticalM, distanceM } = known(descent);
      return { ...of, startT, endT, score, scoreVersion, maxSpeedMs, verticalM, distanceM, line };
    });
}

export function outlineOf(record: RunRecord): Outline {
  const { run } = record;
  const lines = tracedOf(record);
  const cells = [...new Set(lines.map(({ line }) => cellOf(line)))];
  const share = isOwn(run) ? shareOf(record) : null;
  return { run, digest: { share, sketch: sketchOf(record), cells }, lines };
}
