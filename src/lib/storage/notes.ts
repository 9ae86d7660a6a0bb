import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { type DayNote, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/model/day';

import { noteKey } from './keys';
import { erase, readOrNull, write } from './values';

/** Trimmed, and cut between two characters, never within one. */
export function tidied(text: string, maxLength: number): string {
  return [...text.trim().slice(0, 2 * maxLength)].slice(0, maxLength).join('').trimEnd();
}

export async function readNote(store: KeyValueStore, day: number): Promise<DayNote> {
  return (await readOrNull<DayNote>(store, noteKey(day))) ?? { name: '', note: '' };
}

export function writeNote(store: KeyValueStore, day: number, typed: DayNote): Promise<void> {
  const name = tidied(typed.name, MAX_NAME_LENGTH);
  const note = tidied(typed.note, MAX_NOTE_LENGTH);
  return name || note ? write(store, noteKey(day), { name, note }) : erase(store, [noteKey(day)]);
}
