import type { FallEvent, Figures, Run, RunRecord, Scoring } from '~/model/run';
import type { RunBuilder } from './runBuilder';
import { withSums } from './sums';

/** What a run is, apart from what was skied in it. */
export type RunLabel = Pick<
  Run,
  | 'id'
  | 'utcOffsetMin'
  | 'mode'
  | 'facilityId'
  | 'sessionId'
  | 'state'
  | 'countsTowardLimit'
  | 'sensorGapS'
>;

/** The builder's sums. A sensor that worked has measured even a run without a descent. */
export function figuresOf({ totals, sensed, course }: RunBuilder): Figures & Scoring {
  const all = withSums({}, totals.figures, totals.scoring);
  all.measured = { speed: sensed.speed, vertical: sensed.vertical, turns: course.measuresTurns };
  return all;
}

/** The run as far as the builder has read. Its lists are the builder's own. */
export function recordOf(builder: RunBuilder, label: RunLabel, falls: FallEvent[]): RunRecord {
  const { segments, points, turns, totals } = builder;
  const figures = figuresOf(builder);
  const unscored =
    label.mode === 'imported' ? 'imported' : figures.measured.turns ? 'noTurns' : 'noGyroscope';
  // Without a JIT, adding to an object that begins with a spread costs five times as much.
  const run: Run = {
    startedAt: builder.startT,
    endedAt: builder.endT,
    ...label,
    ...figures,
    descentCount: totals.descentCount,
    noScoreReason: figures.score === null ? unscored : null,
    workOn: totals.card.workOn(),
    fallCount: falls.length,
  };
  return { run, segments, points, turns, falls };
}
