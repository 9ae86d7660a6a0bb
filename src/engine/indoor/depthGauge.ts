import { SECOND_MS } from '~/util/time';

/** The depth is read this often, whatever the barometer's rate. */
export const READING_MS = SECOND_MS / 2;
/** A door's blip is over within this many readings: 6 s. */
const HOLD = 12;
/** Gaining this much from one hold to the next is a descent under way. */
const SINKING_M = 0.5;

/**
 * How deep and how high the phone has surely been. A change counts once it has held, or at once
 * when it carries on a trend, so a blip is ignored while a descent is followed without delay.
 */
export class DepthGauge {
  /** The depth now, or less where that is in doubt. */
  deepM = 0;
  /** The depth now, or more where that is in doubt. */
  shallowM = 0;
  sinking = false;
  /** Two holds' worth, oldest first. */
  private readings: number[] = [];

  read(depthM: number): void {
    if (!this.readings.length) this.readings = new Array<number>(2 * HOLD + 1).fill(depthM);
    this.readings.shift();
    this.readings.push(depthM);
    const earlier = this.readings.slice(0, HOLD + 1);
    const recent = this.readings.slice(HOLD);
    const least = Math.min(...recent);
    const most = Math.max(...recent);
    const sunkM = Math.max(0, least - Math.min(...earlier));
    const risenM = Math.max(0, Math.max(...earlier) - most);
    this.deepM = Math.min(depthM, least + sunkM);
    this.shallowM = Math.max(depthM, most - risenM);
    this.sinking = sunkM >= SINKING_M;
  }
}
