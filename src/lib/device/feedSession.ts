import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { i18n } from '~/lib/i18n';
import type { FeedListener, FeedStatus } from '~/lib/ports/sensorFeed';
import { SECOND_MS } from '~/util/time';
import { attempt } from './attempt';
import { FeedClock } from './feedClock';
import { FixReader, type PlatformFix } from './fixes';
import {
  GIVES_SEA_LEVEL,
  LOCATES_WHEN_LOCKED,
  locationAccess,
  startLocation,
  stopLocation,
  type LocationUse,
} from './location';
import { lockedRecording } from './lockedRecording';
import { motion } from './motion';
import { BatchReader } from './sampleBatch';

/** A barometer that has said nothing for this long after Start is taken to be missing. */
const BAROMETER_WAIT_MS = 10 * SECOND_MS;
const SCREEN_LOCK = 'feed';

/** Only precise background location keeps a locked iPhone app running. */
function locationKeepsAlive(access: FeedStatus['location']): boolean {
  return Platform.OS === 'ios' && LOCATES_WHEN_LOCKED && access === 'precise';
}

function locationUse(access: FeedStatus['location'], indoor: boolean): LocationUse | null {
  if (indoor) return locationKeepsAlive(access) ? 'keepAlive' : null;
  return access === 'precise' || access === 'approximate' ? 'track' : null;
}

export async function probeStatus(): Promise<FeedStatus> {
  // Whatever is wrong with location, fall detection must still start.
  const location = await locationAccess().catch(() => 'off' as const);
  const survivesLock = lockedRecording !== null || locationKeepsAlive(location);
  return { ...(await motion.probe()), location, survivesLock, locationAsKeepAlive: false };
}

/** Switches off all that keeps the app running, whichever launch switched it on. */
export async function letSleep(): Promise<void> {
  await attempt(() => deactivateKeepAwake(SCREEN_LOCK));
  await attempt(() => lockedRecording?.stopService());
  await stopLocation();
}

/** The feed from its start to its stop. */
export class FeedSession {
  readonly clock = new FeedClock();
  private readonly startT = this.clock.now();
  private readonly samples = new BatchReader(motion.gPerUnit);
  private readonly fixes = new FixReader(this.clock, GIVES_SEA_LEVEL);
  private target: { listener: FeedListener; indoor: boolean; status: FeedStatus } | null = null;
  private stopMotion: (() => unknown) | null = null;
  /** The use and permission that location was last started with. */
  private locating: string | null = null;
  /** What Android's service has been started for. */
  private service: 'off' | 'motion' | 'location' = 'off';
  private barometerSilent = false;

  async start(listener: FeedListener, indoor: boolean): Promise<FeedStatus> {
    await this.startMotion();
    this.target = { listener, indoor, status: await this.switchOn(indoor) };
    return this.status(this.target.status);
  }

  async setIndoor(indoor: boolean): Promise<FeedStatus> {
    const status = await this.switchOn(indoor);
    if (this.target) Object.assign(this.target, { indoor, status });
    return this.status(status);
  }

  /** In place of those that run. */
  async startMotion(): Promise<void> {
    await attempt(() => this.stopMotion?.());
    this.stopMotion = await motion.start(rows => this.onBatch(rows));
  }

  /** Follows a change of permissions, and starts what could not start in the background. */
  async refresh(): Promise<void> {
    if (!this.target) return;
    const { target } = this;
    const before = target.status;
    target.status = await this.switchOn(target.indoor);
    if (!shallow(before, target.status)) this.target?.listener.status(this.status(target.status));
  }

  /** Stops deliveries at once. */
  detach(): void {
    this.target = null;
  }

  async stop(): Promise<void> {
    this.detach();
    await attempt(() => this.stopMotion?.());
  }

  private async switchOn(indoor: boolean): Promise<FeedStatus> {
    const probed = await probeStatus();
    await this.startService(locationUse(probed.location, false) !== null);
    const locating = await this.locate(locationUse(probed.location, indoor), probed.location);
    const survivesLock =
      this.service !== 'off' || (locating && locationKeepsAlive(probed.location));
    await attempt(() => (survivesLock ? deactivateKeepAwake : activateKeepAwakeAsync)(SCREEN_LOCK));
    return { ...probed, survivesLock, locationAsKeepAlive: indoor && locating };
  }

  /** Also indoors it is started for location, which an alert could not add from the background. */
  private async startService(mayLocate: boolean): Promise<void> {
    const native = lockedRecording;
    if (!native) return;
    const [title, body] = [i18n.t('notify.serviceTitle'), i18n.t('notify.serviceBody')];
    const start = (locates: boolean) => attempt(() => native.startService(title, body, locates));
    if (mayLocate && this.service !== 'location' && (await start(true))) this.service = 'location';
    if (this.service === 'off' && (await start(false))) this.service = 'motion';
  }

  /** Resolves to whether location runs. */
  private async locate(use: LocationUse | null, access: FeedStatus['location']): Promise<boolean> {
    const wanted = use && `${use} ${access}`;
    if (!use) {
      await stopLocation();
      this.locating = null;
    } else if (wanted !== this.locating) {
      const started = await attempt(() => startLocation(use, found => this.onFixes(found)));
      if (started) this.locating = wanted;
    }
    return this.locating !== null;
  }

  private status(probed: FeedStatus): FeedStatus {
    return { ...probed, barometer: probed.barometer && !this.barometerSilent };
  }

  private onBatch(rows: readonly number[]): void {
    const now = this.clock.now();
    if (!this.target) return;
    const { listener, status } = this.target;
    this.samples.read(rows, now, listener);
    const overdue = status.barometer && now - this.startT > BAROMETER_WAIT_MS;
    if (this.barometerSilent !== (overdue && !this.samples.hasHeardBarometer)) {
      this.barometerSilent = !this.barometerSilent;
      listener.status(this.status(status));
    }
    listener.tick(now);
  }

  /** A fix ticks too, since the batches may be what has stopped. */
  private onFixes(fixes: PlatformFix[]): void {
    if (this.target && !this.target.indoor) this.fixes.read(fixes, this.target.listener);
    this.target?.listener.tick(this.clock.now());
  }
}
