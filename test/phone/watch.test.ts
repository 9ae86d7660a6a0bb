// A skier who believes that they are watched is watched, or has been told otherwise.
import { simulate } from '~/sim/simulate';
import { HOUR_MS, MINUTE_MS } from '~/util/time';
import { LESSON, lie, lift, OUTDOOR, ski, stand } from '~test/recorderRig';
import { appOn, lockedApp, PLATFORMS } from './appOn';
import { onDisk } from './mishaps';

const RUN = [stand(3), ski(14, { dropM: 80 }), stand(3)];
const HARD_FALL = [stand(3), { kind: 'fall', peakG: 6 }, lie(5)];

/** By voice and by notification. */
function timesTold(app, text) {
  const times = texts => texts.filter(told => told.includes(text)).length;
  return { voice: times(app.said()), notification: times(app.notifications.log) };
}
const ONCE = { voice: 1, notification: 1 };
const NEVER = { voice: 0, notification: 0 };

async function expectWatched(app) {
  await app.phone.setLocked(true);
  await app.act(HARD_FALL);
  expect(app.live().alert).toMatchObject({ stage: 'countdown' });
}

describe.each(PLATFORMS)('on %s', os => {
  async function watching() {
    const app = await appOn(os);
    await app.recorder.watch();
    await app.phone.setLocked(true);
    await app.act([stand(5)]);
    return app;
  }

  describe('after a kill', () => {
    test('"Fall detection only" resumes, and says so', async () => {
      const app = await (await watching()).relaunch();
      expect(app.live().status).toBe('watching');
      expect(app.useNoticeStore.getState().notice.text).toBe(app.t('home.watchResumed'));
      await expectWatched(app);
    });

    test('in mid-run, the run is saved, falls alert and the next descent starts the next run', async () => {
      const first = await lockedApp(os, {}, LESSON);
      await first.act(RUN);
      const app = await first.relaunch();
      expect(app.live()).toMatchObject({ status: 'waiting', plan: LESSON });
      await expectWatched(app);
      await app.notifications.press('ok');
      await app.act([stand(3), ski(14, { dropM: 80 })]);
      expect(app.live().status).toBe('recording');
      expect(app.phone.orphanedService).toBe(false);
    });

    test('in the last free run, it only watches', async () => {
      let app = await lockedApp(os);
      for (let runs = 0; runs < 3; runs++) {
        await app.act(RUN);
        app = await app.relaunch();
      }
      expect(app.live().status).toBe('watching');
      await expectWatched(app);
    });

    test('the watch after the last free run leaves a table alone, but nothing at skiing speed', async () => {
      let app = await lockedApp(os);
      for (let runs = 0; runs < 3; runs++) {
        await app.act(RUN);
        app = await app.relaunch();
      }
      const table = [stand(8), { kind: 'table', seconds: 15, peakG: 4.5 }];
      await app.act(table);
      expect(app.live().alert).toBeNull();

      const only = (acts, rates) => [...simulate({ startT: app.phone.t, acts, rates })];
      const motion = only(table, { fix: 0 });
      const fixes = only([{ kind: 'straight', seconds: 11, speedMs: 8 }], {
        accel: 0,
        gyro: 0,
        baro: 0,
      });
      await app.phone.play([...motion, ...fixes].sort((a, b) => a[1] - b[1]));
      expect(app.live()).toMatchObject({ status: 'watching', alert: { stage: 'countdown' } });
    });

    test('"I\'m OK" on the restored alert leaves the watch on', async () => {
      const first = await watching();
      await first.act(HARD_FALL);
      const app = await first.relaunch();
      await app.notifications.press('ok');
      expect(app.live()).toMatchObject({ status: 'watching', alert: null });
      await expectWatched(app);
    });

    test.each([
      ['ok', null, []],
      ['call', { stage: 'called' }, ['tel:112']],
    ])('"%s" on the notification that is left counts, once', async (button, alert, dialled) => {
      const first = await watching();
      await first.act(HARD_FALL);
      first.phone.kill();
      await first.notifications.press(button);
      const app = await first.relaunch();
      expect(app.live().alert).toEqual(alert && expect.objectContaining(alert));
      expect(app.outputs.opened).toEqual(dialled);
      const [{ falls }] = await onDisk(app.values);
      expect(falls).toMatchObject([{ outcome: button === 'ok' ? 'ok' : 'called' }]);
      await expectWatched(app);
      expect((await app.relaunch()).live().alert.stage).toBe('countdown');
    });

    test.each([
      ['missing', values => values.delete('ski/watch')],
      ['damaged', values => values.set('ski/watch', 'rot')],
    ])('with the record of the watch %s, it still resumes', async (_, spoil) => {
      const first = await lockedApp(os);
      await first.act(RUN);
      spoil(first.values);
      await expectWatched(await first.relaunch());
    });

    test('nothing resumes that was switched off, or that would have ended by now', async () => {
      const stopped = await watching();
      await stopped.recorder.stop();
      expect((await stopped.relaunch()).live().status).toBe('idle');

      const old = await lockedApp(os);
      await old.act(RUN);
      old.phone.kill();
      await old.phone.wait(9 * HOUR_MS);
      const app = await old.relaunch();
      expect(app.live().status).toBe('idle');
      expect(app.phone).toMatchObject({ locates: false, serviceOn: false });
      expect(app.notifications.shown.size).toBe(0);
    });

    test('a notification says within two minutes that the watch is off, and never before', async () => {
      const app = await watching();
      await app.act([stand(600)]);
      expect(app.notifications.log).toEqual([]);
      app.phone.kill();
      await app.phone.wait(2 * MINUTE_MS);
      expect([...app.notifications.shown.values()]).toMatchObject([
        { title: app.t('notify.endedTitle'), sound: true },
      ]);
      expect((await app.relaunch()).notifications.shown.size).toBe(0);
    });
  });

  test('after Stop, no notification says that the watch was cut off', async () => {
    const app = await lockedApp(os);
    await app.act(RUN);
    await app.recorder.stop();
    await app.phone.wait(HOUR_MS);
    expect(app.notifications.shown.size).toBe(0);
  });

  test('a watch outlasts the run that was started from it, until it is switched off', async () => {
    const app = await appOn(os);
    await app.recorder.watch();
    await app.recorder.start(OUTDOOR);
    await app.act(RUN);
    expect(await app.recorder.stop()).toMatchObject([{ run: { state: 'finished' } }]);
    await expectWatched(app);
    await app.notifications.press('ok');
    await app.recorder.stop();
    expect(app.live().status).toBe('idle');
  });

  describe('silent motion sensors', () => {
    test('that a restart brings back cost seconds, and need no word', async () => {
      const app = await lockedApp(os);
      await app.act(RUN);
      app.phone.stalled = 'untilRestart';
      await app.act([stand(10)]);
      await expectWatched(app);
      expect(timesTold(app, app.t('live.fallWatch.noSensor'))).toEqual(NEVER);
    });

    test.each([
      ['recording', () => lockedApp(os)],
      ['watching', watching],
    ])('are told of within half a minute while %s, and so is their return', async (_, begin) => {
      const app = await begin();
      await app.act([stand(5)]);
      app.phone.stalled = 'forGood';
      await app.act([stand(30)]);
      expect(timesTold(app, app.t('live.fallWatch.noSensor'))).toEqual(ONCE);
      await app.act([lift(120, 100)]);
      app.phone.stalled = 'untilRestart';
      await app.act([stand(60)]);
      expect(timesTold(app, app.t('live.fallWatch.noSensor'))).toEqual(ONCE);
      expect(timesTold(app, app.t('notify.seeing'))).toEqual(ONCE);
      await expectWatched(app);
    });

    test('keep auto-stop from saying that fall detection stays on', async () => {
      const app = await lockedApp(os);
      await app.act(RUN);
      app.phone.stalled = 'forGood';
      await app.act([stand(660)]);
      expect(app.said().at(-1)).toContain(
        `${app.t('notify.autoStopped')} ${app.t('live.fallWatch.noSensor')}`,
      );
      expect(timesTold(app, app.t('notify.staysOn'))).toEqual(NEVER);
    });

    test('with no fixes either, still lead to a notification', async () => {
      const app = await lockedApp(os);
      await app.act(RUN);
      await app.phone.wait(2 * MINUTE_MS);
      // On iOS only a timer is left to tick, and this phone's are frozen.
      const text = app.t(os === 'ios' ? 'notify.ended' : 'live.fallWatch.noSensor');
      expect([...app.notifications.shown.values()]).toMatchObject([{ body: text }]);
    });
  });

  test('a sensor that slows down too far is told of', async () => {
    const app = await watching();
    await app.act([stand(30)], { rates: { accel: 5, gyro: 5 } });
    expect(timesTold(app, app.t('live.fallWatch.tooSlow'))).toEqual(ONCE);
  });

  test('a warning that comes during the alarm is spoken after it', async () => {
    const app = await watching();
    await app.act(HARD_FALL);
    app.phone.battery = 0.1;
    await app.act([lie(40)]);
    expect(timesTold(app, app.t('notify.batteryLow'))).toEqual({ voice: 0, notification: 1 });
    await app.notifications.press('ok');
    expect(timesTold(app, app.t('notify.batteryLow'))).toEqual(ONCE);
  });

  describe('a low battery', () => {
    test('is told of once, and the run is saved before it is empty', async () => {
      const app = await lockedApp(os);
      for (const battery of [0.5, 0.15, 0.16, 0.12, 0.05]) {
        app.phone.battery = battery;
        await app.act(RUN);
      }
      expect(timesTold(app, app.t('notify.batteryLow'))).toEqual(ONCE);
      expect(app.live().status).toBe('recording');
      app.phone.battery = 0.03;
      await app.act([stand(35)]);
      expect(timesTold(app, app.t('notify.batteryEmpty'))).toEqual(ONCE);
      expect((await app.archive.newest(9)).runs).toMatchObject([{ state: 'finished' }]);
      await expectWatched(app);
    });

    test('stops no run that is on a charger, or that was started on it', async () => {
      for (const prepare of [{ charging: true }, {}]) {
        const app = await appOn(os, ({ phone }) =>
          Object.assign(phone, { battery: 0.02, ...prepare }),
        );
        await app.recorder.start(OUTDOOR);
        await app.act([stand(70)]);
        expect(app.live().status).toBe('recording');
        expect(timesTold(app, app.t('notify.batteryLow'))).toEqual(prepare.charging ? NEVER : ONCE);
      }
    });
  });

  test.each([
    ['Start', app => app.recorder.start(OUTDOOR)],
    ['the watch', app => app.recorder.watch()],
  ])(
    '%s says when the alarm would be too quiet, which on Android it never is',
    async (_, press) => {
      const app = await appOn(os, ({ outputs }) => (outputs.mediaVolume = 0.2));
      await press(app);
      await app.act([stand(65)]);
      expect(timesTold(app, app.t('notify.quietAlarm'))).toEqual(os === 'ios' ? ONCE : NEVER);
    },
  );

  test('Start says when notifications are off', async () => {
    const app = await appOn(os, ({ notifications }) => (notifications.allowed = false));
    await app.recorder.start(OUTDOOR);
    await app.act([stand(2)]);
    expect(app.said()).toEqual([app.t('notify.noNotifications')]);
    expect(app.useNoticeStore.getState().notice.text).toBe(app.t('notify.noNotifications'));
  });

  test('locking says so where it pauses the watch', async () => {
    const app = await appOn(os, ({ phone }) => (phone.permission = 'denied'));
    await app.recorder.watch();
    await app.phone.setLocked(true);
    expect(timesTold(app, app.t('notify.lockPauses'))).toEqual(os === 'ios' ? ONCE : NEVER);
  });

  test('the app stays alive for a run that a full disk has left in memory, until it is saved', async () => {
    const app = await lockedApp(os);
    app.phone.diskFull = true;
    await app.act(RUN);
    const [{ run }] = await app.recorder.stop();
    await app.act([stand(60)]);
    expect(app.phone.runsApp).toBe(true);
    app.phone.diskFull = false;
    await app.act([stand(15)]);
    expect(app.values.has(`ski/run/${run.id}`)).toBe(true);
    expect(app.phone).toMatchObject({ runsApp: false, locates: false });
  });

  test('with runs in a newer format, Start is refused for that reason, and the watch works', async () => {
    const app = await appOn(os, ({ values }) => values.set('ski/format', '99'));
    expect(app.useNoticeStore.getState().notice.text).toBe(app.t('errors.newerFormat'));
    await expect(app.recorder.start(OUTDOOR)).rejects.toThrow('needs a newer version');
    await app.recorder.watch();
    await expectWatched(await app.relaunch());
  });

  describe('settings', () => {
    async function used() {
      const app = await appOn(os);
      app.changeSettings({ proUnlocked: true, emergencyNumber: '1414' });
      await app.phone.settle();
      return app;
    }

    test('outlast one damaged record', async () => {
      const first = await used();
      first.values.set('ski/settings', '{"sta');
      const app = await first.relaunch();
      expect(app.useSettingsStore.getState()).toMatchObject({
        proUnlocked: true,
        emergencyNumber: '1414',
      });
      expect(app.useNoticeStore.getState().notice).toBeNull();
    });

    test('are not lost without a word', async () => {
      const first = await used();
      for (const key of first.values.keys())
        if (key.includes('settings')) first.values.set(key, '');
      const app = await first.relaunch();
      expect(app.useNoticeStore.getState().notice.text).toBe(app.t('errors.settingsLost'));
    });

    test('and the watch go with "Delete all data"', async () => {
      const app = await used();
      await app.recorder.watch();
      await app.deleteAllData();
      expect([...app.values.keys()]).toEqual([]);
      expect(app.useSettingsStore.getState().emergencyNumber).toBe('112');
    });
  });
});
