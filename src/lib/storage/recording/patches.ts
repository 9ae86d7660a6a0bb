// A list that grows at its end and is sometimes revised, stored as a sequence of patches.
import type { Gappy } from '~/engine/run/holes';

import type { Chunk, Table } from '../rows/tables';

/** Cuts a list to `from` rows, and appends the chunk's. */
export type Patch = [from: number, chunk: Chunk];

/** Rows that only a missing patch had are `null`. Those that it revised stay as they were before. */
export function applyPatches<Row>(table: Table<Row>, patches: readonly Patch[]): Gappy<Row> {
  const rows: Gappy<Row> = [];
  for (const [from, chunk] of patches) {
    while (rows.length < from) rows.push(null);
    rows.length = from;
    rows.push(...table.decode(chunk));
  }
  return rows;
}

/** Follows a list, and knows how much of it the patches sealed so far give. */
export class Follower<Row> {
  private readonly rows: Row[] = [];
  private sealed = 0;

  constructor(private readonly table: Table<Row>) {}

  get unsealed(): number {
    return this.rows.length - this.sealed;
  }

  /** Every row from a revised one on is a new object, so the search stops at the first old one. */
  follow(latest: readonly Row[]): void {
    const { rows } = this;
    let same = Math.min(rows.length, latest.length);
    while (same > 0 && rows[same - 1] !== latest[same - 1]) same--;
    rows.length = same;
    for (let i = same; i < latest.length; i++) rows[i] = latest[i]!;
    this.unsealFrom(same);
  }

  /** The unsealed rows, up to a chunk of them. */
  patch(): Patch {
    const { rows, sealed, table } = this;
    return [sealed, table.encode(rows.slice(sealed, sealed + table.chunkRows))];
  }

  /** `patch`, taken as stored for good. */
  seal(): Patch {
    const patch = this.patch();
    this.sealed += Math.min(this.unsealed, this.table.chunkRows);
    return patch;
  }

  unsealFrom(row: number): void {
    this.sealed = Math.min(this.sealed, row);
  }
}
