import * as fc from 'fast-check';

import { DAY_MS } from '~/util/time';
import { faultyStore } from '~test/faultyStore';
import { FIRST_DAY, makeRecord, MORNING } from '~test/storedRuns';

import { createArchive } from './archive';
import { DamagedRecordError } from './errors';
import { checkpointKey, headKey, ROOT_KEY } from './keys';
import { read } from './values';

const RECORDS = [
  makeRecord('#d', 30, { startedAt: MORNING + 90 * DAY_MS }),
  makeRecord('#c', 30, { startedAt: MORNING + 2000, sessionId: 's' }),
  makeRecord('#b', 2400, { startedAt: MORNING + 1000 }),
  makeRecord('#a', 30),
];

async function filled() {
  const disk = faultyStore();
  const archive = createArchive(disk.store);
  await archive.saveSession({ id: 's', startedAt: MORNING, pupilLabel: 'Pupil' });
  for (const record of RECORDS) await archive.save(record);
  await archive.saveAlert({ stage: 'countdown' });
  return disk;
}

const HARMS = {
  'cut short': (disk, key) => disk.values.set(key, disk.values.get(key).slice(0, 9)),
  'other text': (disk, key) => disk.values.set(key, '{"run":'),
  'one digit off': (disk, key) =>
    disk.values.set(
      key,
      disk.values.get(key).replace(/(?<=.{8})\d/, digit => String(+digit ^ 1)),
    ),
  unreadable: (disk, key) => key !== 'ski/format' && disk.unreadable.add(key),
  missing: (disk, key) => key !== 'ski/session/s' && disk.values.delete(key),
};

test.each(Object.keys(HARMS))('any one value %s costs at most its own run', async harm => {
  const { values } = await filled();
  for (const key of values.keys()) {
    const disk = faultyStore(new Map(values));
    const { setItem } = disk.store;
    disk.store.setItem = (written, value) => (
      disk.unreadable.delete(written),
      setItem(written, value)
    );
    HARMS[harm](disk, key);
    const victim = RECORDS.find(record => key.endsWith(record.run.id));
    const others = RECORDS.filter(record => record !== victim);
    const headless = victim !== undefined && key === headKey(victim.run.id);

    const archive = createArchive(disk.store);
    await archive.open();
    await archive.alert();
    expect(await archive.countedOn(FIRST_DAY)).toBe(3);
    expect(await archive.days(0)).toHaveLength(2);
    expect((await archive.lastScored()).id).toBe(key === headKey('#d') ? '#b' : '#d');
    expect((await archive.session('s')).session.runIds).toEqual(
      key === headKey('#c') ? [] : ['#c'],
    );
    expect(await archive.newest(Infinity)).toMatchObject({
      runs: (headless ? others : RECORDS).map(record => record.run),
      damagedIds: headless ? [victim.run.id] : [],
    });
    for (const record of others) {
      expect(JSON.stringify(await archive.read(record.run.id))).toBe(JSON.stringify(record));
    }
    if (!victim) continue;

    const { id } = victim.run;
    if (key.includes('overview')) expect((await archive.overview(id)).points).not.toEqual([]);
    else if (disk.values.get(key) !== values.get(key) || harm === 'unreadable') {
      await expect(archive.read(id)).rejects.toThrow(DamagedRecordError);
    }
    await archive.remove(id);
    expect(await archive.newest(Infinity)).toMatchObject({ runs: { length: 3 }, damagedIds: [] });
    expect([...disk.values.keys()].filter(left => left.endsWith(id))).toEqual([]);
  }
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

test('a backup replaces a run whose head is damaged, also after a rebuild', async () => {
  const disk = await filled();
  disk.values.set(headKey('#b'), 'x');
  disk.values.delete(ROOT_KEY);
  const archive = createArchive(disk.store);
  expect((await archive.newest(1)).damagedIds).toEqual(['#b']);
  expect(await archive.has('#b')).toBe(false);
  await archive.save(RECORDS[2]);
  expect(await archive.newest(9)).toMatchObject({ runs: { length: 4 }, damagedIds: [] });
  expect(await archive.read('#b')).toEqual(RECORDS[2]);
});

test('a run that could not be read once is not lost', async () => {
  const disk = await filled();
  const recording = makeRecord('#e', 30);
  await createArchive(disk.store).checkpoint(recording);
  disk.unreadable = new Set([headKey('#b'), checkpointKey('#e')]);
  disk.values.delete(ROOT_KEY);
  const first = createArchive(disk.store);
  expect(await first.open()).toEqual([]);
  expect((await first.newest(9)).damagedIds).toEqual(['#b', '#e']);

  disk.unreadable.clear();
  const second = createArchive(disk.store);
  expect(await second.open()).toEqual([recording.run]);
  expect(await second.newest(9)).toMatchObject({ runs: { length: 5 }, damagedIds: [] });
  expect(await second.read('#b')).toEqual(RECORDS[2]);
});

test('a damaged checkpoint is reported, hides no other, and can be deleted', async () => {
  const disk = faultyStore();
  for (const id of ['#a', '#b']) {
    await createArchive(disk.store).checkpoint(makeRecord(id, 1100));
  }
  disk.values.set(checkpointKey('#a'), 'x');
  const archive = createArchive(disk.store);
  expect(await archive.open()).toMatchObject([{ id: '#b' }]);
  expect((await archive.newest(9)).damagedIds).toEqual(['#a']);
  await archive.remove('#a');
  expect((await archive.newest(9)).damagedIds).toEqual([]);
  expect([...disk.values.keys()].filter(key => key.endsWith('#a'))).toEqual([]);
});
