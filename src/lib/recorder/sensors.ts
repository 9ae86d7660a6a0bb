import pLimit from 'p-limit';

import type { SensorFeed } from '~/lib/ports/sensorFeed';
import { Connection, type SensorEvents } from './connection';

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
