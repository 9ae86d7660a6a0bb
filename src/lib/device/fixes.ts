import type { LocationObject } from 'expo-location';

import type { Fix, SampleSink } from '~/model/sample';
import { seaLevelM } from '~/util/geoid';
import type { FeedClock } from './feedClock';
import { SourceClock } from './sourceClock';

export interface PlatformFix {
  timestamp: number;
  coords: Omit<LocationObject['coords'], 'altitudeAccuracy'> & { altitudeAccuracy?: number | null };
}

/** How many fixes back a repeat is recognised. */
const REMEMBERED_FIXES = 60;

/** For what it does not know, iOS reports -1, and expo-location on Android 0. */
const positive = (value: number | null) => (value !== null && value > 0 ? value : null);

/**
 * Turns the platform's locations into fixes on the feed's clock, with height above sea level. Each
 * batch is put in order; a batch that comes late is passed on as it is, for the engine to join.
 */
export class FixReader {
  private readonly startT: number;
  private readonly recentStamps: number[] = [];
  /** The phone's clock and the receiver's agree until the fixes show otherwise, in either direction. */
  private readonly receiverClock = new SourceClock(0);

  constructor(
    private readonly clock: FeedClock,
    private readonly givesSeaLevel: boolean,
  ) {
    this.startT = clock.now();
  }

  read(batch: readonly PlatformFix[], sink: SampleSink): void {
    const now = this.clock.now();
    const fresh = batch.filter(fix => this.isNew(fix)).sort((a, b) => a.timestamp - b.timestamp);
    if (fresh.length === 0) return;
    this.receiverClock.observe(this.clock.fromWall(fresh.at(-1)!.timestamp), now);
    for (const fix of fresh) {
      const t = this.clock.fromWall(fix.timestamp) + this.receiverClock.offsetMs;
      if (t >= this.startT && positive(fix.coords.accuracy)) sink.fix(this.converted(fix, t));
    }
  }

  private isNew({ timestamp }: PlatformFix): boolean {
    if (this.recentStamps.includes(timestamp)) return false;
    if (this.recentStamps.push(timestamp) > REMEMBERED_FIXES) this.recentStamps.shift();
    return true;
  }

  private converted({ coords }: PlatformFix, t: number): Fix {
    const { latitude: lat, longitude: lon, altitude, altitudeAccuracy } = coords;
    const knowsAltitude = altitude && (altitudeAccuracy ?? 0) >= 0;
    return {
      t,
      lat,
      lon,
      altM: knowsAltitude ? altitude - (this.givesSeaLevel ? 0 : seaLevelM(lat, lon)) : null,
      // Zero is also a true speed. The engine tells the two apart by whether the position moves.
      speedMs: coords.speed === 0 ? 0 : positive(coords.speed),
      accuracyM: coords.accuracy,
      bearingDeg: positive(coords.heading),
    };
  }
}
