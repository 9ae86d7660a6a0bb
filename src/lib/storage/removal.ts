import { dayOf } from '~/lib/days/totals';

import type { Pages } from './catalog/pages';
import { withCatalog } from './catalog/rebuild';
import { readHead, recordedOf, summaryOf } from './heads';
import type { Held } from './held';
import { noteKey } from './keys';
import { eraseSpared } from './spared';
import { noteLeaving } from './sweep';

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
