// A run's lesson and pupil, on their way into and out of a backup. What the phone has wins.
import type { Labels } from '~/formats/labels';
import { type Pupil, pupilOfLabel } from '~/model/pupil';
import type { Run, RunRecord } from '~/model/run';
import type { BackedUpSession } from '~/model/session';

import type { Pages } from '../catalog/pages';
import { withCatalog } from '../catalog/rebuild';
import { lessonPage, lessonsOf, setUnswept } from '../catalog/roster';
import { learnerKey, pupilKey } from '../keys';
import { save } from '../runs/changes';
import { readSparedToChange, usable } from '../spared';
import { ifDamaged } from '../values';
import { addLesson } from './changes';
import { readLearner, saveLearner } from './learners';
import { pupilOf } from './lists';
import { addPupil, writePupil } from './pupils';
import { findSession } from './sessions';

export async function pupilLabelsOf(pages: Pages, run: Run): Promise<Pick<Labels, 'pupil'>> {
  const page = run.sessionId === null ? null : await lessonPage(pages, run.sessionId);
  if (!page) return {};
  const learner = await readLearner(pages, page.pupilId);
  return { pupil: { ...(await pupilOf(pages, page.pupilId)), learner } };
}

const pupilIn = ({ id, pupilId, pupilLabel }: BackedUpSession): Pupil => {
  const labelled = pupilOfLabel(id, pupilLabel);
  return { ...labelled, id: pupilId ?? labelled.id };
};

export async function saveSession(pages: Pages, session: BackedUpSession): Promise<void> {
  const { store } = pages;
  const { id, startedAt } = session;
  if (usable(await findSession(store, id))) return;
  const pupil = pupilIn(session);
  await pages.beginChange();
  await addPupil(store, pupil);
  await addLesson(pages, { id, startedAt, pupilId: pupil.id });
}

/** The session comes first, so that no run is without it. A sweep takes it back if the run fails. */
export async function saveInSession(pages: Pages, record: RunRecord, session: BackedUpSession) {
  await withCatalog(pages, async () => {
    await pages.beginChange();
    await setUnswept(pages, pupilIn(session).id, true);
    await saveSession(pages, session);
  });
  await save(pages, record);
}

/** Brings nobody back who has no lesson here, and replaces no value that cannot be read now. */
export async function restorePupil(pages: Pages, backup: NonNullable<Labels['pupil']>) {
  const { store } = pages;
  const { id, learner } = backup;
  if (!(await lessonsOf(pages, id))) return;
  const own = await ifDamaged(readSparedToChange<Pupil>(store, pupilKey(id)), 'unread');
  if (own !== 'unread') {
    const [name, notes] = [own?.name || backup.name, own?.notes || backup.notes];
    if (name !== own?.name || notes !== own.notes) await writePupil(store, { id, name, notes });
  }
  const learned = await ifDamaged(readSparedToChange(store, learnerKey(id)), 'unread');
  if (learner && !learned) await saveLearner(pages, id, learner);
}
