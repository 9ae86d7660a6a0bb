import * as fc from 'fast-check';
import type { Fix } from '~/model/sample';
import { barometer, descent, flat, imported, lift, record, route, stand, T0 } from '~test/route';
import { quickOrSoak } from '~test/soaking';
import { Track } from './track';

const DAY = route([descent(90), stand(30), lift(150), stand(20), descent(120, 7), stand(300)], {
  jitterM: 1,
});

describe('arrival', () => {
  const delays = fc.array(fc.oneof(fc.constant(0), fc.nat(280)), { minLength: 40, maxLength: 40 });
  const holes = fc.array(fc.tuple(fc.nat(400), fc.nat(40)), { maxLength: 4 });

  test('late, batched, doubled and reordered fixes give the same run', () => {
    fc.assert(
      fc.property(delays, fc.integer({ min: 1, max: 15 }), holes, (delayS, batch, lost) => {
        const exists = (s: number) => s <= 420 && !lost.some(([at, n]) => s >= at && s < at + n);
        const dueS = (s: number) => s - (s % batch) + batch + delayS[Math.floor(s / batch) % 40]!;
        const arriving = DAY.map((): Fix[] => []);
        DAY.forEach((fix, s) => exists(s) && arriving[Math.min(710, dueS(s))]!.unshift(fix, fix));

        const settled = [];
        const late = record(DAY, {
          pressure: barometer,
          deliver: (_, s) => arriving[s]!,
          watch: ({ trail: { track } }) =>
            settled.push(...track.points.slice(settled.length).filter(p => p.t < track.settledT)),
        });
        const deliver = (fix: Fix, s: number) => (exists(s) ? [fix] : []);
        const onTime = record(DAY, { pressure: barometer, deliver });
        expect(JSON.stringify(late.points)).toBe(JSON.stringify(onTime.points));
        expect(late.segments).toEqual(onTime.segments);
        expect(settled.length).toBeGreaterThan(50);
        expect(settled.every((p, i) => p === late.trail.track.points[i])).toBe(true);
      }),
      { numRuns: quickOrSoak(6, 60) },
    );
  });

  test('of two fixes with one time, the better is used in either order', () => {
    const worse = (fix: Fix) => ({ ...fix, speedMs: 0.5, accuracyM: 15 });
    const wanted = record(DAY).points;
    expect(record(DAY, { deliver: fix => [worse(fix), fix] }).points).toEqual(wanted);
    expect(record(DAY, { deliver: fix => [fix, worse(fix)] }).points).toEqual(wanted);
  });

  test('a fix stamped by a clock that was set wrong changes nothing', () => {
    const deliver = (fix: Fix) => [
      { ...fix, t: fix.t + 3600e3 },
      { ...fix, t: fix.t - 3600e3 },
      fix,
    ];
    const track = record(DAY, { deliver });
    expect(track.points).toEqual(record(DAY).points);
    expect(track.receiver.position.t).toBe(DAY.at(-1)!.t);
  });

  test('the speed shows with the fix, before any tick', () => {
    const track = new Track(T0);
    route([flat(3, 10), flat(1, 12)]).forEach(fix => track.fix(fix));
    expect(track.speedMs(T0 + 4000)).toBe(12);
  });

  test('what is held stays short however long the recording', () => {
    let longest = 0;
    record(route([descent(400), lift(900), stand(1500), descent(400)], { jitterM: 2 }), {
      watch: ({ trail }) => (longest = Math.max(longest, trail.track.points.length)),
    });
    // The lift is let go in one piece, a quarter of an hour after its end.
    expect(longest).toBeLessThan(900 + 1100);
  });
});

describe('points', () => {
  test('come once a second from ticks alone, and from a barometer', () => {
    const fixes = route([descent(60)]);
    const bare = record(fixes, { deliver: () => [] }).points;
    expect(bare.map(p => p.t)).toEqual(fixes.map(fix => fix.t));
    const { points } = record(fixes, { deliver: () => [], pressure: barometer });
    expect(points.map(p => p.pressureHpa)).toEqual(fixes.map(fix => +barometer(fix).toFixed(2)));
  });

  test('are thinned to about one a second from a fast receiver', () => {
    const track = new Track(T0);
    route([flat(600, 1)]).forEach((fix, i) => track.fix({ ...fix, t: T0 + 100 * i, speedMs: 10 }));
    expect(track.points.length).toBeLessThan(90);
    expect(new Set(track.points.map(p => p.speedMs))).toEqual(new Set([10]));
  });

  test('leave a gap empty, and the descent across it still counts', () => {
    const deliver = (fix: Fix, s: number) => (s > 20 && s < 50 ? [] : [fix]);
    const { points, figures } = record(route([descent(70)]), { deliver });
    expect(points.filter(p => p.lat === null && p.speedMs === null)).toHaveLength(29);
    expect(points.filter(p => p.afterGap).map(p => p.t)).toEqual([T0 + 50000]);
    expect(figures.distanceM).toBeCloseTo(700, 0);
    expect(figures.movingS).toBeCloseTo(70, 0);
  });

  test('have no gap between fixes that are merely sparse', () => {
    const { points } = record(route([flat(64, 10)]), { deliver: (f, s) => (s % 8 ? [] : [f]) });
    expect(points.map(p => [p.speedMs, p.afterGap])).toEqual(Array(9).fill([10, false]));
  });

  test('of an import are the live ones, one a fix', () => {
    const fixes = DAY.map(fix => ({ ...fix, speedMs: null, accuracyM: null }));
    const [file, live] = [imported(fixes), record(fixes)];
    expect([file.points, file.figures]).toEqual([live.points, live.figures]);
    expect(imported(fixes.with(9, { ...fixes[9]!, lat: 0, lon: 0 })).points).toHaveLength(711);
  });

  test('of an import with a fix a minute still give figures', () => {
    const fixes = route([descent(1200, 5)], { reading: () => null }).filter((_, s) => s % 60 === 0);
    const { distanceM, maxSpeedMs } = imported(fixes).figures;
    expect(maxSpeedMs).toBe(5);
    expect(distanceM).toBeGreaterThan(5300);
  });

  test('are measured the short way across the date line', () => {
    const fixes = route([flat(60, 10, 90)]).map(fix => {
      const lon = fix.lon + 168.996;
      return { ...fix, lon: lon > 180 ? lon - 360 : lon };
    });
    expect(imported(fixes).figures.distanceM).toBeCloseTo(600, 0);
  });
});

test('the state of the receiver follows its fixes, and a poor one is still a position', () => {
  const seen: unknown[] = [];
  record(route([flat(60, 10)]), {
    deliver: (fix, s) => (s < 10 || s > 40 ? [] : [{ ...fix, accuracyM: s < 20 ? 5 : 80 }]),
    watch: ({ receiver }, now) => seen.push([receiver.state(now), receiver.position?.accuracyM]),
  });
  expect([5, 15, 30, 60].map(s => seen[s])).toEqual([
    ['searching', undefined],
    ['good', 5],
    ['weak', 80],
    ['searching', 80],
  ]);
});

test('fixes and pressure each show motion', () => {
  const fixes = route([descent(60), stand(100)]);
  expect(record(fixes).trail.lastMotionT(Infinity)).toBe(T0 + 60000);
  const { trail } = record(fixes, { deliver: () => [], pressure: barometer });
  expect(Math.abs(trail.lastMotionT(Infinity) - T0 - 60000)).toBeLessThanOrEqual(3000);
});

test('any input gives ordered, finite points and possible figures', () => {
  const wild = fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, -Infinity, 0, -1, 1e15));
  const field = fc.constantFrom('t', 'lat', 'lon', 'altM', 'speedMs', 'accuracyM', 'hPa');
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(199), field, wild), { maxLength: 60, size: 'max' }),
      faults => {
        const spoilt = (fix, s) => ({
          ...fix,
          hPa: barometer(fix),
          ...Object.fromEntries(faults.filter(([at]) => at === s).map(([, ...edit]) => edit)),
        });
        const { points, segments, figures } = record(DAY.slice(0, 200), {
          deliver: (fix, s) => [spoilt(fix, s)],
          pressure: (fix, s) => spoilt(fix, s).hPa,
        });
        const numbers = [...points, ...segments, figures]
          .flatMap(Object.values)
          .filter(v => typeof v === 'number');
        expect(numbers.every(Number.isFinite)).toBe(true);
        expect(points.every((p, i) => i === 0 || p.t > points[i - 1]!.t)).toBe(true);
        expect(figures.avgSpeedMs).toBeLessThanOrEqual(figures.maxSpeedMs);
        expect(figures.maxSpeedMs).toBeLessThanOrEqual(200 / 3.6);
      },
    ),
    { numRuns: quickOrSoak(25, 200) },
  );
});
