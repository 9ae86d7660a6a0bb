import { buf as crc32 } from 'crc-32';
import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { Deflate, Z_FULL_FLUSH } from 'pako';

const DEFLATED = 8;
/**
 * The quickest level: tracks repeat so much that the slower ones gain little. Only the legacy hash
 * allows a small table, which is quicker to clear at each start.
 */
const OPTIONS = {
  raw: true,
  level: 1,
  legacyHash: true,
  memLevel: 5,
  chunkSize: 16 * 1024,
} as const;
/** After this much the compressor starts afresh, which is quicker than sliding its window along. */
const STRETCH_BYTES = 24 * 1024;

/** Writes a zip of text files as they come, holding none of them. */
export class ZipWriter {
  private readonly ready: Uint8Array[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.ready.push(bytes);
  });

  constructor(private readonly append: (bytes: Uint8Array) => Promise<void>) {}

  /** Adds a file whose text `fill` puts in, a chunk at a time. */
  async add(
    filename: string,
    fill: (put: (chunk: string) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    const entry: ZipInputFile = { filename, compression: DEFLATED, size: 0, crc: 0 };
    this.zip.add(entry);
    // Without a JIT, fflate's own compressor takes half as long again.
    const deflater = new Deflate(OPTIONS);
    // A copy, since each comes in a buffer of the full chunk size.
    deflater.onData = bytes => entry.ondata!(null, bytes.slice(), false);
    let freshAt = 0;
    await fill(chunk => {
      const bytes = strToU8(chunk);
      entry.size += bytes.length;
      entry.crc = crc32(bytes, entry.crc);
      const isDue = entry.size - freshAt > STRETCH_BYTES;
      if (isDue) freshAt = entry.size;
      deflater.push(bytes, isDue ? Z_FULL_FLUSH : false);
      return this.flush();
    });
    deflater.push(new Uint8Array(), true);
    entry.ondata!(null, new Uint8Array(), true);
    await this.flush();
  }

  end(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private async flush(): Promise<void> {
    for (const bytes of this.ready.splice(0)) await this.append(bytes);
  }
}
