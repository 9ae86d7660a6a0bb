import { HOUR_MS } from '~/util/time';

import { makeRecord, MORNING } from './storedRuns';

/** Ids and texts begin with `#`, which no other stored value has, so that they can be searched for. */
export const pupilNamed = (name, notes = '') => ({ id: `#id-${name}`, name: `#${name}`, notes });

export const runAt = (id, hours, sessionId = null, changes = {}) =>
  makeRecord(id, 30, { startedAt: MORNING + hours * HOUR_MS, sessionId, ...changes });

/** Stores the pupil, and opens a lesson of theirs. */
export async function begin(archive, id, pupil, hours = 0) {
  await archive.savePupil(pupil);
  await archive.beginSession({ id, startedAt: MORNING + hours * HOUR_MS, pupilId: pupil.id });
}

/** A whole lesson, whose runs are `ID0`, `ID1` and so on. */
export async function teach(archive, id, pupil, hours, runs = 1) {
  await begin(archive, id, pupil, hours);
  for (let i = 0; i < runs; i++) await archive.save(runAt(id + i, hours + i / 10, id));
  await archive.endSession(id);
}

/** The keys that have `text` in them or in their value. */
export const tracesOf = (values, text) =>
  [...values].filter(entry => entry.join().includes(text)).map(([key]) => key);

/** The run ids of each lesson, by the pupil's name. */
export async function register(archive) {
  const found = {};
  for (const { id, name } of await archive.pupils()) {
    const { lessons } = await archive.pupil(id);
    found[name] = lessons.map(({ runs }) => runs.map(run => run.id));
  }
  return found;
}
