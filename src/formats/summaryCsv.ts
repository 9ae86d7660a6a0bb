import type { Run, SubscoreName } from '~/model/run';
import { round } from '~/util/math';
import { SECOND_MS } from '~/util/time';

import { inChunks } from './chunks';
import { type CsvDialect, headerLine, LINE_END, textCell } from './csvDialect';
import { isoTime, localTime } from './timeText';

export interface SummaryRow {
  run: Run;
  /** The run's file in the zip; `null` when the stored run could not be read. */
  file: string | null;
  pupilLabel: string | null;
}

type Column = (row: SummaryRow) => string | number | null;

const DECIMAL_PLACES = 3;

function subscore(name: SubscoreName): Column {
  return ({ run }) => run.subscores?.[name] ?? null;
}

const COLUMNS: Record<string, Column> = {
  file: ({ file }) => file,
  run_id: ({ run }) => run.id,
  start_utc: ({ run }) => isoTime(run.startedAt),
  start_local: ({ run }) => localTime(run.startedAt, run.utcOffsetMin),
  mode: ({ run }) => run.mode,
  state: ({ run }) => run.state,
  facility: ({ run }) => textCell(run.facilityId),
  duration_s: ({ run }) =>
    run.endedAt === null ? null : (run.endedAt - run.startedAt) / SECOND_MS,
  moving_s: ({ run }) => run.movingS,
  distance_m: ({ run }) => run.distanceM,
  vertical_m: ({ run }) => run.verticalM,
  max_speed_m_s: ({ run }) => run.maxSpeedMs,
  avg_speed_m_s: ({ run }) => run.avgSpeedMs,
  turns: ({ run }) => run.turnCount,
  falls: ({ run }) => run.fallCount,
  score: ({ run }) => run.score,
  edge_control: subscore('edgeControl'),
  turn_quality: subscore('turnQuality'),
  rhythm: subscore('rhythm'),
  balance: subscore('balance'),
  speed_control: subscore('speedControl'),
  session_id: ({ run }) => run.sessionId,
  pupil: ({ pupilLabel }) => textCell(pupilLabel),
};

/** One row a run. */
export function* summaryChunks(
  rows: readonly SummaryRow[],
  dialect: CsvDialect,
): Generator<string> {
  const columns = Object.values(COLUMNS);
  const cell = (value: ReturnType<Column>) =>
    typeof value === 'number' ? dialect.decimals(String(round(value, DECIMAL_PLACES))) : value;

  yield headerLine(Object.keys(COLUMNS), dialect);
  yield* inChunks(
    rows,
    row => columns.map(column => cell(column(row)) ?? '').join(dialect.separator) + LINE_END,
  );
}
