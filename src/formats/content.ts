import { refuseOver } from './limits';
import type { Step } from './step';

/** The slowest reader takes some 15 ms over this without a JIT. */
export const CHUNK_BYTES = 32 * 1024;
/** Enough for a byte order mark and any blank lines that an editor left at the top. */
export const HEAD_BYTES = 1024;

/** Bytes that can be read in any order. */
export interface Source {
  size: number;
  /** Gives fewer than `count` only at the end. */
  read(at: number, count: number): Promise<Uint8Array>;
}

export interface Chunk {
  bytes: Uint8Array;
  /** The share of the file that has been read with it. */
  done: number;
}

/** A file, or one within an archive, which is never whole in memory. */
export interface Content {
  /** Unpacked, or 0 where that shows only by unpacking. */
  size: number;
  /** Each call reads from the start. */
  chunks(): AsyncGenerator<Chunk>;
  source?: Source;
}

export function sourceOf(bytes: Uint8Array): Source {
  return { size: bytes.length, read: async (at, count) => bytes.subarray(at, at + count) };
}

export async function* chunksOf(source: Source, from: number, size: number): AsyncGenerator<Chunk> {
  for (let at = 0; at < size; at += CHUNK_BYTES) {
    const count = Math.min(CHUNK_BYTES, size - at);
    yield { bytes: await source.read(from + at, count), done: (at + count) / size };
  }
}

export function contentOf(source: Source): Content {
  return { size: source.size, chunks: () => chunksOf(source, 0, source.size), source };
}

export function joined(first: Uint8Array, second: Uint8Array): Uint8Array {
  if (first.length === 0) return second;
  const both = new Uint8Array(first.length + second.length);
  both.set(first);
  both.set(second, first.length);
  return both;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** The content with its first bytes. Its first reading goes on from them, and gives them first. */
export async function peek(content: Content): Promise<Content & { head: Uint8Array }> {
  let rest: AsyncGenerator<Chunk> | null = content.chunks();
  let first: Chunk = { bytes: new Uint8Array(), done: 0 };
  while (first.bytes.length < HEAD_BYTES) {
    const next = await rest.next();
    if (next.done) break;
    first = { ...next.value, bytes: joined(first.bytes, next.value.bytes) };
  }
  return {
    ...content,
    head: first.bytes.subarray(0, HEAD_BYTES),
    async *chunks() {
      const begun = rest;
      rest = null;
      if (begun) yield first;
      yield* begun ?? content.chunks();
    },
  };
}

/**
 * Gives each chunk to `take`, with a step after it. The first is taken before the limit applies,
 * since a file of another kind is not refused for its size.
 */
export async function readChunks(
  content: Content,
  maxBytes: number,
  step: Step,
  take: (bytes: Uint8Array) => void | Promise<void>,
): Promise<void> {
  let size = 0;
  for await (const { bytes, done } of content.chunks()) {
    await take(bytes);
    refuseOver(maxBytes, Math.max(content.size, (size += bytes.length)));
    await step(done);
  }
}
