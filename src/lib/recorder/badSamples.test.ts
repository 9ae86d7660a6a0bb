import * as fc from 'fast-check';

import { deliver } from '~/model/sample';
import {
  freezeTimers,
  INDOOR,
  LESSON,
  OUTDOOR,
  recording,
  samplesOf,
  settle,
  ski,
  stand,
  T0,
} from '~test/recorderRig';

freezeTimers();

const CLEAN = samplesOf([ski(12), stand(2)], { rates: { accel: 20, gyro: 20 } });

/** Plays the clean run, with `extra(i, t, listener)` after each of its samples. */
async function recordWith(plan, extra) {
  const r = await recording(plan);
  for (const [i, sample] of CLEAN.entries()) {
    r.feed.t = sample[1];
    deliver(sample, r.feed.listener);
    extra(i, r.feed.t, r.feed.listener);
    if (i % 10 === 0) r.feed.listener.tick(r.feed.t);
  }
  await settle();
  return { r, closed: await r.recorder.stop() };
}

const withoutId = ({ closed: [record] }) => ({ ...record, run: { ...record.run, id: '' } });

test('impossible values and times change nothing', async () => {
  const clean = withoutId(await recordWith(OUTDOOR, () => {}));
  const noisy = await recordWith(OUTDOOR, (i, now, listener) => {
    if (i % 37 !== 0) return;
    const send = (...sample) => deliver(sample, listener);
    for (const bad of [NaN, Infinity, -Infinity, 1e300, -1e9]) {
      for (const kind of ['accel', 'gyro']) {
        send(kind, now + 1, bad, 0, 0);
        send(kind, now + 1, 0, bad, 0);
        send(kind, now + 1, 0, 0, bad);
      }
      send('baro', now + 1, bad);
      send('fix', now + 1, bad, 11, 2000, 5, 5, 0);
      send('fix', now + 1, 47, bad, 2000, 5, 5, 0);
      send('fix', now + 1, 47, 11, 2000, 5, bad, 0);
    }
    for (const t of [NaN, Infinity, -Infinity, 0, T0 - 60_000, now + 60_000, 1e300]) {
      send('accel', t, 9, 0, 0);
      send('gyro', t, 9, 9, 9);
      send('baro', t, 700);
      send('fix', t, 47, 11, 2000, 5, 5, 0);
      listener.tick(t);
    }
  });
  expect(withoutId(noisy)).toEqual(clean);
});

test('samples after a long suspension are not taken for the future', async () => {
  const r = await recording();
  await r.play(CLEAN);
  r.feed.t += 300_000;
  await r.act([stand(2), ski(12), stand(2)]);
  expect((await r.recorder.stop())[0].run).toMatchObject({ turnCount: 24, sensorGapS: 300 });
});

function insane(value) {
  if (typeof value === 'number') return !(Math.abs(value) < 1e13);
  return typeof value === 'object' && value !== null && Object.values(value).some(insane);
}

test('any samples at all leave sane runs and a sane screen', async () => {
  const value = fc.oneof(
    fc.double(),
    fc.double({ min: -90, max: 90 }),
    fc.integer({ min: 200, max: 1200 }),
    fc.constantFrom(0, -1, NaN),
  );
  const junk = fc.record({
    at: fc.nat(CLEAN.length - 1),
    kind: fc.constantFrom('accel', 'gyro', 'baro', 'fix', 'tick'),
    offsetMs: fc.oneof(fc.double({ min: -8000, max: 8000 }), fc.double()),
    values: fc.array(value, { minLength: 6, maxLength: 6 }),
  });
  const plans = fc.constantFrom(OUTDOOR, LESSON, INDOOR);
  const property = fc.asyncProperty(
    plans,
    fc.array(junk, { maxLength: 200, size: 'max' }),
    async (plan, all) => {
      const { r, closed } = await recordWith(plan, (i, now, listener) => {
        for (const { kind, offsetMs, values } of all.filter(({ at }) => at === i)) {
          if (kind === 'tick') listener.tick(now + offsetMs);
          else deliver([kind, now + offsetMs, ...values], listener);
        }
      });
      expect(r.states.filter(insane)).toEqual([]);
      expect(closed.filter(insane)).toEqual([]);
      expect(r.state.saveFailed).toBe(false);
      const stored = await r.stored();
      for (const record of closed.filter(({ run }) => run.state === 'finished'))
        expect(stored).toContainEqual(record);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
