// A value that nothing else could stand in for has a spare copy: a run's head, and what the skier
// has typed. The spare is never older than the value, so it keeps no former name, and points to no
// detail that is gone.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { spareKey } from './keys';
import { erase, ifDamaged, read, readUnlessGarbled, write } from './values';

export type Found<T> = T | null | 'damaged';

export const usable = <T>(found: Found<T>) => (found === 'damaged' ? null : found);

export const find = <T>(store: KeyValueStore, key: string): Promise<Found<T>> =>
  ifDamaged(read<T>(store, key), 'damaged');

export async function findSpared<T>(store: KeyValueStore, key: string): Promise<Found<T>> {
  const found = await find<T>(store, key);
  return usable(found) ?? (await find<T>(store, spareKey(key))) ?? found;
}

/** `null` for one that is missing or damaged. */
export const readSpared = async <T>(store: KeyValueStore, key: string) =>
  usable(await findSpared<T>(store, key));

/** For a value that is to be built on. It rejects while a copy that may be whole cannot be read. */
export async function readSparedToChange<T>(store: KeyValueStore, key: string): Promise<T | null> {
  const found = await findSpared<T>(store, key);
  if (found !== 'damaged') return found;
  return (await readUnlessGarbled<T>(store, key)) ?? readUnlessGarbled<T>(store, spareKey(key));
}

async function writeBoth(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  await write(store, key, value);
  // The value is stored without it.
  await write(store, spareKey(key), value)
    .catch(() => erase(store, [spareKey(key)]))
    .catch(() => {});
}

/** A failure leaves what was stored. */
export async function writeSpared(store: KeyValueStore, key: string, value: unknown) {
  const own = await find(store, key);
  const before = usable(own) ?? (await find(store, spareKey(key))) ?? own;
  try {
    // A spare that is the only whole copy stays until there is another.
    if (usable(own)) await erase(store, [spareKey(key)]);
    await writeBoth(store, key, value);
  } catch (error) {
    // iOS answers reads from memory, and there a write takes effect even when the disk refuses it.
    if (before === null) await eraseSpared(store, key);
    else if (before !== 'damaged') await writeBoth(store, key, before).catch(() => {});
    throw error;
  }
}

export function eraseSpared(store: KeyValueStore, key: string): Promise<void> {
  return erase(store, [spareKey(key), key]);
}
