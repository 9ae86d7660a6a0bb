// What a launch does about the recordings that a kill cut off.
import { isKept, type Run } from '~/model/run';

import type { Pages } from '../catalog/pages';
import { dropCheckpoint, reportDamaged, rootOf } from '../runs/changes';
import { findHead, isPinned } from '../runs/heads';
import type { Held } from '../runs/held';
import { usable } from '../spared';
import { readCheckpoint } from './checkpoints';

/** What finds no room now is done again: by `Held` for a run, and else at the next launch. */
const ifPossible = (change: Promise<void>) => change.catch(() => {});

/** Ends each run left recording, but for those in `live`. None that is damaged is ever dropped. */
export async function recover(pages: Pages, held: Held, live: readonly string[]): Promise<Run[]> {
  const cutOff: Run[] = [];
  for (const id of (await rootOf(pages)).recording) {
    if (live.includes(id) || held.get(id)) continue;
    const head = await findHead(pages.store, id);
    if (isPinned(head)) continue;
    const saved = usable(head);
    const record = await readCheckpoint(pages.store, id, saved?.generation ?? 0);
    const damaged = record === 'damaged' || record?.holes !== undefined;
    // Part of a recording does not replace the whole of an earlier save.
    if (damaged && saved) continue;
    if (record === 'damaged' || (record?.holes && !isKept(record.run))) {
      await ifPossible(reportDamaged(pages, id));
      continue;
    }
    if (record) cutOff.push(record.run);
    if (record && isKept(record.run)) held.add(record);
    await ifPossible(held.get(id) ? held.save(id) : dropCheckpoint(pages, id));
  }
  return cutOff;
}
