import type { MeasuredTurn } from '~/engine/turns/measure';
import { type Run, SUBSCORES, type Subscores } from '~/model/run';
import { Habits } from './habits';
import { along, type Marks, type Scale } from './marks';
import { Means } from './means';

const WEIGHTS = { edgeControl: 25, turnQuality: 25, rhythm: 20, balance: 15, speedControl: 15 };
/** The weaker side's edge angle over the stronger side's. */
const EVENNESS: Scale = [0.5, 0.95];
/** The rest of balance is quietness. */
const EVENNESS_SHARE = 0.7;

const points = (mark: number | null) => (mark === null ? null : Math.round(100 * mark));

/** The weighted mean of the subscores that could be measured. */
function total(subscores: Subscores): number {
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

type Result = Pick<Run, 'score' | 'subscores' | 'workOn'>;

/** Adds turns up to a run's score. Its size does not grow with the run. */
export class ScoreCard {
  private marks = new Means<keyof Marks>();
  private habits = new Habits();
  private known: { indoor: boolean; result: Result } | null = null;

  add(measured: MeasuredTurn): void {
    this.known = null;
    this.marks.add(measured.marks);
    this.habits.add(measured);
  }

  clone(): ScoreCard {
    const copy = new ScoreCard();
    copy.marks = this.marks.clone();
    copy.habits = this.habits.clone();
    copy.known = this.known;
    return copy;
  }

  /** The live screen asks every second, and most seconds bring no turn. */
  result(indoor: boolean): Result {
    if (this.known?.indoor !== indoor) this.known = { indoor, result: this.addUp(indoor) };
    return this.known.result;
  }

  private addUp(indoor: boolean): Result {
    const { marks } = this;
    const quietness = marks.of('quietness');
    if (quietness === null) return { score: null, subscores: null, workOn: [] };
    const subscores = {
      edgeControl: points(marks.of('edgeControl')),
      turnQuality: points(marks.of('turnQuality')),
      rhythm: indoor ? null : points(marks.of('rhythm')),
      balance: indoor ? null : points(this.balance(quietness)),
      speedControl: indoor ? null : points(marks.of('speedControl')),
    };
    return { score: total(subscores), subscores, workOn: this.habits.faults(indoor) };
  }

  private balance(quietness: number): number | null {
    const ratio = this.habits.leftOverRight();
    if (ratio === null) return null;
    const evenness = along(Math.min(ratio, 1 / ratio), EVENNESS);
    return EVENNESS_SHARE * evenness + (1 - EVENNESS_SHARE) * quietness;
  }
}
