import { faultyStore, sizeOf } from '~test/faultyStore';
import { begin, pupilNamed } from '~test/lessons';
import { FIRST_DAY, makeRecord, MORNING, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { ROOT_KEY } from './keys';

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

test('a failed checkpoint leaves the one before, which is held until there is room', async () => {
  const { disk, archive, relaunch } = await withOneRun();
  const recording = makeRecord('live', 300, { startedAt: MORNING + 1000 });
  await archive.checkpoint(recording);
  disk.capacity = sizeOf(disk.values);
  await expect(archive.checkpoint(makeRecord('live', 1100))).rejects.toThrow('full');

  const next = relaunch();
  expect(await next.open()).toEqual([recording.run]);
  expect(await idsIn(next)).toEqual(['live', 'old']);
  await expect(next.saveHeld('live')).rejects.toThrow('full');
  await next.remove('old');
  await next.saveHeld('live');
  expect(next.isHeld('live')).toBe(false);
  expect(await relaunch().read('live')).toEqual(recording);
});

test('a store that refuses removals too still launches and lists, after any kill', async () => {
  const { disk, archive, relaunch } = await withOneRun();
  await archive.checkpoint(makeRecord('live', 300, { startedAt: MORNING + 1000 }));
  await archive.checkpoint(makeRecord('short', 5, { state: 'discarded' }));
  disk.values.delete(ROOT_KEY);
  disk.capacity = 0;
  disk.store.multiRemove = () => Promise.reject(new Error('disk is full'));
  const next = relaunch();
  expect(await next.open()).toHaveLength(2);
  expect(await idsIn(next)).toEqual(['live', 'old']);
});

describe('a held run', () => {
  const LAP = withFall(makeRecord('lap', 600, { startedAt: MORNING + 1000, sessionId: 's' }));
  let disk, archive, relaunch;
  beforeEach(async () => {
    ({ disk, archive, relaunch } = await withOneRun());
    await begin(archive, 's', pupilNamed('A'));
    disk.capacity = 0;
    archive.hold(LAP);
  });
  const answers = () =>
    Promise.all([
      archive.newest(1),
      archive.newest(9),
      archive.has('lap'),
      archive.read('lap'),
      archive.overview('lap'),
      archive.inspect('lap'),
      archive.turns('lap', 100, 20),
      archive.countedOn(FIRST_DAY),
      archive.session('s'),
    ]);

  test('answers as it does once saved, with the answer to its fall', async () => {
    await archive.setFallOutcome('lap', 'lap-fall', 'ok');
    const before = await answers();
    disk.capacity = Infinity;
    await archive.saveHeld('lap');
    expect(before).toEqual(await answers());
    expect((await relaunch().read('lap')).falls).toMatchObject([{ outcome: 'ok' }]);
  });

  test('hides its earlier save, and counts once', async () => {
    const longer = makeRecord('old', 700);
    archive.hold(longer);
    expect((await archive.newest(9)).runs).toEqual([LAP.run, longer.run]);
    expect(await archive.countedOn(FIRST_DAY)).toBe(2);
  });

  test('stays deleted, and gives no run back', async () => {
    await archive.remove('lap');
    disk.capacity = Infinity;
    await archive.saveHeld('lap');
    expect(await idsIn(relaunch())).toEqual(['old']);
    expect(await relaunch().countedOn(FIRST_DAY)).toBe(2);
  });

  test('goes with all other data', async () => {
    await archive.clear();
    expect(await idsIn(archive)).toEqual([]);
  });
});
