import type { Fix } from '~/model/sample';
import { descent, flat, movedNorth, noise, record, route, stand, T0 } from '~test/route';

const figures = (fixes: Fix[]) => record(fixes).figures;
const change = (fixes: Fix[], from: number, to: number, edit: (fix: Fix) => Fix) =>
  fixes.map((fix, s) => (s >= from && s <= to ? edit(fix) : fix));

function shown(fixes: Fix[], deliver = (fix: Fix, _s: number) => [fix]) {
  const speeds: (number | null)[] = [];
  record(fixes, { deliver, watch: ({ trail }, now) => speeds.push(trail.track.speedMs(now)) });
  return speeds;
}

function expectSteady(fixes: Fix[], slackM = 1) {
  const { maxSpeedMs, avgSpeedMs, distanceM } = figures(fixes);
  expect(maxSpeedMs).toBe(10);
  expect(avgSpeedMs).toBeCloseTo(10, 1);
  expect(distanceM).toBeLessThanOrEqual(600);
  expect(distanceM).toBeGreaterThanOrEqual(600 - slackM);
}

describe.each<[string, (speedMs: number) => number | null]>([
  ['its own speed', speedMs => speedMs],
  ['no speed', () => null],
  ['-1, as on iOS', () => -1],
  ['0, as on Android', () => 0],
])('a receiver that reports %s', (_, reading) => {
  const steady = route([flat(60, 10)], { reading });

  test('reads a steady 10 m/s as current, max and average', () => {
    expect(new Set(shown(steady).slice(2))).toEqual(new Set([10]));
    expectSteady(steady);
  });

  test.each([40, 150, 5000])('ignores one fix that jumps %i m ahead', metres => {
    expectSteady(change(steady, 30, 30, fix => movedNorth(fix, metres)));
  });

  test.each([40, 150, 5000])('ignores a jump of %i m that stays, or comes back later', metres => {
    expectSteady(change(steady, 30, 60, fix => movedNorth(fix, metres)));
    expectSteady(change(steady, 30, 37, fix => movedNorth(fix, metres)));
  });

  test.each([-40, -3000])('ignores a first fix from %i m away', metres => {
    const stale = change(steady, 0, 0, fix => movedNorth(fix, metres));
    expectSteady(stale, 21);
  });

  test('ignores fixes at 0,0', () => {
    expectSteady(change(steady, 20, 24, fix => ({ ...fix, lat: 0, lon: 0 })));
  });

  test('adds nothing for an hour of standing in jitter', () => {
    const random = noise(7);
    const jitter = () => reading(Math.abs(0.5 * random()));
    const fixes = route([stand(3600)], { jitterM: 4, reading: jitter });
    const track = record(fixes);
    expect(Object.values(track.figures)).toEqual([0, 0, 0, 0, 0]);
    expect(track.trail.lastMotionT(Infinity)).toBe(T0);
  });

  test('shows 0 within two fixes of a stop', () => {
    const speeds = shown(route([flat(30, 10), stand(20)], { reading }));
    expect(speeds[30]).toBe(10);
    expect(new Set(speeds.slice(32))).toEqual(new Set([0]));
  });

  test('counts the way from a standing start', () => {
    const fixes = route([stand(30), flat(2, 3), flat(60, 6), stand(30)], { reading });
    const { distanceM, movingS } = figures(fixes);
    expect(Math.abs(distanceM - 366)).toBeLessThan(8);
    expect(Math.abs(movingS - 62)).toBeLessThanOrEqual(3);
  });

  test('never has a max below what it showed, nor an average above the max', () => {
    const legs = [4, 8, 13, 17, 12, 6].map(speedMs => descent(12, speedMs));
    record(route(legs, { reading, jitterM: 1.5 }), {
      watch({ figures: { maxSpeedMs, avgSpeedMs }, trail: { track } }, now) {
        expect(maxSpeedMs).toBeGreaterThanOrEqual(track.speedMs(now) ?? 0);
        expect(avgSpeedMs).toBeLessThanOrEqual(maxSpeedMs);
      },
    });
  });
});

describe("the receiver's speed", () => {
  const steady = route([flat(60, 10)]);

  test('wins over noisy positions', () => {
    expectSteady(route([flat(60, 10)], { jitterM: 3 }), 10);
  });

  test.each([19, 45, 56, 1e9])('is ignored when it leaps to %i m/s', speedMs => {
    expectSteady(change(steady, 30, 30, fix => ({ ...fix, speedMs })));
  });

  test('is ignored when it stays far above what the positions show', () => {
    expectSteady(change(steady, 30, 45, fix => ({ ...fix, speedMs: 35 })));
  });

  test('is ignored on a stale first fix, and on one from before the start', () => {
    const driving = { ...movedNorth(steady[0]!, -900), speedMs: 30 };
    expectSteady([driving, ...steady.slice(1)], 11);
    expectSteady([{ ...driving, t: T0 - 60000 }, ...steady.slice(1)], 11);
  });

  test('sets no new max while it overshoots after a jump', () => {
    const jumped = change(steady, 30, 60, fix => movedNorth(fix, 120));
    const { maxSpeedMs } = figures(change(jumped, 30, 36, fix => ({ ...fix, speedMs: 13 })));
    expect(maxSpeedMs).toBe(10);
  });

  test('sets no new max on a fix whose altitude jumps', () => {
    expectSteady(change(steady, 30, 30, fix => ({ ...fix, altM: 2440, speedMs: 13 })));
  });

  test('is replaced by the positions while it is frozen at 0', () => {
    const frozen = change(steady, 20, 35, fix => ({ ...fix, speedMs: 0 }));
    expect(new Set(shown(frozen).slice(1))).toEqual(new Set([10]));
  });

  test('is believed when it drops to 0 and the positions only jitter', () => {
    const speeds = shown(route([flat(30, 10), stand(60)], { jitterM: 3 }));
    expect(new Set(speeds.slice(32))).toEqual(new Set([0]));
  });

  test('counts a real burst, however short', () => {
    const burst = [flat(20, 10), flat(1, 14), flat(1, 18), flat(1, 13), flat(20, 10)];
    expect(figures(route(burst)).maxSpeedMs).toBe(18);
  });

  test('follows a racer, and nothing above 200 km/h', () => {
    const legs = Array.from({ length: 16 }, (_, i) => flat(3, 4 * (i + 1)));
    expect(figures(route(legs)).maxSpeedMs).toBe(52);
  });

  test('follows a snowplough that hovers around walking pace', () => {
    const turns = Array.from({ length: 20 }, () => [descent(4, 1.6), descent(1, 0.9)]).flat();
    expect(figures(route([flat(2, 2.5), ...turns])).distanceM).toBeGreaterThan(125);
  });
});

test('positions alone show a burst of a few seconds', () => {
  const burst = [flat(20, 10), flat(1, 14), flat(4, 18), flat(1, 14), flat(20, 10)];
  expect(figures(route(burst, { reading: () => null })).maxSpeedMs).toBeGreaterThan(16);
});

test('fixes worse than 20 m give no speed', () => {
  const claiming = (accuracyM: number) => route([flat(60, 10)]).map(fix => ({ ...fix, accuracyM }));
  expectSteady(claiming(20));
  for (const accuracyM of [20.1, 0, -1]) expect(figures(claiming(accuracyM)).maxSpeedMs).toBe(0);
});

test('the speed is unknown within 5 s of the last fix, and back with the next', () => {
  const speeds = shown(route([flat(80, 10)]), (fix, s) => (s > 30 && s < 60 ? [] : [fix]));
  expect([speeds[33], speeds[35], speeds[59], speeds[60]]).toEqual([10, null, null, 10]);
});
