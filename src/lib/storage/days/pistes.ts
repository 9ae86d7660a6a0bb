// The same piste again: finding its descents, and naming it.
import { reverse } from 'd3-array';

import { cellsNear } from '~/engine/pistes/cells';
import type { Line } from '~/engine/pistes/line';
import { sameLine } from '~/engine/pistes/sameLine';
import { holding } from '~/lib/days/stretch';
import { middleT } from '~/lib/days/totals';
import { type DescentRef, MAX_NAME_LENGTH, type Piste } from '~/model/day';

import type { Calls } from '../calls';
import { filedBlocks, filedIn } from '../catalog/filing';
import type { Pages } from '../catalog/pages';
import { ALL_DAYS } from '../catalog/pending';
import { Pacer } from '../pace';
import type { Traced } from '../rows/shapes';
import type { Held } from '../runs/held';
import type { Reader } from '../runs/reader';
import { tidied } from './notes';
import {
  isIdentical,
  nameOf,
  readNames,
  readNamesToChange,
  renamed,
  writeNames,
} from './pisteNames';

export class Pistes {
  constructor(
    private readonly calls: Calls,
    private readonly pages: Pages,
    private readonly held: Held,
    private readonly reader: Reader,
  ) {}

  async piste({ runId, t }: DescentRef): Promise<Piste | null> {
    const { line, name } = await this.calls.call(async () => {
      const line = holding(await this.reader.lines(runId), t)?.line;
      return { line, name: line ? nameOf(await readNames(this.pages.store), line) : '' };
    });
    if (!line) return null;
    const visits = (await this.descentsOn(line, { alsoOf: runId }))
      .filter(({ own }) => own)
      .sort((a, b) => a.startT - b.startT || (a.runId < b.runId ? -1 : 1))
      .map(({ own, line, ...visit }) => ({ ...visit, t: middleT(visit) }));
    return { name, visits };
  }

  /** Does nothing for a descent that is gone, or has no line. */
  name({ runId, t }: DescentRef, typed: string): Promise<void> {
    return this.calls.call(async () => {
      const { store } = this.pages;
      const line = holding(await this.reader.lines(runId), t)?.line;
      if (!line) return;
      const name = tidied(typed, MAX_NAME_LENGTH);
      await writeNames(store, renamed(await readNamesToChange(store), { name, line, runId }));
    });
  }

  namesIn(runId: string): Promise<Record<number, string>> {
    return this.calls.call(async () => {
      const names = await readNames(this.pages.store);
      const descents = names.length > 0 ? await this.reader.lines(runId) : [];
      const named = descents.map(({ startT, line }) => [startT, nameOf(names, line)] as const);
      return Object.fromEntries(named.filter(([, name]) => name !== ''));
    });
  }

  /** Passes on each name whose run is gone, or drops it. With `onlyOf`, it looks at no other run. */
  async tidy(onlyOf?: string): Promise<void> {
    const { calls, reader } = this;
    const { store } = this.pages;
    const names = await calls.call(() => readNames(store));
    for (const { line, runId } of names) {
      if (runId !== (onlyOf ?? runId) || (await calls.call(() => reader.has(runId)))) continue;
      const [heir] = await this.descentsOn(line, { enough: 1 });
      await calls.call(async () => {
        const now = (await readNamesToChange(store)).flatMap(named => {
          if (named.runId !== runId || !isIdentical(named.line, line)) return named;
          return heir ? { ...named, runId: heir.runId } : [];
        });
        await writeNames(store, now);
      });
    }
  }

  /** Reads a block of days a call, newest first. The catalog need not have the run `alsoOf`. */
  private async descentsOn(line: Line, { alsoOf = '', enough = Infinity }): Promise<Traced[]> {
    const { calls, pages, held, reader } = this;
    const matches = (descent: Traced) => sameLine(line, descent.line);
    const apart = new Set(held.runs().map(({ id }) => id));
    if (alsoOf) apart.add(alsoOf);
    const found: Traced[] = [];
    for (const id of apart)
      found.push(...(await calls.call(() => reader.lines(id))).filter(matches));

    const cells = cellsNear(line);
    const pacer = new Pacer();
    for (const block of reverse(await calls.settled(ALL_DAYS, () => filedBlocks(pages)))) {
      if (found.length >= enough) break;
      const filed = await calls.settled(ALL_DAYS, () => filedIn(pages, block, cells));
      found.push(...filed.filter(descent => !apart.has(descent.runId) && matches(descent)));
      await pacer.rest();
    }
    return found;
  }
}
