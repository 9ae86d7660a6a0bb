// The FIT library reads a file in one go, which takes seconds and a hundred times its size. So the
// messages that matter are copied into small FIT files as they stream in, and it reads each of those.
// It is strict, so they are copied in their plainest form.
import { joined, viewOf } from '../content';
import { refuse } from '../errors';

const SIGNATURE = [...'.FIT'].map(letter => letter.charCodeAt(0));
const SHORT_HEADER_BYTES = 12;
const CRC_BYTES = 2;
const TIMESTAMP = { field: 253, size: 4, type: 0x86, none: 0xffffffff };
/** The bits of a message's first byte. */
const COMPRESSED = 0x80;
const DEFINITION = 0x40;
const DEVELOPER = 0x20;
/** A compressed header holds the last five bits of the time. */
const TIME_BITS = 0x1f;
/** The size of each base type. A field that is no multiple of it is only bytes. */
const TYPE_SIZES = [1, 1, 1, 2, 2, 4, 4, 1, 4, 8, 1, 2, 4, 1, 8, 8, 8];
const BYTES_TYPE = 13;

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, crc) => {
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  return crc;
});

function crcOf(bytes: ArrayLike<number>, from: number, to: number, crc: number): number {
  for (let i = from; i < to; i++) crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[i]!) & 0xff]!;
  return crc;
}

interface Definition {
  ownSize: number;
  message: number;
  littleEndian: boolean;
  /** Of a message with its first byte, up to its developers' fields and with them. */
  nativeSize: number;
  size: number;
  /** Where a message has its time, or 0. */
  timeAt: number;
  /** For the pieces: without developers' fields, and with the time last if it had none. */
  plain: number[];
}

export function isFit(head: Uint8Array): boolean {
  return head[0]! >= SHORT_HEADER_BYTES && SIGNATURE.every((code, i) => head[8 + i] === code);
}

/** `null` while `bytes` has only a part of it. */
function definitionAt(bytes: Uint8Array, at: number): Definition | null {
  const fieldsEnd = at + 6 + 3 * bytes[at + 5]!;
  const end = bytes[at]! & DEVELOPER ? fieldsEnd + 1 + 3 * bytes[fieldsEnd]! : fieldsEnd;
  if (!(end <= bytes.length)) return null;
  const fields: number[] = [];
  let nativeSize = 1;
  let timeAt = 0;
  for (let i = at + 6; i < fieldsEnd; i += 3) {
    const [field, size, type] = [bytes[i]!, bytes[i + 1]!, bytes[i + 2]!];
    if (field === TIMESTAMP.field && size === TIMESTAMP.size) timeAt = nativeSize;
    const fits = size % TYPE_SIZES[type & 0x7f]! === 0;
    if (size > 0) fields.push(field, size, fits ? type : BYTES_TYPE);
    nativeSize += size;
  }
  if (!timeAt) fields.push(TIMESTAMP.field, TIMESTAMP.size, TIMESTAMP.type);
  let size = nativeSize;
  for (let i = fieldsEnd + 1; i < end; i += 3) size += bytes[i + 1]!;

  const littleEndian = bytes[at + 2] === 0;
  const message = viewOf(bytes).getUint16(at + 3, littleEndian);
  const slot = bytes[at]! & 0xf;
  const plain = [
    DEFINITION | slot,
    0,
    ...bytes.subarray(at + 2, at + 5),
    fields.length / 3,
    ...fields,
  ];
  return { ownSize: end - at, message, littleEndian, nativeSize, size, timeAt, plain };
}

/** Follows the framing of a FIT file, or of several in a row, and checks their CRCs. */
export class FitCutter {
  private pending: Uint8Array = new Uint8Array();
  /** Bytes of messages until the CRC. `null` between two files. */
  private left: number | null = null;
  private hasEnded = false;
  private crc = 0;
  private definitions: Definition[] = [];
  private time = TIMESTAMP.none;

  private piece: number[] = [];
  private defined: Definition[] = [];

  constructor(private readonly wanted: readonly number[]) {}

  /** A FIT file of the wanted messages that `bytes` complete, or `null` without any. */
  cut(bytes: Uint8Array): Uint8Array | null {
    const all = joined(this.pending, bytes);
    const view = viewOf(all);
    let at = 0;
    for (let size; at < all.length && (size = this.take(all, view, at)) > 0;) at += size;
    this.pending = all.subarray(at);
    return this.piece.length > 0 ? this.closePiece() : null;
  }

  end(): void {
    if (this.left !== null || !this.hasEnded) refuse('cutShort');
  }

  /** Takes the header, message or CRC at `at`. Gives its size, or 0 while it is incomplete. */
  private take(bytes: Uint8Array, view: DataView, at: number): number {
    const available = bytes.length - at;
    if (this.left === 0) {
      if (available < CRC_BYTES) return 0;
      // Some writers leave it 0.
      if (![this.crc, 0].includes(view.getUint16(at, true))) refuse('damaged');
      [this.left, this.hasEnded, this.crc, this.definitions] = [null, true, 0, []];
      return CRC_BYTES;
    }

    let size = bytes[at]!;
    if (this.left === null) {
      if (available < Math.max(size, SHORT_HEADER_BYTES)) return 0;
      // Some devices pad their files.
      if (!isFit(bytes.subarray(at))) return available;
      // A device that lost power has not filled the size in.
      this.left = view.getUint32(at + 4, true) || refuse('cutShort');
    } else {
      size = this.takeMessage(bytes, view, at);
      if ((this.left -= size) < 0) refuse('damaged');
    }
    this.crc = crcOf(bytes, at, at + size, this.crc);
    return size;
  }

  private takeMessage(bytes: Uint8Array, view: DataView, at: number): number {
    const header = bytes[at]!;
    const compressed = header & COMPRESSED;
    const slot = compressed ? (header >> 5) & 3 : header & 0xf;
    if (!compressed && header & DEFINITION) {
      const definition = definitionAt(bytes, at);
      if (definition) this.definitions[slot] = definition;
      return definition?.ownSize ?? 0;
    }

    const definition = this.definitions[slot] ?? refuse('damaged');
    const { size, timeAt, littleEndian } = definition;
    if (at + size > bytes.length) return 0;
    // A compressed time counts on from the message before, which may not be in the piece.
    if (timeAt) this.time = view.getUint32(at + timeAt, littleEndian);
    else if (compressed && this.time < TIMESTAMP.none)
      this.time += (header - this.time) & TIME_BITS;
    if (!this.wanted.includes(definition.message)) return size;

    const { piece } = this;
    if (this.defined[slot] !== definition) piece.push(...definition.plain);
    this.defined[slot] = definition;
    piece.push(slot);
    for (let i = 1; i < definition.nativeSize; i++) piece.push(bytes[at + i]!);
    if (!timeAt) {
      const time = compressed ? this.time : TIMESTAMP.none;
      for (let i = 0; i < 4; i++) piece.push((time >>> (8 * (littleEndian ? i : 3 - i))) & 0xff);
    }
    return size;
  }

  private closePiece(): Uint8Array {
    const end = SHORT_HEADER_BYTES + this.piece.length;
    const file = new Uint8Array(end + CRC_BYTES);
    file.set([SHORT_HEADER_BYTES, 0x20, 0, 0, 0, 0, 0, 0, ...SIGNATURE]);
    viewOf(file).setUint32(4, this.piece.length, true);
    file.set(this.piece, SHORT_HEADER_BYTES);
    viewOf(file).setUint16(end, crcOf(file, 0, end, 0), true);
    [this.piece, this.defined] = [[], []];
    return file;
  }
}
