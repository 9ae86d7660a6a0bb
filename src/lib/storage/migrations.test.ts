import { faultyStore } from '~test/faultyStore';
import FORMAT_1 from '~test/storageFormat1.json';
import { FIRST_DAY, makeRecord, MORNING, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { NewerFormatError } from './errors';
import { FORMAT_KEY } from './keys';

/** Frozen: never make the file anew. It is what the first release wrote, less the padding. */
const firstRelease = () => faultyStore(new Map(Object.entries(FORMAT_1)));

test('a store of the first release opens with all that it held', async () => {
  const archive = createArchive(firstRelease().store);
  const recording = makeRecord('recording', 520, { startedAt: MORNING + 3_600_000, score: 80 });
  expect(await archive.open()).toEqual([recording.run]);
  expect(await archive.read('recording')).toEqual(recording);
  expect(await archive.read('long')).toEqual(withFall(makeRecord('long', 1300)));
  expect((await archive.overview('long')).points[0]).toMatchObject({ t: MORNING + 20, lat: 47.1 });
  expect(await archive.read('lap')).toMatchObject({
    run: { mode: 'indoor', facilityId: 'HALL-80', score: 55 },
    points: [
      { lat: null, speedMs: null, pressureHpa: 740, phase: 'skiing', afterGap: false },
      { afterGap: true },
      { phase: 'stopped' },
    ],
    turns: [{ side: 'right', edgeAngleDeg: 30, radiusM: null, quality: 50 }],
  });
  expect((await archive.newest(9)).runs.map(run => run.id)).toEqual(['lap', 'recording', 'long']);
  expect(await archive.days(0)).toMatchObject([{ day: FIRST_DAY, avgScore: 75, maxSpeedMs: 16.4 }]);
  expect(await archive.countedOn(FIRST_DAY)).toBe(3);
  expect((await archive.session('lesson')).session).toMatchObject({
    pupilLabel: 'Schüler',
    runIds: ['lap'],
  });
  expect(await archive.alert()).toMatchObject({ stage: 'unanswered', fall: { runId: 'long' } });
});

test('migrations run in order, once each, and go on from where one failed', async () => {
  const { store, values } = firstRelease();
  const toTwo = jest.fn();
  const toThree = jest.fn().mockRejectedValueOnce(new Error('disk is full'));
  await expect(createArchive(store, [toTwo, toThree]).open()).rejects.toThrow('full');
  expect(values.get(FORMAT_KEY)).toBe('2');
  await createArchive(store, [toTwo, toThree]).has('long');
  await createArchive(store, [toTwo, toThree]).open();
  expect(values.get(FORMAT_KEY)).toBe('3');
  expect([toTwo.mock.calls.length, toThree.mock.calls.length]).toEqual([1, 2]);
});

test('a newer format is refused untouched, and can only be cleared', async () => {
  const disk = firstRelease();
  disk.values.set(FORMAT_KEY, '99');
  const { clear, ...calls } = createArchive(disk.store);
  for (const call of Object.values(calls)) {
    await expect(call(makeRecord('a'), { points: 0, turns: 0 })).rejects.toThrow(NewerFormatError);
  }
  expect(disk.changes).toBe(0);
  await clear();
  expect(await calls.open()).toEqual([]);
});
