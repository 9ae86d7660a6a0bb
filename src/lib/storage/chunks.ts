import { range } from 'd3-array';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { chunkKey } from './keys';
import type { Chunk, Table } from './tables';
import { need, readEach, write } from './values';

/** The numbered chunks that hold one table of one generation of a run. */
export class Chunks<Row> {
  constructor(
    private readonly store: KeyValueStore,
    readonly table: Table<Row>,
    private readonly id: string,
    private readonly generation: number,
  ) {}

  /** The keys that hold the first `rows` rows. */
  keys(rows: number): string[] {
    return this.holding(0, rows).map(chunk => this.key(chunk));
  }

  async write(rows: readonly Row[]): Promise<void> {
    const { chunkRows } = this.table;
    for (const chunk of this.holding(0, rows.length)) {
      const part = rows.slice(chunk * chunkRows, (chunk + 1) * chunkRows);
      await write(this.store, this.key(chunk), this.table.encode(part));
    }
  }

  async read(from: number, to: number): Promise<Row[]> {
    const parts = await readEach(this.holding(from, to), async chunk =>
      this.table.decode(await need<Chunk>(this.store, this.key(chunk))),
    );
    const skipped = from % this.table.chunkRows;
    return parts.flat().slice(skipped, skipped + to - from);
  }

  private key(chunk: number): string {
    return chunkKey(this.id, this.generation, this.table.name, chunk);
  }

  private holding(from: number, to: number): number[] {
    const { chunkRows } = this.table;
    return from < to ? range(Math.floor(from / chunkRows), Math.ceil(to / chunkRows)) : [];
  }
}
