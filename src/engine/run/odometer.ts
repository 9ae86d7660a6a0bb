import type { Reading } from '~/engine/segments/gauge';
import { FIX_GAP_MS, MOVING_MPS } from '~/engine/track/limits';
import { brakes, isLocated, leadsDown, type Located, metresBetween } from '~/engine/track/located';
import type { Figures } from '~/model/run';
import { SECOND_MS } from '~/util/time';

/** Distance is measured in strides at least this long, so that jitter along the way adds little. */
const STRIDE_M = 8;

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
  private topM: number;
  private dropM = 0;
  private noiseM = Infinity;

  /** `top` is where the descent sets out from, which belongs to the segment before. */
  constructor(top: Reading) {
    const { t, place } = top;
    this.t = t;
    this.last = this.strideFrom = place && t - place.t <= FIX_GAP_MS ? place : null;
    this.topM = top.heightM;
  }

  add({ t, point, heightM, heightKnown, noiseM }: Reading): void {
    this.t = t;
    if (point.afterGap) this.broken = true;
    if (isLocated(point)) this.moveTo(point);
    if (heightM > this.topM) this.topM = heightM;
    if (this.topM - heightM > this.dropM) this.dropM = this.topM - heightM;
    if (heightKnown && noiseM < this.noiseM) this.noiseM = noiseM;
  }

  /** Vertical is from the highest point to the lowest after it, so no fault on the way adds to it. */
  figures(turnCount: number, measuresTurns: boolean): Figures {
    const { maxSpeedMs } = this;
    const movingS = Math.round(this.movingMs) / SECOND_MS;
    // Nobody covers more ground than their top speed allows; the rest is noise in the positions.
    const distanceM = Math.round(Math.min(this.distanceM + this.strideM, maxSpeedMs * movingS));
    return {
      distanceM,
      verticalM: this.dropM < this.noiseM ? 0 : Math.round(this.dropM),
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
      return;
    }
    this.endStride(p);
    if (!last || !broken) return;
    const metres = bridgeM(last, p);
    // The skier may have stood for most of a gap.
    const paceMps = Math.max(MOVING_MPS, (last.speedMs + p.speedMs) / 2);
    this.movingMs += Math.min(p.t - last.t, (metres / paceMps) * SECOND_MS);
    this.distanceM += metres;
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

/** What was skied across a jump or a gap. */
function bridgeM(from: Located, to: Located): number {
  const bySpeedM = (Math.max(from.speedMs, to.speedMs) * (to.t - from.t)) / SECOND_MS;
  // The positions either side of a jump say nothing, so the speeds stand in.
  if (to.t - from.t <= FIX_GAP_MS) return bySpeedM;
  if (leadsDown(to, from)) return 0;
  const lineM = metresBetween(from, to);
  return leadsDown(from, to) ? lineM : Math.min(lineM, bySpeedM);
}
