import { max, sum } from 'd3-array';

import { known, type Run } from '~/model/run';
import { localDay } from '~/util/time';

import { blockKey, dayKey, lessonKey, ROOT_KEY } from '../keys';
import { blockOf, type Day, type DaySums, type Entry, type Pages } from './pages';

export const dayOf = (run: Run) => localDay(run.startedAt, run.utcOffsetMin);
export const isCounted = (run: Run) => run.state === 'finished' && run.countsTowardLimit;
export const lessonOf = (run: Run) => (run.state === 'finished' ? run.sessionId : null);

export function entryOf(run: Run): Entry {
  if (run.state !== 'finished' || run.sessionId !== null) return [run.id, run.startedAt];
  const { turnCount = null, maxSpeedMs = null } = run.descentCount > 0 ? known(run) : {};
  return [run.id, run.startedAt, [run.score, turnCount, maxSpeedMs, run.scoreVersion]];
}

/** Ids break a tie, so that a rebuild gives the same order. */
export const oldestFirst = (a: Entry, b: Entry) => a[1] - b[1] || (a[0] < b[0] ? -1 : 1);
export const byStart = (a: Run, b: Run) => oldestFirst(entryOf(a), entryOf(b));

function sumsOf(day: number, entries: readonly Entry[]): DaySums {
  const own = entries.flatMap(entry => (entry[2] ? [entry[2]] : []));
  const version =
    max(own, ([score, , , scales]) => (score === null ? null : scales) ?? undefined) ?? null;
  const scores = own.flatMap(([score, , , scales]) => (scales === version ? (score ?? []) : []));
  const turns = own.flatMap(([, turnCount]) => turnCount ?? []);
  const maxSpeedMs = max(own, ([, , speedMps]) => speedMps ?? undefined) ?? null;
  return [
    day,
    own.length,
    sum(turns),
    scores.length,
    sum(scores),
    maxSpeedMs,
    turns.length,
    version,
  ];
}

/** `rows` in order, with `row` or nothing in the place of `key`. */
function placed<Row extends [number, ...unknown[]]>(rows: Row[], key: number, row: Row | null) {
  const others = rows.filter(([other]) => other !== key);
  return row ? [...others, row].sort((a, b) => a[0] - b[0]) : others;
}

/** Sets a day, and with it its row in its block and that block's row in the root. */
export async function setDay(pages: Pages, day: number, page: Day): Promise<void> {
  const block = blockOf(day);
  const sums = page.entries.length > 0 ? sumsOf(day, page.entries) : null;
  const days = placed(await pages.block(block), day, sums);
  const hasScore = days.some(([, , , scored]) => scored > 0);
  const root = await pages.root();
  const blocks = placed(root.blocks, block, days.length > 0 ? [block, hasScore] : null);
  pages.set(dayKey(day), page);
  pages.set(blockKey(block), days);
  pages.set(ROOT_KEY, { ...root, blocks });
}

const without = (entries: readonly Entry[], run: Run) => entries.filter(([id]) => id !== run.id);
const including = (entries: readonly Entry[], run: Run) =>
  [...without(entries, run), entryOf(run)].sort(oldestFirst);

async function change(pages: Pages, run: Run, edit: typeof without, counts: boolean) {
  const { entries, counted } = await pages.day(dayOf(run));
  await setDay(pages, dayOf(run), {
    entries: edit(entries, run),
    counted: counts ? [...new Set(counted).add(run.id)] : counted,
  });
  const lesson = lessonOf(run);
  if (lesson !== null) pages.set(lessonKey(lesson), edit(await pages.lesson(lesson), run));
}

export const list = (pages: Pages, run: Run) => change(pages, run, including, isCounted(run));
export const unlist = (pages: Pages, run: Run) => change(pages, run, without, false);
/** Counts a run toward its day's limit, and lists it nowhere. */
export const count = (pages: Pages, run: Run) => change(pages, run, without, isCounted(run));

/** Puts a run on one of the root's lists, or takes it off. */
export async function flag(pages: Pages, as: 'recording' | 'damaged', id: string, on: boolean) {
  const root = await pages.root();
  const others = root[as].filter(other => other !== id);
  pages.set(ROOT_KEY, { ...root, [as]: on ? [...others, id] : others });
}
