import { SERIES_TURNS } from '~/engine/segments/verdicts';
import type { TurnShape } from './shape';

/** The longest traverse between turns of one series. */
const LINK_MS = 6000;

/**
 * Holds back turns that only look like skiing until they prove to be a series. Those left alone are
 * passed on as not on skis, for the track to vouch for or not.
 */
export class Series {
  private readonly held: TurnShape[] = [];
  private proven = false;
  private lastEndT = -Infinity;

  constructor(private readonly onTurn: (shape: TurnShape) => void) {}

  add(shape: TurnShape): void {
    this.tick(shape.startT);
    this.lastEndT = shape.endT;
    this.held.push(shape);
    this.proven ||= shape.beyondDoubt || (shape.onSkis && this.held.length >= SERIES_TURNS);
    if (this.proven || !shape.onSkis) this.release();
  }

  /** No turn that is still to come began before `t`. */
  tick(t: number): void {
    if (t - this.lastEndT > LINK_MS) this.end();
  }

  end(): void {
    this.release();
    this.proven = false;
  }

  private release(): void {
    while (this.held.length > 0) {
      const shape = this.held.shift()!;
      this.onTurn(this.proven ? shape : { ...shape, onSkis: false });
    }
  }
}
