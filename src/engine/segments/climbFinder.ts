import { median } from 'd3-array';
import { SKIING_MPS } from '~/engine/track/limits';
import { metresBetween } from '~/engine/track/located';
import { MINUTE_MS, SECOND_MS } from '~/util/time';
import { Ascent, STATION_MS } from './ascent';
import { isCalm } from './evidence';
import type { Reading } from './gauge';

/** No glide carries a skier this high for this long. The noise in the height comes on top. */
const CLIMB = { minRiseM: 12, minMs: 25 * SECOND_MS };
/** Nobody glides uphill with the body calm for this long, nor at all in a hall. */
const CARRIED_MS = 10 * SECOND_MS;
/** At walking pace nobody glides uphill at all, so the barometer may show a nursery's carpet. */
const SMALL_RISE_M = 1;
/** The rise must come within this time, which leaves out weather and drifting altitudes. */
const CLIMB_WINDOW = { ms: 3 * MINUTE_MS, points: 400 };
/** From a ride with its halts and queue, to the fastest cable cars. */
const MIN_LIFT_MPS = 0.5;
export const MAX_LIFT_MPS = 12.5;
/** The steepest cable car from end to end, and the steepest carpet or climb on foot. */
const MAX_GRADE = { lift: 0.8, small: 0.5 };
/** Level ground before a climb lies within this height of the lowest point, or a fifth of a small one. */
const LEVEL = { m: 2, share: 0.2 };

export interface Climb {
  from: Reading;
  to: Reading;
}

/** Finds sustained climbs, by whatever means they are made. */
export class ClimbFinder {
  /** Those that are over, oldest first. */
  climbs: Climb[] = [];
  private ascent: Ascent | null = null;
  /** How many of the last readings the climb in question spans. */
  private count = 0;
  private lastMeasured: Reading | null = null;

  constructor(
    private readonly readings: readonly Reading[],
    private readonly indoor: boolean,
  ) {}

  /** Takes the reading that was added last. True when a climb has begun or ended. */
  add(reading: Reading): boolean {
    const { ascent } = this;
    if (!ascent) this.watch(reading);
    else if (!ascent.goesOn(reading)) this.end(ascent);
    if (reading.heightFresh) this.lastMeasured = reading;
    return this.ascent !== ascent;
  }

  finish(): void {
    if (this.ascent && !this.ascent.atStation) this.end(this.ascent);
  }

  /** Oldest first. One that is under way reaches to `last`. */
  lifts(last: Reading): readonly Climb[] {
    const { climbs, ascent } = this;
    return ascent ? [...climbs, { from: ascent.from, to: last }] : climbs;
  }

  clone(): ClimbFinder {
    const parts = { climbs: [...this.climbs], ascent: this.ascent?.clone() ?? null };
    return Object.assign(new ClimbFinder(this.readings, this.indoor), this, parts);
  }

  private watch(reading: Reading): void {
    const { readings, lastMeasured } = this;
    const { heightM, heightFresh, noiseM } = reading;
    const last = readings.length - 1;
    let first = last - Math.min(this.count, last);
    const tooFast = (reading.point.speedMs ?? 0) > MAX_LIFT_MPS;
    if (!lastMeasured || tooFast || (heightFresh && heightM <= readings[first]!.heightM)) {
      first = last;
    }
    // Counted from the last height, so that a ride with no fixes on the way is still seen.
    const oldestT = (lastMeasured?.t ?? -Infinity) - CLIMB_WINDOW.ms;
    while (readings[first]!.t < oldestT || last - first >= CLIMB_WINDOW.points) first++;
    this.count = last - first + 1;
    const riseM = heightM - readings[first]!.heightM;
    const leastM = reading.byBarometer ? SMALL_RISE_M : CLIMB.minRiseM;
    if (heightFresh && riseM >= leastM + noiseM) this.tryBoarding(first, riseM, lastMeasured!);
  }

  private tryBoarding(first: number, riseM: number, lastMeasured: Reading): void {
    const { readings } = this;
    const last = readings.length - 1;
    const reading = readings[last]!;
    const heightAt = (i: number) => readings[i]!.heightM;
    const levelM = Math.min(LEVEL.m, LEVEL.share * riseM);
    let foot = last;
    while (heightAt(foot) > heightAt(first) + levelM) foot--;
    while (foot > first && (heightAt(foot - 1) < heightAt(foot) || isBlank(readings[foot]!))) {
      foot--;
    }
    // Altitudes wander while the skier queues, and the lowest of them is no foot.
    for (
      let i = foot;
      !reading.byBarometer && heightAt(i) < heightAt(first) + reading.noiseM;
      i++
    ) {
      if (readings[i]!.point.speedMs === 0) foot = i;
    }
    const start = isBlank(readings[foot]!) ? lastMeasured : readings[foot]!;
    let crest = foot;
    while (heightAt(crest) < reading.heightM - levelM) crest++;
    const carried = this.indoor || (reading.byBarometer && isCalm(start, reading));
    if (readings[crest]!.t - start.t < (carried ? CARRIED_MS : CLIMB.minMs)) return;
    if (!isTravelled(start, reading, riseM)) return;

    const cableMps = median(readings.slice(foot), ({ point }) => point.speedMs || null) ?? 0;
    const ascent = new Ascent(start, cableMps, this.indoor);
    ascent.goesOn(reading);
    if (start === readings[foot]) ascent.from = this.boarding(ascent, foot);
    this.ascent = ascent;
  }

  /** A ride begins where the skier last stood, if that was in the station, or else at its foot. */
  private boarding(ascent: Ascent, foot: number): Reading {
    const { readings } = this;
    const earliestT = Math.max(
      readings[foot]!.t - STATION_MS,
      this.climbs.at(-1)?.to.t ?? -Infinity,
    );
    for (let i = foot; i >= 0; i--) {
      const reading = readings[i]!;
      if (reading.t < earliestT || ascent.outruns(reading)) break;
      if (reading.point.speedMs === 0) return reading;
    }
    return readings[foot]!;
  }

  private end({ from, to }: Ascent): void {
    this.climbs.push({ from, to });
    this.ascent = null;
    this.count = 0;
  }
}

function isBlank({ heightFresh, byBarometer }: Reading): boolean {
  return !heightFresh && !byBarometer;
}

/** Whether the ground was covered, and in the manner, that such a rise takes. */
function isTravelled(from: Reading, to: Reading, riseM: number): boolean {
  const seconds = (to.t - from.t) / SECOND_MS;
  const groundM = from.place && to.place ? metresBetween(from.place, to.place) : 0;
  // An altitude that rises on the spot is the receiver finding its satellites.
  if (!to.byBarometer) {
    const leastM = Math.max(riseM / MAX_GRADE.lift, MIN_LIFT_MPS * seconds);
    return Math.min(groundM, to.metres - from.metres) >= leastM;
  }
  if (riseM >= CLIMB.minRiseM + to.noiseM) return true;
  const located = to.locatedS - from.locatedS > seconds / 2;
  if (located && (groundM < riseM / MAX_GRADE.small || groundM > SKIING_MPS * seconds))
    return false;
  // A few metres of sidestepping or poling are part of a descent.
  return to.livelyS - from.livelyS - (to.stepS - from.stepS) < seconds / 2;
}
