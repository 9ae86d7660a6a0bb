import { type Column, type Columns, POINT_COLUMNS, TURN_COLUMNS } from '~/model/columns';
import type { RunRecord, Turn } from '~/model/run';
import type { Session } from '~/model/session';
import { SECOND_MS } from '~/util/time';

import { inChunks } from './chunks';
import { type CsvDialect, headerLine, LINE_END, textCell } from './csvDialect';
import { numbered } from './descents';
import { isoTimes, localTimes } from './timeText';

function csvColumns<Row>(columns: Columns<Row>) {
  return Object.entries<Column>(columns).flatMap(([name, { csv }]) =>
    csv ? { name: name as keyof Row, heading: csv } : [],
  );
}

const POINT_NUMBERS = csvColumns(POINT_COLUMNS);
const TURN_CELLS = csvColumns(TURN_COLUMNS);

const HEADINGS = [
  ['time_utc', 'time_local', 'elapsed_s'],
  POINT_NUMBERS.map(({ heading }) => heading),
  ['phase', 'turn_index'],
  TURN_CELLS.map(({ heading }) => heading),
  ['pupil', 'segment', 'descent'],
].flat();

/** Cells that hold for every time up to `untilT`. */
interface Lasting {
  cells: string;
  untilT: number;
}

/** Gives the cells of the turn under way, for times that only go forward. */
function turnCells(turns: readonly Turn[], dialect: CsvDialect): (t: number) => Lasting {
  const s = dialect.separator;
  const none = s.repeat(TURN_CELLS.length);
  let next = 0;
  return t => {
    while (next < turns.length && turns[next]!.startT <= t) next++;
    const turn = turns[next - 1];
    const untilT = (turns[next]?.startT ?? Infinity) - 1;
    if (!turn || t > turn.endT) return { cells: none, untilT };
    let cells = `${next - 1}`;
    for (let i = 0; i < TURN_CELLS.length; i++)
      cells = `${cells}${s}${turn[TURN_CELLS[i]!.name] ?? ''}`;
    return { cells: dialect.decimals(cells), untilT: Math.min(untilT, turn.endT) };
  };
}

/** Likewise for the segment. A point describes the way to it, so a boundary goes with the earlier. */
function segmentCells(
  { run, segments, holes }: RunRecord,
  firstDescent: number,
  { separator: s }: CsvDialect,
): (t: number) => Lasting {
  const all = numbered(segments, firstDescent).flatMap(({ segment, descent }, i) => {
    const own = { cells: segment.kind + s + (descent ?? ''), untilT: segment.endT };
    const afterHole = holes && segment.startT > (segments[i - 1]?.endT ?? run.startedAt);
    return afterHole ? [{ cells: s, untilT: segment.startT }, own] : own;
  });
  all.push({ cells: holes ? s : (all.at(-1)?.cells ?? s), untilT: Infinity });
  let at = 0;
  return t => {
    while (t > all[at]!.untilT) at++;
    return all[at]!;
  };
}

/** One row a track point. */
export function* csvChunks(
  record: RunRecord,
  session: Session | null,
  firstDescent: number,
  dialect: CsvDialect,
): Generator<string> {
  const { run, points, turns } = record;
  const { separator: s, decimals } = dialect;
  const utc = isoTimes();
  const local = localTimes(run.utcOffsetMin);
  const turnAt = turnCells(turns, dialect);
  const segmentAt = segmentCells(record, firstDescent, dialect);
  const pupil = textCell(session?.pupilLabel ?? null);
  const names = POINT_NUMBERS.map(({ name }) => name);
  const count = names.length;
  const rowEnd = { phase: '', untilT: -Infinity, text: '' };

  yield headerLine(HEADINGS, dialect);
  yield* inChunks(points, point => {
    const { t, phase } = point;
    let numbers = `${(t - run.startedAt) / SECOND_MS}`;
    for (let i = 0; i < count; i++) numbers = `${numbers}${s}${point[names[i]!] ?? ''}`;
    // These cells change every few rows at most.
    if (t > rowEnd.untilT || phase !== rowEnd.phase) {
      const turn = turnAt(t);
      const segment = segmentAt(t);
      rowEnd.phase = phase;
      rowEnd.untilT = turn.untilT < segment.untilT ? turn.untilT : segment.untilT;
      rowEnd.text = `${s}${phase}${s}${turn.cells}${s}${pupil}${s}${segment.cells}${LINE_END}`;
    }
    return `${utc(t)}${s}${local(t)}${s}${decimals(numbers)}${rowEnd.text}`;
  });
}
