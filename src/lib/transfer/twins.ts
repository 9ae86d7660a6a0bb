// Finds the stored runs that are the same skiing as a track: at the same time and in the same place.
import { sort } from 'd3-array';

import type { Step } from '~/formats/step';
import { MIN_POINTS, type TrackDay } from '~/formats/tracks/days';
import { dayOf } from '~/lib/days/totals';
import type { Archive } from '~/lib/storage/types';
import { ifDamaged } from '~/lib/storage/values';
import { endOfRun, hasPosition, originalOf, type Run, type TrackPoint } from '~/model/run';
import { byTime } from '~/util/byTime';
import { distanceM } from '~/util/geo';
import { localDay, SECOND_MS } from '~/util/time';

/** Two receivers on one skier agree within this, and the way between their times at that speed. */
const SAME_PLACE = { m: 100, mps: 10, withinS: 30 };
/** The owner skis beside the pupil, so a lesson's recording is the same only as its own export. */
const SAME_FIXES = { m: 1, mps: 0, withinS: 0 };
/** Less than this, beside a stored run, is the walk to the first lift or from the last. */
const LEAST_SKIING = { verticalM: 30, distanceM: 200 };

type Place = Pick<TrackPoint, 't' | 'lat' | 'lon'>;

export interface Twin {
  run: Run;
  isCorrected: boolean;
  /** As it was recorded. */
  startT: number;
  endT: number;
}

/** Whether most of the moments that both have are in one place. */
function goTogether(
  stored: readonly TrackPoint[],
  track: readonly Place[],
  near: typeof SAME_PLACE,
): boolean {
  let votes = 0;
  for (const point of stored.filter(hasPosition)) {
    const other = track[byTime.center(track, point.t)]!;
    const seconds = Math.abs(other.t - point.t) / SECOND_MS;
    if (seconds > near.withinS || !other.lat || other.lon === null) continue;
    const apartM = distanceM(point.lat, point.lon, other.lat, other.lon);
    votes += apartM <= near.m + near.mps * seconds ? 1 : -1;
  }
  return votes > 0;
}

/** Serves one import, and asks the archive once for each day. */
export class Twins {
  private readonly days = new Map<number, Run[]>();

  constructor(private readonly archive: Archive) {}

  async added(run: Run): Promise<void> {
    const runs = await this.runsOn(dayOf(run));
    if (!runs.some(({ id }) => id === run.id)) runs.push(run);
  }

  /** `track` is in time order. Only runs that pass `matters` are looked at. */
  async of(track: readonly Place[], matters: (run: Run) => boolean, step: Step): Promise<Twin[]> {
    if (track.length === 0) return [];
    const [startT, endT] = [track[0]!.t, track[track.length - 1]!.t];
    const twins: Twin[] = [];
    // A run may have begun the day before, and in any time zone.
    for (let day = localDay(startT, 0) - 1; day <= localDay(endT, 0) + 1; day++) {
      await step(0);
      for (const run of await this.runsOn(day)) {
        if (run.startedAt >= endT || endOfRun(run) <= startT || !matters(run)) continue;
        const twin = await ifDamaged(this.compare(run, track), null);
        if (twin) twins.push(twin);
        await step(0);
      }
    }
    return twins;
  }

  private async runsOn(day: number): Promise<Run[]> {
    if (!this.days.has(day)) {
      const { runs } = await this.archive.day(day);
      this.days.set(
        day,
        runs.filter(({ state }) => state === 'finished'),
      );
    }
    return this.days.get(day)!;
  }

  private async compare(run: Run, track: readonly Place[]): Promise<Twin | null> {
    const { points, corrections } = await this.archive.overview(run.id);
    const near = run.sessionId !== null && run.mode !== 'imported' ? SAME_FIXES : SAME_PLACE;
    // The owner, who was recording without positions, was not also somewhere else.
    const isSame = points.some(hasPosition)
      ? goTogether(points, track, near)
      : run.sessionId === null;
    if (!isSame) return null;
    const isCorrected = corrections > 0;
    const recorded = isCorrected ? originalOf(await this.archive.read(run.id)).run : run;
    return { run, isCorrected, startT: recorded.startedAt, endT: endOfRun(recorded) };
  }
}

/** The stretches of a day that none of its twins covers. */
export function beside(twins: readonly Twin[], day: TrackDay): TrackDay[] {
  const rest: TrackDay[] = [];
  let afterT = -Infinity;
  const spans = [...sort(twins, ({ startT }) => startT), { startT: Infinity, endT: Infinity }];
  for (const { startT, endT } of spans) {
    const within = <T extends { t: number }>(samples: T[]) =>
      samples.slice(byTime.right(samples, afterT), byTime.left(samples, startT));
    const fixes = within(day.fixes);
    if (fixes.length >= MIN_POINTS) rest.push({ ...day, fixes, pressures: within(day.pressures) });
    afterT = Math.max(afterT, endT);
  }
  return rest;
}

export function hasSkiing({ measured, verticalM, distanceM }: Run): boolean {
  return measured.vertical
    ? verticalM >= LEAST_SKIING.verticalM
    : distanceM >= LEAST_SKIING.distanceM;
}
