import {
  BatteryState,
  getBatteryLevelAsync,
  getBatteryStateAsync,
  isLowPowerModeEnabledAsync,
} from 'expo-battery';
import { getPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import type { Vitals } from '~/lib/ports/vitals';
import { audioSession } from './audioSession';
import { systemAlarm } from './systemAlarm';

async function charge(): Promise<number | null> {
  const level = await getBatteryLevelAsync();
  return level < 0 || (await getBatteryStateAsync()) === BatteryState.CHARGING ? null : level;
}

async function mediaVolume(): Promise<number | null> {
  if (!systemAlarm) return null;
  await audioSession.hold('volume');
  return systemAlarm.mediaVolume().finally(() => audioSession.release('volume'));
}

export const vitals: Vitals = {
  // Asked for each time, as Android sends a locked app no battery events.
  battery: () => charge().catch(() => null),
  setup: async () => ({
    mediaVolume: await mediaVolume().catch(() => null),
    notifications: await getPermissionsAsync().then(
      ({ granted }) => granted,
      () => false,
    ),
    systemAlarmRefused: (await systemAlarm?.isRefused().catch(() => true)) ?? false,
    // An iPhone's Low Power Mode leaves background location alone.
    batterySaver:
      Platform.OS === 'android' && (await isLowPowerModeEnabledAsync().catch(() => false)),
  }),
};
