import * as fc from 'fast-check';

import { freezeTimers, INDOOR, OUTDOOR, rig, settle } from '~test/recorderRig';
import { IDLE } from './types';

freezeTimers();

const PRESSES = {
  start: recorder => recorder.start(OUTDOOR),
  startIndoors: recorder => recorder.start(INDOOR),
  watch: recorder => recorder.watch(),
  stop: recorder => recorder.stop(),
  test: recorder => recorder.testAlert(),
  answer: async recorder => recorder.answerAlert('ok'),
  reset: recorder => recorder.reset(),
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
        calls.push(PRESSES[name](r.recorder).catch(error => errors.push(error.message)));
        for (let i = 0; i < pause; i++) await settle();
      }
      await Promise.all(calls);
      expect(errors.filter(message => message !== 'no service')).toEqual([]);
      refusing.length = 0;
      const drain = async () => {
        for (let i = 0; i < 10; i++) await settle();
      };
      await drain();
      const { status, plan } = r.recorder.state;
      expect(r.feed.listener !== null).toBe(status !== 'idle');
      if (status === 'recording') expect(r.feed.indoor).toBe(plan.facility !== null);
      expect(r.feed.calls.join()).not.toContain('start,start');

      r.recorder.answerAlert('ok');
      await r.recorder.stop();
      await drain();
      expect(r.recorder.state).toEqual(IDLE);
      expect(r.feed.listener).toBeNull();
      expect(jest.getTimerCount()).toBe(0);
    },
  );
  await fc.assert(property, { numRuns: 300 });
});
