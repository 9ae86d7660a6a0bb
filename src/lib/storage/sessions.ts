import type { Run } from '~/model/run';
import type { Session } from '~/model/session';

import type { Pages } from './catalog/pages';
import { withCatalog } from './catalog/rebuild';
import { byStart, lessonOf } from './catalog/update';
import { readSummary } from './heads';
import type { Held } from './held';
import { lessonKey, sessionKey } from './keys';
import { ifDamaged, read, readEach, write } from './values';

type StoredSession = Omit<Session, 'runIds'>;

export async function saveSession(
  pages: Pages,
  { id, startedAt, pupilLabel }: StoredSession,
): Promise<void> {
  await withCatalog(pages, async () => {
    await pages.beginChange();
    pages.set(lessonKey(id), await pages.lesson(id));
  });
  await write(pages.store, sessionKey(id), { id, startedAt, pupilLabel });
}

export async function readSession(
  pages: Pages,
  held: Held,
  id: string,
): Promise<{ session: Session; runs: Run[] } | null> {
  const stored = await ifDamaged(read<StoredSession>(pages.store, sessionKey(id)), 'damaged');
  if (!stored) return null;
  const entries = await withCatalog(pages, () => pages.lesson(id));
  const summaries = await readEach(entries, ([runId]) => readSummary(pages.store, runId));
  const runs = held
    .among(summaries.filter(run => run !== null))
    .filter(run => lessonOf(run) === id)
    .sort(byStart);
  // A damaged session costs its label, not its runs.
  const session =
    stored === 'damaged'
      ? runs[0] && { id, startedAt: runs[0].startedAt, pupilLabel: null }
      : stored;
  return session ? { session: { ...session, runIds: runs.map(run => run.id) }, runs } : null;
}
