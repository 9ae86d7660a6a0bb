// A pupil's name and notes.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/model/day';
import type { Pupil } from '~/model/pupil';

import { tidied } from '../days/notes';
import { pupilKey } from '../keys';
import { findSpared, readSpared, writeSpared } from '../spared';

export const readPupil = (store: KeyValueStore, id: string) =>
  readSpared<Pupil>(store, pupilKey(id));

export function writePupil(store: KeyValueStore, { id, name, notes }: Pupil): Promise<void> {
  const pupil = { id, name: tidied(name, MAX_NAME_LENGTH), notes: tidied(notes, MAX_NOTE_LENGTH) };
  return writeSpared(store, pupilKey(id), pupil);
}

/** Leaves one who is stored, be it damaged. */
export async function addPupil(store: KeyValueStore, pupil: Pupil): Promise<void> {
  if (!(await findSpared(store, pupilKey(pupil.id)))) await writePupil(store, pupil);
}
