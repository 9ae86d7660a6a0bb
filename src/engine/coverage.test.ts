import * as fc from 'fast-check';

import { Coverage } from './coverage';

test('missing time is the part of each long silence that lies in the range', () => {
  const steps = fc.array(fc.integer({ min: 1, max: 12 }));
  const property = fc.property(steps, fc.nat(60), fc.nat(60), (pauses, from, length) => {
    const coverage = new Coverage(0, 5);
    const to = from + length;
    const overlap = (a, b) => (b - a > 5 ? Math.max(0, Math.min(b, to) - Math.max(a, from)) : 0);
    let t = 0;
    let expected = 0;
    for (const pause of pauses) {
      expected += overlap(t, t + pause);
      coverage.add((t += pause));
    }
    expect(coverage.missingMs(from, to)).toBe(expected + overlap(t, to));
  });
  fc.assert(property);
});

test('covered time runs from the first sample to the last, less gaps and whatever the order', () => {
  const coverage = new Coverage(0, 5);
  expect(coverage.coveredMs(0, 100)).toBe(0);
  for (const t of [4, 2, 8, 30, 34, 31]) coverage.add(t);
  expect(coverage.coveredMs(0, 100)).toBe(10);
});
