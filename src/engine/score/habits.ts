import type { MeasuredTurn } from '~/model/run';
import { type Fault, FAULT_NAMES, FAULTS, isWeakSide, leadOver } from './faults';
import { Means } from './means';
import { type Sign, SIGN_UNITS, SignReader, type Signs } from './signs';

/** What a series of turns shows of one fault. */
export interface Showing {
  value: number;
  /** The standard error of `value`. */
  error: number;
  /** Each side's mean edge angle, for a weak side. */
  sides: { left: number; right: number } | null;
}

/** Standard errors beyond the mark from which a fault is evident: chance gives that once in 40. */
export const EVIDENT = 2;
/** Fewer turns, of each side for a weak one, say nothing of their own spread. */
const FEWEST_TURNS = 4;
/** Short turns stay near the fall line by design. */
const SHORT_TURN_S = 1.6;
/** Indoors there is neither a speed nor a rhythm subscore. */
const OUTDOORS_ONLY: readonly Sign[] = ['gain', 'late'];

const SIGNS = Object.keys(SIGN_UNITS) as Sign[];
const [LEFT, RIGHT] = [SIGNS.length, SIGNS.length + 1];

/** What a series of turns shows a skier to do wrong, and how surely. */
export class Habits {
  private readonly reader = new SignReader();
  private readonly means: Means;

  /** `sums` is plain data: those of `Means` for each sign, and then for each side's edge. */
  constructor(readonly sums = Means.of(RIGHT + 1).sums) {
    this.means = new Means(sums);
  }

  static of(turns: readonly MeasuredTurn[]): Habits {
    const habits = new Habits();
    for (const turn of turns) habits.add(turn);
    return habits;
  }

  /** `signs` are for a turn that has been read as part of a longer series. */
  add(turn: MeasuredTurn, signs: Signs = this.reader.read(turn)): void {
    const { means } = this;
    for (let i = 0; i < SIGNS.length; i++) {
      const sign = SIGNS[i]!;
      if (sign !== 'arc' || signs.turnTime! > SHORT_TURN_S) means.add(i, signs[sign]);
    }
    means.add(turn.side === 'left' ? LEFT : RIGHT, turn.edgeAngleDeg);
  }

  /** The habits of both series of turns together. */
  plus(other: Habits): Habits {
    return new Habits(this.means.plus(other.means).sums);
  }

  /** Each side's mean edge angle; `null` with fewer turns than `fewest` to either. */
  sides(fewest: number): Showing['sides'] {
    const left = this.means.mean(LEFT, fewest);
    const right = this.means.mean(RIGHT, fewest);
    return left === null || right === null ? null : { left, right };
  }

  /** `null` when these turns cannot tell. */
  showing(fault: Fault): Showing | null {
    if (!isWeakSide(fault)) return this.shown(SIGNS.indexOf(FAULTS[fault].sign));
    const sides = this.sides(FEWEST_TURNS);
    if (!sides) return null;
    return {
      value: (fault === 'weakLeft' ? 1 : -1) * (sides.right - sides.left),
      error: Math.hypot(this.means.error(LEFT), this.means.error(RIGHT)),
      sides,
    };
  }

  /** Those that are past their mark, and short of their target by more than the noise. Worst first. */
  faults(indoor: boolean, errors = EVIDENT): Fault[] {
    const found: { fault: Fault; steps: number }[] = [];
    for (let i = 0; i < FAULT_NAMES.length; i++) {
      const fault = FAULT_NAMES[i]!;
      const { sign, named, target } = FAULTS[fault];
      const shown = !(indoor && OUTDOORS_ONLY.includes(sign)) && this.showing(fault);
      if (!shown || leadOver(fault, shown.value, named) > 0) continue;
      const shortBy = -leadOver(fault, shown.value, target) - errors * shown.error;
      if (shortBy > 0) found.push({ fault, steps: shortBy / Math.abs(target - named) });
    }
    return found.sort((a, b) => b.steps - a.steps).map(({ fault }) => fault);
  }

  private shown(index: number): Showing | null {
    const value = this.means.mean(index, FEWEST_TURNS);
    return value === null ? null : { value, error: this.means.error(index), sides: null };
  }
}
