import EventEmitter from 'eventemitter3';

import { createArchive } from '~/lib/storage/archive';
import { learnerKey, spareKey } from '~/lib/storage/keys';
import { TECHNIQUES } from '~/sim/skiing';
import { HOUR_MS } from '~/util/time';
import { faultyStore, HARMS } from '~test/faultyStore';
import { begin, pupilNamed, runAt, tracesOf } from '~test/lessons';
import { MORNING } from '~test/storedRuns';
import { resultOf, turnsOf } from '~test/skiedTurns';

import { Coaching } from './coaching';
import { NEWCOMER } from './learner';

const [A, B] = [pupilNamed('A'), pupilNamed('B')];
const WEEK_H = 7 * 24;
const RATES = { rates: { accel: 50, gyro: 25 } };
const [WEAK_LEFT, WEAK_RIGHT] = ['weakLeft', 'weakRight'].map(fault =>
  turnsOf({ faults: [fault] }, { seed: 1, ...RATES }),
);

const SNOWPLOUGH = turnsOf(TECHNIQUES.snowplough, RATES);

const settle = () => new Promise(resolve => setImmediate(resolve));

let disk;
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  disk = faultyStore();
});
afterEach(() => jest.useRealTimers());

async function launch() {
  const archive = createArchive(disk.store);
  const recorder = Object.assign(new EventEmitter(), { now: () => 0 });
  const coaching = new Coaching({
    recorder,
    archive,
    store: disk.store,
    settings: () => ({ verbosity: 'key', pro: true }),
    alarmSounds: () => false,
  });
  await coaching.load();
  const after = (...event) => (recorder.emit(...event), settle());
  const record = sessionId =>
    after('changed', { now: 0, status: 'recording', plan: { facility: null, sessionId } });
  return {
    archive,
    coaching,
    record,
    ski: turns => after('descentClosed', resultOf(turns), turns),
    learnerOf: async ({ id }) => (await archive.pupil(id)).learner,
    async teach(id, pupil, hours) {
      await begin(archive, id, pupil, hours);
      await archive.save(runAt(`${id}0`, hours, id));
      await record(id);
    },
  };
}

async function afterOneLesson() {
  const app = await launch();
  await app.teach('first', A, 0);
  await app.ski(WEAK_LEFT);
  await app.archive.endSession('first');
  return app;
}

test("a pupil's coach goes on a week later, and a new name changes nothing", async () => {
  const first = await afterOneLesson();
  await first.archive.savePupil({ ...A, name: 'Renamed' });
  const app = await launch();
  await app.teach('second', A, WEEK_H);
  expect(app.coaching.view.lesson).toEqual({
    id: 'second',
    pupil: first.coaching.view.lesson.pupil,
  });
  await app.ski(WEAK_LEFT);
  expect(app.coaching.view.remark.debrief).toMatchObject({ change: 0, reviewed: {} });
  expect(await app.learnerOf(A)).toMatchObject({ focus: { fault: 'weakLeft', descents: 1 } });
  expect(app.coaching.view.owner).toBe(NEWCOMER);
  expect(disk.values.has('ski/coach')).toBe(false);
});

test('each descent goes to the coach of the plan, also when the recording never pauses', async () => {
  const app = await afterOneLesson();
  await app.teach('next', B, 1);
  expect(app.coaching.view).toMatchObject({
    lesson: { id: 'next', pupil: NEWCOMER },
    remark: null,
  });
  await app.ski(WEAK_RIGHT);
  await app.record(null);
  expect(app.coaching.view.lesson).toBeNull();
  await app.ski(WEAK_RIGHT);
  const learners = [await app.learnerOf(A), await app.learnerOf(B), app.coaching.view.owner];
  expect(learners.map(({ focus, recent }) => [focus.fault, recent.length])).toEqual([
    ['weakLeft', 1],
    ['weakRight', 1],
    ['weakRight', 1],
  ]);
});

test('what is learned of a deleted pupil is stored nowhere', async () => {
  const app = await afterOneLesson();
  await app.archive.removePupil(A.id);
  await app.archive.save(runAt('late', 1, 'first'));
  await app.ski(WEAK_LEFT);
  expect([...tracesOf(disk.values, '#'), ...tracesOf(disk.values, 'passedDrills')]).toEqual([]);
});

test('a learner that found no room serves the next lesson, and is stored in the end', async () => {
  const app = await afterOneLesson();
  await begin(app.archive, 'second', A, 1);
  disk.capacity = 0;
  await app.ski(WEAK_LEFT);
  await app.record('second');
  await app.ski(WEAK_LEFT);
  disk.capacity = Infinity;
  await jest.advanceTimersByTimeAsync(3000);
  await settle();
  expect((await app.learnerOf(A)).recent).toHaveLength(3);
});

describe('a run that is deleted or moved', () => {
  const at = (hours, turns) => {
    const shiftMs = MORNING + hours * HOUR_MS + 1000 - turns[0].startT;
    return turns.map(turn => ({
      ...turn,
      startT: turn.startT + shiftMs,
      endT: turn.endT + shiftMs,
    }));
  };
  const remove = ({ coaching, archive }, id) =>
    coaching.letGo(id, () => archive.remove(id)).then(settle);

  async function ownerAfter(...runs) {
    const app = await launch();
    await app.record(null);
    for (const [hours, descents] of runs.entries()) {
      await app.archive.save(runAt(`run${hours}`, hours));
      for (const turns of descents) await app.ski(at(hours, turns));
    }
    return app;
  }

  test("takes its stage and focus along, and the owner's own are back", async () => {
    const app = await ownerAfter([WEAK_LEFT], [SNOWPLOUGH, SNOWPLOUGH, SNOWPLOUGH]);
    expect(app.coaching.view.owner.shownStage).toBe('snowplough');
    await app.archive.savePupil(A);
    await app.coaching.letGo('run1', () => app.archive.moveRun('run1', A.id));
    await settle();
    expect((await launch()).coaching.view.owner).toMatchObject({
      shownStage: 'carving',
      recent: [{ stage: 'carving' }],
      lastScore: null,
    });
  });

  test('leaves a focus that is older, with the figures of the last descent that remains', async () => {
    const app = await ownerAfter([WEAK_LEFT]);
    const { showing } = app.coaching.view.owner.focus;
    await app.archive.save(runAt('later', 1));
    await app.ski(at(1, turnsOf({ faults: ['weakLeft'] }, { seed: 2, ...RATES })));
    await remove(app, 'later');
    expect(app.coaching.view.owner.focus).toMatchObject({
      fault: 'weakLeft',
      showing,
      descents: 1,
    });
  });

  test('gives up a focus that it led to', async () => {
    const app = await ownerAfter([WEAK_LEFT], [WEAK_RIGHT]);
    await remove(app, 'run0');
    expect(app.coaching.view.owner).toMatchObject({
      focus: { fault: 'weakRight' },
      lastScore: { score: resultOf(WEAK_RIGHT).score },
    });
    await remove(app, 'run1');
    expect(app.coaching.view.owner).toMatchObject({ focus: null, shownStage: null, recent: [] });
  });

  test('is unlearned with what a trim has cut off', async () => {
    const app = await ownerAfter([WEAK_LEFT]);
    const { startedAt, endedAt } = (await app.archive.read('run0')).run;
    await app.archive.correct('run0', { type: 'trim', startT: startedAt + 5000, endT: endedAt });
    await remove(app, 'run0');
    expect(app.coaching.view.owner).toMatchObject({ focus: null, recent: [] });
  });

  test('changes nothing if it is an import of the same time, or if it stays', async () => {
    const app = await ownerAfter([WEAK_LEFT]);
    const before = app.coaching.view.owner;
    await app.archive.save(runAt('import', 0, null, { mode: 'imported' }));
    await remove(app, 'import');
    await expect(
      app.coaching.letGo('run0', () => Promise.reject(new Error('full'))),
    ).rejects.toThrow('full');
    expect(app.coaching.view.owner).toBe(before);
  });

  test("is unlearned by its pupil's coach, also with the last run of an earlier lesson", async () => {
    const app = await launch();
    await app.teach('first', A, 0);
    await app.ski(at(0, WEAK_LEFT));
    await app.archive.endSession('first');
    await app.teach('second', A, 1);
    await app.ski(at(1, WEAK_RIGHT));
    await remove(app, 'first0');
    expect(await app.learnerOf(A)).toMatchObject({ focus: { fault: 'weakRight' }, recent: [{}] });
    expect(app.coaching.view.lesson.pupil).toEqual(await app.learnerOf(A));
  });
});

describe("a backup of the owner's learner", () => {
  async function ownerAfter(...descents) {
    disk = faultyStore();
    const app = await launch();
    await app.record(null);
    for (const turns of descents) await app.ski(turns);
    return app.coaching.owner;
  }
  const backupAfter = async (...descents) => ({
    ...(await ownerAfter(...descents)).learner,
    drillId: 'shortTurns',
    passedDrills: ['garlands'],
  });

  test('is what a new phone knows, also after a relaunch and a second restore', async () => {
    const backup = { ...(await backupAfter(WEAK_LEFT)), chosenStage: 'carving' };
    const owner = await ownerAfter();
    await owner.restore(backup);
    await owner.restore(backup);
    await settle();
    expect((await launch()).coaching.view.owner).toEqual(backup);
  });

  test('outweighs a shorter record', async () => {
    const backup = await backupAfter(WEAK_LEFT, WEAK_LEFT);
    const owner = await ownerAfter(WEAK_RIGHT);
    await owner.restore(backup);
    expect(owner.learner.focus).toEqual(backup.focus);
  });

  test('adds only its passed drills to one that is as long', async () => {
    const backup = await backupAfter(WEAK_LEFT);
    const owner = await ownerAfter(WEAK_RIGHT);
    const before = owner.learner;
    await owner.restore(backup);
    expect(owner.learner).toEqual({ ...before, passedDrills: ['garlands'] });
  });
});

describe.each([
  ['the owner', 'ski/coach', null, view => view.owner],
  ['a pupil', learnerKey(A.id), 'open', view => view.lesson.pupil],
])('the stored learner of %s', (_, key, sessionId, shown) => {
  async function skiing() {
    const app = await launch();
    await app.record(sessionId);
    return app;
  }

  beforeEach(async () => {
    const app = await launch();
    await begin(app.archive, 'open', A);
    const learner = { ...NEWCOMER, passedDrills: ['shortTurns'] };
    await app.archive.saveLearner(A.id, learner);
    app.coaching.owner.learner = learner;
    await app.record(sessionId);
    for (let descent = 0; descent < 3; descent++) await app.ski(WEAK_LEFT);
  });

  test('is left alone while it cannot be read, and taken up once it can', async () => {
    const before = disk.values.get(key);
    for (const copy of [key, spareKey(key)]) HARMS.unreadable(disk, copy);
    const app = await skiing();
    await app.ski(WEAK_RIGHT);
    expect(shown(app.coaching.view).focus.fault).toBe('weakRight');
    expect(disk.values.get(key)).toBe(before);

    disk.unreadable.clear();
    await app.ski(WEAK_RIGHT);
    const learner = shown(app.coaching.view);
    expect(learner).toMatchObject({
      passedDrills: ['shortTurns'],
      focus: { fault: 'weakLeft' },
      lastScore: { score: resultOf(WEAK_RIGHT).score },
    });
    expect(shown((await skiing()).coaching.view)).toEqual(learner);
  });

  test('keeps its chosen stage, however much is learned before it can be read', async () => {
    const first = await skiing();
    if (sessionId) await first.archive.saveLearner(A.id, { ...NEWCOMER, chosenStage: 'carving' });
    else first.coaching.owner.chooseStage('carving');
    await settle();
    for (const copy of [key, spareKey(key)]) HARMS.unreadable(disk, copy);
    const app = await skiing();
    for (let descent = 0; descent < 3; descent++) await app.ski(WEAK_RIGHT);
    disk.unreadable.clear();
    await app.ski(WEAK_RIGHT);
    expect(shown((await skiing()).coaching.view).chosenStage).toBe('carving');
  });

  test('outlasts one garbled copy', async () => {
    const learner = shown((await skiing()).coaching.view);
    HARMS['cut short'](disk, key);
    expect(shown((await skiing()).coaching.view)).toEqual(learner);
  });

  test('is learned anew when both copies are garbled', async () => {
    for (const copy of [key, spareKey(key)]) HARMS['cut short'](disk, copy);
    await (await skiing()).ski(WEAK_RIGHT);
    expect(shown((await skiing()).coaching.view).focus.fault).toBe('weakRight');
  });
});
