import { strToU8, Zip, ZipDeflate, type ZipInputFile } from 'fflate';

/** The quickest level. Tracks repeat so much that the slower ones gain little. */
const LEVEL = 1;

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
    const deflater = new ZipDeflate(filename, { level: LEVEL });
    // `Zip` keeps each file object until the end, so it gets this one and not the compressor's 200 kB.
    const entry: ZipInputFile = { filename, compression: deflater.compression, size: 0, crc: 0 };
    this.zip.add(entry);
    deflater.ondata = (error, bytes, final) => {
      entry.size = deflater.size;
      entry.crc = deflater.crc;
      entry.ondata!(error, bytes, final);
    };
    await fill(chunk => {
      deflater.push(strToU8(chunk));
      return this.flush();
    });
    deflater.push(new Uint8Array(), true);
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
