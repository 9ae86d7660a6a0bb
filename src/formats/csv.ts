import type { RunRecord, Turn } from '~/model/run';
import type { Session } from '~/model/session';
import { SECOND_MS } from '~/util/time';

import { inChunks } from './chunks';
import { type CsvDialect, headerLine, LINE_END, textCell } from './csvDialect';
import { isoTimes, localTimes } from './timeText';

const COLUMNS = [
  ['time_utc', 'time_local'],
  ['elapsed_s', 'latitude_deg', 'longitude_deg', 'altitude_m', 'speed_m_s', 'pressure_hpa'],
  ['phase'],
  ['turn_index', 'turn_side', 'turn_edge_angle_deg', 'turn_radius_m', 'turn_quality'],
  ['pupil'],
].flat();

/** Gives the cells of the turn under way, for times that only go forward. */
function turnCells(turns: readonly Turn[], dialect: CsvDialect): (t: number) => string {
  const s = dialect.separator;
  const none = s.repeat(4);
  let next = 0;
  let endT = -Infinity;
  let cells = none;
  return t => {
    while (next < turns.length && turns[next]!.startT <= t) {
      const turn = turns[next]!;
      const measures = [turn.edgeAngleDeg, turn.radiusM, turn.quality].join(s);
      cells = [next, turn.side, dialect.decimals(measures)].join(s);
      endT = turn.endT;
      next++;
    }
    return t <= endT ? cells : none;
  };
}

/** One row a track point. */
export function* csvChunks(
  { run, points, turns }: RunRecord,
  session: Session | null,
  dialect: CsvDialect,
): Generator<string> {
  const { separator: s, decimals } = dialect;
  const utc = isoTimes();
  const local = localTimes(run.utcOffsetMin);
  const turnAt = turnCells(turns, dialect);
  const rowEnd = textCell(session?.pupilLabel ?? null) + LINE_END;
  let last = { phase: '', turn: '', text: '' };

  yield headerLine(COLUMNS, dialect);
  yield* inChunks(points, ({ t, lat, lon, altM, speedMs, pressureHpa, phase }) => {
    const elapsedS = (t - run.startedAt) / SECOND_MS;
    const numbers = `${elapsedS}${s}${lat ?? ''}${s}${lon ?? ''}${s}${altM ?? ''}${s}${speedMs ?? ''}${s}${pressureHpa ?? ''}`;
    const turn = turnAt(t);
    // These cells change every few rows at most.
    if (phase !== last.phase || turn !== last.turn) {
      last = { phase, turn, text: ['', phase, turn, rowEnd].join(s) };
    }
    return `${utc(t)}${s}${local(t)}${s}${decimals(numbers)}${last.text}`;
  });
}
