import { buf as crc32 } from 'crc-32';
import { type FlateStreamHandler, Gunzip } from 'fflate';

import { type Content, joined, viewOf } from '../content';
import { type Allowance, inflated, STEP_BYTES } from './inflate';

const TRAILER_BYTES = 8;

export function isGzip(head: Uint8Array): boolean {
  return head[0] === 0x1f && head[1] === 0x8b;
}

/** fflate's gunzip, with the check of each member's CRC that it leaves out. */
export function checkedGunzip(take: FlateStreamHandler) {
  let crc = 0;
  /** A member's end is announced only after the next one's header. */
  let recent: Uint8Array = new Uint8Array();
  let pushed = 0;

  const matches = (end: number) => {
    const at = recent.length - (pushed - end) - TRAILER_BYTES;
    return at >= 0 && viewOf(recent).getInt32(at, true) === crc;
  };
  const stream = new Gunzip((bytes, final) => {
    crc = crc32(bytes, crc);
    take(bytes, final);
  });
  stream.onmember = end => {
    if (!matches(end)) throw new Error('checksum');
    crc = 0;
  };
  return {
    push(bytes: Uint8Array, final: boolean): void {
      recent = joined(recent.subarray(-STEP_BYTES), bytes);
      pushed += bytes.length;
      stream.push(bytes, final);
      if (final && !matches(pushed)) throw new Error('checksum');
    },
  };
}

export function gunzipped(packed: Content, allowance: Allowance): Content {
  return { size: 0, chunks: () => inflated(packed.chunks(), checkedGunzip, allowance) };
}
