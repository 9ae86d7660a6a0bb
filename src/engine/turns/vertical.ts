import { clamp } from '~/util/math';
import { Vector } from '~/util/vector';

/**
 * The vertical, along the phone's axes.
 *
 * The gyroscope carries the estimate from moment to moment. The accelerometer is averaged into it
 * twice over, in that steadied frame, where the forces of left and right turns cancel and gravity
 * remains.
 */
export class Vertical {
  /** Of length 1. */
  readonly up = new Vector();
  private readonly once = new Vector();
  private readonly twice = new Vector();

  /** A longer memory cancels more of the turns' forces, and keeps more of the gyroscope's error. */
  constructor(private readonly memoryS: number) {}

  /** `halfTurn` undoes the phone's rotation in this step; `warmUp` falls from 1 with each step. */
  update(halfTurn: Vector, accel: Vector, seconds: number, warmUp: number): void {
    const share = seconds < this.memoryS ? seconds / this.memoryS : 1;
    const early = 3 * warmUp > share;
    this.once.rotateToward(halfTurn, accel, early ? clamp(warmUp, share, 1) : share);
    this.twice.rotateToward(halfTurn, this.once, early ? clamp(3 * warmUp, share, 1) : share);
    this.up.setDirection(this.twice);
  }
}
