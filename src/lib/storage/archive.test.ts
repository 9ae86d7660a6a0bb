import { HOUR_MS } from '~/util/time';
import { faultyStore } from '~test/faultyStore';
import { begin, pupilNamed } from '~test/lessons';
import { FIRST_DAY, makeRecord, MORNING, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { DamagedRecordError } from './errors';

function setUp() {
  const disk = faultyStore();
  return { disk, archive: createArchive(disk.store), relaunch: () => createArchive(disk.store) };
}
const idsOf = runs => runs.map(run => run.id);
const at = (id, hours, changes = {}) =>
  makeRecord(id, 30, { startedAt: MORNING + hours * HOUR_MS, ...changes });

describe('runs', () => {
  test('looking into an empty store finds nothing and writes nothing', async () => {
    const { archive, disk } = setUp();
    expect(await archive.open()).toEqual([]);
    expect(await archive.newest(5)).toEqual({ runs: [], more: false, damagedIds: [] });
    expect(await archive.lastScored(Infinity)).toBeNull();
    expect(await archive.days(0, Infinity)).toEqual([]);
    expect(await archive.countedOn(FIRST_DAY)).toBe(0);
    expect(await archive.session('none')).toBeNull();
    await expect(archive.read('none')).rejects.toThrow(DamagedRecordError);
    expect(disk.values.size).toBe(0);
  });

  test('calls take effect in the order made', async () => {
    const { archive } = setUp();
    const calls = [
      archive.save(at('a', 0)),
      archive.has('a'),
      archive.remove('a'),
      archive.has('a'),
    ];
    expect(await Promise.all(calls)).toEqual([undefined, true, undefined, false]);
  });

  test('a discarded run is kept only with a fall, and then is neither counted nor charted', async () => {
    const { archive } = setUp();
    const discarded = { state: 'discarded', countsTowardLimit: false };
    await archive.save(at('short', 0, discarded));
    await archive.save(withFall(at('fell', 1, discarded)));
    expect(idsOf((await archive.newest(5)).runs)).toEqual(['fell']);
    expect(await archive.countedOn(FIRST_DAY)).toBe(0);
    expect(await archive.days(0, Infinity)).toEqual([]);
    expect(await archive.lastScored(Infinity)).toBeNull();
  });

  test("skiing on a hall's lower slope is kept, uncounted", async () => {
    const { archive } = setUp();
    const lower = at('lower', 0, { mode: 'indoor', state: 'discarded', countsTowardLimit: false });
    await archive.save(lower);
    expect(await archive.read('lower')).toEqual(lower);
    expect(await archive.countedOn(FIRST_DAY)).toBe(0);
  });

  test('turns come a page at a time, across chunks', async () => {
    const { archive } = setUp();
    const record = makeRecord('a', 1300);
    await archive.save(record);
    for (const [from, count] of [
      [0, 100],
      [250, 300],
      [300, 100],
      [400, 5],
      [3, Infinity],
      [9, 0],
    ]) {
      expect(await archive.turns('a', from, count)).toEqual(record.turns.slice(from, from + count));
    }
  });

  test("a fall's answer is stored, and one for a deleted run is dropped", async () => {
    const { archive, relaunch } = setUp();
    await archive.save(withFall(at('a', 0)));
    await archive.setFallOutcome('a', 'a-fall', 'ok');
    await archive.setFallOutcome('gone', 'a-fall', 'called');
    expect((await relaunch().overview('a')).falls[0].outcome).toBe('ok');
    expect(await archive.has('gone')).toBe(false);
  });

  test('NaN in a segment costs only that figure', async () => {
    const { archive } = setUp();
    const record = makeRecord('a', 400);
    record.segments[1].distanceM = NaN;
    await archive.save(record);
    expect((await archive.read('a')).segments).toEqual([
      record.segments[0],
      { ...record.segments[1], distanceM: 0 },
    ]);
  });

  test('a summary with NaN is refused by name', async () => {
    const { archive } = setUp();
    await expect(archive.save(at('a', 0, { distanceM: NaN }))).rejects.toThrow('distanceM is NaN');
    await expect(archive.checkpoint(at('a', 0, { score: NaN }))).rejects.toThrow('score is NaN');
    expect((await archive.newest(5)).runs).toEqual([]);
  });
});

describe('days', () => {
  test('a run counts once on the local day it started, and deleting gives nothing back', async () => {
    const { archive, relaunch } = setUp();
    await archive.save(at('beforeMidnight', 14.9));
    await archive.save(at('beforeMidnight', 14.9));
    await archive.save(at('afterMidnight', 15.1));
    await archive.save(at('inDenver', 15.1, { utcOffsetMin: -420 }));
    await archive.save(at('import', 1, { mode: 'imported', countsTowardLimit: false }));
    await archive.remove('beforeMidnight');
    expect(await relaunch().countedOn(FIRST_DAY)).toBe(2);
    expect(await relaunch().countedOn(FIRST_DAY + 1)).toBe(1);
  });

  test('totals leave out lessons, null scores and what was not measured', async () => {
    const { archive } = setUp();
    await archive.save(at('a', 0, { score: 60, turnCount: 10, maxSpeedMs: 12 }));
    await archive.save(at('b', 1, { score: 81, turnCount: 20, maxSpeedMs: 15 }));
    await archive.save(at('c', 2, { score: null, turnCount: 0, maxSpeedMs: 14 }));
    await archive.save(at('lesson', 3, { score: 5, sessionId: 's', maxSpeedMs: 30 }));
    const without = name => ({
      measured: { speed: true, vertical: true, turns: true, [name]: false },
    });
    const unturned = { score: null, turnCount: 0, maxSpeedMs: 9 };
    const unskied = record => ({ ...record, segments: [{ ...record.segments[0], kind: 'stop' }] });
    await archive.save(unskied(at('noDescent', 4, { ...unturned, descentCount: 0 })));
    await archive.save(at('hall', 24, { ...without('speed'), score: null, turnCount: 4 }));
    await archive.save(at('noGyroscope', 48, { ...unturned, ...without('turns') }));
    await archive.save(unskied(at('drive', 72, { ...unturned, descentCount: 0, maxSpeedMs: 0 })));
    const unknown = { avgScore: null, scoreVersion: null };
    const later = [
      { ...unknown, day: FIRST_DAY + 1, turnsPerDescent: 4, measured: { speed: false } },
      { ...unknown, day: FIRST_DAY + 2, turnsPerDescent: null, maxSpeedMs: 9 },
      { ...unknown, day: FIRST_DAY + 3, descentCount: 0, measured: { speed: false } },
    ];
    expect(await archive.days(FIRST_DAY, Infinity)).toMatchObject([
      { day: FIRST_DAY, avgScore: 70.5, scoreVersion: 2, turnsPerDescent: 10, maxSpeedMs: 15 },
      ...later,
    ]);
    expect(await archive.days(FIRST_DAY + 1, FIRST_DAY + 2)).toMatchObject(later.slice(0, 2));
    expect((await archive.lastScored(Infinity)).id).toBe('b');
    expect((await archive.lastScored(MORNING + HOUR_MS - 1)).id).toBe('a');
    expect(await archive.lastScored(MORNING - 1)).toBeNull();
  });
});

test('the alert is kept until it is cleared', async () => {
  const { archive, relaunch } = setUp();
  const alert = {
    stage: 'countdown',
    raisedAt: 1,
    now: 2,
    position: null,
    facilityId: null,
    fall: null,
  };
  await archive.saveAlert(alert);
  expect(await relaunch().alert()).toEqual(alert);
  await archive.saveAlert(null);
  expect(await relaunch().alert()).toBeNull();
});

test('clear leaves nothing, and the archive can be used again', async () => {
  const { archive, disk } = setUp();
  disk.values.set('ski/settings', '{}');
  await archive.save(at('a', 0));
  await archive.checkpoint(makeRecord('b', 2000));
  await begin(archive, 's', pupilNamed('A'));
  await archive.clear();
  expect(await archive.countedOn(FIRST_DAY)).toBe(0);
  expect(disk.values.size).toBe(0);
  await archive.save(at('c', 0));
  expect(idsOf((await archive.newest(5)).runs)).toEqual(['c']);
  expect(disk.values.get('ski/format')).toBe('2');
});
