import type { ExpoConfig } from 'expo/config';

import english from './assets/permissions/en.json';

const APP_ID = 'app.offlineskicoach';
const BRAND_COLOUR = '#B8430B';
const LANGUAGES = ['en', 'de', 'fr', 'it'];

/** Asked for by Expo's template or by a library, and used by nothing in the app. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** What "Open with" offers the app for. iOS knows none of these unless an app declares them. */
const TRACK_TYPES = [
  { id: 'com.topografix.gpx', name: 'GPX', extension: 'gpx', isA: 'public.xml' },
  { id: 'com.garmin.tcx', name: 'TCX', extension: 'tcx', isA: 'public.xml' },
  { id: 'com.garmin.fit', name: 'FIT', extension: 'fit', isA: 'public.data' },
  { id: `${APP_ID}.slopes`, name: 'Slopes', extension: 'slopes', isA: 'public.data' },
  { id: `${APP_ID}.skiz`, name: 'Ski Tracks', extension: 'skiz', isA: 'public.data' },
];
/** Mail and file managers give most tracks the last, and their addresses often have no extension. */
const MIME_TYPES = [
  'application/gpx+xml',
  'application/gpx',
  'application/vnd.garmin.tcx+xml',
  'application/vnd.ant.fit',
  'application/fit',
  'application/xml',
  'text/xml',
  'application/json',
  'application/zip',
  'application/x-zip-compressed',
  'application/gzip',
  'application/x-gzip',
  'application/octet-stream',
];

const config: ExpoConfig = {
  name: 'Ski Coach',
  slug: 'offline-ski-coach',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(LANGUAGES.map(code => [code, `./assets/permissions/${code}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      RCTAsyncStorageExcludeFromBackup: true,
      NSAlarmKitUsageDescription: english.ios.NSAlarmKitUsageDescription,
      // The app is given a copy.
      LSSupportsOpeningDocumentsInPlace: false,
      UTImportedTypeDeclarations: TRACK_TYPES.map(({ id, name, extension, isA }) => ({
        UTTypeIdentifier: id,
        UTTypeDescription: name,
        UTTypeConformsTo: [isA],
        UTTypeTagSpecification: { 'public.filename-extension': [extension] },
      })),
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Tracks and archives',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          // Another app may own an extension under a type of its own, which only the last covers.
          LSItemContentTypes: [...TRACK_TYPES.map(({ id }) => id), 'public.data'],
        },
      ],
    },
    // Lets the fall notification through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
    allowBackup: false,
    // Keeps the scheduled "fall detection is off" notification across a restart of the phone.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: MIME_TYPES.map(mimeType => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    // Mods run last to first, so this one sees what the others have added.
    './plugins/withPrivacy',
    './plugins/withRoomStorage',
    './plugins/withoutLocationService',
    './plugins/withVoiceInstaller',
    // Built for iOS 27, an app without the scene life cycle ends at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOUR },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification.png',
        color: BRAND_COLOUR,
        sounds: ['./assets/sounds/alarm2.wav'],
      },
    ],
    ['expo-sensors', { motionPermission: english.ios.NSMotionUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: english.ios.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};

export default config;
