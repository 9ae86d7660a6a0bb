// A recording is its full chunks, each written once, and one value with everything after them.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { FallEvent, Run, RunRecord, TrackPoint, Turn } from '~/model/run';

import { Chunks } from './chunks';
import { checkpointKey, RECORDING } from './keys';
import { POINTS, TURNS, type Chunk } from './series';
import { erase, ifDamaged, read, write } from './values';

interface Progress<Row> {
  /** How many rows are in chunks. */
  sealed: number;
  tail: Chunk<Row>;
}

interface Checkpoint {
  run: Run;
  falls: FallEvent[];
  /** The run's saved generation at the time. A later save has made the checkpoint obsolete. */
  afterGeneration: number;
  points: Progress<TrackPoint>;
  turns: Progress<Turn>;
}

/** A series as it was when the checkpoint was asked for. The recorder goes on changing `rows`. */
interface Frozen<Row> {
  rows: readonly Row[];
  settled: number;
  unsettled: Row[];
}

export interface Snapshot {
  run: Run;
  falls: FallEvent[];
  points: Frozen<TrackPoint>;
  turns: Frozen<Turn>;
}

/** Rows further back than this count as settled anyway, which bounds the size of a checkpoint. */
const MAX_UNSETTLED_ROWS = 4096;

function freeze<Row>(rows: readonly Row[], settledRows: number): Frozen<Row> {
  const settled = Math.min(rows.length, Math.max(settledRows, rows.length - MAX_UNSETTLED_ROWS));
  return { rows, settled, unsettled: rows.slice(settled).map(row => ({ ...row })) };
}

export function snapshotOf(
  record: RunRecord,
  settled: { points: number; turns: number },
): Snapshot {
  return {
    run: { ...record.run },
    falls: record.falls.map(fall => ({ ...fall })),
    points: freeze(record.points, settled.points),
    turns: freeze(record.turns, settled.turns),
  };
}

/** Small, because each checkpoint writes again whatever is not in a chunk yet. */
const RECORDED_POINTS = { ...POINTS, chunkRows: 64 };

const chunksOf = (store: KeyValueStore, id: string) => ({
  points: new Chunks(store, RECORDED_POINTS, id, RECORDING),
  turns: new Chunks(store, TURNS, id, RECORDING),
});

async function advance<Row>(
  chunks: Chunks<Row>,
  { rows, settled, unsettled }: Frozen<Row>,
  sealedBefore = 0,
): Promise<Progress<Row>> {
  const sealed = settled - (settled % chunks.series.chunkRows);
  await chunks.write(rows, sealedBefore, sealed);
  return { sealed, tail: chunks.series.encode(rows.slice(sealed, settled).concat(unsettled)) };
}

export async function writeCheckpoint(
  store: KeyValueStore,
  { run, falls, points, turns }: Snapshot,
  afterGeneration: number,
): Promise<void> {
  const chunks = chunksOf(store, run.id);
  const last = await ifDamaged(read<Checkpoint>(store, checkpointKey(run.id)), null);
  const checkpoint: Checkpoint = {
    run,
    falls,
    afterGeneration,
    points: await advance(chunks.points, points, last?.points.sealed),
    turns: await advance(chunks.turns, turns, last?.turns.sealed),
  };
  await write(store, checkpointKey(run.id), checkpoint);
}

async function rowsOf<Row>(chunks: Chunks<Row>, { sealed, tail }: Progress<Row>): Promise<Row[]> {
  return (await chunks.read(0, sealed)).concat(chunks.series.decode(tail));
}

/** The run as it ends at its last checkpoint. `null` when there is none, or it is obsolete. */
export async function readCheckpoint(
  store: KeyValueStore,
  id: string,
  savedGeneration: number,
): Promise<RunRecord | null> {
  const checkpoint = await read<Checkpoint>(store, checkpointKey(id));
  if (!checkpoint || checkpoint.afterGeneration < savedGeneration) return null;
  const chunks = chunksOf(store, id);
  return {
    run: { ...checkpoint.run, countsTowardLimit: checkpoint.run.state === 'finished' },
    points: await rowsOf(chunks.points, checkpoint.points),
    turns: await rowsOf(chunks.turns, checkpoint.turns),
    falls: checkpoint.falls,
  };
}

export async function eraseCheckpoint(store: KeyValueStore, id: string): Promise<void> {
  await erase(store, [checkpointKey(id)]);
  // The chunks are looked for, since a kill may have come between a chunk and its checkpoint.
  for (const chunks of Object.values(chunksOf(store, id))) {
    const keys: string[] = [];
    while ((await store.getItem(chunks.key(keys.length)).catch(() => null)) !== null) {
      keys.push(chunks.key(keys.length));
    }
    if (keys.length > 0) await erase(store, keys);
  }
}
