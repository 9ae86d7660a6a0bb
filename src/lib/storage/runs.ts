// A saved run is a head and its detail. It exists from the one write of its head, which comes last.
import { overviewOf } from '~/engine/track/overview';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type {
  Descent,
  FallEvent,
  Run,
  RunRecord,
  TrackOverview,
  TrackPoint,
  Turn,
} from '~/model/run';

import { Chunks } from './chunks';
import { detailKey, headKey } from './keys';
import { POINTS, TURNS, type Chunk } from './series';
import type { RunOverview } from './types';
import { erase, ifDamaged, need, read, write } from './values';

interface Head {
  run: Run;
  falls: FallEvent[];
  generation: number;
  points: number;
  turns: number;
}

interface StoredOverview {
  points: Chunk<TrackPoint>;
  descents: Descent[];
}

/**
 * An overview with more than this share of the points is not stored. It would be much of a second
 * copy, and so short a run is quick to go through.
 */
const MAX_OVERVIEW_SHARE = 1 / 3;

const overviewKey = (head: Head) => detailKey(head.run.id, head.generation, 'overview');
const pointsOf = (store: KeyValueStore, head: Head) =>
  new Chunks(store, POINTS, head.run.id, head.generation);
const turnsOf = (store: KeyValueStore, head: Head) =>
  new Chunks(store, TURNS, head.run.id, head.generation);

export function findHead(store: KeyValueStore, id: string): Promise<Head | null | 'damaged'> {
  return ifDamaged(read<Head>(store, headKey(id)), 'damaged');
}

/** `null` for a run that is missing or damaged. */
export async function readSummary(store: KeyValueStore, id: string): Promise<Run | null> {
  return (await ifDamaged(read<Head>(store, headKey(id)), null))?.run ?? null;
}

export async function readRecord(store: KeyValueStore, id: string): Promise<RunRecord> {
  const head = await need<Head>(store, headKey(id));
  return {
    run: head.run,
    points: await pointsOf(store, head).read(0, head.points),
    turns: await turnsOf(store, head).read(0, head.turns),
    falls: head.falls,
  };
}

export async function readTurns(
  store: KeyValueStore,
  id: string,
  from: number,
  count: number,
): Promise<Turn[]> {
  const head = await need<Head>(store, headKey(id));
  return turnsOf(store, head).read(Math.max(0, from), Math.min(from + count, head.turns));
}

export async function readOverview(store: KeyValueStore, id: string): Promise<RunOverview> {
  const head = await need<Head>(store, headKey(id));
  const stored = await ifDamaged(read<StoredOverview>(store, overviewKey(head)), null);
  const track: TrackOverview = stored
    ? { points: POINTS.decode(stored.points), descents: stored.descents }
    : overviewOf(await pointsOf(store, head).read(0, head.points));
  return { ...track, run: head.run, falls: head.falls };
}

/** Writes the run beside the one it replaces. A failure leaves that one, and nothing of this. */
export async function writeRun(
  store: KeyValueStore,
  { run, points, turns, falls }: RunRecord,
  replaced: Head | null,
): Promise<void> {
  const generation = (replaced?.generation ?? 0) + 1;
  const head: Head = { run, falls, generation, points: points.length, turns: turns.length };
  try {
    await pointsOf(store, head).write(points, 0, points.length);
    await turnsOf(store, head).write(turns, 0, turns.length);
    const track = overviewOf(points);
    if (track.points.length < MAX_OVERVIEW_SHARE * points.length) {
      const stored: StoredOverview = {
        points: POINTS.encode(track.points),
        descents: track.descents,
      };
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
    ...pointsOf(store, head).keys(head.points),
    ...turnsOf(store, head).keys(head.turns),
    overviewKey(head),
  ]);
}
