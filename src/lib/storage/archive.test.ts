import { makeRecord } from '~test/storedRuns';
import { createArchive } from './archive';
import { createMemoryStore } from './memoryStore';
test('smoke', async () => {
  const s = createMemoryStore();
  const a = createArchive(s);
  await a.open();
  const r = makeRecord('a', 3000);
  await a.checkpoint(r, { points: 2500, turns: 1000 });
  const b = createArchive(s);
  expect(await b.open()).toEqual([r.run]);
  expect(await b.read('a')).toEqual(r);
  expect((await b.newest(5)).runs).toEqual([r.run]);
});
