// The calendar of seasons. None splits a winter, so the two hemispheres have their own.
import { bisector } from 'd3-array';

import type { Hemisphere, Season } from '~/model/day';
import { DAY_MS } from '~/util/time';

/** From 0: September, and January. */
const FIRST_MONTH: Record<Hemisphere, number> = { north: 8, south: 0 };

/** A day of skiing, with `null` if it has no positions. */
export type PlacedDay = [day: number, hemisphere: Hemisphere | null];

const byDay = bisector(([day]: PlacedDay) => day);

export const hemisphereAt = (lat: number): Hemisphere => (lat < 0 ? 'south' : 'north');

/** The southern countries that have snow or a hall to ski. */
const SOUTHERN_REGIONS = ['AR', 'AU', 'BR', 'CL', 'LS', 'NZ', 'ZA'];

/** For a skier none of whose days has a position. */
export function hemisphereOfRegion(regionCode: string | null): Hemisphere {
  return SOUTHERN_REGIONS.includes(regionCode ?? '') ? 'south' : 'north';
}

export function seasonOf(day: number, hemisphere: Hemisphere): Season {
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear() - (date.getUTCMonth() < FIRST_MONTH[hemisphere] ? 1 : 0);
  return { hemisphere, year };
}

export function seasonSpan({ hemisphere, year }: Season): { firstDay: number; lastDay: number } {
  const opening = (of: number) => new Date(0).setUTCFullYear(of, FIRST_MONTH[hemisphere]) / DAY_MS;
  return { firstDay: opening(year), lastDay: opening(year + 1) - 1 };
}

/** A day without positions follows the nearest of `days` that has some, the earlier of two. */
export function hemispheresBy(days: readonly PlacedDay[], fallback: Hemisphere) {
  const placed = days.filter(([, hemisphere]) => hemisphere !== null);
  return ([day, own]: PlacedDay): Hemisphere => {
    if (own) return own;
    const next = byDay.left(placed, day);
    const [before, after] = [placed[next - 1], placed[next]];
    const nearest = before && after && after[0] - day < day - before[0] ? after : (before ?? after);
    return nearest?.[1] ?? fallback;
  };
}

/** The seasons of `days`, which are oldest first. The one that was skied last comes first. */
export function seasonsOf(days: readonly PlacedDay[], fallback: Hemisphere): Season[] {
  const hemisphereOf = hemispheresBy(days, fallback);
  const seasons: Season[] = [];
  const firstDays = { north: Infinity, south: Infinity };
  for (let i = days.length - 1; i >= 0; i--) {
    const placed = days[i]!;
    const hemisphere = hemisphereOf(placed);
    if (placed[0] >= firstDays[hemisphere]) continue;
    const season = seasonOf(placed[0], hemisphere);
    firstDays[hemisphere] = seasonSpan(season).firstDay;
    seasons.push(season);
  }
  return seasons;
}

/** The few of `days` that give `seasonsOf` and `hemispheresBy` the same answers as all do. */
export function landmarksOf(days: readonly PlacedDay[]): PlacedDay[] {
  // A season of one hemisphere or the other ends between two days that differ in this.
  const terms = days.map(([day]) => seasonOf(day, 'north').year + seasonOf(day, 'south').year);
  const alike = (a: number, b: number) => terms[a] === terms[b] && days[a]![1] === days[b]![1];
  return days.filter((_, i) => !alike(i, i - 1) || !alike(i, i + 1));
}
