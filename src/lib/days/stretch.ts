import { extent } from 'd3-array';

import { pressureHeightM } from '~/engine/segments/barometer';
import type { RunOverview } from '~/lib/storage/types';
import {
  type Descent,
  endOfRun,
  type FallEvent,
  type Figures,
  isDescent,
  type Run,
  type Segment,
  type TrackPoint,
  type Turn,
} from '~/model/run';
import { byTime } from '~/util/byTime';

import { totalsOf } from './totals';

/** What charts and a trace show: a day, a run or a descent. */
export interface Stretch {
  /** Where elapsed time counts from. */
  startT: number;
  /** The time that the charts span. */
  range: readonly [from: number, to: number];
  runs: Run[];
  figures: Figures;
  segments: Segment[];
  points: TrackPoint[];
  /** Those with a quality. Only a descent has any. */
  turns: (Turn & { quality: number })[];
  falls: FallEvent[];
}

/** How much of what came before and after is shown, as a share of the skiing's own time. */
const MARGIN_SHARE = 0.1;

type Span = Pick<Segment, 'startT' | 'endT'>;

export const holds = ({ startT, endT }: Span, t: number) => startT <= t && t <= endT;

/** The segment or turn that holds a time. Where two meet it is the earlier, as for a point. */
export function holding<S extends Span>(spans: readonly S[], t: number) {
  return spans.find(span => holds(span, t));
}

/** The points of several runs, with no line from one run to the next. */
export function joined(lists: TrackPoint[][]): TrackPoint[] {
  return lists.reduce((all, points) => {
    // Runs may overlap: a watch and a phone can each have recorded part of a day.
    const first = byTime.right(points, all.at(-1)?.t ?? -Infinity);
    if (first === points.length) return all;
    return all.concat({ ...points[first]!, afterGap: true }, points.slice(first + 1));
  }, []);
}

/** Every descent, lift and fall and a little more, so that the drive home does not dwarf them. */
function framed(from: number, to: number, segments: Segment[], falls: FallEvent[]) {
  if (!segments.some(isDescent)) return [from, to] as const;
  const [first = 0, last = 0] = extent([
    ...segments
      .filter(({ kind }) => kind === 'descent' || kind === 'lift')
      .flatMap(({ startT, endT }) => [startT, endT]),
    ...falls.map(fall => fall.t),
  ]);
  const marginMs = (last - first) * MARGIN_SHARE;
  return [Math.max(from, first - marginMs), Math.min(to, last + marginMs)] as const;
}

/** Of one run or more, oldest first. */
export function stretchOfRuns(overviews: RunOverview[]): Stretch {
  const runs = overviews.map(({ run }) => run);
  const segments = overviews.flatMap(overview => overview.segments);
  const falls = overviews.flatMap(overview => overview.falls);
  const startT = runs[0]!.startedAt;
  return {
    startT,
    range: framed(startT, Math.max(...runs.map(endOfRun)), segments, falls),
    runs,
    figures: totalsOf(runs),
    segments,
    points: joined(overviews.map(({ points }) => points)),
    turns: [],
    falls,
  };
}

export function stretchOfDescent(
  detail: Pick<Stretch, 'points' | 'falls'> & { run: Run; descent: Descent; turns: Turn[] },
): Stretch {
  const { run, descent, points, turns, falls } = detail;
  return {
    startT: descent.startT,
    range: [descent.startT, descent.endT],
    runs: [run],
    figures: descent,
    segments: [descent],
    points,
    turns: turns.filter((turn): turn is Stretch['turns'][number] => turn.quality !== null),
    falls,
  };
}

export const isIndoor = ({ runs }: Stretch) => runs.every(run => run.mode === 'indoor');

/** Height above the sea where the points have it, and else by the barometer above their lowest. */
export function heightsOf(stretch: Stretch) {
  const { points } = stretch;
  if (points.some(point => point.altM !== null)) {
    return { aboveSea: true, of: (point: TrackPoint) => point.altM };
  }
  const byPressure = (hPa: number) => pressureHeightM(hPa, isIndoor(stretch));
  const [, lowestHpa] = extent(points, point => point.pressureHpa);
  if (lowestHpa === undefined) return null;
  const lowestM = byPressure(lowestHpa);
  return {
    aboveSea: false,
    of: ({ pressureHpa }: TrackPoint) =>
      pressureHpa === null ? null : byPressure(pressureHpa) - lowestM,
  };
}
