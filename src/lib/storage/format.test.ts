import { range } from 'd3-array';

import { DAY_MS, localDay } from '~/util/time';
import { faultyStore } from '~test/faultyStore';
import { expectUpgraded, RECORDS, skiedStore } from '~test/firstRelease';
import FORMAT_1 from '~test/storageFormat1.json';
import FORMAT_2 from '~test/storageFormat2.json';
import { FIRST_DAY, makeRecord, makeTurn, MORNING, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { NewerFormatError } from './errors';
import { CLEARING_KEY, FORMAT_KEY, HEAD_PREFIX, headKey, ROOT_KEY } from './keys';
import { read, write } from './values';

/** Frozen: never make the files anew. They are what their releases wrote, less the padding. */
const storeOf = fixture => faultyStore(new Map(Object.entries(fixture)));

const ORIGINALS = Object.values(RECORDS);
const SKIED_DAY = localDay(RECORDS.withLift.run.startedAt, 60);
const idOf = ({ run }) => run.id;

function firstReleaseRows(seconds, startedAt) {
  const turnOf = i => ({ ...makeTurn(startedAt + i * 2000, i), measures: null });
  return {
    points: makeRecord('', seconds, { startedAt }).points,
    turns: range(seconds / 2).map(turnOf),
  };
}

async function expectAllThere(archive) {
  const { runs, damagedIds } = await archive.newest(Infinity);
  expect(runs.toReversed()).toMatchObject(ORIGINALS.map(({ run }) => run));
  expect(damagedIds).toEqual([]);
  for (const original of ORIGINALS) expectUpgraded(await archive.read(idOf(original)), original);
  expect(await archive.countedOn(SKIED_DAY)).toBe(6);
  expect((await archive.session(RECORDS.firstOfLesson.run.sessionId)).session).toMatchObject({
    pupilLabel: 'Zoë',
    runIds: [RECORDS.firstOfLesson, RECORDS.secondOfLesson].map(idOf),
  });
  expect(await archive.alert()).toMatchObject({
    stage: 'unanswered',
    fall: { runId: idOf(RECORDS.cutOff) },
  });
}

describe('format 1', () => {
  test('a store of long runs opens with all that it held', async () => {
    const archive = createArchive(storeOf(FORMAT_1).store);
    const startedAt = MORNING + 3_600_000;
    expect(await archive.open()).toMatchObject([
      { id: 'recording', score: 80, countsTowardLimit: true },
    ]);
    expect(await archive.read('recording')).toMatchObject(firstReleaseRows(520, startedAt));
    expect(await archive.read('long')).toMatchObject({
      ...firstReleaseRows(1300, MORNING),
      run: { distanceM: 1834.2, verticalM: 412.5, turnCount: 650, score: 70 },
      falls: withFall(makeRecord('long')).falls,
    });
    expect((await archive.overview('long')).points[0]).toMatchObject({
      t: MORNING + 20,
      lat: 47.1,
    });
    expect(await archive.read('lap')).toMatchObject({
      run: { mode: 'indoor', facilityId: 'HALL-80', score: 55 },
      points: [
        { lat: null, speedMs: null, pressureHpa: 740, phase: 'skiing', afterGap: false },
        { afterGap: true },
        { phase: 'stopped' },
      ],
      turns: [{ side: 'right', edgeAngleDeg: 30, radiusM: null, quality: 50, measures: null }],
    });
    expect((await archive.newest(9)).runs.map(run => run.id)).toEqual(['lap', 'recording', 'long']);
    expect(await archive.days(0, Infinity)).toMatchObject([
      { day: FIRST_DAY, avgScore: 75, maxSpeedMs: 16.4 },
    ]);
    expect(await archive.countedOn(FIRST_DAY)).toBe(3);
    expect((await archive.session('lesson')).session).toMatchObject({
      pupilLabel: 'Schüler',
      runIds: ['lap'],
    });
    expect(await archive.alert()).toMatchObject({ stage: 'unanswered', fall: { runId: 'long' } });
  });

  test('every kind of run opens unchanged, and gains segments', async () => {
    const archive = createArchive(skiedStore().store);
    expect(await archive.open()).toMatchObject([RECORDS.cutOff.run]);
    await expectAllThere(archive);
    // One of the two has been deleted.
    expect(await archive.countedOn(SKIED_DAY + 2)).toBe(2);
    const { segments } = await archive.overview(idOf(RECORDS.withLift));
    expect(segments.map(({ kind }) => kind).filter(kind => kind !== 'stop')).toEqual([
      'descent',
      'lift',
      'descent',
    ]);
  });

  test('Progress leaves out what was not measured', async () => {
    const archive = createArchive(skiedStore().store);
    await archive.open();
    const { withLift, noLocation, indoor } = RECORDS;
    const turns = withLift.run.turnCount + noLocation.run.turnCount + indoor.run.turnCount;
    expect((await archive.days(SKIED_DAY, Infinity)).slice(0, 2)).toMatchObject([
      { day: SKIED_DAY, turnsPerDescent: turns / 4, maxSpeedMs: 9.47 },
      { day: SKIED_DAY + 1, avgScore: null, turnsPerDescent: null, measured: { speed: false } },
    ]);
  });

  test('a run is converted once, and History then has its descents', async () => {
    const disk = skiedStore();
    const id = idOf(RECORDS.withLift);
    const first = await createArchive(disk.store).overview(id);
    disk.changes = 0;
    const archive = createArchive(disk.store);
    expect(await archive.overview(id)).toEqual(first);
    expect((await archive.newest(99)).runs).toContainEqual({ ...first.run, descentCount: 2 });
    expect(disk.changes).toBe(0);
  });

  test('a fall can be answered and a run deleted before it is converted', async () => {
    const { store, values } = skiedStore();
    const archive = createArchive(store);
    const { run, falls } = RECORDS.shortWithFall;
    await archive.setFallOutcome(run.id, falls[0].id, 'called');
    expect((await archive.read(run.id)).falls).toEqual([{ ...falls[0], outcome: 'called' }]);
    await archive.remove(idOf(RECORDS.withLift));
    expect([...values.keys()].filter(key => key.endsWith(idOf(RECORDS.withLift)))).toEqual([]);
  });

  test('launch converts nothing, and reads no more of 1,000 runs than of 100', async () => {
    const readsWith = async count => {
      const disk = skiedStore();
      const head = await read(disk.store, headKey(idOf(RECORDS.withLift)));
      for (const i of range(count)) {
        const startedAt = head.run.startedAt - (2 + Math.floor(i / 10)) * DAY_MS + i;
        await write(disk.store, headKey(`old${i}`), {
          ...head,
          run: { ...head.run, id: `old${i}`, startedAt },
        });
      }
      // A catalog of them all.
      disk.values.delete(ROOT_KEY);
      await createArchive(disk.store).newest(1);
      disk.values.set(FORMAT_KEY, '1');

      Object.assign(disk, { reads: [], listings: 0 });
      const archive = createArchive(disk.store);
      await Promise.all([
        archive.alert(),
        archive.open(),
        archive.lastScored(Infinity),
        archive.countedOn(SKIED_DAY),
      ]);
      expect((await archive.newest(50)).runs).toHaveLength(50);
      expect(disk.listings).toBe(0);
      expect(
        disk.reads.filter(key => key.includes('detail') && !key.endsWith(idOf(RECORDS.cutOff))),
      ).toEqual([]);
      return disk.reads.length;
    };
    expect(await readsWith(1000)).toBe(await readsWith(100));
  });

  test('a store that takes no write opens every run, and is converted once there is room', async () => {
    const disk = Object.assign(skiedStore(), { capacity: 0 });
    const archive = createArchive(disk.store);
    await archive.open();
    await expectAllThere(archive);
    expect(await archive.days(0, Infinity)).toHaveLength(3);
    expect(disk.values.get(FORMAT_KEY)).toBe('1');

    disk.capacity = Infinity;
    await archive.saveHeld(idOf(RECORDS.cutOff));
    expect(disk.values.get(FORMAT_KEY)).toBe('2');
    await expectAllThere(createArchive(disk.store));
  });
});

test.each([
  ['', () => true],
  [', also from its spare heads', ([key]) => !key.startsWith(HEAD_PREFIX)],
])('a store of format 2 opens with all that it held%s', async (_, kept) => {
  const archive = createArchive(faultyStore(new Map(Object.entries(FORMAT_2).filter(kept))).store);
  const recording = makeRecord('recording', 200, { startedAt: MORNING + 3_600_000, score: 80 });
  expect(await archive.open()).toEqual([recording.run]);
  expect(await archive.read('recording')).toEqual(recording);
  expect(await archive.read('long')).toEqual(withFall(makeRecord('long', 1300)));
  expect((await archive.overview('long')).points[0]).toMatchObject({ t: MORNING + 20, lat: 47.1 });
  expect((await archive.read('phases')).points.map(({ phase }) => phase)).toEqual([
    'skiing',
    'lift',
    'stopped',
    'walk',
    'vehicle',
  ]);
  expect((await archive.day(FIRST_DAY)).note).toEqual({ name: 'Ischgl', note: 'Nebel' });
  expect(await archive.piste({ runId: 'long', t: MORNING })).toMatchObject({
    name: 'Red 7',
    visits: [{ runId: 'long', startT: MORNING, score: 70, verticalM: 138 }, { distanceM: 611 }],
  });
  expect(await archive.seasons()).toEqual([{ hemisphere: 'north', year: 2025 }]);
  expect((await archive.history(9)).days[1].sketches.long).toHaveLength(5);
  expect((await archive.read('trimmed')).corrected).toMatchObject({
    original: makeRecord('trimmed', 60, { startedAt: MORNING - DAY_MS }),
    corrections: [{ type: 'trim' }],
  });
  expect(await archive.days(0, Infinity)).toMatchObject([
    { day: FIRST_DAY - 1, verticalM: 92, sides: { left: { count: 10, edgeAngleDeg: 30.35 } } },
    { day: FIRST_DAY, avgScore: 72.5, scoreVersion: 2, turnsPerDescent: 112.5, maxSpeedMs: 16.4 },
  ]);
  expect((await archive.session('lesson')).session).toMatchObject({
    pupilLabel: 'Schüler',
    runIds: ['phases'],
  });
  const pupils = await archive.pupils();
  expect(pupils).toMatchObject([
    { name: 'Neu', lessonCount: 1, lastDay: null },
    { name: 'Schüler', notes: 'Pflug', lessonCount: 1, lastDay: FIRST_DAY + 1 },
  ]);
  expect((await archive.pupil(pupils[1].id)).learner.shownStage).toBe('snowplough');
});

test('a newer format is refused untouched, and can only be cleared', async () => {
  const disk = storeOf(FORMAT_2);
  disk.values.set(FORMAT_KEY, '3');
  const { clear, hold, isHeld, ...calls } = createArchive(disk.store);
  for (const call of Object.values(calls)) {
    await expect(call(makeRecord('a'))).rejects.toThrow(NewerFormatError);
  }
  expect(disk.changes).toBe(0);
  await clear();
  expect(await calls.open()).toEqual([]);
});

test.each(['', 'x', '0', '2.5', '-3', '3\0', null])(
  'a format number of %j costs nothing',
  async text => {
    const disk = storeOf(FORMAT_2);
    if (text === null) disk.values.delete(FORMAT_KEY);
    else disk.values.set(FORMAT_KEY, text);
    const archive = createArchive(disk.store);
    await archive.ready();
    await archive.open();
    expect(await archive.newest(9)).toMatchObject({ runs: { length: 4 }, damagedIds: [] });
    expect(disk.values.get(FORMAT_KEY)).toBe('2');
  },
);

test('an unreadable number blocks nothing, and is neither overwritten nor given up on', async () => {
  const disk = storeOf(FORMAT_2);
  disk.values.set(FORMAT_KEY, '3');
  disk.unreadable = new Set([FORMAT_KEY, CLEARING_KEY]);
  const archive = createArchive(disk.store);
  await archive.ready();
  await archive.save(makeRecord('a'));
  expect((await archive.newest(9)).runs).toHaveLength(4);
  disk.unreadable.clear();
  await expect(archive.ready()).rejects.toThrow(NewerFormatError);
});

test('a store that fails altogether is ready, for a run can still be held', async () => {
  const { store } = Object.assign(faultyStore(), { changesLeft: 0 });
  await expect(createArchive(store).ready()).resolves.toBeUndefined();
});
