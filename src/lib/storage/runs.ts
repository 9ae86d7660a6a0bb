// A saved run's detail.
import { upgradeRecord } from '~/engine/run/upgrade';
import { downsample } from '~/engine/track/downsample';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { RunRecord, Turn } from '~/model/run';

import { Chunks } from './chunks';
import type { Head } from './heads';
import { detailKey, headKey } from './keys';
import { type Chunk, POINTS, SEGMENTS, type Table, TURNS } from './tables';
import type { RunOverview } from './types';
import { erase, ifDamaged, read, write } from './values';

interface StoredOverview {
  points: Chunk;
}

/**
 * An overview with more than this share of the points is not stored. It would be much of a second
 * copy, and so short a run is quick to go through.
 */
const MAX_OVERVIEW_SHARE = 1 / 3;

const overviewKey = (head: Head) => detailKey(head.run.id, head.generation, 'overview');
const chunksOf = <Row>(store: KeyValueStore, head: Head, table: Table<Row>) =>
  new Chunks(store, table, head.run.id, head.generation);
const readPoints = (store: KeyValueStore, head: Head) =>
  chunksOf(store, head, POINTS).read(0, head.points);

export function readTurns(
  store: KeyValueStore,
  head: Head,
  from = 0,
  count = Infinity,
): Promise<Turn[]> {
  return chunksOf(store, head, TURNS).read(Math.max(0, from), Math.min(from + count, head.turns));
}

export async function readRecord(store: KeyValueStore, head: Head): Promise<RunRecord> {
  const points = await readPoints(store, head);
  const turns = await readTurns(store, head);
  const { falls } = head;
  if (head.segments === undefined) return upgradeRecord({ run: head.run, points, turns, falls });
  const segments = await chunksOf(store, head, SEGMENTS).read(0, head.segments);
  return { run: head.run, segments, points, turns, falls };
}

export function overviewOf({ run, segments, points, falls }: RunRecord): RunOverview {
  return { run, segments, points: downsample(points), falls };
}

export async function readOverview(
  store: KeyValueStore,
  head: Extract<Head, { segments: number }>,
): Promise<RunOverview> {
  const stored = await ifDamaged(read<StoredOverview>(store, overviewKey(head)), null);
  const points = stored ? POINTS.decode(stored.points) : downsample(await readPoints(store, head));
  const segments = await chunksOf(store, head, SEGMENTS).read(0, head.segments);
  return { run: head.run, segments, points, falls: head.falls };
}

/** Writes the run beside the one it replaces. A failure leaves that one, and nothing of this. */
export async function writeRun(
  store: KeyValueStore,
  { run, segments, points, turns, falls }: RunRecord,
  replaced: Head | null,
): Promise<void> {
  const generation = (replaced?.generation ?? 0) + 1;
  const counts = { points: points.length, turns: turns.length, segments: segments.length };
  const head: Head = { run, falls, generation, ...counts };
  try {
    await chunksOf(store, head, POINTS).write(points);
    await chunksOf(store, head, TURNS).write(turns);
    await chunksOf(store, head, SEGMENTS).write(segments);
    const drawn = downsample(points);
    if (drawn.length < MAX_OVERVIEW_SHARE * points.length) {
      const stored: StoredOverview = { points: POINTS.encode(drawn) };
      await write(store, overviewKey(head), stored);
    }
    await write(store, headKey(run.id), head);
  } catch (error) {
    // iOS answers reads from memory, and there a write takes effect even when the disk refuses it.
    if (replaced) await write(store, headKey(run.id), replaced).catch(() => {});
    else await erase(store, [headKey(run.id)]);
    await eraseDetail(store, head);
    throw error;
  }
}

export function eraseDetail(store: KeyValueStore, head: Head): Promise<void> {
  return erase(store, [
    ...chunksOf(store, head, POINTS).keys(head.points),
    ...chunksOf(store, head, TURNS).keys(head.turns),
    ...chunksOf(store, head, SEGMENTS).keys(head.segments ?? 0),
    overviewKey(head),
  ]);
}
