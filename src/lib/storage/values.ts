// Every stored value is a checksum followed by JSON.
import pLimit from 'p-limit';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { DamagedRecordError } from './errors';

/** Android accepts a value above 2 MB and then cannot read it back. */
export const MAX_VALUE_BYTES = 500_000;
/**
 * iOS gives a longer value a file of its own, and keeps the rest in one manifest that it rewrites
 * whole. A value that shrinks from file to manifest is lost if the app is killed on the way.
 */
const MIN_VALUE_CHARS = 1025;
const CHECKSUM_CHARS = 8;
const PARALLEL_READS = 16;

/** 32-bit FNV-1a. */
function checksum(text: string): string {
  const { imul } = Math;
  let hash = 0x811c9dc5;
  for (let i = 0, n = text.length; i < n; i++) hash = imul(hash ^ text.charCodeAt(i), 0x01000193);
  return (hash >>> 0).toString(16).padStart(CHECKSUM_CHARS, '0');
}

export async function write(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  const text = (checksum(key + json) + json).padEnd(MIN_VALUE_CHARS);
  // UTF-8 takes at most three bytes a character, so most values need no counting.
  if (
    text.length * 3 > MAX_VALUE_BYTES &&
    new TextEncoder().encode(text).length > MAX_VALUE_BYTES
  ) {
    throw new RangeError(`${key} is too large to store: the limit is ${MAX_VALUE_BYTES} bytes.`);
  }
  await store.setItem(key, text);
}

/** Stores what no reader takes for a value. */
export function spoil(store: KeyValueStore, key: string): Promise<void> {
  return store.setItem(key, ''.padEnd(MIN_VALUE_CHARS));
}

/** Asks twice before it takes a key for unreadable. */
export function readText(store: KeyValueStore, key: string): Promise<string | null> {
  return store.getItem(key).catch(() =>
    // A file that is no longer text makes the store itself fail.
    store.getItem(key).catch((cause: unknown) => {
      throw new DamagedRecordError(key, { cause });
    }),
  );
}

/** Also true of a value that is damaged or unreadable. */
export async function exists(store: KeyValueStore, key: string): Promise<boolean> {
  return (await ifDamaged(readText(store, key), '')) !== null;
}

/** `null` when there is no such key. A value that passes its checksum has the type it was given. */
export async function read<T>(store: KeyValueStore, key: string): Promise<T | null> {
  return parse<T>(key, await readText(store, key));
}

/** Rejects only when the store cannot deliver the value, which may then still be whole. */
export async function readUnlessGarbled<T>(store: KeyValueStore, key: string): Promise<T | null> {
  return ifDamaged(parse<T>(key, await readText(store, key)), null);
}

async function parse<T>(key: string, text: string | null): Promise<T | null> {
  if (text === null) return null;
  const json = text.slice(CHECKSUM_CHARS).trimEnd();
  if (!text.startsWith(checksum(key + json))) throw new DamagedRecordError(key);
  return JSON.parse(json) as T;
}

/** `null` for a value that is missing, damaged or unreadable. */
export function readOrNull<T>(store: KeyValueStore, key: string): Promise<T | null> {
  return ifDamaged(read<T>(store, key), null);
}

/** `fallback` in place of what a damaged record spoils. */
export function ifDamaged<T, const F>(reading: Promise<T>, fallback: F): Promise<T | F> {
  return reading.catch((error: unknown) => {
    if (error instanceof DamagedRecordError) return fallback;
    throw error;
  });
}

/** In place of AsyncStorage's `multiGet`, which takes quadratic time and fails as a whole on one bad value. */
export function readEach<T, R>(items: readonly T[], reader: (item: T) => Promise<R>): Promise<R[]> {
  return pLimit(PARALLEL_READS).map(items, reader);
}

export async function erase(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  // On a full disk iOS removes the files and then fails to rewrite its manifest. The second call
  // finds nothing left to do.
  await store.multiRemove(keys).catch(() => store.multiRemove(keys));
}
