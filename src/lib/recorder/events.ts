import type { Engine } from '~/engine/engine';
import type { RunBuilder } from '~/engine/run/runBuilder';
import type { FeedStatus } from '~/lib/ports/sensorFeed';
import type { FallWatch, Position } from '~/model/live';
import type { Descent, FallEvent, MeasuredTurn, RunRecord } from '~/model/run';
import type { Duty, RunPlan } from './duty';
import type { Descents } from './outing';

/** `watching` looks for falls alone. `waiting` does too, and starts the next run by itself. */
export type RecorderStatus = 'idle' | 'watching' | 'waiting' | 'recording';

/** What the recorder has done by itself, which the skier must be told. */
export type Notice =
  /** Ten minutes without motion have finished the run: now waiting. */
  | 'autoStopped'
  /** A lift or a descent has started the next run. */
  | 'resumed'
  /** A run has closed and the free tier allows no other today: now watching. */
  | 'limitReached'
  /** The first descent of a Start that is too small a share of the hall's drop to be a lap. */
  | 'lowerSlope'
  /** The battery is about to give out, and the run has been saved: now watching. */
  | 'batteryEmpty'
  /** Eight hours of watching or waiting: now idle. */
  | 'watchEnded'
  /** A long ride in a vehicle while waiting: now idle. */
  | 'droveAway';

/** How things stand, for listeners to read and not to change. */
export interface Standing {
  now: number;
  status: RecorderStatus;
  plan: RunPlan | null;
  /** `null` while the feed is off. */
  sensors: { status: FeedStatus; engine: Engine } | null;
  fallWatch: FallWatch;
  /** `null` while idle, also when an alert keeps the sensors on. */
  duty: Duty | null;
  /** The open run, or in a lesson or a hall all its runs; `null` unless recording. */
  skiing: RunBuilder | null;
  /** Those of `skiing`. */
  descents: Descents | null;
  runCount: number;
}

export interface FallPlace {
  runId: string;
  position: Position | null;
  /** The code of the hall that is being skied. */
  facilityId: string | null;
}

/** All that the recorder announces. Listeners must not throw. */
export interface RecorderEvents {
  /** The status, the sensors' state or the figures may have changed. At least once a second. */
  changed(standing: Standing): void;
  /** After each batch of samples. Deadlines go by this, as timers freeze on a locked phone. */
  tick(now: number, position: Position | null): void;
  /** As soon as it ends, by what is known then. The run's own list is revised in hindsight. */
  turn(turn: MeasuredTurn): void;
  descentClosed(descent: Descent, turns: MeasuredTurn[]): void;
  liftBoarded(t: number): void;
  fall(fall: FallEvent, where: FallPlace): void;
  /** The open run is worth keeping safe. `read` gives it as it would be if it ended then. */
  checkpoint(runId: string, read: () => RunRecord): void;
  /** Finished or discarded. It comes again for a run that late fixes or turns have since completed. */
  runClosed(record: RunRecord): void;
  /** What seemed to be a run's descent has turned out to be something else. */
  runDropped(runId: string): void;
  notice(notice: Notice): void;
}
