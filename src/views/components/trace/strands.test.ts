import { spotsOf, stepsOf, strandsBetween, strandsByLook } from './strands';

const point = (t, changes = {}) => ({ t, lat: 0, lon: t, speedMs: 5, afterGap: false, ...changes });
const steps = (...points) => stepsOf(points, ({ lat, lon }) => ({ east: lon, north: lat }));
const easts = strands => strands.map(strand => strand.map(({ east }) => east));

test('a fix in doubt is left out, and hands its gap on', () => {
  const way = steps(
    point(0),
    point(1),
    point(2, { speedMs: null, afterGap: true }),
    point(3),
    point(4),
  );
  expect(easts(strandsByLook(way, () => 'any').get('any'))).toEqual([
    [0, 1],
    [3, 4],
  ]);
});

test('a leg has the look of the step that it leads to', () => {
  const way = steps(...[0, 1, 2, 3, 4].map(t => point(t)));
  const byLook = strandsByLook(way, ({ t }) => (t === 2 ? 'lift' : 'ski'));
  expect(easts(byLook.get('lift'))).toEqual([[1, 2]]);
  expect(easts(byLook.get('ski'))).toEqual([
    [0, 1],
    [2, 3, 4],
  ]);
});

test('a turn is drawn from its own start to its own end, and not across a gap', () => {
  const way = steps(point(0), point(10), point(20), point(30, { afterGap: true }), point(40));
  expect(easts(strandsBetween(way, 2, 8))).toEqual([[2, 8]]);
  expect(easts(strandsBetween(way, 5, 35))).toEqual([
    [5, 10, 20],
    [30, 35],
  ]);
});

test('only what crosses the box is drawn, and every step of it once zoomed in', () => {
  const strand = Array.from({ length: 10_001 }, (_, east) => ({ east, north: 0 }));
  const drawn = scale =>
    spotsOf([strand], { east: 5000, north: 0, scale }, { width: 100, height: 100 }).filter(Boolean);
  expect(drawn(0.01).length).toBeLessThan(100);
  expect(drawn(10).map(([x]) => x)).toEqual([-10, 0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110]);
});
