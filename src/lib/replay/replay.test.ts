import { SCENARIOS } from '~/sim/scenarios';
import { DEFAULT_START_T as START_T, simulate } from '~/sim/simulate';
import { DAY_MS, SECOND_MS } from '~/util/time';
import { replay } from './replay';

const rates = { accel: 25, gyro: 25 };
const descent = [
  { kind: 'ski', turns: 12 },
  { kind: 'stand', seconds: 5 },
];
const rest = seconds => ({ kind: 'sit', seconds });
const runsOf = async (...args) => (await replay(...args)).map(record => record.run);

test('a run lasts from the first sample to the last', async () => {
  expect(await runsOf(SCENARIOS.eightTurns(START_T))).toMatchObject([
    { state: 'finished', startedAt: START_T, endedAt: START_T + 27_800, turnCount: 8 },
  ]);
});

test('a discarded run is given too', async () => {
  const samples = simulate({ acts: [{ kind: 'ski', turns: 4 }] });
  expect(await runsOf(samples)).toMatchObject([{ state: 'discarded', turnCount: 4 }]);
});

test('nobody answers an alert', async () => {
  const [{ falls }] = await replay(SCENARIOS.fall(START_T));
  expect(falls).toMatchObject([{ outcome: 'noResponse' }]);
});

test('indoors each lap is a run', async () => {
  const runs = await runsOf(SCENARIOS.indoorLaps(START_T), { indoorDropM: 80 });
  expect(runs.map(run => [run.mode, Math.round(run.verticalM / 5) * 5])).toEqual(
    Array(3).fill(['indoor', 80]),
  );
});

test('rhythm is scored only against a tempo', async () => {
  const samples = simulate({ acts: [{ kind: 'ski', turns: 24, turnS: 1 }] });
  expect((await runsOf(samples))[0].subscores.rhythm).toBeNull();
  expect((await runsOf(samples, { bpm: 120 }))[0].subscores.rhythm).toBeGreaterThan(80);
});

describe('after an auto-stop', () => {
  test.each([605, 1190, 1202, 2500])('a break of %d s leaves two whole runs', async seconds => {
    const acts = [...descent, rest(seconds), ...descent, rest(1300)];
    const runs = await runsOf(simulate({ acts, rates }));
    expect(runs).toMatchObject(Array(2).fill({ state: 'finished', turnCount: 12 }));
    expect(runs[1].startedAt).toBeLessThanOrEqual(START_T + (32.6 + seconds) * SECOND_MS);
  });

  test('there is no daily limit, and Start is not pressed again once the wait has ended', async () => {
    const starts = [0, 0.1, 0.2, 0.3, 400].map(days => START_T + days * DAY_MS);
    const samples = starts.flatMap(startT => [...simulate({ acts: descent, rates, startT })]);
    const runs = await runsOf(samples);
    expect(runs).toMatchObject(Array(4).fill({ state: 'finished', turnCount: 12 }));
    runs.forEach((run, i) => expect(starts[i] - run.startedAt).toBeLessThan(600 * SECOND_MS));
  });
});
