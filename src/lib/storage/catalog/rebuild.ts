import { group } from 'd3-array';

import type { Run } from '~/model/run';

import { findHead, isPinned, summaryOf } from '../heads';
import {
  CATALOG_PREFIX,
  CHECKPOINT_PREFIX,
  DAY_PREFIX,
  dayKey,
  DETAIL_PREFIX,
  HEAD_PREFIX,
  lessonKey,
  namesUnder,
  ownerOf,
  RECORDING,
  ROOT_KEY,
  SESSION_PREFIX,
  SPARE_PREFIX,
} from '../keys';
import { createMemoryStore } from '../memoryStore';
import { erase, ifDamaged, readEach } from '../values';
import { Pages, type Day } from './pages';
import { dayOf, entryOf, isCounted, lessonOf, oldestFirst, setDay } from './update';

const NEEDS_REBUILD = Symbol('needs rebuild');

const entriesOf = (runs: readonly Run[] = []) => runs.map(entryOf).sort(oldestFirst);

/** Each day's counted runs. Only the old catalog knows of those that have been deleted. */
async function countedBefore(pages: Pages, keys: readonly string[]) {
  const days = new Set(namesUnder(DAY_PREFIX, [...keys, ...pages.unwrittenKeys()]).map(Number));
  return new Map(
    await readEach([...days], async day => {
      const page = await ifDamaged(pages.get<Day>(dayKey(day)), null);
      return [day, page?.counted ?? []] as const;
    }),
  );
}

/** Makes the catalog anew from every head, and removes detail that a kill has left ownerless. */
export async function rebuild(pages: Pages): Promise<void> {
  const { store } = pages;
  await pages.dropRoot();
  const keys = await store.getAllKeys();
  const ids = [...new Set([...namesUnder(HEAD_PREFIX, keys), ...namesUnder(SPARE_PREFIX, keys)])];
  const heads = new Map(await readEach(ids, async id => [id, await findHead(store, id)] as const));
  const pinned = ids.filter(id => isPinned(heads.get(id)!));
  const recording = [...new Set([...namesUnder(CHECKPOINT_PREFIX, keys), ...pinned])];
  const runs = [...heads.values()].flatMap(head =>
    head && head !== 'damaged' ? summaryOf(head) : [],
  );

  const fresh = new Pages(createMemoryStore());
  fresh.set(ROOT_KEY, {
    blocks: [],
    recording,
    damaged: ids.filter(id => heads.get(id) === 'damaged'),
    knowsUnknowns: true,
  });
  const counted = await countedBefore(pages, keys);
  const byDay = group(runs, dayOf);
  for (const day of new Set([...counted.keys(), ...byDay.keys()])) {
    const ofDay = byDay.get(day) ?? [];
    const countedIds = [...(counted.get(day) ?? []), ...ofDay.filter(isCounted).map(run => run.id)];
    await setDay(fresh, day, { entries: entriesOf(ofDay), counted: [...new Set(countedIds)] });
  }
  const byLesson = group(runs, lessonOf);
  for (const id of new Set([...namesUnder(SESSION_PREFIX, keys), ...byLesson.keys()])) {
    if (id !== null) fresh.set(lessonKey(id), entriesOf(byLesson.get(id)));
  }

  const current = new Set(fresh.unwrittenKeys());
  const isLeftover = (key: string) => {
    if (key.startsWith(CATALOG_PREFIX)) return !current.has(key);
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
