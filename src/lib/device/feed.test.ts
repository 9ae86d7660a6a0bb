import { boot } from '~test/phone/boot';
import { START_T } from '~test/phone/fakePhone';

const IOS = { os: 'ios' };
const ANDROID = { os: 'android' };
const BUILDS = [IOS, ANDROID];
const EXPO_GO = BUILDS.map(build => ({ ...build, expoGo: true }));

/** A phone lying face up and turning left, with a fix and a pressure each second. */
function* lying(fromT, seconds, accelMs = 20) {
  for (let ms = 0; ms < seconds * 1000; ms += accelMs) {
    yield ['accel', fromT + ms, 0, 0, 1];
    yield ['gyro', fromT + ms, 0, 0, 0.5];
    if (ms % 1000 > 0) continue;
    yield ['baro', fromT + ms, 800];
    yield ['fix', fromT + ms, 47, 11, 2000, 10, 5, 90];
  }
}

function setUp(options, settings = {}) {
  const phone = Object.assign(boot(options).phone, settings);
  const { feed } = jest.requireActual('./feed');
  const heard = { accel: [], gyro: [], baro: [], fix: [], tick: [], status: [] };
  const listener = Object.fromEntries(
    Object.entries(heard).map(([name, calls]) => [
      name,
      (...args) => calls.push(args.length > 1 ? args : args[0]),
    ]),
  );
  const start = (indoor = false) => feed.start(listener, { indoor });
  const live = (seconds, accelMs) => phone.play(lying(phone.t, seconds, accelMs));
  return { phone, feed, heard, start, live };
}

const switchedOn = phone => ({
  sensors:
    phone.sensorsOn || ['accel', 'gyro', 'baro'].some(name => phone.listeners.get(name)?.size),
  service: phone.serviceOn,
  location: phone.locates,
  screen: phone.screenKeptOn,
  timers: jest.getTimerCount() > 0,
});
const ALL_OFF = { sensors: false, service: false, location: false, screen: false, timers: false };

describe.each([...BUILDS, ...EXPO_GO])('on %j', options => {
  test('samples come in the same units and signs, on one clock', async () => {
    const { heard, start, live } = setUp(options);
    await start();
    await live(10);
    const [t, ...upward] = heard.accel[400];
    expect(upward.map(g => g + 0)).toEqual([0, 0, 1]);
    expect(t - (START_T + 8000)).toBeGreaterThanOrEqual(0);
    expect(t - (START_T + 8000)).toBeLessThanOrEqual(20);
    expect(heard.gyro[400]).toEqual([t, 0, 0, 0.5]);
    expect(heard.baro[8][1]).toBe(800);
    expect(Math.abs(heard.baro[8][0] - t)).toBeLessThanOrEqual(100);
    expect(heard.fix).toHaveLength(10);
    expect(heard.fix[8]).toEqual({
      t: START_T + 8000,
      lat: 47,
      lon: 11,
      altM: expect.closeTo(2000, -1),
      speedMs: 10,
      accuracyM: 5,
      bearingDeg: 90,
    });
  });

  test('a probe switches nothing on, and a stop everything off', async () => {
    const { phone, feed, heard, start, live } = setUp(options);
    await feed.probe();
    expect(switchedOn(phone)).toEqual(ALL_OFF);
    await Promise.all([start(), feed.stop()]);
    await live(2);
    expect(switchedOn(phone)).toEqual(ALL_OFF);
    expect(heard.tick).toEqual([]);
  });

  test('setting the clock moves neither samples nor fixes', async () => {
    const { phone, feed, heard, start, live } = setUp(options);
    await start();
    for (const errorMs of [0, -3_600_000, 3_600_000]) {
      phone.wallErrorMs = errorMs;
      await live(10);
      expect(feed.now()).toBe(phone.t);
      expect(phone.t - heard.accel.at(-1)[0]).toBeLessThan(300);
      expect(phone.t - heard.fix.at(-1).t).toBeLessThan(1200);
    }
  });
});

describe.each(BUILDS)('locked, with frozen timers, on %j', options => {
  test.each([false, true])('samples and ticks go on (indoors: %s)', async indoor => {
    const { phone, heard, start, live } = setUp(options);
    const status = await start(indoor);
    await phone.setLocked(true);
    await live(60);
    expect(status.survivesLock).toBe(true);
    expect(status.locationAsKeepAlive).toBe(indoor && options.os === 'ios');
    expect(phone.screenKeptOn).toBe(false);
    expect(heard.accel.length).toBeGreaterThan(2990);
    expect(heard.tick.length).toBeGreaterThan(400);
    expect(heard.fix).toHaveLength(indoor ? 0 : 60);
  });

  test('a sensor that gives only 5 samples a second still drives the ticks', async () => {
    const { phone, heard, start, live } = setUp(options);
    await start();
    await phone.setLocked(true);
    await live(10, 200);
    const waits = heard.tick.slice(1).map((t, i) => t - heard.tick[i]);
    expect(Math.max(...waits)).toBeLessThan(1000);
    expect(heard.accel.length).toBeGreaterThanOrEqual(49);
  });
});

describe.each(BUILDS)('location on %j', options => {
  test('a task that a crash left on is stopped', async () => {
    const { phone, feed } = setUp(options, { locationOptions: {} });
    await feed.stop();
    expect(switchedOn(phone)).toEqual(ALL_OFF);
  });

  test.each([
    ['denied', { permission: 'denied' }],
    ['approximate', { permission: 'approximate' }],
    ['off', { locationServices: false }],
  ])('%s is reported, and followed when it is put right in Settings', async (access, settings) => {
    const { phone, heard, start, live } = setUp(options, settings);
    const ios = options.os === 'ios';
    expect(await start()).toMatchObject({ location: access, survivesLock: !ios });
    expect(phone.screenKeptOn).toBe(ios);
    await phone.setLocked(true);
    Object.assign(phone, { permission: 'precise', locationServices: true });
    await phone.setLocked(false);
    await live(3);
    expect(heard.status).toMatchObject([{ location: 'precise', survivesLock: true }]);
    expect(heard.fix).toHaveLength(3);
    expect(phone.screenKeptOn).toBe(false);
  });

  test('coming back with nothing changed reports nothing; a withdrawn permission stops it', async () => {
    const { phone, heard, start } = setUp(options);
    await start();
    await phone.setLocked(false);
    expect(heard.status).toEqual([]);
    phone.permission = 'denied';
    await phone.setLocked(false);
    expect(heard.status).toMatchObject([{ location: 'denied' }]);
    expect(phone.locates).toBe(false);
  });

  test('unknowns become null; errors, stale fixes and those without accuracy are dropped', async () => {
    const { phone, heard, start } = setUp(options);
    await start();
    phone.emit('task', { data: null, error: { message: 'Location unknown' } });
    await phone.play([
      ['fix', START_T - 60_000, 47, 11, 2000, 10, 5, 90],
      ['fix', START_T + 1000, 47, 11, 2000, 10, null, 90],
      ['fix', START_T + 2000, 47, 11, null, null, 5, null],
    ]);
    expect(heard.fix).toMatchObject([
      { t: START_T + 2000, altM: null, speedMs: null, bearingDeg: null },
    ]);
  });

  test('a backlog keeps its times, however late, and one fix from the future gets the present', async () => {
    const { phone, heard, start } = setUp(options);
    await start();
    await phone.wait(60_000);
    const coords = { latitude: 47, longitude: 11, accuracy: 5 };
    for (const ms of [200, 11_000, 22_000, 33_000, 900_000]) {
      phone.locate([{ timestamp: START_T + ms, coords }]);
      await phone.wait(1000);
    }
    expect(heard.fix.map(fix => fix.t - START_T)).toEqual([200, 11_000, 22_000, 33_000, 64_000]);
  });

  test('fixes stop and start again while it is locked, with no break in the motion', async () => {
    const { phone, feed, heard, start, live } = setUp(options);
    await start(true);
    await phone.setLocked(true);
    for (const indoor of [false, true, false]) {
      await feed.setIndoor(indoor);
      await live(10);
    }
    expect(heard.fix).toHaveLength(20);
    expect(heard.accel.length).toBeGreaterThan(1490);
  });
});

test.each(EXPO_GO)('Expo Go keeps the screen on, and says so (%j)', async options => {
  const { phone, start } = setUp(options);
  expect(await start()).toMatchObject({ survivesLock: false, location: 'precise' });
  expect(phone.screenKeptOn).toBe(true);
});

describe('Android', () => {
  test('ticks come from the module without any sample, and without location', async () => {
    const { phone, heard, start } = setUp(ANDROID, { permission: 'denied' });
    expect((await start()).accelRangeG).toBeCloseTo(8);
    await phone.setLocked(true);
    await phone.wait(5000);
    expect(heard.tick).toHaveLength(50);
  });

  test('what may not start in the background starts when the app is next seen', async () => {
    const { phone, heard, start } = setUp(ANDROID, { locked: true });
    expect(await start()).toMatchObject({ survivesLock: false });
    await phone.setLocked(false);
    expect(heard.status).toMatchObject([{ survivesLock: true }]);
    expect(switchedOn(phone)).toMatchObject({ service: true, location: true, screen: false });
  });

  test('fixes take no system job, and a kill leaves no notification behind', async () => {
    const { phone, start } = setUp(ANDROID);
    await start();
    expect(phone).toMatchObject({ receiverOn: true, locationOptions: null });
    phone.kill();
    expect(phone.orphanedService).toBe(false);
  });

  test('location switched on from the shade is picked up', async () => {
    const { phone, start } = setUp(ANDROID, { locationServices: false });
    await start();
    phone.locationServices = true;
    phone.emit('focus');
    await phone.settle();
    expect(phone).toMatchObject({ receiverOn: true, serviceLocates: true });
  });
});

describe('iOS', () => {
  test('ticks go on when every sensor is silent', async () => {
    const { heard, start } = setUp(IOS);
    await start();
    jest.advanceTimersByTime(3000);
    expect(heard.tick.length).toBeGreaterThanOrEqual(3);
  });

  test('a refused Motion & Fitness counts as no barometer', async () => {
    const { feed } = setUp(IOS, { motionAllowed: false });
    expect(await feed.probe()).toMatchObject({ accelerometer: true, barometer: false });
  });

  test('a barometer that stays silent is reported, and so is its return', async () => {
    const { phone, heard, start, live } = setUp(IOS);
    expect(await start(true)).toMatchObject({ barometer: true });
    phone.motionAllowed = false;
    await live(12);
    phone.motionAllowed = true;
    await live(2);
    expect(heard.status.map(status => status.barometer)).toEqual([false, true]);
  });

  test('after sleeping, the clock and the samples are at the true time again', async () => {
    const { phone, feed, heard, start, live } = setUp(IOS, { permission: 'denied' });
    await start();
    await live(2);
    await phone.setLocked(true);
    await live(300);
    await phone.setLocked(false);
    await live(3);
    expect(feed.now()).toBe(phone.t);
    expect(phone.t - heard.accel.at(-1)[0]).toBeLessThan(300);
  });
});
