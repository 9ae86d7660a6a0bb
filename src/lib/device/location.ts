import { isRunningInExpoGo } from 'expo';
import {
  Accuracy,
  ActivityType,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { FeedStatus } from '~/lib/ports/sensorFeed';
import { SECOND_MS } from '~/util/time';
import { attempt } from './attempt';
import type { PlatformFix } from './fixes';
import { lockedRecording } from './lockedRecording';

const TASK = 'ski-location';

/** `keepAlive` is the coarsest setting at which iOS leaves a locked app running. */
const ACCURACY = { track: Accuracy.BestForNavigation, keepAlive: Accuracy.Balanced };

export type LocationUse = keyof typeof ACCURACY;
type Listener = (fixes: PlatformFix[]) => void;

/** Expo Go has neither background tasks nor the app's own module. */
export const LOCATES_WHEN_LOCKED = !isRunningInExpoGo();

/** Every source measures height from the ellipsoid, but for Expo Go's on iOS. */
export const GIVES_SEA_LEVEL = !LOCATES_WHEN_LOCKED && Platform.OS === 'ios';

let listener: Listener | null = null;
let subscription: { remove(): void } | null = null;

// While the entry file loads, as the system may start the app for this task alone.
defineTask<{ locations?: LocationObject[] } | null>(TASK, async ({ data }) => {
  // An error has no locations, and updates go on after it.
  listener?.(data?.locations ?? []);
});

export async function locationAccess(): Promise<FeedStatus['location']> {
  // First, because iOS reports every app as denied while location is switched off.
  if (!(await hasServicesEnabledAsync())) return 'off';
  const { granted, android, ios } = await getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

/** Starts updates, or changes those that run. */
export async function startLocation(use: LocationUse, onFixes: Listener): Promise<void> {
  const options = { accuracy: ACCURACY[use], timeInterval: SECOND_MS };
  const onFix = (fix: PlatformFix) => listener?.([fix]);
  listener = onFixes;
  subscription?.remove();
  if (lockedRecording) {
    // expo-location makes a system job of each fix, and Android 16 rations those.
    subscription = lockedRecording.addListener('fix', onFix);
    await lockedRecording.startLocation();
  } else if (LOCATES_WHEN_LOCKED) {
    await startLocationUpdatesAsync(TASK, {
      ...options,
      activityType: ActivityType.Fitness,
      // Left to its defaults, iOS pauses in a lift queue or after a fall, and suspends the app.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  } else {
    subscription = await watchPositionAsync(options, onFix);
  }
}

/** Also stops the task that the system restores after a crash, on Android that of release 1.0. */
export async function stopLocation(): Promise<void> {
  listener = null;
  subscription?.remove();
  subscription = null;
  await attempt(() => lockedRecording?.stopLocation());
  // Stopping a task that does not run throws.
  await attempt(() => stopLocationUpdatesAsync(TASK));
}
