import EventEmitter from 'eventemitter3';

import type { Setup, Vitals } from '~/lib/ports/vitals';
import type { Standing } from '~/lib/recorder/events';
import type { Recorder } from '~/lib/recorder/recorder';
import { type Blindness, blindnessOf } from '~/model/live';
import { SECOND_MS } from '~/util/time';

/** Long enough for the sensors to have been restarted twice. */
const BLIND_MS = 15 * SECOND_MS;
/** A sensor that comes and goes is not said to be back each time. */
const SEEING_MS = 30 * SECOND_MS;
/** How often the app shows that it is alive, and reads the battery. */
export const ROUND_MS = 30 * SECOND_MS;
/** Cold takes a battery's last tenth within minutes, and phones switch off above zero. */
const BATTERY = { low: 0.15, empty: 0.03, recharged: 0.25 };
/** Below half, a tone in a pocket is lost in the wind. */
const LEAST_VOLUME = 0.5;

/** What a skier can put right before setting off. */
export type SetupFlaw = 'quietAlarm' | 'noNotifications';
export type Warning = SetupFlaw | 'batteryLow' | 'lockPauses';

interface WardenEvents {
  /** Falls cannot be seen; `null` when they can again. */
  blind(blindness: Blindness | null): void;
  warning(warnings: Warning[]): void;
  /** Each round while the skier is watched, and once with `false` when that has ended. */
  alive(watching: boolean): void;
}

export function setupFlaws({ mediaVolume, notifications }: Setup): SetupFlaw[] {
  const flaws: SetupFlaw[] = [];
  if (mediaVolume !== null && mediaVolume < LEAST_VOLUME) flaws.push('quietAlarm');
  if (!notifications) flaws.push('noNotifications');
  return flaws;
}

/** Notices whatever keeps a skier who believes that they are watched from being so. */
export class Warden extends EventEmitter<WardenEvents> {
  /** At this moment, whether or not the skier has been told yet. */
  blindness: Blindness | null = null;
  private told: Blindness | null = null;
  private sinceT = 0;
  private standing: Standing | null = null;
  private roundT = -Infinity;
  private battery: 'fine' | 'low' | 'empty' = 'fine';

  constructor(
    private readonly recorder: Recorder,
    private readonly vitals: Vitals,
  ) {
    super();
    recorder.on('changed', standing => this.follow(standing));
  }

  /** The app has left the screen, and may have only seconds to say so. */
  hidden(): void {
    const { duty, sensors } = this.standing ?? {};
    if (duty && sensors?.status.survivesLock === false) this.emit('warning', ['lockPauses']);
  }

  private follow(standing: Standing): void {
    const { now, duty, fallWatch } = standing;
    const before = this.standing;
    this.standing = standing;
    if (!duty) {
      this.blindness = this.told = null;
      this.roundT = -Infinity;
      if (before?.duty) this.emit('alive', false);
      return;
    }
    const pressed = standing.status === 'recording' && before?.status === 'watching';
    if (pressed || !before?.duty) void this.checkSetup();
    this.followSight(blindnessOf(fallWatch), now);
    if (Math.abs(now - this.roundT) < ROUND_MS) return;
    this.roundT = now;
    this.emit('alive', true);
    void this.vitals.battery().then(charge => this.followBattery(charge));
  }

  private async checkSetup(): Promise<void> {
    const flaws = setupFlaws(await this.vitals.setup());
    if (flaws.length > 0) this.emit('warning', flaws);
  }

  private followSight(blindness: Blindness | null, now: number): void {
    if (!blindness !== !this.blindness) this.sinceT = now;
    this.blindness = blindness;
    if (!blindness === !this.told || now - this.sinceT < (blindness ? BLIND_MS : SEEING_MS)) return;
    this.told = blindness;
    this.emit('blind', blindness);
  }

  private followBattery(charge: number | null): void {
    if (charge === null || !this.standing?.duty) return;
    const before = this.battery;
    if (charge >= BATTERY.recharged) this.battery = 'fine';
    else if (charge <= BATTERY.empty) this.battery = 'empty';
    else if (charge <= BATTERY.low && before === 'fine') this.battery = 'low';
    if (this.battery === before || this.battery === 'fine') return;
    // Whoever presses Start on an empty battery is warned, and gets the run that they asked for.
    if (before === 'fine') this.emit('warning', ['batteryLow']);
    else this.recorder.spareBattery();
  }
}
