// fflate's own zip readers check no CRC and inflate past an entry's stated size, so a damaged
// backup could restore wrong numbers and a bomb could hang the app. Hence the directory is read here.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { FileError } from './errors';

const END_MARK = 0x06054b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_HEADER_BYTES = 46;
const FILE_HEADER_BYTES = 30;
const STORED = 0;
/** Deflate expands a thousandfold at most, so one step never makes more than 8 MB. */
const STEP_BYTES = 8192;

export interface ZipEntry {
  name: string;
  /** Unpacked, as the directory states it. */
  size: number;
  crc: number;
  method: number;
  packed: Uint8Array;
}

export function isZip(bytes: Uint8Array): boolean {
  return strFromU8(bytes.subarray(0, 4), true) === 'PK\x03\x04';
}

function findEnd(view: DataView): number {
  const last = view.byteLength - END_BYTES;
  for (let at = last; at >= Math.max(0, last - MAX_COMMENT_BYTES); at--) {
    if (view.getUint32(at, true) === END_MARK) return at;
  }
  throw new FileError('backup', 'cutShort');
}

export function zipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const u16 = (at: number) => view.getUint16(at, true);
  const u32 = (at: number) => view.getUint32(at, true);
  const slice = (at: number, length: number) => bytes.subarray(at, at + length);

  const end = findEnd(view);
  const entries: ZipEntry[] = [];
  try {
    let at = u32(end + 16);
    const directoryEnd = at + u32(end + 12);
    while (at < directoryEnd) {
      const name = strFromU8(slice(at + DIRECTORY_HEADER_BYTES, u16(at + 28)));
      const header = u32(at + 42);
      const nameAt = header + FILE_HEADER_BYTES;
      // No CRC covers a name, but it is written twice.
      if (name !== strFromU8(slice(nameAt, u16(header + 26)))) break;
      const packed = slice(nameAt + u16(header + 26) + u16(header + 28), u32(at + 20));
      entries.push({ name, size: u32(at + 24), crc: u32(at + 16), method: u16(at + 10), packed });
      at += DIRECTORY_HEADER_BYTES + u16(at + 28) + u16(at + 30) + u16(at + 32);
    }
  } catch {
    // An offset that points outside the file: the count below falls short.
  }
  if (entries.length !== u16(end + 10)) throw new FileError('backup', 'damaged');
  return entries;
}

/** An entry's bytes, checked against its size and CRC. `pause` is awaited between steps. */
export async function unzipEntry(entry: ZipEntry, pause: () => Promise<void>): Promise<Uint8Array> {
  const { name, size, packed } = entry;
  const bytes = new Uint8Array(size);
  // The only way to fflate's CRC.
  const written = new ZipPassThrough(name);
  written.ondata = (_error, chunk) => bytes.set(chunk, written.size - chunk.length);
  const unpacker = entry.method === STORED ? written : new Inflate(chunk => written.push(chunk));

  for (let at = 0; at < packed.length && written.size < size; at += STEP_BYTES) {
    await pause();
    try {
      unpacker.push(packed.subarray(at, at + STEP_BYTES));
    } catch {
      // Not deflate, or more bytes than stated.
      throw new FileError('backup', 'damaged', name);
    }
  }
  if (written.size === size) written.push(new Uint8Array(), true);
  if (written.size !== size || written.crc >>> 0 !== entry.crc) {
    throw new FileError('backup', 'damaged', name);
  }
  return bytes;
}
