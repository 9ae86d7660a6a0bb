// Every key of the archive. An id comes last in its key, so that no id from a restored file can be
// read as another key. The settings, the owner's coach and the recorder's duty have keys of their
// own beside these, which the archive only ever clears.

/** The format's number, as plain text. */
export const FORMAT_KEY = 'ski/format';
/** Present while Delete all data is under way. */
export const CLEARING_KEY = 'ski/clearing';
/** The fall alert to bring back after a kill. */
export const ALERT_KEY = 'ski/alert';
/** The piste names, each with its line and a run that has skied it. */
export const NAMES_KEY = 'ski/pistes';

export const HEAD_PREFIX = 'ski/run/';
export const CHECKPOINT_PREFIX = 'ski/checkpoint/';
export const DETAIL_PREFIX = 'ski/detail/';
export const SESSION_PREFIX = 'ski/session/';
export const OPEN_PREFIX = 'ski/open/';
export const PUPIL_PREFIX = 'ski/pupil/';
export const LEARNER_PREFIX = 'ski/learner/';
export const UNTAUGHT_PREFIX = 'ski/untaught/';
export const NOTE_PREFIX = 'ski/note/';
export const CATALOG_PREFIX = 'ski/catalog/';
export const DAY_PREFIX = `${CATALOG_PREFIX}day/`;

/** The copy of a head, a note, a pupil, a learner, the piste names or the alert. */
export const spareKey = (key: string) => key.replace(/^ski\//, 'ski/spare/');
/** The key that a spare copies, and any other key as it is. */
export const withoutSpare = (key: string) => key.replace(/^ski\/spare\//, 'ski/');

/** Each save of a run writes its detail anew. A recording's detail is generation 0. */
export const RECORDING = 0;

/** A saved run's summary, falls, corrections and digest, and where its detail is. */
export const headKey = (id: string) => HEAD_PREFIX + id;
/** `part` is a chunk or a sheet, the `overview` that Run Summary draws, or the descents' `lines`. */
export const detailKey = (id: string, generation: number, part: string) =>
  `${DETAIL_PREFIX}${generation}.${part}/${id}`;
export const chunkKey = (id: string, generation: number, name: string, chunk: number) =>
  detailKey(id, generation, `${name}.${chunk}`);
/** A recording's summary, falls and number of sheets, and the rows that no sheet has yet. */
export const checkpointKey = (id: string) => CHECKPOINT_PREFIX + id;
/** The checkpoint as of its last sheet, fall or answer. */
export const spareCheckpointKey = (id: string) => detailKey(id, RECORDING, 'spare');
/** A local day's name and note. */
export const noteKey = (day: number) => NOTE_PREFIX + day;

/** A lesson's start, and its pupil's id. */
export const sessionKey = (id: string) => SESSION_PREFIX + id;
/** A pupil's name and notes. No other value has them. */
export const pupilKey = (id: string) => PUPIL_PREFIX + id;
/** What the coach knows of a pupil. */
export const learnerKey = (pupilId: string) => LEARNER_PREFIX + pupilId;
// These two are marks, so that ending what they say needs no room.
/** Present while the lesson is open. */
export const openKey = (sessionId: string) => OPEN_PREFIX + sessionId;
/** Present until the pupil has had a run. */
export const untaughtKey = (pupilId: string) => UNTAUGHT_PREFIX + pupilId;

/** The blocks, and the ids of recordings and of unreadable runs. Absent during a change. */
export const ROOT_KEY = `${CATALOG_PREFIX}root`;
/** The totals of each day of a block. */
export const blockKey = (block: number) => `${CATALOG_PREFIX}block/${block}`;
/** A day's runs, what each adds to it, and the ids that count toward its limit. */
export const dayKey = (day: number) => DAY_PREFIX + day;
/** A week's descents that begin in one cell of the map. */
export const pisteKey = (name: string) => `${CATALOG_PREFIX}piste/${name}`;
/** Which of those pages a block has. */
export const cellsKey = (block: number) => `${CATALOG_PREFIX}cells/${block}`;
/** Each pupil's number of lessons, and when they were last taught. */
export const ROSTER_KEY = `${CATALOG_PREFIX}pupils`;
/** A pupil's lessons. */
export const lessonsKey = (pupilId: string) => `${CATALOG_PREFIX}pupil/${pupilId}`;
/** A lesson's runs, and a copy of its session. */
export const lessonKey = (sessionId: string) => `${CATALOG_PREFIX}lesson/${sessionId}`;

/** The run and generation that a detail key belongs to. */
export function ownerOf(key: string): { id: string; generation: number } {
  const rest = key.slice(DETAIL_PREFIX.length);
  return { id: rest.slice(rest.indexOf('/') + 1), generation: parseInt(rest, 10) };
}

export function detailOf(id: string, keys: readonly string[]): string[] {
  return keys.filter(key => key.startsWith(DETAIL_PREFIX) && ownerOf(key).id === id);
}

/** What follows `prefix` in each key that has it, or whose spare has. */
export function namesUnder(prefix: string, keys: readonly string[]): string[] {
  const spared = spareKey(prefix);
  const names = new Set<string>();
  for (const key of keys) {
    if (key.startsWith(prefix)) names.add(key.slice(prefix.length));
    else if (key.startsWith(spared)) names.add(key.slice(spared.length));
  }
  return [...names];
}
