// Points and turns into and out of JSON, by their columns. Both go a column at a time, which takes
// the fewest calls.
import type { Column, Columns, Fields } from '~/model/columns';

const blankOf = (columns: object): Fields =>
  Object.fromEntries(Object.keys(columns).map(name => [name, null]));

/** Each row after the fields of `first`, in the table's order and with its times as text. */
export function writeRows<Row extends object, First extends Fields>(
  rows: readonly Row[],
  columns: Columns<Row>,
  first: First,
  time: (t: number) => string,
) {
  const blank = { ...first, ...blankOf(columns) };
  const written = rows.map((row): Fields => ({ ...blank, ...row }));
  for (const [name, { kind }] of Object.entries<Column>(columns)) {
    if (kind !== 'time') continue;
    for (let i = 0; i < written.length; i++) written[i]![name] = time(written[i]![name] as number);
  }
  return written as (First & Record<keyof Row, unknown>)[];
}

/** Keeps the columns and no other field. One that a row lacks is unknown. */
export function readRows<Row>(
  rows: readonly Partial<NoInfer<Row>>[],
  columns: Columns<Row>,
): Row[] {
  const blank = blankOf(columns);
  const read = rows.map(() => ({ ...blank }));
  for (const name of Object.keys(columns)) {
    for (let i = 0, n = rows.length; i < n; i++) read[i]![name] = (rows[i] as Fields)[name] ?? null;
  }
  return read as Row[];
}
