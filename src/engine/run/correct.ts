// A corrected run is always made from its original and all its corrections, so each can be undone.
// Segments join by the segmenter's rule. One whose ends and kind stay keeps its figures, and any other
// is measured again. Turns go with their time, and a recording has none from outside its descents.
// The score stays when all turns do. Every fall stays, also outside a trimmed run.
import { ScoreCard } from '~/engine/score/scoreCard';
import { atOnce, type Steps } from '~/engine/steps';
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
  type TrackPoint,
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
function* rescored(run: Run, stretches: readonly Stretch[]): Steps<Partial<Run>> {
  const indoor = run.mode === 'indoor';
  const turned = stretches.filter(({ turns }) => turns.length > 0);
  let card = new ScoreCard(indoor);
  for (const { turns } of turned) {
    card = card.plus(cardOf(turns, indoor));
    yield 1;
  }
  const noScoreReason = run.noScoreReason ?? (turned.length > 0 ? null : 'noTurns');
  return { ...card.scoring(), workOn: card.workOn(), noScoreReason };
}

function* applied(original: RunRecord, corrections: Correction[]): Steps<RunRecord> {
  if (corrections.length === 0) return original;
  const { parts, halts } = correctParts(original.segments, corrections);
  const remeasurer = new Remeasurer(original, halts);
  const stretches: Stretch[] = [];
  for (const part of parts) stretches.push(yield* remeasurer.stretchOf(part));
  // Many times quicker than `flatMap`.
  const points = ([] as TrackPoint[]).concat(...stretches.map(stretch => stretch.points));
  const turns = ([] as Turn[]).concat(...stretches.map(stretch => stretch.turns));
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
    ...(!sameTurns && (yield* rescored(original.run, stretches))),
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

function corrected(record: RunRecord, change: (made: Correction[]) => Correction[]) {
  if (record.holes) throw new CorrectionError('damaged');
  return applied(originalOf(record), change(record.corrected?.corrections ?? []));
}

/** Throws `CorrectionError`, as do the others. */
export function* correcting(record: RunRecord, correction: Correction): Steps<RunRecord> {
  const [startT, endT] = [Math.round(correction.startT), Math.round(correction.endT)];
  return yield* corrected(record, made => [...made, { ...correction, startT, endT }]);
}

/** Takes back the last correction. */
export function* undoing(record: RunRecord): Steps<RunRecord> {
  if (!record.corrected) throw new CorrectionError('nothingToUndo');
  return yield* corrected(record, made => made.slice(0, -1));
}

export const withCorrection = (record: RunRecord, correction: Correction) =>
  atOnce(correcting(record, correction));
