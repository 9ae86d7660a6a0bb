import { v5 as nameUuid } from 'uuid';

/** Someone whom the owner teaches. Either text may be empty. */
export interface Pupil {
  id: string;
  name: string;
  notes: string;
}

/** Stored ids follow from it, so it never changes. */
const NAMESPACE = '0b6f3c52-7d1e-4a89-9c35-e2a4f8d07b61';

/**
 * The pupil of a lesson that names none, as in release 1.0. Lessons with the same label share one,
 * and a lesson without a label has one to itself.
 */
export function pupilOfLabel(sessionId: string, label: string | null): Pupil {
  const name = label?.trim() ?? '';
  const bytes = new TextEncoder().encode(name ? `label ${name}` : `lesson ${sessionId}`);
  return { id: nameUuid(bytes, NAMESPACE), name, notes: '' };
}
