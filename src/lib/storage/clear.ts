import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { CLEARING_KEY, DETAIL_PREFIX, FORMAT_KEY, ROOT_KEY } from './keys';
import { erase } from './values';

/** Removes everything. After a kill, the mark that it sets first has the next launch finish. */
export async function clearStore(store: KeyValueStore): Promise<void> {
  // A full store has no room for the mark. Then the order below still leaves each run whole or gone.
  await store.setItem(CLEARING_KEY, '1').catch(() => {});
  await erase(store, [ROOT_KEY]);
  const detail: string[] = [];
  const others: string[] = [];
  for (const key of await store.getAllKeys()) {
    if (key.startsWith(DETAIL_PREFIX)) detail.push(key);
    else if (key !== FORMAT_KEY && key !== CLEARING_KEY) others.push(key);
  }
  await erase(store, others);
  await erase(store, detail);
  await erase(store, [FORMAT_KEY]);
  await erase(store, [CLEARING_KEY]);
}

export async function finishClearing(store: KeyValueStore): Promise<void> {
  const marked = await store.getItem(CLEARING_KEY).then(
    mark => mark !== null,
    async () => (await store.getAllKeys()).includes(CLEARING_KEY),
  );
  if (marked) await clearStore(store);
}
