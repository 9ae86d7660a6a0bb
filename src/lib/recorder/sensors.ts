import pLimit from 'p-limit';

import { Engine, type Terrain } from '~/engine/engine';
import { type Fall, FallDetector } from '~/engine/falls/fallDetector';
import type { MeasuredTurn } from '~/engine/turns/measure';
import type { FeedStatus, SensorFeed } from '~/lib/ports/sensorFeed';
import type { Position } from '~/model/live';
import { Guard } from './guard';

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
  status: FeedStatus | null = null;
  private earlierPosition: Position | null = null;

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

  /** Lets go of all that the engine has gathered, but for the position. */
  restart(startT: number, terrain: Terrain = WATCHING): Engine {
    this.earlierPosition = this.position;
    return (this.engine = this.guard.sink = this.newEngine(startT, terrain));
  }

  private newEngine(startT: number, terrain: Terrain): Engine {
    const { bpm, onTurn } = this.events;
    return new Engine({ ...terrain, startT: Math.round(startT), falls: this.falls, bpm, onTurn });
  }
}

const WATCHING: Terrain = { dropM: null, splitAtLifts: false };

/** Switches the feed on and off, one change at a time, to whatever is wanted by then. */
export class Sensors {
  /** `null` while the feed is off. */
  connection: Connection | null = null;
  /** The feed may be on without a connection: after a crash, a failed start or a failed stop. */
  leftOn = false;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly feed: SensorFeed,
    private readonly wanted: () => { indoor: boolean } | null,
    private readonly events: SensorEvents,
  ) {}

  get busy(): boolean {
    return this.inTurn.activeCount > 0;
  }

  /** Rejects when the feed fails to start. */
  sync(): Promise<void> {
    return this.inTurn(async () => {
      const unwanted = this.connection && this.connection.indoor !== this.wanted()?.indoor;
      if (unwanted || this.leftOn) await this.switchOff();
      const wanted = this.wanted();
      if (wanted && !this.connection) await this.switchOn(wanted.indoor);
    });
  }

  private async switchOn(indoor: boolean): Promise<void> {
    const connection = new Connection(this.feed, indoor, this.events);
    try {
      connection.status = await this.feed.start(connection.guard, { indoor });
    } catch (error) {
      await this.switchOff();
      throw error;
    }
    connection.guard.started(this.feed.now());
    connection.restart(this.feed.now());
    this.connection = connection;
    this.leftOn = false;
  }

  private async switchOff(): Promise<void> {
    if (this.connection) this.connection.status = null;
    this.connection = null;
    try {
      await this.feed.stop();
      this.leftOn = false;
    } catch {
      this.leftOn = true;
    }
  }
}
