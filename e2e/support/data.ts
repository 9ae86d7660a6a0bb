import { exportRun } from '../../src/formats/export';
import { replay } from '../../src/lib/replay/replay';
import { createArchive } from '../../src/lib/storage/archive';
import { createMemoryStore } from '../../src/lib/storage/memoryStore';
import { SCENARIOS } from '../../src/sim/scenarios';
import { simulate } from '../../src/sim/simulate';
import { METRES_PER_DEG } from '../../src/util/geo';
import { clamp, RAD_PER_DEG } from '../../src/util/math';
import { SECOND_MS } from '../../src/util/time';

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

const LIFT_S = 230;
const STAND = { kind: 'stand', seconds: 10 };

/**
 * A descent and the lift back. The simulator's lift runs due north, so its fixes are bent home.
 * `bend` moves the piste east by so many metres at each share of the way down.
 */
function lap({ bend, ...technique }, startT) {
  const ski = { kind: 'ski', turns: 40, speedMs: 8, turnS: 2.3, dropM: 200, ...technique };
  const lift = { kind: 'lift', seconds: LIFT_S, riseM: ski.dropM, speedMs: 3 };
  const samples = [...simulate({ acts: [STAND, ski, STAND, lift], startT, seed: startT })];
  const fixes = samples.filter(([kind]) => kind === 'fix');
  for (const fix of bend ? fixes : []) {
    const skied = ((fix[1] - startT) / SECOND_MS - STAND.seconds) / (ski.turns * ski.turnS);
    fix[3] += bend(clamp(skied, 0, 1)) / METRES_PER_DEG / Math.cos(fix[2] * RAD_PER_DEG);
    // The receiver's speed and bearing were those of the straight piste.
    if (skied > 0 && skied < 1) fix[5] = fix[7] = null;
  }
  const [[, , topLat, topLon], [, endT, endLat, endLon]] = [fixes[0], fixes.at(-1)];
  for (const fix of fixes) {
    const ridden = Math.max(0, 1 - (endT - fix[1]) / (LIFT_S * SECOND_MS));
    fix[2] += ridden * (topLat - endLat);
    fix[3] += ridden * (topLon - endLon);
  }
  return samples;
}

/** One run of descents from one top. Like techniques give the same piste, and unlike ones fan out. */
export async function recordedLaps(techniques, time) {
  let samples = [];
  for (const technique of techniques) {
    samples = samples.concat(lap(technique, (samples.at(-1)?.[1] ?? time - 10) + 10));
  }
  const [record] = await replay(samples, {});
  return { ...record, run: { ...record.run, utcOffsetMin: 60 } };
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
