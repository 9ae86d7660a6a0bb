import type { Side } from '~/model/run';
import { RAD_PER_DEG } from '~/util/math';

export interface TurnShape {
  side: Side;
  startT: number;
  endT: number;
  sweptDeg: number;
}

const MIN_TURN_MS = 600;
const MIN_SWEEP_DEG = 12;
const SILENCE_MS = 2000;

/** Finds turns as changes of sign of the yaw rate about the mean acceleration. */
export class TurnFinder {
  private x = 0;
  private y = 0;
  private z = 1;
  private open: TurnShape | null = null;

  constructor(private readonly onTurn: (shape: TurnShape) => void) {}

  accel(_t: number, x: number, y: number, z: number): void {
    this.x += (x - this.x) / 50;
    this.y += (y - this.y) / 50;
    this.z += (z - this.z) / 50;
  }

  gyro(t: number, x: number, y: number, z: number): void {
    const yaw = (x * this.x + y * this.y + z * this.z) / Math.hypot(this.x, this.y, this.z);
    const side = yaw > 0 ? 'left' : 'right';
    if (this.open?.side !== side) this.finish();
    this.open ??= { side, startT: t, endT: t, sweptDeg: 0 };
    this.open.sweptDeg += (Math.abs(yaw) * (t - this.open.endT)) / 1000 / RAD_PER_DEG;
    this.open.endT = t;
  }

  tick(now: number): void {
    if (this.open && now - this.open.endT > SILENCE_MS) this.finish();
  }

  finish(): void {
    const turn = this.open;
    this.open = null;
    if (turn && turn.endT - turn.startT >= MIN_TURN_MS && turn.sweptDeg >= MIN_SWEEP_DEG) {
      this.onTurn(turn);
    }
  }
}
