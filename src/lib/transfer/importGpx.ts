import { sum } from 'd3-array';
import { v5 as nameUuid } from 'uuid';

import { recordOf } from '~/engine/run/record';
import { RunBuilder } from '~/engine/run/runBuilder';
import { wholeCourse } from '~/engine/run/wholeCourse';
import { pointsFromFixes } from '~/engine/track/fromFixes';
import { turnsFromPoints } from '~/engine/turns/fromTrack';
import { readGpx } from '~/formats/readGpx';
import type { RunRecord } from '~/model/run';
import type { Fix } from '~/model/sample';

const IMPORTED_RUNS = '6f1d3c52-8b0e-4a77-9c41-d2e5a9b37f08';

/** The same track always gets the same id, however its file is named or encoded. */
function trackId(fixes: readonly Fix[]): string {
  const startT = fixes[0]!.t;
  const fingerprint = [
    startT,
    fixes.length,
    sum(fixes, fix => fix.t - startT),
    sum(fixes, fix => fix.lat),
    sum(fixes, fix => fix.lon),
  ];
  return nameUuid(fingerprint.join(), IMPORTED_RUNS);
}

/** A GPX file as one unscored run. `utcOffsetMin` serves where the file names no time zone. */
export function importGpx(bytes: Uint8Array, utcOffsetMin: (t: number) => number): RunRecord {
  const track = readGpx(bytes);
  const { fixes } = track;
  const startedAt = fixes[0]!.t;
  const points = pointsFromFixes(fixes);
  const course = wholeCourse(startedAt, points, turnsFromPoints(points));
  const builder = new RunBuilder(course, startedAt).update(fixes[fixes.length - 1]!.t);
  const label = {
    id: trackId(fixes),
    utcOffsetMin: track.utcOffsetMin ?? utcOffsetMin(startedAt),
    mode: 'imported',
    facilityId: null,
    sessionId: null,
    state: 'finished',
    countsTowardLimit: false,
    sensorGapS: 0,
  } as const;
  return recordOf(builder, label, []);
}
