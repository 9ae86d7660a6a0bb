import * as fc from 'fast-check';

import { endOf, startOf } from '~/engine/run/holes';
import { DAY_MS, MINUTE_MS } from '~/util/time';
import { faultyStore, HARMS } from '~test/faultyStore';
import { begin, pupilNamed } from '~test/lessons';
import FORMAT_1 from '~test/storageFormat1.json';
import { FIRST_DAY, makeRecord, MORNING, upTo, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { DamagedRecordError } from './errors';
import {
  checkpointKey,
  headKey,
  NAMES_KEY,
  noteKey,
  pupilKey,
  ROOT_KEY,
  spareCheckpointKey,
  spareKey,
} from './keys';
import { read, write } from './values';

const NOTE = { name: 'Ischgl', note: 'Fog' };
const PUPIL = pupilNamed('A', 'Pflug');
const KILLED = withFall(makeRecord('#e', 400, { startedAt: MORNING + 3000 }));
const RECORDS = [
  makeRecord('#d', 30, { startedAt: MORNING + 90 * DAY_MS }),
  KILLED,
  makeRecord('#c', 30, { startedAt: MORNING + 2000, sessionId: 's' }),
  withFall(makeRecord('#b', 2400, { startedAt: MORNING + 1000 })),
];

/** The fall comes with the last checkpoint, so that no sheet follows it. */
async function filled() {
  const disk = faultyStore();
  const archive = createArchive(disk.store);
  await begin(archive, 's', PUPIL);
  for (const record of RECORDS) if (record !== KILLED) await archive.save(record);
  for (let s = 8; s < 400; s += 8) await archive.checkpoint({ ...upTo(KILLED, s), falls: [] });
  await archive.checkpoint(KILLED);
  await archive.saveAlert({ stage: 'countdown' });
  await archive.setDayNote(FIRST_DAY, NOTE);
  return disk;
}

const text = JSON.stringify;
const rowsOf = ({ points, turns, falls }) => text([points, turns, falls]);

/** Checks that `record` is `whole` but for its holes, and gives how many points it lacks. */
function expectOnlyHolesLost(record, whole) {
  const holes = record.holes ?? [];
  for (const list of ['points', 'turns']) {
    const outside = row =>
      !holes.some(
        ({ lost, startT, endT }) =>
          (lost === list || endT > record.run.endedAt) &&
          endOf(row) > startT - 1 &&
          startOf(row) <= endT,
      );
    expect(text(record[list].filter(outside))).toBe(text(whole[list].filter(outside)));
  }
  return whole.points.length - record.points.length;
}

function expectNoLineAcross({ points, holes = [] }) {
  for (const { endT } of holes.filter(({ lost }) => lost === 'points')) {
    expect(points.find(({ t }) => t >= endT)?.afterGap).not.toBe(false);
  }
}

/** What Run Summary ends up showing. */
const shown = async (archive, id) => (await archive.inspect(id)) ?? archive.overview(id);

test.each(Object.keys(HARMS))('any one value %s costs only what it held', async harm => {
  const { values } = await filled();
  for (const key of values.keys()) {
    const disk = faultyStore(new Map(values));
    HARMS[harm](disk, key);
    const archive = createArchive(disk.store);
    expect(await archive.open()).toEqual([KILLED.run]);
    expect(await archive.alert()).toEqual({ stage: 'countdown' });
    expect((await archive.day(FIRST_DAY)).note).toEqual(NOTE);
    expect(await archive.pupils()).toMatchObject([PUPIL]);
    expect(await archive.countedOn(FIRST_DAY)).toBe(3);
    expect(await archive.days(0, Infinity)).toHaveLength(2);
    expect((await archive.lastScored(Infinity)).id).toBe('#d');
    expect((await archive.session('s')).session.runIds).toEqual(['#c']);
    expect(await archive.newest(9)).toMatchObject({
      runs: RECORDS.map(record => record.run),
      damagedIds: [],
    });
    const victim = RECORDS.find(record => key.endsWith(record.run.id));
    if (!victim) continue;

    const { id } = victim.run;
    const record = await archive.read(id);
    const holdsRows = /points|turns|segments|sheet|checkpoint/.test(key);
    expect([key, 'holes' in record]).toEqual([key, holdsRows]);
    if (!holdsRows) expect(text(record)).toBe(text(victim));
    expect(record.falls).toEqual(victim.falls);
    const mostLost = key.includes('points') ? 1024 : key.includes('sheet') ? 64 : 0;
    expect(expectOnlyHolesLost(record, victim)).toBeLessThanOrEqual(mostLost);
    expect(text(await archive.turns(id, 100, 50))).toBe(text(record.turns.slice(100, 150)));
    const overview = await shown(archive, id);
    expect(overview.holes).toEqual(record.holes);
    expectNoLineAcross(overview);

    expect(await createArchive(disk.store).open()).toEqual([]);
    await archive.remove(id);
    expect(await archive.newest(9)).toMatchObject({ runs: { length: 3 }, damagedIds: [] });
    expect([...disk.values.keys()].filter(left => left.endsWith(id))).toEqual([]);
  }
});

describe('in format 1', () => {
  const IDS = ['lap', 'recording', 'long'];
  const OWNED = Object.keys(FORMAT_1).filter(key => IDS.some(id => key.endsWith(`/${id}`)));

  /** The fixture's summaries end long before their rows do. */
  async function stored() {
    const disk = faultyStore(new Map(Object.entries(FORMAT_1)));
    for (const [key, seconds] of [
      [headKey('long'), 1300],
      [checkpointKey('recording'), 520],
    ]) {
      const value = await read(disk.store, key);
      value.run.endedAt = value.run.startedAt + seconds * 1000;
      await write(disk.store, key, value);
    }
    return disk;
  }

  test.each(['cut short', 'missing'])('any one value %s costs only what it held', async harm => {
    const sound = createArchive((await stored()).store);
    await sound.open();
    for (const key of OWNED) {
      const id = key.split('/').at(-1);
      const disk = await stored();
      HARMS[harm](disk, key);
      const archive = createArchive(disk.store);
      await archive.open();
      await archive.tidy();
      // As after a kill in the middle of a later change.
      disk.values.delete(ROOT_KEY);
      expect((await archive.newest(9)).runs.map(run => run.id)).toEqual(IDS);
      const [record, whole] = [await archive.read(id), await sound.read(id)];
      expect([key, 'holes' in record]).toEqual([key, !key.includes('overview')]);
      expect(expectOnlyHolesLost(record, whole)).toBeLessThanOrEqual(id === 'long' ? 1024 : 64);
      if (key.includes('detail')) expect(record.falls).toEqual(whole.falls);
      else expect(record.holes[0].lost).toBe('summary');
      expectNoLineAcross(await shown(archive, id));
      await archive.remove(id);
      expect([...disk.values.keys()].filter(left => left.endsWith(`/${id}`))).toEqual([]);
    }
  });
});

test.each([
  ['this format', async () => (await filled()).values],
  ['format 1', async () => new Map(Object.entries(FORMAT_1))],
])('in %s, values that are unreadable for one launch cost nothing', async (_, make) => {
  const values = await make();
  async function launchAndRead(disk) {
    const archive = createArchive(disk.store);
    await archive.open();
    await archive.days(0, Infinity);
    const ids = (await archive.newest(9)).runs.map(run => run.id).sort();
    return Promise.all(ids.map(async id => text(await archive.read(id))));
  }
  const whole = await launchAndRead(faultyStore(new Map(values)));
  const keys = [...values.keys()];
  await fc.assert(
    fc.asyncProperty(fc.subarray(keys), async unreadable => {
      const disk = faultyStore(new Map(values));
      disk.unreadable = new Set(unreadable);
      await launchAndRead(disk);
      disk.unreadable.clear();
      expect(await launchAndRead(disk)).toEqual(whole);
    }),
    { numRuns: keys.length + 10, examples: keys.map(key => [[key]]) },
  );
});

test('a read that fails once is not noticed', async () => {
  const disk = await filled();
  const { getItem } = disk.store;
  const failed = new Set();
  disk.store.getItem = key =>
    failed.delete(key) ? getItem(key) : (failed.add(key), Promise.reject(new Error('busy')));
  const archive = createArchive(disk.store);
  await archive.open();
  for (const record of RECORDS)
    expect(rowsOf(await archive.read(record.run.id))).toBe(rowsOf(record));
});

test('what the skier has typed is not replaced while neither copy can be read', async () => {
  const disk = await filled();
  const archive = createArchive(disk.store);
  const [record, ref] = [RECORDS[3], { runId: '#b', t: MORNING + 2000 }];
  await archive.namePiste(ref, 'Red 7');
  const labels = await archive.labelsOf(record);
  const typed = [NAMES_KEY, noteKey(FIRST_DAY), pupilKey(PUPIL.id)];
  disk.unreadable = new Set([...typed, ...typed.map(spareKey)]);
  await expect(archive.namePiste({ ...ref, runId: '#c' }, 'Blue 2')).rejects.toThrow(
    DamagedRecordError,
  );
  await archive.restoreLabels(record, {
    day: { name: 'Older', note: '' },
    pistes: [{ ...labels.pistes[0], name: 'Older' }],
    pupil: { ...PUPIL, name: 'Older', learner: null },
  });
  disk.unreadable.clear();
  expect(await archive.labelsOf(record)).toEqual(labels);
  expect(await archive.pupils()).toMatchObject([PUPIL]);
});

test('a lost checkpoint value costs the time since its spare, and says so', async () => {
  const disk = faultyStore();
  const recording = createArchive(disk.store);
  for (let s = 8; s <= 136; s += 8) await recording.checkpoint(upTo(KILLED, s));
  await recording.setFallOutcome('#e', '#e-fall', 'called');
  disk.values.set(checkpointKey('#e'), 'x');
  const archive = createArchive(disk.store);
  await archive.open();
  const { run, falls, holes } = await archive.read('#e');
  const killT = run.startedAt + 136_000;
  expect(run.endedAt).toBeGreaterThan(killT - MINUTE_MS);
  expect(holes).toMatchObject([{ lost: 'points', startT: run.endedAt }]);
  expect(holes[0].endT).toBeGreaterThanOrEqual(killT);
  expect(falls).toMatchObject([{ outcome: 'called' }]);
});

test('a run without head and spare is listed from its rows, also after a rebuild', async () => {
  const disk = await filled();
  for (const key of [headKey('#b'), spareKey(headKey('#b'))]) disk.values.set(key, 'x');
  disk.values.delete(ROOT_KEY);
  const archive = createArchive(disk.store);
  expect((await archive.newest(9)).runs.map(run => run.id)).toEqual(['#d', '#c', '#b']);
  const record = await archive.read('#b');
  expect(record.holes).toMatchObject([{ lost: 'summary' }]);
  expect(expectOnlyHolesLost(record, RECORDS[3])).toBe(0);
});

test('a recording of which nothing can be read is reported, and can be deleted', async () => {
  const disk = await filled();
  for (const key of [checkpointKey('#e'), spareCheckpointKey('#e')]) disk.values.set(key, 'x');
  const archive = createArchive(disk.store);
  expect(await archive.open()).toEqual([]);
  expect((await archive.newest(9)).damagedIds).toEqual(['#e']);
  await expect(archive.read('#e')).rejects.toThrow(DamagedRecordError);
  await archive.remove('#e');
  expect((await archive.newest(9)).damagedIds).toEqual([]);
  expect([...disk.values.keys()].filter(key => key.endsWith('#e'))).toEqual([]);
});

test('a hole is drawn as a gap among any number of longer gaps', async () => {
  const disk = faultyStore();
  const record = makeRecord('a', 3000);
  const apart = (point, i) => ({
    ...point,
    t: point.t + Math.floor(i / 10) * DAY_MS,
    afterGap: i % 10 === 0,
  });
  record.points = record.points.map((point, i) =>
    i < 1000 ? apart(point, i) : { ...point, t: point.t + 99 * DAY_MS },
  );
  await createArchive(disk.store).save(record);
  disk.values.delete('ski/detail/1.points.1/a');
  const { points } = await shown(createArchive(disk.store), 'a');
  expect(points.find(({ t }) => t >= record.points[2048].t).afterGap).toBe(true);
});

test('no changed character gets past the checksum', async () => {
  const { values } = await filled();
  const keys = [...values.keys()].filter(key => key !== 'ski/format');
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...keys),
      fc.nat(),
      fc.integer({ min: 33, max: 126 }),
      async (key, seed, code) => {
        const text = values.get(key);
        const at = seed % text.trimEnd().length;
        fc.pre(text.charCodeAt(at) !== code);
        const changed = text.slice(0, at) + String.fromCharCode(code) + text.slice(at + 1);
        const { store } = faultyStore(new Map([[key, changed]]));
        await expect(read(store, key)).rejects.toThrow(DamagedRecordError);
      },
    ),
    { numRuns: 1000 },
  );
});
