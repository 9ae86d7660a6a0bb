import { SECOND_MS } from '~/util/time';

/** Near sea level, where the halls are. On a mountain it would read a tenth to a quarter low. */
const HALL_METRES_PER_HPA = 8.3;
/** How far a reading may stray from the trend: by noise, and by a skier speeding up or braking. */
const SLACK = { m: 3, mps2: 3 };
/** A door's blip, or a squeeze of the pocket, is over within this time. */
const BLIP_MS = 6 * SECOND_MS;
/** No body changes its height by this much from one reading to the next, over and above its trend. */
const STEP_M = 8;

/** Outdoors by the standard atmosphere, where a hPa is 8.3 m at sea level and 11.3 m at 3,000 m. */
export function pressureHeightM(hPa: number, indoor: boolean): number {
  return indoor ? -HALL_METRES_PER_HPA * hPa : 44330.8 * (1 - (hPa / 1013.25) ** 0.190263);
}

/**
 * Turns pressure into height, leaving out what no skier can have caused. A leap that comes back is
 * a blip. One that holds is a cabin's or a tunnel's own pressure, but in a hall it is taken as true.
 */
export class Barometer {
  private hPa = NaN;
  /** When the pressure was last given, when it last changed, and how long that had taken. */
  private seenT = -Infinity;
  private changedT = -Infinity;
  private periodMs = Infinity;
  /** The last height that was believed, and its trend. */
  private m = NaN;
  private t = 0;
  private climbMps = 0;
  private offsetM = 0;
  private doubt: { sinceT: number; leapM: number; offM: number } | null = null;

  constructor(private readonly indoor: boolean) {}

  /**
   * `null` when this says nothing new: a repeated reading may be old, or from a stuck sensor.
   * In a hall the `last` one counts as it stands, as no blip can come back.
   */
  read(t: number, hPa: number, last: boolean): number | null {
    last &&= this.indoor;
    const seenMs = t - this.seenT;
    this.seenT = t;
    if (hPa === this.hPa && !this.doubt) return null;
    // A slow sensor covers its whole period in one step. One that lay still does not.
    const stepMs = Math.max(seenMs, Math.min(t - this.changedT, this.periodMs));
    this.periodMs = t - this.changedT;
    this.changedT = t;
    this.hPa = hPa;

    const m = pressureHeightM(hPa, this.indoor) + this.offsetM;
    const { doubt } = this;
    const seconds = (doubt ? t - this.t : stepMs) / SECOND_MS;
    const offM = m - this.m - this.climbMps * Math.min(seconds, BLIP_MS / SECOND_MS);
    if (!doubt) {
      if (Math.abs(offM) > SLACK.m + (SLACK.mps2 * seconds * seconds) / 2 && !last) {
        this.doubt = { sinceT: t, leapM: offM, offM };
        return null;
      }
      if (!Number.isNaN(offM)) this.climbMps += ((m - this.m) / seconds - this.climbMps) / 2;
      return this.believe(t, m);
    }
    const { sinceT, leapM } = doubt;
    // It has leapt back, or faded. The trend alone cannot tell, as the skier may have stopped.
    if (
      (doubt.offM - offM) / leapM > 2 / 3 ||
      Math.abs(offM) < Math.max(SLACK.m, Math.abs(leapM) / 4)
    ) {
      return this.believe(t, m);
    }
    this.doubt = { sinceT, leapM, offM };
    if (!last && t - sinceT < BLIP_MS) return null;
    const holds = Math.abs(leapM) > STEP_M && Math.abs(offM - leapM) < Math.abs(offM);
    if (!holds || this.indoor) return this.believe(t, m);
    this.offsetM -= leapM;
    return this.believe(t, m - leapM);
  }

  clone(): Barometer {
    return Object.assign(new Barometer(this.indoor), this);
  }

  private believe(t: number, m: number): number {
    this.doubt = null;
    this.t = t;
    return (this.m = m);
  }
}
