import type { Fix } from '~/model/sample';
import { clamp } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { FixChain } from './fixChain';
import { GAP_MS, MAX_ACCELERATION, MAX_SPEED, MOVING_SPEED } from './limits';
import { CLEARLY_MOVING_SPEED, Standstill } from './standstill';

/** How many fixes in a row must agree before a speed is believed, by where it comes from. */
const FIXES_TO_AGREE = { receiver: 2, positions: 3 };
/** In m/s: how much two good readings of one speed may differ. */
const READING_SLACK = 1;
/** A reading may be well above what the positions show, since they cut corners and lag. */
const READING_OVER_STEP = { factor: 2, slackMs: 5 };
/** A reading that drops to 0 is a stop, and no dropout, if the positions slow to this share. */
const BRAKED_SHARE = 0.7;
/** A phone smooths a jump away over this time, and its speed overshoots meanwhile. */
const SETTLING_MS = 15 * SECOND_MS;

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
  private lastReadingMs = 0;
  private fixesWithoutReading = 0;
  /** The last speed that was physically possible, even if it was then put down to jitter. */
  private lastMs = 0;
  private lastT = -Infinity;
  /** The top speed since the skier last stood. */
  private peakMs = 0;
  private settledT = -Infinity;
  private started = false;

  /** Fixes come in time order. Gives 0 when standing, and `null` when the fix is in doubt. */
  add(fix: Fix): number | null {
    const { chain, standstill } = this;
    // An unknown speed is -1 on iOS and 0 on Android.
    const reading = fix.speedMs !== null && fix.speedMs > 0 ? fix.speedMs : null;
    const goodMs = reading !== null && this.canReach(reading, fix.t) ? reading : 0;
    const afterGap = fix.t - chain.spot.t > GAP_MS;
    chain.add(fix, goodMs ? Math.max(goodMs, this.lastReadingMs) : null);
    this.lastReadingMs = goodMs;
    this.fixesWithoutReading = reading === null ? this.fixesWithoutReading + 1 : 0;

    this.jumped = chain.spots.length === 1;
    if (this.jumped && standstill.standing) standstill.jumpTo(chain.spot);
    else if (this.jumped) this.settledT = fix.t + SETTLING_MS;
    const needed = reading === null ? FIXES_TO_AGREE.positions : FIXES_TO_AGREE.receiver;
    if (chain.spots.length < needed) return null;

    let speedMs = reading ?? this.fromPositions(fix);
    if (!this.canReach(speedMs, fix.t)) return null;
    const { factor, slackMs } = READING_OVER_STEP;
    if (reading !== null && !afterGap && reading > factor * chain.spot.stepMs + slackMs)
      return null;
    if (speedMs > this.peakMs && !standstill.standing) speedMs = this.newPeak(speedMs, fix.t);

    const chainT = chain.spots[0]!.t;
    this.sinceT = chainT > this.lastT && !afterGap ? chainT : fix.t;
    this.lastMs = speedMs;
    this.lastT = fix.t;
    standstill.add(chain.spot, speedMs, reading !== null, fix.accuracyM);
    if (standstill.standing && !this.setsOff(speedMs, needed)) {
      this.started ||= speedMs <= MOVING_SPEED;
      return this.started ? 0 : null;
    }
    if (speedMs > this.peakMs) this.peakMs = speedMs;
    return speedMs > MOVING_SPEED ? speedMs : 0;
  }

  clone(): SpeedFilter {
    const parts = { chain: this.chain.clone(), standstill: this.standstill.clone() };
    return Object.assign(new SpeedFilter(), this, parts);
  }

  private canReach(speedMs: number, t: number): boolean {
    const gainMs = (MAX_ACCELERATION * (t - this.lastT)) / SECOND_MS;
    return speedMs <= MAX_SPEED && speedMs <= this.lastMs + gainMs + READING_SLACK;
  }

  private fromPositions(fix: Fix): number {
    const { lastMs } = this;
    // A receiver that has just lost its speed may be losing its position too.
    const justLost = this.fixesWithoutReading < FIXES_TO_AGREE.positions;
    const derivedMs = this.chain.speedMs();
    const speedMs = justLost && derivedMs > lastMs ? lastMs : derivedMs;
    if (fix.speedMs !== 0) return speedMs;
    const braked = justLost && speedMs < BRAKED_SHARE * lastMs;
    return braked || speedMs < CLEARLY_MOVING_SPEED ? 0 : speedMs;
  }

  /** After a jump, a new top speed needs the receiver and the positions to agree on it. */
  private newPeak(speedMs: number, t: number): number {
    const { chain, peakMs } = this;
    if (chain.leapt) return peakMs;
    if (t > this.settledT) return speedMs;
    const comparable = this.lastReadingMs > 0 && chain.spots.length > FIXES_TO_AGREE.positions;
    return comparable ? clamp(chain.spot.stepMs, peakMs, speedMs) : peakMs;
  }

  private setsOff(speedMs: number, needed: number): boolean {
    const { standstill } = this;
    // A recording may start on the move, and then nobody was seen standing.
    if (standstill.departures < (this.started ? needed : 1)) return false;
    standstill.standing = false;
    const leftT = this.lastT - (standstill.awayM / speedMs) * SECOND_MS;
    this.sinceT = this.started ? Math.min(this.sinceT, leftT) : this.lastT - GAP_MS;
    this.started = true;
    this.peakMs = 0;
    this.settledT = -Infinity;
    return true;
  }
}
