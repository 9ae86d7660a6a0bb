import { type MeasuredTurn, type Scoring, SUBSCORES, type Subscores } from '~/model/run';
import { Habits } from './habits';
import { along, markTurn, type Scale } from './marks';
import { Means } from './means';
import { StyleCount } from './style';

/** Goes up whenever the same turns would get another score. */
const SCORE_VERSION = 2;

const WEIGHTS = { edgeControl: 25, turnQuality: 25, rhythm: 20, balance: 15, speedControl: 15 };
/** The weaker side's edge angle over the stronger side's. */
const EVENNESS: Scale = [0.7, 0.96];
/** The rest of balance is quietness. */
const EVENNESS_SHARE = 0.7;

/** One or two odd turns make no weak side. */
const FEWEST_A_SIDE = 3;
/** Below this the skis are flat, and the ratio of two such angles is noise. */
const LEAST_EDGE_DEG = 4;
/** Where each mark is kept in a card's means. */
const [EDGE_CONTROL, TURN_QUALITY, QUIETNESS, SPEED_CONTROL, RHYTHM] = [0, 1, 2, 3, 4] as const;

const points = (mark: number | null) => (mark === null ? null : Math.round(100 * mark));

/** The weighted mean of the subscores that could be measured. */
export function total(subscores: Subscores): number {
  let sum = 0;
  let weights = 0;
  for (let i = 0; i < SUBSCORES.length; i++) {
    const name = SUBSCORES[i]!;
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
  constructor(
    private readonly indoor: boolean,
    private readonly marks = Means.of(RHYTHM + 1),
    private readonly styles = new StyleCount(),
    private readonly habits = new Habits(),
  ) {}

  add(turn: MeasuredTurn): void {
    const { marks } = this;
    const { edgeControl, turnQuality, quietness, speedControl, rhythm } = markTurn(turn);
    marks.add(EDGE_CONTROL, edgeControl);
    marks.add(TURN_QUALITY, turnQuality);
    marks.add(QUIETNESS, quietness);
    marks.add(SPEED_CONTROL, speedControl);
    marks.add(RHYTHM, rhythm);
    this.styles.add(turn);
    this.habits.add(turn);
  }

  /** The card of both series of turns together. */
  plus(other: ScoreCard): ScoreCard {
    return new ScoreCard(
      this.indoor,
      this.marks.plus(other.marks),
      this.styles.plus(other.styles),
      this.habits.plus(other.habits),
    );
  }

  /** Worst first. */
  workOn(): string[] {
    return this.habits.faults(this.indoor);
  }

  scoring(): Scoring {
    const { marks, indoor } = this;
    const quietness = marks.mean(QUIETNESS);
    if (quietness === null) return UNSCORED;
    const subscores = {
      edgeControl: points(marks.mean(EDGE_CONTROL)),
      turnQuality: points(marks.mean(TURN_QUALITY)),
      rhythm: indoor ? null : points(marks.mean(RHYTHM)),
      balance: indoor ? null : points(this.balance(quietness)),
      speedControl: indoor ? null : points(marks.mean(SPEED_CONTROL)),
    };
    return {
      score: total(subscores),
      subscores,
      scoreVersion: SCORE_VERSION,
      style: this.styles.commonest(),
    };
  }

  private balance(quietness: number): number | null {
    const sides = this.habits.sides(FEWEST_A_SIDE);
    if (!sides) return null;
    const ratio = Math.max(LEAST_EDGE_DEG, sides.left) / Math.max(LEAST_EDGE_DEG, sides.right);
    const evenness = along(ratio < 1 ? ratio : 1 / ratio, EVENNESS);
    return EVENNESS_SHARE * evenness + (1 - EVENNESS_SHARE) * quietness;
  }
}
