import { requestForegroundPermissionsAsync } from 'expo-location';
import { requestPermissionsAsync } from 'expo-notifications';
import { DeviceMotion } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

import { attempt } from './attempt';
import { createChannels } from './notificationChannels';
import { systemAlarm } from './systemAlarm';

const PROMPTS = {
  location: () => requestForegroundPermissionsAsync(),
  // Only DeviceMotion reaches the prompt that the iOS barometer needs. On Android the same call
  // would ask for activity recognition, which no sensor here uses.
  motion: async () =>
    Platform.OS === 'ios' ? DeviceMotion.requestPermissionsAsync() : { granted: true },
  async notifications() {
    // Android 13 shows its prompt only once the app has a channel.
    await createChannels();
    // Critical alerts are offered only in a build that has Apple's entitlement for them.
    const ios = { allowAlert: true, allowSound: true, allowCriticalAlerts: true };
    return requestPermissionsAsync({ ios });
  },
  systemAlarm: async () => ({ granted: (await systemAlarm?.ask()) ?? false }),
};

/** Prompts if the system still allows it, and resolves to whether the permission is granted. */
export function requestPermission(kind: keyof typeof PROMPTS): Promise<boolean> {
  return PROMPTS[kind]().then(
    ({ granted }) => granted,
    () => false,
  );
}

export function openSystemSettings(): void {
  void attempt(() => Linking.openSettings());
}
