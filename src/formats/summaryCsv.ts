// The tables of the all-runs zip: one row a run, and one row a descent.
import {
  type Descent,
  type Figures,
  known,
  type Run,
  type Scoring,
  type SubscoreName,
} from '~/model/run';
import { round } from '~/util/math';
import { SECOND_MS } from '~/util/time';

import { inChunks } from './chunks';
import { type CsvDialect, headerLine, LINE_END, textCell } from './csvDialect';
import { FIGURE_DECIMALS } from './descents';
import { isoTime, localTime } from './timeText';

export interface SummaryRow {
  run: Run;
  descents: readonly Descent[];
  firstDescent: number;
  /** The run's file in the zip; `null` when the stored run could not be read. */
  file: string | null;
  pupilLabel: string | null;
}

/** A run or one of its descents. */
interface Row extends SummaryRow {
  skied: Figures & Scoring;
  startT: number;
  endT: number | null;
  number?: number;
}

type Cell = (row: Row) => string | number | null | undefined;

const figure =
  (name: keyof ReturnType<typeof known>): Cell =>
  ({ skied }) =>
    known(skied)[name];
const subscore =
  (name: SubscoreName): Cell =>
  ({ skied }) =>
    skied.subscores?.[name];
const style: Cell = ({ skied }) => skied.style;

const RUN: Record<string, Cell> = { file: ({ file }) => file, run_id: ({ run }) => run.id };
const START: Record<string, Cell> = {
  start_utc: ({ startT }) => isoTime(startT),
  start_local: ({ startT, run }) => localTime(startT, run.utcOffsetMin),
};
const FIGURES: Record<string, Cell> = {
  duration_s: ({ startT, endT }) => (endT === null ? null : (endT - startT) / SECOND_MS),
  moving_s: figure('movingS'),
  distance_m: figure('distanceM'),
  vertical_m: figure('verticalM'),
  max_speed_m_s: figure('maxSpeedMs'),
  avg_speed_m_s: figure('avgSpeedMs'),
  turns: figure('turnCount'),
};
const SCORES: Record<string, Cell> = {
  score: ({ skied }) => skied.score,
  edge_control: subscore('edgeControl'),
  turn_quality: subscore('turnQuality'),
  rhythm: subscore('rhythm'),
  balance: subscore('balance'),
  speed_control: subscore('speedControl'),
};
const LESSON: Record<string, Cell> = {
  session_id: ({ run }) => run.sessionId,
  pupil: ({ pupilLabel }) => textCell(pupilLabel),
};

const RUN_COLUMNS: Record<string, Cell> = {
  ...RUN,
  ...START,
  mode: ({ run }) => run.mode,
  state: ({ run }) => run.state,
  facility: ({ run }) => textCell(run.facilityId),
  ...FIGURES,
  falls: ({ run }) => run.fallCount,
  ...SCORES,
  ...LESSON,
  descents: ({ run }) => run.descentCount,
  style,
};

const DESCENT_COLUMNS: Record<string, Cell> = {
  ...RUN,
  descent: ({ number }) => number,
  ...START,
  ...FIGURES,
  ...SCORES,
  score_version: ({ skied }) => skied.scoreVersion,
  ...LESSON,
  style,
};

function* lines(columns: Record<string, Cell>, rows: readonly Row[], dialect: CsvDialect) {
  const cells = Object.values(columns);
  const text = (value: ReturnType<Cell>) =>
    typeof value === 'number' ? dialect.decimals(String(round(value, FIGURE_DECIMALS))) : value;

  yield headerLine(Object.keys(columns), dialect);
  yield* inChunks(
    rows,
    row => cells.map(cell => text(cell(row)) ?? '').join(dialect.separator) + LINE_END,
  );
}

export function summaryFiles(runs: readonly SummaryRow[], dialect: CsvDialect) {
  const table = (file: string, columns: Record<string, Cell>, rows: Row[]) => ({
    file,
    chunks: lines(columns, rows, dialect),
    rowCount: rows.length,
  });
  const ofRun = (row: SummaryRow): Row => ({
    ...row,
    skied: row.run,
    startT: row.run.startedAt,
    endT: row.run.endedAt,
  });
  const ofDescents = (row: SummaryRow): Row[] =>
    row.descents.map((skied, i) => ({
      ...row,
      skied,
      startT: skied.startT,
      endT: skied.endT,
      number: row.firstDescent + i,
    }));
  return [
    table('summary.csv', RUN_COLUMNS, runs.map(ofRun)),
    table('descents.csv', DESCENT_COLUMNS, runs.flatMap(ofDescents)),
  ];
}
