// A run's lists as stored chunks. The stored format depends on the names and decimals of the
// columns, and on the order of their options. A column that a chunk lacks reads as unknown.
import { type Column, type Fields, POINT_COLUMNS, TURN_COLUMNS } from '~/model/columns';
import { isDescent, type Segment, type TrackPoint, type Turn } from '~/model/run';

import { pack, unpack } from './packing';
import { DESCENT, INTERLUDE } from './shapes';

export type Chunk = object;

export interface Table<Row> {
  name: string;
  chunkRows: number;
  encode(rows: readonly Row[]): Chunk;
  decode(chunk: Chunk): Row[];
}

/** Which rows have the group, and the chunk of those. */
type PackedGroup = [present: string, chunk: Chunk];

interface Codec {
  /** `undefined` leaves the column out. */
  encode(values: unknown[]): string | PackedGroup | undefined;
  decode(stored: unknown): unknown[];
  unknown: unknown;
}

const packFlags = (values: unknown[]) =>
  pack(
    values.map(value => (value ? 1 : 0)),
    0,
  );

const numbers = (decimals: number, unknown: 0 | null): Codec => ({
  encode: values => pack(values as (number | null)[], decimals),
  decode: text => unpack(text as string, decimals),
  unknown,
});

const choices = (options: readonly unknown[]): Codec => ({
  encode: values =>
    pack(
      values.map(value => options.indexOf(value)),
      0,
    ),
  decode: text => unpack(text as string, 0).map(index => options[index!]),
  unknown: options[0],
});

function groups(columns: Record<string, Column>): Codec {
  const { encode, decode } = byColumn<Fields>(columns);
  return {
    encode(values) {
      const present = values.filter(Boolean) as Fields[];
      return present.length > 0 ? [packFlags(values), encode(present)] : undefined;
    },
    decode(stored) {
      const [present, chunk] = stored as PackedGroup;
      const rows = decode(chunk);
      let next = 0;
      return unpack(present, 0).map(has => (has ? rows[next++] : null));
    },
    unknown: null,
  };
}

function codecOf(column: Column): Codec {
  switch (column.kind) {
    case 'time':
      return numbers(0, 0);
    case 'number':
      return numbers(column.decimals, column.nullable ? null : 0);
    case 'flag':
      return { ...choices([false, true]), encode: packFlags };
    case 'choice':
      return choices(column.options);
    case 'group':
      return groups(column.columns);
  }
}

function byColumn<Row>(columns: Record<keyof Row, Column>) {
  const codecs = Object.entries<Column>(columns).map(([name, column]) => ({
    name,
    ...codecOf(column),
  }));
  const blank = Object.fromEntries(codecs.map(({ name, unknown }) => [name, unknown]));
  return {
    encode(rows: readonly Row[]): Chunk {
      const chunk: Fields = {};
      const count = rows.length;
      const values = new Array<unknown>(count);
      for (const { name, encode } of count > 0 ? codecs : []) {
        for (let i = 0; i < count; i++) values[i] = (rows[i] as Fields)[name];
        chunk[name] = encode(values);
      }
      return chunk;
    },
    decode(chunk: Chunk): Row[] {
      const rows: Fields[] = [];
      for (const { name, decode, unknown } of codecs) {
        const values = name in chunk ? decode((chunk as Fields)[name]) : [];
        const count = values.length;
        for (let i = rows.length; i < count; i++) rows[i] = { ...blank };
        for (let i = 0; i < count; i++) rows[i]![name] = values[i] ?? unknown;
      }
      return rows as Row[];
    },
  };
}

export const POINTS: Table<TrackPoint> = {
  name: 'points',
  chunkRows: 1024,
  ...byColumn<TrackPoint>(POINT_COLUMNS),
};
export const TURNS: Table<Turn> = {
  name: 'turns',
  chunkRows: 128,
  ...byColumn<Turn>(TURN_COLUMNS),
};

/** JSON would turn NaN into `null`, which no reader of a figure expects. */
const finite = (field: unknown) => (typeof field === 'number' && !isFinite(field) ? 0 : field);

/** Few, and not rounded, so each is a tuple, which begins with its kind. */
export const SEGMENTS: Table<Segment> = {
  name: 'segments',
  chunkRows: 256,
  encode: segments =>
    segments.map(row => (isDescent(row) ? DESCENT.pack(row) : INTERLUDE.pack(row)).map(finite)),
  decode: chunk =>
    (chunk as unknown[][]).map(row => (row[0] === 'descent' ? DESCENT : INTERLUDE).unpack(row)),
};
