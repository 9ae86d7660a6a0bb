import { existsSync, readFileSync } from 'node:fs';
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
  ['android', { 'locked-recording': 'lockedRecording', 'other-audio': 'music' }],
  ['apple', { 'other-audio': 'music' }],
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
      expect(all(native, /Events\("(\w+)"/g)).toEqual(all(declared, /name: '(\w+)'/g));
    },
  );
});

describe('the Android module', () => {
  const folder = join(__dirname, 'locked-recording/android');

  test('may run a private health service, stay awake and sample fast', () => {
    const manifest = read(folder, 'src/main/AndroidManifest.xml');
    expect(all(manifest, /android\.permission\.(\w+)/g)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_HEALTH',
      'HIGH_SAMPLING_RATE_SENSORS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(manifest).toMatch(/exported="false"\s+android:foregroundServiceType="health"/);
  });

  test('packs the three tones', () => {
    const [sounds] = all(read(folder, 'build.gradle'), /assets\.srcDirs \+= '(.+)'/g);
    for (const urgency of [0, 1, 2]) {
      expect(existsSync(resolve(folder, sounds, `alarm${urgency}.wav`))).toBe(true);
    }
  });
});
