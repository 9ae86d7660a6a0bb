// An id comes last in its key, so that no id from a restored file can be read as another key.

export const FORMAT_KEY = 'ski/format';
export const CLEARING_KEY = 'ski/clearing';
export const ALERT_KEY = 'ski/alert';
export const NAMES_KEY = 'ski/pistes';
export const SPARE_NAMES_KEY = 'ski/pistes.spare';

export const HEAD_PREFIX = 'ski/run/';
export const SPARE_PREFIX = 'ski/spare/';
export const CHECKPOINT_PREFIX = 'ski/checkpoint/';
export const DETAIL_PREFIX = 'ski/detail/';
export const SESSION_PREFIX = 'ski/session/';
export const OPEN_PREFIX = 'ski/open/';
export const PUPIL_PREFIX = 'ski/pupil/';
export const LEARNER_PREFIX = 'ski/learner/';
export const UNTAUGHT_PREFIX = 'ski/untaught/';
export const NOTE_PREFIX = 'ski/note/';

export const CATALOG_PREFIX = 'ski/catalog/';
export const ROOT_KEY = `${CATALOG_PREFIX}root`;
export const ROSTER_KEY = `${CATALOG_PREFIX}pupils`;
export const DAY_PREFIX = `${CATALOG_PREFIX}day/`;

/** Each save of a run writes its detail anew. A recording's detail is generation 0. */
export const RECORDING = 0;

export const headKey = (id: string) => HEAD_PREFIX + id;
export const spareHeadKey = (id: string) => SPARE_PREFIX + id;
export const checkpointKey = (id: string) => CHECKPOINT_PREFIX + id;
export const sessionKey = (id: string) => SESSION_PREFIX + id;
export const pupilKey = (id: string) => PUPIL_PREFIX + id;
export const learnerKey = (pupilId: string) => LEARNER_PREFIX + pupilId;
// These two are marks, so that ending what they say needs no room.
export const openKey = (sessionId: string) => OPEN_PREFIX + sessionId;
export const untaughtKey = (pupilId: string) => UNTAUGHT_PREFIX + pupilId;
export const noteKey = (day: number) => NOTE_PREFIX + day;
export const detailKey = (id: string, generation: number, part: string) =>
  `${DETAIL_PREFIX}${generation}.${part}/${id}`;
export const chunkKey = (id: string, generation: number, name: string, chunk: number) =>
  detailKey(id, generation, `${name}.${chunk}`);
export const spareCheckpointKey = (id: string) => detailKey(id, RECORDING, 'spare');

export const blockKey = (block: number) => `${CATALOG_PREFIX}block/${block}`;
export const dayKey = (day: number) => DAY_PREFIX + day;
export const cellsKey = (block: number) => `${CATALOG_PREFIX}cells/${block}`;
export const pisteKey = (name: string) => `${CATALOG_PREFIX}piste/${name}`;
export const lessonsKey = (pupilId: string) => `${CATALOG_PREFIX}pupil/${pupilId}`;
export const lessonKey = (sessionId: string) => `${CATALOG_PREFIX}lesson/${sessionId}`;

/** The run and generation that a detail key belongs to. */
export function ownerOf(key: string): { id: string; generation: number } {
  const rest = key.slice(DETAIL_PREFIX.length);
  return { id: rest.slice(rest.indexOf('/') + 1), generation: parseInt(rest, 10) };
}

export function detailOf(id: string, keys: readonly string[]): string[] {
  return keys.filter(key => key.startsWith(DETAIL_PREFIX) && ownerOf(key).id === id);
}

/** What follows `prefix` in each key that has it. */
export function namesUnder(prefix: string, keys: readonly string[]): string[] {
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}
