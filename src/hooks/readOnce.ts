import { useRunsStore } from '~/store/runs';

let reads = { revision: -1, byKey: new Map<string, Promise<unknown>>() };

/** For what several rows or screens ask for: one read serves them all, until the archive changes. */
export function readOnce<T>(key: string, read: () => Promise<T>): Promise<T> {
  const { revision } = useRunsStore.getState();
  if (reads.revision !== revision) reads = { revision, byKey: new Map() };
  if (!reads.byKey.has(key)) reads.byKey.set(key, read());
  return reads.byKey.get(key) as Promise<T>;
}
