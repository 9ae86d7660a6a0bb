import { decimalDegrees } from '~/lib/alert/coordinates';
import { isSounding } from '~/lib/alert/fallAlert';
import { COUNTDOWN_MS } from '~/lib/alert/soundPattern';
import { type AlertState, COUNTDOWN_S } from '~/lib/alert/state';
import { i18n } from '~/lib/i18n';
import { findFacility } from '~/lib/indoor/facilities';
import type { Notifier } from '~/lib/ports/notifier';
import { distanceM } from '~/util/geo';
import { SECOND_MS } from '~/util/time';

/** Each post sounds, so a position that only creeps is not posted again. */
const MOVED_M = 50;
/** The system takes no alarm for a time that has passed. */
const SOONEST_RING_MS = 2 * SECOND_MS;

function whereabouts({ position, facilityId }: AlertState): string {
  if (position) return decimalDegrees(position).join(', ');
  return (facilityId && findFacility(facilityId)?.name) || i18n.t('alert.noPosition');
}

function hasMoved({ position: to }: AlertState, { position: from }: AlertState): boolean {
  return to !== null && (!from || distanceM(from.lat, from.lon, to.lat, to.lon) > MOVED_M);
}

/** Keeps the alert on the lock screen, for the skier and for whoever finds them. */
export class FallPost {
  /** `undefined` at launch, when a post of the last launch may still be up. */
  private posted?: AlertState | null;

  constructor(
    private readonly notifier: Notifier,
    private readonly emergencyNumber: () => string,
  ) {}

  follow(alert: AlertState | null): void {
    const { notifier, posted } = this;
    const sameFall = alert?.raisedAt === posted?.raisedAt;
    const same = alert && posted && sameFall && alert.stage === posted.stage;
    if (alert === posted || (same && !hasMoved(alert, posted))) return;
    this.posted = alert;
    if (!alert) notifier.dismissFall();
    // The last post stays. A new one would sound just as the alarm should stop.
    if (!alert || !isSounding(alert)) return notifier.stopRinging();

    const counting = alert.stage === 'countdown';
    const title = i18n.t(alert.fall ? 'alert.title' : 'alert.testTitle');
    const place = whereabouts(alert);
    const body = counting
      ? i18n.t('notify.countdown', { seconds: COUNTDOWN_S })
      : i18n.t('alert.passerBy', { number: this.emergencyNumber() });
    const actions = { ok: i18n.t('alert.ok'), call: i18n.t('alert.call') };
    notifier.showFall({ title, place, body, actions });
    // One that rings already is left to ring.
    if (!counting && sameFall) return;
    const leftMs = Math.max(SOONEST_RING_MS, alert.raisedAt + COUNTDOWN_MS - alert.now);
    notifier.ringIn(leftMs, `${title}: ${place}`, i18n.t('common.close'));
  }
}
