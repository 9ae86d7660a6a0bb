import { sum } from 'd3-array';

import { replay } from '~/lib/replay/replay';
import { isDescent } from '~/model/run';
import { lift, samplesOf, ski, stand } from '~test/recorderRig';
import { upgradeRecord } from './upgrade';

const LAP = [ski(14), stand(10), lift(100, 100), stand(8)];

/** As release 1.0 had it, with figures that today's engine would not give. */
async function oldRun(acts, rates = {}) {
  const [{ run, points, turns, falls }] = await replay(samplesOf(acts, { rates }));
  const { measured, scoreVersion, style, descentCount, ...old } = run;
  return {
    run: { ...old, distanceM: 1.07 * old.distanceM, verticalM: 0.93 * old.verticalM },
    points,
    turns: turns.map(turn => ({ ...turn, measures: null })),
    falls,
  };
}

test.each([
  ['with location', {}, true],
  ['without', { fix: 0 }, false],
])(
  'a run %s keeps all that it had, and gains descents that add up to it',
  async (_, rates, speed) => {
    const old = await oldRun([...LAP, ...LAP, ski(14)], rates);
    const { segments, ...record } = upgradeRecord(structuredClone(old));
    expect(record).toMatchObject(old);
    expect(record.run).toMatchObject({
      descentCount: 3,
      scoreVersion: 1,
      style: null,
      measured: { speed },
    });
    const descents = segments.filter(isDescent);
    expect(descents.map(d => [d.turnCount, d.score])).toEqual(Array(3).fill([14, null]));
    for (const key of ['distanceM', 'verticalM', 'movingS']) {
      expect(sum(descents, d => d[key])).toBeCloseTo(old.run[key], 9);
    }
  },
);

test('turns alone make a descent, which has the score of its run', async () => {
  const old = await oldRun([stand(5), ski(14), stand(30)], { fix: 0, baro: 0 });
  const points = old.points.map(point => ({ ...point, phase: 'stopped' }));
  expect(upgradeRecord({ ...old, points }).segments).toMatchObject([
    { kind: 'stop' },
    { kind: 'descent', turnCount: 14, score: old.run.score },
    { kind: 'stop' },
  ]);
});
