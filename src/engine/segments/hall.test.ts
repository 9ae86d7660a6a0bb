import * as fc from 'fast-check';
import { replay } from '~/lib/replay/replay';
import { noise, T0 } from '~test/route';
import { quickOrSoak } from '~test/soaking';

/** Seconds, and the metres descended in them; no seconds makes it a step. */
type Stretch = readonly [seconds: number, downM: number];

/** The counted laps of a trace that has only a barometer. */
async function count(dropM: number, stretches: readonly Stretch[], { hz = 1, noiseHpa = 0 } = {}) {
  const random = noise();
  let [t, depthM] = [T0, 0];
  const sample = () => ['baro', t, 1000 + depthM / 8.3 + noiseHpa * random()];
  const samples = [sample()];
  for (const [seconds, downM] of stretches) {
    const steps = Math.max(1, Math.round(seconds * hz));
    for (let i = 0; i < steps; i++) {
      t += 1000 / hz;
      depthM += downM / steps;
      samples.push(sample());
    }
  }
  const laps = (await replay(samples, { indoorDropM: dropM })).map(({ run }) => ({
    startS: (run.startedAt - T0) / 1000,
    endS: (run.endedAt - T0) / 1000,
    verticalM: run.verticalM,
  }));
  return { laps, verticals: laps.map(lap => lap.verticalM) };
}

const wait = (seconds: number): Stretch => [seconds, 0];
const by = (seconds: number, downM: number): Stretch => [seconds, downM];

test.each<[string, Stretch[]]>([
  ['over 40 s', [wait(10), by(40, 80), wait(10)]],
  ['from the first sample to the last', [by(30, 80)]],
  ['over five minutes', [by(300, 80)]],
  ['as a step that holds', [wait(10), by(0, 80), wait(30)]],
  ['as a step in the last sample', [by(0, 80)]],
])('a rise of 9.6 hPa %s is one lap of 80 m', async (_, stretches) => {
  expect((await count(80, stretches)).verticals).toEqual([80]);
});

test('a lap has its true time, without the waits either side', async () => {
  const { laps } = await count(80, [wait(60), by(23, 80), wait(40), by(100, -80)]);
  expect(laps).toEqual([{ startS: 60, endS: expect.closeTo(84, -0.7), verticalM: 80 }]);
});

test('less than 30% of the drop is no lap', async () => {
  expect((await count(80, [by(20, 23), wait(20), by(30, -23)])).laps).toEqual([]);
});

test('a rest or a rise on the way down does not split a lap', async () => {
  const stretches = [by(20, 40), wait(200), by(8, -2), by(20, 42), wait(20)];
  expect((await count(80, stretches)).verticals).toEqual([80]);
});

test.each([15, 80])('a door is no lap, and spoils none, in a hall of %i m', async dropM => {
  const blip = (downM: number) => [wait(20), by(1, downM), wait(3), by(1, -downM), wait(20)];
  const doors = [...blip(40), ...blip(-40)];
  expect((await count(dropM, doors)).laps).toEqual([]);
  const half = by(10, dropM / 2);
  expect((await count(dropM, [...doors, half, ...doors, half, ...doors])).verticals).toEqual([
    dropM,
  ]);
});

test('the weather is no lap, and adds little to one', async () => {
  const storm = (hPa: number) => by(3600, hPa * 8.3);
  expect((await count(15, [storm(3), storm(-3), storm(3)], { noiseHpa: 0.02 })).laps).toEqual([]);
  const { verticals } = await count(80, [storm(3), by(40, 80), storm(3)]);
  expect(verticals).toHaveLength(1);
  expect(verticals[0]).toBeLessThan(87);
});

test('any number of laps, in any hall, at any rate, is counted and measured', async () => {
  const between = (min: number, max: number) => fc.integer({ min, max });
  const lap = fc.tuple(between(2, 90), between(15, 120), between(2, 90), between(30, 200));
  const laps = fc.array(lap, { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(between(15, 90), fc.constantFrom(1, 5, 25), laps, async (dropM, hz, times) => {
      const stretches = times.flatMap(([top, down, bottom, up]) => [
        wait(top),
        by(down, dropM),
        wait(bottom),
        by(up, -dropM),
      ]);
      const found = (await count(dropM, stretches, { hz, noiseHpa: 0.02 })).laps;
      expect(found).toHaveLength(times.length);
      found.forEach(({ verticalM, startS, endS }, i) => {
        expect(Math.abs(verticalM - dropM)).toBeLessThan(1 + 0.05 * dropM);
        expect(startS).toBeLessThan(endS);
        expect(startS).toBeGreaterThanOrEqual(found[i - 1]?.endS ?? 0);
      });
    }),
    { numRuns: quickOrSoak(8, 40) },
  );
});
