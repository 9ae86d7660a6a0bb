import { SCENARIOS } from '~/sim/scenarios';
import { simulate } from '~/sim/simulate';
import { FALL, INDOOR, lie, ski, stand } from '~test/recorderRig';
import { gpxOf, later, skiedFixes } from '~test/trackFiles';
import { pickedFile, quietJob } from '~test/transferRig';
import tips from '../../assets/tips.json';
import { appOn, lockedApp, PLATFORMS } from './appOn';
import { START_T } from './fakePhone';

const COORDINATES = /\d+\.\d{5}° N, \d+\.\d{5}° E/;

describe.each(PLATFORMS)('on a locked %s phone', os => {
  test('tips are spoken in the phone’s language, though speech never calls back', async () => {
    const { phone, outputs } = await lockedApp(os, { verbosity: 'detailed' });
    await phone.play(simulate({ startT: START_T, acts: [ski(50, { faults: ['weakLeft'] })] }));
    expect(outputs.spoken.length).toBeGreaterThan(1);
    for (const { text } of outputs.spoken) expect(tips.map(tip => tip.text.de)).toContain(text);
  });

  test('a fall sounds through the mute, and is answered from its notification', async () => {
    const { phone, outputs, notifications, recorder, archive } = await lockedApp(os, {
      muted: true,
    });
    await phone.play(SCENARIOS.fall(START_T));
    expect(outputs.tones.length).toBeGreaterThan(20);
    await notifications.press('ok');
    expect(notifications).toMatchObject({
      fallOnLockScreen: null,
      appOverLockScreen: false,
      ringing: null,
    });
    const [{ run }] = await recorder.stop();
    expect((await archive.read(run.id)).falls).toMatchObject([{ outcome: 'ok' }]);
  });

  test('only Call opens the dialler, with the saved number', async () => {
    const { phone, outputs, notifications, alerts } = await lockedApp(os, {
      emergencyNumber: '140',
    });
    await phone.play(SCENARIOS.fall(START_T));
    expect(outputs.opened).toEqual([]);
    await notifications.press('call');
    expect(outputs.opened).toEqual(['tel:140']);
    // This phone's dialler fails, and the alert stays with the number on it.
    expect(alerts.state.stage).toBe('called');
    expect(notifications.fallOnLockScreen.text).toMatch(COORDINATES);
  });

  test('a passer-by sees the position, the number and both buttons without unlocking', async () => {
    const { phone, notifications, t } = await lockedApp(os, { emergencyNumber: '1414' });
    await phone.play(SCENARIOS.fall(START_T));
    const { text, buttons } = notifications.fallOnLockScreen;
    expect(text.split('\n')).toEqual([
      t('alert.title'),
      expect.stringMatching(COORDINATES),
      t('alert.passerBy', { number: '1414' }),
    ]);
    expect(buttons).toEqual([t('alert.ok'), t('alert.call')]);
    expect(notifications.appOverLockScreen).toBe(os === 'android');
  });

  test('the screen hears nothing until it is seen, and then the alert at once', async () => {
    const app = await lockedApp(os, { verbosity: 'detailed' });
    const heard = [];
    for (const name of ['Live', 'Coaching', 'Notice', 'Runs', 'Diagnosis']) {
      app[`use${name}Store`].subscribe(state => heard.push([name, state]));
    }
    await app.phone.play(SCENARIOS.beginner(START_T));
    await app.act([stand(620), ...FALL]);
    expect(heard).toEqual([]);
    await app.phone.setLocked(false);
    expect(Object.keys(Object.fromEntries(heard)).sort()).toEqual([
      'Coaching',
      'Live',
      'Notice',
      'Runs',
    ]);
    expect(heard.filter(([name]) => name === 'Live')).toMatchObject([
      ['Live', { alert: { stage: 'countdown' } }],
    ]);
  });

  test('rescuers and the run get the height above sea level', async () => {
    const app = await lockedApp(os);
    const place = { origin: { lat: 46, lon: 7.7, altM: 3000 }, gps: { noiseM: 0 } };
    app.phone.hasBarometer = false;
    await app.act([stand(25), ...FALL], place);
    expect(Math.abs(app.live().alert.position.altM - 3000)).toBeLessThan(5);
    const [{ points }] = await app.recorder.stop();
    expect(Math.abs(points[10].altM - 3000)).toBeLessThan(5);
  });

  test.each([5, 360, 3600, -5, -3600])(
    'a clock %d s fast costs no speed, distance or position',
    async seconds => {
      const ride = async errorS => {
        const app = await appOn(os, ({ phone }) =>
          Object.assign(phone, { wallErrorMs: errorS * 1000, stampsFollowClock: false }),
        );
        await app.recorder.start({ facility: null, sessionId: null });
        await app.phone.setLocked(true);
        await app.act([stand(4), { kind: 'straight', seconds: 60, speedMs: 10 }]);
        const { speedMs, totals } = app.live();
        await app.act(FALL);
        const { now, position } = app.live().alert;
        return { speedMs, distanceM: totals.distanceM, ageMs: now - position.t };
      };
      const [right, off] = [await ride(0), await ride(seconds)];
      expect(off.speedMs).toBeCloseTo(10, 0);
      expect(off.distanceM / right.distanceM).toBeCloseTo(1, 2);
      expect(off.ageMs).toBeLessThan(4000);
    },
  );

  test('after an alert is skied away, tips and notices are spoken again', async () => {
    const app = await lockedApp(os, { verbosity: 'detailed' });
    await app.act([stand(5), ...FALL]);
    await app.act([stand(2), ski(24, { faults: ['weakLeft'] })]);
    expect(app.live().alert.stage).toBe('recovered');
    expect(app.said().length).toBeGreaterThan(0);
    expect(app.notifications.ringing).toBeNull();
    await app.act([stand(620)]);
    expect(app.said().at(-1)).toContain(
      `${app.t('notify.autoStopped')} ${app.t('notify.staysOn')}`,
    );
  });

  describe('after a hall', () => {
    const hall = { ...INDOOR, facility: { ...INDOOR.facility, code: 'AE-DUB' } };
    const lap = [stand(5), ski(12, { dropM: 80 }), stand(5)];

    test.each([
      ['while it waits', [...lap, stand(620)], null],
      ['with the recording forgotten', lap, 'AE-DUB'],
    ])('a fall outdoors gives a position %s', async (_, before, facilityId) => {
      const app = await lockedApp(os, {}, hall);
      await app.act(before);
      await app.act([...FALL, lie(10)]);
      expect(app.live().alert).toMatchObject({ facilityId, position: { lat: expect.any(Number) } });
      expect(app.notifications.fallOnLockScreen.text).toMatch(COORDINATES);
    });

    test('a fall in it names the hall, and its laps never get a position', async () => {
      const app = await lockedApp(os, { proUnlocked: true }, hall);
      await app.act([...lap, ...FALL], { rates: { accel: 50, gyro: 25, fix: 0 } });
      expect(app.notifications.fallOnLockScreen.text).toContain('Ski Dubai');
      await app.act([lie(5), ...lap]);
      await app.notifications.press('ok');
      expect(app.phone.receiverOn).toBe(false);
      const records = await app.recorder.stop();
      expect(records.length).toBeGreaterThan(0);
      expect(records.flatMap(({ points }) => points).filter(({ lat }) => lat !== null)).toEqual([]);
    });
  });
});

describe('an import on a locked Android phone', () => {
  const fixes = skiedFixes(30);
  const days = Array.from({ length: 20 }, (_, i) =>
    pickedFile(`${i}`, gpxOf(later(fixes, i * 86_400_000))),
  );

  /** It is left waiting for a timer that will not fire, with some of its runs stored. */
  async function frozenImport(app) {
    const onProgress = done => done >= 0.5 && (app.phone.wallErrorMs = 50);
    const importing = app.transfer.importOpened(days, { ...quietJob(), onProgress });
    await app.phone.settle();
    jest.runOnlyPendingTimers();
    await app.phone.settle();
    expect((await app.archive.newest(Infinity)).runs).toHaveLength(10);
    return { importing };
  }

  test('holds up neither an alert nor the saving of a run', async () => {
    const app = await lockedApp('android');
    await frozenImport(app);
    await app.act([stand(25), ...FALL]);
    expect(app.live().alert.stage).toBe('countdown');
    await app.notifications.press('ok');
    const [{ run }] = await app.recorder.stop();
    expect((await app.archive.read(run.id)).falls).toMatchObject([{ outcome: 'ok' }]);
  });

  test('is stopped by Delete all data, and leaves no run behind', async () => {
    const app = await appOn('android');
    const { importing } = await frozenImport(app);
    await app.deleteAllData();
    jest.runOnlyPendingTimers();
    expect((await importing).status).toBe('cancelled');
    expect((await app.archive.newest(Infinity)).runs).toEqual([]);
  });
});

describe('an iPhone’s alarm', () => {
  test('is at full volume again after an interruption', async () => {
    const app = await lockedApp('ios');
    await app.act([stand(5), ...FALL]);
    app.outputs.interrupt();
    await app.act([lie(6)]);
    expect(app.outputs.toneVolumes.length).toBeGreaterThan(3);
    expect(new Set(app.outputs.toneVolumes)).toEqual(new Set([1]));
  });

  test('has the system ring at the deadline, with the position, even if the app is ended first', async () => {
    const app = await lockedApp('ios');
    await app.act([stand(5), ...FALL]);
    const deadlineT = app.live().alert.raisedAt + 30_000;
    app.phone.kill();
    await app.phone.wait(deadlineT - app.phone.t - 1500);
    expect(app.notifications.ringing).toBeNull();
    await app.phone.wait(3000);
    expect(app.notifications.ringing).toMatch(COORDINATES);
    const next = await app.relaunch();
    next.alerts.answer('ok');
    await next.phone.wait(5000);
    expect(next.notifications.ringing).toBeNull();
  });

  test.each([
    [false, { sound: 'alarm2.wav', interruptionLevel: 'timeSensitive' }],
    [true, { sound: 'defaultCritical', interruptionLevel: 'critical' }],
  ])('also sounds as a notification (critical alerts allowed: %s)', async (allowed, expected) => {
    const app = await lockedApp('ios');
    Object.assign(app.notifications, { criticalAllowed: allowed, systemAlarms: 'refused' });
    await app.act([stand(5), ...FALL]);
    expect(app.notifications.shown.get('fall')).toMatchObject(expected);
  });
});
