import { sourceOf } from '~/formats/content';
import { readTrace } from '~/formats/readTrace';
import { findings } from '~/lib/diagnosis/findings';
import { replay } from '~/lib/replay/replay';
import { SCENARIOS } from '~/sim/scenarios';
import { FALL, OUTDOOR, ski, stand } from '~test/recorderRig';
import { appOn, lockedApp, PLATFORMS } from './appOn';

const HEARD = { voice: true, alarm: true, voiceMissing: false };

/** A phone held at a slant, turning about the vertical, with a pressure and a fix each second. */
function* held(fromT, seconds, degPerS = 0, stepMs = 20) {
  const [y, z, rate] = [0.6, 0.8, (degPerS * Math.PI) / 180];
  for (let ms = 0; ms < seconds * 1000; ms += stepMs) {
    yield ['accel', fromT + ms, 0, y, z];
    yield ['gyro', fromT + ms, 0, y * rate, z * rate];
    if (ms % 1000 > 0) continue;
    yield ['baro', fromT + ms, 800];
    yield ['fix', fromT + ms, 47, 11, 2000, 0, 5, null];
  }
}

describe.each(PLATFORMS)('on %s', os => {
  describe('"Check this phone"', () => {
    async function check({ prepare, sign = 1, lock = true, stepMs, whenLocked = _ => {} } = {}) {
      const app = await appOn(os, prepare);
      const { phone } = app;
      const hold = (seconds, degPerS) => phone.play(held(phone.t, seconds, degPerS, stepMs));
      const running = app.phoneCheck.run();
      await phone.settle();
      for (const degPerS of [45 * sign, -45 * sign]) {
        await hold(2);
        await hold(2, degPerS);
        await hold(4);
      }
      await hold(4);
      await phone.setLocked(lock);
      whenLocked(phone);
      await hold(42);
      await phone.setLocked(false);
      await hold(1);
      await running;
      const { report } = app.useDiagnosisStore.getState().check;
      const flaws = (heard = HEARD) => findings(report, heard).flatMap(({ flaw }) => flaw ?? []);
      return { app, report, flaws };
    }

    test('measures a sound phone, speaks and sounds while it is locked, and leaves nothing on', async () => {
      const { app, report, flaws } = await check();
      expect(flaws()).toEqual([]);
      expect(report.hz.accel).toBeCloseTo(50, 0);
      expect(report.hz.fix).toBeCloseTo(1, 1);
      expect(report.longestGapS).toBeLessThan(0.5);
      expect(report.fixDelayS).toBeLessThan(0.2);
      expect(Math.abs(report.leftDeg - 90)).toBeLessThan(6);
      expect(Math.abs(report.rightDeg + 90)).toBeLessThan(6);
      const order = ['left', 'right', 'locked', 'voice', 'done'];
      expect(app.said()).toHaveLength(order.length);
      order.forEach((what, i) => expect(app.said()[i]).toContain(app.t(`check.say.${what}`)));
      expect(app.outputs.tones).toHaveLength(3);
      expect(app.phone).toMatchObject({ locates: false, serviceOn: false });
      expect([...app.values.keys()]).toEqual([]);
      expect(flaws({ voice: false, alarm: false, voiceMissing: false })).toEqual([
        'voiceUnheard',
        'alarmUnheard',
      ]);
    });

    const phoneWith = change => ({ prepare: ({ phone }) => Object.assign(phone, change) });
    test.each([
      ['swapped sides', { sign: -1 }, ['swapped']],
      ['no turn', { sign: 0 }, ['noTurn']],
      ['a phone left unlocked', { lock: false }, ['notLocked']],
      ['a slow sensor', { stepMs: 200 }, ['tooSlow']],
      [
        'sensors that stop when locked',
        { whenLocked: phone => (phone.stalled = 'forGood') },
        ['stopped'],
      ],
      ['no fixes', { prepare: ({ phone }) => (phone.locate = () => {}) }, ['noFix']],
      ['no barometer', phoneWith({ hasBarometer: false }), ['noBarometer']],
      [
        'the battery saver',
        phoneWith({ batterySaver: true }),
        os === 'ios' ? [] : ['batterySaver'],
      ],
      [
        'approximate location',
        phoneWith({ permission: 'approximate' }),
        os === 'ios' ? ['needsLocation', 'approximate'] : ['approximate'],
      ],
      [
        'a low volume',
        { prepare: ({ outputs }) => (outputs.mediaVolume = 0.1) },
        os === 'ios' ? ['quietAlarm'] : [],
      ],
      [
        'notifications off',
        { prepare: ({ notifications }) => (notifications.allowed = false) },
        ['noNotifications'],
      ],
    ])('names %s', async (_, options, expected) => {
      expect((await check(options)).flaws()).toEqual(expected);
    });

    test('cancelled, it switches the sensors off and sounds nothing', async () => {
      const app = await appOn(os);
      const running = app.phoneCheck.run();
      await app.act([stand(20)]);
      app.phoneCheck.cancel();
      await running;
      await app.act([stand(45)]);
      expect(app.useDiagnosisStore.getState().check).toEqual({ stage: 'idle' });
      expect(app.phone.locates).toBe(false);
      expect(app.outputs.tones).toEqual([]);
    });

    test('does not end the alarm of a real fall', async () => {
      const app = await appOn(os);
      const running = app.phoneCheck.run();
      await app.act([stand(40), ...FALL, { kind: 'lie', seconds: 12 }]);
      await running;
      const tones = app.outputs.tones.length;
      await app.act([{ kind: 'lie', seconds: 5 }]);
      expect(app.outputs.tones.length).toBeGreaterThan(tones);
      expect(app.outputs.musicDucked).toBe(true);
    });
  });

  describe('the raw samples', () => {
    test('of the next run replay to that run, and those of the one after are not kept', async () => {
      const app = await lockedApp(os, { keepNextTrace: true });
      await app.phone.play(SCENARIOS.carver(app.phone.t));
      const [{ run }] = await app.recorder.stop();
      const bytes = app.traceFile.bytes();
      const [replayed] = await replay(await readTrace(sourceOf(bytes)));
      expect(run.turnCount).toBeGreaterThan(10);
      expect(replayed.run).toMatchObject({ turnCount: run.turnCount, score: run.score });
      expect(replayed.run.distanceM / run.distanceM).toBeCloseTo(1, 2);
      expect(app.useDiagnosisStore.getState().trace.name).toMatch(
        /^run-\d{8}-\d{4}\.trace\.jsonl\.gz$/,
      );

      await app.phone.setLocked(false);
      await app.recorder.start(OUTDOOR);
      await app.act([ski(12)]);
      expect(app.traceFile.bytes()).toEqual(bytes);
      await app.deleteAllData();
      expect(app.traceFile.describe()).toBeNull();
    });

    test('are not kept unasked', async () => {
      const app = await lockedApp(os);
      await app.act([ski(12)]);
      expect(app.traceFile.describe()).toBeNull();
    });

    test.each([
      ['a kill', app => app.relaunch()],
      [
        'a full disk',
        async app => {
          app.phone.diskFull = true;
          await app.act([stand(20)]);
          return app;
        },
      ],
    ])('can be read up to %s', async (_, cutOff) => {
      const first = await lockedApp(os, { keepNextTrace: true });
      await first.act([stand(30)]);
      const app = await cutOff(first);
      expect(app.useDiagnosisStore.getState().trace).toMatchObject({ bytes: expect.any(Number) });
      const { startT, endT } = await readTrace(sourceOf(app.traceFile.bytes()));
      expect(endT - startT).toBeGreaterThan(24_000);
      expect(app.live().status).not.toBe('idle');
    });
  });
});
