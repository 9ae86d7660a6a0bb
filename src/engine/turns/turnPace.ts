import { clamp } from '~/util/math';
import type { Moment } from './moment';

/** A swing must amount to steering at this many °/s for the length of a usual turn. */
const LEAST_MEAN_RATE = 10;
const TURN_S = { shortest: 1, atFirst: 1.2, longest: 4.5 };
/** How much each new stretch of steering changes the usual length. */
const NEWEST_SHARE = 0.4;
/** Wobbles come from the snow, which also shakes the load. Without that, any small swing counts. */
const UNSHAKEN = { changeG: 0.015, memoryS: 3, leastSwingDeg: 2 };

/**
 * How far the skier must steer back for it to be a new turn. A wobble in a slow snowplough is
 * larger than a whole short turn, so the bar follows the pace. The pace is read from the steering
 * itself and not from the turns found, or missed turns would keep the bar high.
 */
export class TurnPace {
  private barDeg = LEAST_MEAN_RATE * TURN_S.atFirst;
  private loadG: number | null = null;
  /** The largest change of load from one moment to the next, fading. */
  private shakeG = 0;
  private stretchS = 0;
  private stretchDeg = 0;

  get leastSwingDeg(): number {
    return this.shakeG < UNSHAKEN.changeG ? UNSHAKEN.leastSwingDeg : this.barDeg;
  }

  add({ seconds, steerRate, loadG }: Moment): void {
    const faded = this.shakeG * (1 - seconds / UNSHAKEN.memoryS);
    this.shakeG = Math.max(faded, Math.abs(loadG - (this.loadG ?? loadG)));
    this.loadG = loadG;
    if (steerRate * this.stretchDeg < 0) {
      if (Math.abs(this.stretchDeg) >= LEAST_MEAN_RATE * Math.max(TURN_S.shortest, this.stretchS)) {
        const bar = LEAST_MEAN_RATE * clamp(this.stretchS, TURN_S.shortest, TURN_S.longest);
        this.barDeg += (bar - this.barDeg) * NEWEST_SHARE;
      }
      this.stretchS = this.stretchDeg = 0;
    }
    this.stretchS += seconds;
    this.stretchDeg += steerRate * seconds;
  }
}
