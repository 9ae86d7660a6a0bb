import {
  addNotificationResponseReceivedListener,
  AndroidNotificationPriority,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
} from 'expo-notifications';

import type { FallAction, FallNotification } from '~/lib/ports/notifier';
import { attempt } from './attempt';
import { lockedRecording } from './lockedRecording';
import { CHANNELS } from './notificationChannels';

const FALL = 'fall';

/** The fall's notification, as one platform can show it on the lock screen. Each call may fail. */
interface FallPoster {
  show(notification: FallNotification): Promise<unknown>;
  dismiss(): Promise<unknown>;
  onAction(listener: (action: FallAction) => void): void;
}

/** expo-notifications cannot make one public, so Android would hide its text and buttons. */
const fromModule = (native: NonNullable<typeof lockedRecording>): FallPoster => ({
  // Folded, it shows only its first line.
  show: ({ title, place, body, actions }) =>
    native.showFall(CHANNELS.fall, title, `${place}\n${body}`, actions.ok, actions.call),
  dismiss: () => native.dismissFall(),
  onAction(listener) {
    const take = () =>
      attempt(() => native.takeFallButton().then(taken => taken && listener(taken)));
    native.addListener('fallButton', take);
    void take();
  },
});

const fromExpo: FallPoster = {
  async show({ title, place, body, actions }) {
    await setNotificationCategoryAsync(
      FALL,
      [
        { identifier: 'ok', buttonTitle: actions.ok, options: { opensAppToForeground: false } },
        { identifier: 'call', buttonTitle: actions.call, options: { opensAppToForeground: true } },
      ],
      // A locked iPhone hides previews by default, and shows these in their place.
      { showTitle: true, showSubtitle: true, previewPlaceholder: body },
    );
    const critical = (await getPermissionsAsync()).ios?.allowsCriticalAlerts;
    await scheduleNotificationAsync({
      identifier: FALL,
      content: {
        title,
        subtitle: place,
        body,
        categoryIdentifier: FALL,
        // Neither follows the media volume, and a critical one also passes the silent switch.
        sound: critical ? 'defaultCritical' : 'alarm2.wav',
        interruptionLevel: critical ? 'critical' : 'timeSensitive',
        priority: AndroidNotificationPriority.MAX,
        sticky: true,
        autoDismiss: false,
      },
      trigger: { channelId: CHANNELS.fall },
    });
  },
  dismiss: () => dismissNotificationAsync(FALL),
  onAction(listener) {
    let heard: string | null = null;
    const hear = (response: NotificationResponse | null) => {
      const action = response?.actionIdentifier;
      if (!response || (action !== 'ok' && action !== 'call')) return;
      // Left in place, an old "I'm OK" would answer the alert of a later launch.
      clearLastNotificationResponse();
      // The press that launched the app may be reported both ways; a second Call must still dial.
      const press = `${action} ${response.notification.date}`;
      if (press === heard) heard = null;
      else listener(action);
      return press;
    };
    addNotificationResponseReceivedListener(hear);
    heard = hear(getLastNotificationResponse()) ?? null;
  },
};

export const fallPoster = lockedRecording ? fromModule(lockedRecording) : fromExpo;
