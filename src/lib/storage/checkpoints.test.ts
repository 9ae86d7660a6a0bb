import { faultyStore } from '~test/faultyStore';
import { FIRST_DAY, makeRecord, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { checkpointKey, ROOT_KEY } from './keys';

const settledOf = record => ({ points: record.points.length, turns: record.turns.length });
const NOTHING = { points: 0, turns: 0 };
let disk, archive;
const relaunch = () => (archive = createArchive(disk.store));
const recordingKeys = () => [...disk.values.keys()].filter(key => /checkpoint|detail\/0/.test(key));

beforeEach(() => {
  disk = faultyStore();
  relaunch();
});

test('a recording is in no list until the next launch ends it, with its falls, counted', async () => {
  const record = withFall(makeRecord('a', 2500));
  await archive.checkpoint(
    { ...record, run: { ...record.run, countsTowardLimit: false } },
    { points: 2400, turns: 1200 },
  );
  await archive.setFallOutcome('a', 'a-fall', 'called');
  expect((await archive.newest(5)).runs).toEqual([]);
  expect(await archive.countedOn(FIRST_DAY)).toBe(0);

  expect(await relaunch().open()).toEqual([record.run]);
  expect(await archive.read('a')).toEqual({
    ...record,
    falls: [{ ...record.falls[0], outcome: 'called' }],
  });
  expect(await archive.countedOn(FIRST_DAY)).toBe(1);
  expect(recordingKeys()).toEqual([]);
  expect(await relaunch().open()).toEqual([]);
});

test('a recording too short to count comes back only with a fall', async () => {
  await archive.checkpoint(makeRecord('short', 10, { state: 'discarded' }), NOTHING);
  await archive.checkpoint(withFall(makeRecord('fell', 10, { state: 'discarded' })), NOTHING);
  expect(await relaunch().open()).toMatchObject([{ id: 'fell', countsTowardLimit: false }]);
  expect(await archive.countedOn(FIRST_DAY)).toBe(0);
  expect(recordingKeys()).toEqual([]);
});

test('the unsettled tail may be revised, and the run may get shorter', async () => {
  const long = makeRecord('a', 2100);
  await archive.checkpoint(long, { points: 2050, turns: 1030 });
  const trimmed = makeRecord('a', 1500);
  trimmed.points[1499].phase = 'stopped';
  await archive.checkpoint(trimmed, { points: 1400, turns: 700 });
  await relaunch().open();
  expect(await archive.read('a')).toEqual(trimmed);
  expect(recordingKeys()).toEqual([]);
});

test('a checkpoint holds the run as it was at the call', async () => {
  const record = makeRecord('a', 100);
  const written = archive.checkpoint(record, { points: 90, turns: 40 });
  record.points[95].phase = 'lift';
  record.points.length = 90;
  record.turns.push(record.turns[0]);
  await written;
  await relaunch().open();
  expect(await archive.read('a')).toEqual(makeRecord('a', 100));
});

test('a recording that goes on after a save replaces that save', async () => {
  await archive.save(makeRecord('a', 30));
  await archive.checkpoint(makeRecord('a', 60), NOTHING);
  await relaunch().open();
  expect(await archive.read('a')).toEqual(makeRecord('a', 60));
});

test.each([
  ['settled', settledOf],
  ['never settled', () => NOTHING],
])(
  'a checkpoint of a %s run is one write, no larger after 8 hours than after 3',
  async (_, settled) => {
    const costAt = async seconds => {
      const before = makeRecord('a', seconds);
      await archive.checkpoint(before, settled(before));
      const record = makeRecord('a', seconds + 10);
      Object.assign(disk, { changes: 0, charsWritten: 0 });
      await archive.checkpoint(record, settled(record));
      expect(disk.changes).toBe(1);
      return disk.charsWritten;
    };
    const early = await costAt(10 * 1024 + 400);
    expect(await costAt(28 * 1024 + 400)).toBeLessThan(1.05 * early);
  },
);

test('a checkpoint that a kill left behind does not undo the save', async () => {
  await archive.checkpoint(makeRecord('a', 30), NOTHING);
  const left = disk.values.get(checkpointKey('a'));
  await archive.save(makeRecord('a', 35));
  disk.values.set(checkpointKey('a'), left);
  disk.values.delete(ROOT_KEY);
  expect(await relaunch().open()).toEqual([]);
  expect(await archive.read('a')).toEqual(makeRecord('a', 35));
  expect(recordingKeys()).toEqual([]);
});
