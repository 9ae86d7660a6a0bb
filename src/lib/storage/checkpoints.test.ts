import * as fc from 'fast-check';

import { faultyStore } from '~test/faultyStore';
import { FIRST_DAY, makeRecord, upTo, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { checkpointKey, ROOT_KEY } from './keys';

const DISCARDED = { state: 'discarded', countsTowardLimit: false };
let disk, archive;
const relaunch = () => (archive = createArchive(disk.store));
const recordingKeys = () => [...disk.values.keys()].filter(key => /checkpoint|detail\/0/.test(key));

/** What the next launch would make of run `a`. */
async function recovered() {
  const next = createArchive(faultyStore(new Map(disk.values)).store);
  return (await next.open()).length > 0 ? next.read('a') : null;
}

beforeEach(() => {
  disk = faultyStore();
  relaunch();
});

test('a recording is in no list until the next launch ends it, with its falls', async () => {
  const record = withFall(makeRecord('a', 2500));
  await archive.checkpoint(record);
  await archive.setFallOutcome('a', 'a-fall', 'called');
  expect(await archive.open()).toEqual([]);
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

test('a recovered run counts toward the limit only if its checkpoint says so', async () => {
  await archive.checkpoint(makeRecord('a', 30, { countsTowardLimit: false }));
  expect(await relaunch().open()).toMatchObject([{ state: 'finished', countsTowardLimit: false }]);
  expect(await archive.countedOn(FIRST_DAY)).toBe(0);
});

test('a recording too short to count is reported, and stored only with a fall', async () => {
  await archive.checkpoint(makeRecord('short', 10, DISCARDED));
  await archive.checkpoint(withFall(makeRecord('fell', 10, DISCARDED)));
  expect(await relaunch().open()).toMatchObject([{ id: 'short' }, { id: 'fell' }]);
  expect((await archive.newest(5)).runs).toMatchObject([{ id: 'fell' }]);
  expect(recordingKeys()).toEqual([]);
});

test('a launch without room reports it too', async () => {
  await archive.checkpoint(makeRecord('short', 10, DISCARDED));
  await archive.checkpoint(makeRecord('a', 30));
  disk.capacity = 0;
  expect(await relaunch().open()).toMatchObject([{ id: 'short' }, { id: 'a' }]);
  disk.capacity = Infinity;
  expect(await relaunch().open()).toMatchObject([{ id: 'a' }]);
});

test('a dropped recording leaves nothing, and no word at the next launch', async () => {
  await archive.dropCheckpoint('never written');
  expect(disk.values.size).toBe(0);
  await archive.checkpoint(makeRecord('a', 300));
  await archive.dropCheckpoint('a');
  expect(recordingKeys()).toEqual([]);
  expect(await relaunch().open()).toEqual([]);
});

test('a checkpoint holds the run as it was at the call', async () => {
  const record = makeRecord('a', 100);
  const written = archive.checkpoint(record);
  record.points.length = 90;
  record.turns.push(record.turns[0]);
  record.segments[0] = { ...record.segments[0], endT: 0 };
  record.falls.push(...withFall(record).falls);
  await written;
  expect(await recovered()).toEqual(makeRecord('a', 100));
});

test('a recording that goes on after a save replaces that save', async () => {
  const record = makeRecord('a', 300);
  await archive.checkpoint(upTo(record, 200));
  await Promise.all([archive.save(upTo(record, 200)), archive.checkpoint(record)]);
  expect(await recovered()).toEqual(record);
});

test('a checkpoint that a kill left behind does not undo the save', async () => {
  await archive.checkpoint(makeRecord('a', 30));
  const left = disk.values.get(checkpointKey('a'));
  await archive.save(makeRecord('a', 35));
  disk.values.set(checkpointKey('a'), left);
  disk.values.delete(ROOT_KEY);
  expect(await relaunch().open()).toEqual([]);
  expect(await archive.read('a')).toEqual(makeRecord('a', 35));
  expect(recordingKeys()).toEqual([]);
});

test('a rebuild after a first checkpoint that failed halfway costs the next one nothing', async () => {
  const record = makeRecord('a', 2500);
  disk.capacity = 30_000;
  await expect(archive.checkpoint(record)).rejects.toThrow('full');
  await archive.remove('unknown');
  disk.capacity = Infinity;
  await archive.checkpoint(record);
  expect(await recovered()).toEqual(record);
});

test('the tenth hour writes no more than the first, and a new key about once a minute', async () => {
  const day = makeRecord('a', 36_000);
  const costOfHour = async fromS => {
    await archive.checkpoint(upTo(day, fromS + 1));
    Object.assign(disk, { changes: 0, charsWritten: 0 });
    for (let s = 8; s <= 3600; s += 8) await archive.checkpoint(upTo(day, fromS + s));
    // A sheet and a spare checkpoint each time.
    expect(disk.changes).toBeLessThan(450 + 2 * 70);
    return disk.charsWritten;
  };
  const first = await costOfHour(0);
  expect(first).toBeLessThan(450 * 3000);
  expect(await costOfHour(9 * 3600)).toBeLessThan(1.05 * first);
});

describe('with rows added, revised and taken back', () => {
  const SOURCE = makeRecord('a', 9000);
  const MARKS = {
    points: (row, n) => ({ ...row, altM: n }),
    turns: (row, n) => ({ ...row, radiusM: n }),
    segments: (row, n) => ({ ...row, distanceM: n }),
  };
  const few = fc.oneof({ weight: 6, arbitrary: fc.nat(40) }, fc.nat(1300));
  const edit = fc.record({ back: few, on: few });
  const edits = fc.record({ points: edit, turns: edit, segments: edit });

  /** Changes its own lists in place, as the recorder does. */
  function recorder() {
    const lists = { points: [], turns: [], segments: [] };
    let n = 0;
    return step => {
      n++;
      for (const [name, rows] of Object.entries(lists)) {
        rows.length = Math.max(0, rows.length - step[name].back);
        const source = SOURCE[name];
        for (let i = 0; i < step[name].on; i++)
          rows.push(MARKS[name](source[rows.length % source.length], n));
      }
      return { run: { ...SOURCE.run, sensorGapS: n }, falls: [], ...lists };
    };
  }
  const text = record =>
    record && JSON.stringify(['run', 'points', 'turns', 'segments'].map(name => record[name]));

  test('a failed write leaves the last whole checkpoint, and the next makes it good', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(edits, fc.option(fc.nat(4), { nil: Infinity, freq: 2 })), {
          maxLength: 10,
        }),
        async steps => {
          disk = faultyStore();
          relaunch();
          const next = recorder();
          let last = null;
          for (const [step, changesLeft] of steps) {
            const record = next(step);
            disk.changesLeft = changesLeft;
            const written = await archive.checkpoint(record).then(
              () => true,
              () => false,
            );
            if (written) last = text(record);
            expect(text(await recovered())).toBe(last);
          }
        },
      ),
      { numRuns: 60 },
    ));

  test('calls that overtake slow writes leave one whole checkpoint after every write', () =>
    fc.assert(
      fc.asyncProperty(fc.array(edits, { minLength: 2, maxLength: 6 }), async steps => {
        disk = faultyStore();
        const next = recorder();
        const [asked, calls, found] = [[null], [], []];
        const ask = () => {
          const record = next(steps[calls.length]);
          asked.push(text(record));
          calls.push(archive.checkpoint(record));
        };
        const { setItem } = disk.store;
        disk.store.setItem = async (key, value) => {
          if (calls.length < steps.length) ask();
          await setItem(key, value);
          found.push(asked.indexOf(text(await recovered())));
        };
        relaunch();
        ask();
        for (const call of calls) await call;
        expect(found).not.toContain(-1);
        expect(found).toEqual(found.toSorted((a, b) => a - b));
        expect(found.at(-1)).toBe(steps.length);
      }),
      { numRuns: 25 },
    ));
});
