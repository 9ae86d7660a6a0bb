// Makes a run of the rows that could be read, and says which times they leave out.
import type { FirstReleaseRun } from '~/model/firstRelease';
import type { Hole, Run, RunRecord, Segment, TrackPoint, Turn } from '~/model/run';
import { upgradeRecord } from './upgrade';

/** A list with `null` wherever rows are lost. */
export type Gappy<Row> = (Row | null)[];

/** What has been read of a run. One of release 1.0 has no segments. */
export type Remains = Pick<RunRecord, 'falls' | 'holes'> & {
  points: Gappy<TrackPoint>;
  turns: Gappy<Turn>;
} & ({ run: Run; segments: Gappy<Segment> } | { run: FirstReleaseRun; segments?: undefined });

type Span = Pick<Run, 'startedAt' | 'endedAt'>;

export const startOf = (row: TrackPoint | Turn) => ('t' in row ? row.t : row.startT);
export const endOf = (row: TrackPoint | Turn) => ('t' in row ? row.t : row.endT);

export function isWhole<Row>(rows: Gappy<Row>): rows is Row[] {
  return !rows.includes(null);
}

/** Leaves out each row that does not come before the next: one whose removal has been lost. */
function inOrder<Row>(rows: Gappy<Row>, precedes: (row: Row, next: Row) => boolean): Gappy<Row> {
  const kept: Gappy<Row> = [];
  let next: Row | undefined;
  for (const row of [...rows].reverse()) {
    if (row === null) kept.push(null);
    else if (next === undefined || precedes(row, next)) kept.push((next = row));
  }
  return kept.reverse();
}

/** Each hole reaches from the row before it to the row after, which `resumed` may mark. */
function gather<Row extends TrackPoint | Turn>(
  lost: Hole['lost'],
  found: Gappy<Row>,
  { startedAt, endedAt }: Span,
  resumed = (row: Row) => row,
) {
  const rows: Row[] = [];
  const holes: Hole[] = [];
  const addHole = (endT: number) => {
    const last = rows[rows.length - 1];
    holes.push({ lost, startT: Math.min(last ? endOf(last) : startedAt, endT), endT });
  };
  let broken = false;
  for (const row of inOrder(found, (a, b) => startOf(a) < startOf(b))) {
    if (row && broken) addHole(startOf(row));
    if (row) rows.push(broken ? resumed(row) : row);
    broken = !row;
  }
  if (broken) addHole(endedAt ?? startedAt);
  return { rows, holes };
}

function gatherSegments(found: Gappy<Segment>, { startedAt, endedAt }: Span) {
  const rows = inOrder(found, (a, b) => a.endT <= b.startT).filter(row => row !== null);
  const holes = [startedAt, ...rows.map(({ endT }) => endT)]
    .map((startT, i): Hole => ({
      lost: 'segments',
      startT,
      endT: rows[i]?.startT ?? endedAt ?? startT,
    }))
    .filter(({ startT, endT }) => startT < endT);
  return { rows, holes };
}

/** In time order, with those of one list joined where they meet. */
function united(holes: readonly Hole[]): Hole[] {
  const all: Hole[] = [];
  for (const hole of [...holes].sort((a, b) => a.startT - b.startT)) {
    const met = all.find(({ lost, endT }) => lost === hole.lost && endT >= hole.startT);
    if (met) met.endT = Math.max(met.endT, hole.endT);
    else all.push({ ...hole });
  }
  return all;
}

function salvaged(remains: Remains): RunRecord {
  const { run, falls } = remains;
  const points = gather('points', remains.points, run, point => ({ ...point, afterGap: true }));
  const turns = gather('turns', remains.turns, run);
  const lists = { points: points.rows, turns: turns.rows, falls };
  const holes = united([...(remains.holes ?? []), ...points.holes, ...turns.holes]);
  if (!remains.segments) return { ...upgradeRecord({ run, ...lists }, { partial: true }), holes };
  const segments = gatherSegments(remains.segments, run);
  return {
    run: remains.run,
    segments: segments.rows,
    ...lists,
    holes: united([...holes, ...segments.holes]),
  };
}

export function recordFrom(remains: Remains): RunRecord {
  const { points, turns, falls } = remains;
  if (remains.holes || !isWhole(points) || !isWhole(turns)) return salvaged(remains);
  if (!remains.segments) return upgradeRecord({ run: remains.run, points, turns, falls });
  const { run, segments } = remains;
  return isWhole(segments) ? { run, segments, points, turns, falls } : salvaged(remains);
}
