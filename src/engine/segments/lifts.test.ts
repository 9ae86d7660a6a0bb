import { barometer, descent, flat, type Leg, lift, noise } from '~test/route';
import { pressureAt, record, route, stand, T0 } from '~test/route';
import type { Fix } from '~/model/sample';

const onLiftS = track => track.points.filter(p => p.phase === 'lift').length;
const around = (ride: Leg[]) => [descent(60, 8), stand(20), ...ride, stand(15), descent(60, 8)];

function expectNear(value: number, wanted: number, share: number) {
  expect(Math.abs(value - wanted)).toBeLessThanOrEqual(share * wanted);
}

const RIDES: [string, Leg[]][] = [
  ['a chairlift', [lift(300)]],
  ['a slow drag lift', [lift(200, 0.25, 2)]],
  ['a cable car that is faster than the skier', [lift(3, 0, 5), lift(150, 4, 10), lift(3, 0, 5)]],
  ['a chairlift that halts for three minutes', [lift(100), stand(180), lift(10)]],
  ['a gondola with a dip', [lift(100, 1.5, 5), lift(30, -1, 5), lift(60, 0, 5), lift(90, 1.5, 5)]],
  ['a lift with level stations', [lift(10, 0), lift(200), lift(10, 0)]],
];

describe.each([
  ['altitude', undefined],
  ['pressure', barometer],
])('by %s', (_, pressure) => {
  test.each(RIDES)('%s adds nothing', (_name, ride) => {
    const track = record(route(around(ride)), { pressure });
    const figures = track.figures;
    expect(figures.maxSpeedMs).toBe(8);
    expectNear(figures.avgSpeedMs, 8, 0.01);
    expectNear(figures.distanceM, 960, 0.02);
    expectNear(figures.movingS, 120, 0.02);
    expectNear(figures.verticalM, 240, 0.04);
  });

  test('a recording of nothing but a ride has no figures', () => {
    const { figures } = record(route([lift(200)]), { pressure });
    expect(Object.values(figures)).toEqual([0, 0, 0, 0, 0]);
  });

  test('the figures correct themselves once the ride is recognised', () => {
    const seen: [number, string][] = [];
    record(route([descent(60), stand(20), lift(100)]), {
      pressure,
      watch: track => seen.push([track.figures.distanceM, track.doing]),
    });
    expect(seen[82]![0]).toBeGreaterThan(600);
    expect(seen[82]![1]).toBe('descent');
    expect(seen[95]).toEqual(seen[80]!.with(1, 'lift'));
  });

  test.each([
    ['fast', descent(60, 10), 10],
    ['as slowly as the lift', descent(60, 3), 12],
  ])('the ride is over soon after the skier leaves %s', (_how, away, withinS) => {
    const states: string[] = [];
    const watch = track => states.push(track.doing);
    const track = record(route([lift(200), flat(1, 5), away]), { pressure, watch });
    expect([states[200], states[200 + withinS]]).toEqual(['lift', 'descent']);
    expectNear(track.figures.distanceM, 60 * away.speedMs, 0.05);
  });

  test.each<[string, Leg[]]>([
    ['straight, steady travel', [flat(600, 4)]],
    ['a long, even descent', [descent(600, 4)]],
    ['an uphill glide', [descent(30, 18), { ...flat(14, 10), climbMps: 1.2 }, flat(60, 5)]],
  ])('%s is no lift', (_name, legs) => {
    expect(onLiftS(record(route(legs), { pressure }))).toBe(0);
  });

  test.each([10, 20, 30])('Stop %i s into a ride leaves the figures of the descent', seconds => {
    const { figures, kinds } = record(route([descent(60, 3), stand(20), lift(seconds, 1.2, 5)]), {
      pressure,
    });
    expect([kinds, figures.maxSpeedMs, figures.distanceM]).toEqual(['descent lift', 3, 180]);
  });

  test.each([
    ['level', lift(200, 0.01, 5)],
    ['down a steep slope', lift(300, -1.8, 5)],
  ])('an even, straight ride from rest, %s, is a lift', (_way, ride) => {
    const { figures, kinds } = record(route(around([ride])), { pressure });
    expect(kinds).toBe('descent lift descent');
    expectNear(figures.distanceM, 960, 0.02);
    expectNear(figures.verticalM, 240, 0.04);
  });

  test.each([5, 10])('a short ride down at the %i m/s of the way up is a lift too', mps => {
    const up = lift(100, 0.4 * mps, mps);
    const back = (share: number) => ({
      seconds: 100 / share,
      speedMs: mps * share,
      climbMps: -up.climbMps * share,
      headingDeg: 0,
    });
    const kindsOf = (down: Leg) =>
      record(route([stand(20), up, stand(400), down, stand(20)], { jitterM: 0.2 }), { pressure })
        .kinds;
    expect([kindsOf(back(1)), kindsOf(back(1.25))]).toEqual(['lift lift', 'lift descent']);
  });

  test('a carpet too low and slow for the receiver parts the descents', () => {
    const slope = [{ ...flat(24, 2.5), climbMps: -0.25 }, stand(10)];
    const carpet = [lift(75, 0.08, 0.8), stand(10)];
    const legs = [stand(5), ...slope, ...carpet, ...slope, ...carpet, ...slope];
    const { figures, kinds } = record(route(legs), { pressure });
    expect(kinds).toBe('descent lift descent lift descent');
    expectNear(figures.distanceM, 180, 0.08);
  });

  test.each([300, 3000])('vertical is right from %i m', altM => {
    const { figures } = record(route([stand(5), descent(100), stand(5)], { altM }), { pressure });
    expectNear(figures.verticalM, 250, 0.02);
  });
});

test('a gondola that blocks every fix is a lift', () => {
  const deliver = (fix: Fix, s: number) => (s > 80 && s < 385 ? [] : [fix]);
  const track = record(route(around([lift(300)])), { deliver });
  expect(onLiftS(track)).toBeGreaterThan(290);
  expectNear(track.figures.distanceM, 960, 0.02);
});

test('the barometer alone finds lifts and vertical', () => {
  const track = record(route(around([lift(300)])), { deliver: () => [], pressure: barometer });
  expectNear(onLiftS(track), 300, 0.03);
  expectNear(track.figures.verticalM, 240, 0.03);
});

test('a day in noisy altitudes keeps its figures', () => {
  const legs = [descent(150), stand(40), lift(310), stand(20)];
  const { figures } = record(route([...legs, ...legs, ...legs], { jitterM: 3 }));
  expectNear(figures.distanceM, 4500, 0.04);
  expectNear(figures.verticalM, 1125, 0.04);
});

test('noise on level ground adds no vertical and no lift', () => {
  const random = noise(3);
  const fixes = route([flat(1800, 3)], { jitterM: 3 });
  for (const pressure of [undefined, () => 750 + 0.06 * random()]) {
    const track = record(fixes, { pressure });
    expect([track.figures.verticalM, onLiftS(track)]).toEqual([0, 0]);
  }
});

test.each([3, -3])('weather of %i hPa an hour is no lift, vertical or motion', hPaPerHour => {
  const pressure = (_: Fix, s: number) => 750 + (hPaPerHour * s) / 3600;
  const track = record(route([stand(3600)]), { pressure });
  expect([track.figures.verticalM, onLiftS(track)]).toEqual([0, 0]);
  expect(track.trail.lastMotionT(Infinity)).toBe(T0);
});

test('an altitude that rises on the spot is no lift', () => {
  const fixes = route([{ ...stand(60), climbMps: 1.5 }, stand(60)]);
  expect(onLiftS(record(fixes))).toBe(0);
});

test('a barometer that starts late and dies early makes no step in height', () => {
  const pressure = (fix: Fix, s: number) =>
    s > 30 && s < 200 ? pressureAt(fix.altM! - 150) : null;
  const track = record(route([descent(100), flat(200, 5)]), { pressure });
  expect(onLiftS(track)).toBe(0);
  expectNear(track.figures.verticalM, 250, 0.03);
});
