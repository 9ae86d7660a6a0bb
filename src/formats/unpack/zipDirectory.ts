// fflate's zip readers need the whole file in memory or cannot skip an entry, check no CRC, and
// inflate past an entry's stated size. Hence the directory is read here.
import { sort } from 'd3-array';
import { strFromU8 } from 'fflate';

import { type Source, viewOf } from '../content';
import { refuse } from '../errors';
import { MB, refuseOver } from '../limits';
import type { Step } from '../step';

const END = { mark: 0x06054b50, bytes: 22 };
const LOCATOR_64 = { mark: 0x07064b50, bytes: 20 };
const END_64_BYTES = 56;
const HEADER = { mark: 0x02014b50, bytes: 46 };
const MAX_COMMENT_BYTES = 0xffff;
/** In a field of 32 bits: the value is in the ZIP64 extra field. */
const SEE_64 = 0xffffffff;
const EXTRA_64 = 1;
/** The names of some 300,000 files. */
const MAX_DIRECTORY_BYTES = 32 * MB;

export interface ZipEntry {
  name: string;
  /** Unpacked, as the directory states it. */
  size: number;
  packedSize: number;
  crc: number;
  method: number;
  encrypted: boolean;
  /** Where its header is, and where the next one's is. */
  at: number;
  end: number;
}

const u64 = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function findDirectory(zip: Source) {
  const tailBytes = Math.min(zip.size, LOCATOR_64.bytes + END.bytes + MAX_COMMENT_BYTES);
  const tail = viewOf(await zip.read(zip.size - tailBytes, tailBytes));
  let end = tail.byteLength - END.bytes;
  while (end >= 0 && tail.getUint32(end, true) !== END.mark) end--;
  if (end < 0) refuse('cutShort');

  const locator = end - LOCATOR_64.bytes;
  if (locator >= 0 && tail.getUint32(locator, true) === LOCATOR_64.mark) {
    const at = Math.min(u64(tail, locator + 8), zip.size);
    const record = viewOf(await zip.read(at, END_64_BYTES));
    return { count: u64(record, 32), size: u64(record, 40), at: u64(record, 48) };
  }
  const u32 = (offset: number) => tail.getUint32(end + offset, true);
  return { count: tail.getUint16(end + 10, true), size: u32(12), at: u32(16) };
}

function widen(entry: ZipEntry, extras: DataView): void {
  let at = 0;
  while (extras.getUint16(at, true) !== EXTRA_64) at += 4 + extras.getUint16(at + 2, true);
  at += 4;
  for (const field of ['size', 'packedSize', 'at'] as const) {
    if (entry[field] !== SEE_64) continue;
    entry[field] = u64(extras, at);
    at += 8;
  }
}

async function readDirectory(zip: Source, step: Step): Promise<ZipEntry[]> {
  const directory = await findDirectory(zip);
  if (directory.at + directory.size > zip.size) refuse('damaged');
  refuseOver(MAX_DIRECTORY_BYTES, directory.size);
  const bytes = await zip.read(directory.at, directory.size);
  const view = viewOf(bytes);
  const entries: ZipEntry[] = [];

  for (let at = 0; at < bytes.length;) {
    await step(0);
    if (view.getUint32(at, true) !== HEADER.mark) refuse('damaged');
    const extrasAt = at + HEADER.bytes + view.getUint16(at + 28, true);
    const commentAt = extrasAt + view.getUint16(at + 30, true);
    if (commentAt > bytes.length) refuse('damaged');
    const entry = {
      name: strFromU8(bytes.subarray(at + HEADER.bytes, extrasAt)),
      size: view.getUint32(at + 24, true),
      packedSize: view.getUint32(at + 20, true),
      crc: view.getInt32(at + 16, true),
      method: view.getUint16(at + 10, true),
      encrypted: (view.getUint16(at + 8, true) & 1) === 1,
      at: view.getUint32(at + 42, true),
      end: directory.at,
    };
    if (Math.max(entry.size, entry.packedSize, entry.at) === SEE_64) {
      widen(entry, viewOf(bytes.subarray(extrasAt, commentAt)));
    }
    entries.push(entry);
    at = commentAt + view.getUint16(at + 32, true);
  }
  // Some writers let the count overflow.
  if (entries.length % 2 ** 16 !== directory.count % 2 ** 16) refuse('damaged');
  return entries;
}

/** In the order in which they lie in the file. Nothing is unpacked yet. */
export async function zipEntries(zip: Source, step: Step): Promise<ZipEntry[]> {
  const listed = await readDirectory(zip, step).catch((error: unknown) => {
    // A field that points outside what was read.
    if ((error as Error).name === 'RangeError') refuse('damaged');
    throw error;
  });
  const inOrder = listed.every((entry, i) => i === 0 || entry.at >= listed[i - 1]!.at);
  const entries = inOrder ? listed : sort(listed, ({ at }) => at);
  for (let i = 1; i < entries.length; i++) {
    entries[i - 1]!.end = Math.min(entries[i - 1]!.end, entries[i]!.at);
  }
  return entries;
}
