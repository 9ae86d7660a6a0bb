import { i18n } from '~/lib/i18n';
import type { Notifier } from '~/lib/ports/notifier';
import type { Notice } from '~/lib/recorder/events';
import type { Narrator } from '~/lib/speech/narrator';
import { ROUND_MS, type Warning } from '~/lib/watch/warden';
import type { Blindness } from '~/model/live';

/** Three rounds may be missed before the app counts as ended. */
const ENDED_AFTER_MS = 4 * ROUND_MS;
/** After these, a skier may wonder whether they are still watched. */
const RUN_ENDINGS: readonly Notice[] = ['autoStopped', 'limitReached', 'batteryEmpty'];

const blindText = (blindness: Blindness) => i18n.t(`live.fallWatch.${blindness}`);

/** Tells a skier whose phone is locked in a pocket what the screen would, by voice and notification. */
export class Announcer {
  /** What waits to be said until the alarm is quiet. `null` while it is. */
  private heldBack: string[] | null = null;

  constructor(
    private readonly notifier: Notifier,
    private readonly narrator: Narrator,
  ) {}

  alarm(sounding: boolean): void {
    const { heldBack } = this;
    if (sounding === (heldBack !== null)) return;
    this.heldBack = sounding ? [] : null;
    if (sounding) this.narrator.silence();
    else if (heldBack?.length) this.say(heldBack.join(' '));
  }

  /** Gives the text for the screen, which shows the state of the watch by itself. */
  notice(notice: Notice, blindness: Blindness | null): string {
    const watch = blindness
      ? blindText(blindness)
      : RUN_ENDINGS.includes(notice) && i18n.t('notify.staysOn');
    const text = [i18n.t(`notify.${notice}`), watch].filter(Boolean).join(' ');
    this.notifier.showInfo(i18n.t('app.name'), text);
    this.say(text);
    return i18n.t(`notify.${notice}`);
  }

  /** Gives the text, for the screen. */
  warn(warnings: readonly (Warning | 'saveFailed')[]): string {
    return this.warning(warnings.map(warning => i18n.t(`notify.${warning}`)).join(' '));
  }

  blind(blindness: Blindness | null): void {
    this.warning(blindness ? blindText(blindness) : i18n.t('notify.seeing'));
  }

  /** An app that the system has ended can say nothing, so this is scheduled beforehand. */
  alive(watching: boolean): void {
    if (!watching) return this.notifier.cancelWarning();
    this.notifier.warnIn(ENDED_AFTER_MS, i18n.t('notify.endedTitle'), i18n.t('notify.ended'));
  }

  private warning(text: string): string {
    this.notifier.showWarning(i18n.t('app.name'), text);
    return this.say(text);
  }

  /** By voice alone. */
  say(text: string): string {
    if (this.heldBack) this.heldBack.push(text);
    else this.narrator.say(text, { urgent: true });
    return text;
  }
}
