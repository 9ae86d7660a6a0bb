// Runs by the day, for History and the Day screen.
import { group, reverse } from 'd3-array';

import { dayOf } from '~/lib/days/totals';

import type { Pages } from '../catalog/pages';
import { gather } from '../catalog/queries';
import type { Listing } from '../runs/heads';
import type { Held } from '../runs/held';
import type { Reader } from '../runs/reader';
import { unpackSketch } from '../runs/thumbnail';
import type { DayPage, ListedDay, SkiDay } from '../types';
import { readEach } from '../values';
import { readNote } from './notes';

export class DayLists {
  constructor(
    private readonly pages: Pages,
    private readonly held: Held,
    private readonly reader: Reader,
  ) {}

  /** `stored` are the catalog's newest days, with one more than `count` if it has them. */
  async history(stored: readonly number[], count: number): Promise<DayPage> {
    const { byDay, damagedIds } = await this.runsOn(stored.slice(0, count));
    const all = [...new Set([...stored, ...byDay.keys()])].sort((a, b) => b - a);
    const shown = all.slice(0, count).filter(day => byDay.has(day));
    const notes = await readEach(shown, day => readNote(this.pages.store, day));
    const days: ListedDay[] = [];
    for (const [i, day] of shown.entries()) {
      const outlines = await this.outlines(byDay.get(day)!);
      const sketches = outlines.map(({ run, digest }) => [run.id, unpackSketch(digest.sketch)]);
      days.push({
        day,
        name: notes[i]!.name,
        runs: outlines.map(({ run }) => run),
        sketches: Object.fromEntries(sketches) as ListedDay['sketches'],
      });
    }
    return { days, more: all.length > count, damagedIds };
  }

  async day(day: number): Promise<SkiDay> {
    const outlines = await this.outlines((await this.runsOn([day])).byDay.get(day) ?? []);
    const note = await readNote(this.pages.store, day);
    return { note, runs: reverse(outlines).map(({ run }) => run) };
  }

  private async runsOn(days: readonly number[]) {
    const { pages, held } = this;
    const listed = await readEach(days, async day => reverse((await pages.day(day)).entries));
    const ids = listed.flat().map(([id]) => id);
    const { found, damagedIds } = await gather(pages, held, ids, (await pages.root()).damaged);
    return { byDay: group(found, ({ run }) => dayOf(run)), damagedIds };
  }

  /** One at a time, since reading a run may store it anew. */
  private async outlines(listings: readonly Listing[]): Promise<Required<Listing>[]> {
    const outlines: Required<Listing>[] = [];
    for (const { run, digest } of listings) {
      outlines.push(digest ? { run, digest } : await this.reader.outline(run.id));
    }
    return outlines;
  }
}
