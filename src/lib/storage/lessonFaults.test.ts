// Pupils and lessons under kills, a full disk and damage.
import { range } from 'd3-array';
import * as fc from 'fast-check';

import { faultyStore, HARMS, sizeOf } from '~test/faultyStore';
import { begin, pupilNamed, register, runAt, teach, tracesOf } from '~test/lessons';
import { FIRST_DAY, MORNING } from '~test/storedRuns';

import { createArchive } from './archive';
import { headKey, ROOT_KEY, sessionKey, spareKey } from './keys';

const [A, B, C] = [pupilNamed('A'), pupilNamed('B', '#notes'), pupilNamed('C')];
const opening = (id, pupil) => archive =>
  archive.beginSession({ id, startedAt: MORNING, pupilId: pupil.id });

const STEPS = [
  archive => archive.savePupil(A),
  opening('a', A),
  archive => archive.save(runAt('a0', 0, 'a')),
  archive => archive.endSession('a'),
  archive => archive.savePupil(B),
  archive => archive.save(runAt('own', 24)),
  archive => archive.moveRun('own', B.id),
  archive => archive.moveRun('a0', B.id),
  archive => archive.moveRun('own', null),
  archive => archive.savePupil(C),
  opening('c', C),
  archive => archive.endSession('c'),
  archive => archive.remove('a0'),
  archive => archive.savePupil(C),
  opening('c', C),
  archive => archive.removePupil(C.id),
];

/** What a launch finds, having checked that no one else has left a trace. */
async function launched(values) {
  const archive = createArchive(faultyStore(values).store);
  await archive.open();
  const pupils = await register(archive);
  for (const { id, name } of [A, B, C].filter(({ name }) => !pupils[name])) {
    expect([...tracesOf(values, id), ...tracesOf(values, name)]).toEqual([]);
  }
  const own = (await archive.days(0, Infinity)).map(({ day }) => day);
  return JSON.stringify({ pupils, own, runs: (await archive.newest(9)).runs.length });
}

/** Runs `check` on the store before each step, with what a launch finds before and after it. */
async function eachStep(check) {
  const disk = faultyStore();
  for (const step of STEPS) {
    const values = new Map(disk.values);
    disk.changes = 0;
    await step(createArchive(disk.store));
    const [before, after] = [await launched(new Map(values)), await launched(new Map(disk.values))];
    await check({ step, values, before, after, changes: disk.changes });
  }
}

test('a kill at any point leaves a change made or not, and no stray name', () =>
  eachStep(async ({ step, values, before, after, changes }) => {
    for (const changesLeft of range(changes)) {
      const disk = Object.assign(faultyStore(new Map(values)), { changesLeft });
      await step(createArchive(disk.store)).catch(() => {});
      expect([before, after]).toContain(await launched(disk.values));
    }
  }));

test('however little room there is, a change is made or refused', () =>
  eachStep(async ({ step, values, before, after }) => {
    for (const capacity of [0, ...range(0, 9000, 1025).map(room => sizeOf(values) + room)]) {
      const disk = Object.assign(faultyStore(new Map(values)), { capacity });
      const expected = await step(createArchive(disk.store)).then(
        () => after,
        () => before,
      );
      expect(await launched(disk.values)).toBe(expected);
    }
  }));

async function school() {
  const disk = faultyStore();
  const archive = createArchive(disk.store);
  await teach(archive, 'a', A, 0, 2);
  await teach(archive, 'b', B, 1);
  await begin(archive, 'c', C, 2);
  return { disk, archive };
}
const SCHOOL = { '#A': [['a0', 'a1']], '#B': [['b0']], '#C': [[]] };

test('ending a lesson and deleting need no room', async () => {
  const { disk, archive } = await school();
  disk.capacity = 0;
  await archive.endSession('c');
  await archive.removePupil(A.id);
  await archive.remove('b0');
  for (const { name } of [A, B, C]) expect(tracesOf(disk.values, name)).toEqual([]);
  expect(await archive.pupils()).toEqual([]);
  expect(await createArchive(disk.store).pupils()).toEqual([]);
});

test.each(Object.keys(HARMS))('any one value %s costs no pupil, name or lesson', async harm => {
  const { values } = (await school()).disk;
  for (const key of [...values.keys()].filter(key => !/\/(c|#id-C)$/.test(key))) {
    for (const rebuilds of key.includes('catalog') ? [false] : [false, true]) {
      const disk = faultyStore(new Map(values));
      HARMS[harm](disk, key);
      if (rebuilds) disk.values.delete(ROOT_KEY);
      expect([key, await register(createArchive(disk.store))]).toEqual([key, SCHOOL]);
    }
  }
});

test.each([
  ['run', [headKey('b0'), spareKey(headKey('b0'))]],
  ['session', [sessionKey('b'), 'ski/catalog/lesson/b']],
])('a pupil outlasts a launch that cannot read their only %s', async (_, keys) => {
  const { disk, archive } = await school();
  disk.unreadable = new Set(keys);
  disk.values.delete(ROOT_KEY);
  await archive.open();
  disk.unreadable.clear();
  disk.values.delete(ROOT_KEY);
  expect(await register(archive)).toEqual(SCHOOL);
});

test('after any changes and rebuilds, the pupils are those with a run or an open lesson', () => {
  const pupil = fc.constantFrom(A, C);
  const run = fc.nat(3).map(n => ({ id: `run${n}`, hours: 13 * n }));
  const kind = fc.constantFrom('begin', 'ski', 'ski', 'end', 'move', 'own', 'remove', 'expel');
  const steps = fc.array(fc.record({ kind, pupil, run, rebuild: fc.boolean() }), {
    size: 'medium',
  });
  return fc.assert(
    fc.asyncProperty(steps, async steps => {
      const { store, values } = faultyStore();
      const archive = createArchive(store);
      const [whose, open, counted] = [new Map(), new Map(), new Set()];
      const lasting = () => [A, C].filter(p => open.has(p) || [...whose.values()].includes(p));
      for (const [i, { kind, pupil, run, rebuild }] of steps.entries()) {
        if (rebuild) values.delete(ROOT_KEY);
        if (kind === 'begin' && !open.has(pupil)) {
          await begin(archive, open.set(pupil, `s${i}`).get(pupil), pupil);
        } else if (kind === 'ski' && !whose.has(run.id)) {
          await archive.save(runAt(run.id, run.hours, open.get(pupil) ?? null));
          whose.set(run.id, open.has(pupil) ? pupil : null);
          if (run.hours < 15) counted.add(run.id);
        } else if (kind === 'end' && open.has(pupil)) {
          await archive.endSession(open.get(pupil));
          open.delete(pupil);
        } else if ((kind === 'move' || kind === 'own') && whose.has(run.id)) {
          const to = kind === 'move' && lasting().includes(pupil) ? pupil : null;
          await archive.moveRun(run.id, to?.id ?? null);
          whose.set(run.id, to);
        } else if (kind === 'remove') {
          await archive.remove(run.id);
          whose.delete(run.id);
        } else if (kind === 'expel') {
          await archive.removePupil(pupil.id);
          for (const [id, owner] of whose) if (owner === pupil) whose.delete(id);
          open.delete(pupil);
        }
        for (const one of [A, C]) {
          expect(tracesOf(values, one.id).length > 0).toBe(lasting().includes(one));
        }
      }
      const found = await register(archive);
      for (const one of lasting()) {
        const ids = [...whose].filter(([, owner]) => owner === one).map(([id]) => id);
        expect(found[one.name].flat().sort()).toEqual(ids.sort());
      }
      expect(await archive.countedOn(FIRST_DAY)).toBe(counted.size);
      const listed = await archive.pupils();
      values.delete(ROOT_KEY);
      expect(await archive.pupils()).toEqual(listed);
    }),
  );
});
