import { bisector } from 'd3-array';

import { dayOf, dayTotalsOf, isOwn } from '~/lib/days/totals';
import type { Run } from '~/model/run';

import { blockKey, dayKey, ROOT_KEY } from '../keys';
import { DAY_TOTALS, SHARE } from '../rows/shapes';
import type { Outline } from '../runs/digest';
import type { Listing } from '../runs/heads';
import { file, unfile } from './filing';
import { blockOf, type Day, type Pages } from './pages';
import { setMember } from './roster';
import {
  type BlockRow,
  type DayRow,
  type Entry,
  isPending,
  isPendingEntry,
  type Member,
  oldestFirst,
  packLandmarks,
  replaced,
} from './rows';

export const isCounted = (run: Run) => run.state === 'finished' && run.countsTowardLimit;
const memberOf = (run: Run): Member => [run.id, run.startedAt];

/** Pending, without a digest. */
export function entryOf({ run, digest }: Listing): Entry {
  const scored = isOwn(run) && run.score !== null;
  return digest
    ? [run.id, run.startedAt, scored, digest.share, digest.cells]
    : [run.id, run.startedAt, scored];
}

export const byStart = (a: Run, b: Run) => oldestFirst(memberOf(a), memberOf(b));

function dayRowOf(day: number, entries: readonly Entry[]): DayRow {
  const scored = entries.some(entry => entry[2]);
  if (entries.some(isPendingEntry)) return [day, scored];
  const shares = entries.flatMap(([, , , share]) => (share ? [SHARE.unpack(share)] : []));
  if (shares.length === 0) return [day, scored, null];
  const totals = dayTotalsOf(day, shares);
  const hemisphere = shares.find(share => share.hemisphere)?.hemisphere ?? null;
  return [day, scored, DAY_TOTALS.pack(totals), totals.descentCount > 0 ? [hemisphere] : null];
}

function blockRowOf(block: number, days: readonly DayRow[]): BlockRow {
  const scored = days.some(row => row[1]);
  return days.some(isPending) ? [block, scored] : [block, scored, packLandmarks(block, days)];
}

const byKey = bisector((row: [number, ...unknown[]]) => row[0]);

/** `rows` in order, with `row` or nothing in the place of `key`. */
function placed<Row extends [number, ...unknown[]]>(rows: Row[], key: number, row: Row | null) {
  const at = byKey.left(rows, key);
  return rows.slice(0, at).concat(row ? [row] : [], rows.slice(byKey.right(rows, key, at)));
}

/** Sets days of one block, and with them their rows in it and its row in the root. */
export async function setDays(pages: Pages, block: number, changed: [number, Day][]) {
  let days = await pages.block(block);
  const root = await pages.root();
  for (const [day, page] of changed) {
    days = placed(days, day, page.entries.length > 0 ? dayRowOf(day, page.entries) : null);
    pages.set(dayKey(day), page);
  }
  const blocks = placed(root.blocks, block, days.length > 0 ? blockRowOf(block, days) : null);
  pages.set(blockKey(block), days);
  pages.set(ROOT_KEY, { ...root, blocks });
}

export async function setEntry(pages: Pages, day: number, id: string, entry: Entry | null) {
  const page = await pages.day(day);
  await unfile(pages, day, id, page.entries.find(([other]) => other === id)?.[4] ?? []);
  await setDays(pages, blockOf(day), [
    [day, { ...page, entries: replaced(page.entries, id, entry) }],
  ]);
}

/** Counts a run toward its day's limit. */
export async function count(pages: Pages, run: Run): Promise<void> {
  if (!isCounted(run)) return;
  const page = await pages.day(dayOf(run));
  pages.set(dayKey(dayOf(run)), { ...page, counted: [...new Set(page.counted).add(run.id)] });
}

export async function list(pages: Pages, listing: Outline | { run: Run }): Promise<void> {
  const { run } = listing;
  await setEntry(pages, dayOf(run), run.id, entryOf(listing));
  if ('lines' in listing) await file(pages, listing.lines);
  await setMember(pages, run, true);
}

export async function unlist(pages: Pages, run: Run): Promise<void> {
  await setEntry(pages, dayOf(run), run.id, null);
  await setMember(pages, run, false);
}

/** Puts a run on one of the root's lists, or takes it off. */
export async function flag(pages: Pages, as: 'recording' | 'damaged', id: string, on: boolean) {
  const root = await pages.root();
  const others = root[as].filter(other => other !== id);
  pages.set(ROOT_KEY, { ...root, [as]: on ? [...others, id] : others });
}
