import type { Run } from '~/model/run';

import { DamagedRecordError } from '../errors';
import { readHeadless } from '../headless';
import { readSummary } from '../heads';
import type { Held } from '../held';
import { ROOT_KEY } from '../keys';
import type { DayTotals, RunPage } from '../types';
import { readEach } from '../values';
import { blockOf, type Pages } from './pages';
import { byStart, dayOf, isCounted } from './update';

const reversed = <T>(items: readonly T[]) => [...items].reverse();

/** Up to `count` ids, newest first. */
async function newestIds(pages: Pages, count: number): Promise<string[]> {
  const ids: string[] = [];
  for (const [block] of reversed((await pages.root()).blocks)) {
    for (const [day] of reversed(await pages.block(block))) {
      for (const [id] of reversed((await pages.day(day)).entries)) {
        if (ids.push(id) >= count) return ids;
      }
    }
  }
  return ids;
}

export async function newest(pages: Pages, held: Held, count: number): Promise<RunPage> {
  const { damaged } = await pages.root();
  // A read may have failed only once. A rebuild puts such a run back in its place.
  const mended = await readEach(damaged, id => readSummary(pages.store, id));
  if (mended.some(Boolean)) throw new DamagedRecordError(ROOT_KEY);

  const found = await newestIds(pages, count + 1);
  const ids = found.slice(0, count);
  const listed = await readEach(ids, id => readSummary(pages.store, id));
  const headless = [...damaged, ...ids.filter((_, i) => !listed[i])].filter(id => !held.get(id));
  const salvaged = await readEach(headless, async id => (await readHeadless(pages.store, id))?.run);
  const runs = listed.filter(run => run !== null);
  const others = salvaged.filter(run => run !== undefined);
  const all = held.among([...runs, ...others]);
  if (others.length + held.runs().length > 0) {
    all.sort((a, b) => dayOf(b) - dayOf(a) || byStart(b, a));
  }
  return {
    runs: all.slice(0, count),
    more: Math.max(found.length, all.length) > count,
    damagedIds: headless.filter((_, i) => !salvaged[i]),
  };
}

export async function countedOn(pages: Pages, held: Held, day: number): Promise<number> {
  const unsaved = held.runs().filter(run => dayOf(run) === day && isCounted(run));
  return new Set([...(await pages.day(day)).counted, ...unsaved.map(run => run.id)]).size;
}

export async function lastScored(pages: Pages): Promise<Run | null> {
  for (const [block, hasScore] of reversed((await pages.root()).blocks)) {
    if (!hasScore) continue;
    for (const [day, , , scored] of reversed(await pages.block(block))) {
      if (scored === 0) continue;
      for (const [id, , own] of reversed((await pages.day(day)).entries)) {
        const run = own && own[0] !== null && (await readSummary(pages.store, id));
        if (run) return run;
      }
    }
  }
  return null;
}

export async function days(pages: Pages, firstDay: number): Promise<DayTotals[]> {
  const root = await pages.root();
  // Progress asks for this rebuild, so that no launch has to wait for it.
  if (!root.knowsUnknowns) throw new DamagedRecordError(ROOT_KEY);
  const blocks = root.blocks.filter(([block]) => block >= blockOf(firstDay));
  return (await readEach(blocks, ([block]) => pages.block(block)))
    .flat()
    .filter(([day, runs]) => day >= firstDay && runs > 0)
    .map(([day, , turns, scored, scoreSum, maxSpeedMs, turned, scoreVersion]) => ({
      day,
      avgScore: scored > 0 ? scoreSum / scored : null,
      scoreVersion,
      turnsPerRun: turned > 0 ? turns / turned : null,
      maxSpeedMs,
    }));
}
