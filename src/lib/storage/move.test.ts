import { CorrectionError } from '~/engine/run/correctParts';
import { faultyStore, HARMS } from '~test/faultyStore';
import { RECORDS, skiedStore } from '~test/firstRelease';
import { begin, pupilNamed, register, runAt, teach, tracesOf } from '~test/lessons';
import { FIRST_DAY, makeRecord, MORNING, upTo } from '~test/storedRuns';

import { createArchive } from './archive';
import { DamagedRecordError } from './errors';

const [A, B] = [pupilNamed('A'), pupilNamed('B', '#notes')];
const OWN = makeRecord('own', 1300);

let disk, archive;
const relaunch = () => createArchive(disk.store);
beforeEach(() => {
  disk = faultyStore();
  archive = relaunch();
});

const progress = async of => ({
  days: await of.days(0, Infinity),
  seasons: await of.seasons(),
  last: await of.lastScored(Infinity),
  visits: (await of.piste({ runId: 'own', t: MORNING })).visits,
});

test("the owner's progress loses a run that is moved away, and has it again when it is back", async () => {
  await archive.save(OWN);
  await archive.savePupil(A);
  const before = await progress(archive);
  expect(before.visits).not.toEqual([]);

  await archive.moveRun('own', A.id);
  expect(await progress(relaunch())).toEqual({ days: [], seasons: [], last: null, visits: [] });
  expect(await register(archive)).toEqual({ '#A': [['own']] });
  expect(await archive.countedOn(FIRST_DAY)).toBe(1);

  await archive.moveRun('own', null);
  expect(await progress(relaunch())).toEqual(before);
  expect(await archive.read('own')).toEqual(OWN);
  expect(await archive.countedOn(FIRST_DAY)).toBe(1);
  expect(tracesOf(disk.values, '#')).toEqual([]);
});

test("a run joins the pupil's lesson of its day, or begins one", async () => {
  await teach(archive, 'a', A, 0, 2);
  await teach(archive, 'noon', B, 3);
  await teach(archive, 'afternoon', B, 6);
  await archive.save(runAt('late', 7));
  await archive.save(runAt('tomorrow', 24));
  for (const id of ['a1', 'late', 'tomorrow', 'noon0']) await archive.moveRun(id, B.id);
  expect(await register(relaunch())).toEqual({
    '#A': [['a0']],
    '#B': [['a1', 'noon0'], ['afternoon0', 'late'], ['tomorrow']],
  });
});

test('a pupil whose last run is moved away goes, but not before their lesson ends', async () => {
  await begin(archive, 's', B);
  await archive.save(runAt('run', 0, 's'));
  await archive.moveRun('run', null);
  expect(await register(archive)).toEqual({ '#B': [[]] });
  await archive.endSession('s');
  expect(tracesOf(disk.values, '#')).toEqual([]);
});

test('undoing a correction does not move the run back', async () => {
  await archive.save(OWN);
  await archive.correct('own', { type: 'trim', startT: MORNING, endT: MORNING + 200_000 });
  await teach(archive, 's', A, 1);
  await archive.moveRun('own', A.id);
  await archive.undoCorrection('own');
  expect(await relaunch().read('own')).toEqual({ ...OWN, run: { ...OWN.run, sessionId: 's' } });
});

test('a held run moves without any room, and is saved where it has gone', async () => {
  await teach(archive, 's', A, 1);
  await begin(archive, 't', B);
  disk.capacity = 0;
  archive.hold(runAt('held', 0, 't'));
  await archive.moveRun('held', A.id);
  expect(await register(archive)).toEqual({ '#A': [['held', 's0']], '#B': [[]] });
  disk.capacity = Infinity;
  await archive.saveHeld('held');
  await archive.endSession('t');
  expect(await register(relaunch())).toEqual({ '#A': [['held', 's0']] });
});

test.each([
  ['run', 'points.0', () => archive.save(OWN)],
  ['recording', 'sheet.1', () => archive.checkpoint(OWN)],
])('a damaged %s moves, and is whole again once it can be read', async (_, part, store) => {
  await store();
  const key = [...disk.values.keys()].find(key => key.includes(part));
  HARMS.unreadable(disk, key);
  archive = relaunch();
  await archive.open();
  expect(await archive.days(0, Infinity)).toHaveLength(1);
  await teach(archive, 's', A, 1);
  await archive.moveRun('own', A.id);
  expect(await archive.days(0, Infinity)).toEqual([]);
  expect(await archive.read('own')).toMatchObject({
    run: { sessionId: 's' },
    holes: expect.any(Array),
  });
  disk.unreadable.clear();
  expect(await relaunch().read('own')).toEqual({ ...OWN, run: { ...OWN.run, sessionId: 's' } });
  expect(await register(relaunch())).toEqual({ '#A': [['own', 's0']] });
});

test('a run of release 1.0 moves', async () => {
  disk = skiedStore();
  archive = relaunch();
  const [{ id }] = await archive.pupils();
  await archive.moveRun(RECORDS.withLift.run.id, id);
  const moved = [RECORDS.withLift, RECORDS.firstOfLesson, RECORDS.secondOfLesson];
  expect(await register(relaunch())).toEqual({ Zoë: [moved.map(({ run }) => run.id)] });
});

test('a recording, a missing run and an unknown pupil are refused', async () => {
  await archive.savePupil(A);
  await archive.save(OWN);
  await archive.checkpoint(upTo(runAt('live', 1), 20));
  await expect(archive.moveRun('live', A.id)).rejects.toThrow(CorrectionError);
  await expect(archive.moveRun('none', A.id)).rejects.toThrow(DamagedRecordError);
  await expect(archive.moveRun('own', 'nobody')).rejects.toThrow(DamagedRecordError);
  expect(await register(archive)).toEqual({ '#A': [] });
});
