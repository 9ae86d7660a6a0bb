// A saved run's detail.
import { bisectLeft, bisectRight, max, range } from 'd3-array';

import { isWhole, recordFrom } from '~/engine/run/holes';
import { upgrading } from '~/engine/run/upgrade';
import { downsample } from '~/engine/track/downsample';
import { holding } from '~/lib/days/stretch';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { isDescent, originalOf, type RunRecord, type TrackPoint, type Turn } from '~/model/run';

import { detailKey, detailOf, ownerOf } from '../keys';
import { inSteps } from '../pace';
import { Chunks } from '../rows/chunks';
import { type Traced, TRACED } from '../rows/shapes';
import { type Chunk, POINTS, SEGMENTS, type Table, TURNS } from '../rows/tables';
import type { Tuple } from '../rows/tuples';
import type { DescentDetail, RunOverview } from '../types';
import { erase, readEach, readOrNull, write } from '../values';
import type { Outline } from './digest';
import { between, turnRangeOf } from './excerpts';
import { type Contents, type FoundHead, type Head, writeHead } from './heads';

interface StoredOverview {
  points: Chunk;
}

/**
 * An overview with more than this share of the points is not stored. It would be much of a second
 * copy, and so short a run is quick to go through.
 */
const MAX_OVERVIEW_SHARE = 1 / 5;

/** Begins the names of the chunks that keep a corrected run as it was recorded. */
const ORIGINAL = 'original.';

const overviewKey = (head: Head) => detailKey(head.run.id, head.generation, 'overview');
const linesKey = (head: Head) => detailKey(head.run.id, head.generation, 'lines');
const chunksOf = <Row>(store: KeyValueStore, head: Head, table: Table<Row>, prefix = '') =>
  new Chunks(store, { ...table, name: prefix + table.name }, head.run.id, head.generation);
const readSegments = (store: KeyValueStore, head: Head) =>
  chunksOf(store, head, SEGMENTS).read(0, head.segments ?? 0);
const correctionsOf = (head: Head) => head.corrected?.corrections.length ?? 0;

function chunkKeys(store: KeyValueStore, head: Head): string[] {
  const keysOf = (contents: Contents, prefix?: string) => [
    ...chunksOf(store, head, POINTS, prefix).keys(contents.points),
    ...chunksOf(store, head, TURNS, prefix).keys(contents.turns),
    ...chunksOf(store, head, SEGMENTS, prefix).keys(contents.segments ?? 0),
  ];
  return [...keysOf(head), ...(head.corrected ? keysOf(head.corrected.original, ORIGINAL) : [])];
}

async function readRows(store: KeyValueStore, head: Head, contents: Contents, prefix?: string) {
  const points = await chunksOf(store, head, POINTS, prefix).read(0, contents.points);
  const turns = await chunksOf(store, head, TURNS, prefix).read(0, contents.turns);
  const rest = { points, turns, falls: head.falls, holes: contents.holes };
  if (contents.segments === undefined) {
    const { run } = contents;
    if (!isWhole(points) || !isWhole(turns)) return recordFrom({ run, ...rest });
    return inSteps(store, { points }, upgrading({ run, points, turns, falls: head.falls }));
  }
  const segments = await chunksOf(store, head, SEGMENTS, prefix).read(0, contents.segments);
  return recordFrom({ run: contents.run, segments, ...rest });
}

/** All that can be read. */
export async function readRecord(store: KeyValueStore, head: Head): Promise<RunRecord> {
  const record = await readRows(store, head, head);
  if (!head.corrected) return record;
  const original = await readRows(store, head, head.corrected.original, ORIGINAL);
  const corrected = { original, corrections: head.corrected.corrections };
  return { ...(original.holes && { holes: [] }), ...record, corrected };
}

/** `null` when they have to be worked out from the rows. */
export async function readLines(store: KeyValueStore, head: Head): Promise<Traced[] | null> {
  if (!head.digest) return null;
  if (head.digest.cells.length === 0) return [];
  return (await readOrNull<Tuple<Traced>[]>(store, linesKey(head)))?.map(TRACED.unpack) ?? null;
}

/** `null` when it meets damage. */
export async function readTurns(
  store: KeyValueStore,
  head: Head,
  from: number,
  to: number,
): Promise<Turn[] | null> {
  const turns = await chunksOf(store, head, TURNS).read(from, Math.min(to, head.turns));
  return isWhole(turns) ? turns : null;
}

/** `null` when it meets damage. */
export async function readPointsBetween(
  store: KeyValueStore,
  head: Head,
  startT: number,
  endT: number,
): Promise<TrackPoint[] | null> {
  if (!head.chunkTs) return null;
  const from = Math.max(0, bisectLeft(head.chunkTs, startT) - 1) * POINTS.chunkRows;
  const to = Math.min(head.points, bisectRight(head.chunkTs, endT) * POINTS.chunkRows);
  const points = await chunksOf(store, head, POINTS).read(from, to);
  return isWhole(points) ? between(points, startT, endT) : null;
}

/** `'whole'` when it takes the whole record, and `null` when no descent holds `t`. */
export async function readDescent(
  store: KeyValueStore,
  head: Head,
  t: number,
): Promise<DescentDetail | null | 'whole'> {
  if (head.segments === undefined || head.holes) return 'whole';
  const segments = await readSegments(store, head);
  if (!isWhole(segments)) return 'whole';
  const descent = holding(segments.filter(isDescent), t);
  if (!descent) return null;
  const { startT, endT } = descent;
  const points = await readPointsBetween(store, head, startT, endT);
  const turns = await readTurns(store, head, ...turnRangeOf(segments, descent));
  if (!points || !turns) return 'whole';
  const falls = between(head.falls, startT, endT);
  return {
    run: head.run,
    segments,
    descent,
    points,
    turns,
    falls,
    corrections: correctionsOf(head),
  };
}

/** `null` when it takes the whole record: for a run of format 1, or one with holes. */
export async function readOverview(store: KeyValueStore, head: Head): Promise<RunOverview | null> {
  if (head.segments === undefined || head.holes) return null;
  const stored = await readOrNull<StoredOverview>(store, overviewKey(head));
  const points = stored
    ? POINTS.decode(stored.points)
    : await chunksOf(store, head, POINTS).read(0, head.points);
  const segments = await readSegments(store, head);
  if (!isWhole(points) || !isWhole(segments)) return null;
  const { run, falls } = head;
  return {
    run,
    segments,
    points: stored ? points : downsample(points),
    falls,
    corrections: correctionsOf(head),
  };
}

/** Checks every chunk, and unpacks none. */
export async function isIntact(store: KeyValueStore, head: Head): Promise<boolean> {
  const readable = async (key: string) => (await readOrNull(store, key)) !== null;
  return (await readEach(chunkKeys(store, head), readable)).every(Boolean);
}

async function lastGeneration(store: KeyValueStore, id: string, found: FoundHead): Promise<number> {
  if (found !== 'damaged') return found?.generation ?? 0;
  return max(detailOf(id, await store.getAllKeys()), key => ownerOf(key).generation) ?? 0;
}

function contentsOf({ run, segments, points, turns, holes }: RunRecord) {
  return { run, holes, points: points.length, turns: turns.length, segments: segments.length };
}

async function writeRows(store: KeyValueStore, head: Head, record: RunRecord, prefix?: string) {
  await chunksOf(store, head, POINTS, prefix).write(record.points);
  await chunksOf(store, head, TURNS, prefix).write(record.turns);
  await chunksOf(store, head, SEGMENTS, prefix).write(record.segments);
}

/** Writes the run beside the one it replaces. A failure leaves that one, and nothing of this. */
export async function writeRun(
  store: KeyValueStore,
  record: RunRecord,
  { digest, lines }: Outline,
  found: FoundHead,
): Promise<void> {
  const { run, points, falls, corrected } = record;
  const head: Head = {
    ...contentsOf(record),
    falls,
    generation: (await lastGeneration(store, run.id, found)) + 1,
    digest,
    chunkTs: range(0, points.length, POINTS.chunkRows).map(i => points[i]!.t),
    corrected: corrected && { ...corrected, original: contentsOf(originalOf(record)) },
  };
  try {
    await writeRows(store, head, record);
    if (corrected) await writeRows(store, head, corrected.original, ORIGINAL);
    if (lines.length > 0) await write(store, linesKey(head), lines.map(TRACED.pack));
    const drawn = downsample(points);
    if (drawn.length < MAX_OVERVIEW_SHARE * points.length) {
      const stored: StoredOverview = { points: POINTS.encode(drawn) };
      await write(store, overviewKey(head), stored);
    }
    await writeHead(store, head);
  } catch (error) {
    await eraseDetail(store, head);
    throw error;
  }
}

export function eraseDetail(store: KeyValueStore, head: Head): Promise<void> {
  return erase(store, [...chunkKeys(store, head), overviewKey(head), linesKey(head)]);
}
