import { ScoreCard, UNSCORED } from '~/engine/score/scoreCard';
import type { Descent, Figures, MeasuredTurn, Scoring, Turn } from '~/model/run';
import type { Odometer } from './odometer';
import { NO_FIGURES, sumOf, withSums } from './sums';

/** A run's descents so far. */
export interface Totals {
  figures: Figures;
  card: ScoreCard;
  scoring: Scoring;
  descentCount: number;
  last: Descent | null;
}

export function noTotals(indoor: boolean): Totals {
  return {
    figures: NO_FIGURES,
    card: new ScoreCard(indoor),
    scoring: UNSCORED,
    descentCount: 0,
    last: null,
  };
}

/** Adds up one descent, and the run up to its end. */
export class DescentTally {
  turnCount = 0;
  private readonly card: ScoreCard;
  /** `null` after a turn: most seconds bring none, and scoring costs more than all the rest. */
  private scored: { own: Scoring; card: ScoreCard; run: Scoring } | null = null;

  constructor(
    public odometer: Odometer,
    private readonly before: Totals,
    indoor: boolean,
  ) {
    this.card = new ScoreCard(indoor);
  }

  addTurn(turn: Turn): void {
    this.turnCount++;
    if (!turn.measures) return;
    this.card.add(turn as MeasuredTurn);
    this.scored = null;
  }

  totals(startT: number, endT: number, measuresTurns: boolean): Totals {
    const { before } = this;
    const figures = this.odometer.figures(this.turnCount, measuresTurns);
    if (!this.scored) {
      const card = before.card.plus(this.card);
      this.scored = { own: this.card.scoring(), card, run: card.scoring() };
    }
    const { own, card, run } = this.scored;
    return {
      figures: sumOf(before.figures, figures),
      card,
      scoring: run,
      descentCount: before.descentCount + 1,
      last: withSums({ kind: 'descent' as const, startT, endT }, figures, own),
    };
  }
}
