// Each change to a run, in the order that keeps the store whole wherever a kill comes.
import { type FallEvent, type FallOutcome, isKept, type Run, type RunRecord } from '~/model/run';

import type { Pages } from './catalog/pages';
import { rebuild, withCatalog } from './catalog/rebuild';
import { flag, list, unlist } from './catalog/update';
import { eraseCheckpoint, readCheckpoint } from './checkpoints';
import { findHead, type Head, summaryOf } from './heads';
import type { Journal } from './journal';
import { checkpointKey, headKey } from './keys';
import { eraseDetail, readRecord, writeRun } from './runs';
import { erase, ifDamaged, read, write } from './values';

const rootOf = (pages: Pages) => withCatalog(pages, () => pages.root());
const beginChange = (pages: Pages) => withCatalog(pages, () => pages.beginChange());
const isRecording = async (pages: Pages, id: string) =>
  (await rootOf(pages)).recording.includes(id);

/** JSON would turn NaN into `null`, which no reader of a summary expects. */
export function checkNumbers(run: Run): void {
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

export async function checkpoint(pages: Pages, journal: Journal): Promise<void> {
  const { id } = journal;
  if (!(await isRecording(pages, id))) {
    // A rebuild removes the sheets of a recording whose first checkpoint has failed.
    journal.startOver();
    await beginChange(pages);
    await flag(pages, 'recording', id, true);
  }
  await journal.write(await savedGeneration(pages, id));
}

async function endRecording(pages: Pages, id: string): Promise<void> {
  if (!(await pages.root()).recording.includes(id)) return;
  await eraseCheckpoint(pages.store, id);
  await flag(pages, 'recording', id, false);
  await flag(pages, 'damaged', id, false);
}

export async function dropCheckpoint(pages: Pages, id: string): Promise<void> {
  if (!(await isRecording(pages, id))) return;
  await beginChange(pages);
  await endRecording(pages, id);
}

async function put(pages: Pages, record: RunRecord, found: Head | null | 'damaged'): Promise<void> {
  const replaced = found === 'damaged' ? null : found;
  await writeRun(pages.store, record, replaced);
  // Only a rebuild can find the entry and the detail that a damaged head pointed to.
  if (found === 'damaged') await rebuild(pages);
  await withCatalog(pages, async () => {
    if (replaced) await unlist(pages, summaryOf(replaced));
    await list(pages, record.run);
  });
  if (replaced) await eraseDetail(pages.store, replaced);
}

export async function save(pages: Pages, record: RunRecord): Promise<void> {
  const { run } = record;
  const found = await findHead(pages.store, run.id);
  await beginChange(pages);
  if (!isKept(run)) return found ? remove(pages, run.id) : endRecording(pages, run.id);
  checkNumbers(run);
  await put(pages, record, found);
  await endRecording(pages, run.id);
}

/** Reads a run of format 1, and stores it as format 2 so that the next read is quick. */
export async function convert(pages: Pages, head: Head): Promise<RunRecord> {
  const record = await readRecord(pages.store, head);
  // A new generation would make the run's checkpoint obsolete.
  if (await isRecording(pages, head.run.id)) return record;
  await beginChange(pages);
  // Without room the run stays as it was, and is converted again at its next read.
  await put(pages, record, head).catch(() => {});
  return record;
}

export async function remove(pages: Pages, id: string): Promise<void> {
  await beginChange(pages);
  await endRecording(pages, id);
  const head = await findHead(pages.store, id);
  await erase(pages.store, [headKey(id)]);
  if (!head || head === 'damaged') return rebuild(pages);
  await withCatalog(pages, () => unlist(pages, summaryOf(head)));
  await eraseDetail(pages.store, head);
}

/**
 * Ends each run left recording, but for those in `live`. One whose checkpoint is damaged stays, to
 * be listed as such.
 */
export async function recover(pages: Pages, live: readonly string[]): Promise<Run[]> {
  const cutOff: Run[] = [];
  const unkept: string[] = [];
  for (const id of (await rootOf(pages)).recording) {
    if (live.includes(id)) continue;
    const generation = await savedGeneration(pages, id);
    const record = await ifDamaged(readCheckpoint(pages.store, id, generation), 'damaged');
    if (record === 'damaged' && generation === 0) {
      await beginChange(pages);
      await flag(pages, 'damaged', id, true);
      continue;
    }
    const whole = record === 'damaged' ? null : record;
    if (whole) cutOff.push(whole.run);
    if (whole && isKept(whole.run)) await save(pages, whole);
    else unkept.push(id);
  }
  // Last, so that a save that finds no room does not cost the word about these.
  for (const id of unkept) await dropCheckpoint(pages, id);
  return cutOff;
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
