import { FlateErrorCode, type FlateStreamHandler } from 'fflate';

import { type Chunk, CHUNK_BYTES } from '../content';
import { refuse } from '../errors';
import { MB } from '../limits';

/** A track packs about 10 to 1, and one without any sensor data under 100 to 1. */
const MAX_COMPRESSION = 250;
/** Deflate expands a thousandfold at most, so one step never makes more than 1 MB. */
export const STEP_BYTES = 1024;
/** Twice the longest block that yields nothing until it has ended. */
const MAX_BARREN_BYTES = 128 * 1024;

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

interface Inflater {
  push(bytes: Uint8Array, final: boolean): void;
}

/** Runs one of fflate's streams in small steps, and ends a bomb as soon as it shows. */
export async function* inflated(
  packed: AsyncIterable<Chunk>,
  inflaterTo: (take: FlateStreamHandler) => Inflater,
  allowance: Allowance,
): AsyncGenerator<Chunk> {
  const ready: Uint8Array[] = [];
  const inflater = inflaterTo(bytes => void (bytes.length > 0 && ready.push(bytes)));
  let used = 0;
  let made = 0;
  let barren = 0;

  function* push(bytes: Uint8Array, done: number, final: boolean): Generator<Chunk> {
    try {
      inflater.push(bytes, final);
    } catch (error) {
      const { code } = error as { code?: number };
      refuse(code === FlateErrorCode.UnexpectedEOF ? 'cutShort' : 'damaged');
    }
    used += bytes.length;
    barren = ready.length > 0 ? 0 : barren + bytes.length;
    if (barren > MAX_BARREN_BYTES) refuse('damaged');
    for (const output of ready.splice(0)) {
      if ((made += output.length) > mostFrom(used)) refuse('runaway');
      allowance.spend(output.length);
      for (let at = 0; at < output.length; at += CHUNK_BYTES) {
        yield { bytes: output.subarray(at, at + CHUNK_BYTES), done };
      }
    }
  }

  for await (const { bytes, done } of packed) {
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
      yield* push(bytes.subarray(at, at + STEP_BYTES), done, false);
    }
  }
  yield* push(new Uint8Array(), 1, true);
}
