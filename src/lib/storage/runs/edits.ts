// Correcting and deleting a run, wherever it is.
import { CorrectionError } from '~/engine/run/correctParts';
import type { Steps } from '~/engine/steps';
import { dayOf } from '~/lib/days/totals';
import { originalOf, type RunRecord } from '~/model/run';

import type { Pages } from '../catalog/pages';
import { withCatalog } from '../catalog/rebuild';
import { noteKey } from '../keys';
import { noteLeaving } from '../lessons/sweep';
import { inSteps } from '../pace';
import { eraseSpared } from '../spared';
import { isRecording, save } from './changes';
import { readHead, recordedOf, summaryOf } from './heads';
import type { Held } from './held';
import type { Reader } from './reader';

/** Stores what `change` makes of a run, in its place. */
export async function amend(
  pages: Pages,
  held: Held,
  reader: Reader,
  id: string,
  change: (record: RunRecord) => Steps<RunRecord>,
): Promise<void> {
  const stored = await reader.record(id);
  const record = await inSteps(pages.store, originalOf(stored), change(stored));
  await held.save(id);
  if (await isRecording(pages, id)) throw new CorrectionError('recording');
  await save(pages, record);
}

/** Removes a run, and the note of a day that it leaves empty. After a kill, a rebuild does that. */
export async function removeRun(pages: Pages, held: Held, id: string): Promise<void> {
  const head = await readHead(pages.store, id);
  // The note of the day that a trim has moved the run from is kept for an undo.
  const runs = [held.get(id)?.run ?? [], head ? [summaryOf(head), recordedOf(head)] : []].flat();
  await held.remove(id);
  if (runs[0]) await noteLeaving(pages, runs[0]);
  for (const day of new Set(runs.map(dayOf))) {
    const { entries } = await withCatalog(pages, () => pages.day(day));
    if (entries.length > 0 || held.runs().some(other => dayOf(other) === day)) continue;
    await eraseSpared(pages.store, noteKey(day));
  }
}
