// What runs, turns and descents add up to. The screens and the catalog both count by these rules.
import { max, sum } from 'd3-array';

import { NO_FIGURES, sumOf } from '~/engine/run/sums';
import {
  type Best,
  type BySide,
  type DayTotals,
  type RecordName,
  RECORDS,
  type Season,
  type SeasonTotals,
  type Totals,
} from '~/model/day';
import {
  DECIMALS,
  estimatesTurns,
  type Figures,
  isDescent,
  known,
  type Run,
  type Segment,
  type Side,
  SIDES,
  SUBSCORES,
  type Subscores,
  type Turn,
} from '~/model/run';
import { localDay } from '~/util/time';

/** All that totals need of a run. */
export type Summable = Figures &
  Pick<Run, 'mode' | 'descentCount' | 'score' | 'subscores' | 'scoreVersion'>;

export type Records = Record<RecordName, Best | null>;

/** Values are summed as whole numbers of these parts, so that no order of adding changes a mean. */
const PARTS = {
  edgeAngleDeg: 10 ** DECIMALS.edgeAngleDeg,
  radiusM: 10 ** DECIMALS.radiusM,
  quality: 1,
};
const AVERAGED = ['edgeAngleDeg', 'radiusM', 'quality'] as const;
type Averaged = (typeof AVERAGED)[number];
export type SideSums = Record<
  Side,
  { count: number } & Record<Averaged, { count: number; parts: number }>
>;

/** What a day's totals need of a run beyond its summary. */
export interface Tally {
  /** The descents whose turns a sensor measured, and their turns. */
  sensed: { descents: number; turns: number };
  sides: SideSums;
  records: Records;
}

const named = <Name extends string, T>(names: readonly Name[], valueOf: (name: Name) => T) =>
  Object.fromEntries(names.map(name => [name, valueOf(name)])) as Record<Name, T>;

export const dayOf = (run: Pick<Run, 'startedAt' | 'utcOffsetMin'>) =>
  localDay(run.startedAt, run.utcOffsetMin);

/** Whether a run is part of the skier's own days. */
export const isOwn = (run: Run) => run.state === 'finished' && run.sessionId === null;

function meanOf(runs: readonly Summable[], valueOf: (run: Summable) => number | null | undefined) {
  let [total, weight] = [0, 0];
  for (const run of runs) {
    const value = valueOf(run) ?? null;
    if (value === null) continue;
    total += value * run.descentCount;
    weight += run.descentCount;
  }
  return weight > 0 ? total / weight : null;
}

/** A run without a descent adds nothing, not even a measured 0. */
export function totalsOf(runs: readonly Summable[]): Totals {
  const skied = runs.filter(run => run.descentCount > 0);
  const withScore = skied.filter(run => run.score !== null);
  const scoreVersion = max(withScore, run => run.scoreVersion ?? undefined) ?? null;
  const scored = withScore.filter(run => run.scoreVersion === scoreVersion);
  const avgSubscores: Subscores | null = scored.some(run => run.subscores)
    ? named(SUBSCORES, name => meanOf(scored, run => run.subscores?.[name]))
    : null;
  return {
    ...skied.reduce<Figures>(sumOf, NO_FIGURES),
    descentCount: sum(skied, run => run.descentCount),
    turnsEstimated: skied.some(run => estimatesTurns(run) && run.turnCount > 0),
    avgScore: meanOf(scored, run => run.score),
    avgSubscores,
    scoreVersion,
  };
}

function sumsOfSide(turns: readonly Turn[]): SideSums[Side] {
  const { round } = Math;
  const sumsOf = (name: Averaged) => {
    const scale = PARTS[name];
    let [count, parts] = [0, 0];
    for (let i = 0; i < turns.length; i++) {
      const value = turns[i]![name];
      if (value === null) continue;
      count++;
      parts += round(value * scale);
    }
    return { count, parts };
  };
  return { count: turns.length, ...named(AVERAGED, sumsOf) };
}

const sideSumsOf = (turns: readonly Turn[]): SideSums =>
  named(SIDES, side => sumsOfSide(turns.filter(turn => turn.side === side)));

/** The sums that give these means, if every turn had each measure or none had. */
export const sumsBehind = (sides: BySide): SideSums =>
  named(SIDES, side => {
    const { count } = sides[side];
    const sumsOf = (name: Averaged) => {
      const mean = sides[side][name];
      return mean === null ? { count: 0, parts: 0 } : { count, parts: mean * count * PARTS[name] };
    };
    return { count, ...named(AVERAGED, sumsOf) };
  });

export function sidesFrom(all: readonly SideSums[]): BySide {
  return named(SIDES, side => {
    const mean = (name: Averaged) => {
      const count = sum(all, sums => sums[side][name].count);
      return count > 0 ? sum(all, sums => sums[side][name].parts) / (count * PARTS[name]) : null;
    };
    return { count: sum(all, sums => sums[side].count), ...named(AVERAGED, mean) };
  });
}

export const sidesOf = (turns: readonly Turn[]): BySide => sidesFrom([sideSumsOf(turns)]);

/** The records of a descent, a run or a day, with its own score and the scales of that. */
interface Contender {
  records: Records;
  score: number | null;
  scoreVersion: number | null;
}

const contenderOf = (
  { score, scoreVersion }: Omit<Contender, 'records'>,
  records: Records,
): Contender => ({ records, score, scoreVersion });

function bestOf(contenders: readonly Contender[]): Records {
  const newest = max(contenders, ({ records, scoreVersion }) =>
    records.score ? (scoreVersion ?? 0) : undefined,
  );
  const comparable = contenders.filter(({ scoreVersion }) => (scoreVersion ?? 0) === newest);
  const found = named(RECORDS, name => {
    let best: Best | null = null;
    for (const { records } of name === 'score' ? comparable : contenders) {
      const other = records[name];
      if (other && (!best || (other.value - best.value || best.t - other.t) > 0)) best = other;
    }
    return best;
  });
  // Release 1.0 scored several descents as one. If they beat the best that is known, none is.
  const unplaced = max(comparable, ({ records, score }) => (records.score ? null : score)) ?? 0;
  return found.score && found.score.value < unplaced ? { ...found, score: null } : found;
}

/** A time that stays within a descent when a correction moves its ends a little. */
export const middleT = ({ startT, endT }: Pick<Segment, 'startT' | 'endT'>) =>
  Math.floor((startT + endT) / 2);

/** Scores are compared only on the newest scales among them. */
export function recordsOf(runs: readonly { run: Run; segments: readonly Segment[] }[]): Records {
  const contenders = runs.map(({ run, segments }) => {
    const descents = segments.filter(isDescent).map(descent => {
      const values = { ...known(descent), score: descent.score };
      const place = { runId: run.id, t: middleT(descent), day: dayOf(run) };
      const records = named(RECORDS, name => {
        const value = values[name];
        return value === null ? null : { ...place, value };
      });
      return contenderOf(descent, records);
    });
    return contenderOf(run, bestOf(descents));
  });
  return bestOf(contenders);
}

export function tallyOf(record: { run: Run; segments: Segment[]; turns: Turn[] }): Tally {
  const estimated = estimatesTurns(record.run);
  const sensed = record.segments.filter(isDescent).filter(d => d.measured.turns && !estimated);
  return {
    sensed: { descents: sensed.length, turns: sum(sensed, descent => descent.turnCount) },
    sides: sideSumsOf(estimated ? [] : record.turns),
    records: recordsOf([record]),
  };
}

export function dayTotalsOf(day: number, runs: readonly { run: Summable; tally: Tally }[]) {
  const descents = sum(runs, ({ tally }) => tally.sensed.descents);
  return {
    ...totalsOf(runs.map(({ run }) => run)),
    day,
    turnsPerDescent: descents > 0 ? sum(runs, ({ tally }) => tally.sensed.turns) / descents : null,
    sides: sidesFrom(runs.map(({ tally }) => tally.sides)),
    records: bestOf(runs.map(({ run, tally }) => contenderOf(run, tally.records))),
  } satisfies DayTotals;
}

export function seasonTotalsOf({ hemisphere, year }: Season, days: DayTotals[]): SeasonTotals {
  return {
    ...days.reduce<Figures>(sumOf, NO_FIGURES),
    hemisphere,
    year,
    days,
    descentCount: sum(days, day => day.descentCount),
    records: bestOf(days.map(day => ({ ...day, score: day.avgScore }))),
  };
}
