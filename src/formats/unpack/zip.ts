import { buf as crc32 } from 'crc-32';
import { strFromU8 } from 'fflate';

import { type Chunk, chunksOf, type Content, type Source, viewOf } from '../content';
import { refuse } from '../errors';
import { type Allowance, inflated } from './inflate';
import type { ZipEntry } from './zipDirectory';

const HEADER_BYTES = 30;
const STORED = 0;
const DEFLATED = 8;

export function isZip(head: Uint8Array): boolean {
  return ['PK\x03\x04', 'PK\x05\x06'].includes(strFromU8(head.subarray(0, 4), true));
}

/** The name of the first entry, which even a zip that is cut short has. */
export function firstName(head: Uint8Array): string {
  if (head.length < HEADER_BYTES) return '';
  return strFromU8(head.subarray(HEADER_BYTES, HEADER_BYTES + viewOf(head).getUint16(26, true)));
}

async function dataStart(zip: Source, { name, at, end, packedSize }: ZipEntry): Promise<number> {
  if (at + HEADER_BYTES > end) refuse('damaged');
  const header = viewOf(await zip.read(at, HEADER_BYTES));
  const nameBytes = header.getUint16(26, true);
  const start = at + HEADER_BYTES + nameBytes + header.getUint16(28, true);
  // Entries that share their bytes are how a bomb is made.
  if (start + packedSize > end) refuse('damaged');
  // No CRC covers a name, but it is written twice.
  if (strFromU8(await zip.read(at + HEADER_BYTES, nameBytes)) !== name) refuse('damaged');
  return start;
}

async function* unzip(zip: Source, entry: ZipEntry, allowance: Allowance): AsyncGenerator<Chunk> {
  const { method } = entry;
  if (entry.encrypted || (method !== STORED && method !== DEFLATED)) refuse('locked');
  const packed = chunksOf(zip, await dataStart(zip, entry), entry.packedSize);
  const chunks = method === STORED ? packed : inflated(packed, 'raw', allowance);
  let size = 0;
  let crc = 0;
  for await (const chunk of chunks) {
    if ((size += chunk.bytes.length) > entry.size) refuse('damaged');
    crc = crc32(chunk.bytes, crc);
    yield chunk;
  }
  if (size !== entry.size || crc !== entry.crc) refuse('damaged');
}

/** An entry's bytes. Reading them to the end checks their size and CRC. */
export function entryContent(zip: Source, entry: ZipEntry, allowance: Allowance): Content {
  return { size: entry.size, chunks: () => unzip(zip, entry, allowance) };
}
