import * as fc from 'fast-check';

import { IDLE } from '~/lib/live/state';
import {
  freezeTimers,
  gate,
  INDOOR,
  OUTDOOR,
  recording,
  rig,
  settle,
  ski,
  stand,
} from '~test/recorderRig';

freezeTimers();

const PRESSES = {
  start: r => r.recorder.start(OUTDOOR),
  startIndoors: r => r.recorder.start(INDOOR),
  watch: r => r.recorder.watch(),
  stop: r => r.recorder.stop(),
  endPlan: r => r.recorder.endPlan(),
  nextRun: r => r.recorder.nextRun(),
  test: r => r.alerts.test(),
  answer: async r => r.alerts.answer('ok'),
  reset: r => r.reset(),
};

test('overlapping presses over an unreliable feed leave it on exactly when it is needed', async () => {
  const press = fc.record({ name: fc.constantFrom(...Object.keys(PRESSES)), pause: fc.nat(2) });
  const property = fc.asyncProperty(
    fc.array(press),
    fc.array(fc.boolean()),
    async (presses, refusals) => {
      const r = rig();
      const refusing = [...refusals];
      r.feed.beforeStart = async () => {
        await settle();
        if (refusing.pop()) throw new Error('no service');
      };
      const [calls, errors] = [[], []];
      for (const { name, pause } of presses) {
        calls.push(PRESSES[name](r).catch(error => errors.push(error.message)));
        for (let i = 0; i < pause; i++) await settle();
      }
      await Promise.all(calls);
      expect(errors.filter(message => message !== 'no service')).toEqual([]);
      refusing.length = 0;
      const drain = async () => {
        for (let i = 0; i < 10; i++) await settle();
      };
      await drain();
      const { status, plan } = r.state;
      expect(r.feed.listener !== null).toBe(status !== 'idle');
      const inHall = status === 'recording' && plan.facility !== null && !r.state.alert;
      if (status !== 'idle') expect(r.feed.indoor).toBe(inHall);
      expect(r.feed.calls.join()).not.toContain('start,start');

      r.alerts.answer('ok');
      // The first may only lead back to the watch.
      await r.recorder.stop();
      await r.recorder.stop();
      await drain();
      expect(r.state).toEqual(IDLE);
      expect(r.feed.listener).toBeNull();
      expect(jest.getTimerCount()).toBe(0);
    },
  );
  await fc.assert(property, { numRuns: 300 });
});

test('a Start that waits for storage joins a run that has started by itself meanwhile', async () => {
  const storage = gate();
  let slow = false;
  const archive = real => ({
    countedOn: async day => (slow && (await storage.passed), real.countedOn(day)),
  });
  const r = await recording(OUTDOOR, { archive });
  await r.act([ski(12), stand(620)], { rates: { accel: 25, gyro: 12.5 } });
  slow = true;
  const started = r.recorder.start(OUTDOOR);
  await r.act([ski(20)]);
  storage.open();
  await started;
  const [{ turns }] = await r.recorder.stop();
  expect(turns.length).toBeGreaterThan(17);
});
