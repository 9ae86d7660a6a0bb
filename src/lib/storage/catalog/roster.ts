// The catalog's pages for lessons: the roster of pupils, each pupil's lessons, each lesson's runs.
import { greatest } from 'd3-array';

import { dayOf } from '~/lib/days/totals';
import { pupilOfLabel } from '~/model/pupil';
import type { Run } from '~/model/run';

import { DamagedRecordError } from '../errors';
import { lessonKey, lessonsKey, ROOT_KEY, ROSTER_KEY, sessionKey } from '../keys';
import { exists } from '../values';
import type { Pages } from './pages';
import { replaced } from './rows';

export type LessonRun = [id: string, startedAt: number, day: number];

/** It repeats the stored session, and stands in for one that cannot be read. */
export interface LessonPage {
  pupilId: string;
  startedAt: number;
  /** Every stored one, oldest first. */
  runs: LessonRun[];
}

/** The last two are of its last run. Without one they are its own start, and `null`. */
export type LessonRow = [id: string, startedAt: number, lastT: number, lastDay: number | null];
export type PupilRow = [id: string, lessons: number, lastT: number | null, lastDay: number | null];

export const lessonRunOf = (run: Run): LessonRun => [run.id, run.startedAt, dayOf(run)];
export const isBare = (row: LessonRow) => row[3] === null;

/** For runs whose session is lost, so that each run is somebody's. */
export function standIn(id: string, runs: LessonRun[]): LessonPage {
  return { pupilId: pupilOfLabel(id, null).id, startedAt: runs[0]?.[1] ?? 0, runs };
}

export function lessonRowOf(id: string, { startedAt, runs }: LessonPage): LessonRow {
  const [, lastT = startedAt, lastDay = null] = runs.at(-1) ?? [];
  return [id, startedAt, lastT, lastDay];
}

export function pupilRowOf(id: string, lessons: readonly LessonRow[]): PupilRow {
  const last = (rows: readonly LessonRow[]) => greatest(rows, row => row[2]);
  const skied = lessons.filter(row => !isBare(row));
  return [id, lessons.length, last(lessons)?.[2] ?? null, last(skied)?.[3] ?? null];
}

/** A catalog of format 1 knows no pupils, and is rebuilt when they are first needed. */
async function pupilCount(pages: Pages): Promise<number> {
  const { pupils } = await pages.root();
  if (pupils === undefined) throw new DamagedRecordError(ROSTER_KEY);
  return pupils;
}

/** In no order. */
export async function roster(pages: Pages): Promise<PupilRow[]> {
  const count = await pupilCount(pages);
  return pages.getListed<PupilRow[]>(ROSTER_KEY, async () => count > 0, []);
}

/** Oldest first, or `null` when there is no such pupil. */
export function lessonsOf(pages: Pages, pupilId: string): Promise<LessonRow[] | null> {
  const listed = async () => (await roster(pages)).some(([id]) => id === pupilId);
  return pages.getListed<LessonRow[] | null>(lessonsKey(pupilId), listed, null);
}

export async function lessonPage(pages: Pages, id: string): Promise<LessonPage | null> {
  await pupilCount(pages);
  const listed = () => exists(pages.store, sessionKey(id));
  return pages.getListed<LessonPage | null>(lessonKey(id), listed, null);
}

export async function setRoster(pages: Pages, rows: PupilRow[]): Promise<void> {
  pages.set(ROSTER_KEY, rows.length > 0 ? rows : null);
  pages.set(ROOT_KEY, { ...(await pages.root()), pupils: rows.length });
}

/** `null` takes the pupil out. */
export async function setLessons(pages: Pages, pupilId: string, lessons: LessonRow[] | null) {
  const others = (await roster(pages)).filter(([id]) => id !== pupilId);
  pages.set(lessonsKey(pupilId), lessons);
  await setRoster(pages, lessons ? [...others, pupilRowOf(pupilId, lessons)] : others);
}

/** Asks the next sweep to look at a pupil, or says that it has. */
export async function setUnswept(pages: Pages, pupilId: string, on: boolean): Promise<void> {
  const root = await pages.root();
  const others = (root.unswept ?? []).filter(id => id !== pupilId);
  pages.set(ROOT_KEY, { ...root, unswept: on ? [...others, pupilId] : others });
}

/** Sets a lesson, and with it its row among its pupil's and theirs in the roster. */
export async function setLesson(pages: Pages, id: string, page: LessonPage | null): Promise<void> {
  const before = await pages.get<LessonPage>(lessonKey(id));
  const setRow = async (pupilId: string, row: LessonRow | null) =>
    setLessons(pages, pupilId, replaced((await lessonsOf(pages, pupilId)) ?? [], id, row));
  if (before && before.pupilId !== page?.pupilId) {
    await setRow(before.pupilId, null);
    await setUnswept(pages, before.pupilId, true);
  }
  if (page) await setRow(page.pupilId, lessonRowOf(id, page));
  pages.set(lessonKey(id), page);
}

/** Puts a run into its lesson, if it has one, or takes it out. */
export async function setMember(pages: Pages, run: Run, member: boolean): Promise<void> {
  const id = run.sessionId;
  if (id === null) return;
  const page = (await lessonPage(pages, id)) ?? standIn(id, [lessonRunOf(run)]);
  const runs = replaced(page.runs, run.id, member ? lessonRunOf(run) : null);
  await setLesson(pages, id, { ...page, runs });
  await setUnswept(pages, page.pupilId, true);
}
