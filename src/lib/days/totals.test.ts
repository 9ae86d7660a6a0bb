import * as fc from 'fast-check';

import { UNSCORED } from '~/engine/score/scoreCard';
import { HOUR_MS } from '~/util/time';
import { FIRST_DAY, makeRecord, makeRun, makeTurn, MORNING } from '~test/storedRuns';

import {
  dayTotalsOf,
  isOwn,
  recordsOf,
  seasonTotalsOf,
  sidesOf,
  tallyOf,
  totalsOf,
} from './totals';

const at = (id, hours, changes, seconds = 30) =>
  makeRecord(id, seconds, { startedAt: MORNING + hours * HOUR_MS, ...changes });
const totalsOfDay = records =>
  dayTotalsOf(
    FIRST_DAY,
    records.map(record => ({ run: record.run, tally: tallyOf(record) })),
  );

test('lessons and discarded runs are not the owner’s', () => {
  const changes = [{}, { sessionId: 's' }, { state: 'discarded' }];
  expect(changes.map(change => isOwn(makeRun('a', change)))).toEqual([true, false, false]);
});

test('a score weighs as much as its run has descents, on the newest scales only', () => {
  const subscores = { ...makeRun('').subscores, edgeControl: 40, rhythm: 50 };
  const runs = [
    makeRun('a', { score: 60, descentCount: 3 }),
    makeRun('b', { score: 80, subscores }),
    makeRun('old', { score: 5, scoreVersion: 1, maxSpeedMs: 20 }),
    makeRun('import', { score: null, subscores: null, scoreVersion: null, mode: 'imported' }),
  ];
  expect(totalsOf(runs)).toMatchObject({
    distanceM: 4 * 1834,
    maxSpeedMs: 20,
    descentCount: 6,
    turnsEstimated: true,
    avgScore: 65,
    avgSubscores: { edgeControl: 64, rhythm: 50 },
    scoreVersion: 2,
  });
});

test('without a descent nothing is known', () => {
  expect(totalsOf([makeRun('drive', { descentCount: 0 })])).toMatchObject({
    measured: { speed: false, vertical: false, turns: false },
    avgScore: null,
    avgSubscores: null,
  });
});

test('a side counts every turn, and averages what was measured', () => {
  const left = changes => ({ ...makeTurn(0, 1), radiusM: null, ...changes });
  const turns = [
    left({ edgeAngleDeg: 30.1, quality: 60 }),
    left({ edgeAngleDeg: 30.2, quality: 71 }),
    left({ edgeAngleDeg: null, quality: null }),
  ];
  expect(sidesOf(turns)).toEqual({
    left: { count: 3, edgeAngleDeg: 30.15, radiusM: null, quality: 65.5 },
    right: { count: 0, edgeAngleDeg: null, radiusM: null, quality: null },
  });
});

test('a record is the first of equals, on the newest scales, and never an unknown', () => {
  const measured = { speed: false, vertical: true, turns: true };
  const records = recordsOf([
    at('later', 2, { score: 70, measured }),
    at('first', 1, { score: 70, measured }),
    at('old', 0, { score: 99, scoreVersion: 1, verticalM: 500, measured }),
  ]);
  expect(records).toEqual({
    score: { runId: 'first', t: MORNING + HOUR_MS + 15_000, day: FIRST_DAY, value: 70 },
    verticalM: { runId: 'old', t: MORNING + 15_000, day: FIRST_DAY, value: 500 },
    maxSpeedMs: null,
    distanceM: null,
  });
});

test('no best score is named below that of descents which were scored as one', () => {
  const lap = at('lap', 2, { score: 70, scoreVersion: 1 });
  const scoredAsOne = score => {
    const record = at('old', 0, { score, scoreVersion: 1 }, 700);
    return { ...record, segments: record.segments.map(segment => ({ ...segment, ...UNSCORED })) };
  };
  const bestsWith = score => {
    const runs = [scoredAsOne(score), lap];
    const days = runs.map(run => totalsOfDay([run]));
    const all = [recordsOf(runs), totalsOfDay(runs).records, seasonTotalsOf({}, days).records];
    return all.map(records => records.score?.value);
  };
  expect(bestsWith(76)).toEqual([undefined, undefined, undefined]);
  expect(bestsWith(60)).toEqual([70, 70, 70]);
  expect(recordsOf([scoredAsOne(76), at('new', 2, { score: 70 })]).score.value).toBe(70);
});

test('turns per descent leave out estimates', () => {
  const runs = [at('a', 0, {}, 700), at('b', 1, {}), at('c', 2, { mode: 'imported' })];
  expect(totalsOfDay(runs).turnsPerDescent).toBe((200 + 15) / 3);
  expect(totalsOfDay(runs.slice(2)).turnsPerDescent).toBeNull();
});

test('a day summed from tallies is exactly what its rows give', () => {
  const run = fc.record({
    seconds: fc.integer({ min: 4, max: 700 }),
    mode: fc.constantFrom('outdoor', 'imported'),
    score: fc.option(fc.nat(100)),
    scoreVersion: fc.constantFrom(1, 2),
    maxSpeedMs: fc.nat(5),
  });
  fc.assert(
    fc.property(fc.array(run, { maxLength: 5 }), runs => {
      const records = runs.map(({ seconds, ...changes }, i) => at(`r${i}`, i, changes, seconds));
      const sensed = records.filter(record => record.run.mode !== 'imported');
      expect(totalsOfDay(records)).toMatchObject({
        ...totalsOf(records.map(record => record.run).reverse()),
        sides: sidesOf(sensed.flatMap(record => record.turns).reverse()),
        records: recordsOf(records.toReversed()),
      });
    }),
    { numRuns: 40 },
  );
});
