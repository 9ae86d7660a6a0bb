// Pupils and lessons through a backup.
import { range } from 'd3-array';
import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { NEWCOMER } from '~/lib/coaching/learner';
import { createArchive } from '~/lib/storage/archive';
import { learnerKey, lessonKey, pupilKey, sessionKey } from '~/lib/storage/keys';
import { coached } from '~test/coachRig';
import { HARMS, sizeOf } from '~test/faultyStore';
import { BACKUP, skiedStore } from '~test/firstRelease';
import { begin, register, tracesOf } from '~test/lessons';
import { idOf, sampleRun } from '~test/runFiles';
import { cancelledAt, transferRig } from '~test/transferRig';

const A = { id: idOf(801), name: '#A', notes: '#leans "back"' };
const NAMESAKE = { id: idOf(802), name: '#A', notes: '' };
const WEEK_MIN = 7 * 24 * 60;
const LESSONS = [
  [idOf(901), A, [0, 1]],
  [idOf(902), NAMESAKE, [60]],
  [idOf(903), A, [WEEK_MIN]],
];

const { coach, ski } = coached();
for (const faults of [['weakLeft'], ['weakLeft'], []]) ski({ faults });
const LEARNER = coach.learner;

/** The last lesson is still open. */
async function school() {
  const rig = transferRig();
  for (const [id, pupil, runs] of LESSONS) {
    await begin(rig.archive, id, pupil, runs[0] / 60);
    for (const n of runs) {
      await rig.archive.save(sampleRun(n, 30, { sessionId: id, countsTowardLimit: false }));
    }
    if (id !== idOf(903)) await rig.archive.endSession(id);
  }
  await rig.archive.saveLearner(A.id, LEARNER);
  return rig;
}

const filesOf = async archive =>
  Promise.all((await archive.pupils()).map(({ id }) => archive.pupil(id)));

let backup, expected, first;
beforeAll(async () => {
  const rig = await school();
  [backup, expected] = [await rig.zipOfAll('json'), await filesOf(rig.archive)];
  first = strFromU8(Object.values(unzipSync(backup))[0]);
});

test('pupils come back with their lessons, notes and coach, and the lessons are closed', async () => {
  const { archive, disk, importBytes } = transferRig();
  await importBytes(backup);
  expect(expected).toMatchObject([{ pupil: A, learner: LEARNER }, { pupil: NAMESAKE }]);
  expect(await filesOf(archive)).toEqual(expected);
  for (const { id } of (await archive.newest(9)).runs) await archive.remove(id);
  expect(tracesOf(disk.values, '#')).toEqual([]);
});

test('what the phone has stays: a new name, notes, a coach and a move', async () => {
  const { archive, importBytes } = await school();
  await archive.savePupil({ ...A, name: 'Renamed', notes: 'Newer' });
  await archive.saveLearner(A.id, { ...LEARNER, focus: null });
  await archive.moveRun(idOf(60), null);
  const before = await filesOf(archive);
  await archive.remove(idOf(0));
  expect(await importBytes(backup)).toMatchObject({ added: { length: 1 }, duplicates: 3 });
  expect(await filesOf(archive)).toEqual(before);
});

test('repairing a moved run leaves it where it is', async () => {
  const { archive, disk, importBytes } = await school();
  await archive.moveRun(idOf(60), null);
  disk.values.delete([...disk.values.keys()].find(key => key.endsWith(`points.0/${idOf(60)}`)));
  expect(await importBytes(backup)).toMatchObject({ repaired: 1 });
  expect((await archive.read(idOf(60))).run.sessionId).toBeNull();
  expect(await archive.pupil(NAMESAKE.id)).toBeNull();
});

test('a garbled name, coach and lesson are mended', async () => {
  const { archive, disk, importBytes } = await school();
  const keys = [pupilKey(A.id), learnerKey(A.id), sessionKey(idOf(902)), lessonKey(idOf(902))];
  for (const key of keys) HARMS['cut short'](disk, key);
  expect(await filesOf(archive)).not.toEqual(expected);
  await importBytes(backup);
  expect(await filesOf(archive)).toEqual(expected);
});

test('cancelling leaves no name behind', async () => {
  const { disk, importBytes } = transferRig();
  await importBytes(backup, cancelledAt(0.7)).catch(() => {});
  expect(disk.charsWritten).toBeGreaterThan(0);
  expect(tracesOf(disk.values, '#')).toEqual([]);
});

test('a kill or a full disk leaves a run with its pupil or neither, and the next try does the rest', async () => {
  const whole = transferRig();
  await whole.importBytes(first);
  const faults = [
    ...range(whole.disk.changes).map(changesLeft => ({ changesLeft })),
    ...range(0, sizeOf(whole.disk.values), 1025).map(capacity => ({ capacity })),
  ];
  for (const fault of faults) {
    const rig = transferRig();
    Object.assign(rig.disk, fault);
    await rig.importBytes(first).catch(() => {});
    const { archive, disk, importBytes } = transferRig(rig.disk.values);
    await archive.open();
    const stored = await archive.has(idOf(0));
    expect([fault, await register(archive)]).toEqual([fault, stored ? { '#A': [[idOf(0)]] } : {}]);
    expect(tracesOf(disk.values, '#').length > 0).toBe(stored);
    await importBytes(first);
    expect(await filesOf(archive)).toEqual(await filesOf(whole.archive));
  }
});

describe('those who have no run', () => {
  const NEW = { id: idOf(803), name: '#C', notes: '#starts on Monday' };
  const coachOf = learner => ({ learner, restore: jest.fn(async () => {}) });

  test('go to a new phone too: a pupil who is yet to be taught, and the owner’s coach', async () => {
    const old = transferRig((await school()).disk.values, coachOf(LEARNER));
    await old.archive.savePupil(NEW);
    const zip = await old.zipOfAll('json');
    const ownerCoach = coachOf(NEWCOMER);
    const { archive, importBytes } = transferRig(new Map(), ownerCoach);

    await importBytes(zip, cancelledAt(1));
    expect([await archive.pupils(), ownerCoach.restore.mock.calls]).toEqual([[], []]);
    expect(await importBytes(zip)).toMatchObject({ pupils: 1, failures: [] });
    expect(await filesOf(archive)).toEqual([
      ...expected,
      { pupil: NEW, learner: null, lessons: [] },
    ]);
    expect(ownerCoach.restore.mock.calls).toEqual([[LEARNER]]);

    await archive.savePupil({ ...NEW, notes: 'Newer' });
    expect(await importBytes(zip)).toMatchObject({ pupils: 0 });
    expect((await archive.pupil(NEW.id)).pupil.notes).toBe('Newer');
  });

  test('are a backup by themselves, in which a damaged learner is named and costs nobody', async () => {
    const old = transferRig(new Map(), coachOf({ ...LEARNER, focus: 7 }));
    await old.archive.savePupil(NEW);
    const { archive, importBytes } = transferRig();
    expect((await importBytes(await old.zipOfAll('json'))).failures).toMatchObject([
      { file: 'file/coaching/skiers.json', error: { reason: 'coachLost' } },
    ]);
    expect(await archive.pupils()).toMatchObject([NEW]);
  });
});

test('a backup of release 1.0 gives the pupils that its store does', async () => {
  const { archive, importBytes } = transferRig();
  await importBytes(BACKUP);
  const upgraded = await createArchive(skiedStore().store).pupils();
  expect(upgraded).toMatchObject([{ name: 'Zoë', lessonCount: 1 }]);
  expect(await archive.pupils()).toEqual(upgraded);
});

test('whatever a file has in a learner, the run restores and the coach can go on', () => {
  const pathsIn = (value, path) => [
    path,
    ...Object.entries(typeof value === 'object' ? (value ?? {}) : {})
      .slice(0, Array.isArray(value) ? 1 : Infinity)
      .flatMap(([name, inner]) => pathsIn(inner, [...path, name])),
  ];
  const odd = fc.constantFrom(undefined, null, -1, 0.5, 1e300, 'x', 'carving', [], [null], {});
  const paths = fc.constantFrom(...pathsIn(LEARNER, ['learner']));
  return fc.assert(
    fc.asyncProperty(paths, odd, async (path, value) => {
      const json = JSON.parse(first);
      path.slice(0, -1).reduce((at, name) => at[name], json.labels.pupil)[path.at(-1)] = value;
      const { archive, importBytes } = transferRig();
      const { added, failures } = await importBytes(JSON.stringify(json));
      expect(added).toHaveLength(1);
      const { pupil, learner } = await archive.pupil(A.id);
      expect(pupil).toEqual(A);
      if (learner) expect(coached({ learner }).ski().debrief.score).not.toBeNaN();
      const isLost = !learner && !!json.labels.pupil.learner;
      expect(failures.map(({ error }) => error.reason)).toEqual(isLost ? ['coachLost'] : []);
      if (value === 1e300) expect(learner).toBeNull();
    }),
    { numRuns: 60 },
  );
});
