// Each change to a run, in the order that keeps the store whole wherever a kill comes.
import type { FallEvent, FallOutcome, Run, RunRecord } from '~/model/run';

import type { Pages } from './catalog/pages';
import { rebuild, withCatalog } from './catalog/rebuild';
import { flag, list, unlist } from './catalog/update';
import { eraseCheckpoint, readCheckpoint, writeCheckpoint, type Snapshot } from './checkpoints';
import { checkpointKey, headKey } from './keys';
import { eraseDetail, findHead, writeRun } from './runs';
import { erase, ifDamaged, read, write } from './values';

const rootOf = (pages: Pages) => withCatalog(pages, () => pages.root());
const beginChange = (pages: Pages) => withCatalog(pages, () => pages.beginChange());
const isKept = ({ run, falls }: RunRecord) => run.state !== 'discarded' || falls.length > 0;

/** JSON would turn NaN into `null`, which no reader of a summary expects. */
function checkNumbers(run: Run): void {
  for (const [name, value] of Object.entries({ ...run, ...run.subscores })) {
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw new RangeError(`The run cannot be stored: its ${name} is ${value}.`);
    }
  }
}

async function savedGeneration(pages: Pages, id: string): Promise<number> {
  const head = await findHead(pages.store, id);
  return head && head !== 'damaged' ? head.generation : 0;
}

export async function checkpoint(pages: Pages, snapshot: Snapshot): Promise<void> {
  const { id } = snapshot.run;
  checkNumbers(snapshot.run);
  if (!(await rootOf(pages)).recording.includes(id)) {
    await beginChange(pages);
    await flag(pages, 'recording', id, true);
  }
  await writeCheckpoint(pages.store, snapshot, await savedGeneration(pages, id));
}

async function endRecording(pages: Pages, id: string): Promise<void> {
  if (!(await pages.root()).recording.includes(id)) return;
  await eraseCheckpoint(pages.store, id);
  await flag(pages, 'recording', id, false);
  await flag(pages, 'damaged', id, false);
}

export async function save(pages: Pages, record: RunRecord): Promise<void> {
  const { run } = record;
  const found = await findHead(pages.store, run.id);
  await beginChange(pages);
  if (!isKept(record)) return found ? remove(pages, run.id) : endRecording(pages, run.id);
  checkNumbers(run);
  const replaced = found === 'damaged' ? null : found;
  await writeRun(pages.store, record, replaced);
  // Only a rebuild can find the entry and the detail that a damaged head pointed to.
  if (found === 'damaged') await rebuild(pages);
  await withCatalog(pages, async () => {
    if (replaced) await unlist(pages, replaced.run);
    await list(pages, run);
  });
  if (replaced) await eraseDetail(pages.store, replaced);
  await endRecording(pages, run.id);
}

export async function remove(pages: Pages, id: string): Promise<void> {
  await beginChange(pages);
  await endRecording(pages, id);
  const head = await findHead(pages.store, id);
  await erase(pages.store, [headKey(id)]);
  if (!head || head === 'damaged') return rebuild(pages);
  await withCatalog(pages, () => unlist(pages, head.run));
  await eraseDetail(pages.store, head);
}

/** Saves each run left recording. One whose checkpoint is damaged stays, to be listed as such. */
export async function recover(pages: Pages): Promise<Run[]> {
  const kept: Run[] = [];
  for (const id of (await rootOf(pages)).recording) {
    const generation = await savedGeneration(pages, id);
    const record = await ifDamaged(readCheckpoint(pages.store, id, generation), 'damaged');
    await beginChange(pages);
    if (record === 'damaged' && generation === 0) {
      await flag(pages, 'damaged', id, true);
    } else if (record && record !== 'damaged' && isKept(record)) {
      await save(pages, record);
      kept.push(record.run);
    } else {
      await endRecording(pages, id);
    }
  }
  return kept;
}

/** Answers the fall in the saved run and in its checkpoint, whichever there is. */
export async function setFallOutcome(
  { store }: Pages,
  runId: string,
  fallId: string,
  outcome: FallOutcome,
): Promise<void> {
  for (const key of [headKey(runId), checkpointKey(runId)]) {
    const stored = await read<{ falls: FallEvent[] }>(store, key);
    if (!stored) continue;
    const falls = stored.falls.map(fall => (fall.id === fallId ? { ...fall, outcome } : fall));
    await write(store, key, { ...stored, falls });
  }
}
