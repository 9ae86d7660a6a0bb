import {
  Z_BUF_ERROR,
  Z_NO_FLUSH,
  Z_OK,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  zlibInflateReset,
  ZStream,
} from 'pako';

import { type Chunk, CHUNK_BYTES, type Content } from '../content';
import { refuse } from '../errors';
import { MB } from '../limits';

/** A track packs about 10 to 1, and one without any sensor data under 100 to 1. */
const MAX_COMPRESSION = 250;
/** How zlib is told what surrounds the data. */
const WINDOW_BITS = { raw: -15, gzip: 16 + 15 };
const GZIP_MARK = [0x1f, 0x8b];

type Wrapping = keyof typeof WINDOW_BITS;

export function isGzip(head: Uint8Array): boolean {
  return GZIP_MARK.every((byte, i) => head[i] === byte);
}

/** Unpacks no more than a chunk at a time, whatever the input. It checks a gzip's CRC. */
class Inflater {
  private readonly stream = new ZStream();
  private hasEnded = false;

  constructor(private readonly wrapping: Wrapping) {
    zlibInflateInit2(this.stream, WINDOW_BITS[wrapping]);
  }

  /** How much of the last input it has used so far. */
  get taken(): number {
    return this.stream.next_in;
  }

  *push(input: Uint8Array): Generator<Uint8Array> {
    const { stream } = this;
    Object.assign(stream, { input, next_in: 0, avail_in: input.length });
    do {
      if (this.hasEnded) {
        // Gzip files may be joined, or padded.
        if (this.wrapping === 'raw' || input[stream.next_in] !== GZIP_MARK[0]) return;
        zlibInflateReset(stream);
      }
      const output = new Uint8Array(CHUNK_BYTES);
      Object.assign(stream, { output, next_out: 0, avail_out: output.length });
      const status = zlibInflate(stream, Z_NO_FLUSH);
      this.hasEnded = status === Z_STREAM_END;
      if (!this.hasEnded && status !== Z_OK && status !== Z_BUF_ERROR) refuse('damaged');
      yield output.subarray(0, stream.next_out);
    } while (stream.avail_in > 0 || stream.avail_out === 0);
  }

  end(): void {
    if (!this.hasEnded) refuse(this.wrapping === 'gzip' ? 'cutShort' : 'damaged');
  }
}

const mostFrom = (packedBytes: number) => 2 * MB + MAX_COMPRESSION * packedBytes;

/** What may be unpacked from one file in all, however its archives nest. */
export class Allowance {
  private left: number;

  constructor(size: number) {
    this.left = mostFrom(size);
  }

  get isSpent(): boolean {
    return this.left < 0;
  }

  spend(bytes: number): void {
    this.left -= bytes;
    if (this.isSpent) refuse('runaway');
  }
}

/** Ends a bomb as soon as it shows. */
export async function* inflated(
  packed: AsyncIterable<Chunk>,
  wrapping: Wrapping,
  allowance: Allowance,
): AsyncGenerator<Chunk> {
  const inflater = new Inflater(wrapping);
  let [used, made, doneBefore] = [0, 0, 0];
  for await (const { bytes: input, done } of packed) {
    for (const bytes of inflater.push(input)) {
      const { taken } = inflater;
      if ((made += bytes.length) > mostFrom(used + taken)) refuse('runaway');
      allowance.spend(bytes.length);
      yield { bytes, done: doneBefore + ((done - doneBefore) * taken) / (input.length || 1) };
    }
    [used, doneBefore] = [used + input.length, done];
  }
  inflater.end();
}

export function gunzipped(packed: Content, allowance: Allowance): Content {
  return { size: 0, chunks: () => inflated(packed.chunks(), 'gzip', allowance) };
}
