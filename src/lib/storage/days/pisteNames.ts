// The names that the skier has given to pistes: one short list.
import type { Line } from '~/engine/pistes/line';
import { sameLine } from '~/engine/pistes/sameLine';
import type { NamedLine } from '~/formats/labels';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { NAMES_KEY } from '../keys';
import { eraseSpared, readSparedToChange, writeSpared } from '../spared';
import { ifDamaged } from '../values';

export interface StoredName extends NamedLine {
  /** A run that has been down it. When that is deleted, the name passes to another or goes too. */
  runId: string;
}

export const isIdentical = (a: Line, b: Line) =>
  a.lat === b.lat && a.lon === b.lon && a.way.join() === b.way.join();

/** Oldest first. Rejects while they cannot be read, so that no change drops them. */
export async function readNamesToChange(store: KeyValueStore): Promise<StoredName[]> {
  return (await readSparedToChange<StoredName[]>(store, NAMES_KEY)) ?? [];
}

export const readNames = (store: KeyValueStore): Promise<readonly StoredName[]> =>
  ifDamaged(readNamesToChange(store), []);

export function writeNames(store: KeyValueStore, names: readonly StoredName[]): Promise<void> {
  return names.length > 0 ? writeSpared(store, NAMES_KEY, names) : eraseSpared(store, NAMES_KEY);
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
