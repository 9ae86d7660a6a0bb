// Closes the ways off the phone that Expo's template and libraries leave open.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

/** By path under android/app/src. */
const ANDROID_FILES = {
  // From Android 12, allowBackup="false" no longer stops a transfer from phone to phone.
  'main/res/xml/data_extraction_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`,
  // Debug builds need the network to reach Metro. Purchases go through the Play Store app.
  'release/AndroidManifest.xml': `<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
};

const withAndroidFiles = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      for (const [name, content] of Object.entries(ANDROID_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, content);
      }
      return mod;
    },
  ]);

const withQuietApplication = config =>
  withAndroidManifest(config, mod => {
    const application = getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    // expo-notifications links Firebase even for local notifications.
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });

const withoutPush = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutBackgroundFetch = config =>
  withInfoPlist(config, mod => {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter(mode => mode !== 'fetch');
    return mod;
  });

module.exports = config =>
  withPlugins(config, [
    withAndroidFiles,
    withQuietApplication,
    withoutPush,
    withoutBackgroundFetch,
  ]);
