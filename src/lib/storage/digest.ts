// What lists and totals need of a run's rows. Its head keeps this, so that they read no detail.
import { isLocated } from '~/engine/track/located';
import type { Point } from '~/engine/track/pointMaker';
import { hemisphereAt } from '~/lib/days/seasons';
import { isOwn, tallyOf } from '~/lib/days/totals';
import type { Run, RunRecord } from '~/model/run';

import { SHARE, type Share } from './shapes';
import { type PackedSketch, sketchOf } from './sketch';
import type { Tuple } from './tuples';

export interface Digest {
  /** `null` for a run that is not the owner's. */
  share: Tuple<Share> | null;
  sketch: PackedSketch;
}

export interface Outline {
  run: Run;
  digest: Digest;
}

function shareOf(record: RunRecord): Tuple<Share> {
  const place = (record.points as readonly Point[]).find(isLocated);
  const hemisphere = place ? hemisphereAt(place.lat) : null;
  return SHARE.pack({ run: record.run, tally: tallyOf(record), hemisphere });
}

export function outlineOf(record: RunRecord): Outline {
  const { run } = record;
  return { run, digest: { share: isOwn(run) ? shareOf(record) : null, sketch: sketchOf(record) } };
}
