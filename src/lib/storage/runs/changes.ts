// Each change to a run, in the order that keeps the store whole wherever a kill comes.
import type { Fields } from '~/model/columns';
import {
  type FallEvent,
  type FallOutcome,
  isKept,
  originalOf,
  type Run,
  type RunRecord,
} from '~/model/run';

import type { Pages } from '../catalog/pages';
import { rebuild, withCatalog } from '../catalog/rebuild';
import { count, flag, list, unlist } from '../catalog/update';
import { DamagedRecordError } from '../errors';
import { checkpointKey, detailOf, headKey, RECORDING, spareCheckpointKey } from '../keys';
import { inSteps } from '../pace';
import { eraseCheckpoint } from '../recording/checkpoints';
import type { Journal } from '../recording/journal';
import { eraseSpared, usable } from '../spared';
import { erase, readOrNull, write } from '../values';
import { eraseDetail, writeRun } from './detail';
import { outlining } from './digest';
import { findHead, type FoundHead, isPinned, readHead, summaryOf, writeHead } from './heads';

export const rootOf = (pages: Pages) => withCatalog(pages, () => pages.root());
const beginChange = (pages: Pages) => withCatalog(pages, () => pages.beginChange());
export const isRecording = async (pages: Pages, id: string) =>
  (await rootOf(pages)).recording.includes(id);

/** JSON would turn NaN into `null`, which no reader of a summary expects. */
export function checkNumbers(run: Run): void {
  const fields: Fields = { ...run, ...run.subscores };
  for (const name in fields) {
    const value = fields[name];
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw new RangeError(`The run cannot be stored: its ${name} is ${value}.`);
    }
  }
}

export async function checkpoint(pages: Pages, journal: Journal): Promise<void> {
  const { id } = journal;
  if (!(await isRecording(pages, id))) {
    // A rebuild removes the sheets of a recording whose first checkpoint has failed.
    journal.startOver();
    await beginChange(pages);
    await flag(pages, 'recording', id, true);
  }
  await journal.write();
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

export async function reportDamaged(pages: Pages, id: string): Promise<void> {
  await beginChange(pages);
  await flag(pages, 'damaged', id, true);
}

/** Only a rebuild can find all that a damaged head pointed to, or a recording with sheets missing. */
const needsRebuild = (found: FoundHead) => found === 'damaged' || isPinned(found);

export async function save(pages: Pages, record: RunRecord): Promise<void> {
  const { run } = record;
  const found = await findHead(pages.store, run.id);
  await beginChange(pages);
  if (!isKept(run)) return found ? remove(pages, run.id) : endRecording(pages, run.id);
  checkNumbers(run);
  const outline = await inSteps(pages.store, record, outlining(record));
  await writeRun(pages.store, record, outline, found);
  const replaced = usable(found);
  await withCatalog(pages, async () => {
    if (replaced) await unlist(pages, summaryOf(replaced));
    await count(pages, originalOf(record).run);
    await list(pages, outline);
  });
  if (replaced) await eraseDetail(pages.store, replaced);
  await endRecording(pages, run.id);
  if (needsRebuild(found)) await rebuild(pages);
}

/** Lists a damaged recording, and leaves its values where they are: a later read may succeed. */
export async function pin(pages: Pages, { run, falls }: RunRecord): Promise<void> {
  await beginChange(pages);
  const head = { run, falls, generation: RECORDING, points: 0, turns: 0, segments: 0 };
  await writeHead(pages.store, head);
  await withCatalog(pages, () => count(pages, run).then(() => list(pages, { run })));
  await flag(pages, 'damaged', run.id, false);
}

/** `unsaved` is the run as it is held in memory. It goes on counting toward the limit. */
export async function remove(pages: Pages, id: string, unsaved?: Run): Promise<void> {
  await beginChange(pages);
  if (unsaved) await withCatalog(pages, () => count(pages, unsaved));
  await endRecording(pages, id);
  const { store } = pages;
  const head = await readHead(store, id);
  await eraseSpared(store, headKey(id));
  // The detail goes before the catalog is read, as a rebuild keeps that of a run which is listed.
  if (head && !needsRebuild(head)) {
    await eraseDetail(store, head);
    return withCatalog(pages, () => unlist(pages, summaryOf(head)));
  }
  await erase(store, detailOf(id, await store.getAllKeys()));
  await rebuild(pages);
}

export function answered<Owner extends { falls: FallEvent[] }>(
  owner: Owner,
  outcomeOf: (fallId: string) => FallOutcome | undefined,
): Owner {
  const falls = owner.falls.map(fall => ({ ...fall, outcome: outcomeOf(fall.id) ?? fall.outcome }));
  return { ...owner, falls };
}

/** Answers falls in the saved run and in its checkpoint, whichever there is. */
export async function answerFalls(
  { store }: Pages,
  runId: string,
  outcomeOf: (fallId: string) => FallOutcome | undefined,
): Promise<void> {
  const head = await findHead(store, runId);
  if (head === 'damaged') throw new DamagedRecordError(headKey(runId));
  if (head) await writeHead(store, answered(head, outcomeOf));
  for (const key of [checkpointKey(runId), spareCheckpointKey(runId)]) {
    const stored = await readOrNull<{ falls: FallEvent[] }>(store, key);
    if (stored) await write(store, key, answered(stored, outcomeOf));
  }
}
