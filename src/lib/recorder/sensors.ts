import pLimit from 'p-limit';

import { Engine } from '~/engine/engine';
import type { Fall } from '~/engine/falls/fallDetector';
import type { FeedStatus, SensorFeed } from '~/lib/ports/sensorFeed';
import type { FallWatch } from '~/model/live';
import { SECOND_MS } from '~/util/time';

/** How often silent motion sensors are switched off and on again. */
const RESTART_MS = 10 * SECOND_MS;

export interface Want {
  /** Without fixes. */
  indoor: boolean;
}

/** One spell of the feed being on. */
export interface Spell extends Want {
  engine: Engine;
  status: FeedStatus;
}

interface Owner {
  wanted(): Want | null;
  unasked(): boolean;
  onTick(now: number): void;
  onFall(fall: Fall): void;
  onFix(): void;
  /** The feed or its status has changed. */
  onChange(): void;
}

/** Switches the feed on and off, one change at a time, to whatever is wanted by then. */
export class Sensors {
  /** `null` while the feed is off. */
  spell: Spell | null = null;
  /** The feed may be on without a spell: after a crash, a failed start or a failed stop. */
  private leftOn = false;
  /** `null` takes the feed as it is, indoors or out. */
  private readonly claims: (Want | null)[] = [];
  private restartedT = -Infinity;
  private readonly inTurn = pLimit(1);
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly feed: SensorFeed,
    private readonly owner: Owner,
  ) {}

  /** Switches off what a crash may have left on. */
  launch(): Promise<void> {
    this.leftOn = !this.spell;
    return this.settle();
  }

  /** Keeps the feed on while `work` runs. Rejects, without doing it, when the feed fails to start. */
  async during<T>(want: Want | null, work: (spell: Spell) => T | Promise<T>): Promise<T> {
    this.claims.push(want);
    try {
      return await work((await this.sync())!);
    } finally {
      this.claims.splice(this.claims.indexOf(want), 1);
      await this.settle();
    }
  }

  /** Brings the feed to what is wanted now. When it fails to start, calls `undo` and rejects. */
  async require(undo: () => void): Promise<void> {
    try {
      await this.sync();
    } catch (error) {
      undo();
      throw error;
    } finally {
      await this.settle();
    }
  }

  /** Lets the feed go after `work`, since iOS suspends the app within seconds of location going off. */
  release(work: () => Promise<void>): Promise<void> {
    return this.spell ? this.during(null, work) : this.settle();
  }

  /** Never rejects. Until the feed does as it is told, a timer tries again and stands in for its ticks. */
  async settle(): Promise<void> {
    await this.sync().catch(() => {});
    clearTimeout(this.timer);
    if (this.leftOn || this.spell?.indoor !== this.wanted()?.indoor) {
      this.timer = setTimeout(() => {
        this.owner.onTick(Math.round(this.feed.now()));
        void this.settle();
      }, SECOND_MS);
    }
    this.owner.onChange();
  }

  /** Whether the accelerometer can see a fall. One that has fallen silent is restarted. */
  check(now: number): FallWatch {
    if (!this.spell?.status.accelerometer) return 'noSensor';
    const { engine, status } = this.spell;
    const fallWatch = engine.falls.watch(now, status.accelRangeG);
    if (fallWatch === 'noSensor' && now - this.restartedT >= RESTART_MS) {
      this.restartedT = now;
      this.feed.restartMotion().catch(() => {});
    }
    return fallWatch;
  }

  private wanted(): Want | null {
    const { claims, spell } = this;
    const either = claims.length > 0 ? (spell ?? { indoor: false }) : null;
    return claims.find(want => want) ?? this.owner.wanted() ?? either;
  }

  private sync(): Promise<Spell | null> {
    return this.inTurn(async () => {
      if ((this.spell && !this.wanted()) || this.leftOn) await this.switchOff();
      const wanted = this.wanted();
      if (wanted && !this.spell) await this.switchOn(wanted.indoor);
      else if (wanted && this.spell) await this.move(this.spell, wanted.indoor);
      return this.spell;
    });
  }

  private async switchOn(indoor: boolean): Promise<void> {
    const { feed, owner } = this;
    const isOn = () => this.spell?.engine === engine;
    const engine: Engine = new Engine({
      unasked: () => owner.unasked(),
      now: () => feed.now(),
      onFall: fall => isOn() && owner.onFall(fall),
      onFix: () => isOn() && owner.onFix(),
      onTick: now => isOn() && owner.onTick(now),
    });
    const listener = Object.assign(engine.input, {
      status: (status: FeedStatus) => {
        if (!isOn()) return;
        this.spell!.status = status;
        owner.onChange();
      },
    });
    try {
      this.spell = { indoor, engine, status: await feed.start(listener, { indoor }) };
    } catch (error) {
      await this.switchOff();
      throw error;
    }
    engine.input.started(feed.now());
    this.leftOn = false;
  }

  /** The engine goes on, so that neither a run nor a fall under way is lost. */
  private async move(spell: Spell, indoor: boolean): Promise<void> {
    if (spell.indoor === indoor) return;
    spell.status = await this.feed.setIndoor(indoor);
    spell.indoor = indoor;
    if (indoor) spell.engine.receiver.forget();
  }

  private async switchOff(): Promise<void> {
    this.spell = null;
    try {
      await this.feed.stop();
      this.leftOn = false;
    } catch {
      this.leftOn = true;
    }
  }
}
