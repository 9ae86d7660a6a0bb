import * as fc from 'fast-check';

import { descent, flat, imported, lift, record, route, stand } from '~test/route';
import { quickOrSoak } from '~test/soaking';

const blind = (legs, jitterM = 1) => route(legs, { jitterM }).map(fix => ({ ...fix, altM: null }));
/** Northward, bending and changing pace as a piste does. */
const piste = (bends, speedMs) =>
  Array.from({ length: bends }, (_, i) =>
    flat(20, speedMs * (i % 2 ? 1.3 : 0.7), i % 2 ? 25 : -48),
  );
const lap = (liftS, liftMps = 4) => {
  const bends = 2 * Math.ceil(liftS / 80);
  const pisteMps = (liftS * liftMps) / (bends * 20 * 0.823);
  return [stand(20), lift(liftS, 1, liftMps), stand(10), ...piste(bends, pisteMps)];
};

describe.each([
  ['an import', imported],
  ['a recording', record],
])('with no height, %s', (_, read) => {
  test('leaves out a lift of any speed', () => {
    const laps = fc.tuple(fc.integer({ min: 200, max: 500 }), fc.integer({ min: 2, max: 6 }));
    fc.assert(
      fc.property(laps, ([liftS, liftMps]) => {
        const { kinds, segments } = read(blind([...lap(liftS, liftMps), ...lap(liftS, liftMps)]));
        expect(kinds).toBe('lift descent lift descent');
        const rideM = segments.find(segment => segment.kind === 'lift').distanceM;
        expect(Math.abs(rideM / (liftS * liftMps) - 1)).toBeLessThan(0.07);
      }),
      { numRuns: quickOrSoak(4, 15) },
    );
  });

  test('keeps a ride whole through a halt', () => {
    const legs = [stand(20), lift(100), stand(90), lift(40), stand(10), ...piste(4, 8)];
    expect(read(blind(legs)).kinds).toBe('lift descent');
  });

  test('knows a short tow once it is ridden again', () => {
    expect(read(blind(lap(80, 3))).kinds).toBe('descent');
    expect(read(blind([...lap(80, 3), ...lap(80, 3)])).kinds).toBe('lift descent lift descent');
  });

  test('knows a cable car from one long ride, or from a shorter one ridden again', () => {
    expect(read(blind(lap(200, 10))).kinds).toBe('lift descent');
    expect(read(blind([...lap(100, 10), ...lap(100, 10)])).kinds).toBe('lift descent lift descent');
  });

  test('takes a straight run faster than a chair for skiing', () => {
    expect(read(blind([stand(20), descent(120, 10)])).kinds).toBe('descent');
  });

  test('takes no straight walk for a lift', () => {
    expect(read(blind([stand(20), flat(400, 1.3), stand(20)])).kinds).toBe('walk');
  });
});

test('late fixes leave no mark on the lifts', () => {
  const fixes = blind([...lap(200), ...lap(200)]);
  const deliver = (_, s) =>
    s % 50 === 49 || s === fixes.length - 1 ? fixes.slice(s - (s % 50), s + 1) : [];
  expect(record(fixes, { deliver }).segments).toEqual(record(fixes).segments);
});

test('a cabin without fixes is known once it is ridden again', () => {
  const fixes = blind([...lap(200), ...lap(200)]);
  const heard = fix => (fix.speedMs === 4 ? [] : [fix]);
  expect(imported(fixes.flatMap(heard)).kinds).toBe('lift descent lift descent');
  expect(record(fixes, { deliver: heard }).kinds).toBe('lift descent lift descent');
});
