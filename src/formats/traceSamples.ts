import type { Sample } from '~/model/sample';

const STREAMS = ['accel', 'gyro', 'baro', 'fix'] as const;
/** The stream, the time and the values. */
const WIDTHS = [5, 5, 3, 8];
/** Numbers in each block. Blocks are never copied, as one growing list would be. */
const BLOCK = 2 ** 16;

/** The samples of a trace file, in time order. As lists of their own they take five times the room. */
export class Trace implements Iterable<Sample> {
  /** The earliest of each stream. */
  readonly firsts: Partial<Record<Sample[0], Sample>> = {};
  startT = Infinity;
  endT = -Infinity;

  /** Each sample is its stream's number, its time and its values, with NaN for `null`. */
  private readonly blocks: Float64Array[] = [];
  private readonly places: number[] = [];
  private end = 0;
  private isSorted = true;

  get length(): number {
    return this.places.length;
  }

  add(sample: Sample): void {
    const [stream, t] = sample;
    if (this.end + sample.length > this.blocks.length * BLOCK) {
      this.end = this.blocks.length * BLOCK;
      this.blocks.push(new Float64Array(BLOCK));
    }
    const block = this.blocks[this.blocks.length - 1]!;
    const at = this.end % BLOCK;
    block[at] = STREAMS.indexOf(stream);
    for (let i = 1; i < sample.length; i++) block[at + i] = (sample[i] as number | null) ?? NaN;
    this.places.push(this.end);
    this.end += sample.length;

    if (t < (this.firsts[stream]?.[1] ?? Infinity)) this.firsts[stream] = sample;
    this.isSorted &&= t >= this.endT;
    this.startT = Math.min(this.startT, t);
    this.endT = Math.max(this.endT, t);
  }

  /** Samples of one time keep their order. */
  *[Symbol.iterator](): Iterator<Sample> {
    if (!this.isSorted) this.places.sort((a, b) => this.numberAt(a + 1) - this.numberAt(b + 1));
    this.isSorted = true;
    for (const place of this.places) {
      const stream = this.numberAt(place);
      const sample: unknown[] = [STREAMS[stream]];
      for (let i = 1; i < WIDTHS[stream]!; i++) {
        const value = this.numberAt(place + i);
        sample.push(Number.isNaN(value) ? null : value);
      }
      yield sample as unknown as Sample;
    }
  }

  private numberAt(place: number): number {
    return this.blocks[Math.floor(place / BLOCK)]![place % BLOCK]!;
  }
}
