import { faultyStore, sizeOf } from '~test/faultyStore';
import { FIRST_DAY, makeRecord, MORNING } from '~test/storedRuns';

import { createArchive } from './archive';

const OLD = makeRecord('old', 600);
const idsIn = async archive => (await archive.newest(9)).runs.map(run => run.id);

async function withOneRun() {
  const disk = faultyStore();
  const archive = createArchive(disk.store);
  await archive.save(OLD);
  return { disk, archive, relaunch: () => createArchive(disk.store) };
}

test.each(['new', 'old'])(
  'however little room a save of the %s id finds, it is whole or absent',
  async id => {
    const record = makeRecord(id, 1100, { startedAt: MORNING + 1e10 });
    const outcomes = new Set();
    for (let room = 0; room < 40_000; room += 2000) {
      const { disk, archive, relaunch } = await withOneRun();
      const size = sizeOf(disk.values);
      disk.capacity = size + room;
      const outcome = await archive.save(record).then(
        () => 'saved',
        error => error.message,
      );
      outcomes.add(outcome);
      const expected =
        outcome === 'saved' ? Object.values({ old: OLD, [id]: record }).reverse() : [OLD];
      for (const reader of [archive, relaunch()]) {
        expect(await Promise.all((await idsIn(reader)).map(reader.read))).toEqual(expected);
      }
      if (outcome !== 'saved') expect(sizeOf(disk.values)).toBeLessThanOrEqual(size);

      disk.capacity = Infinity;
      await archive.save(record);
      expect(await relaunch().read(id)).toEqual(record);
    }
    expect([...outcomes]).toEqual(['disk is full', 'saved']);
  },
);

test('a store that takes no write at all still launches, lists, deletes and clears', async () => {
  const { disk, archive, relaunch } = await withOneRun();
  await archive.save(makeRecord('other', 30));
  disk.capacity = 0;
  await archive.remove('old');
  expect(await idsIn(archive)).toEqual(['other']);
  expect([...disk.values.keys()].filter(key => key.endsWith('old'))).toEqual([]);

  const next = relaunch();
  await next.open();
  expect(await idsIn(next)).toEqual(['other']);
  expect(await next.countedOn(FIRST_DAY)).toBe(2);
  await next.clear();
  expect(disk.values.size).toBe(0);
});

test('deleting works where a removal takes effect and then reports the full disk, as on iOS', async () => {
  const { disk, archive } = await withOneRun();
  const { multiRemove } = disk.store;
  disk.capacity = 0;
  disk.store.multiRemove = async keys => {
    const changesManifest = keys.some(key => disk.values.has(key));
    await multiRemove(keys);
    if (changesManifest) throw new Error('Failed to write manifest file.');
  };
  await archive.remove('old');
  expect(await idsIn(archive)).toEqual([]);
});

test('a failed checkpoint leaves the one before, which waits until there is room to save it', async () => {
  const { disk, archive, relaunch } = await withOneRun();
  const recording = makeRecord('live', 300);
  await archive.checkpoint(recording);
  disk.capacity = sizeOf(disk.values);
  await expect(archive.checkpoint(makeRecord('live', 1100))).rejects.toThrow('full');

  const next = relaunch();
  await expect(next.open()).rejects.toThrow('full');
  await next.remove('old');
  expect(await next.open()).toEqual([recording.run]);
  expect(await next.read('live')).toEqual(recording);
});
