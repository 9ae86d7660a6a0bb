import type { KeyValueStore } from '~/lib/ports/keyValueStore';

/** A store that lasts as long as the process, for the command line and tests. */
export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
