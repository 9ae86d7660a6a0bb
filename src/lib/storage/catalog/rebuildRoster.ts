import { group } from 'd3-array';

import type { Run } from '~/model/run';

import {
  LEARNER_PREFIX,
  lessonKey,
  lessonsKey,
  namesUnder,
  PUPIL_PREFIX,
  ROOT_KEY,
  SESSION_PREFIX,
  UNTAUGHT_PREFIX,
} from '../keys';
import { convertSession, findSession } from '../lessons/sessions';
import { usable } from '../spared';
import { ifDamaged, readEach } from '../values';
import type { Pages } from './pages';
import {
  isBare,
  type LessonPage,
  lessonRowOf,
  lessonRunOf,
  pupilRowOf,
  setRoster,
  standIn,
} from './roster';
import { oldestFirst } from './rows';

/** That of format 1 is a plain list. */
async function pageBefore(old: Pages, id: string): Promise<LessonPage | null> {
  const page = await ifDamaged(old.get<LessonPage | unknown[]>(lessonKey(id)), null);
  return Array.isArray(page) ? null : page;
}

/** Makes the pages for lessons anew in `fresh`, and converts the sessions of format 1. */
export async function rebuildRoster(
  old: Pages,
  fresh: Pages,
  keys: readonly string[],
  runs: readonly Run[],
): Promise<void> {
  const root = await fresh.root();
  const byLesson = group(runs, run => run.sessionId);
  const ids = [...new Set([...namesUnder(SESSION_PREFIX, keys), ...byLesson.keys()])];
  const lessons = await readEach(
    ids.filter(id => id !== null),
    async id => {
      const found = await findSession(old.store, id);
      const stored = usable(found);
      const before = !stored || root.damaged.length > 0 ? await pageBefore(old, id) : null;
      // Only the old page knows whose a damaged run is.
      const unread = before?.runs.filter(([runId]) => root.damaged.includes(runId)) ?? [];
      const runs = [...(byLesson.get(id) ?? []).map(lessonRunOf), ...unread].sort(oldestFirst);
      const { pupilId, startedAt } = stored ?? before ?? standIn(id, runs);
      const lost = found === 'damaged' && !before;
      return { id, stored, lost, page: { pupilId, startedAt, runs } };
    },
  );
  for (const { id, stored, page } of lessons) {
    fresh.set(lessonKey(id), page);
    // Without room it is read as it is.
    if (stored) await convertSession(old.store, stored).catch(() => {});
  }

  const byPupil = group(lessons, ({ page }) => page.pupilId);
  const untaught = new Set(namesUnder(UNTAUGHT_PREFIX, keys));
  const named = [PUPIL_PREFIX, LEARNER_PREFIX].flatMap(prefix => namesUnder(prefix, keys));
  const pupils = [...new Set([...named, ...byPupil.keys()])].map(id => {
    const rows = (byPupil.get(id) ?? []).map(lesson => lessonRowOf(lesson.id, lesson.page));
    return { id, rows: rows.sort(oldestFirst) };
  });
  for (const { id, rows } of pupils) fresh.set(lessonsKey(id), rows);

  // What cannot be read may be all that a pupil has.
  const knowsAll = root.damaged.length === 0 && !lessons.some(({ lost }) => lost);
  const unswept = pupils
    .filter(({ id, rows }) => knowsAll && (rows.some(isBare) || untaught.has(id) || !rows[0]))
    .map(({ id }) => id);
  fresh.set(ROOT_KEY, { ...root, pupils: 0, unswept });
  if (pupils.length === 0) return;
  await setRoster(
    fresh,
    pupils.map(({ id, rows }) => pupilRowOf(id, rows)),
  );
}
