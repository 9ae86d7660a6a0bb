import { replay } from '~/lib/replay/replay';
import { SCENARIOS } from '~/sim/scenarios';
import { makeRun } from '~test/storedRuns';

import { sketchOfPoints } from './sketch';
import { heightsOf, joined, stretchOfRuns } from './stretch';
import { timeSpent } from './timeSpent';

const MORNING = Date.parse('2027-02-13T09:00Z');
const segment = (kind, startT, endT) => ({ kind, startT, endT });

test('the charts end soon after the skiing, unless a fall comes later or nothing was skied', () => {
  const run = makeRun('a', { startedAt: 0, endedAt: 3000 });
  const rangeOf = (segments, falls = []) =>
    stretchOfRuns([{ run, segments, falls, points: [] }]).range;
  const day = [
    segment('walk', 0, 5),
    segment('lift', 5, 55),
    segment('descent', 55, 105),
    segment('vehicle', 105, 3000),
  ];
  expect(rangeOf(day)).toEqual([0, 115]);
  expect(rangeOf(day, [{ t: 2900 }])).toEqual([0, 3000]);
  expect(rangeOf([segment('vehicle', 0, 3000)])).toEqual([0, 3000]);
});

test('no line joins two runs, and runs that overlap stay in time order', () => {
  const points = (...times) => times.map(t => ({ t, afterGap: false }));
  expect(joined([points(1, 2), [], points(2, 3, 4), points(3)])).toEqual([
    { t: 1, afterGap: true },
    { t: 2, afterGap: false },
    { t: 3, afterGap: true },
    { t: 4, afterGap: false },
  ]);
});

test('a hall has heights by its barometer, above its lowest point', async () => {
  const [lap] = await replay(SCENARIOS.indoorLaps(MORNING), { indoorDropM: 80 });
  const heights = heightsOf(stretchOfRuns([lap]));
  const all = lap.points.map(heights.of).filter(m => m !== null);
  expect(heights.aboveSea).toBe(false);
  expect(Math.min(...all)).toBe(0);
  expect(Math.abs(Math.max(...all) - lap.run.verticalM)).toBeLessThan(4);
});

describe('a whole day', () => {
  let records;
  beforeAll(async () => (records = await replay(SCENARIOS.wholeDay(MORNING))));

  test('is skiing, lifts, rest and the rest, to the second, with lunch as rest', () => {
    const [morning, afternoon] = records.map(({ run }) => run);
    const { skiing, lifts, rest, other } = timeSpent(records);
    expect(skiing).toBe(Math.floor(morning.movingS + afternoon.movingS));
    expect(skiing + lifts + rest + other).toBe(
      Math.floor((afternoon.endedAt - morning.startedAt) / 1000),
    );
    expect(rest).toBeGreaterThan((afternoon.startedAt - morning.endedAt) / 1000);
    expect(lifts).toBeGreaterThan(skiing);
  });

  test('has a picture without its walks and drives', () => {
    const points = joined(records.map(record => record.points));
    const key = ({ lat, lon }) => `${lat} ${lon}`;
    const drawn = sketchOfPoints(points).flatMap(line => line.points.map(key));
    const placed = points.filter(({ speedMs }) => speedMs !== null);
    expect(placed.some(({ phase }) => phase === 'walk')).toBe(true);
    expect(drawn).toEqual(
      placed.filter(({ phase }) => ['skiing', 'lift'].includes(phase)).map(key),
    );
  });
});
