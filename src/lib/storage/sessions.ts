// A stored session, in either format.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { type Pupil, pupilOfLabel } from '~/model/pupil';

import { sessionKey } from './keys';
import { addPupil } from './pupils';
import { find, type Found } from './spared';
import type { LessonStart } from './types';
import { write } from './values';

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

/** Moves the label of a session of format 1 to its pupil. */
export async function convertSession(store: KeyValueStore, session: StoredSession): Promise<void> {
  const { labelled } = session;
  if (!labelled) return;
  await addPupil(store, labelled);
  await writeSession(store, session);
}
