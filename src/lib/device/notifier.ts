import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

import type { Notifier } from '~/lib/ports/notifier';
import { attempt } from './attempt';
import { CHANNELS, createChannels } from './notificationChannels';

const FALL_CATEGORY = 'fall';

const queue = pLimit(1);
/** A dismissal must not overtake the notification that it is for. */
const inTurn = (call: () => Promise<unknown>) => void attempt(() => queue(call));

// With the app on screen, the alert is too. The list keeps it for when the phone is locked again.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function show(kind: keyof typeof CHANNELS, content: Notifications.NotificationContentInput) {
  await attempt(createChannels);
  // A `null` trigger would go to Android's fallback channel.
  const trigger = { channelId: CHANNELS[kind] };
  await Notifications.scheduleNotificationAsync({ identifier: kind, content, trigger });
}

export const notifier: Notifier = {
  showFall(title, body, actions) {
    inTurn(() =>
      Notifications.setNotificationCategoryAsync(FALL_CATEGORY, [
        { identifier: 'ok', buttonTitle: actions.ok, options: { opensAppToForeground: false } },
        { identifier: 'call', buttonTitle: actions.call, options: { opensAppToForeground: true } },
      ]),
    );
    inTurn(() =>
      show('fall', {
        title,
        body,
        categoryIdentifier: FALL_CATEGORY,
        sound: true,
        interruptionLevel: 'timeSensitive',
        priority: Notifications.AndroidNotificationPriority.MAX,
        sticky: true,
        autoDismiss: false,
      }),
    );
  },
  dismissFall: () => inTurn(() => Notifications.dismissNotificationAsync('fall')),
  showInfo: (title, body) => inTurn(() => show('info', { title, body })),
  onFallAction(listener) {
    let heard: string | null = null;
    const hear = (response: Notifications.NotificationResponse | null) => {
      const action = response?.actionIdentifier;
      if (!response || (action !== 'ok' && action !== 'call')) return;
      // Left in place, an old "I'm OK" would answer the alert of a later launch.
      Notifications.clearLastNotificationResponse();
      // The press that launched the app may be reported both ways; a second Call must still dial.
      const press = `${action} ${response.notification.date}`;
      if (press === heard) heard = null;
      else listener(action);
      return press;
    };
    void attempt(() => {
      Notifications.addNotificationResponseReceivedListener(hear);
      heard = hear(Notifications.getLastNotificationResponse()) ?? null;
    });
  },
};
