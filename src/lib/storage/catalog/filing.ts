// Descents are filed by the cell of their line and by their week, so a save rewrites a small page
// however often that piste has been skied. Each block of days has a list of its pages.
import { group } from 'd3-array';

import { cellOf } from '~/engine/pistes/cells';

import { DamagedRecordError } from '../errors';
import { cellsKey, pisteKey, ROOT_KEY } from '../keys';
import { type Traced, TRACED } from '../rows/shapes';
import type { Tuple } from '../rows/tuples';
import { readEach } from '../values';
import { blockOf, type Pages } from './pages';

/** A quarter of a block. */
const WEEK_DAYS = 8;

export type FiledPage = Tuple<Traced>[];

const nameOf = (cell: string, day: number) => `${cell}/${Math.floor(day / WEEK_DAYS)}`;

async function listed<T>(pages: Pages, key: string): Promise<T> {
  const page = await pages.get<T>(key);
  if (page === null) throw new DamagedRecordError(key);
  return page;
}

export const filedBlocks = async (pages: Pages) => (await pages.root()).filed ?? [];

async function namesIn(pages: Pages, block: number): Promise<string[]> {
  return (await filedBlocks(pages)).includes(block) ? listed(pages, cellsKey(block)) : [];
}

async function edit(
  pages: Pages,
  block: number,
  name: string,
  change: (page: FiledPage) => FiledPage,
) {
  const names = await namesIn(pages, block);
  const existed = names.includes(name);
  const page = change(existed ? await listed(pages, pisteKey(name)) : []);
  pages.set(pisteKey(name), page.length > 0 ? page : null);
  if (existed === page.length > 0) return;
  const now = existed ? names.filter(other => other !== name) : [...names, name];
  pages.set(cellsKey(block), now.length > 0 ? now : null);
  const others = (await filedBlocks(pages)).filter(other => other !== block);
  const filed = now.length > 0 ? [...others, block].sort((a, b) => a - b) : others;
  pages.set(ROOT_KEY, { ...(await pages.root()), filed });
}

/** Files descents of one block of days, of runs that have none filed. */
export async function file(pages: Pages, descents: readonly Traced[]): Promise<void> {
  for (const [name, added] of group(descents, ({ line, day }) => nameOf(cellOf(line), day))) {
    await edit(pages, blockOf(added[0]!.day), name, page => page.concat(added.map(TRACED.pack)));
  }
}

export async function unfile(pages: Pages, day: number, id: string, cells: readonly string[]) {
  for (const cell of cells) {
    await edit(pages, blockOf(day), nameOf(cell, day), page =>
      page.filter(row => TRACED.unpack(row).runId !== id),
    );
  }
}

export async function filedIn(pages: Pages, block: number, cells: readonly string[]) {
  const names = (await namesIn(pages, block)).filter(name =>
    cells.some(cell => name.startsWith(`${cell}/`)),
  );
  const found = await readEach(names, name => listed<FiledPage>(pages, pisteKey(name)));
  return found.flat().map(TRACED.unpack);
}
