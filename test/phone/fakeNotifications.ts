import type { FakePhone } from './fakePhone';

interface Posted {
  title: string;
  subtitle?: string;
  body: string;
  [more: string]: unknown;
}

/** The notifications and alarms that the system holds for the app, whether or not the app runs. */
export class FakeNotifications {
  readonly channels = new Map<string, Record<string, unknown>>();
  allowed = true;
  criticalAllowed = false;
  /** iOS 26 has alarms for apps, and asks first. */
  systemAlarms: 'allowed' | 'refused' = 'allowed';
  buttons: { identifier: string; buttonTitle: string; options: object }[] = [];
  lastResponse: object | null = null;
  appOverLockScreen = false;
  /** The body of each notification, in the order of posting. */
  readonly log: string[] = [];

  private readonly posted = new Map<string, Posted>();
  private readonly scheduled = new Map<string, { atT: number; content: Posted }>();
  private alarms: { atT: number; title: string }[] = [];
  private pressed: string | null = null;
  private hiddenPreviews: Record<string, unknown> = {};

  constructor(private readonly phone: FakePhone) {}

  /** By identifier. */
  get shown(): Map<string, Posted> {
    for (const [id, { atT, content }] of this.scheduled) {
      if (atT <= this.phone.t && this.scheduled.delete(id)) this.post(id, content);
    }
    return this.posted;
  }

  /** The title of the system's alarm, while that rings. */
  get ringing(): string | null {
    return this.alarms.find(({ atT }) => atT <= this.phone.t)?.title ?? null;
  }

  /** What a passer-by sees of the fall, with each platform's usual settings. */
  get fallOnLockScreen(): { text: string; buttons: string[] } | null {
    const fall = this.shown.get('fall');
    if (!fall) return null;
    if (fall.publicButtons)
      return { text: `${fall.title}\n${fall.body}`, buttons: fall.publicButtons as string[] };
    if (this.phone.os === 'android') return { text: 'Contents hidden', buttons: [] };
    const { showTitle, showSubtitle, previewPlaceholder = 'Notification' } = this.hiddenPreviews;
    const lines = [showTitle && fall.title, showSubtitle && fall.subtitle, previewPlaceholder];
    return {
      text: lines.filter(Boolean).join('\n'),
      buttons: this.buttons.map(button => button.buttonTitle),
    };
  }

  async press(button: string): Promise<void> {
    const { phone } = this;
    if (this.shown.get('fall')?.publicButtons) {
      this.pressed = button;
      phone.emit('fallButton');
    } else {
      this.lastResponse = { actionIdentifier: button, notification: { date: phone.t } };
      phone.emit('response', this.lastResponse);
    }
    await phone.wait(1000);
  }

  expoNotifications() {
    const permissions = async () => ({
      granted: this.allowed,
      ios: { allowsCriticalAlerts: this.criticalAllowed },
    });
    return {
      AndroidAudioUsage: { ALARM: 'alarm' },
      AndroidImportance: { HIGH: 'high', DEFAULT: 'default' },
      AndroidNotificationVisibility: { PUBLIC: 'public' },
      AndroidNotificationPriority: { MAX: 'max' },
      SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
      setNotificationHandler() {},
      getPermissionsAsync: permissions,
      requestPermissionsAsync: async () => ({ granted: this.channels.size > 0 }),
      setNotificationChannelAsync: async (id: string, channel: Record<string, unknown>) =>
        void this.channels.set(id, channel),
      setNotificationCategoryAsync: async (_: string, buttons: never, options = {}) =>
        void Object.assign(this, { buttons, hiddenPreviews: options }),
      scheduleNotificationAsync: async ({ identifier, content, trigger }) => {
        const posted = { ...content, channelId: trigger.channelId };
        if (trigger.type !== 'timeInterval') return this.post(identifier, posted);
        void this.shown;
        this.scheduled.set(identifier, {
          atT: this.phone.t + trigger.seconds * 1000,
          content: posted,
        });
      },
      cancelScheduledNotificationAsync: async (id: string) =>
        void (this.shown && this.scheduled.delete(id)),
      dismissNotificationAsync: async (id: string) => void this.shown.delete(id),
      addNotificationResponseReceivedListener: (hear: never) => this.phone.listen('response', hear),
      getLastNotificationResponse: () => this.lastResponse,
      clearLastNotificationResponse: () => void (this.lastResponse = null),
    };
  }

  /** The notification calls of modules/locked-recording. */
  nativeFall() {
    return {
      showFall: async (
        channelId: string,
        title: string,
        body: string,
        ...publicButtons: string[]
      ) => {
        this.appOverLockScreen = true;
        if (this.channels.has(channelId))
          this.post('fall', { title, body, channelId, publicButtons });
      },
      takeFallButton: async () => [this.pressed, (this.pressed = null)][0],
      dismissFall: async () => {
        this.appOverLockScreen = false;
        this.posted.delete('fall');
      },
    };
  }

  /** The alarm calls of modules/system-alarm. */
  nativeAlarms() {
    return {
      isRefused: async () => this.systemAlarms === 'refused',
      ask: async () => this.systemAlarms === 'allowed',
      ring: async (title: string, _: string, seconds: number) => {
        if (this.systemAlarms === 'refused' || seconds <= 0) throw new Error('Not scheduled');
        this.alarms.push({ title, atT: this.phone.t + seconds * 1000 });
      },
      silence: async () => void (this.alarms = []),
    };
  }

  private post(id: string, content: Posted): void {
    if (!this.allowed) return;
    this.posted.set(id, content);
    this.log.push(content.body);
  }
}
