import type { TrackPoint } from '~/model/run';
import { GAP_MS } from './limits';

/** Height in the standard atmosphere, where a hPa is 8.3 m at sea level and 11.3 m at 3,000 m. */
function pressureHeightM(hPa: number): number {
  return 44330.8 * (1 - (hPa / 1013.25) ** 0.190263);
}

/** A change in height below this is noise, by its source. */
const NOISE_M = { barometer: 3, satellites: 15 };
/** Heights that scatter need a wider margin: this many times their mean scatter. */
const SCATTER = { factor: 12, meanOfPoints: 20 };

/** One height from points: by pressure where there is any, else by altitude, with spikes cut. */
export class Height {
  /** Only its changes mean anything. */
  m = 0;
  fromBarometer = false;
  noiseM = NOISE_M.satellites;
  private t = -Infinity;
  private offsetM = 0;
  private older = 0;
  private old = 0;
  private scatterM = 0;

  /** False when the point says nothing of the height. */
  add(p: TrackPoint): boolean {
    const { pressureHpa } = p;
    const fromBarometer = pressureHpa !== null;
    const raw = fromBarometer ? pressureHeightM(pressureHpa) : p.speedMs === null ? null : p.altM;
    if (raw === null) return false;

    // The two sources can be 100 m apart, which is no climb.
    if (fromBarometer !== this.fromBarometer && this.t > -Infinity) this.offsetM = this.old - raw;
    const now = raw + this.offsetM;
    if (p.t - this.t > GAP_MS) this.older = this.old = now;
    const { older, old } = this;
    const low = older < old ? older : old;
    const high = older < old ? old : older;
    const median = now < low ? low : now > high ? high : now;

    const offM = old > median ? old - median : median - old;
    this.scatterM += (offM - this.scatterM) / SCATTER.meanOfPoints;
    const floorM = fromBarometer ? NOISE_M.barometer : NOISE_M.satellites;
    this.noiseM = floorM + SCATTER.factor * this.scatterM;
    this.m = median;
    this.fromBarometer = fromBarometer;
    this.t = p.t;
    this.older = old;
    this.old = now;
    return true;
  }

  clone(): Height {
    return Object.assign(new Height(), this);
  }
}
