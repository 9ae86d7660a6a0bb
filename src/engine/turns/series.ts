import type { TurnShape } from './shape';

/** Someone on foot also swings round now and then, but seldom this many times running. */
const LEAST_LINKED = 3;
/** Gentle turns that only the track can vouch for must still reach the screen. */
const MOST_HELD = 6;
/** The longest traverse between turns of one series. */
const LINK_MS = 6000;
/** By then even a slow snowplough's next turn has ended. */
const PATIENCE_MS = 15_000;

/**
 * Holds back turns that only look like skiing until they prove to be a series. Those left alone are
 * passed on as not on skis, for the track to vouch for or not.
 */
export class Series {
  private held: TurnShape[] = [];
  /** How many turns running have looked like skiing. */
  private linked = 0;
  private proven = false;
  private lastEndT = -Infinity;

  constructor(private readonly onTurn: (shape: TurnShape) => void) {}

  add(shape: TurnShape): void {
    if (shape.startT - this.lastEndT > LINK_MS) this.end();
    this.lastEndT = shape.endT;
    this.held.push(shape);
    this.linked = shape.onSkis ? this.linked + 1 : 0;
    this.proven ||= shape.beyondDoubt || this.linked >= LEAST_LINKED;
    if (this.proven || this.held.length >= MOST_HELD) this.release();
  }

  tick(now: number): void {
    if (this.held.length > 0 && now - this.lastEndT > PATIENCE_MS) this.end();
  }

  end(): void {
    this.release();
    this.linked = 0;
    this.proven = false;
  }

  private release(): void {
    for (const shape of this.held.splice(0)) {
      this.onTurn(this.proven ? shape : { ...shape, onSkis: false });
    }
  }
}
