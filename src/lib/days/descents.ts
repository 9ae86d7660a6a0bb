// A day's descents, numbered through all its runs.
import { groups, sum } from 'd3-array';

import type { Archive, RunOverview } from '~/lib/storage/types';
import { ifDamaged } from '~/lib/storage/values';
import type { DescentRef } from '~/model/day';
import { type Descent, isDescent, type Run } from '~/model/run';

import { holds } from './stretch';
import { dayOf, isOwn, middleT, recordsOf } from './totals';

export interface DayDescent {
  run: Run;
  descent: Descent;
  number: number;
}

export function refOf({ run, descent }: Pick<DayDescent, 'run' | 'descent'>): DescentRef {
  return { runId: run.id, t: middleT(descent) };
}

export function isAt({ run, descent }: DayDescent, { runId, t }: DescentRef): boolean {
  return run.id === runId && holds(descent, t);
}

export function descentsOf(
  overviews: Pick<RunOverview, 'run' | 'segments'>[],
  first = 1,
): DayDescent[] {
  return overviews
    .flatMap(({ run, segments }) => segments.filter(isDescent).map(descent => ({ run, descent })))
    .map((found, i) => ({ ...found, number: first + i }));
}

/** The descent to mark among several: the best score, or without scores the most vertical. */
export function bestOf(descents: DayDescent[]) {
  if (descents.length < 2) return null;
  const runs = groups(descents, ({ run }) => run.id).map(([, own]) => ({
    run: own[0]!.run,
    segments: own.map(({ descent }) => descent),
  }));
  const records = recordsOf(runs);
  const by = records.score ? 'score' : 'verticalM';
  const record = records[by];
  return record && ({ by, ...descents.find(found => isAt(found, record))! } as const);
}

/** A run that cannot be read is left out. History reports it. */
async function overviewsOf(archive: Archive, runs: Run[]): Promise<RunOverview[]> {
  const read = await Promise.all(runs.map(({ id }) => ifDamaged(archive.overview(id), null)));
  return read.filter(overview => overview !== null);
}

/** The runs that are numbered together with this one: the owner's of its day, or its lesson's. */
async function companionsOf(archive: Archive, run: Run): Promise<Run[]> {
  if (run.state !== 'finished') return [run];
  const { runs } = await archive.day(dayOf(run));
  return runs.filter(({ state, sessionId }) => state === 'finished' && sessionId === run.sessionId);
}

/** The number of a run's first descent. */
export async function firstNumberOf(archive: Archive, run: Run): Promise<number> {
  const runs = await companionsOf(archive, run);
  const index = runs.findIndex(({ id }) => id === run.id);
  return 1 + sum(runs.slice(0, Math.max(0, index)), ({ descentCount }) => descentCount);
}

export async function readFullDay(archive: Archive, day: number) {
  const { note, runs } = await archive.day(day);
  const own = await overviewsOf(archive, runs.filter(isOwn));
  // Reading a run of format 1 has counted its descents.
  const current = runs.map(run => own.find(overview => overview.run.id === run.id)?.run ?? run);
  return { day, note, runs: current, own, descents: descentsOf(own) };
}

export type FullDay = Awaited<ReturnType<typeof readFullDay>>;

/** A descent in full, and its place among the others. `null` when it is no longer there. */
export async function readDescent(archive: Archive, ref: DescentRef) {
  const detail = await archive.descent(ref);
  if (!detail) return null;
  const runs = await companionsOf(archive, detail.run);
  const others = await overviewsOf(
    archive,
    runs.filter(({ id }) => id !== detail.run.id),
  );
  const series = descentsOf([...others, detail].sort((a, b) => a.run.startedAt - b.run.startedAt));
  const { number } = series.find(found => isAt(found, refOf(detail)))!;
  return { ...detail, number, series };
}

export type FullDescent = NonNullable<Awaited<ReturnType<typeof readDescent>>>;
