/** Few enough that a phone formats and compresses a chunk without the screen stalling. */
export const ROWS_PER_CHUNK = 250;

/** The text of all `items`, made a chunk at a time so that no file is ever whole in memory. */
export function* inChunks<T>(
  items: readonly T[],
  text: (item: T, index: number) => string,
): Generator<string> {
  for (let from = 0; from < items.length; from += ROWS_PER_CHUNK) {
    const to = Math.min(from + ROWS_PER_CHUNK, items.length);
    let chunk = '';
    for (let i = from; i < to; i++) chunk += text(items[i]!, i);
    yield chunk;
  }
}
