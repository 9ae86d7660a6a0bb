import { MINUTE_MS } from './time';

/** From above Everest to below the Dead Sea. Anything else is a sensor's fault. */
export function isAirPressure(hPa: number): boolean {
  return hPa >= 250 && hPa <= 1150;
}

/** About 4 m of height within a minute, which is ten times faster than a storm front. */
export const MOVEMENT = { hPa: 0.5, withinMs: MINUTE_MS };

/** Tells a phone that goes up or down from the weather. */
export class PressureMotion {
  private hPa = 0;
  private t = -Infinity;

  /** True each time that the pressure has moved by another step. */
  moved(t: number, hPa: number): boolean {
    const expired = t - this.t > MOVEMENT.withinMs;
    if (!expired && Math.abs(hPa - this.hPa) < MOVEMENT.hPa) return false;
    this.t = t;
    this.hPa = hPa;
    return !expired;
  }
}
