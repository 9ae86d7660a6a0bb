import { v5 as nameUuid } from 'uuid';

import { POINTS_SHARE, runFromPoints } from '~/engine/run/fromSamples';
import { stage, STEP_POINTS, type Steps } from '~/engine/steps';
import { makePoints } from '~/engine/track/fromFixes';
import type { TrackDay } from '~/formats/tracks/days';
import { hasPosition, type RunRecord } from '~/model/run';
import type { Fix } from '~/model/sample';

const IMPORTED_RUNS = '6f1d3c52-8b0e-4a77-9c41-d2e5a9b37f08';

/** The same track always gets the same id, however its file is named or encoded. */
export function* trackId(fixes: readonly Fix[]): Steps<string> {
  const startT = fixes[0]!.t;
  let [ms, lats, lons] = [0, 0, 0];
  for (let i = 0; i < fixes.length; i++) {
    if (i % STEP_POINTS === 0) yield 0;
    const { t, lat, lon } = fixes[i]!;
    ms += t - startT;
    lats += lat;
    lons += lon;
  }
  return nameUuid([startT, fixes.length, ms, lats, lons].join(), IMPORTED_RUNS);
}

/** A day's samples as one unscored run. It empties their lists, so as not to hold both. */
export function* runOfTrack(day: TrackDay, id: string, utcOffsetMin: number): Steps<RunRecord> {
  const points = yield* stage(makePoints(day), 0, POINTS_SHARE);
  day.fixes.length = day.pressures.length = 0;
  const label = {
    id,
    utcOffsetMin,
    mode: 'imported',
    facilityId: null,
    sessionId: null,
    state: 'finished',
    countsTowardLimit: false,
    sensorGapS: 0,
  } as const;
  return yield* stage(runFromPoints(points, label), POINTS_SHARE, 1);
}

/** The other way round: the samples that an imported run still shows. */
export function* trackOfRun({ run, points }: RunRecord): Steps<TrackDay> {
  const day: TrackDay = { fixes: [], pressures: [], title: '', utcOffsetMin: run.utcOffsetMin };
  for (let i = 0; i < points.length; i++) {
    if (i % STEP_POINTS === 0) yield 0;
    const point = points[i]!;
    const { t, altM, speedMs, pressureHpa } = point;
    if (pressureHpa !== null) day.pressures.push({ t, hPa: pressureHpa });
    if (!hasPosition(point)) continue;
    const { lat, lon } = point;
    day.fixes.push({ t, lat, lon, altM, speedMs, accuracyM: null, bearingDeg: null });
  }
  return day;
}
