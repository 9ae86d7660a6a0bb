import { type Listing, listingOf } from '~/lib/days/listing';
import type { ListedDay } from '~/lib/storage/types';
import { DAY_MS } from '~/util/time';

export type Entry =
  | { type: 'month'; key: string; day: number }
  | { type: 'day'; key: string; listed: ListedDay; open: boolean }
  | Listing;

const monthOf = (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 7);

/** Days, newest first, under their months. An open day lists its runs. */
export function entriesOf(
  days: ListedDay[],
  isOpen: (day: number, index: number) => boolean,
  binned: string[],
): Entry[] {
  return days
    .map(listed => ({ ...listed, runs: listed.runs.filter(({ id }) => !binned.includes(id)) }))
    .filter(({ runs }) => runs.length > 0)
    .flatMap((listed, i, all): Entry[] => {
      const { day, runs } = listed;
      const open = isOpen(day, i);
      const month = monthOf(day);
      const newMonth = i === 0 || monthOf(all[i - 1]!.day) !== month;
      return [
        ...(newMonth ? [{ type: 'month', key: month, day } as const] : []),
        { type: 'day', key: `day ${day}`, listed, open },
        ...(open ? listingOf(runs) : []),
      ];
    });
}
