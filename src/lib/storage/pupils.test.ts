import { range } from 'd3-array';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/model/day';
import { faultyStore } from '~test/faultyStore';
import { begin, pupilNamed, register, runAt, teach, tracesOf } from '~test/lessons';
import FORMAT_1 from '~test/storageFormat1.json';
import { FIRST_DAY, MORNING, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { DamagedRecordError } from './errors';
import { headKey, pupilKey, ROOT_KEY, sessionKey, spareKey } from './keys';
import { read, write } from './values';

const [A, B] = [pupilNamed('A'), pupilNamed('B', '#afraid of the carpet')];
const WEEK_H = 7 * 24;

let disk, archive;
const relaunch = () => createArchive(disk.store);
beforeEach(() => {
  disk = faultyStore();
  archive = relaunch();
});

test('a pupil has their lessons over weeks, and the latest taught comes first', async () => {
  await teach(archive, 'later', A, WEEK_H);
  await teach(archive, 'b', B, 1);
  await teach(archive, 'first', A, 0, 2);
  await archive.savePupil(pupilNamed('New'));
  expect(await relaunch().pupils()).toEqual([
    { ...A, lessonCount: 2, lastDay: FIRST_DAY + 7 },
    { ...B, lessonCount: 1, lastDay: FIRST_DAY },
    { ...pupilNamed('New'), lessonCount: 0, lastDay: null },
  ]);
  expect(await archive.pupil(A.id)).toMatchObject({
    pupil: A,
    learner: null,
    lessons: [
      { session: { id: 'first', pupilId: A.id, runIds: ['first0', 'first1'] } },
      { session: { id: 'later', pupilLabel: A.name }, runs: [{ id: 'later0' }] },
    ],
  });
  expect(await archive.pupil('nobody')).toBeNull();
  expect(await archive.days(0, Infinity)).toEqual([]);
});

test('a lesson has its runs that do not count, but not among its ids', async () => {
  await begin(archive, 's', A);
  await archive.save(runAt('late', 2, 's'));
  await archive.save(withFall(runAt('fall', 1, 's', { state: 'discarded' })));
  await archive.save(runAt('early', 0, 's'));
  await archive.save(runAt('nothing', 3, 's', { state: 'discarded' }));
  const { session, runs } = await relaunch().session('s');
  expect(session).toEqual({
    id: 's',
    startedAt: MORNING,
    pupilId: A.id,
    pupilLabel: A.name,
    runIds: ['early', 'late'],
  });
  expect(runs.map(run => run.id)).toEqual(['early', 'fall', 'late']);
});

test('a name is stored in one place, tidied, and every lesson follows it', async () => {
  await teach(archive, 's', A, 0);
  await archive.savePupil({ id: A.id, name: ` ${'⛷'.repeat(99)}`, notes: 'n'.repeat(3000) });
  expect((await archive.pupil(A.id)).pupil).toMatchObject({
    name: '⛷'.repeat(MAX_NAME_LENGTH),
    notes: 'n'.repeat(MAX_NOTE_LENGTH),
  });
  expect(tracesOf(disk.values, '⛷')).toEqual([pupilKey(A.id), spareKey(pupilKey(A.id))]);
  expect(tracesOf(disk.values, A.name)).toEqual([]);
  await archive.savePupil({ ...A, name: ' ' });
  expect((await archive.session('s')).session.pupilLabel).toBeNull();
});

test('a lesson needs a pupil', async () => {
  const start = { id: 's', startedAt: MORNING, pupilId: 'nobody' };
  await expect(archive.beginSession(start)).rejects.toThrow(DamagedRecordError);
  expect(await archive.session('s')).toBeNull();
});

describe('nothing of a pupil is left', () => {
  afterEach(async () => {
    expect(tracesOf(disk.values, '#')).toEqual([]);
    expect(await relaunch().pupils()).toEqual([]);
  });

  test('once they are removed, and their runs go on counting', async () => {
    await teach(archive, 's', B, 0, 2);
    await begin(archive, 'open', B, 1);
    archive.hold(runAt('held', 1, 'open'));
    await archive.removePupil(B.id);
    expect((await archive.newest(9)).runs).toEqual([]);
    expect(await relaunch().countedOn(FIRST_DAY)).toBe(3);
  });

  test('once their last run is deleted', async () => {
    await teach(archive, 's', B, 0);
    await teach(archive, 't', B, WEEK_H);
    await archive.remove('s0');
    expect(await archive.session('s')).toBeNull();
    expect(await register(archive)).toEqual({ '#B': [['t0']] });
    await archive.remove('t0');
  });

  test.each(['save', 'hold'])('at the end of a lesson whose run was deleted (%s)', async how => {
    await begin(archive, 's', B);
    await archive[how](runAt('run', 0, 's'));
    await archive.remove('run');
    expect(await register(relaunch())).toEqual({ '#B': [[]] });
    await archive.endSession('s');
  });

  test('at the end of an empty first lesson, without notes', () => teach(archive, 's', A, 0, 0));

  test('when the recording that a lesson ended on comes to nothing', async () => {
    await begin(archive, 's', A);
    await archive.checkpoint(runAt('live', 0, 's'));
    await archive.endSession('s');
    expect(await archive.pupil(A.id)).not.toBeNull();
    await archive.dropCheckpoint('live');
  });
});

test('a pupil who has notes and never had a run outlasts an empty lesson, and a rebuild', async () => {
  await teach(archive, 's', B, 0, 0);
  disk.values.delete(ROOT_KEY);
  expect(await archive.pupil(B.id)).toEqual({ pupil: B, learner: null, lessons: [] });
  expect(await archive.session('s')).toBeNull();
});

test('a lesson that ends on a run which is held, or cut off by a kill, keeps it', async () => {
  await begin(archive, 's', A);
  archive.hold(runAt('held', 0, 's'));
  await archive.endSession('s');
  expect(await archive.pupils()).toEqual([{ ...A, lessonCount: 1, lastDay: FIRST_DAY }]);
  await archive.saveHeld('held');

  await begin(archive, 't', B, 1);
  await archive.checkpoint(runAt('live', 1, 't'));
  await archive.endSession('t');
  disk.values.delete(ROOT_KEY);
  const next = relaunch();
  await next.pupils();
  await next.open();
  expect(await register(next)).toEqual({ '#A': [['held']], '#B': [['live']] });
});

test('a run that arrives after its pupil was removed goes to a nameless one', async () => {
  await begin(archive, 's', A);
  await archive.removePupil(A.id);
  await archive.save(runAt('late', 0, 's'));
  expect(await register(archive)).toEqual({ '': [['late']] });
  expect(tracesOf(disk.values, '#')).toEqual([]);
});

test('500 pupils take a read each, and a save in a lesson reads none of them', async () => {
  for (const i of range(500)) await archive.savePupil(pupilNamed(i, 'notes'));
  await begin(archive, 's', A);
  Object.assign(disk, { reads: [], listings: 0 });
  expect(await archive.pupils()).toHaveLength(501);
  expect(disk.reads.length).toBeLessThan(510);
  await archive.save(runAt('run', 0, 's'));
  expect(disk.reads.length).toBeLessThan(540);
  expect(disk.listings).toBe(0);
});

describe('the sessions of release 1.0', () => {
  const LESSONS = { same: 'Schüler', bare1: null, bare2: null, emptied: '#Gone' };

  /** Beside the fixture's own lesson, which has the run `lap`. */
  beforeEach(async () => {
    disk = faultyStore(new Map(Object.entries(FORMAT_1)));
    const head = await read(disk.store, headKey('lap'));
    for (const [i, [id, pupilLabel]] of Object.entries(LESSONS).entries()) {
      const startedAt = head.run.startedAt + i + 1;
      await write(disk.store, sessionKey(id), { id, startedAt, pupilLabel });
      const run = { ...head.run, id: `of-${id}`, sessionId: id, startedAt };
      if (id !== 'emptied') await write(disk.store, headKey(run.id), { ...head, run });
    }
  });

  test.each([Infinity, 0])('become pupils by their labels, with room for %d', async capacity => {
    disk.capacity = capacity;
    const pupils = await relaunch().pupils();
    expect(pupils).toMatchObject([
      { name: '', lessonCount: 1 },
      { name: '', lessonCount: 1 },
      { name: 'Schüler', lessonCount: 2 },
    ]);
    expect(tracesOf(disk.values, '#Gone')).toEqual([]);
    disk.capacity = Infinity;
    expect(await relaunch().pupils()).toEqual(pupils);
    expect(tracesOf(disk.values, 'Schüler').filter(key => !key.includes('pupil'))).toEqual([]);
  });

  test.each([Infinity, 0])('stay open before a first run, with room for %d', async capacity => {
    disk.values.set('ski/settings', JSON.stringify({ state: { openSessionId: 'emptied' } }));
    disk.capacity = capacity;
    archive = relaunch();
    expect((await archive.session('emptied')).session.pupilLabel).toBe('#Gone');
    disk.values.set('ski/settings', JSON.stringify({ state: { openSessionId: null } }));
    await archive.endSession('emptied');
    expect(tracesOf(disk.values, '#Gone')).toEqual([]);
  });

  test('lose no label to a kill', async () => {
    const [before, expected] = [new Map(disk.values), await relaunch().pupils()];
    for (const changesLeft of range(disk.changes)) {
      const values = new Map(before);
      const { store } = Object.assign(faultyStore(values), { changesLeft });
      await createArchive(store)
        .pupils()
        .catch(() => {});
      expect(await createArchive(faultyStore(values).store).pupils()).toEqual(expected);
    }
  });

  test('pass their label on to a new lesson, when there was no room to convert them', async () => {
    disk.capacity = 0;
    archive = relaunch();
    await archive.open();
    const { id } = (await archive.pupils()).at(-1);
    disk.capacity = Infinity;
    await archive.save(runAt('own', 500));
    await archive.moveRun('own', id);
    for (const run of ['lap', 'of-same']) await archive.remove(run);
    expect((await relaunch().pupil(id)).pupil.name).toBe('Schüler');
  });

  test('keep no former name, also when there was no room to convert them', async () => {
    disk.capacity = 0;
    archive = relaunch();
    const pupil = (await archive.pupils()).at(-1);
    disk.capacity = Infinity;
    await archive.savePupil({ ...pupil, name: 'Renamed' });
    expect(tracesOf(disk.values, 'Schüler')).toEqual([]);
    expect((await relaunch().session('same')).session.pupilLabel).toBe('Renamed');
  });
});
