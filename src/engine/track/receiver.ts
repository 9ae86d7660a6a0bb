import type { GpsState, Position } from '~/model/live';
import type { Fix } from '~/model/sample';
import { FIX_GAP_MS, isAccurate } from './limits';
import { CLEARLY_MOVING_MPS } from './standstill';
import { FRESH_MS } from './track';

/** Where the phone last was, and how its receiver is doing. */
export class Receiver {
  /** The newest place known, however poor its accuracy. */
  position: Position | null = null;
  /** The time of the last accurate fix that was clearly on the move. */
  movedT = -Infinity;
  private accurateT = -Infinity;

  add(fix: Fix): void {
    const { t, lat, lon, altM, accuracyM } = fix;
    if (isAccurate(fix) && t > this.accurateT) {
      this.accurateT = t;
      if ((fix.speedMs ?? 0) > CLEARLY_MOVING_MPS) this.movedT = t;
    }
    if (!this.position || t >= this.position.t) {
      this.position = { t, lat, lon, altM, accuracyM: accuracyM || null };
    }
  }

  /** For when the skier goes where no fix follows. */
  forget(): void {
    this.position = null;
    this.accurateT = -Infinity;
  }

  state(now: number): GpsState {
    if (now - this.accurateT <= FRESH_MS) return 'good';
    return this.position && now - this.position.t <= FIX_GAP_MS ? 'weak' : 'searching';
  }
}
