// The totals of days and seasons. No row that these read may be pending.
import { hemispheresBy, seasonsOf, seasonSpan } from '~/lib/days/seasons';
import { seasonTotalsOf } from '~/lib/days/totals';
import type { DayTotals, Hemisphere, Season, SeasonTotals } from '~/model/day';

import { DAY_TOTALS } from '../rows/shapes';
import { readEach } from '../values';
import type { Pages } from './pages';
import { type DayRow, unpackLandmarks } from './rows';

async function rowsOf(pages: Pages, firstDay: number, lastDay: number): Promise<DayRow[]> {
  const blocks = await pages.blocksOver(firstDay, lastDay);
  const rows = (await readEach(blocks, ([block]) => pages.block(block))).flat();
  return rows.filter(([day, , totals]) => totals && day >= firstDay && day <= lastDay);
}

const totalsIn = ([, , totals]: DayRow) => DAY_TOTALS.unpack(totals!);
const landmarks = async (pages: Pages) => (await pages.root()).blocks.flatMap(unpackLandmarks);

export async function days(pages: Pages, firstDay: number, lastDay: number): Promise<DayTotals[]> {
  return (await rowsOf(pages, firstDay, lastDay)).map(totalsIn);
}

export async function seasons(pages: Pages, fallback: Hemisphere): Promise<Season[]> {
  return seasonsOf(await landmarks(pages), fallback);
}

export async function season(
  pages: Pages,
  of: Season,
  fallback: Hemisphere,
): Promise<SeasonTotals> {
  const { firstDay, lastDay } = seasonSpan(of);
  const hemisphereOf = hemispheresBy(await landmarks(pages), fallback);
  const rows = (await rowsOf(pages, firstDay, lastDay)).filter(
    ([day, , , place]) => place && hemisphereOf([day, place[0]]) === of.hemisphere,
  );
  return seasonTotalsOf(of, rows.map(totalsIn));
}
