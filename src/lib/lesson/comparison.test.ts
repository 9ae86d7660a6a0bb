import { replay } from '~/lib/replay/replay';
import { simulate } from '~/sim/simulate';
import { TECHNIQUES } from '~/sim/skiing';
import { makeRun } from '~test/storedRuns';

import { compareRuns, pairingOf, scoredRuns, thirdOf } from './comparison';

const lesson = (...scores) =>
  scores.map((score, i) =>
    makeRun(`run${i}`, { startedAt: i, score, ...(score === null && { subscores: null }) }),
  );
const totalOf = (runs, split = { by: 'ends' }) =>
  compareRuns(pairingOf(scoredRuns(runs), split)).changes[0];

test('runs without a score, and those that do not count, are left out, and the rest go by time', () => {
  const runs = [...lesson(null, 50, 90, null), makeRun('short', { state: 'discarded' })].reverse();
  expect(scoredRuns(runs).map(({ id }) => id)).toEqual(['run1', 'run2']);
  expect(totalOf(runs)).toEqual({ name: 'score', before: 50, after: 90, delta: 40, clear: true });
});

test('a change within the noise is not clear, and more runs make a smaller one clear', () => {
  expect(totalOf(lesson(50, 57))).toMatchObject({ delta: 7, clear: false });
  expect(totalOf(lesson(50, 37))).toMatchObject({ delta: -13, clear: true });
  expect(totalOf(lesson(50, 50, 50, 0, 0, 0, 58, 58, 58), { by: 'thirds' })).toMatchObject({
    delta: 8,
    clear: true,
  });
});

test('any two runs can be chosen', () => {
  const runs = lesson(10, 20, 30, 40);
  expect(totalOf(runs, { by: 'choice', before: 'run1', after: 'run2' })).toMatchObject({
    before: 20,
    after: 30,
  });
  expect(totalOf(runs, { by: 'choice', before: 'run1', after: 'gone' })).toMatchObject({
    before: 20,
    after: 40,
  });
});

test.each([
  [2, null],
  [5, null],
  [6, 2],
  [10, 3],
])('a third of %i runs is offered as %s', (runs, third) => {
  expect(thirdOf(lesson(...Array(runs).fill(50)))).toBe(third);
});

test.each([
  ['indoors and then outdoors', { indoorDropM: 80 }, {}, ['balance', 'speedControl']],
  ['without and then with music', {}, { bpm: 77 }, ['rhythm']],
])('the same skiing %s has not changed', async (_, first, second, leftOut) => {
  const acts = [
    { kind: 'stand', seconds: 5 },
    {
      kind: 'ski',
      ...TECHNIQUES.skidded,
      leanDeg: 16,
      faults: ['zShaped', 'lateEdging'],
      turns: 20,
      dropM: 80,
    },
  ];
  const [[before], [after]] = [
    await replay(simulate({ acts }), first),
    await replay(simulate({ acts }), second),
  ];
  expect(Math.abs(after.run.score - before.run.score)).toBeGreaterThan(3);
  const comparison = compareRuns({ before: [before.run], after: [after.run] });
  expect(comparison.leftOut).toEqual(leftOut);
  expect(Math.abs(comparison.changes[0].delta)).toBeLessThanOrEqual(3);
  expect(comparison.changes.filter(({ clear }) => clear)).toEqual([]);
});

test('no change is claimed across a change of the scales', () => {
  const [first, last] = lesson(20, 90);
  const { scalesDiffer, changes } = compareRuns({
    before: [{ ...first, scoreVersion: 1 }],
    after: [{ ...last, scoreVersion: 2 }],
  });
  expect(scalesDiffer).toBe(true);
  expect(changes[0]).toEqual({ name: 'score', before: 20, after: 90, delta: null, clear: false });
});
