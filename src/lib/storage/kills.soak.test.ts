// Kills the app after every single key that a day's use writes or removes, and launches it again.
import { isDeepStrictEqual } from 'node:util';
import * as fc from 'fast-check';

import { faultyStore } from '~test/faultyStore';
import { begin, pupilNamed } from '~test/lessons';
import { FIRST_DAY, makeRecord, MORNING, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { ownerOf } from './keys';

const record = (id, seconds, changes = {}) =>
  makeRecord(id, seconds, { startedAt: MORNING + id.charCodeAt(0) * 1000, ...changes });
const checkpoint = run => ({
  act: archive => archive.checkpoint(run),
  outcome: runs => ({ ...runs, [run.run.id]: run }),
});
const save = run => ({ ...checkpoint(run), act: archive => archive.save(run) });
const remove = id => ({
  act: archive => archive.remove(id),
  outcome: ({ [id]: _removed, ...runs }) => runs,
});
const CLEAR = { act: archive => archive.clear(), outcome: () => ({}) };
const LESSON = { sessionId: 's' };

const DAY = [
  {
    act: archive => begin(archive, 's', pupilNamed('A')),
    outcome: runs => runs,
  },
  checkpoint(record('a', 30)),
  checkpoint(record('a', 600)),
  checkpoint(withFall(record('a', 1100))),
  save(withFall(record('a', 1090))),
  checkpoint(record('b', 40, LESSON)),
  checkpoint(record('c', 30, LESSON)),
  save(record('b', 45, LESSON)),
  save(record('c', 35, LESSON)),
  ...[...'defghijk'].map(id => save(record(id, 25))),
  save(record('a', 700)),
  ...[...'bdef'].map(remove),
  save(record('z', 2400)),
  remove('z'),
  checkpoint(record('l', 25)),
  { ...remove('l'), act: archive => archive.save(record('l', 10, { state: 'discarded' })) },
  checkpoint(record('n', 200)),
  { ...remove('n'), act: archive => archive.dropCheckpoint('n') },
  checkpoint(record('m', 560)),
  CLEAR,
];

/** Each step with the store before it, and the runs that a launch may find before and after. */
async function rehearse() {
  const disk = faultyStore(new Map([['ski/settings', '{}']]));
  const scenes = [];
  let before = {};
  for (const step of DAY) {
    const values = new Map(disk.values);
    disk.changes = 0;
    await step.act(createArchive(disk.store));
    scenes.push({ step, values, before, after: step.outcome(before), changes: disk.changes });
    before = step.outcome(before);
  }
  return scenes;
}

async function killed(values, changesLeft, act) {
  const disk = Object.assign(faultyStore(values), { changesLeft });
  await act(createArchive(disk.store)).catch(() => {});
}

/** Launches, and checks that the store is as before the step or as after it, with nothing stray. */
async function expectWhole(values, { before, after, step }) {
  const archive = createArchive(faultyStore(values).store);
  await archive.open();
  const { runs, damagedIds } = await archive.newest(Infinity);
  const found = {};
  for (const { id } of runs) found[id] = await archive.read(id);
  // Through JSON, because what Jest's sandbox parses has other prototypes.
  const same = expected =>
    isDeepStrictEqual(...[found, expected].map(x => JSON.parse(JSON.stringify(x))));
  if (!same(before) && !same(after)) expect(found).toEqual(after);
  expect(damagedIds).toEqual([]);
  expect(await archive.countedOn(FIRST_DAY)).toBeGreaterThanOrEqual(runs.length);
  expect((await archive.session('s'))?.runs ?? []).toEqual(
    runs.filter(run => run.sessionId).reverse(),
  );

  if (step === CLEAR && runs.length === 0) expect([...values.keys()]).toEqual([]);
  const owners = [...values.keys()].filter(key => key.includes('detail')).map(ownerOf);
  expect(new Set(owners.map(owner => owner.id + owner.generation)).size).toBe(runs.length);
  expect([...values.keys()].filter(key => key.includes('checkpoint'))).toEqual([]);
}

test('a kill at any point loses no run and leaves none half there', async () => {
  let kills = 0;
  for (const scene of await rehearse()) {
    for (let changes = 0; changes <= scene.changes; changes++, kills++) {
      const values = new Map(scene.values);
      await killed(values, changes, scene.step.act);
      // A step that has finished must have taken effect.
      await expectWhole(
        values,
        changes === scene.changes ? { ...scene, before: scene.after } : scene,
      );
    }
  }
  expect(kills).toBeGreaterThan(200);
});

test('nor do further kills during the launches that follow', async () => {
  const scenes = await rehearse();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...scenes),
      fc.nat(),
      fc.array(fc.nat(25), { minLength: 1, maxLength: 3 }),
      async (scene, seed, launches) => {
        const values = new Map(scene.values);
        await killed(values, seed % scene.changes, scene.step.act);
        for (const changes of launches) await killed(values, changes, archive => archive.open());
        await expectWhole(values, scene);
      },
    ),
    { numRuns: 200 },
  );
});

test('a kill while clearing a full store leaves each run whole or gone', async () => {
  const scene = (await rehearse()).at(-1);
  for (let changes = 0; changes < scene.changes; changes++) {
    const disk = Object.assign(faultyStore(new Map(scene.values)), {
      changesLeft: changes,
      capacity: 0,
    });
    await createArchive(disk.store)
      .clear()
      .catch(() => {});
    const archive = createArchive(faultyStore(disk.values).store);
    await archive.open();
    const { runs, damagedIds } = await archive.newest(Infinity);
    expect(damagedIds).toEqual([]);
    for (const { id } of runs) expect(await archive.read(id)).toEqual(scene.before[id]);
  }
});
