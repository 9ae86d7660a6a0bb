import { range } from 'd3-array';

import type { Gappy } from '~/engine/run/holes';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';

import { chunkKey } from '../keys';
import { readEach, readOrNull, write } from '../values';
import type { Chunk, Table } from './tables';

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

  /** Every row of a chunk that cannot be read is `null`. */
  async read(from: number, to: number): Promise<Gappy<Row>> {
    const { table } = this;
    const parts = await readEach(this.holding(from, to), async (number): Promise<Gappy<Row>> => {
      const chunk = await readOrNull<Chunk>(this.store, this.key(number));
      return chunk ? table.decode(chunk) : new Array<null>(table.chunkRows).fill(null);
    });
    const skipped = from % table.chunkRows;
    // Many times quicker than `flat`.
    return ([] as Gappy<Row>).concat(...parts).slice(skipped, skipped + to - from);
  }

  /** For when nothing says how many rows there are: up to the last chunk among `keys`. */
  readAmong(keys: readonly string[]): Promise<Gappy<Row>> {
    const present = new Set(keys);
    // With no more than half of the keys missing, no number is higher.
    const numbers = range(2 * keys.length).filter(number => present.has(this.key(number)));
    return this.read(0, ((numbers.at(-1) ?? -1) + 1) * this.table.chunkRows);
  }

  private key(chunk: number): string {
    return chunkKey(this.id, this.generation, this.table.name, chunk);
  }

  private holding(from: number, to: number): number[] {
    const { chunkRows } = this.table;
    return from < to ? range(Math.floor(from / chunkRows), Math.ceil(to / chunkRows)) : [];
  }
}
