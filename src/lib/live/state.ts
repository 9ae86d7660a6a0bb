import { NO_FIGURES } from '~/engine/run/sums';
import { UNSCORED } from '~/engine/score/scoreCard';
import type { AlertState } from '~/lib/alert/state';
import type { FeedStatus } from '~/lib/ports/sensorFeed';
import type { RunPlan } from '~/lib/recorder/duty';
import type { RecorderStatus } from '~/lib/recorder/events';
import type { FallWatch, GpsState } from '~/model/live';
import type { Descent, Figures, Scoring, SegmentKind } from '~/model/run';

/** How far back `recentSpeeds` goes. */
export const RECENT_S = 60;

/** All that the screen shows of the recorder. */
export interface LiveState {
  status: RecorderStatus;
  plan: RunPlan | null;
  feed: FeedStatus | null;
  fallWatch: FallWatch;
  gps: GpsState;
  /** Whole seconds since the run began. In a lesson or a hall, since its first did. */
  elapsedS: number;
  speedMs: number | null;
  /** The last minute's speeds, one a second, oldest first. */
  recentSpeeds: readonly (number | null)[];
  /** What the skier is doing, as far as can be told yet. A halt reads `stop` until they ski on. */
  doing: SegmentKind;
  /** The sums of the descents that `elapsedS` spans. They correct themselves in hindsight. */
  totals: Figures & Scoring;
  /** How many those are, which is also the number of `descent`. */
  descentCount: number;
  /** The descent under way, or else the last one. */
  descent: Descent | null;
  /** The best score among those that have ended. */
  bestScore: number | null;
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
  recentSpeeds: [],
  doing: 'stop',
  totals: { ...NO_FIGURES, ...UNSCORED },
  descentCount: 0,
  descent: null,
  bestScore: null,
  runCount: 0,
  saveFailed: false,
  alert: null,
};
