import { clamp } from '~/util/math';

/** The two heights are compared each time that the barometer's has changed by this much. */
const STEP_M = 50;
/** A step in which they differ by more than this share had a jump or a fault in it. */
const MOST_MISMATCH = 0.4;
/** Altitudes are off, and drift, by this much. A smaller difference says nothing of the air. */
const DOUBT = { m: 25, share: 0.02 };
/** From air 40° colder than standard to air 25° warmer. */
const SCALE = { least: 0.85, most: 1.1 };

/**
 * Cold air is dense, so a barometer's heights are 0.4% too far apart for each degree below the
 * standard atmosphere. The satellites' are noisy but true to scale, and this learns from them.
 */
export class Air {
  private scale = 1;
  /** The barometer's way up and down in all, and how much longer the satellites make it. */
  private wayM = 0;
  private excessM = 0;
  private step: { baroM: number; altM: number; sign: number } | null = null;
  /** The barometer's last height, and what it came to. */
  private baroM = 0;
  private m = 0;

  /** Takes each height of the barometer, with the altitude if there is one, and gives it to scale. */
  heightM(baroM: number, altM: number | null): number {
    const stepped = !this.step || Math.abs(baroM - this.step.baroM) >= STEP_M;
    if (altM !== null && stepped) this.compare(baroM, altM);
    this.m += this.scale * (baroM - this.baroM);
    this.baroM = baroM;
    return this.m;
  }

  clone(): Air {
    return Object.assign(new Air(), this);
  }

  private compare(baroM: number, altM: number): void {
    const { step } = this;
    this.step = { baroM, altM, sign: step ? Math.sign(baroM - step.baroM) : 0 };
    // Altitudes lag, which shortens only a step that sets off or turns round.
    if (!step || step.sign !== this.step.sign) return;
    const share = (altM - step.altM) / (baroM - step.baroM);
    if (Math.abs(share - 1) > MOST_MISMATCH) return;
    // The error at the end of one step is that at the start of the next, and cancels.
    const stepM = Math.abs(baroM - step.baroM);
    const wayM = (this.wayM += stepM);
    const excessM = (this.excessM += (share - 1) * stepM);
    const evident = Math.abs(excessM) > DOUBT.m + DOUBT.share * wayM;
    this.scale = evident ? clamp(1 + excessM / wayM, SCALE.least, SCALE.most) : 1;
  }
}
