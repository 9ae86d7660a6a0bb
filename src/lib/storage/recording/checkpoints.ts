// Reading and removing what a recording has left, in either format.
import { range } from 'd3-array';

import { recordFrom, type Remains } from '~/engine/run/holes';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { FirstReleaseRun } from '~/model/firstRelease';
import { endOfRun, type RunRecord } from '~/model/run';
import { SECOND_MS } from '~/util/time';

import { checkpointKey, detailOf, RECORDING, spareCheckpointKey } from '../keys';
import { Chunks } from '../rows/chunks';
import { type Chunk, POINTS, SEGMENTS, type Table, TURNS } from '../rows/tables';
import { remainsOfRows } from '../runs/headless';
import { erase, ifDamaged, read, readEach, readOrNull } from '../values';
import { type Checkpoint, recordedKeys, SHEET, type Sheet, SHEET_ROWS, sheetKey } from './journal';
import { applyPatches } from './patches';

/** How many rows are in full chunks, and the rows after them. */
interface FirstReleaseList {
  sealed: number;
  tail: Chunk;
}

interface FirstReleaseCheckpoint extends Pick<Checkpoint, 'falls' | 'afterGeneration'> {
  run: FirstReleaseRun;
  points: FirstReleaseList;
  turns: FirstReleaseList;
}

const FIRST_RELEASE_POINTS = { ...POINTS, chunkRows: 64 };
/** The most that only a checkpoint value holds, at a point a second. */
const TAIL_MS = SHEET_ROWS * SECOND_MS;

async function fromFirstRelease(
  store: KeyValueStore,
  { run, points, turns, falls }: FirstReleaseCheckpoint,
): Promise<Remains> {
  const rowsOf = async <Row>(table: Table<Row>, { sealed, tail }: FirstReleaseList) =>
    (await new Chunks(store, table, run.id, RECORDING).read(0, sealed)).concat(table.decode(tail));
  return {
    run: { ...run, countsTowardLimit: run.state === 'finished' },
    points: await rowsOf(FIRST_RELEASE_POINTS, points),
    turns: await rowsOf(TURNS, turns),
    falls,
  };
}

async function fromFirstReleaseChunks(store: KeyValueStore, id: string): Promise<Remains | null> {
  const keys = detailOf(id, await store.getAllKeys());
  const rowsOf = async <Row>(table: Table<Row>) =>
    (await new Chunks(store, table, id, RECORDING).readAmong(keys)).concat(null);
  return remainsOfRows(id, {
    points: await rowsOf(FIRST_RELEASE_POINTS),
    turns: await rowsOf(TURNS),
  });
}

async function fromSheets(
  store: KeyValueStore,
  { run, falls, sheets, tail }: Checkpoint,
): Promise<Remains> {
  const all = await readEach(range(sheets), n => readOrNull<Sheet>(store, sheetKey(run.id, n)));
  const readable = [...all, tail].filter(sheet => sheet !== null);
  const patchesOf = (list: keyof Sheet) => readable.map(sheet => sheet[list]);
  return {
    run,
    segments: applyPatches(SEGMENTS, patchesOf('segments')),
    points: applyPatches(POINTS, patchesOf('points')),
    turns: applyPatches(TURNS, patchesOf('turns')),
    falls,
    holes: all.includes(null) ? [] : undefined,
  };
}

function withoutTail(remains: Remains): Remains {
  const startT = endOfRun(remains.run);
  const hole = { lost: 'points', startT, endT: startT + TAIL_MS } as const;
  return { ...remains, holes: [...(remains.holes ?? []), hole] };
}

/**
 * All that can be read of the run as it ends at its last checkpoint. `null` when there is none, or
 * it is obsolete, and `'damaged'` when there is one of which nothing can be read.
 */
export async function readCheckpoint(
  store: KeyValueStore,
  id: string,
  savedGeneration: number,
): Promise<RunRecord | null | 'damaged'> {
  type Stored = Checkpoint | FirstReleaseCheckpoint;
  const last = await ifDamaged(read<Stored>(store, checkpointKey(id)), 'damaged');
  if (last && last !== 'damaged') {
    if (last.afterGeneration < savedGeneration) return null;
    return recordFrom(
      await ('sheets' in last ? fromSheets(store, last) : fromFirstRelease(store, last)),
    );
  }
  const spare = await readOrNull<Checkpoint>(store, spareCheckpointKey(id));
  if ((spare?.afterGeneration ?? 0) < savedGeneration) return null;
  const remains = await (spare ? fromSheets(store, spare) : fromFirstReleaseChunks(store, id));
  return remains ? recordFrom(withoutTail(remains)) : last;
}

export async function eraseCheckpoint(store: KeyValueStore, id: string): Promise<void> {
  await erase(store, [spareCheckpointKey(id), checkpointKey(id)]);
  for (const name of [SHEET, POINTS.name, TURNS.name]) {
    const keys = await recordedKeys(store, id, name);
    if (keys.length > 0) await erase(store, keys);
  }
}
