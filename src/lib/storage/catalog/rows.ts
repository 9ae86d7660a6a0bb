// The rows of the catalog's pages. One that ends at `scored` is **pending**: it stands for a run
// whose head has no digest, as in format 1, and gets the rest once the run's detail has been read.
import { landmarksOf, type PlacedDay } from '~/lib/days/seasons';
import type { DayTotals, Hemisphere } from '~/model/day';

import type { Share } from '../rows/shapes';
import type { Tuple } from '../rows/tuples';

export const BLOCK_DAYS = 32;
const PLACES = [null, 'north', 'south'] as const;

export type Member = [id: string, startedAt: number, ...rest: unknown[]];

/** `scored` says, here and below, whether a run of the owner's has a score. */
export type Entry = [
  id: string,
  startedAt: number,
  scored: boolean,
  share?: Tuple<Share> | null,
  cells?: string[],
];

/** The totals are `null` without a run of the owner's, and the place without a descent. */
export type DayRow = [
  day: number,
  scored: boolean,
  totals?: Tuple<DayTotals> | null,
  place?: [hemisphere: Hemisphere | null] | null,
];

/** Every save rewrites all of these, so a landmark is one small number. */
export type BlockRow = [block: number, scored: boolean, landmarks?: number[]];

type FirstEntry = [id: string, startedAt: number, own?: [score: number | null]];
type FirstDayRow = [day: number, runs: number, turns: number, scored: number];

export const isPendingEntry = (entry: Entry) => entry[3] === undefined;
export const isPending = (row: DayRow | BlockRow) => row[2] === undefined;

/** Ids break a tie, so that a rebuild gives the same order. */
export const oldestFirst = (a: Member, b: Member) => a[1] - b[1] || (a[0] < b[0] ? -1 : 1);

/** `members` with `member` or nothing in the place of `id`. */
export function replaced<M extends Member>(
  members: readonly M[],
  id: string,
  member: M | null,
): M[] {
  const others = members.filter(([other]) => other !== id);
  return member ? [...others, member].sort(oldestFirst) : others;
}

export function upgradeEntry(entry: Entry | FirstEntry): Entry {
  const [id, startedAt, own] = entry;
  if (typeof own === 'boolean') return entry as Entry;
  return [id, startedAt, own !== undefined && own[0] !== null];
}

export function upgradeDayRow(row: DayRow | FirstDayRow): DayRow {
  return typeof row[1] === 'boolean' ? (row as DayRow) : [row[0], (row as FirstDayRow)[3] > 0];
}

export function packLandmarks(block: number, rows: readonly DayRow[]): number[] {
  const skied = rows.filter(row => row[3]).map((row): PlacedDay => [row[0], row[3]![0]]);
  return landmarksOf(skied).map(
    ([day, place]) => PLACES.length * (day - block * BLOCK_DAYS) + PLACES.indexOf(place),
  );
}

export function unpackLandmarks([block, , landmarks = []]: BlockRow): PlacedDay[] {
  const { length } = PLACES;
  return landmarks.map(n => [block * BLOCK_DAYS + Math.floor(n / length), PLACES[n % length]!]);
}
