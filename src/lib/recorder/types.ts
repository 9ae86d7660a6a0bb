import type { AlertState } from '~/lib/alert/state';
import type { FeedStatus } from '~/lib/ports/sensorFeed';
import type { Facility } from '~/model/facility';
import type { FallWatch, GpsState } from '~/model/live';
import type { RunRecord } from '~/model/run';

/** What a press of Start asks for. */
export interface RunPlan {
  /** The hall, indoors; `null` outdoors. */
  facility: Facility | null;
  sessionId: string | null;
}

/** How far back `recentSpeeds` goes. */
export const RECENT_S = 60;

/** All that the screen shows of the recorder. */
export interface LiveState {
  /** `watching` looks for falls and records nothing. */
  status: 'idle' | 'watching' | 'recording';
  plan: RunPlan | null;
  feed: FeedStatus | null;
  fallWatch: FallWatch;
  gps: GpsState;
  /** Whole seconds since Start. */
  elapsedS: number;
  speedMs: number | null;
  maxSpeedMs: number;
  avgSpeedMs: number;
  /** The last minute's speeds, one a second, oldest first. */
  recentSpeeds: readonly (number | null)[];
  distanceM: number;
  verticalM: number;
  turnCount: number;
  score: number | null;
  /** Runs that this Start has counted so far: indoor laps, or the descents of a lesson. */
  runCount: number;
  /** A write has failed and is being retried. */
  saveFailed: boolean;
  alert: AlertState | null;
}

export const IDLE: LiveState = {
  status: 'idle',
  plan: null,
  feed: null,
  fallWatch: 'starting',
  gps: 'searching',
  elapsedS: 0,
  speedMs: null,
  maxSpeedMs: 0,
  avgSpeedMs: 0,
  recentSpeeds: [],
  distanceM: 0,
  verticalM: 0,
  turnCount: 0,
  score: null,
  runCount: 0,
  saveFailed: false,
  alert: null,
};

export type RecorderEvent =
  /** A run has ended, finished or discarded. Saving it has been tried. */
  | { type: 'runClosed'; record: RunRecord }
  /** Ten minutes without motion: now watching. */
  | { type: 'autoStopped' }
  /** The free tier's last run of the day has closed mid-recording: now watching. */
  | { type: 'limitReached' }
  /** Eight hours of watching: now idle. */
  | { type: 'watchEnded' }
  /** Stored runs or falls have changed. */
  | { type: 'stored' };
