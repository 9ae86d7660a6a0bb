import { createMemoryStore } from '~/lib/storage/memoryStore';

/** A store over `values` that can be killed, filled and watched. */
export function faultyStore(values = new Map<string, string>()) {
  const inner = createMemoryStore(values);
  const state = {
    values,
    /** The app dies once this many more keys have been written or removed. */
    changesLeft: Infinity,
    /** Writes that would take the store past this many characters fail. */
    capacity: Infinity,
    /** Whether the write of this number, from 0, finds the disk full. */
    isFullAt: (_write: number) => false,
    /** As on iOS, a refused value is read back all the same, but is not among `values`. */
    caches: false,
    unreadable: new Set<string>(),
    writes: 0,
    changes: 0,
    reads: [] as string[],
    listings: 0,
    charsWritten: 0,
  };
  const cached = new Map<string, string>();
  const live = () => {
    if (state.changesLeft <= 0) throw new Error('killed');
  };
  const change = () => {
    live();
    state.changesLeft--;
    state.changes++;
  };
  const store: typeof inner = {
    ...inner,
    async getItem(key) {
      live();
      state.reads.push(key);
      if (state.unreadable.has(key)) throw new Error('unreadable');
      return cached.get(key) ?? inner.getItem(key);
    },
    async getAllKeys() {
      live();
      state.listings++;
      // No platform promises an order.
      return [...new Set([...values.keys(), ...cached.keys()])].reverse();
    },
    async setItem(key, value) {
      const growth = value.length - (values.get(key)?.length ?? 0);
      const overflows = state.capacity < Infinity && sizeOf(values) + growth > state.capacity;
      if (state.isFullAt(state.writes++) || overflows) {
        if (state.caches) cached.set(key, value);
        throw new Error('disk is full');
      }
      change();
      state.charsWritten += value.length;
      state.unreadable.delete(key);
      cached.delete(key);
      values.set(key, value);
    },
    // One key at a time, as on iOS and the web.
    async multiRemove(keys) {
      for (const key of keys) {
        change();
        state.unreadable.delete(key);
        cached.delete(key);
        values.delete(key);
      }
    },
  };
  return Object.assign(state, { store });
}

export function sizeOf(values: Map<string, string>): number {
  return [...values.values()].reduce((chars, value) => chars + value.length, 0);
}

/** The ways in which one value can go bad. Writing or removing it ends each. */
export const HARMS = {
  'cut short': (disk, key) => disk.values.set(key, disk.values.get(key).slice(0, 9)),
  'one digit off': (disk, key) =>
    disk.values.set(
      key,
      disk.values.get(key).replace(/(?<=.{8})\d/, digit => String(+digit ^ 1)),
    ),
  unreadable: (disk, key) => disk.unreadable.add(key),
  missing: (disk, key) => disk.values.delete(key),
};
