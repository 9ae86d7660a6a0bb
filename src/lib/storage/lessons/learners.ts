// What the coach knows of each pupil.
import type { Learner } from '~/lib/coaching/learner';

import type { Pages } from '../catalog/pages';
import { withCatalog } from '../catalog/rebuild';
import { lessonPage, lessonsOf } from '../catalog/roster';
import { learnerKey } from '../keys';
import { readSpared, readSparedToChange, writeSpared } from '../spared';

export const readLearner = ({ store }: Pages, pupilId: string) =>
  readSpared<Learner>(store, learnerKey(pupilId));

/** Outside a query, which would take a learner that cannot be read for a damaged page. */
export async function learnerOf(pages: Pages, sessionId: string) {
  const page = await withCatalog(pages, () => lessonPage(pages, sessionId));
  if (!page) return null;
  const { pupilId } = page;
  return { pupilId, learner: await readSparedToChange<Learner>(pages.store, learnerKey(pupilId)) };
}

export async function saveLearner(pages: Pages, pupilId: string, learner: Learner): Promise<void> {
  if (await lessonsOf(pages, pupilId)) await writeSpared(pages.store, learnerKey(pupilId), learner);
}
