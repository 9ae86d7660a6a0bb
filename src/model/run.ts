// Every time is a whole number of epoch milliseconds.
import { SECOND_MS } from '~/util/time';

export const RUN_MODES = ['outdoor', 'indoor', 'imported'] as const;
export const RUN_STATES = ['recording', 'finished', 'discarded'] as const;
export const SEGMENT_KINDS = ['descent', 'lift', 'walk', 'vehicle', 'stop'] as const;
export const PHASES = ['skiing', 'lift', 'stopped', 'walk', 'vehicle'] as const;
export const SIDES = ['left', 'right'] as const;
export const FALL_OUTCOMES = ['ok', 'called', 'noResponse'] as const;
export const SUBSCORES = [
  'edgeControl',
  'turnQuality',
  'rhythm',
  'balance',
  'speedControl',
] as const;
export const STYLES = ['snowplough', 'skidded', 'carved'] as const;
export const INDOOR_SUBSCORES = ['edgeControl', 'turnQuality'] as const;
export const NO_SCORE_REASONS = ['noTurns', 'noGyroscope', 'imported'] as const;
export const LOSSES = ['points', 'turns', 'segments', 'summary'] as const;

export type RunMode = (typeof RUN_MODES)[number];
export type SegmentKind = (typeof SEGMENT_KINDS)[number];
export type Phase = (typeof PHASES)[number];
export type Side = (typeof SIDES)[number];
export type FallOutcome = (typeof FALL_OUTCOMES)[number];
export type Style = (typeof STYLES)[number];
export type SubscoreName = (typeof SUBSCORES)[number];

/** Whole numbers from 0 to 100; `null` where a subscore could not be measured. */
export type Subscores = Record<SubscoreName, number | null>;

/** Which figures a sensor stood behind. The others read 0, and are shown as unknown. */
export interface Measured {
  /** Distance, speeds and moving time. */
  speed: boolean;
  vertical: boolean;
  turns: boolean;
}

/** What skiing adds up to: one descent's, or the sum of several. Lengths are whole metres. */
export interface Figures {
  distanceM: number;
  verticalM: number;
  maxSpeedMs: number;
  avgSpeedMs: number;
  movingS: number;
  turnCount: number;
  measured: Measured;
}

export interface Scoring {
  score: number | null;
  subscores: Subscores | null;
  /** The version of the scales that gave the score; `null` without one. */
  scoreVersion: number | null;
  /** That of most turns; `null` without a score, and for a run of release 1.0. */
  style: Style | null;
}

/** The skiing from one lift, walk or ride to the next, with its halts and flat stretches. */
export interface Descent extends Figures, Scoring {
  kind: 'descent';
  startT: number;
  endT: number;
}

/** What lies between descents. It adds nothing to its run. */
export interface Interlude extends Pick<Figures, 'distanceM' | 'measured'> {
  kind: Exclude<SegmentKind, 'descent'>;
  startT: number;
  endT: number;
  /** The difference in height between its ends, up or down. */
  verticalM: number;
}

/** A stretch of a run of one kind. Each starts where the one before ends. */
export type Segment = Descent | Interlude;

/** A run's summary: all that History and Progress need. Its figures are its descents' sums. */
export interface Run extends Figures, Scoring {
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
  descentCount: number;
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
  seconds: 3,
  arcDeg: 1,
  changeS: 3,
  centre: 3,
  waver: 3,
  jolt: 3,
  pivot: 3,
  straightS: 3,
  carve: 3,
  gainMps2: 3,
  beats: 3,
} as const;

export interface TrackPoint {
  t: number;
  lat: number | null;
  lon: number | null;
  altM: number | null;
  speedMs: number | null;
  pressureHpa: number | null;
  /** Its segment's kind, but `skiing` or `stopped` within a descent. */
  phase: Phase;
  /** Nothing is known of the way from the point before to this one. */
  afterGap: boolean;
}

/** What the sensors measured of a turn. With its edge angle, it is all that a score needs. */
export interface TurnMeasures {
  /** Finer than `endT - startT`. */
  seconds: number;
  /** How far the direction of travel changed. */
  arcDeg: number;
  /** How long rolling from flat skis to the full edge would take, at the pace of the edge change. */
  changeS: number;
  /** Where the lean's weight lies, from 0 (the start of the turn) to 1 (the end). */
  centre: number;
  /** Lean given up and taken again in mid-turn, as a share of the edge angle. */
  waver: number;
  /** The mean jolt forward or back from one moment to the next, as a share of the edge angle. */
  jolt: number;
  /** The share of the turning that was done in the first third: a quarter in a round turn. */
  pivot: number;
  /** Time spent running straight, before and after the turning. */
  straightS: number;
  /** From 0 (skidded or ploughed) to 1 (carved). */
  carve: number;
  /** Speed gained each second around the turn; `null` without a speed. */
  gainMps2: number | null;
  /** Beats of the music in the turn; `null` without a tempo. */
  beats: number | null;
}

/** A turn's index is its place in the run's list. It belongs to the descent that holds its middle. */
export interface Turn {
  side: Side;
  startT: number;
  endT: number;
  /** `null` for a turn read from positions, as is its quality. */
  edgeAngleDeg: number | null;
  radiusM: number | null;
  quality: number | null;
  /** `null` for a turn read from positions, or recorded by release 1.0. */
  measures: TurnMeasures | null;
}

export type MeasuredTurn = Turn & { edgeAngleDeg: number; quality: number; measures: TurnMeasures };

export interface FallEvent {
  id: string;
  t: number;
  peakG: number;
  outcome: FallOutcome;
  /** The last known position when it happened. */
  lat: number | null;
  lon: number | null;
}

/** A time of which damage in storage has cost one list, or the summary with the falls. */
export interface Hole {
  lost: (typeof LOSSES)[number];
  startT: number;
  endT: number;
}

/** What the skier has put right in a run. */
export type Correction =
  /** The time from `startT` to `endT` was of this kind. */
  | { type: 'kind'; startT: number; endT: number; kind: SegmentKind }
  /** Only the time from `startT` to `endT` is the run. */
  | { type: 'trim'; startT: number; endT: number };

/** A run. Each list is in time order, and the segments cover it from start to end. */
export interface RunRecord {
  run: Run;
  segments: Segment[];
  points: TrackPoint[];
  turns: Turn[];
  /** All of them, also those that a trim has left outside the run. */
  falls: FallEvent[];
  /**
   * Only on a damaged run, whose lists need not cover it or add up to its summary. It is empty
   * when the damage has cost no more than revisions of rows, or rows of the original.
   */
  holes?: Hole[];
  /** Only on a corrected run: all of it as it was recorded, and the corrections, oldest first. */
  corrected?: { original: Omit<RunRecord, 'corrected'>; corrections: Correction[] };
}

/** A recording with less data than this is discarded. */
export const MIN_RUN_S = 20;

export function isDescent(segment: Segment): segment is Descent {
  return segment.kind === 'descent';
}

export function secondsOf({ startT, endT }: Pick<Segment, 'startT' | 'endT'>): number {
  return (endT - startT) / SECOND_MS;
}

export function endOfRun({ startedAt, endedAt }: Pick<Run, 'startedAt' | 'endedAt'>): number {
  return endedAt ?? startedAt;
}

export function hasPosition<T extends Pick<TrackPoint, 'lat' | 'lon'>>(
  place: T,
): place is T & { lat: number; lon: number } {
  return place.lat !== null && place.lon !== null;
}

export function middleOf({ startT, endT }: Turn): number {
  return (startT + endT) / 2;
}

/** The run as it was recorded. The answers to its falls, and whether it counts, are today's. */
export function originalOf(record: RunRecord): Omit<RunRecord, 'corrected'> {
  if (!record.corrected) return record;
  const { original } = record.corrected;
  const { countsTowardLimit } = record.run;
  return { ...original, run: { ...original.run, countsTowardLimit }, falls: record.falls };
}

/** A run that does not count is stored only for a fall, or for skiing on a hall's lower slope. */
export function isKept({ state, fallCount, mode, turnCount }: Run): boolean {
  return state !== 'discarded' || fallCount > 0 || (mode === 'indoor' && turnCount > 0);
}

/** What a score rests on: its scales, and the subscores that could be measured. */
export function basisOf({ scoreVersion, subscores }: Pick<Scoring, 'scoreVersion' | 'subscores'>) {
  return [scoreVersion, ...SUBSCORES.filter(name => subscores?.[name] !== null)].join();
}

/** Turns read from positions are an estimate. No sensor measured them. */
export function estimatesTurns({ mode }: Pick<Run, 'mode'>): boolean {
  return mode === 'imported';
}

/** The figures as screens and CSV give them: `null` for each that was not measured. */
export function known(figures: Figures) {
  const { speed, vertical, turns } = figures.measured;
  return {
    distanceM: speed ? figures.distanceM : null,
    maxSpeedMs: speed ? figures.maxSpeedMs : null,
    avgSpeedMs: speed ? figures.avgSpeedMs : null,
    movingS: speed ? figures.movingS : null,
    verticalM: vertical ? figures.verticalM : null,
    turnCount: turns ? figures.turnCount : null,
  };
}
