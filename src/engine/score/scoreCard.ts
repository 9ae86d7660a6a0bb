import { type MeasuredTurn, type Scoring, SUBSCORES, type Subscores } from '~/model/run';
import { Habits } from './habits';
import { along, type Marks, markTurn, type Scale } from './marks';
import { Means } from './means';
import { Sides } from './sides';
import { StyleCount } from './style';

/** Goes up whenever the same turns would get another score. */
const SCORE_VERSION = 2;

const WEIGHTS = { edgeControl: 25, turnQuality: 25, rhythm: 20, balance: 15, speedControl: 15 };
/** The weaker side's edge angle over the stronger side's. */
const EVENNESS: Scale = [0.7, 0.96];
/** The rest of balance is quietness. */
const EVENNESS_SHARE = 0.7;

const points = (mark: number | null) => (mark === null ? null : Math.round(100 * mark));

/** The weighted mean of the subscores that could be measured. */
export function total(subscores: Subscores): number {
  let sum = 0;
  let weights = 0;
  for (const name of SUBSCORES) {
    const subscore = subscores[name];
    if (subscore === null) continue;
    sum += WEIGHTS[name] * subscore;
    weights += WEIGHTS[name];
  }
  return Math.round(sum / weights);
}

export const UNSCORED: Scoring = { score: null, subscores: null, scoreVersion: null, style: null };

/** Adds turns up to a score. Its size does not grow with their number. */
export class ScoreCard {
  private marks = new Means<keyof Marks>();
  private sides = new Sides();
  private styles = new StyleCount();
  private habits = new Habits();

  constructor(private readonly indoor: boolean) {}

  add(turn: MeasuredTurn): void {
    this.marks.add(markTurn(turn));
    this.sides.add(turn);
    this.styles.add(turn);
    this.habits.add(turn);
  }

  /** The card of both series of turns together. */
  plus(other: ScoreCard): ScoreCard {
    const both = new ScoreCard(this.indoor);
    both.marks = this.marks.plus(other.marks);
    both.sides = this.sides.plus(other.sides);
    both.styles = this.styles.plus(other.styles);
    both.habits = this.habits.plus(other.habits);
    return both;
  }

  /** Worst first. */
  workOn(): string[] {
    return this.habits.faults(this.indoor);
  }

  scoring(): Scoring {
    const { marks, indoor } = this;
    const quietness = marks.of('quietness');
    if (quietness === null) return UNSCORED;
    const subscores = {
      edgeControl: points(marks.of('edgeControl')),
      turnQuality: points(marks.of('turnQuality')),
      rhythm: indoor ? null : points(marks.of('rhythm')),
      balance: indoor ? null : points(this.balance(quietness)),
      speedControl: indoor ? null : points(marks.of('speedControl')),
    };
    return {
      score: total(subscores),
      subscores,
      scoreVersion: SCORE_VERSION,
      style: this.styles.commonest(),
    };
  }

  private balance(quietness: number): number | null {
    const ratio = this.sides.evenness();
    if (ratio === null) return null;
    const evenness = along(ratio, EVENNESS);
    return EVENNESS_SHARE * evenness + (1 - EVENNESS_SHARE) * quietness;
  }
}
