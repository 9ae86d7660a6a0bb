import type { MeasuredTurn } from '~/model/run';
import { along, octavesLate, type Scale } from './marks';
import { Means } from './means';

/**
 * The mean of each sign at which an instructor would speak of it, and at which it is severe.
 * The names are the triggers of the coaching tips.
 */
const FAULTS = {
  lowEdge: [18, 0],
  weakLeft: [0.78, 0.4],
  weakRight: [0.78, 0.4],
  lateEdging: [0.59, 0.68],
  unsteadyEdge: [0.25, 1.5],
  skidding: [0.5, -0.5],
  zShaped: [0.52, 0.7],
  unfinished: [40, 15],
  traverses: [0.38, 0.6],
  unevenCadence: [0.35, 0.7],
  noisyBody: [0.11, 0.3],
  runaway: [0.19, 0.3],
  behindBeat: [0.15, 1],
  aheadOfBeat: [-0.15, -1],
} as const satisfies Record<string, Scale>;

export type Fault = keyof typeof FAULTS;
export const FAULT_NAMES = Object.keys(FAULTS) as Fault[];
const OUTDOORS_ONLY: readonly Fault[] = ['runaway', 'behindBeat', 'aheadOfBeat'];

/** As a share of the way from named to severe. */
const CLEAR_MARGIN = 0.12;
/** One or two odd turns are no habit. */
const FEWEST_TURNS = 3;
/** With less lean there is no edge to be late or unsteady on, and no ratio to trust. */
export const EDGED_DEG = 8;
/** Until a skier leans this much, more edge comes before a cleaner carve. */
const CARVABLE_DEG = FAULTS.lowEdge[0];
/** Short turns stay near the fall line by design. */
const SHORT_TURN_S = 1.6;
/** Capped, so that a push-off is no runaway: most turns have to gain speed. */
const MOST_GAIN_MPS2 = FAULTS.runaway[1];
/** Turns further apart are not one rhythm. */
export const LINKED_MS = 1000;

type Sign = Exclude<Fault, 'weakLeft' | 'weakRight'> | 'leftEdge' | 'rightEdge';

/** What a series of turns shows a skier to do wrong. */
export class Habits {
  private signs = new Means<Sign>();
  private last: MeasuredTurn | null = null;

  add(turn: MeasuredTurn): void {
    const { side, edgeAngleDeg: edgeDeg, measures } = turn;
    const { seconds, arcDeg, gainMps2, beats } = measures;
    const before = this.last && turn.startT - this.last.endT < LINKED_MS ? this.last : null;
    const late = beats === null ? null : octavesLate(beats);
    this.signs.add({
      lowEdge: edgeDeg,
      leftEdge: side === 'left' ? edgeDeg : null,
      rightEdge: side === 'right' ? edgeDeg : null,
      lateEdging: edgeDeg >= EDGED_DEG ? measures.centre : null,
      unsteadyEdge: edgeDeg >= CARVABLE_DEG ? measures.waver : null,
      skidding: edgeDeg >= CARVABLE_DEG ? measures.carve : null,
      zShaped: measures.pivot,
      unfinished: seconds > SHORT_TURN_S ? arcDeg : null,
      traverses: measures.straightS / seconds,
      unevenCadence: before && Math.abs(Math.log(seconds / before.measures.seconds)),
      noisyBody: edgeDeg >= EDGED_DEG ? measures.jolt : null,
      runaway: gainMps2 === null ? null : Math.min(gainMps2, MOST_GAIN_MPS2),
      behindBeat: late,
      aheadOfBeat: late,
    });
    this.last = turn;
  }

  /** The mean edge angle of left turns over that of right turns; `null` without enough of each. */
  leftOverRight(): number | null {
    const left = this.signs.of('leftEdge', FEWEST_TURNS);
    const right = this.signs.of('rightEdge', FEWEST_TURNS);
    if (left === null || right === null) return null;
    return Math.max(EDGED_DEG / 2, left) / Math.max(EDGED_DEG / 2, right);
  }

  /** Clearly absent, and not just under the mark at which it would be named. */
  isRidOf(fault: Fault): boolean {
    const sign = this.signOf(fault);
    const [named, severe] = FAULTS[fault];
    return sign !== null && (sign - named) / (severe - named) <= -CLEAR_MARGIN;
  }

  /** Worst first. */
  faults(indoor: boolean): Fault[] {
    return FAULT_NAMES.filter(fault => !(indoor && OUTDOORS_ONLY.includes(fault)))
      .map(fault => ({ fault, severity: this.severity(fault) }))
      .filter(({ severity }) => severity > 0)
      .sort((a, b) => b.severity - a.severity)
      .map(({ fault }) => fault);
  }

  /** The habits of both series of turns together. */
  plus(other: Habits): Habits {
    const both = new Habits();
    both.signs = this.signs.plus(other.signs);
    return both;
  }

  /** From 0 (absent, or these turns cannot tell) to 1 (severe). */
  private severity(fault: Fault): number {
    const sign = this.signOf(fault);
    return sign === null ? 0 : along(sign, FAULTS[fault]);
  }

  private signOf(fault: Fault): number | null {
    if (fault !== 'weakLeft' && fault !== 'weakRight') return this.signs.of(fault, FEWEST_TURNS);
    const ratio = this.leftOverRight();
    return ratio && (fault === 'weakLeft' ? ratio : 1 / ratio);
  }
}
