import type { Facility } from '~/model/facility';

import facilities from '../../../assets/facilities.json';

/** The drops are approximate. Stored runs refer to the codes, so a code never changes. */
export const FACILITIES: readonly Facility[] = facilities;

/** Keyboards also put in typographic dashes, U+2010 to U+2015. */
const bare = (code: string) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

/** Case, spaces and hyphens do not matter. */
export function findFacility(typed: string): Facility | null {
  const wanted = bare(typed);
  return FACILITIES.find(facility => bare(facility.code) === wanted) ?? null;
}

/** Whether typing on could still give a known code. */
export function beginsCode(typed: string): boolean {
  const start = bare(typed);
  return FACILITIES.some(facility => bare(facility.code).startsWith(start));
}
