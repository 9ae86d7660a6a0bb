// The names that the skier has given to pistes: one short list, with a spare copy.
import type { Line } from '~/engine/pistes/line';
import { sameLine } from '~/engine/pistes/sameLine';
import type { NamedLine } from '~/formats/labels';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { NAMES_KEY, SPARE_NAMES_KEY } from './keys';
import { erase, readOrNull, write } from './values';

export interface StoredName extends NamedLine {
  /** A run that has been down it. When that is deleted, the name passes to another or goes too. */
  runId: string;
}

export const isIdentical = (a: Line, b: Line) =>
  a.lat === b.lat && a.lon === b.lon && a.way.join() === b.way.join();

/** Oldest first. */
export async function readNames(store: KeyValueStore): Promise<StoredName[]> {
  const names = await readOrNull<StoredName[]>(store, NAMES_KEY);
  return names ?? (await readOrNull(store, SPARE_NAMES_KEY)) ?? [];
}

export async function writeNames(store: KeyValueStore, names: readonly StoredName[]) {
  if (names.length === 0) return erase(store, [SPARE_NAMES_KEY, NAMES_KEY]);
  await write(store, NAMES_KEY, names);
  await write(store, SPARE_NAMES_KEY, names).catch(() => erase(store, [SPARE_NAMES_KEY]));
}

/** The newest that matches, or empty. */
export function nameOf(names: readonly NamedLine[], line: Line): string {
  return names.filter(named => sameLine(named.line, line)).at(-1)?.name ?? '';
}

/** Lines that were named before keep their place, so that every descent with the old name follows. */
export function renamed(names: readonly StoredName[], given: StoredName): StoredName[] {
  const others = names.filter(({ line }) => !isIdentical(line, given.line));
  return [...others, given]
    .map(named => (sameLine(named.line, given.line) ? { ...named, name: given.name } : named))
    .filter(({ name }) => name !== '');
}
