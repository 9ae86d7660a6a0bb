// Each change to a pupil or a lesson. All may be done twice, as they are when they meet a damaged page.
import type { Pupil } from '~/model/pupil';

import type { Pages } from '../catalog/pages';
import {
  lessonPage,
  type LessonRow,
  lessonsOf,
  setLesson,
  setLessons,
  setUnswept,
} from '../catalog/roster';
import { DamagedRecordError } from '../errors';
import { openKey, pupilKey, untaughtKey } from '../keys';
import type { Held } from '../runs/held';
import { usable } from '../spared';
import type { LessonStart } from '../types';
import { erase, write } from '../values';
import { pupilOf } from './lists';
import { addPupil, readPupil, writePupil } from './pupils';
import { convertSession, findSession, writeSession } from './sessions';

/** Rejects when there is no such pupil. */
export async function lessonsOfKnown(pages: Pages, pupilId: string): Promise<LessonRow[]> {
  const lessons = await lessonsOf(pages, pupilId);
  if (!lessons) throw new DamagedRecordError(pupilKey(pupilId));
  return lessons;
}

/** Writes a value that means nothing without what `rest` writes, and takes it back if that fails. */
async function withMark({ store }: Pages, key: string, rest: () => Promise<void>): Promise<void> {
  try {
    await write(store, key, true);
    await rest();
  } catch (error) {
    await erase(store, [key]);
    throw error;
  }
}

export async function savePupil(pages: Pages, pupil: Pupil): Promise<void> {
  const { store } = pages;
  const lessons = await lessonsOf(pages, pupil.id);
  if (!lessons) {
    await pages.beginChange();
    await withMark(pages, untaughtKey(pupil.id), () => writePupil(store, pupil));
    return setLessons(pages, pupil.id, []);
  }
  // So that no former name stays behind as a label.
  for (const [id] of lessons) {
    const session = usable(await findSession(store, id));
    if (session) await convertSession(store, session);
  }
  await writePupil(store, pupil);
}

/** It is closed, unless it has been marked as open. */
export async function addLesson(pages: Pages, start: LessonStart): Promise<void> {
  const { id, startedAt, pupilId } = start;
  const runs = (await lessonPage(pages, id))?.runs ?? [];
  await pages.beginChange();
  // The name may be the label of another session, of format 1, which this one may outlast.
  await addPupil(pages.store, await pupilOf(pages, pupilId));
  await writeSession(pages.store, start);
  await setLesson(pages, id, { pupilId, startedAt, runs });
}

export async function beginSession(pages: Pages, start: LessonStart): Promise<void> {
  await lessonsOfKnown(pages, start.pupilId);
  await pages.beginChange();
  await withMark(pages, openKey(start.id), () => addLesson(pages, start));
}

export async function endSession(pages: Pages, id: string): Promise<void> {
  const { store } = pages;
  const page = await lessonPage(pages, id);
  if (!page) return;
  const { pupilId } = page;
  const keepsPlace = (await readPupil(store, pupilId))?.notes !== '';
  await pages.beginChange();
  await erase(store, [...(keepsPlace ? [] : [untaughtKey(pupilId)]), openKey(id)]);
  await setUnswept(pages, pupilId, true);
}

/** Stored, damaged and held ones. */
export async function runIdsOf(pages: Pages, held: Held, pupilId: string): Promise<string[]> {
  const ids: string[] = [];
  for (const [lessonId] of (await lessonsOf(pages, pupilId)) ?? []) {
    const stored = (await lessonPage(pages, lessonId))?.runs.map(([id]) => id) ?? [];
    const unsaved = held.runs().filter(run => run.sessionId === lessonId);
    ids.push(...stored.filter(id => !held.get(id)), ...unsaved.map(({ id }) => id));
  }
  return ids;
}
