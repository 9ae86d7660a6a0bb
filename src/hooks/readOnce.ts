import { useRunsStore } from '~/store/runs';

let reads = { revision: -1, byKey: new Map<string, Promise<unknown>>() };

/** For what several rows or screens ask for: one read serves them all, until the archive changes. */
export function readOnce<T>(key: string, read: () => Promise<T>): Promise<T> {
  const { revision } = useRunsStore.getState();
  if (reads.revision !== revision) reads = { revision, byKey: new Map() };
  const { byKey } = reads;
  if (!byKey.has(key)) {
    const reading = read();
    byKey.set(key, reading);
    // One that fails is tried again by whoever asks next.
    reading.catch(() => byKey.delete(key));
  }
  return byKey.get(key) as Promise<T>;
}
