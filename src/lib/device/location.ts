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
  type LocationSubscription,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { i18n } from '~/lib/i18n';
import type { FeedStatus } from '~/lib/ports/sensorFeed';
import { SECOND_MS } from '~/util/time';
import { attempt } from './attempt';

const TASK = 'ski-location';

/** `keepAlive` is the coarsest setting at which iOS leaves a locked app running. */
const ACCURACY = { track: Accuracy.BestForNavigation, keepAlive: Accuracy.Balanced };

export type LocationUse = keyof typeof ACCURACY;
type Listener = (locations: LocationObject[]) => void;

/** Expo Go runs no background tasks. */
export const LOCATES_WHEN_LOCKED = !isRunningInExpoGo();

let listener: Listener | null = null;
let foregroundWatch: LocationSubscription | null = null;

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

/** Starts updates, or changes those that run. On Android it rejects in the background. */
export async function startLocation(use: LocationUse, onLocations: Listener): Promise<void> {
  const options = { accuracy: ACCURACY[use], timeInterval: SECOND_MS };
  listener = onLocations;
  if (!LOCATES_WHEN_LOCKED) {
    foregroundWatch?.remove();
    foregroundWatch = await watchPositionAsync(options, location => listener?.([location]));
    return;
  }
  await startLocationUpdatesAsync(TASK, {
    ...options,
    activityType: ActivityType.Fitness,
    // Left to its defaults, iOS pauses in a lift queue or after a fall, and suspends the app.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('notify.serviceTitle'),
      notificationBody: i18n.t('notify.serviceBody'),
      killServiceOnDestroy: false,
    },
  });
}

/** Also stops the task that the system restores after a crash. */
export async function stopLocation(): Promise<void> {
  listener = null;
  foregroundWatch?.remove();
  foregroundWatch = null;
  // Stopping a task that does not run throws.
  await attempt(() => stopLocationUpdatesAsync(TASK));
}
