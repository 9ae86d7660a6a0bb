// The FIT library reads a file in one go, which takes seconds and a hundred times its size. So the
// messages that matter are copied into small FIT files as they stream in, and it reads each of those.
import { joined, viewOf } from '../content';
import { refuse } from '../errors';

const SIGNATURE = [...'.FIT'].map(letter => letter.charCodeAt(0));
const SHORT_HEADER_BYTES = 12;
const CRC_BYTES = 2;
/** File id, sport, session, record and activity. */
const WANTED = [0, 12, 18, 20, 34];
const TIMESTAMP_FIELD = 253;
const NO_TIMESTAMP = 0xffffffff;
/** The bits of a message's first byte. */
const COMPRESSED = 0x80;
const DEFINITION = 0x40;
const DEVELOPER = 0x20;
/** A compressed header holds the last five bits of the time. */
const TIME_BITS = 0x1f;
/** A message that only sets the clock, with its definition. The time's four bytes follow. */
const CLOCK_SLOT = 15;
const CLOCK = [DEFINITION | CLOCK_SLOT, 0, 0, 162, 0, 1, TIMESTAMP_FIELD, 4, 0x86, CLOCK_SLOT];

const CRC_TABLE = Uint16Array.from({ length: 256 }, (_, crc) => {
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
  return crc;
});

interface Definition {
  bytes: Uint8Array;
  wanted: boolean;
  littleEndian: boolean;
  /** Of a message, with its first byte. */
  size: number;
  /** Where a message has its time, or 0. */
  timeAt: number;
}

export function isFit(head: Uint8Array): boolean {
  return head[0]! >= SHORT_HEADER_BYTES && SIGNATURE.every((code, i) => head[8 + i] === code);
}

/** `null` while `bytes` has only a part of it. */
function definitionAt(bytes: Uint8Array, at: number): Definition | null {
  const fieldsEnd = at + 6 + 3 * bytes[at + 5]!;
  const end = bytes[at]! & DEVELOPER ? fieldsEnd + 1 + 3 * bytes[fieldsEnd]! : fieldsEnd;
  if (!(end <= bytes.length)) return null;
  let size = 1;
  let timeAt = 0;
  for (let field = at + 6; field < fieldsEnd; field += 3) {
    if (bytes[field] === TIMESTAMP_FIELD && bytes[field + 1] === 4) timeAt = size;
    size += bytes[field + 1]!;
  }
  for (let field = fieldsEnd + 1; field < end; field += 3) size += bytes[field + 1]!;
  const littleEndian = bytes[at + 2] === 0;
  const wanted = WANTED.includes(viewOf(bytes).getUint16(at + 3, littleEndian));
  return { bytes: Uint8Array.from(bytes.subarray(at, end)), wanted, littleEndian, size, timeAt };
}

/** Follows the framing of a FIT file, or of several in a row, and checks their CRCs. */
export class FitCutter {
  private pending: Uint8Array = new Uint8Array();
  /** Bytes of messages until the CRC. `null` between two files. */
  private left: number | null = null;
  private hasEnded = false;
  private crc = 0;
  private definitions: Definition[] = [];
  private time = NO_TIMESTAMP;

  private piece: Uint8Array[] = [];
  private defined: Definition[] = [];
  private pieceTime = NO_TIMESTAMP;

  /** A FIT file of the wanted messages that `bytes` complete, or `null` without any. */
  cut(bytes: Uint8Array): Uint8Array<ArrayBuffer> | null {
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
    let { crc } = this;
    for (let i = at, end = at + size; i < end; i++)
      crc = (crc >>> 8) ^ CRC_TABLE[(crc ^ bytes[i]!) & 0xff]!;
    this.crc = crc;
    return size;
  }

  private takeMessage(bytes: Uint8Array, view: DataView, at: number): number {
    const header = bytes[at]!;
    const compressed = header & COMPRESSED;
    const slot = compressed ? (header >> 5) & 3 : header & 0xf;
    if (!compressed && header & DEFINITION) {
      const definition = definitionAt(bytes, at);
      if (definition) this.definitions[slot] = definition;
      return definition?.bytes.length ?? 0;
    }

    const definition = this.definitions[slot] ?? refuse('damaged');
    const { size, timeAt } = definition;
    if (at + size > bytes.length) return 0;
    if (definition.wanted) {
      if (compressed && this.pieceTime !== this.time) this.setClock();
      if (this.defined[slot] !== definition) this.piece.push(definition.bytes);
      this.defined[slot] = definition;
      this.piece.push(bytes.subarray(at, at + size));
    }
    if (!compressed && !timeAt) return size;
    this.time = compressed
      ? this.time + ((header - this.time) & TIME_BITS)
      : view.getUint32(at + timeAt, definition.littleEndian);
    if (definition.wanted) this.pieceTime = this.time;
    return size;
  }

  /** A compressed time counts from the message before, which may not be in this piece. */
  private setClock(): void {
    const clock = Uint8Array.of(...CLOCK, 0, 0, 0, 0);
    viewOf(clock).setUint32(CLOCK.length, this.time, true);
    this.piece.push(clock);
    delete this.defined[CLOCK_SLOT];
  }

  private closePiece(): Uint8Array<ArrayBuffer> {
    const size = this.piece.reduce((total, { length }) => total + length, 0);
    const file = new Uint8Array(SHORT_HEADER_BYTES + size + CRC_BYTES);
    file.set([SHORT_HEADER_BYTES, 0x20, 0, 0, 0, 0, 0, 0, ...SIGNATURE]);
    viewOf(file).setUint32(4, size, true);
    let at = SHORT_HEADER_BYTES;
    for (const bytes of this.piece) {
      file.set(bytes, at);
      at += bytes.length;
    }
    [this.piece, this.defined, this.pieceTime] = [[], [], NO_TIMESTAMP];
    return file;
  }
}
