import type { Fix } from '~/model/sample';
import { eastM, northM } from '~/util/geo';
import { SECOND_MS } from '~/util/time';
import { MAX_ACCELERATION_MPS2, MAX_SPEED_MPS } from './limits';

/** How much two good positions may disagree. */
const POSITION_SLACK_M = 20;
/** How fast a skier at full speed loses height. */
const MAX_SINK_MPS = 6;
/** Positions are a few metres off, so a speed from them needs this much time and this many. */
const BASELINE = { ms: 6 * SECOND_MS, minSpots: 6, maxSpots: 20 };
/** A shorter baseline notices braking. It is noisier, so it counts only when clearly slower. */
const BRAKING = { ms: 1.5 * SECOND_MS, slack: 1.2 };

/** A fix in metres east and north of the first one, with the speed of the step that led to it. */
export interface Spot {
  t: number;
  x: number;
  y: number;
  stepMps: number;
}

/** The latest run of positions that one skier could have passed through. A jump starts it anew. */
export class FixChain {
  /** Oldest first, and no more than the baseline needs. */
  spots: Spot[] = [];
  spot: Spot = { t: 0, x: 0, y: 0, stepMps: 0 };
  /** The last fix changed height faster than a skier can. */
  leapt = false;
  private last: Fix | null = null;

  /** `expectedMps` is the fastest that the receiver says the skier went, or `null`. */
  add(fix: Fix, expectedMps: number | null): void {
    const { spots } = this;
    const { t } = fix;
    const last = this.last ?? fix;
    this.last = fix;
    const east = eastM(fix.lat, last.lon, fix.lon);
    const north = northM(last.lat, fix.lat);
    const metres = Math.sqrt(east * east + north * north);
    const seconds = (t - last.t) / SECOND_MS;
    const riseM = fix.altM === null || last.altM === null ? 0 : fix.altM - last.altM;
    this.leapt = (riseM < 0 ? -riseM : riseM) > POSITION_SLACK_M + MAX_SINK_MPS * seconds;

    const linked = seconds > 0 && !this.isJump(metres, seconds, expectedMps);
    const stepMps = linked ? metres / seconds : 0;
    this.spot = { t, x: this.spot.x + east, y: this.spot.y + north, stepMps };
    if (!linked) spots.length = 0;
    spots.push(this.spot);
    while (spots.length > BASELINE.minSpots && spots[1]!.t <= t - BASELINE.ms) spots.shift();
    if (spots.length > BASELINE.maxSpots) spots.shift();
  }

  /** The speed that the positions agree on. Needs three of them. */
  speedMs(): number {
    const { spots, spot } = this;
    let recent = spots.length - 3;
    while (recent > 0 && spot.t - spots[recent]!.t < BRAKING.ms) recent--;
    const longMps = chordMps(spots[0]!, spot);
    const brakingMps = BRAKING.slack * chordMps(spots[recent]!, spot);
    return atMostMedianStep(spots, brakingMps < longMps ? brakingMps : longMps);
  }

  clone(): FixChain {
    return Object.assign(new FixChain(), this, { spots: [...this.spots] });
  }

  private isJump(metres: number, seconds: number, expectedMps: number | null): boolean {
    if (metres > MAX_SPEED_MPS * seconds + POSITION_SLACK_M) return true;
    const slackM = POSITION_SLACK_M + (MAX_ACCELERATION_MPS2 * seconds * seconds) / 2;
    if (expectedMps !== null) return metres > expectedMps * seconds + slackM;
    // A first step has nothing to be checked against, so the second must agree with it both ways.
    const steps = this.spots.length - 1;
    const surplusM = metres - this.spot.stepMps * seconds;
    return steps > 0 && (surplusM > slackM || (steps === 1 && surplusM < -slackM));
  }
}

function chordMps(from: Spot, to: Spot): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  return (Math.sqrt(x * x + y * y) * SECOND_MS) / (to.t - from.t);
}

/** Lowers a speed until most steps reach it. This runs for every fix, so it avoids a sort. */
function atMostMedianStep(spots: readonly Spot[], speedMs: number): number {
  const count = spots.length;
  let slower = 0;
  let nextMps = 0;
  for (let i = 1; i < count; i++) {
    const { stepMps } = spots[i]!;
    if (stepMps >= speedMs) continue;
    slower++;
    if (stepMps > nextMps) nextMps = stepMps;
  }
  return 2 * slower < count - 1 ? speedMs : atMostMedianStep(spots, nextMps);
}
