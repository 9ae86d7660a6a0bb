import { decimalDegrees } from '~/lib/alert/coordinates';
import { COUNTDOWN_S, type AlertState } from '~/lib/alert/state';
import { i18n } from '~/lib/i18n';
import { findFacility } from '~/lib/indoor/facilities';
import type { Notifier } from '~/lib/ports/notifier';
import type { Notice } from '~/lib/recorder/events';
import type { Narrator } from '~/lib/speech/narrator';

function whereabouts({ position, facilityId }: AlertState): string {
  if (position) return decimalDegrees(position).join(', ');
  return (facilityId && findFacility(facilityId)?.name) || i18n.t('alert.noPosition');
}

/** Tells a skier whose phone is locked in a pocket what the screen would. */
export function createAnnouncer(notifier: Notifier, narrator: Narrator) {
  let posted: string | null = null;

  return {
    alert(alert: AlertState | null): void {
      // A position that creeps by metres must not post again, as each post sounds.
      const key = alert && `${alert.raisedAt} ${alert.stage} ${alert.position !== null}`;
      if (key === posted) return;
      posted = key;
      if (!alert || alert.stage === 'called') return notifier.dismissFall();
      // The last notification stays. A new one would sound just as the alarm should stop.
      if (alert.stage === 'recovered') return;
      narrator.silence();
      notifier.showFall(
        i18n.t(alert.fall ? 'alert.title' : 'alert.testTitle'),
        `${i18n.t(`notify.fall.${alert.stage}`, { seconds: COUNTDOWN_S })}\n${whereabouts(alert)}`,
        { ok: i18n.t('alert.ok'), call: i18n.t('alert.call') },
      );
    },

    /** Gives the text, for the screen. */
    announce(what: Notice | 'saveFailed'): string {
      const text = i18n.t(`notify.${what}`);
      notifier.showInfo(i18n.t('app.name'), text);
      if (posted === null) narrator.say(text, { urgent: true });
      return text;
    },
  };
}
