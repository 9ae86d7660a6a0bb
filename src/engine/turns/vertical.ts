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
    const share = seconds / this.memoryS;
    this.once.rotate(halfTurn).approach(accel, Math.min(1, Math.max(share, warmUp)));
    this.twice.rotate(halfTurn).approach(this.once, Math.min(1, Math.max(share, 3 * warmUp)));
    this.up.setDirection(this.twice);
  }
}
