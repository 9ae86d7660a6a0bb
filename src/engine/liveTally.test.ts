import * as fc from 'fast-check';

import { deliver } from '~/model/sample';
import { lift, samplesOf, ski, stand, T0 } from '~test/recorderRig';
import { Engine } from './engine';
import { FallDetector } from './falls/fallDetector';
import { LiveTally } from './liveTally';
import { Tally } from './tally';

const DAY = samplesOf([ski(20), stand(10), lift(120, 150), stand(5), ski(20), stand(260)], {
  rates: { accel: 10, gyro: 10 },
});

const summary = tally => [tally.totals.figures(), tally.card.result(false), tally.turnCount];

test('it always agrees with a fresh reading, however late the fixes come', () => {
  const delays = fc.array(fc.nat(40_000), { minLength: 1, maxLength: 20 });
  const property = fc.property(delays, fc.nat(200), (delaysMs, fromS) => {
    const engine = new Engine({
      startT: T0,
      dropM: null,
      splitAtLifts: false,
      falls: new FallDetector(() => {}),
      bpm: () => 100,
      onTurn() {},
    });
    const live = new LiveTally(engine, T0 + fromS * 1000);
    const dueT = ([kind, t]) => t + (kind === 'fix' ? delaysMs[(t >>> 12) % delaysMs.length] : 0);
    let second = 0;
    for (const sample of [...DAY].sort((a, b) => dueT(a) - dueT(b))) {
      deliver(sample, engine);
      if (dueT(sample) < T0 + second * 1000) continue;
      engine.tick(T0 + second++ * 1000);
      const current = live.current();
      if (second % 23 !== 0) continue;
      const detail = { points: [], turns: [] };
      const fresh = new Tally(engine, live.startT).readPoints(Infinity, detail);
      expect(summary(current)).toEqual(summary(fresh.readTurns('end', Infinity, detail)));
      expect(JSON.stringify(live.detail)).toBe(JSON.stringify(detail));
    }
  });
  fc.assert(property, { numRuns: 8 });
});
