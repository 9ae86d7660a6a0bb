import type { Figures, Side, Subscores } from './run';

export const RECORDS = ['score', 'maxSpeedMs', 'verticalM', 'distanceM'] as const;
export type RecordName = (typeof RECORDS)[number];

/** In characters. */
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

/** What the skier has written about a day. Either may be empty. */
export interface DayNote {
  name: string;
  note: string;
}

/** Finds a descent, also after a correction has moved its ends. */
export interface DescentRef {
  runId: string;
  /** Any time within it. */
  t: number;
}

/** A run's thumbnail, of at most 150 points. It is empty without positions. */
export type Sketch = { kind: 'descent' | 'lift'; points: { lat: number; lon: number }[] }[];

/** One time down a piste. A figure that was not measured is `null`. */
export interface PisteVisit extends DescentRef {
  day: number;
  startT: number;
  endT: number;
  utcOffsetMin: number;
  score: number | null;
  scoreVersion: number | null;
  maxSpeedMs: number | null;
  verticalM: number | null;
  distanceM: number | null;
}

export interface Piste {
  /** Empty until the skier gives it one. */
  name: string;
  /** The owner's, oldest first. */
  visits: PisteVisit[];
}

/** The turns to one side. The rest are their means, `null` where none was measured. */
export interface SideFigures {
  count: number;
  edgeAngleDeg: number | null;
  radiusM: number | null;
  quality: number | null;
}

export type BySide = Record<Side, SideFigures>;

/** The descent that holds a record. Of equals, the first. */
export interface Best extends DescentRef {
  day: number;
  value: number;
}

/** What runs add up to. */
export interface Totals extends Figures {
  descentCount: number;
  /** Whether `turnCount` has turns in it that were read from positions. */
  turnsEstimated: boolean;
  /** The mean of the runs' scores, each weighing as much as it has descents. Not rounded. */
  avgScore: number | null;
  /** Likewise. */
  avgSubscores: Subscores | null;
  /** The scales behind the means: the newest among the runs, and no others are averaged. */
  scoreVersion: number | null;
}

/** One local day of the owner's finished runs: no lessons. */
export interface DayTotals extends Totals {
  day: number;
  /** Over the descents whose turns a sensor measured; `null` without one. */
  turnsPerDescent: number | null;
  /** Of the turns that a sensor measured. */
  sides: BySide;
  records: Record<RecordName, Best | null>;
}

export type Hemisphere = 'north' | 'south';

/** One winter with the months around it. */
export interface Season {
  hemisphere: Hemisphere;
  /** The year in which it begins. */
  year: number;
}

export interface SeasonTotals extends Season, Figures {
  /** Those with a descent, oldest first. */
  days: DayTotals[];
  descentCount: number;
  records: Record<RecordName, Best | null>;
}
