import { bisector } from 'd3-array';

import type { Content, Source } from '../content';
import { refuse } from '../errors';
import { MB } from '../limits';
import type { Step } from '../step';

/** Holds a whole day's archive, or the directory of one with 50,000 files. */
const WINDOW_BYTES = 8 * MB;

const byStart = bisector((held: { at: number }) => held.at);

/**
 * Lets a zip within another archive be read in any order. Only the latest stretch is kept, and to go
 * further back it is unpacked again. Read from its end and then from its start, that happens once.
 */
export async function seekable(content: Content, step: Step): Promise<Source> {
  let stream = content.chunks();
  let window: { at: number; bytes: Uint8Array }[] = [];
  let end = 0;

  async function advance(): Promise<boolean> {
    const next = await stream.next();
    if (next.done) return false;
    const { bytes, done } = next.value;
    window.push({ at: end, bytes });
    end += bytes.length;
    while (end - window[0]!.at > WINDOW_BYTES) window.shift();
    await step(done);
    return true;
  }

  while (await advance());
  const size = end;

  async function read(from: number, count: number): Promise<Uint8Array> {
    const result = new Uint8Array(Math.max(0, Math.min(count, size - from)));
    if (from < window[0]!.at) [stream, window, end] = [content.chunks(), [], 0];
    for (let filled = 0; filled < result.length;) {
      while (from + filled >= end) if (!(await advance())) refuse('cutShort');
      const { at, bytes } = window[byStart.right(window, from + filled) - 1]!;
      const piece = bytes.subarray(from + filled - at, from + result.length - at);
      result.set(piece, filled);
      filled += piece.length;
    }
    return result;
  }
  return { size, read };
}
