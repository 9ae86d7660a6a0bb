import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  type NotificationContentInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import pLimit from 'p-limit';

import type { Notifier } from '~/lib/ports/notifier';
import { SECOND_MS } from '~/util/time';
import { attempt } from './attempt';
import { fallPoster } from './fallNotification';
import { CHANNELS, createChannels } from './notificationChannels';
import { systemAlarm } from './systemAlarm';

const SCHEDULED = 'scheduled';
const WARNING = { sound: true, interruptionLevel: 'timeSensitive' } as const;

const queue = pLimit(1);
/** A dismissal must not overtake the notification that it is for. */
const inTurn = (call: () => unknown) => void attempt(() => queue(call));

// With the app on screen, the alert is too. The list keeps it for when the phone is locked again.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function show(kind: 'info' | 'warning', content: NotificationContentInput): void {
  inTurn(createChannels);
  // A `null` trigger would go to Android's fallback channel.
  const trigger = { channelId: CHANNELS[kind] };
  inTurn(() => scheduleNotificationAsync({ identifier: kind, content, trigger }));
}

export const notifier: Notifier = {
  showFall(notification) {
    inTurn(createChannels);
    inTurn(() => fallPoster.show(notification));
  },
  dismissFall: () => inTurn(fallPoster.dismiss),
  ringIn(ms, title, stop) {
    notifier.stopRinging();
    inTurn(() => systemAlarm?.ring(title, stop, ms / SECOND_MS));
  },
  stopRinging: () => inTurn(() => systemAlarm?.silence()),
  showInfo: (title, body) => show('info', { title, body }),
  showWarning: (title, body) => show('warning', { title, body, ...WARNING }),
  warnIn(ms, title, body) {
    inTurn(createChannels);
    inTurn(() => dismissNotificationAsync(SCHEDULED));
    // Under the same identifier it replaces the last, with no moment at which there is none.
    inTurn(() =>
      scheduleNotificationAsync({
        identifier: SCHEDULED,
        content: { title, body, ...WARNING },
        trigger: {
          type: SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: ms / SECOND_MS,
          channelId: CHANNELS.warning,
        },
      }),
    );
  },
  cancelWarning() {
    inTurn(() => cancelScheduledNotificationAsync(SCHEDULED));
    inTurn(() => dismissNotificationAsync(SCHEDULED));
  },
  onFallAction: listener => void attempt(() => fallPoster.onAction(listener)),
};
