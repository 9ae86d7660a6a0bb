// A corrected run is always made from its original and all its corrections, so each can be undone.
import { ScoreCard } from '~/engine/score/scoreCard';
import {
  type Correction,
  type Figures,
  isDescent,
  isKept,
  type MeasuredTurn,
  originalOf,
  type Run,
  type RunRecord,
  type Scoring,
  type Turn,
} from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { CorrectionError, correctParts } from './correctParts';
import { Remeasurer, type Stretch } from './correctSegments';
import { sumOf, NO_FIGURES } from './sums';

const scoringOf = ({ score, subscores, scoreVersion, style }: Scoring): Scoring => ({
  score,
  subscores,
  scoreVersion,
  style,
});

function cardOf(turns: readonly Turn[], indoor: boolean): ScoreCard {
  const card = new ScoreCard(indoor);
  for (const turn of turns) if (turn.measures) card.add(turn as MeasuredTurn);
  return card;
}

/** What changes in a run's score when its turns have. Those of release 1.0 cannot give one. */
function rescored(run: Run, stretches: readonly Stretch[]): Partial<Run> {
  const indoor = run.mode === 'indoor';
  const card = stretches.reduce(
    (all, { turns }) => (turns.length > 0 ? all.plus(cardOf(turns, indoor)) : all),
    new ScoreCard(indoor),
  );
  const turned = stretches.some(({ turns }) => turns.length > 0);
  const noScoreReason = run.noScoreReason ?? (turned ? null : 'noTurns');
  return { ...card.scoring(), workOn: card.workOn(), noScoreReason };
}

function applied(original: RunRecord, corrections: Correction[]): RunRecord {
  if (corrections.length === 0) return original;
  const { parts, halts } = correctParts(original.segments, corrections);
  const remeasurer = new Remeasurer(original, halts);
  const stretches = parts.map(part => remeasurer.stretchOf(part));
  const points = stretches.flatMap(stretch => stretch.points);
  const turns = stretches.flatMap(stretch => stretch.turns);
  const sameTurns =
    turns.length === original.turns.length && turns.every((turn, i) => turn === original.turns[i]);
  const segments = stretches.map(({ segment, turns: own }) =>
    // A descent with all of the run's turns has its score, also where that cannot be worked out again.
    isDescent(segment) && segment.score === null && sameTurns && own.length === turns.length
      ? { ...segment, ...scoringOf(original.run) }
      : segment,
  );

  const descents = segments.filter(isDescent);
  const [startedAt, endedAt] = [parts[0]!.startT, parts.at(-1)!.endT];
  const none = { ...NO_FIGURES, measured: original.run.measured };
  const run: Run = {
    ...original.run,
    ...descents.reduce<Figures>(sumOf, none),
    ...(!sameTurns && rescored(original.run, stretches)),
    startedAt,
    endedAt,
    descentCount: descents.length,
    sensorGapS: Math.min(original.run.sensorGapS, (endedAt - startedAt) / SECOND_MS),
  };
  const emptied = points.length + turns.length === 0 && original.points.length > 0;
  if (emptied || !isKept(run)) throw new CorrectionError('nothingLeft');
  const { falls } = original;
  return { run, segments, points, turns, falls, corrected: { original, corrections } };
}

function corrected(record: RunRecord, change: (made: Correction[]) => Correction[]): RunRecord {
  if (record.holes) throw new CorrectionError('damaged');
  return applied(originalOf(record), change(record.corrected?.corrections ?? []));
}

/** Throws `CorrectionError`. */
export function withCorrection(record: RunRecord, correction: Correction): RunRecord {
  const [startT, endT] = [Math.round(correction.startT), Math.round(correction.endT)];
  return corrected(record, made => [...made, { ...correction, startT, endT }]);
}

/** Likewise. */
export function withoutLastCorrection(record: RunRecord): RunRecord {
  if (!record.corrected) throw new CorrectionError('nothingToUndo');
  return corrected(record, made => made.slice(0, -1));
}
