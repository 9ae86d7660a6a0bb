// Every time is a whole number of epoch milliseconds.

export const RUN_MODES = ['outdoor', 'indoor', 'imported'] as const;
export const RUN_STATES = ['recording', 'finished', 'discarded'] as const;
export const PHASES = ['skiing', 'lift', 'stopped'] as const;
export const SIDES = ['left', 'right'] as const;
export const FALL_OUTCOMES = ['ok', 'called', 'noResponse'] as const;
export const SUBSCORES = [
  'edgeControl',
  'turnQuality',
  'rhythm',
  'balance',
  'speedControl',
] as const;
export const INDOOR_SUBSCORES = ['edgeControl', 'turnQuality'] as const;
export const NO_SCORE_REASONS = ['noTurns', 'noGyroscope', 'imported'] as const;

export type RunMode = (typeof RUN_MODES)[number];
export type Phase = (typeof PHASES)[number];
export type Side = (typeof SIDES)[number];
export type FallOutcome = (typeof FALL_OUTCOMES)[number];
export type SubscoreName = (typeof SUBSCORES)[number];

/** Whole numbers from 0 to 100; `null` where a subscore could not be measured. */
export type Subscores = Record<SubscoreName, number | null>;

/** What a stretch of skiing adds up to, lifts left out. */
export interface Figures {
  distanceM: number;
  verticalM: number;
  maxSpeedMs: number;
  avgSpeedMs: number;
  movingS: number;
}

/** A run's summary: all that History and Progress need. */
export interface Run extends Figures {
  id: string;
  startedAt: number;
  endedAt: number | null;
  /** Minutes east of UTC where the run started. Its day and file name follow this. */
  utcOffsetMin: number;
  mode: RunMode;
  /** The code of the hall, for an indoor run. */
  facilityId: string | null;
  sessionId: string | null;
  state: (typeof RUN_STATES)[number];
  turnCount: number;
  score: number | null;
  subscores: Subscores | null;
  noScoreReason: (typeof NO_SCORE_REASONS)[number] | null;
  /** What the run's turns show most need of, worst first, as `CoachTip` triggers. */
  workOn: string[];
  fallCount: number;
  countsTowardLimit: boolean;
  /** Seconds during which the motion sensors delivered nothing. */
  sensorGapS: number;
}

/** Decimal places of the numbers in points and turns, as measured, stored and exported. */
export const DECIMALS = {
  lat: 6,
  lon: 6,
  altM: 1,
  speedMs: 2,
  pressureHpa: 2,
  edgeAngleDeg: 1,
  radiusM: 1,
} as const;

export interface TrackPoint {
  t: number;
  lat: number | null;
  lon: number | null;
  altM: number | null;
  speedMs: number | null;
  pressureHpa: number | null;
  phase: Phase;
  /** Nothing is known of the way from the point before to this one. */
  afterGap: boolean;
}

/** A turn's index is its place in the run's list. */
export interface Turn {
  side: Side;
  startT: number;
  endT: number;
  edgeAngleDeg: number;
  radiusM: number | null;
  quality: number;
}

export interface FallEvent {
  id: string;
  t: number;
  peakG: number;
  outcome: FallOutcome;
  /** The last known position when it happened. */
  lat: number | null;
  lon: number | null;
}

/** A whole run. Points and turns are in time order. */
export interface RunRecord {
  run: Run;
  points: TrackPoint[];
  turns: Turn[];
  falls: FallEvent[];
}

/** The skiing between two lift rides. */
export interface Descent extends Figures {
  startT: number;
  endT: number;
}

/** A track at the size that a screen can draw, however long the run was. */
export interface TrackOverview {
  /** A few hundred points that keep the peaks, phase changes and gaps. */
  points: TrackPoint[];
  /** Empty unless the run has a lift ride. */
  descents: Descent[];
}

/** A recording with less data than this is discarded. */
export const MIN_RUN_S = 20;
