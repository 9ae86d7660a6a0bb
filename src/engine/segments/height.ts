import { FIX_GAP_MS } from '~/engine/track/limits';
import type { Point } from '~/engine/track/pointMaker';
import { SECOND_MS } from '~/util/time';
import { Air } from './air';
import { Barometer } from './barometer';

/** A change in height below this is noise, by its source. */
const NOISE_M = { barometer: 3, satellites: 15 };
/** Heights that scatter need a wider margin: this many times their mean scatter. */
const SCATTER = { barometer: 6, satellites: 12, meanOfPoints: 20 };
/** The satellites stand in for a barometer that has said nothing new, and in the end replace it. */
const STAND_IN = { afterMs: 4 * SECOND_MS, forMs: 15 * SECOND_MS };
/**
 * Each time that the altitude has changed by `m` along a slope, the barometer must have shown a
 * share of that. Altitudes also drift and jump, but not at a slope's grade.
 */
const AUDIT = { m: 25, share: 1 / 3, minGrade: 0.05, maxGrade: 1 };

/** The middle one of the last three values, and how far values stray from it. */
class Smoother {
  scatterM = 0;
  private t = -Infinity;
  private older = 0;
  private old = 0;

  add(t: number, m: number): number {
    if (t - this.t > FIX_GAP_MS) this.older = this.old = m;
    const { older, old } = this;
    const low = older < old ? older : old;
    const high = older < old ? old : older;
    const median = m < low ? low : m > high ? high : m;
    this.scatterM +=
      ((old > median ? old - median : median - old) - this.scatterM) / SCATTER.meanOfPoints;
    this.t = t;
    this.older = old;
    this.old = m;
    return median;
  }

  clone(): Smoother {
    return Object.assign(new Smoother(), this);
  }
}

/** One height from both sensors: by the barometer while that is sound, and else by the satellites. */
export class Height {
  /** Above the first height that was known. */
  m = 0;
  known = false;
  byBarometer = false;
  noiseM = NOISE_M.satellites;
  private barometer: Barometer;
  private air = new Air();
  private heights = new Smoother();
  private altitudes = new Smoother();
  /** What makes each source's height ours; NaN until it is next heard. */
  private baroOffsetM = NaN;
  private altOffsetM = NaN;
  private baroT = -Infinity;
  private altM = NaN;
  private audit: { baroM: number; altM: number; m: number; metres: number } | null = null;
  private failedAudit = false;

  constructor(private readonly indoor: boolean) {
    this.barometer = new Barometer(indoor);
  }

  /** `metres` is the way travelled so far. False when the point says nothing new of the height. */
  add({ t, pressureHpa, altM: rawM, speedMs }: Point, metres: number, last: boolean): boolean {
    const standardM = pressureHpa === null ? null : this.barometer.read(t, pressureHpa, last);
    const altM = rawM === null || speedMs === null ? null : this.altitudes.add(t, rawM);
    const baroM = standardM === null ? null : this.air.heightM(standardM, altM);
    if (altM !== null && Math.abs(altM - this.altM) > AUDIT.m) this.audit = null;
    this.altM = altM ?? this.altM;
    if (baroM !== null && altM !== null) this.check(baroM, altM, metres);
    if (baroM !== null && !this.failedAudit) {
      if (Number.isNaN(this.baroOffsetM)) this.baroOffsetM = this.m - baroM;
      this.m = baroM + this.baroOffsetM;
      this.baroT = t;
      this.byBarometer = true;
      if (altM !== null) this.altOffsetM = this.m - altM;
    } else if (altM === null || t - this.baroT <= STAND_IN.afterMs) {
      return false;
    } else if (this.byBarometer && speedMs === 0) {
      // At rest a barometer may well repeat itself, while the altitude wanders.
      this.altOffsetM = this.m - altM;
      this.baroT = t;
    } else {
      if (Number.isNaN(this.altOffsetM)) this.altOffsetM = this.m - altM;
      this.m = altM + this.altOffsetM;
      if (t - this.baroT > STAND_IN.forMs) {
        this.byBarometer = false;
        this.baroOffsetM = NaN;
      }
    }
    this.heights.add(t, this.m);
    this.noiseM = this.byBarometer
      ? NOISE_M.barometer + SCATTER.barometer * this.heights.scatterM
      : NOISE_M.satellites + SCATTER.satellites * this.altitudes.scatterM;
    return (this.known = true);
  }

  clone(): Height {
    return Object.assign(new Height(this.indoor), this, {
      barometer: this.barometer.clone(),
      air: this.air.clone(),
      heights: this.heights.clone(),
      altitudes: this.altitudes.clone(),
    });
  }

  /** Catches a barometer that is stuck but for its noise, or follows a cabin and not the mountain. */
  private check(baroM: number, altM: number, metres: number): void {
    const { audit } = this;
    if (audit) {
      const changeM = altM - audit.altM;
      const wayM = metres - audit.metres;
      if (Math.abs(changeM) < AUDIT.m && wayM * AUDIT.minGrade < AUDIT.m) return;
      if (Math.abs(changeM) >= AUDIT.m && Math.abs(changeM) <= wayM * AUDIT.maxGrade) {
        this.failedAudit = (baroM - audit.baroM) / changeM < AUDIT.share;
        if (this.failedAudit) this.takeOver(audit.m + changeM, altM);
      }
    }
    this.audit = { baroM, altM, m: this.m, metres };
  }

  private takeOver(m: number, altM: number): void {
    this.m = m;
    this.altOffsetM = m - altM;
    this.baroT = -Infinity;
    this.byBarometer = false;
  }
}
