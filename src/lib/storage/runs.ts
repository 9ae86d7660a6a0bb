// A saved run's detail.
import { bisectLeft, bisectRight, max, range } from 'd3-array';

import { isWhole, recordFrom } from '~/engine/run/holes';
import { downsample } from '~/engine/track/downsample';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { RunRecord, TrackPoint, Turn } from '~/model/run';

import { Chunks } from './chunks';
import { between, descentAt, turnRangeOf } from './descents';
import type { Digest } from './digest';
import { type FoundHead, type Head, replaceHead } from './heads';
import { detailKey, detailOf, ownerOf } from './keys';
import { type Chunk, POINTS, SEGMENTS, type Table, TURNS } from './tables';
import type { DescentDetail, RunOverview } from './types';
import { erase, readEach, readOrNull, write } from './values';

interface StoredOverview {
  points: Chunk;
}

/**
 * An overview with more than this share of the points is not stored. It would be much of a second
 * copy, and so short a run is quick to go through.
 */
const MAX_OVERVIEW_SHARE = 1 / 5;

const overviewKey = (head: Head) => detailKey(head.run.id, head.generation, 'overview');
const chunksOf = <Row>(store: KeyValueStore, head: Head, table: Table<Row>) =>
  new Chunks(store, table, head.run.id, head.generation);
const readPoints = (store: KeyValueStore, head: Head) =>
  chunksOf(store, head, POINTS).read(0, head.points);
const chunkKeys = (store: KeyValueStore, head: Head) => [
  ...chunksOf(store, head, POINTS).keys(head.points),
  ...chunksOf(store, head, TURNS).keys(head.turns),
  ...chunksOf(store, head, SEGMENTS).keys(head.segments ?? 0),
];
const readSegments = (store: KeyValueStore, head: Head) =>
  chunksOf(store, head, SEGMENTS).read(0, head.segments ?? 0);

/** All that can be read. */
export async function readRecord(store: KeyValueStore, head: Head): Promise<RunRecord> {
  const points = await readPoints(store, head);
  const turns = await chunksOf(store, head, TURNS).read(0, head.turns);
  const rest = { points, turns, falls: head.falls, holes: head.holes };
  if (head.segments === undefined) return recordFrom({ run: head.run, ...rest });
  const segments = await readSegments(store, head);
  return recordFrom({ run: head.run, segments, ...rest });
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
  const descent = descentAt(segments, t);
  if (!descent) return null;
  const { startT, endT } = descent;
  const points = await readPointsBetween(store, head, startT, endT);
  const turns = await readTurns(store, head, ...turnRangeOf(segments, descent));
  if (!points || !turns) return 'whole';
  const falls = between(head.falls, startT, endT);
  return { run: head.run, segments, descent, points, turns, falls };
}

/** `null` when it takes the whole record: for a run of format 1, or one with holes. */
export async function readOverview(store: KeyValueStore, head: Head): Promise<RunOverview | null> {
  if (head.segments === undefined || head.holes) return null;
  const stored = await readOrNull<StoredOverview>(store, overviewKey(head));
  const points = stored ? POINTS.decode(stored.points) : await readPoints(store, head);
  const segments = await readSegments(store, head);
  if (!isWhole(points) || !isWhole(segments)) return null;
  const { run, falls } = head;
  return { run, segments, points: stored ? points : downsample(points), falls };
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

/** Writes the run beside the one it replaces. A failure leaves that one, and nothing of this. */
export async function writeRun(
  store: KeyValueStore,
  { run, segments, points, turns, falls, holes }: RunRecord,
  digest: Digest,
  found: FoundHead,
): Promise<void> {
  const generation = (await lastGeneration(store, run.id, found)) + 1;
  const counts = { points: points.length, turns: turns.length, segments: segments.length };
  const chunkTs = range(0, points.length, POINTS.chunkRows).map(i => points[i]!.t);
  const head: Head = { run, falls, holes, generation, ...counts, digest, chunkTs };
  try {
    await chunksOf(store, head, POINTS).write(points);
    await chunksOf(store, head, TURNS).write(turns);
    await chunksOf(store, head, SEGMENTS).write(segments);
    const drawn = downsample(points);
    if (drawn.length < MAX_OVERVIEW_SHARE * points.length) {
      const stored: StoredOverview = { points: POINTS.encode(drawn) };
      await write(store, overviewKey(head), stored);
    }
    await replaceHead(store, head, found);
  } catch (error) {
    await eraseDetail(store, head);
    throw error;
  }
}

export function eraseDetail(store: KeyValueStore, head: Head): Promise<void> {
  return erase(store, [...chunkKeys(store, head), overviewKey(head)]);
}
