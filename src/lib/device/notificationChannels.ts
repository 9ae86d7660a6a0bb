import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '~/lib/i18n';

/** Android fixes a channel's sound when it is created, so a new sound needs a new id. */
export const CHANNELS = { fall: 'fall-1', warning: 'warning-1', info: 'info-1' };

/** Creates the Android channels, or renames them in today's language. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNELS.fall, {
    name: i18n.t('notify.fallChannel'),
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    // Do Not Disturb lets alarms through.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    bypassDnd: true,
    // The fall detector is told of the alarm's vibration only.
    enableVibrate: false,
  });
  await setNotificationChannelAsync(CHANNELS.warning, {
    name: i18n.t('notify.warningChannel'),
    importance: AndroidImportance.HIGH,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
  await setNotificationChannelAsync(CHANNELS.info, {
    name: i18n.t('notify.infoChannel'),
    importance: AndroidImportance.DEFAULT,
  });
}
