// Points and turns into and out of JSON, by their columns. Both go a column at a time, which takes
// the fewest calls.
import type { Column, Columns, Fields } from '~/model/columns';

/** Far above any measurement, and below where numbers are written with an exponent. */
export const MAX_MAGNITUDE = 1e15;
/** Written in UTC with milliseconds, but a script that edits the file may spell it otherwise. */
export const TIME_TEXT = /^[12]\d{3}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$/;

/** For a `TIME_TEXT`. Only the standard spelling is sure to be parsed by every engine. */
export function timeOf(text: string): number {
  const isStandard = text[10] === 'T' && text.endsWith('Z');
  return Date.parse(
    isStandard ? text : text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  );
}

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

/**
 * `readRows` for rows that have not been checked, in a fraction of the schema's time. `null` when it
 * meets anything that it cannot vouch for, and then the schema has to say what is wrong.
 */
export function readPlainRows<Row>(rows: readonly unknown[], columns: Columns<Row>): Row[] | null {
  const blank = blankOf(columns);
  const read = rows.map(() => ({ ...blank }));
  for (const [name, column] of Object.entries<Column>(columns)) {
    const readValue = plainReaderOf(column);
    for (let i = 0, n = rows.length; i < n; i++) {
      const value = readValue((rows[i] as Fields | null)?.[name]);
      if (value === undefined) return null;
      read[i]![name] = value;
    }
  }
  return read as Row[];
}

/** It gives `undefined` for a value that it cannot vouch for. */
function plainReaderOf(column: Column): (value: unknown) => unknown {
  switch (column.kind) {
    case 'time':
      return text =>
        (typeof text === 'string' && TIME_TEXT.test(text) && timeOf(text)) || undefined;
    case 'flag':
      return value => (typeof value === 'boolean' ? value : undefined);
    case 'choice':
      return value => (column.options.includes(value as string) ? value : undefined);
    case 'group':
      return () => undefined;
    case 'number': {
      if (column.decimals === 0) return () => undefined;
      const [low, high] = column.range ?? [-MAX_MAGNITUDE, MAX_MAGNITUDE];
      const unknown = column.nullable ? null : undefined;
      return value =>
        value === null
          ? unknown
          : typeof value === 'number' && value >= low && value <= high
            ? value
            : undefined;
    }
  }
}
