import * as fc from 'fast-check';

import { Times } from './times';

const NINE = Date.UTC(2026, 0, 5, 9, 0, 7);

test.each([
  ['2026-01-05T09:00:07Z', NINE],
  ['2026-01-05T09:00:07', NINE],
  ['2026-01-05 09:00:07 UTC', NINE],
  ['2026-1-5t9:0:7z', NINE],
  ['\n  2026-01-05T09:00:07Z\n', NINE],
  ['2026-01-05T09:00Z', NINE - 7000],
  ['2026-01-05T09:00:07.5Z', NINE + 500],
  ['2026-01-05T09:00:07,25Z', NINE + 250],
  ['2026-01-05T09:00:07.1239999Z', NINE + 123],
  ['2026-01-05T02:00:07-07:00', NINE],
  ['2026-01-05T14:45:07+0545', NINE],
  ['2026-01-05T10:00:07+01', NINE],
  ['2026-01-04T24:00:00Z', Date.UTC(2026, 0, 5)],
  ['2016-12-31T23:59:60Z', Date.UTC(2017, 0, 1)],
  ['20260105T090007Z', NINE],
  ['1767603607', NINE],
  ['1767603607.25', NINE + 250],
  ['1767603607250', NINE + 250],
  ['2026/01/05 09:00:07', NINE],
  ['5.1.2026, 10:00:07 GMT+1', NINE],
  ['01/01/2026 09:00:07', Date.UTC(2026, 0, 1, 9, 0, 7)],
  ['13/01/2026 09:00', Date.UTC(2026, 0, 13, 9)],
  ['1/13/2026 12:00:07 AM', Date.UTC(2026, 0, 13, 0, 0, 7)],
  ['1/13/2026 1:00:07 PM', Date.UTC(2026, 0, 13, 13, 0, 7)],
  ['13/01/26 09:00:07', NaN],
  ['', NaN],
  ['2026-01-05', NaN],
  ['05/01/2026 09:00:07', NaN],
  ['0001-01-01T00:00:00Z', NaN],
  ['2026-02-30T09:00:07Z', NaN],
  ['2026-01-05T25:00:07Z', NaN],
  ['2026-01-05T09:00:61Z', NaN],
  ['2026-01-05T09:00:Z', NaN],
  ['2026-01-05T09:00:07+25:00', NaN],
])('%j', (text, t) => {
  expect(new Times().read(text)).toBe(t);
  // What came before, in the same minute, makes no difference.
  for (const before of ['2026-01-05T09:00:01Z', '2026-01-05T09:00:01']) {
    const times = new Times();
    times.read(before);
    expect(times.read(text)).toBe(t);
  }
});

test('every millisecond of a minute is read exactly', () => {
  const times = new Times();
  const wanted = Array.from({ length: 60_000 }, (_, ms) => NINE + ms);
  expect(wanted.filter(t => times.read(new Date(t).toISOString()) !== t)).toEqual([]);
});

test('a series that changes zone at will agrees with Date.parse', () => {
  const time = fc.tuple(fc.nat(150_000), fc.constantFrom('Z', '+01:00', '-01:00', '+11:00'));
  fc.assert(
    fc.property(fc.array(time), series => {
      const texts = series.map(([ms, zone]) =>
        new Date(NINE + ms).toISOString().replace('Z', zone),
      );
      const times = new Times();
      expect(texts.map(text => times.read(text))).toEqual(texts.map(Date.parse));
    }),
  );
});
