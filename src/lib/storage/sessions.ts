// A stored session, in either format.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { type Pupil, pupilOfLabel } from '~/model/pupil';

import { pupilKey, sessionKey } from './keys';
import { writePupil } from './pupils';
import type { LessonStart } from './types';
import { exists, ifDamaged, read, write } from './values';

type FirstReleaseSession = Omit<LessonStart, 'pupilId'> & { pupilLabel: string | null };

/** One of format 1 has `labelled`: its pupil, who may have no value of their own yet. */
type FoundSession = LessonStart & { labelled?: Pupil };

export async function findSession(
  store: KeyValueStore,
  id: string,
): Promise<FoundSession | null | 'damaged'> {
  const reading = read<LessonStart | FirstReleaseSession>(store, sessionKey(id));
  const stored = await ifDamaged(reading, 'damaged');
  if (!stored || stored === 'damaged' || 'pupilId' in stored) return stored;
  const labelled = pupilOfLabel(id, stored.pupilLabel);
  return { id, startedAt: stored.startedAt, pupilId: labelled.id, labelled };
}

export function writeSession(store: KeyValueStore, { id, startedAt, pupilId }: LessonStart) {
  return write(store, sessionKey(id), { id, startedAt, pupilId });
}

/** Moves the label of a session of format 1 to its pupil. */
export async function convertSession(store: KeyValueStore, session: FoundSession): Promise<void> {
  const { labelled } = session;
  if (!labelled) return;
  if (!(await exists(store, pupilKey(labelled.id)))) await writePupil(store, labelled);
  await writeSession(store, session);
}
