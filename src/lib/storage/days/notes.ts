import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { type DayNote, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/model/day';

import { noteKey } from '../keys';
import { eraseSpared, readSpared, readSparedToChange, writeSpared } from '../spared';
import { ifDamaged } from '../values';

const NO_NOTE: DayNote = { name: '', note: '' };

/** Trimmed, and cut between two characters, never within one. */
export function tidied(text: string, maxLength: number): string {
  return [...text.trim().slice(0, 2 * maxLength)].slice(0, maxLength).join('').trimEnd();
}

export async function readNote(store: KeyValueStore, day: number): Promise<DayNote> {
  return (await readSpared<DayNote>(store, noteKey(day))) ?? NO_NOTE;
}

export function writeNote(store: KeyValueStore, day: number, typed: DayNote): Promise<void> {
  const name = tidied(typed.name, MAX_NAME_LENGTH);
  const note = tidied(typed.note, MAX_NOTE_LENGTH);
  const key = noteKey(day);
  return name || note ? writeSpared(store, key, { name, note }) : eraseSpared(store, key);
}

/** Fills in what is empty. One that cannot be read now is left. */
export async function restoreNote(store: KeyValueStore, day: number, backup: DayNote) {
  const stored = await ifDamaged(readSparedToChange<DayNote>(store, noteKey(day)), 'unread');
  if (stored === 'unread') return;
  const own = stored ?? NO_NOTE;
  const [name, note] = [own.name || backup.name, own.note || backup.note];
  if (name !== own.name || note !== own.note) await writeNote(store, day, { name, note });
}
