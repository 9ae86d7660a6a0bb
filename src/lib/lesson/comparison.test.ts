import { makeRun } from '~test/storedRuns';

import { compareRuns } from './comparison';

const lesson = (...scores) => scores.map((score, i) => makeRun(`run${i}`, { startedAt: i, score }));
const scoreRow = (runs, split) => compareRuns(runs, split).rows[0];

test('it takes two finished runs', () => {
  expect(compareRuns(lesson(50), 'ends')).toBeNull();
  expect(
    compareRuns([...lesson(50), makeRun('short', { state: 'discarded' })], 'thirds'),
  ).toBeNull();
});

test('first against last goes by time, with a row for each subscore', () => {
  const [first, middle, last] = lesson(50, 90, 62);
  last.subscores = { ...last.subscores, edgeControl: 60, rhythm: 80 };
  expect(compareRuns([last, first, middle], 'ends')).toEqual({
    runsEachSide: 1,
    scalesDiffer: false,
    rows: [
      { name: 'score', before: 50, after: 62, delta: 12 },
      { name: 'edgeControl', before: 72, after: 60, delta: -12 },
      { name: 'turnQuality', before: 68, after: 68, delta: 0 },
      { name: 'rhythm', before: null, after: 80, delta: null },
      { name: 'balance', before: 75, after: 75, delta: 0 },
      { name: 'speedControl', before: 66, after: 66, delta: 0 },
    ],
  });
});

test.each([
  [2, 1],
  [5, 1],
  [6, 2],
  [10, 3],
])('a third of %i runs is %i', (runs, third) => {
  expect(compareRuns(lesson(...Array(runs).fill(50)), 'thirds').runsEachSide).toBe(third);
});

test('thirds are averaged without the runs that have no score', () => {
  expect(scoreRow(lesson(40, null, 0, 0, 60, 65), 'thirds')).toMatchObject({
    before: 40,
    after: 63,
    delta: 23,
  });
});

test('no change is claimed across a change of the scales', () => {
  const [first, last] = lesson(50, 62);
  const { scalesDiffer, rows } = compareRuns(
    [
      { ...first, scoreVersion: 1 },
      { ...last, scoreVersion: 2 },
    ],
    'ends',
  );
  expect(scalesDiffer).toBe(true);
  expect(rows[0]).toEqual({ name: 'score', before: 50, after: 62, delta: null });
});
