import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { expoJson, ROOT } from '~test/expoCli';

const read = (...path) => readFileSync(join(...path), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]).sort();

/** The source file of each module's class, found the way that the build finds it. */
const MODULE_SOURCE = {
  android: ({ projects: [{ sourceDir, modules }] }) =>
    read(sourceDir, 'src/main/java', `${modules[0].classifier.replaceAll('.', '/')}.kt`),
  apple: ({ pods, modules }) => read(pods[0].podspecDir, `${modules[0].class}.swift`),
};

describe.each([
  [
    'android',
    { 'locked-recording': 'lockedRecording', 'other-audio': 'music', 'old-store': 'storage' },
  ],
  ['apple', { 'other-audio': 'music', 'system-alarm': 'systemAlarm' }],
])('on %s', (platform, adapters) => {
  const { modules } = expoJson('expo-modules-autolinking', 'resolve', '--platform', platform);

  test.each(Object.entries({ ...adapters, 'pro-store': 'billing' }))(
    '%s links, with the name, calls and events that %s.ts expects',
    (name, adapter) => {
      const native = MODULE_SOURCE[platform](modules.find(linked => linked.packageName === name));
      const script = read(ROOT, 'src/lib/device', `${adapter}.ts`);
      const declared = script.match(/^interface \w+ {[^]*?^}/gm).at(-1);
      const calls = all(declared, /^ {2}(\w+)\(/gm).filter(call => call !== 'addListener');
      expect(all(native, /\bName\("(\w+)"/g)).toEqual(all(script, /NativeModule<\w+>\('(\w+)'/g));
      expect(all(native, /AsyncFunction\b[^(]*\("(\w+)"/g)).toEqual(calls);
      const events = all(native, /Events\((.+)\)/g).flatMap(list => all(list, /"(\w+)"/g));
      expect(events).toEqual(all(declared, /name: '(\w+)'/g));
    },
  );
});

describe('the Android module', () => {
  const folder = join(__dirname, 'locked-recording/android');

  test('may run a private service that also locates, stay awake and sample fast', () => {
    const manifest = read(folder, 'src/main/AndroidManifest.xml');
    expect(all(manifest, /android\.permission\.(\w+)/g)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_HEALTH',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(manifest).toMatch(/exported="false"\s+android:foregroundServiceType="health\|location"/);
  });

  test('declares each class that the system starts, and lets no other app start one', () => {
    const manifest = read(folder, 'src/main/AndroidManifest.xml');
    const sources = join(folder, 'src/main/java/app/offlineskicoach/lockedrecording');
    const code = readdirSync(sources).map(name => read(sources, name));
    const started = all(code.join(), /^class (\w+) : (?:Service|Activity|BroadcastReceiver)\(/gm);
    expect(all(manifest, /android:name="\.(\w+)"/g)).toEqual(started);
    expect(all(manifest, /exported="(\w+)"/g)).toEqual(['false', 'false', 'false']);
  });

  test('posts the fall in public, and shows it over the lock screen without waking the screen', () => {
    const source = name => read(folder, 'src/main/java/app/offlineskicoach/lockedrecording', name);
    expect(source('FallNotification.kt')).toMatch(/VISIBILITY_PUBLIC[^]*CATEGORY_ALARM/);
    expect(source('LockedRecordingModule.kt')).toContain('setShowWhenLocked');
    expect(source('FallNotification.kt') + source('LockedRecordingModule.kt')).not.toMatch(
      /setTurnScreenOn|setFullScreenIntent/,
    );
  });

  test('packs the three tones and the chime', () => {
    const [sounds] = all(read(folder, 'build.gradle'), /assets\.srcDirs \+= '(.+)'/g);
    for (const name of ['alarm0', 'alarm1', 'alarm2', 'chime']) {
      expect(existsSync(resolve(folder, sounds, `${name}.wav`))).toBe(true);
    }
  });
});

test('the old store is removed by the names and the version that AsyncStorage gives it', () => {
  const ours = read(
    __dirname,
    'old-store/android/src/main/java/app/offlineskicoach/oldstore/OldStoreModule.kt',
  );
  const theirs = read(
    ROOT,
    'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/next/StorageSupplier.kt',
  );
  const constant = name => ours.match(new RegExp(`val ${name} = (.+)`))[1];
  expect(theirs).toContain(`getDatabasePath(${constant('OLD_DATABASE')})`);
  expect(theirs).toContain(`oldTableName = ${constant('OLD_TABLE')}`);
  expect(theirs).toContain(`DATABASE_NAME = ${constant('DATABASE')}`);
  expect(theirs).toContain(`DATABASE_VERSION = ${constant('MIGRATED_VERSION')}`);
});
