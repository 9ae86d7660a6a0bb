// The rows that are stored as tuples. The stored format depends on the order of their fields.
import type { Line } from '~/engine/pistes/line';
import type { Summable, Tally } from '~/lib/days/totals';
import type { DayTotals, Hemisphere, PisteVisit } from '~/model/day';
import type { Descent, Interlude } from '~/model/run';

import { tupler } from './tuples';

/** What a run of the owner's adds to its day. */
export interface Share {
  run: Summable;
  tally: Tally;
  /** `null` without positions. */
  hemisphere: Hemisphere | null;
}

/** A descent that has a line. */
export interface Traced extends Omit<PisteVisit, 't'> {
  own: boolean;
  line: Line;
}

const MEASURED = { speed: 0, vertical: 0, turns: 0 } as const;
const FIGURES = {
  distanceM: 0,
  verticalM: 0,
  maxSpeedMs: 0,
  avgSpeedMs: 0,
  movingS: 0,
  turnCount: 0,
  measured: MEASURED,
} as const;
const TOTALS = { ...FIGURES, descentCount: 0, scoreVersion: 0 } as const;
const SEGMENT = { kind: 0, startT: 0, endT: 0 } as const;
const SUBSCORES = {
  edgeControl: 0,
  turnQuality: 0,
  rhythm: 0,
  balance: 0,
  speedControl: 0,
} as const;
const BEST = { runId: 0, t: 0, day: 0, value: 0 } as const;
const RECORDS = { score: BEST, maxSpeedMs: BEST, verticalM: BEST, distanceM: BEST };
const SUMS = { count: 0, parts: 0 } as const;
const SIDE_SUMS = { count: 0, edgeAngleDeg: SUMS, radiusM: SUMS, quality: SUMS } as const;
const SIDE = { count: 0, edgeAngleDeg: 0, radiusM: 0, quality: 0 } as const;

export const DESCENT = tupler<Descent>({
  ...SEGMENT,
  ...FIGURES,
  score: 0,
  subscores: SUBSCORES,
  scoreVersion: 0,
  style: 0,
});

export const INTERLUDE = tupler<Interlude>({
  ...SEGMENT,
  distanceM: 0,
  verticalM: 0,
  measured: MEASURED,
});

export const SHARE = tupler<Share>({
  run: { ...TOTALS, mode: 0, score: 0, subscores: SUBSCORES },
  tally: {
    sensed: { descents: 0, turns: 0 },
    sides: { left: SIDE_SUMS, right: SIDE_SUMS },
    records: RECORDS,
  },
  hemisphere: 0,
});

export const TRACED = tupler<Traced>({
  runId: 0,
  day: 0,
  startT: 0,
  endT: 0,
  utcOffsetMin: 0,
  score: 0,
  scoreVersion: 0,
  maxSpeedMs: 0,
  verticalM: 0,
  distanceM: 0,
  own: 0,
  line: { lat: 0, lon: 0, way: 0 },
});

export const DAY_TOTALS = tupler<DayTotals>({
  day: 0,
  ...TOTALS,
  turnsEstimated: 0,
  avgScore: 0,
  avgSubscores: SUBSCORES,
  turnsPerDescent: 0,
  sides: { left: SIDE, right: SIDE },
  records: RECORDS,
});
