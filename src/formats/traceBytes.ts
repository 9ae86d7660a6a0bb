// From a trace file's bytes to its text.
import { Gunzip, ZipPassThrough } from 'fflate';

import { decodeText, firstCharacter } from './text';

/** About ten hours of every stream at the app's own rates. */
const MAX_TRACE_MB = 256;
export const MAX_TRACE_BYTES = MAX_TRACE_MB * 2 ** 20;
/** Unpacked a little at a time, so that a small file cannot swell far beyond the limit. */
const SLICE_BYTES = 2 ** 16;
const GZIP_TRAILER_BYTES = 8;

export class TraceError extends Error {
  constructor(cause: string) {
    super(`Unreadable trace: ${cause}`);
    this.name = 'TraceError';
  }
}

/** Throws for a file that is too large, so that a caller need not load it first. */
export function checkTraceSize(size: number): void {
  if (size > MAX_TRACE_BYTES) throw new TraceError(`it is larger than ${MAX_TRACE_MB} MB`);
}

function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** fflate's gunzip ignores the checksum, and its zip entries are its only way to compute one. */
function checksummer(): ZipPassThrough {
  return Object.assign(new ZipPassThrough(''), { ondata() {} });
}

function gunzip(packed: Uint8Array): Uint8Array {
  const view = new DataView(packed.buffer, packed.byteOffset, packed.length);
  const chunks: Uint8Array[] = [];
  let size = 0;
  let member = checksummer();
  const endMember = (end: number) => {
    member.push(new Uint8Array(), true);
    if (member.crc !== view.getInt32(end - GZIP_TRAILER_BYTES, true)) throw new Error('checksum');
    member = checksummer();
  };
  const stream = new Gunzip(chunk => {
    checkTraceSize((size += chunk.length));
    chunks.push(chunk);
    member.push(chunk);
  });
  stream.onmember = endMember;
  try {
    for (let at = 0; at < packed.length; at += SLICE_BYTES) {
      stream.push(packed.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= packed.length);
    }
    endMember(packed.length);
  } catch (error) {
    if (error instanceof TraceError) throw error;
    throw new TraceError('the .gz file is damaged or cut short');
  }
  const whole = new Uint8Array(size);
  let filled = 0;
  for (const chunk of chunks) {
    whole.set(chunk, filled);
    filled += chunk.length;
  }
  return whole;
}

export function traceText(bytes: Uint8Array): string {
  checkTraceSize(bytes.length);
  return decodeText(isGzip(bytes) ? gunzip(bytes) : bytes);
}

/** Tells a trace from a GPX file by its first bytes, whatever its name. */
export function looksLikeTrace(bytes: Uint8Array): boolean {
  return isGzip(bytes) || firstCharacter(bytes) === '[';
}
