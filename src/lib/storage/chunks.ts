import { range } from 'd3-array';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { detailKey } from './keys';
import type { Chunk, Series } from './series';
import { need, readEach, write } from './values';

/** The numbered chunks that hold one series of one generation of a run. */
export class Chunks<Row> {
  constructor(
    private readonly store: KeyValueStore,
    readonly series: Series<Row>,
    private readonly id: string,
    private readonly generation: number,
  ) {}

  key(chunk: number): string {
    return detailKey(this.id, this.generation, `${this.series.name}.${chunk}`);
  }

  /** The keys that hold the first `rows` rows. */
  keys(rows: number): string[] {
    return this.holding(0, rows).map(chunk => this.key(chunk));
  }

  /** Writes rows `from` up to `to`, where `from` is the start of a chunk. */
  async write(rows: readonly Row[], from: number, to: number): Promise<void> {
    const { chunkRows } = this.series;
    for (const chunk of this.holding(from, to)) {
      const part = rows.slice(chunk * chunkRows, (chunk + 1) * chunkRows);
      await write(this.store, this.key(chunk), this.series.encode(part));
    }
  }

  async read(from: number, to: number): Promise<Row[]> {
    const parts = await readEach(this.holding(from, to), async chunk =>
      this.series.decode(await need<Chunk<Row>>(this.store, this.key(chunk))),
    );
    const skipped = from % this.series.chunkRows;
    return parts.flat().slice(skipped, skipped + to - from);
  }

  private holding(from: number, to: number): number[] {
    const { chunkRows } = this.series;
    return from < to ? range(Math.floor(from / chunkRows), Math.ceil(to / chunkRows)) : [];
  }
}
