import { group } from 'd3-array';

import { dayOf } from '~/lib/days/totals';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import {
  CATALOG_PREFIX,
  CHECKPOINT_PREFIX,
  DAY_PREFIX,
  dayKey,
  DETAIL_PREFIX,
  detailOf,
  HEAD_PREFIX,
  headKey,
  lessonKey,
  lessonsKey,
  namesUnder,
  NOTE_PREFIX,
  OPEN_PREFIX,
  ownerOf,
  RECORDING,
  ROOT_KEY,
  UNTAUGHT_PREFIX,
  withoutSpare,
} from '../keys';
import { createMemoryStore } from '../memoryStore';
import { restOn } from '../pace';
import { checkpointedRun } from '../recording/journal';
import { readLines } from '../runs/detail';
import { findHead, isPinned, recordedOf, summaryOf } from '../runs/heads';
import { usable } from '../spared';
import { erase, ifDamaged, readEach, spoil } from '../values';
import { file } from './filing';
import { blockOf, type Day, Pages } from './pages';
import { rebuildRoster } from './rebuildRoster';
import { oldestFirst } from './rows';
import { entryOf, isCounted, setDays } from './update';

const NEEDS_REBUILD = Symbol('needs rebuild');

async function daysBefore(pages: Pages, keys: readonly string[]): Promise<Map<number, Day>> {
  const days = namesUnder(DAY_PREFIX, [...keys, ...pages.unwrittenKeys()]).map(Number);
  const read = await readEach(days, day => ifDamaged(pages.get<Day>(dayKey(day)), null));
  return new Map(read.flatMap((page, i) => (page ? [[days[i]!, page]] : [])));
}

/**
 * Every run's head. Detail without one is what a kill has left of a save or a deletion, unless a
 * catalog that no kill has cut short has `listed` the run. Then the head has been lost, and is
 * marked as damaged, so that no later rebuild takes the run for deleted.
 */
async function findHeads(store: KeyValueStore, keys: readonly string[], listed: readonly string[]) {
  const ids = namesUnder(HEAD_PREFIX, keys);
  const heads = new Map(await readEach(ids, async id => [id, await findHead(store, id)] as const));
  for (const id of listed.filter(id => !heads.has(id))) {
    if (detailOf(id, keys).every(key => ownerOf(key).generation === RECORDING)) continue;
    heads.set(id, 'damaged');
    // Without room, the catalog in memory has it among its damaged runs.
    await spoil(store, headKey(id)).catch(() => {});
  }
  return heads;
}

/** Makes the catalog anew from every head, and removes what a kill has left ownerless. */
export async function rebuild(pages: Pages): Promise<void> {
  const { store } = pages;
  const root = await ifDamaged(pages.root(), null);
  await pages.dropRoot();
  const keys = await store.getAllKeys();
  const before = await daysBefore(pages, keys);
  const placed = [...before.values()].flatMap(({ entries }) => entries.map(([id]) => id));
  const heads = await findHeads(store, keys, root ? [...placed, ...root.damaged] : []);
  const ids = [...heads.keys()];
  const pinned = ids.filter(id => isPinned(heads.get(id)!));
  const recording = [...new Set([...namesUnder(CHECKPOINT_PREFIX, keys), ...pinned])];
  const readable = [...heads.values()].map(usable).filter(head => head !== null);
  const listings = await readEach(readable, async head => {
    const lines = await readLines(store, head);
    // Without its lines a run is pending, and they are worked out again.
    return { run: summaryOf(head), digest: lines ? head.digest : undefined, lines: lines ?? [] };
  });
  const recorded = readable.map(recordedOf);
  const runs = listings.map(({ run }) => run);
  const damaged = ids.filter(id => heads.get(id) === 'damaged');

  const fresh = new Pages(createMemoryStore());
  fresh.set(ROOT_KEY, { blocks: [], recording, damaged });
  // Only the old catalog knows of the runs that count and have been deleted.
  const counted = new Map([...before].map(([day, page]) => [day, new Set(page.counted)]));
  for (const run of recorded.filter(isCounted)) {
    counted.set(dayOf(run), (counted.get(dayOf(run)) ?? new Set<string>()).add(run.id));
  }
  const byDay = group(listings, ({ run }) => dayOf(run));
  const pageOf = (day: number): [number, Day] => {
    const entries = (byDay.get(day) ?? []).map(entryOf).sort(oldestFirst);
    return [day, { entries, counted: [...(counted.get(day) ?? [])] }];
  };
  for (const [block, days] of group(new Set([...counted.keys(), ...byDay.keys()]), blockOf)) {
    await restOn(store);
    await setDays(fresh, block, days.map(pageOf));
    await file(
      fresh,
      days.flatMap(day => byDay.get(day) ?? []).flatMap(({ lines }) => lines),
    );
  }
  await rebuildRoster(pages, fresh, keys, runs);

  const unfinished = await readEach(recording, id => checkpointedRun(store, id));
  // A run of unknown day may be the one that a note belongs to.
  const knowsDays = damaged.length === 0 && !unfinished.includes(null);
  const skied = new Set([...runs, ...recorded, ...unfinished.filter(run => !!run)].map(dayOf));
  const current = new Set(fresh.unwrittenKeys());
  const isLeftover = (key: string) => {
    if (key.startsWith(CATALOG_PREFIX)) return !current.has(key);
    if (key.startsWith(OPEN_PREFIX)) return !current.has(lessonKey(key.slice(OPEN_PREFIX.length)));
    if (key.startsWith(UNTAUGHT_PREFIX)) {
      return !current.has(lessonsKey(key.slice(UNTAUGHT_PREFIX.length)));
    }
    if (key.startsWith(NOTE_PREFIX)) {
      return knowsDays && !skied.has(Number(key.slice(NOTE_PREFIX.length)));
    }
    if (!key.startsWith(DETAIL_PREFIX)) return false;
    const { id, generation } = ownerOf(key);
    const head = heads.get(id);
    if (head === 'damaged') return false;
    return generation === RECORDING ? !recording.includes(id) : head?.generation !== generation;
  };
  const leftovers = keys.filter(key => isLeftover(withoutSpare(key)));
  // A full disk may refuse even this. Leftovers cost only room, until the next rebuild.
  await erase(store, leftovers).catch(() => {});
  await pages.replaceWith(fresh);
}

/** Does `job`, and once more on a rebuilt catalog if it meets a damaged page. */
export async function withCatalog<T>(pages: Pages, job: () => Promise<T>): Promise<T> {
  const result = await ifDamaged(pages.root().then(job), NEEDS_REBUILD);
  if (result !== NEEDS_REBUILD) return result;
  await rebuild(pages);
  return job();
}
