import { exportRun } from '../../src/formats/export';
import { replay } from '../../src/lib/replay/replay';
import { createArchive } from '../../src/lib/storage/archive';
import { createMemoryStore } from '../../src/lib/storage/memoryStore';
import { SCENARIOS } from '../../src/sim/scenarios';
import { simulate } from '../../src/sim/simulate';

export const DRIVE = { kind: 'drive', seconds: 300, speedMs: 25, riseM: -100 };

/**
 * The first run of a scenario, or of a list of acts, as the real recorder records it: started at
 * `time`, with fields of the run changed.
 */
export async function recorded(played, time, changes = {}) {
  const samples = Array.isArray(played)
    ? simulate({ acts: played, startT: time })
    : SCENARIOS[played](time);
  const [record] = await replay(samples, {});
  return { ...record, run: { ...record.run, utcOffsetMin: 60, ...changes } };
}

/** The items of a storage that holds these runs and sessions. */
export async function storageWith(records, sessions = []) {
  const store = createMemoryStore();
  const archive = createArchive(store);
  await archive.open();
  for (const session of sessions) await archive.saveSession(session);
  for (const record of records) await archive.save(record);
  const items = (await store.getAllKeys()).map(async key => [key, await store.getItem(key)]);
  return Object.fromEntries(await Promise.all(items));
}

export const gpxOf = record => [...exportRun(record, null, 'gpx').chunks].join('');
