import { descent, imported, lift, movedNorth, record, route, stand, T0 } from '~test/route';
import { downsample } from './downsample';

const LAP = [descent(240), stand(60), lift(500), stand(20)];
const laps = (count: number) => Array.from({ length: count }, () => LAP).flat();

describe('an eight-hour day', () => {
  const burst = [descent(20), descent(1, 14), descent(1, 18), descent(1, 14)];
  const fixes = route([...laps(17), ...burst, ...laps(18)]).filter((_, s) => s < 900 || s > 930);
  const { points } = imported(fixes);
  const few = downsample(points);

  test('shrinks to a few hundred points in order, with both ends and the peak', () => {
    const times = few.map(p => p.t);
    expect(times.length).toBeLessThan(700);
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    expect([times[0], times.at(-1)]).toEqual([T0, fixes.at(-1)!.t]);
    expect(Math.max(...few.map(p => p.speedMs ?? 0))).toBe(18);
  });

  test('keeps where each ride begins, and both sides of the gap', () => {
    const boardings = (list: typeof points) =>
      list.filter((p, i) => p.phase === 'lift' && list[i - 1]?.phase !== 'lift');
    expect(boardings(few)).toEqual(boardings(points));
    const gaps = few.flatMap((p, i) => (p.afterGap ? [few[i - 1]!, p] : []));
    expect(gaps.map(p => (p.t - T0) / 1000)).toEqual([899, 931]);
  });
});

test('a short run keeps its points', () => {
  const { points } = record(route([descent(100)]));
  expect(downsample(points)).toEqual(points);
  expect(downsample([])).toEqual([]);
});

test('a fix that jumped is not drawn', () => {
  const fixes = route([descent(100)]);
  const points = downsample(imported(fixes.with(50, movedNorth(fixes[50]!, 9000))).points);
  expect(Math.max(...points.map(p => p.lat ?? 0))).toBeCloseTo(fixes[100]!.lat, 5);
});
