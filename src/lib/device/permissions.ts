import { requestForegroundPermissionsAsync } from 'expo-location';
import { requestPermissionsAsync } from 'expo-notifications';
import { DeviceMotion } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

import { attempt } from './attempt';
import { createChannels } from './notificationChannels';

const PROMPTS = {
  location: () => requestForegroundPermissionsAsync(),
  // Only DeviceMotion reaches the prompt that the iOS barometer needs. On Android the same call
  // would ask for activity recognition, which no sensor here uses.
  motion: async () =>
    Platform.OS === 'ios' ? DeviceMotion.requestPermissionsAsync() : { granted: true },
  async notifications() {
    // Android 13 shows its prompt only once the app has a channel.
    await createChannels();
    return requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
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
