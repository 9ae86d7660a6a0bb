import { bisector } from 'd3-array';

interface Gap {
  fromT: number;
  toT: number;
  /** The length of all earlier gaps. */
  earlierMs: number;
}

const byStart = bisector((gap: Gap) => gap.fromT);

/** When a stream delivered and when it was silent. */
export class Coverage {
  firstT = Infinity;
  lastT: number;
  private readonly gaps: Gap[] = [];
  private gapsMs = 0;

  constructor(
    startT: number,
    /** A longer silence is a gap. */
    private readonly maxPauseMs: number,
  ) {
    this.lastT = startT;
  }

  add(t: number): void {
    if (t < this.firstT) this.firstT = t;
    if (t <= this.lastT) return;
    if (t - this.lastT > this.maxPauseMs) {
      this.gaps.push({ fromT: this.lastT, toT: t, earlierMs: this.gapsMs });
      this.gapsMs += t - this.lastT;
    }
    this.lastT = t;
  }

  /** The stream has delivered without a pause up to `t`. */
  reach(t: number): void {
    if (t <= this.lastT) return;
    if (this.firstT === Infinity) this.firstT = this.lastT;
    this.lastT = t;
  }

  /** Time in gaps, with a silence that still lasts at `toT`. */
  missingMs(fromT: number, toT: number): number {
    const silenceMs = toT - this.lastT > this.maxPauseMs ? toT - Math.max(fromT, this.lastT) : 0;
    return this.missingBefore(toT) - this.missingBefore(fromT) + silenceMs;
  }

  /** Time from the first sample to the last, less the gaps. */
  coveredMs(fromT: number, toT: number): number {
    const [from, to] = [Math.max(fromT, this.firstT), Math.min(toT, this.lastT)];
    return to > from ? to - from - this.missingMs(from, to) : 0;
  }

  private missingBefore(t: number): number {
    const gap = this.gaps[byStart.left(this.gaps, t) - 1];
    return gap ? gap.earlierMs + Math.min(t, gap.toT) - gap.fromT : 0;
  }
}
