import { SECOND_MS } from '~/util/time';

/** The feed reads its clock several times a second, so after this long it was not running. */
const SUSPENDED_MS = 2 * SECOND_MS;
/** Two clocks read one after the other differ a little; this much means that one was set. */
const SET_MS = SECOND_MS / 2;

/** Epoch milliseconds that start at the wall clock, and ignore it being set afterwards. */
export class FeedClock {
  private wall = Date.now();
  private steady = performance.now();
  private t = this.wall;
  private aheadOfWallMs = 0;

  now(): number {
    const wall = Date.now();
    const steady = performance.now();
    const steadyMs = steady - this.steady;
    // The steady clock stops while the phone sleeps, so only the wall clock knows a pause's length.
    this.t += steadyMs > SUSPENDED_MS ? Math.max(steadyMs, wall - this.wall) : steadyMs;
    this.wall = wall;
    this.steady = steady;
    const now = Math.round(this.t);
    if (Math.abs(now - wall - this.aheadOfWallMs) > SET_MS) this.aheadOfWallMs = now - wall;
    return now;
  }

  /** A wall clock time, such as a fix's, on this clock as it was last read. */
  fromWall(t: number): number {
    return Math.round(t) + this.aheadOfWallMs;
  }
}
