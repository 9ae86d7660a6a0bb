// A saved run's detail.
import { max } from 'd3-array';

import { isWhole, recordFrom } from '~/engine/run/holes';
import { downsample } from '~/engine/track/downsample';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { RunRecord, Turn } from '~/model/run';

import { Chunks } from './chunks';
import { type FoundHead, type Head, replaceHead } from './heads';
import { detailKey, detailOf, ownerOf } from './keys';
import { type Chunk, POINTS, SEGMENTS, type Table, TURNS } from './tables';
import type { RunOverview } from './types';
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

/** All that can be read. */
export async function readRecord(store: KeyValueStore, head: Head): Promise<RunRecord> {
  const points = await readPoints(store, head);
  const turns = await chunksOf(store, head, TURNS).read(0, head.turns);
  const rest = { points, turns, falls: head.falls, holes: head.holes };
  if (head.segments === undefined) return recordFrom({ run: head.run, ...rest });
  const segments = await chunksOf(store, head, SEGMENTS).read(0, head.segments);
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

/** `null` when it takes the whole record: for a run of format 1, or one with holes. */
export async function readOverview(store: KeyValueStore, head: Head): Promise<RunOverview | null> {
  if (head.segments === undefined || head.holes) return null;
  const stored = await readOrNull<StoredOverview>(store, overviewKey(head));
  const points = stored ? POINTS.decode(stored.points) : await readPoints(store, head);
  const segments = await chunksOf(store, head, SEGMENTS).read(0, head.segments);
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
  found: FoundHead,
): Promise<void> {
  const generation = (await lastGeneration(store, run.id, found)) + 1;
  const counts = { points: points.length, turns: turns.length, segments: segments.length };
  const head: Head = { run, falls, holes, generation, ...counts };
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
