// Reading and removing what a recording has left, in either format.
import { range } from 'd3-array';

import { upgradeRecord } from '~/engine/run/upgrade';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { FirstReleaseRun } from '~/model/firstRelease';
import type { RunRecord } from '~/model/run';

import { Chunks } from './chunks';
import { type Checkpoint, recordedKeys, type Sheet, SHEET, sheetKey } from './journal';
import { checkpointKey, RECORDING } from './keys';
import { applyPatches } from './patches';
import { type Chunk, POINTS, SEGMENTS, type Table, TURNS } from './tables';
import { erase, need, read, readEach } from './values';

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

async function fromFirstRelease(
  store: KeyValueStore,
  { run, points, turns, falls }: FirstReleaseCheckpoint,
): Promise<RunRecord> {
  const rowsOf = async <Row>(table: Table<Row>, { sealed, tail }: FirstReleaseList) =>
    (await new Chunks(store, table, run.id, RECORDING).read(0, sealed)).concat(table.decode(tail));
  return upgradeRecord({
    run: { ...run, countsTowardLimit: run.state === 'finished' },
    points: await rowsOf(FIRST_RELEASE_POINTS, points),
    turns: await rowsOf(TURNS, turns),
    falls,
  });
}

async function fromSheets(
  store: KeyValueStore,
  { run, falls, sheets, tail }: Checkpoint,
): Promise<RunRecord> {
  const all = await readEach(range(sheets), sheet => need<Sheet>(store, sheetKey(run.id, sheet)));
  const patchesOf = (list: keyof Sheet) => [...all, tail].map(sheet => sheet[list]);
  return {
    run,
    segments: applyPatches(SEGMENTS, patchesOf('segments')),
    points: applyPatches(POINTS, patchesOf('points')),
    turns: applyPatches(TURNS, patchesOf('turns')),
    falls,
  };
}

/** The run as it ends at its last checkpoint. `null` when there is none, or it is obsolete. */
export async function readCheckpoint(
  store: KeyValueStore,
  id: string,
  savedGeneration: number,
): Promise<RunRecord | null> {
  const checkpoint = await read<Checkpoint | FirstReleaseCheckpoint>(store, checkpointKey(id));
  if (!checkpoint || checkpoint.afterGeneration < savedGeneration) return null;
  return 'sheets' in checkpoint
    ? fromSheets(store, checkpoint)
    : fromFirstRelease(store, checkpoint);
}

export async function eraseCheckpoint(store: KeyValueStore, id: string): Promise<void> {
  await erase(store, [checkpointKey(id)]);
  for (const name of [SHEET, POINTS.name, TURNS.name]) {
    const keys = await recordedKeys(store, id, name);
    if (keys.length > 0) await erase(store, keys);
  }
}
