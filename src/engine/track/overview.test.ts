import { descent, flat, lift, movedNorth, record, route, stand, T0 } from '~test/route';
import { pointsFromFixes } from './fromFixes';
import { overviewOf } from './overview';
import { figuresOf } from './totals';

const LAP = [descent(240), stand(60), lift(500), stand(20)];
const laps = (count: number) => Array.from({ length: count }, () => LAP).flat();

describe('an eight-hour day', () => {
  const burst = [descent(20), descent(1, 14), descent(1, 18), descent(1, 14)];
  const fixes = route([...laps(17), ...burst, ...laps(18)]).filter((_, s) => s < 900 || s > 930);
  const points = pointsFromFixes(fixes);
  const overview = overviewOf(points);

  test('shrinks to a few hundred points in order, with both ends and the peak', () => {
    const times = overview.points.map(p => p.t);
    expect(times.length).toBeLessThan(700);
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    expect([times[0], times.at(-1)]).toEqual([T0, fixes.at(-1)!.t]);
    expect(Math.max(...overview.points.map(p => p.speedMs ?? 0))).toBe(18);
  });

  test('keeps where each ride begins, and both sides of the gap', () => {
    const boardings = (list: typeof points) =>
      list.filter((p, i) => p.phase === 'lift' && list[i - 1]?.phase !== 'lift');
    expect(boardings(overview.points)).toEqual(boardings(points));
    const gaps = overview.points.flatMap((p, i) =>
      p.afterGap ? [overview.points[i - 1]!, p] : [],
    );
    expect(gaps.map(p => (p.t - T0) / 1000)).toEqual([899, 931]);
  });

  test('lists descents that add up to the day', () => {
    const { descents } = overview;
    expect(descents).toHaveLength(35);
    expect(descents[0]).toMatchObject({ startT: T0, maxSpeedMs: 10 });
    expect(Math.abs(descents[0]!.endT - T0 - 240000)).toBeLessThanOrEqual(1000);
    expect(descents[17]!.maxSpeedMs).toBe(18);
    for (const key of ['distanceM', 'verticalM'] as const) {
      const sum = descents.reduce((total, one) => total + one[key], 0);
      expect(sum / figuresOf(points)[key]).toBeCloseTo(1, 2);
    }
  });
});

test('a short run without a lift keeps its points and lists no descents', () => {
  const { points } = record(route([descent(100)]));
  expect(overviewOf(points)).toEqual({ points, descents: [] });
  expect(overviewOf([])).toEqual({ points: [], descents: [] });
});

test('the walk from one lift to the next is no descent', () => {
  const legs = [
    lift(200),
    stand(5),
    flat(60, 2.5, 90),
    stand(20),
    lift(200),
    stand(5),
    descent(60),
  ];
  expect(overviewOf(record(route(legs)).points).descents).toHaveLength(1);
});

test('a fix that jumped is not drawn', () => {
  const fixes = route([descent(100)]);
  const { points } = overviewOf(pointsFromFixes(fixes.with(50, movedNorth(fixes[50]!, 9000))));
  expect(Math.max(...points.map(p => p.lat ?? 0))).toBeCloseTo(fixes[100]!.lat, 5);
});
