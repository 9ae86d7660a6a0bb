// The native config as a build would get it. The libraries' own manifests merge only in a real build.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LANGUAGES } from '~/model/settings';
import { expoJson, ROOT } from '~test/expoCli';
import withPrivacy from './withPrivacy';

const config = expoJson('expo', 'config', '--type', 'introspect');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const installed = path => readFileSync(join(ROOT, 'node_modules', path), 'utf8');
const permissions = removed =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

describe('Android', () => {
  test('asks only for what the app uses', () => {
    expect(permissions(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
    expect(permissions(true)).toEqual(
      expect.arrayContaining([
        'ACCESS_BACKGROUND_LOCATION',
        'ACTIVITY_RECOGNITION',
        'RECORD_AUDIO',
        'WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
  });

  test('has no location service for the system to bring back after a kill', () => {
    const library = installed('expo-location/android/src/main/AndroidManifest.xml');
    const [, name] = library.match(/<service\s+android:name="(.+?)"/);
    expect(application.service).toEqual([
      { $: { 'android:name': `expo.modules.location${name}`, 'tools:node': 'remove' } },
    ]);
  });

  test('has no backup, no push and no updates over the air', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const metaData = application['meta-data'].map(({ $ }) => [
      $['android:name'],
      $['android:value'],
    ]);
    expect(Object.fromEntries(metaData)).toMatchObject({
      firebase_messaging_auto_init_enabled: 'false',
      'expo.modules.updates.ENABLED': 'false',
    });
    expect(config.android.googleServicesFile).toBeUndefined();
  });

  test('has no device transfer, and a release build has no network', async () => {
    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'android-'));
    const { mods } = withPrivacy({ name: 'app', slug: 'app', _internal: { projectRoot: ROOT } });
    await mods.android.dangerous({ modRequest: { platformProjectRoot }, modResults: {}, mods });
    const read = name => readFileSync(join(platformProjectRoot, 'app/src', name), 'utf8');
    const rules = read('main/res/xml/data_extraction_rules.xml');
    const release = read('release/AndroidManifest.xml');
    rmSync(platformProjectRoot, { recursive: true });
    expect(rules).toMatch(/<device-transfer>[^]*<exclude domain="database"[^]*<\/device-transfer>/);
    expect(rules).not.toContain('<include');
    expect(release).toContain('"android.permission.INTERNET" tools:node="remove"');
  });

  test('stores with Room, built by the KSP that Expo pairs with React Native’s Kotlin', () => {
    const property = name => android.gradleProperties.find(({ key }) => key === name).value;
    const [, kotlin] = installed('react-native/gradle/libs.versions.toml').match(
      /^kotlin = "(.+)"/m,
    );
    const pairs = installed(
      'expo-modules-autolinking/android/expo-gradle-plugin/expo-autolinking-plugin/src/main/kotlin/expo/modules/plugin/KSPLookup.kt',
    );
    expect(property('AsyncStorage_useNextStorage')).toBe('true');
    expect(pairs).toContain(`"${kotlin}" to "${property('AsyncStorage_next_kspVersion')}"`);
  });

  test('is offered for tracks and archives from mail and file managers', () => {
    const filters = application.activity[0]['intent-filter'];
    const { data } = filters.find(({ action }) => action[0].$['android:name'].endsWith('VIEW'));
    expect(new Set(data.map(({ $ }) => $['android:scheme']))).toEqual(new Set(['content']));
    expect(data.map(({ $ }) => $['android:mimeType'])).toEqual(
      expect.arrayContaining([
        'application/gpx+xml',
        'application/zip',
        'application/octet-stream',
      ]),
    );
  });

  test('can find the voice installer', () => {
    const actions = manifest.queries[0].intent.map(({ action }) => action[0].$['android:name']);
    expect(actions).toContain('android.speech.tts.engine.INSTALL_TTS_DATA');
  });
});

describe('iOS', () => {
  const { infoPlist, entitlements } = ios;
  const prompts = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
  const textsIn = language => JSON.parse(readFileSync(join(ROOT, config.locales[language]))).ios;

  test('runs in the background for location and audio only', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'location']);
  });

  test('has the scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: expect.stringContaining('SceneDelegate') },
    ]);
  });

  test('is offered for each type that it declares, and is given a copy', () => {
    const declared = infoPlist.UTImportedTypeDeclarations;
    const extensions = declared.flatMap(
      type => type.UTTypeTagSpecification['public.filename-extension'],
    );
    expect(extensions).toEqual(['gpx', 'tcx', 'fit', 'slopes', 'skiz']);
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      ...declared.map(type => type.UTTypeIdentifier),
      'public.data',
    ]);
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('has no push, no iCloud and no backup', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('prompts for location while in use, motion and alarms, and nothing else', () => {
    expect([...prompts].sort()).toEqual([
      'NSAlarmKitUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(infoPlist).toMatchObject(textsIn('en'));
  });

  test('has each prompt in every language of the app', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    for (const prompt of prompts) {
      const texts = LANGUAGES.map(language => textsIn(language)[prompt]);
      expect(new Set(texts).size).toBe(LANGUAGES.length);
      // Expo writes them between quotes without escaping.
      for (const text of texts) expect(text).toMatch(/^[^"\\]{40,}$/);
    }
  });
});
