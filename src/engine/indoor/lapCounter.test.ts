import * as fc from 'fast-check';
import { noise, T0 } from '~test/route';
import { LapCounter } from './lapCounter';

/** Seconds, and the metres descended in them; no seconds makes it a step. */
type Stretch = readonly [seconds: number, downM: number];

function count(dropM: number, stretches: readonly Stretch[], { hz = 1, noiseHpa = 0 } = {}) {
  const random = noise();
  const secondsAt = (t: number) => (t - T0) / 1000;
  const countedS: number[] = [];
  const laps: { startS: number; endS: number; closedS: number; verticalM: number }[] = [];
  let [t, depthM] = [T0, 0];
  const counter = new LapCounter(dropM, {
    onCounted: () => countedS.push(secondsAt(t)),
    onClosed: ({ startT, endT, verticalM }) =>
      laps.push({
        startS: secondsAt(startT),
        endS: secondsAt(endT),
        closedS: secondsAt(t),
        verticalM,
      }),
  });
  const sample = () => counter.baro(t, 1000 + depthM / 8.3 + noiseHpa * random());
  sample();
  for (const [seconds, downM] of stretches) {
    const samples = Math.max(1, Math.round(seconds * hz));
    for (let i = 0; i < samples; i++) {
      t += 1000 / hz;
      depthM += downM / samples;
      sample();
      counter.tick(t);
    }
  }
  counter.finish();
  return { countedS, laps, verticals: laps.map(lap => Math.round(lap.verticalM)) };
}

const wait = (seconds: number): Stretch => [seconds, 0];
const by = (seconds: number, downM: number): Stretch => [seconds, downM];

test.each<[string, Stretch[]]>([
  ['over 40 s', [wait(10), by(40, 80), wait(10)]],
  ['from the first sample to the last', [by(30, 80)]],
  ['over five minutes', [by(300, 80)]],
  ['as a step that holds', [wait(10), by(0, 80), wait(30)]],
  ['as a step in the last sample', [by(0, 80)]],
])('a rise of 9.6 hPa %s is one lap of 80 m', (_, stretches) => {
  const { countedS, verticals } = count(80, stretches);
  expect([countedS.length, verticals]).toEqual([1, [80]]);
});

test('a step holds through ticks alone', () => {
  const onCounted = jest.fn();
  const counter = new LapCounter(80, { onCounted, onClosed() {} });
  counter.baro(T0, 1000);
  counter.baro(T0 + 1000, 1009.6);
  counter.tick(T0 + 3000);
  expect(counter.open).toBeNull();
  counter.tick(T0 + 8000);
  expect(counter.open?.verticalM).toBeCloseTo(79.7, 1);
  expect(onCounted).toHaveBeenCalledTimes(1);
});

test('a lap is counted at 30% of the drop, dated from the top, and closed by the ascent', () => {
  const { countedS, laps } = count(80, [wait(60), by(50, 80), wait(40), by(100, -80)]);
  expect(countedS).toEqual([76]);
  const { startS, endS, closedS } = laps[0]!;
  expect(Math.abs(startS - 60)).toBeLessThanOrEqual(1);
  expect(endS).toBeGreaterThanOrEqual(110);
  expect(endS).toBeLessThan(125);
  expect(closedS).toBeLessThan(165);
});

test('less than 30% of the drop is no lap', () => {
  expect(count(80, [by(20, 23), wait(20), by(30, -23)]).laps).toEqual([]);
});

test('a rest or a rise on the way down does not split a lap', () => {
  const stretches = [by(20, 40), wait(200), by(8, -2), by(20, 42), wait(20)];
  expect(count(80, stretches).verticals).toEqual([80]);
});

test.each([15, 80])('a door is no lap, and spoils none, in a hall of %i m', dropM => {
  const blip = (downM: number) => [wait(20), by(1, downM), wait(3), by(1, -downM), wait(20)];
  const doors = [...blip(40), ...blip(-40)];
  expect(count(dropM, doors).laps).toEqual([]);
  const half = by(10, dropM / 2);
  expect(count(dropM, [...doors, half, ...doors, half, ...doors]).verticals).toEqual([dropM]);
});

test('the weather is no lap, and adds little to one', () => {
  const storm = (hPa: number) => by(3600, hPa * 8.3);
  expect(count(15, [storm(3), storm(-3), storm(3)], { noiseHpa: 0.02 }).laps).toEqual([]);
  const { verticals } = count(80, [storm(3), by(40, 80), storm(3)]);
  expect(verticals).toHaveLength(1);
  expect(verticals[0]).toBeLessThan(87);
});

test('any number of laps, in any hall, at any rate, is counted and measured', () => {
  const between = (min: number, max: number) => fc.integer({ min, max });
  const lap = fc.tuple(between(0, 90), between(15, 120), between(0, 90), between(30, 200));
  const laps = fc.array(lap, { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(between(15, 90), fc.constantFrom(1, 5, 25), laps, (dropM, hz, times) => {
      const stretches = times.flatMap(([top, down, bottom, up]) => [
        wait(top),
        by(down, dropM),
        wait(bottom),
        by(up, -dropM),
      ]);
      const found = count(dropM, stretches, { hz, noiseHpa: 0.02 }).laps;
      expect(found).toHaveLength(times.length);
      found.forEach(({ verticalM, startS, endS }, i) => {
        expect(Math.abs(verticalM - dropM)).toBeLessThan(1 + 0.05 * dropM);
        expect(startS).toBeLessThan(endS);
        expect(startS).toBeGreaterThanOrEqual(found[i - 1]?.endS ?? 0);
      });
    }),
    { numRuns: 40 },
  );
});

test('faulty samples and times are passed over', () => {
  const onClosed = jest.fn();
  const counter = new LapCounter(80, { onCounted() {}, onClosed });
  counter.baro(T0, 1000);
  for (const hPa of [NaN, Infinity, 0, 1e9]) counter.baro(T0 + 1000, hPa);
  for (const t of [NaN, Infinity, T0 - 1000]) counter.baro(t, 1020);
  for (const now of [NaN, Infinity, 0, 1e15]) counter.tick(now);
  counter.finish();
  expect(onClosed).not.toHaveBeenCalled();
});
