import * as fc from 'fast-check';

import { METRES_PER_DEG } from '~/util/geo';
import { RAD_PER_DEG } from '~/util/math';
import { noise } from '~test/route';
import { cellOf, cellsNear } from './cells';
import { lineOf } from './line';
import { sameLine } from './sameLine';

const ALPS = { lat: 46.9, lon: 11 };

/** A piste is its metres east at each metre south of the top. */
const winding = m => 80 * Math.sin(m / 250);

function skied(piste, how = {}) {
  const { at = ALPS, fromM = 0, toM = 1500, everyM = 8, weaveM = 8, eastM = 0, seed = 1 } = how;
  const random = noise(seed);
  const points = [];
  for (let m = fromM; m <= toM; m += everyM) {
    const east = eastM + piste(m) + weaveM * Math.sin(m / 9 + seed) + 3 * random();
    const lon = at.lon + east / (METRES_PER_DEG * Math.cos(at.lat * RAD_PER_DEG));
    points.push({
      t: 100 * m,
      lat: at.lat - (m + 3 * random()) / METRES_PER_DEG,
      lon: ((lon + 540) % 360) - 180,
      altM: 2500 - m / 5,
      speedMs: 10,
      pressureHpa: null,
      phase: 'skiing',
      afterGap: false,
    });
  }
  return points;
}

const line = (piste, how) => lineOf(skied(piste, how));
const between = (min, max) => fc.double({ min, max, noNaN: true });
const places = fc.record({
  lat: between(-80, 80),
  lon: fc.oneof(between(-180, 180), between(179.998, 180), between(-180, -179.998)),
});
const ways = fc.record({
  everyM: between(2, 80),
  weaveM: between(0, 10),
  eastM: between(-8, 8),
  fromM: between(0, 30),
  seed: fc.integer({ min: 1, max: 1e6 }),
});

test('one piste matches anywhere on earth, whatever the spacing, and is found by its cell', () => {
  fc.assert(
    fc.property(places, ways, ways, (at, one, other) => {
      const [a, b] = [line(winding, { at, ...one }), line(winding, { at, ...other })];
      expect(sameLine(a, b)).toBe(true);
      expect(cellsNear(a)).toContain(cellOf(b));
      expect(cellsNear(a).length).toBeLessThanOrEqual(4);
      expect(cellOf(a)).toMatch(/^\d+x\d+$/);
    }),
  );
});

test('a neighbour with the same top and foot does not match', () => {
  const neighbour = m => winding(m) + 110 * Math.sin((Math.PI * m) / 1500);
  fc.assert(
    fc.property(ways, ways, (one, other) => !sameLine(line(winding, one), line(neighbour, other))),
  );
});

test.each([
  ['upper', { toM: 750 }],
  ['lower', { fromM: 750 }],
])('the %s half of a piste does not match it', (_, half) => {
  expect(sameLine(line(winding), line(winding, half))).toBe(false);
});

test('nor does half of a short one, whose ends are all close', () => {
  expect(sameLine(line(winding, { toM: 320 }), line(winding, { toM: 160 }))).toBe(false);
});

test('a swerve round a clump of trees matches, and another way for a third of it does not', () => {
  const swerving = overM => m => winding(m) + (m > 600 && m < 600 + overM ? 90 : 0);
  expect(sameLine(line(winding), line(swerving(60)))).toBe(true);
  expect(sameLine(line(winding), line(swerving(500)))).toBe(false);
});

test('a trip to the hut and back is no part of the line', () => {
  const toHut = skied(winding, { fromM: 1500, toM: 1900 });
  const whole = lineOf([...skied(winding), ...toHut, ...toHut.toReversed()]);
  expect(sameLine(whole, line(winding))).toBe(true);
});

test('the order of the two does not matter, and every match is in a cell nearby', () => {
  const near = fc.record({
    eastM: between(-70, 70),
    fromM: between(0, 250),
    toM: between(1300, 1500),
  });
  fc.assert(
    fc.property(places, near, (at, how) => {
      const [a, b] = [line(winding, { at }), line(winding, { at, ...how })];
      expect(sameLine(a, b)).toBe(sameLine(b, a));
      if (sameLine(a, b)) expect(cellsNear(b)).toContain(cellOf(a));
    }),
    { numRuns: 500 },
  );
});

test('the line of a long, winding descent is small and survives JSON', () => {
  const long = line(m => 150 * Math.sin(m / 60), { toM: 8000 });
  expect(JSON.stringify(long).length).toBeLessThan(350);
  expect(JSON.parse(JSON.stringify(long))).toEqual(long);
});

test('too few positions, or too short a way, give no line', () => {
  expect(lineOf([])).toBeNull();
  expect(lineOf(skied(winding).map(point => ({ ...point, lat: null, lon: null })))).toBeNull();
  expect(line(winding, { everyM: 500 })).toBeNull();
  expect(line(winding, { toM: 60 })).toBeNull();
});
