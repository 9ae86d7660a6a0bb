import type { Fix } from '~/model/sample';
import { clamp } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { FixChain } from './fixChain';
import {
  FIX_GAP_MS,
  MAX_ACCELERATION_MPS2,
  MAX_SPEED_MPS,
  MOVING_MPS,
  SETTLING_MS,
} from './limits';
import { CLEARLY_MOVING_MPS, Standstill } from './standstill';

/** How many fixes in a row must agree before a speed is believed, by where it comes from. */
const FIXES_TO_AGREE = { receiver: 2, positions: 3 };
/** How much two good readings of one speed may differ. */
const READING_SLACK_MPS = 1;
/** A reading may be well above what the positions show, since they cut corners and lag. */
const READING_OVER_STEP = { factor: 2, slackMps: 5 };
/** A reading that drops to 0 is a stop, and no dropout, if the positions slow to this share. */
const BRAKED_SHARE = 0.7;

/**
 * Gives each fix a speed that can be believed. It looks only at that fix and earlier ones, so
 * that what the screen has shown is never taken back.
 */
export class SpeedFilter {
  /** The last fix was out of reach of the one before it. */
  jumped = false;
  /** The last speed also holds for the fixes since this time, which were in doubt until now. */
  sinceT = 0;
  private chain = new FixChain();
  private standstill = new Standstill();
  private lastReadingMps = 0;
  private fixesWithoutReading = 0;
  /** The last speed that was physically possible, even if it was then put down to jitter. */
  private lastMps = 0;
  private lastT = -Infinity;
  /** The top speed since the skier last stood. */
  private peakMps = 0;
  private settledT = -Infinity;
  private started = false;

  /** Fixes come in time order. Gives 0 when standing, and `null` when the fix is in doubt. */
  add(fix: Fix): number | null {
    const { chain, standstill } = this;
    // An unknown speed is -1 on iOS and 0 on Android.
    const reading = fix.speedMs !== null && fix.speedMs > 0 ? fix.speedMs : null;
    const goodMps = reading !== null && this.canReach(reading, fix.t) ? reading : 0;
    const afterGap = fix.t - chain.spot.t > FIX_GAP_MS;
    chain.add(fix, goodMps ? Math.max(goodMps, this.lastReadingMps) : null);
    this.lastReadingMps = goodMps;
    this.fixesWithoutReading = reading === null ? this.fixesWithoutReading + 1 : 0;

    this.jumped = chain.spots.length === 1;
    if (this.jumped && standstill.standing) standstill.jumpTo(chain.spot);
    else if (this.jumped) this.settledT = fix.t + SETTLING_MS;
    const needed = reading === null ? FIXES_TO_AGREE.positions : FIXES_TO_AGREE.receiver;
    if (chain.spots.length < needed) return null;

    let speedMs = reading ?? this.fromPositions(fix);
    if (!this.canReach(speedMs, fix.t)) return null;
    const { factor, slackMps } = READING_OVER_STEP;
    if (reading !== null && !afterGap && reading > factor * chain.spot.stepMps + slackMps)
      return null;
    if (speedMs > this.peakMps && !standstill.standing) speedMs = this.newPeak(speedMs, fix.t);

    const chainT = chain.spots[0]!.t;
    this.sinceT = chainT > this.lastT && !afterGap ? chainT : fix.t;
    this.lastMps = speedMs;
    this.lastT = fix.t;
    standstill.add(chain.spot, speedMs, reading !== null, fix.accuracyM);
    if (standstill.standing && !this.setsOff(speedMs, needed)) {
      this.started ||= speedMs <= MOVING_MPS;
      return this.started ? 0 : null;
    }
    if (speedMs > this.peakMps) this.peakMps = speedMs;
    return speedMs > MOVING_MPS ? speedMs : 0;
  }

  clone(): SpeedFilter {
    const parts = { chain: this.chain.clone(), standstill: this.standstill.clone() };
    return Object.assign(new SpeedFilter(), this, parts);
  }

  private canReach(speedMs: number, t: number): boolean {
    const gainMps = (MAX_ACCELERATION_MPS2 * (t - this.lastT)) / SECOND_MS;
    return speedMs <= MAX_SPEED_MPS && speedMs <= this.lastMps + gainMps + READING_SLACK_MPS;
  }

  private fromPositions(fix: Fix): number {
    const { lastMps } = this;
    // A receiver that has just lost its speed may be losing its position too.
    const justLost = this.fixesWithoutReading < FIXES_TO_AGREE.positions;
    const derivedMps = this.chain.speedMs();
    const speedMs = justLost && derivedMps > lastMps ? lastMps : derivedMps;
    if (fix.speedMs !== 0) return speedMs;
    const braked = justLost && speedMs < BRAKED_SHARE * lastMps;
    return braked || speedMs < CLEARLY_MOVING_MPS ? 0 : speedMs;
  }

  /** After a jump, a new top speed needs the receiver and the positions to agree on it. */
  private newPeak(speedMs: number, t: number): number {
    const { chain, peakMps } = this;
    if (chain.leapt) return peakMps;
    if (t > this.settledT) return speedMs;
    const comparable = this.lastReadingMps > 0 && chain.spots.length > FIXES_TO_AGREE.positions;
    return comparable ? clamp(chain.spot.stepMps, peakMps, speedMs) : peakMps;
  }

  private setsOff(speedMs: number, needed: number): boolean {
    const { standstill } = this;
    // A recording may start on the move, and then nobody was seen standing.
    if (standstill.departures < (this.started ? needed : 1)) return false;
    standstill.standing = false;
    const leftT = this.lastT - (standstill.awayM / speedMs) * SECOND_MS;
    this.sinceT = this.started ? Math.min(this.sinceT, leftT) : this.lastT - FIX_GAP_MS;
    this.started = true;
    this.peakMps = 0;
    this.settledT = -Infinity;
    return true;
  }
}
