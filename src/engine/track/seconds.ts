import { byTime, countUntil } from '~/util/byTime';
import { DECIMALS } from '~/model/run';
import { round } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { FIX_GAP_MS } from './limits';

interface Second {
  t: number;
  hPa: number | null;
}

/**
 * The recent seconds of a recording with the pressure at each. They do not depend on when fixes
 * arrive, so a late fix finds what it would have found on time.
 */
export class Seconds {
  private readonly list: Second[] = [];
  private nextT: number;
  private hPa = 0;
  private baroT = -Infinity;

  constructor(private readonly startT: number) {
    this.nextT = startT;
  }

  baro(t: number, hPa: number): void {
    this.passUntil(t);
    this.baroT = t;
    this.hPa = hPa;
  }

  /** Lists the seconds before `t`. Those that the app slept through are left out. */
  passUntil(t: number): void {
    if (t - this.nextT > FIX_GAP_MS) this.nextT = this.lastBefore(t);
    for (; this.nextT < t; this.nextT += SECOND_MS) {
      this.list.push({ t: this.nextT, hPa: this.currentHpa(this.nextT) });
    }
  }

  /** The pressure at the last second before `t`. */
  pressureBefore(t: number): number | null {
    if (t > this.nextT) return this.currentHpa(this.lastBefore(t));
    return this.list[countUntil(this.list, t - 1) - 1]?.hPa ?? null;
  }

  between(fromT: number, toT: number): Second[] {
    return this.list.slice(byTime.left(this.list, fromT), byTime.right(this.list, toT));
  }

  forgetBefore(t: number): void {
    this.list.splice(0, byTime.left(this.list, t));
  }

  private lastBefore(t: number): number {
    return this.startT + (Math.ceil((t - this.startT) / SECOND_MS) - 1) * SECOND_MS;
  }

  private currentHpa(t: number): number | null {
    return t - this.baroT > FIX_GAP_MS ? null : round(this.hPa, DECIMALS.pressureHpa);
  }
}
