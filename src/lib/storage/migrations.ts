import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { NewerFormatError } from './errors';
import { FORMAT_KEY } from './keys';

/** Takes the store one format on. It runs again after a kill, so it must accept its own output. */
type Migration = (store: KeyValueStore) => Promise<void>;

/** The first entry takes format 1 to 2, and so on. */
export const MIGRATIONS: readonly Migration[] = [];

/** The format that the store says it has. `null` when it is new, or the number is damaged. */
async function statedFormat(store: KeyValueStore): Promise<number | null> {
  const text = await store.getItem(FORMAT_KEY);
  return text !== null && /^[1-9]\d*$/.test(text) ? Number(text) : null;
}

/** Brings the store to the current format. Resolves to whether the store says so. */
export async function migrate(store: KeyValueStore, migrations: readonly Migration[]) {
  const stated = await statedFormat(store);
  let format = stated ?? 1;
  if (format > migrations.length + 1) throw new NewerFormatError(format);
  for (const migration of migrations.slice(format - 1)) {
    await migration(store);
    await store.setItem(FORMAT_KEY, String(++format));
  }
  return stated !== null;
}

export function stateFormat(store: KeyValueStore, migrations: readonly Migration[]) {
  return store.setItem(FORMAT_KEY, String(migrations.length + 1));
}
