import { group } from 'd3-array';

import { dayOf } from '~/lib/days/totals';

import { findHead, isPinned, recordedOf, summaryOf, usable } from '../heads';
import {
  CATALOG_PREFIX,
  CHECKPOINT_PREFIX,
  DAY_PREFIX,
  dayKey,
  DETAIL_PREFIX,
  HEAD_PREFIX,
  lessonKey,
  lessonsKey,
  namesUnder,
  NOTE_PREFIX,
  OPEN_PREFIX,
  ownerOf,
  RECORDING,
  ROOT_KEY,
  SPARE_PREFIX,
  UNTAUGHT_PREFIX,
} from '../keys';
import { createMemoryStore } from '../memoryStore';
import { readLines } from '../runs';
import { erase, ifDamaged, readEach } from '../values';
import { file } from './filing';
import { blockOf, Pages, type Day } from './pages';
import { rebuildRoster } from './rebuildRoster';
import { oldestFirst } from './rows';
import { entryOf, isCounted, setDays } from './update';

const NEEDS_REBUILD = Symbol('needs rebuild');

/** Each day's counted runs. Only the old catalog knows of those that have been deleted. */
async function countedBefore(pages: Pages, keys: readonly string[]) {
  const days = new Set(namesUnder(DAY_PREFIX, [...keys, ...pages.unwrittenKeys()]).map(Number));
  return new Map(
    await readEach([...days], async day => {
      const page = await ifDamaged(pages.get<Day>(dayKey(day)), null);
      return [day, new Set(page?.counted)] as const;
    }),
  );
}

/** Makes the catalog anew from every head, and removes what a kill has left ownerless. */
export async function rebuild(pages: Pages): Promise<void> {
  const { store } = pages;
  await pages.dropRoot();
  const keys = await store.getAllKeys();
  const ids = [...new Set([...namesUnder(HEAD_PREFIX, keys), ...namesUnder(SPARE_PREFIX, keys)])];
  const heads = new Map(await readEach(ids, async id => [id, await findHead(store, id)] as const));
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
  const counted = await countedBefore(pages, keys);
  for (const run of recorded.filter(isCounted)) {
    counted.set(dayOf(run), (counted.get(dayOf(run)) ?? new Set<string>()).add(run.id));
  }
  const byDay = group(listings, ({ run }) => dayOf(run));
  const pageOf = (day: number): [number, Day] => {
    const entries = (byDay.get(day) ?? []).map(entryOf).sort(oldestFirst);
    return [day, { entries, counted: [...(counted.get(day) ?? [])] }];
  };
  for (const [block, days] of group(new Set([...counted.keys(), ...byDay.keys()]), blockOf)) {
    await setDays(fresh, block, days.map(pageOf));
    await file(
      fresh,
      days.flatMap(day => byDay.get(day) ?? []).flatMap(({ lines }) => lines),
    );
  }
  await rebuildRoster(pages, fresh, keys, runs);

  // A run of unknown day may be the one that a note belongs to.
  const knowsDays = damaged.length + recording.length === 0;
  const skied = new Set([...runs, ...recorded].map(dayOf));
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
  // A full disk may refuse even this. Leftovers cost only room, until the next rebuild.
  await erase(store, keys.filter(isLeftover)).catch(() => {});
  pages.replaceWith(fresh);
}

/** Does `job`, and once more on a rebuilt catalog if it meets a damaged page. */
export async function withCatalog<T>(pages: Pages, job: () => Promise<T>): Promise<T> {
  const result = await ifDamaged(pages.root().then(job), NEEDS_REBUILD);
  if (result !== NEEDS_REBUILD) return result;
  await rebuild(pages);
  return job();
}
