// The lists of runs.
import { reverse } from 'd3-array';

import { dayOf } from '~/lib/days/totals';
import type { Run } from '~/model/run';

import { DamagedRecordError } from '../errors';
import { ROOT_KEY } from '../keys';
import { readHeadless } from '../runs/headless';
import { type Listing, readListing, readSummary } from '../runs/heads';
import type { Held } from '../runs/held';
import type { RunPage } from '../types';
import { readEach } from '../values';
import type { Pages } from './pages';
import { byStart, isCounted } from './update';

/** Up to `count` days that have runs, newest first. */
export async function newestDays(pages: Pages, count: number): Promise<number[]> {
  const days: number[] = [];
  for (const [block] of reverse((await pages.root()).blocks)) {
    if (days.length >= count) break;
    days.push(...reverse(await pages.block(block)).map(([day]) => day));
  }
  return days.slice(0, count);
}

/** Up to `count` ids, newest first. */
async function newestIds(pages: Pages, count: number): Promise<string[]> {
  const ids: string[] = [];
  for (const [block] of reverse((await pages.root()).blocks)) {
    for (const [day] of reverse(await pages.block(block))) {
      for (const [id] of reverse((await pages.day(day)).entries)) {
        if (ids.push(id) >= count) return ids;
      }
    }
  }
  return ids;
}

/** The runs of `ids`, with all that the catalog cannot place: held and damaged ones. Newest first. */
export async function gather({ store }: Pages, held: Held, ids: string[], damaged: string[]) {
  // A read may have failed only once. A rebuild puts such a run back in its place.
  const mended = await readEach(damaged, id => readSummary(store, id));
  if (mended.some(Boolean)) throw new DamagedRecordError(ROOT_KEY);

  const listed = await readEach(ids, id => readListing(store, id));
  const headless = [...damaged, ...ids.filter((_, i) => !listed[i])].filter(id => !held.get(id));
  const salvaged = await readEach(headless, async id => (await readHeadless(store, id))?.run);
  const others = held.among(salvaged.filter(run => run !== undefined)).map(run => ({ run }));
  const stored = listed.filter(found => found !== null).filter(({ run }) => !held.get(run.id));
  const found: Listing[] = [...stored, ...others];
  if (others.length > 0) found.sort((a, b) => dayOf(b.run) - dayOf(a.run) || byStart(b.run, a.run));
  return { found, damagedIds: headless.filter((_, i) => !salvaged[i]) };
}

export async function newest(pages: Pages, held: Held, count: number): Promise<RunPage> {
  const ids = await newestIds(pages, count + 1);
  const { damaged } = await pages.root();
  const { found, damagedIds } = await gather(pages, held, ids.slice(0, count), damaged);
  return {
    runs: found.slice(0, count).map(({ run }) => run),
    more: Math.max(ids.length, found.length) > count,
    damagedIds,
  };
}

export async function countedOn(pages: Pages, held: Held, day: number): Promise<number> {
  const unsaved = held.runs().filter(run => dayOf(run) === day && isCounted(run));
  return new Set([...(await pages.day(day)).counted, ...unsaved.map(run => run.id)]).size;
}

export async function lastScored(pages: Pages, untilT: number): Promise<Run | null> {
  for (const [block, blockScored] of reverse((await pages.root()).blocks)) {
    if (!blockScored) continue;
    for (const [day, dayScored] of reverse(await pages.block(block))) {
      if (!dayScored) continue;
      for (const [id, startedAt, scored] of reverse((await pages.day(day)).entries)) {
        const run = scored && startedAt <= untilT && (await readSummary(pages.store, id));
        if (run) return run;
      }
    }
  }
  return null;
}
