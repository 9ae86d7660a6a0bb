import { sum } from 'd3-array';
import * as fc from 'fast-check';

import { isDescent, middleOf } from '~/model/run';
import { deliver } from '~/model/sample';
import { quietEngine } from '~test/quietEngine';
import { drive, lift, samplesOf, ski, stand, T0, walk } from '~test/recorderRig';
import { resultOf } from '~test/skiedTurns';
import { quickOrSoak } from '~test/soaking';
import { figuresOf } from './record';
import { RunBuilder } from './runBuilder';

const act = fc.oneof(
  fc.integer({ min: 2, max: 30 }).map(turns => ski(turns)),
  fc.integer({ min: 2, max: 90 }).map(stand),
  fc.integer({ min: 5, max: 90 }).map(seconds => walk(seconds)),
  fc.integer({ min: -1, max: 2 }).map(climbMps => lift(90, 90 * climbMps)),
  fc.integer({ min: 30, max: 200 }).map(seconds => drive(seconds, 12)),
);
const days = fc.record({
  acts: fc.array(act, { minLength: 1, maxLength: 8 }),
  missing: fc.subarray(['fix', 'baro', 'gyro']),
  lateS: fc.constantFrom(0, 0, 3, 40),
});

/** Follows a day second by second. `watch` gets the builder's lists before and after each update. */
function follow({ acts, missing, lateS, sleep = null, forgets = false }, watch = (..._) => {}) {
  const rates = { accel: 10, gyro: 10, ...Object.fromEntries(missing.map(name => [name, 0])) };
  const dueT = ([kind, t]) => (kind === 'fix' ? t + 1000 * lateS : t);
  let now = T0;
  const engine = quietEngine(() => now);
  const trail = engine.follow({ startT: T0, indoor: false, bpm: () => 100 });
  const builder = new RunBuilder(trail, T0);
  const [sleepT, wakeT] = sleep
    ? [T0 + 1000 * sleep.atS, T0 + 1000 * (sleep.atS + sleep.forS)]
    : [];
  for (const sample of samplesOf(acts, { rates }).sort((a, b) => dueT(a) - dueT(b))) {
    if (dueT(sample) > sleepT && dueT(sample) < wakeT) continue;
    while (dueT(sample) >= now + 1000) {
      const lists = [builder.segments, builder.points, builder.turns];
      const before = lists.map(list => list.slice());
      now = now === sleepT ? wakeT - 1000 : now + 1000;
      builder.update(now, trail.update(now).revisedT);
      if (forgets) trail.forgetSettled();
      watch(before, lists);
    }
    deliver(sample, engine.input);
  }
  return builder.update(now, trail.finish(now).revisedT);
}

test('following a day ends on the run that reading it whole gives', () => {
  fc.assert(
    fc.property(days, day => {
      const live = follow(day);
      const whole = new RunBuilder(live.course, T0).update(live.endT);
      expect(live.segments).toEqual(whole.segments);
      expect(JSON.stringify([live.points, live.turns])).toBe(
        JSON.stringify([whole.points, whole.turns]),
      );
      expect(live.totals.figures).toEqual(whole.totals.figures);
    }),
    { numRuns: quickOrSoak(10, 60) },
  );
});

test('letting go of what has settled changes nothing, even when the app sleeps', () => {
  const longDays = fc.record({
    acts: fc.array(fc.oneof(act, fc.constant(stand(1100))), { minLength: 8, maxLength: 14 }),
    missing: fc.subarray(['fix', 'baro', 'gyro']),
    lateS: fc.constantFrom(0, 3),
    sleep: fc.option(
      fc.record({ atS: fc.integer({ min: 60, max: 900 }), forS: fc.constantFrom(30, 1200) }),
    ),
  });
  const rowsOf = ({ segments, points, turns }) => JSON.stringify([segments, points, turns]);
  fc.assert(
    fc.property(longDays, day => rowsOf(follow({ ...day, forgets: true })) === rowsOf(follow(day))),
    { numRuns: quickOrSoak(1, 8) },
  );
});

test('segments cover the run, which is the exact sum of its descents', () => {
  fc.assert(
    fc.property(days, day => {
      const builder = follow(day);
      const { segments, turns } = builder;
      expect(segments.map(s => s.startT)).toEqual([T0, ...segments.slice(0, -1).map(s => s.endT)]);
      expect(segments.at(-1).endT).toBe(builder.endT);
      const descents = segments.filter(isDescent);
      const run = figuresOf(builder);
      for (const key of ['distanceM', 'verticalM', 'turnCount'])
        expect(run[key]).toBe(sum(descents, d => d[key]));
      expect(run.maxSpeedMs).toBe(Math.max(0, ...descents.map(d => d.maxSpeedMs)));
      expect(run.turnCount).toBe(turns.length);
      // The turns as they are stored give each score again.
      expect(run.subscores).toEqual(resultOf(turns).subscores);
      for (const { startT, endT, score } of descents) {
        expect(score).toBe(
          resultOf(turns.filter(t => middleOf(t) >= startT && middleOf(t) < endT)).score,
        );
      }
    }),
    { numRuns: quickOrSoak(8, 40) },
  );
});

test('a row that is replaced takes every later one with it, which checkpoints rely on', () => {
  fc.assert(
    fc.property(days, day => {
      follow(day, (before, after) =>
        before.forEach((rows, list) => {
          const changed = rows.findIndex((row, i) => row !== after[list][i]);
          if (changed >= 0 && rows.some((row, i) => i > changed && row === after[list][i])) {
            throw new Error(`List ${list} changed only at row ${changed}`);
          }
        }),
      );
    }),
    { numRuns: quickOrSoak(6, 30) },
  );
});
