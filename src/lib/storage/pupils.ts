// A pupil's name and notes.
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/model/day';
import type { Pupil } from '~/model/pupil';

import { pupilKey } from './keys';
import { tidied } from './notes';
import { readOrNull, write } from './values';

export const readPupil = (store: KeyValueStore, id: string) =>
  readOrNull<Pupil>(store, pupilKey(id));

export function writePupil(store: KeyValueStore, { id, name, notes }: Pupil): Promise<void> {
  const pupil = { id, name: tidied(name, MAX_NAME_LENGTH), notes: tidied(notes, MAX_NOTE_LENGTH) };
  return write(store, pupilKey(id), pupil);
}
