import { SECOND_MS } from '~/util/time';
import type { Spot } from './fixChain';
import { MOVING_MPS } from './limits';

/** A receiver at rest does not report this much. */
export const CLEARLY_MOVING_MPS = 2;
/** Jitter stays within twice the claimed accuracy, and no claim makes that less than 15 m. */
const JITTER = { perAccuracy: 2, minM: 15 };
/** The centre of the jitter follows the positions this slowly. */
const CENTRE_MS = 40 * SECOND_MS;
/** A slow turn dips under the moving speed for a reading or two without being a stop. */
const READINGS_TO_STAND = 3;

/** Tells standing in jitter from moving: a skier who stands must be seen to leave the spot. */
export class Standstill {
  standing = true;
  /** How far from the spot the skier was last seen. */
  awayM = 0;
  /** How many fixes in a row have shown the skier leaving. */
  departures = 0;
  private slowFixes = 0;
  private x = 0;
  private y = 0;
  private t = -Infinity;

  private standAt(spot: Spot): void {
    this.standing = true;
    this.departures = 0;
    this.awayM = 0;
    this.x = spot.x;
    this.y = spot.y;
    this.t = spot.t;
  }

  /** A jump well beyond the jitter moves the spot, so that it does not pass for setting off. */
  jumpTo(spot: Spot): void {
    const far = Math.hypot(spot.x - this.x, spot.y - this.y) > 2 * JITTER.minM;
    if (far || this.t === -Infinity) this.standAt(spot);
    this.departures = 0;
  }

  /** `measured` says that the speed is the receiver's own, and not derived from the jitter. */
  add(spot: Spot, speedMs: number, measured: boolean, accuracyM: number | null): void {
    const slow = speedMs <= MOVING_MPS;
    this.slowFixes = slow ? this.slowFixes + 1 : 0;
    if (!this.standing) {
      if (this.slowFixes >= (measured ? READINGS_TO_STAND : 1)) this.standAt(spot);
      return;
    }
    const x = spot.x - this.x;
    const y = spot.y - this.y;
    const share = (spot.t - this.t) / (spot.t - this.t + CENTRE_MS);
    this.x += share * x;
    this.y += share * y;
    this.t = spot.t;
    const awayM = Math.sqrt(x * x + y * y);
    const outside = awayM > JITTER.minM && awayM > JITTER.perAccuracy * (accuracyM ?? 0);
    const receding = outside && awayM > this.awayM;
    const leaving = !slow && (receding || (measured && speedMs > CLEARLY_MOVING_MPS));
    this.awayM = awayM;
    this.departures = leaving ? this.departures + 1 : 0;
  }

  clone(): Standstill {
    return Object.assign(new Standstill(), this);
  }
}
