import type { SampleSink } from '~/model/sample';

/** What a feed can deliver on this phone, with today's permissions. */
export interface FeedStatus {
  location: 'precise' | 'approximate' | 'denied' | 'off';
  accelerometer: boolean;
  gyroscope: boolean;
  barometer: boolean;
  /** The accelerometer's range on one axis, where the phone tells. */
  accelRangeG: number | null;
  /** When false, locking pauses the feed, and the feed keeps the screen on. */
  survivesLock: boolean;
  /** Location runs only to keep the app awake, and its fixes are thrown away. */
  locationAsKeepAlive: boolean;
}

export interface FeedListener extends SampleSink {
  /** Follows each batch of samples, and comes at least once a second without any, locked or not. */
  tick(now: number): void;
  /** The status has changed, for one after a permission was granted in Settings. */
  status(status: FeedStatus): void;
}

export interface SensorFeed {
  /** Asks without switching anything on, and without a prompt. */
  probe(): Promise<FeedStatus>;
  /** Delivers nothing before it has resolved. Indoors it delivers no fixes. */
  start(listener: FeedListener, options: { indoor: boolean }): Promise<FeedStatus>;
  /** Stops or starts the fixes of a running feed, without a break in the other samples. */
  setIndoor(indoor: boolean): Promise<FeedStatus>;
  /** Switches a running feed's motion sensors off and on again. */
  restartMotion(): Promise<void>;
  /** Switches sensors and location off, also those that a crash left on. */
  stop(): Promise<void>;
  /** Epoch milliseconds on the samples' clock, which never jumps while the feed runs. */
  now(): number;
}
