import type { MeasuredTurn } from '~/model/run';
import { type Fault, FAULT_NAMES, FAULTS, isWeakSide, leadOver } from './faults';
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

  /** `sums` is plain data: a count, a sum and a sum of squares for each sign, and then each side's edge. */
  constructor(readonly sums: number[] = new Array<number>(3 * (RIGHT + 1)).fill(0)) {}

  static of(turns: readonly MeasuredTurn[]): Habits {
    const habits = new Habits();
    for (const turn of turns) habits.add(turn);
    return habits;
  }

  /** `signs` are for a turn that has been read as part of a longer series. */
  add(turn: MeasuredTurn, signs: Signs = this.reader.read(turn)): void {
    for (let i = 0; i < SIGNS.length; i++) {
      const sign = SIGNS[i]!;
      const value = signs[sign];
      if (value !== null && (sign !== 'arc' || signs.turnTime! > SHORT_TURN_S))
        this.count(i, value);
    }
    this.count(turn.side === 'left' ? LEFT : RIGHT, turn.edgeAngleDeg);
  }

  /** The habits of both series of turns together. */
  plus(other: Habits): Habits {
    const sums = this.sums.slice();
    for (let i = 0; i < sums.length; i++) sums[i]! += other.sums[i]!;
    return new Habits(sums);
  }

  /** `null` when these turns cannot tell. */
  showing(fault: Fault): Showing | null {
    if (!isWeakSide(fault)) return this.mean(SIGNS.indexOf(FAULTS[fault].sign));
    const [left, right] = [this.mean(LEFT), this.mean(RIGHT)];
    if (!left || !right) return null;
    return {
      value: (fault === 'weakLeft' ? 1 : -1) * (right.value - left.value),
      error: Math.hypot(left.error, right.error),
      sides: { left: left.value, right: right.value },
    };
  }

  /** Those that are past their mark, and short of their target by more than the noise. Worst first. */
  faults(indoor: boolean, errors = EVIDENT): Fault[] {
    const found: { fault: Fault; steps: number }[] = [];
    for (const fault of FAULT_NAMES) {
      const { sign, named, target } = FAULTS[fault];
      const shown = !(indoor && OUTDOORS_ONLY.includes(sign)) && this.showing(fault);
      if (!shown || leadOver(fault, shown.value, named) > 0) continue;
      const shortBy = -leadOver(fault, shown.value, target) - errors * shown.error;
      if (shortBy > 0) found.push({ fault, steps: shortBy / Math.abs(target - named) });
    }
    return found.sort((a, b) => b.steps - a.steps).map(({ fault }) => fault);
  }

  private count(index: number, value: number): void {
    const { sums } = this;
    sums[3 * index]!++;
    sums[3 * index + 1]! += value;
    sums[3 * index + 2]! += value * value;
  }

  private mean(index: number): Showing | null {
    const count = this.sums[3 * index]!;
    if (count < FEWEST_TURNS) return null;
    const value = this.sums[3 * index + 1]! / count;
    const variance = Math.max(0, this.sums[3 * index + 2]! - count * value * value) / (count - 1);
    return { value, error: Math.sqrt(variance / count), sides: null };
  }
}
