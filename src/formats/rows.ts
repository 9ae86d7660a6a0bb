// Points and turns into and out of JSON, with their columns and no other field, in the table's
// order. It goes a column at a time, which takes the fewest calls.
import type { Column, Columns, Fields } from '~/model/columns';

function copy(
  rows: readonly object[],
  columns: Record<string, Column>,
  first: Fields,
  time: ((t: number) => string) | null,
): Fields[] {
  const entries = Object.entries(columns);
  const blank = { ...first, ...Object.fromEntries(entries.map(([name]) => [name, null])) };
  const from = rows as readonly Fields[];
  const copies = from.map((): Fields => ({ ...blank }));
  const count = from.length;
  for (const [name, column] of entries) {
    if (time && column.kind === 'time') {
      for (let i = 0; i < count; i++) copies[i]![name] = time(from[i]![name] as number);
    } else {
      for (let i = 0; i < count; i++) copies[i]![name] = from[i]![name] ?? null;
    }
  }
  return copies;
}

/** Each row after the fields of `first`, with its times as text. */
export function writeRows<Row extends object, First extends Fields>(
  rows: readonly Row[],
  columns: Columns<Row>,
  first: First,
  time: (t: number) => string,
) {
  return copy(rows, columns, first, time) as (First & Record<keyof Row, unknown>)[];
}

/** A column that a row lacks is unknown. */
export function readRows<Row>(
  rows: readonly Partial<NoInfer<Row>>[],
  columns: Columns<Row>,
): Row[] {
  return copy(rows, columns, {}, null) as Row[];
}
