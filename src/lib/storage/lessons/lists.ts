// Pupils and lessons as the screens take them.
import { descending } from 'd3-array';

import { dayOf } from '~/lib/days/totals';
import type { Pupil } from '~/model/pupil';

import type { Pages } from '../catalog/pages';
import { lessonPage, type LessonPage, lessonsOf, type PupilRow, roster } from '../catalog/roster';
import { byStart } from '../catalog/update';
import { readSummary } from '../runs/heads';
import type { Held } from '../runs/held';
import { usable } from '../spared';
import type { Lesson, ListedPupil, PupilFile } from '../types';
import { readEach } from '../values';
import { readLearner } from './learners';
import { readPupil } from './pupils';
import { findSession } from './sessions';

/** Without a value of their own, a pupil has the label of a session of format 1, or no name. */
export async function pupilOf(pages: Pages, id: string): Promise<Pupil> {
  const stored = await readPupil(pages.store, id);
  if (stored) return stored;
  const [first] = (await lessonsOf(pages, id)) ?? [];
  const session = first && usable(await findSession(pages.store, first[0]));
  return { id, name: session?.labelled?.name ?? '', notes: '' };
}

async function lessonFrom(pages: Pages, held: Held, id: string, page: LessonPage, pupil: Pupil) {
  const summaries = await readEach(page.runs, ([runId]) => readSummary(pages.store, runId));
  const runs = held
    .among(summaries.filter(run => run !== null))
    .filter(run => run.sessionId === id)
    .sort(byStart);
  const runIds = runs.filter(run => run.state === 'finished').map(run => run.id);
  const { startedAt, pupilId } = page;
  return { session: { id, startedAt, pupilId, pupilLabel: pupil.name || null, runIds }, runs };
}

export async function readLesson(pages: Pages, held: Held, id: string): Promise<Lesson | null> {
  const page = await lessonPage(pages, id);
  return page && lessonFrom(pages, held, id, page, await pupilOf(pages, page.pupilId));
}

export async function pupilFile(pages: Pages, held: Held, id: string): Promise<PupilFile | null> {
  const rows = await lessonsOf(pages, id);
  if (!rows) return null;
  const pupil = await pupilOf(pages, id);
  const lessons: Lesson[] = [];
  for (const [lessonId] of rows) {
    const page = await lessonPage(pages, lessonId);
    if (page) lessons.push(await lessonFrom(pages, held, lessonId, page, pupil));
  }
  return { pupil, learner: await readLearner(pages, id), lessons };
}

async function rosterWith(pages: Pages, held: Held): Promise<PupilRow[]> {
  const rows = new Map((await roster(pages)).map(row => [row[0], row]));
  for (const run of held.runs()) {
    const page = run.sessionId === null ? null : await lessonPage(pages, run.sessionId);
    const row = page && rows.get(page.pupilId);
    if (!row) continue;
    const [id, lessons, lastT, lastDay] = row;
    const later = (a: number | null, b: number) => Math.max(a ?? b, b);
    rows.set(id, [id, lessons, later(lastT, run.startedAt), later(lastDay, dayOf(run))]);
  }
  return [...rows.values()];
}

export async function listPupils(pages: Pages, held: Held): Promise<ListedPupil[]> {
  const rows = await rosterWith(pages, held);
  const found = await readEach(rows, async ([id, lessonCount, lastT, lastDay]) => ({
    lastT: lastT ?? -Infinity,
    pupil: { ...(await pupilOf(pages, id)), lessonCount, lastDay },
  }));
  const byName = (a: Pupil, b: Pupil) => a.name.localeCompare(b.name) || (a.id < b.id ? -1 : 1);
  return found
    .sort((a, b) => descending(a.lastT, b.lastT) || byName(a.pupil, b.pupil))
    .map(({ pupil }) => pupil);
}
