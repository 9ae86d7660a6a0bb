// Removes each closed lesson that has no run, and each pupil who is left without a lesson. It only
// erases, so it needs no room. After a kill, a rebuild finds what it had left to do.
import type { Run } from '~/model/run';

import type { Pages } from '../catalog/pages';
import { withCatalog } from '../catalog/rebuild';
import {
  isBare,
  lessonPage,
  lessonsOf,
  setLesson,
  setLessons,
  setUnswept,
} from '../catalog/roster';
import { learnerKey, openKey, pupilKey, sessionKey, untaughtKey } from '../keys';
import { checkpointedRun } from '../recording/journal';
import { findHead, isPinned } from '../runs/heads';
import type { Held } from '../runs/held';
import { eraseSpared } from '../spared';
import { erase, exists, readEach } from '../values';
import { isOpen } from './sessions';

/** The lessons of runs that the catalog does not have yet. */
async function awaitedLessons(pages: Pages, held: Held): Promise<Set<string | null>> {
  const { store } = pages;
  const recordings = await readEach((await pages.root()).recording, async id =>
    isPinned(await findHead(store, id)) ? null : checkpointedRun(store, id),
  );
  return new Set([...held.runs(), ...recordings].map(run => run?.sessionId ?? null));
}

async function dropLesson(pages: Pages, id: string): Promise<void> {
  // So that a missing page is noticed.
  await lessonPage(pages, id);
  await setLesson(pages, id, null);
  await erase(pages.store, [openKey(id), sessionKey(id)]);
}

/** With any lessons that are left. */
export async function dropPupil(pages: Pages, id: string): Promise<void> {
  await pages.beginChange();
  await erase(pages.store, [untaughtKey(id)]);
  for (const [lessonId] of (await lessonsOf(pages, id)) ?? []) await dropLesson(pages, lessonId);
  await eraseSpared(pages.store, learnerKey(id));
  await eraseSpared(pages.store, pupilKey(id));
  await setLessons(pages, id, null);
  await setUnswept(pages, id, false);
}

async function sweepPupil(pages: Pages, id: string, awaited: Set<string | null>): Promise<void> {
  const { store } = pages;
  const lessons = (await lessonsOf(pages, id)) ?? [];
  const closed: string[] = [];
  for (const [lessonId] of lessons.filter(isBare)) {
    if (!(await isOpen(store, lessonId))) closed.push(lessonId);
  }
  if (closed.some(lessonId => awaited.has(lessonId))) return;

  await pages.beginChange();
  for (const lessonId of closed) await dropLesson(pages, lessonId);
  const untaught = await exists(store, untaughtKey(id));
  if (!untaught && closed.length === lessons.length) return dropPupil(pages, id);
  if (untaught && !lessons.every(isBare)) await erase(store, [untaughtKey(id)]);
  await setUnswept(pages, id, false);
}

/** What fails, or has to wait for a run, is tried again by the next. */
export function sweep(pages: Pages, held: Held): Promise<void> {
  return withCatalog(pages, async () => {
    const { unswept = [] } = await pages.root();
    if (unswept.length === 0) return;
    const awaited = await awaitedLessons(pages, held);
    for (const id of unswept) await sweepPupil(pages, id, awaited);
  }).catch(() => {});
}

/** For a run that leaves its lesson, which the catalog may never have known it to be in. */
export function noteLeaving(pages: Pages, { sessionId }: Run): Promise<void> {
  return withCatalog(pages, async () => {
    const page = sessionId === null ? null : await lessonPage(pages, sessionId);
    if (!page) return;
    await pages.beginChange();
    await erase(pages.store, [untaughtKey(page.pupilId)]);
    await setUnswept(pages, page.pupilId, true);
  });
}
