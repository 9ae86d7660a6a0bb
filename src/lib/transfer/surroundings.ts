import { firstNumberOf } from '~/lib/days/descents';
import type { Archive } from '~/lib/storage/types';
import { ifDamaged } from '~/lib/storage/values';
import type { Run } from '~/model/run';

/** Asks again only for another key, as runs come in time order. */
function keepingLast<Key, T>(read: (key: Key) => Promise<T>): (key: Key) => Promise<T> {
  let last: { key: Key; value: Promise<T> } | undefined;
  return key => (last = last?.key === key ? last : { key, value: read(key) }).value;
}

/** For one export: gives each run's lesson, and the number that the screens give its first descent. */
export function surroundingsIn(archive: Archive) {
  const lessonOf = keepingLast((id: string) => ifDamaged(archive.session(id), null));
  const byDay = { ...archive, day: keepingLast((day: number) => archive.day(day)) };
  return async (run: Run) => ({
    session: run.sessionId === null ? null : ((await lessonOf(run.sessionId))?.session ?? null),
    firstDescent: await firstNumberOf(byDay, run),
  });
}
