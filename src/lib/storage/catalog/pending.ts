// Brings the runs of format 1, and damaged recordings, into the catalog's totals one at a time.
import { reverse } from 'd3-array';

import type { Reader } from '../runs/reader';
import type { Pages } from './pages';
import { type Entry, isPending, isPendingEntry } from './rows';
import { list, setEntry } from './update';

/** From the first to the last. */
export type DaySpan = readonly [firstDay: number, lastDay: number];
export const ALL_DAYS: DaySpan = [-Infinity, Infinity];

async function newestPending(pages: Pages, [firstDay, lastDay]: DaySpan) {
  for (const [block] of reverse((await pages.blocksOver(firstDay, lastDay)).filter(isPending))) {
    for (const [day] of reverse((await pages.block(block)).filter(isPending))) {
      if (day < firstDay || day > lastDay) continue;
      const entry = reverse((await pages.day(day)).entries).find(isPendingEntry);
      if (entry) return { day, entry };
    }
  }
  return null;
}

/** Reading a run converts it if it can be. One that cannot adds what could be read of it. */
async function settle(pages: Pages, reader: Reader, day: number, [id, startedAt, scored]: Entry) {
  const outline = await reader.storedOutline(id);
  const { entries } = await pages.day(day);
  if (!entries.some(entry => entry[0] === id && isPendingEntry(entry))) return;
  // A disk too full for this takes no page either.
  await pages.beginChange().catch(() => {});
  await setEntry(pages, day, id, outline ? null : [id, startedAt, scored, null]);
  if (outline) await list(pages, outline);
}

/**
 * Settles the newest pending run of `span`, and says whether there was one. Those in `done` are
 * pending again only after a rebuild. They are settled at once, so that no damage makes a loop.
 */
export async function settleNext(pages: Pages, reader: Reader, span: DaySpan, done: Set<string>) {
  for (;;) {
    const pending = await newestPending(pages, span);
    if (!pending) return false;
    const [id] = pending.entry;
    await settle(pages, reader, pending.day, pending.entry);
    if (done.has(id)) continue;
    done.add(id);
    return true;
  }
}
