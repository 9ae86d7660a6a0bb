import type { TrackPoint } from '~/model/run';
import { Height } from './height';

/** The filtered pressure reaches the foot of a descent this many points after the skier. */
const LAG_POINTS = 2;

/** The height skied. A descent begins and ends only with a change beyond the noise. */
export class Vertical {
  m = 0;
  private height = new Height();
  /** The lowest height of the descent under way, or else the highest since the last one. */
  private extremeM: number | null = null;
  private descending = false;
  private idlePoints = Infinity;

  /** `skied` says whether the way to the point was skied. */
  add(p: TrackPoint, skied: boolean): void {
    const { height } = this;
    if (!height.add(p)) return;
    if (p.phase === 'lift' || this.extremeM === null) {
      this.extremeM = height.m;
      this.descending = false;
      return;
    }
    this.idlePoints = skied ? 0 : this.idlePoints + 1;
    if (this.idlePoints > (height.fromBarometer ? LAG_POINTS : 0)) return;
    const dropM = this.extremeM - height.m;
    const reversalM = this.descending ? -dropM : dropM;
    if (reversalM > 0) {
      if (reversalM < height.noiseM) return;
      this.descending = !this.descending;
    }
    if (this.descending) this.m += dropM;
    this.extremeM = height.m;
  }

  clone(): Vertical {
    return Object.assign(new Vertical(), this, { height: this.height.clone() });
  }
}
