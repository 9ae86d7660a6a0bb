// What lists and totals need of a run's rows. Its head keeps this, so that they read no detail.
import { cellOf } from '~/engine/pistes/cells';
import { lineOf } from '~/engine/pistes/line';
import { atOnce, type Steps } from '~/engine/steps';
import { isLocated } from '~/engine/track/located';
import type { Point } from '~/engine/track/pointMaker';
import { hemisphereAt } from '~/lib/days/seasons';
import { dayOf, isOwn, tallyOf } from '~/lib/days/totals';
import { isDescent, known, type Run, type RunRecord } from '~/model/run';

import { SHARE, type Share, type Traced } from '../rows/shapes';
import type { Tuple } from '../rows/tuples';
import { between } from './excerpts';
import { type PackedSketch, thumbnailOf } from './thumbnail';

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

function* tracing({ run, segments, points }: RunRecord): Steps<Traced[]> {
  const of = { runId: run.id, day: dayOf(run), utcOffsetMin: run.utcOffsetMin, own: isOwn(run) };
  const descents = segments.filter(isDescent).slice(0, MAX_TRACED);
  const traced: Traced[] = [];
  for (const [i, descent] of descents.entries()) {
    const { startT, endT, score, scoreVersion } = descent;
    const { maxSpeedMs, verticalM, distanceM } = known(descent);
    const figures = { score, scoreVersion, maxSpeedMs, verticalM, distanceM };
    const line = lineOf(between(points, startT, endT));
    if (line) traced.push({ ...of, startT, endT, ...figures, line });
    yield i / descents.length;
  }
  return traced;
}

export function* outlining(record: RunRecord): Steps<Outline> {
  const { run } = record;
  const lines = yield* tracing(record);
  const cells = [...new Set(lines.map(({ line }) => cellOf(line)))];
  const share = isOwn(run) ? shareOf(record) : null;
  yield 1;
  return { run, digest: { share, sketch: thumbnailOf(record.points), cells }, lines };
}

export const tracedOf = (record: RunRecord) => atOnce(tracing(record));
export const outlineOf = (record: RunRecord) => atOnce(outlining(record));
