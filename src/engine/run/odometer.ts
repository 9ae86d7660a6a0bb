import type { Reading } from '~/engine/segments/gauge';
import { FIX_GAP_MS, MOVING_MPS, SETTLING_MS } from '~/engine/track/limits';
import { brakes, isLocated, leadsDown, type Located, metresBetween } from '~/engine/track/located';
import type { Figures } from '~/model/run';
import { byTime } from '~/util/byTime';
import { SECOND_MS } from '~/util/time';

/** Distance is measured in strides at least this long, so that jitter along the way adds little. */
const STRIDE_M = 8;
/** A smaller rise on the way down adds nothing, so a barometer's flutter cannot pile up. */
const COUNTER_SLOPE_M = 15;
/** How far back the top of a descent is looked for. */
export const CREEP_MS = 45 * SECOND_MS;

/** Where the count of the distance broke off, what it read then, and when positions are sound again. */
interface Lapse {
  from: Located;
  distanceM: number;
  untilT: number;
}

/** Adds up the readings of one descent. Halts and points in doubt add nothing. */
export class Odometer {
  /** The last reading that was added. */
  t: number;
  private distanceM = 0;
  private movingMs = 0;
  private maxSpeedMs = 0;
  private located = false;
  private last: Located | null;
  /** A gap or a jump has come since `last`. */
  private broken = false;
  private strideFrom: Located | null;
  private strideM = 0;
  private lapse: Lapse | null = null;
  private topM: number;
  /** From `topM` to the lowest point since, and the same before each counter-slope. */
  private dropM = 0;
  private earlierDropsM = 0;
  private noiseM = Infinity;

  /** `top` is where the descent sets out from, which belongs to the segment before. */
  constructor(top: Reading, readings: readonly Reading[]) {
    const { t, place } = top;
    this.t = t;
    this.last = this.strideFrom = place && t - place.t <= FIX_GAP_MS ? place : null;
    this.topM = top.heightM;
    // A skier creeps to the edge too slowly for that to show as movement.
    for (let i = byTime.left(readings, t) - 1; i >= 0 && readings[i]!.t >= t - CREEP_MS; i--) {
      const { heightM, noiseM, point } = readings[i]!;
      // Before a short lift lies the last descent.
      if (top.heightM - heightM >= noiseM) break;
      if (!point.speedMs && heightM > this.topM && heightM - top.heightM < noiseM)
        this.topM = heightM;
    }
  }

  add({ t, point, heightM, heightKnown, noiseM }: Reading): void {
    this.t = t;
    if (point.afterGap) this.broken = true;
    if (isLocated(point)) this.moveTo(point);
    const riseM = heightM - (this.topM - this.dropM);
    if (riseM < 0) {
      this.dropM -= riseM;
    } else if (
      this.dropM < noiseM ? heightM > this.topM : riseM > Math.max(noiseM, COUNTER_SLOPE_M)
    ) {
      if (this.dropM >= noiseM) this.earlierDropsM += this.dropM;
      this.topM = heightM;
      this.dropM = 0;
    }
    if (heightKnown && noiseM < this.noiseM) this.noiseM = noiseM;
  }

  figures(turnCount: number, measuresTurns: boolean): Figures {
    const { maxSpeedMs } = this;
    const movingS = Math.round(this.movingMs) / SECOND_MS;
    // Nobody covers more ground than their top speed allows; the rest is noise in the positions.
    const distanceM = Math.round(Math.min(this.distanceM + this.strideM, maxSpeedMs * movingS));
    return {
      distanceM,
      verticalM: Math.round(this.earlierDropsM + (this.dropM < this.noiseM ? 0 : this.dropM)),
      maxSpeedMs,
      avgSpeedMs: averageSpeed(distanceM, movingS, maxSpeedMs),
      movingS,
      turnCount,
      measured: { speed: this.located, vertical: this.noiseM < Infinity, turns: measuresTurns },
    };
  }

  private moveTo(p: Located): void {
    const { last, broken } = this;
    this.last = p;
    this.broken = false;
    this.located = true;
    if (p.speedMs > this.maxSpeedMs) this.maxSpeedMs = p.speedMs;
    if (last && !broken && (p.speedMs > 0 || brakes(last, p))) {
      this.movingMs += p.t - last.t;
      this.strideM = metresBetween(this.strideFrom!, p);
      if (this.strideM >= STRIDE_M) this.endStride(p);
    } else {
      this.endStride(p);
      if (last) this.breakOff(last, p, broken);
    }
    if (this.lapse && p.speedMs > 0 && p.t >= this.lapse.untilT) this.catchUp(this.lapse, p);
  }

  /** A halt, a gap or a jump, over which the positions cannot be followed. */
  private breakOff(last: Located, p: Located, broken: boolean): void {
    const lapse = (this.lapse ??= { from: last, distanceM: this.distanceM, untilT: p.t });
    if (!broken || p.t - last.t > FIX_GAP_MS) return;
    // The positions either side of a jump say nothing until they settle, so the speeds stand in.
    this.distanceM += (Math.max(last.speedMs, p.speedMs) * (p.t - last.t)) / SECOND_MS;
    if (last.speedMs + p.speedMs > 0) this.movingMs += p.t - last.t;
    lapse.untilT = p.t + SETTLING_MS;
  }

  /** However the skier got from one side of a lapse to the other, it was no shorter than the line. */
  private catchUp({ from, distanceM }: Lapse, p: Located): void {
    this.lapse = null;
    if (leadsDown(p, from)) return;
    const elapsedMs = p.t - from.t;
    const reachM = leadsDown(from, p) ? Infinity : (this.maxSpeedMs * elapsedMs) / SECOND_MS;
    const lineM = Math.min(metresBetween(from, p), reachM);
    const missedM = lineM - (this.distanceM + this.strideM - distanceM);
    if (missedM <= 0) return;
    // The skier may have stood for most of it.
    const paceMps = Math.max(MOVING_MPS, (from.speedMs + p.speedMs) / 2);
    this.movingMs += Math.min(elapsedMs, (missedM / paceMps) * SECOND_MS);
    this.distanceM += missedM;
  }

  private endStride(p: Located): void {
    this.distanceM += this.strideM;
    this.strideM = 0;
    this.strideFrom = p;
  }
}

/** A distance in whole metres must not lift it above the top speed. */
export function averageSpeed(distanceM: number, movingS: number, maxSpeedMs: number): number {
  return movingS && Math.min(distanceM / movingS, maxSpeedMs);
}
