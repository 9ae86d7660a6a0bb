import type { MeasuredTurn } from '~/model/run';

/** One or two odd turns make no weak side. */
const FEWEST_A_SIDE = 3;
/** Below this the skis are flat, and the ratio of two such angles is noise. */
const LEAST_EDGE_DEG = 4;

/** Compares the edge angles of left and right turns. */
export class Sides {
  constructor(
    private lefts = 0,
    private leftDeg = 0,
    private rights = 0,
    private rightDeg = 0,
  ) {}

  add({ side, edgeAngleDeg }: MeasuredTurn): void {
    const deg = Math.max(LEAST_EDGE_DEG, edgeAngleDeg);
    if (side === 'left') {
      this.lefts++;
      this.leftDeg += deg;
    } else {
      this.rights++;
      this.rightDeg += deg;
    }
  }

  plus({ lefts, leftDeg, rights, rightDeg }: Sides): Sides {
    return new Sides(
      this.lefts + lefts,
      this.leftDeg + leftDeg,
      this.rights + rights,
      this.rightDeg + rightDeg,
    );
  }

  /** The weaker side's mean over the stronger side's; `null` without enough turns to each. */
  evenness(): number | null {
    if (this.lefts < FEWEST_A_SIDE || this.rights < FEWEST_A_SIDE) return null;
    const ratio = (this.leftDeg * this.rights) / (this.rightDeg * this.lefts);
    return ratio < 1 ? ratio : 1 / ratio;
  }
}
