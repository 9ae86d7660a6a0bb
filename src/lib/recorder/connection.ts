import { Engine, type Terrain } from '~/engine/engine';
import { type Fall, FallDetector } from '~/engine/falls/fallDetector';
import type { MeasuredTurn } from '~/engine/turns/measure';
import type { FeedStatus, SensorFeed } from '~/lib/ports/sensorFeed';
import type { GpsState, Position } from '~/model/live';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { Guard } from './guard';

const WATCHING: Terrain = { dropM: null, splitAtLifts: false };
const WATCH_MEMORY_MS = 10 * MINUTE_MS;
/** How long a new engine may take to get its first fix before that shows. */
const HANDOVER_MS = 3 * SECOND_MS;

export interface SensorEvents {
  onFix(): void;
  onTick(now: number): void;
  onStatus(): void;
  onFall(fall: Fall): void;
  onTurn(turn: MeasuredTurn): void;
  bpm(): number | null;
}

/** One spell of the feed being on: its samples go through the guard into the current engine. */
export class Connection {
  readonly falls: FallDetector;
  readonly guard: Guard;
  engine: Engine;
  /** `null` before the feed has started and after it has stopped, when nothing is reported. */
  status: FeedStatus | null = null;
  private earlierPosition: Position | null = null;
  private earlierGps: GpsState = 'searching';

  constructor(
    feed: SensorFeed,
    readonly indoor: boolean,
    private readonly events: SensorEvents,
  ) {
    this.falls = new FallDetector(fall => this.status && events.onFall(fall));
    this.engine = this.newEngine(feed.now(), WATCHING);
    this.guard = new Guard(() => feed.now(), this.engine, {
      onFix: () => this.status && events.onFix(),
      onTick: now => this.status && events.onTick(now),
      onStatus: status => {
        this.status &&= status;
        events.onStatus();
      },
    });
  }

  get position(): Position | null {
    return this.indoor ? null : (this.engine.track.position ?? this.earlierPosition);
  }

  gps(now: number): GpsState {
    const gps = this.engine.track.gps(now);
    return gps === 'searching' && now - this.engine.startT < HANDOVER_MS ? this.earlierGps : gps;
  }

  /** The phone has an accelerometer or a gyroscope. */
  get expectsMotion(): boolean {
    return !!(this.status?.accelerometer || this.status?.gyroscope);
  }

  /** For watching, which has no use for old points and turns. */
  forgetOld(now: number): void {
    if (now - this.engine.startT >= WATCH_MEMORY_MS) this.restart(now);
  }

  /** Lets go of all that the engine has gathered, but for the position. */
  restart(startT: number, terrain: Terrain = WATCHING): Engine {
    this.earlierPosition = this.position;
    this.earlierGps = this.gps(startT);
    return (this.engine = this.guard.sink = this.newEngine(startT, terrain));
  }

  private newEngine(startT: number, terrain: Terrain): Engine {
    const { bpm, onTurn } = this.events;
    return new Engine({ ...terrain, startT: Math.round(startT), falls: this.falls, bpm, onTurn });
  }
}
