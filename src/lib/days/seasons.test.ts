import * as fc from 'fast-check';

import { DAY_MS } from '~/util/time';

import { hemispheresBy, landmarksOf, seasonOf, seasonsOf, seasonSpan } from './seasons';

const day = text => Date.parse(text) / DAY_MS;
const hemisphere = fc.constantFrom('north', 'south');

test('a winter is one season in either hemisphere', () => {
  expect(seasonSpan({ hemisphere: 'north', year: 2023 })).toEqual({
    firstDay: day('2023-09-01'),
    lastDay: day('2024-08-31'),
  });
  expect(seasonSpan({ hemisphere: 'south', year: 2024 })).toEqual({
    firstDay: day('2024-01-01'),
    lastDay: day('2024-12-31'),
  });
});

test('any day lies in the span of its season', () => {
  fc.assert(
    fc.property(fc.integer({ min: -30_000, max: 50_000 }), hemisphere, (any, half) => {
      const { firstDay, lastDay } = seasonSpan(seasonOf(any, half));
      expect(any).toBeGreaterThanOrEqual(firstDay);
      expect(any).toBeLessThanOrEqual(lastDay);
    }),
  );
});

test('a day without positions follows the nearest that has some, and else the fallback', () => {
  const hemisphereOf = hemispheresBy(
    [
      [10, 'north'],
      [14, null],
      [20, 'south'],
    ],
    'north',
  );
  expect([0, 15, 16, 99].map(at => hemisphereOf([at, null]))).toEqual([
    'north',
    'north',
    'south',
    'south',
  ]);
  expect(seasonsOf([[day('2026-07-20'), null]], 'south')).toEqual([
    { hemisphere: 'south', year: 2026 },
  ]);
});

test('the season that was skied last comes first', () => {
  const days = [
    [day('2025-12-28'), 'north'],
    [day('2026-01-03'), 'north'],
    [day('2026-08-30'), 'south'],
    [day('2026-09-02'), 'south'],
    [day('2026-12-01'), 'north'],
  ];
  expect(seasonsOf(days, 'north')).toEqual([
    { hemisphere: 'north', year: 2026 },
    { hemisphere: 'south', year: 2026 },
    { hemisphere: 'north', year: 2025 },
  ]);
});

test('landmarks stand for all days', () => {
  const spell = fc.tuple(fc.option(hemisphere), fc.array(fc.integer({ min: 1, max: 70 })));
  fc.assert(
    fc.property(fc.array(spell), hemisphere, (spells, fallback) => {
      let at = 20_000;
      const days = spells.flatMap(([half, steps]) => steps.map(step => [(at += step), half]));
      const landmarks = landmarksOf(days);
      expect(seasonsOf(landmarks, fallback)).toEqual(seasonsOf(days, fallback));
      expect(days.map(hemispheresBy(landmarks, fallback))).toEqual(
        days.map(hemispheresBy(days, fallback)),
      );
    }),
    { numRuns: 300 },
  );
  expect(landmarksOf([1, 2, 3, 4].map(at => [at, 'north']))).toEqual([
    [1, 'north'],
    [4, 'north'],
  ]);
});
