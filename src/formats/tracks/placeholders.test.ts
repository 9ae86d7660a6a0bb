import * as fc from 'fast-check';

import { atOnce } from '~/engine/steps';
import { skiedFixes } from '~test/trackFiles';

import { dropPlaceholders } from './placeholders';

const SKIED = skiedFixes(700);

function cleaned(fixes, field) {
  const copies = fixes.map(fix => ({ ...fix }));
  atOnce(dropPlaceholders(copies));
  return copies.map(fix => fix[field]);
}
const withEach = (field, value) =>
  SKIED.map((fix, i) => ({ ...fix, [field]: value(fix[field], i) }));

test('a placeholder for the altitude is unknown wherever it lies, and no other value is', () => {
  const placeholder = fc.constantFrom(0, -1, -500, -9999, 9999, 65535, NaN);
  fc.assert(
    fc.property(placeholder, fc.nat(699), fc.integer({ min: 1, max: 300 }), (altM, from, count) => {
      const withAltitude = fake =>
        withEach('altM', (real, i) => (i >= from && i < from + count ? fake : real));
      expect(cleaned(withAltitude(altM), 'altM')).toEqual(withAltitude(null).map(fix => fix.altM));
    }),
  );
});

test.each([
  ['a spike', [2000, 2001, 5000, 2002, 2003], [2000, 2001, null, 2002, 2003]],
  ['the altitude of home', [410, 410, 410, 2002, 2003], [null, null, null, 2002, 2003]],
  ['one value between placeholders', [0, -1, 2000, 0, 0], [null, null, 2000, null, null]],
  ['a slope down to the sea', [9, 3, 0, 0, -1, 2], [9, 3, 0, 0, -1, 2]],
  ['a moment on the level', [900, 900, 900], [900, 900, 900]],
])('%s', (_, altitudes, wanted) => {
  const fixes = altitudes.map((altM, i) => ({ ...SKIED[i], altM }));
  expect(cleaned(fixes, 'altM')).toEqual(wanted);
});

test('an altitude that never changes is none', () => {
  expect(
    new Set(
      cleaned(
        withEach('altM', () => 1500),
        'altM',
      ),
    ),
  ).toEqual(new Set([null]));
});

test.each([
  ['km/h', 3.6],
  ['knots', 1.94],
  ['zeros', 0],
])('speeds in %s are not taken for m/s', (_, factor) => {
  expect(
    new Set(
      cleaned(
        withEach('speedMs', mps => mps * factor),
        'speedMs',
      ),
    ),
  ).toEqual(new Set([null]));
});

test('of true speeds and accuracies, only the impossible ones are unknown', () => {
  const speeds = fake => withEach('speedMs', (mps, i) => (i === 5 ? fake : mps));
  for (const fake of [-1, 65.535]) {
    expect(cleaned(speeds(fake), 'speedMs')).toEqual(speeds(null).map(fix => fix.speedMs));
  }
  const accuracies = withEach('accuracyM', (_, i) => i - 1);
  expect(cleaned(accuracies, 'accuracyM').slice(0, 3)).toEqual([null, null, 1]);
});
