// A stored session, in either format.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { readPlainSettings } from '~/lib/settingsFile';
import { type Pupil, pupilOfLabel } from '~/model/pupil';

import { openKey, sessionKey } from '../keys';
import { find, type Found, usable } from '../spared';
import type { LessonStart } from '../types';
import { exists, write } from '../values';
import { addPupil } from './pupils';

type FirstReleaseSession = Omit<LessonStart, 'pupilId'> & { pupilLabel: string | null };

/** One of format 1 has `labelled`: its pupil, who may have no value of their own yet. */
type StoredSession = LessonStart & { labelled?: Pupil };

export async function findSession(store: KeyValueStore, id: string): Promise<Found<StoredSession>> {
  const stored = await find<LessonStart | FirstReleaseSession>(store, sessionKey(id));
  if (!stored || stored === 'damaged' || 'pupilId' in stored) return stored;
  const labelled = pupilOfLabel(id, stored.pupilLabel);
  return { id, startedAt: stored.startedAt, pupilId: labelled.id, labelled };
}

export function writeSession(store: KeyValueStore, { id, startedAt, pupilId }: LessonStart) {
  return write(store, sessionKey(id), { id, startedAt, pupilId });
}

/** Format 1 has no mark for it. */
const isOpenBySettings = async (store: KeyValueStore, id: string) =>
  (await readPlainSettings(store)).openSessionId === id;

export async function isOpen(store: KeyValueStore, id: string): Promise<boolean> {
  if (await exists(store, openKey(id))) return true;
  return Boolean(usable(await findSession(store, id))?.labelled) && isOpenBySettings(store, id);
}

/** Moves the label of a session of format 1 to its pupil. */
export async function convertSession(store: KeyValueStore, session: StoredSession): Promise<void> {
  const { id, labelled } = session;
  if (!labelled) return;
  if (await isOpenBySettings(store, id)) await write(store, openKey(id), true);
  await addPupil(store, labelled);
  await writeSession(store, session);
}
