// Gives a run of release 1.0 what runs have gained since. Nothing that it measured changes: its descents
// are what that release counted as skiing, and share out the figures that it showed.
import { greatest, least, sum } from 'd3-array';

import { UNSCORED } from '~/engine/score/scoreCard';
import { type Part, partsOf } from '~/engine/segments/parts';
import { atOnce, stage, type Steps } from '~/engine/steps';
import type { FirstReleaseRecord, FirstReleaseRun } from '~/model/firstRelease';
import {
  type Descent,
  endOfRun,
  estimatesTurns,
  isDescent,
  middleOf,
  type Run,
  type RunRecord,
} from '~/model/run';
import { averageSpeed } from './odometer';
import { buildWhole, segmentWhole } from './wholeCourse';

const FIRST_SCORE_VERSION = 1;
/** Of the time that an upgrade takes. The rest is building. */
const READ_SHARE = 0.7;
const KINDS = {
  skiing: 'descent',
  stopped: 'stop',
  lift: 'lift',
  walk: 'walk',
  vehicle: 'vehicle',
} as const;

/** From the summary alone, which cannot tell how many descents there were. */
export function upgradeSummary(run: FirstReleaseRun): Run {
  const speed = run.maxSpeedMs > 0;
  const vertical = speed || run.verticalM > 0;
  return {
    ...run,
    measured: { speed, vertical, turns: run.noScoreReason !== 'noGyroscope' },
    scoreVersion: run.score === null ? null : FIRST_SCORE_VERSION,
    style: null,
    descentCount: vertical || run.turnCount + run.movingS + run.distanceM > 0 ? 1 : 0,
  };
}

/** Of a `partial` run, the descents have only what its remaining rows give them. */
export function upgradeRecord(record: FirstReleaseRecord, { partial = false } = {}): RunRecord {
  return atOnce(upgrading(record, partial));
}

/** The same in steps. It yields its progress, from 0 to 1. */
export function* upgrading(
  { points, turns: oldTurns, falls, run: old }: FirstReleaseRecord,
  partial = false,
): Steps<RunRecord> {
  const run = upgradeSummary(old);
  const endT = endOfRun(run);
  // That release gave turns read from positions an edge angle and a quality, which it had guessed.
  const turns = estimatesTurns(run)
    ? oldTurns.map(turn => ({ ...turn, edgeAngleDeg: null, quality: null }))
    : oldTurns;
  const indoor = run.mode === 'indoor';
  const reading = segmentWhole(run.startedAt, points, indoor);
  const { readings, readingAt } = yield* stage(reading, 0, READ_SHARE);
  const segmenter = { readings, readingAt, parts: skiedParts({ points, turns, falls, run }) };
  const course = { segmenter, turns: [], measuresTurns: true, indoor };
  const { segments } = yield* stage(buildWhole(course, run.startedAt, endT), READ_SHARE, 1);

  const descents = segments.filter(isDescent);
  for (const turn of turns) {
    const t = middleOf(turn);
    const nearest = least(descents, ({ startT, endT }) => Math.max(0, startT - t, t - endT));
    if (nearest) nearest.turnCount++;
  }
  if (!partial) shareOut(run, descents);
  descents.forEach(descent => label(descent, run));
  return { run: { ...run, descentCount: descents.length }, segments, points, turns, falls };
}

/** Each point tells of the way that led to it. A turn shows skiing where the points could not. */
function skiedParts({ run, points, turns }: FirstReleaseRecord & { run: Run }): Part[] {
  let turn = 0;
  const pieces = points.map(({ t, phase }, i) => {
    const startT = points[i - 1]?.t ?? run.startedAt;
    while (turn < turns.length && turns[turn]!.endT <= startT) turn++;
    const turning = turn < turns.length && turns[turn]!.startT < t;
    const kind = phase === 'stopped' && turning ? 'descent' : KINDS[phase];
    return { kind, startT, endT: t, sure: kind === 'lift' };
  });
  const parts = partsOf(pieces.filter(({ startT, endT }) => endT > startT));
  const skied = run.descentCount > 0;
  if (parts.some(part => part.kind === 'descent') !== skied || parts.length === 0) {
    return [
      { kind: skied ? 'descent' : 'stop', startT: run.startedAt, endT: Infinity, sure: true },
    ];
  }
  parts.at(-1)!.endT = Infinity;
  return parts;
}

function shareOut(run: Run, descents: Descent[]): void {
  for (const key of ['distanceM', 'verticalM', 'movingS'] as const) {
    const total = sum(descents, descent => descent[key]);
    // The largest takes what is left, so that the sum is exact.
    const largest = greatest(descents, descent => descent[key]);
    if (!largest) return;
    const others = descents.filter(descent => descent !== largest);
    for (const descent of others)
      descent[key] = total && Math.floor((descent[key] * run[key]) / total);
    largest[key] = run[key] - sum(others, descent => descent[key]);
  }
  const fastest = greatest(descents, descent => descent.maxSpeedMs)!;
  for (const descent of descents) {
    descent.maxSpeedMs =
      descent === fastest ? run.maxSpeedMs : Math.min(descent.maxSpeedMs, run.maxSpeedMs);
    descent.avgSpeedMs = averageSpeed(descent.distanceM, descent.movingS, descent.maxSpeedMs);
  }
}

function label(descent: Descent, run: Run): void {
  const { score, subscores, scoreVersion, style } = run;
  descent.measured = run.measured;
  // Those turns did not keep what a score needs, so only a run's one descent can have one.
  const alone = descent.turnCount === run.turnCount;
  Object.assign(descent, alone ? { score, subscores, scoreVersion, style } : UNSCORED);
}
