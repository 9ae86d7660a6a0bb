import { boot } from '~test/phone/boot';

test('motion is asked for on iOS only', async () => {
  for (const os of ['ios', 'android']) {
    boot({ os }).phone.motionAllowed = false;
    const { requestPermission } = jest.requireActual('./permissions');
    expect(await requestPermission('motion')).toBe(os === 'android');
  }
});

test('Android has its channels before it asks to notify', async () => {
  boot({ os: 'android' });
  expect(await jest.requireActual('./permissions').requestPermission('notifications')).toBe(true);
});

test('a dialler that will not open is reported, not thrown', async () => {
  boot({ os: 'ios' });
  expect(await jest.requireActual('./dialer').dial('112')).toBe(false);
});

test('music plays only when the system says so', async () => {
  boot({ os: 'ios' }, { OtherAudio: { isPlaying: async () => true } });
  expect(await jest.requireActual('./music').isMusicPlaying()).toBe(true);
  boot({ os: 'ios', expoGo: true });
  expect(await jest.requireActual('./music').isMusicPlaying()).toBe(false);
});

test.each([
  [{ measurementSystem: 'metric', regionCode: 'US', decimalSeparator: ',' }, false, true],
  [{ measurementSystem: 'uk', regionCode: 'GB', decimalSeparator: '.' }, true, false],
  [{ measurementSystem: null, regionCode: 'US', decimalSeparator: '.' }, true, false],
  [{ measurementSystem: null, regionCode: null, decimalSeparator: null }, false, false],
])('the locale %j is read', (locale, imperial, decimalComma) => {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [locale] }));
  expect(jest.requireActual('./locale').deviceLocale()).toMatchObject({ imperial, decimalComma });
});

describe('Android’s store', () => {
  test('removes more keys than one statement takes', async () => {
    const { values } = boot({ os: 'android' });
    for (let i = 0; i < 2500; i++) values.set(`ski/${i}`, '');
    await jest.requireActual('./storage').keyValueStore.multiRemove([...values.keys()]);
    expect(values.size).toBe(0);
  });

  test('removes the copies of release 1.0’s data with the first deletion after they have been moved', async () => {
    const removeCopies = jest.fn().mockRejectedValueOnce(new Error('Not moved yet'));
    boot({ os: 'android' }, { OldStore: { removeCopies } });
    const { keyValueStore } = jest.requireActual('./storage');
    for (let i = 0; i < 3; i++) await keyValueStore.removeItem('ski/run/a');
    expect(removeCopies).toHaveBeenCalledTimes(2);
  });
});
