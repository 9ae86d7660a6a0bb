import * as fc from 'fast-check';

import { MAX_BPM, MIN_BPM, parseBpm, TapTempo } from './tapTempo';

function tapped(times) {
  const tempo = new TapTempo();
  return times.map(t => tempo.tap(t));
}

test('the second tap gives a tempo, also one that music does not have', () => {
  expect(tapped([0, 500, 1000, 1500])).toEqual([null, 120, 120, 120]);
  expect([tapped([0, 200]).at(-1), tapped([0, 2000]).at(-1)]).toEqual([300, 30]);
});

test('taps up to 20 ms off the beat give any tempo within 2%', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: MIN_BPM + 2, max: MAX_BPM - 5 }),
      fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 13, maxLength: 30 }),
      (bpm, errors) => {
        const found = tapped(errors.map((error, i) => (i * 60_000) / bpm + error)).at(-1);
        expect(Math.abs(found - bpm)).toBeLessThanOrEqual(0.02 * bpm);
      },
    ),
  ));

test('a missed beat and a bounce change nothing', () => {
  expect(tapped([0, 500, 1000, 1040, 1500, 2500, 3000]).at(-1)).toBe(120);
});

test.each([10_000, -10_000])('a jump of %i ms starts a new count', jump => {
  const times = [0, 500, 1000, 1500, ...[0, 750, 1500, 2250].map(t => t + jump)];
  expect(tapped(times).slice(4)).toEqual([null, 80, 80, 80]);
});

test('any times at all give a whole number, or none', () =>
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.double(), fc.nat(3000))), times => {
      for (const bpm of tapped(times)) expect(bpm === null || Number.isInteger(bpm)).toBe(true);
    }),
  ));

test('a typed tempo may have spaces and decimals', () => {
  expect([' 120 ', '97,6', '97.4', '40', '220'].map(parseBpm)).toEqual([120, 98, 97, 40, 220]);
});

test.each(['', '39', '221', '-120', '1e2', '0x50', '12 0', 'fast'])('%j is no tempo', typed => {
  expect(parseBpm(typed)).toBeNull();
});
