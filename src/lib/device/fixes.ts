import type { LocationObject } from 'expo-location';

import type { Fix, SampleSink } from '~/model/sample';
import type { FeedClock } from './feedClock';

/** How many fixes back a repeat is recognised. */
const REMEMBERED_FIXES = 60;

/** For what it does not know, iOS reports -1 and Android 0. */
const positive = (value: number | null) => (value !== null && value > 0 ? value : null);

function toFix({ coords }: LocationObject, t: number): Fix {
  const knowsAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    t,
    lat: coords.latitude,
    lon: coords.longitude,
    altM: knowsAltitude ? coords.altitude : null,
    // Zero is also a true speed. The engine tells the two apart by whether the position moves.
    speedMs: coords.speed === 0 ? 0 : positive(coords.speed),
    accuracyM: coords.accuracy,
    bearingDeg: positive(coords.heading),
  };
}

/**
 * Turns the platform's locations into fixes on the feed's clock. Each batch is put in order;
 * a batch that comes late is passed on as it is, for the engine to join by time.
 */
export class FixReader {
  private readonly startT: number;
  private readonly recentStamps: number[] = [];

  constructor(private readonly clock: FeedClock) {
    this.startT = clock.now();
  }

  read(locations: readonly LocationObject[], sink: SampleSink): void {
    const now = this.clock.now();
    for (const location of [...locations].sort((a, b) => a.timestamp - b.timestamp)) {
      // A phone whose clock is behind the satellites' gets fixes from its future.
      const t = Math.min(now, this.clock.fromWall(location.timestamp));
      const usable = t >= this.startT && positive(location.coords.accuracy) !== null;
      if (!usable || this.recentStamps.includes(location.timestamp)) continue;
      if (this.recentStamps.push(location.timestamp) > REMEMBERED_FIXES) this.recentStamps.shift();
      sink.fix(toFix(location, t));
    }
  }
}
