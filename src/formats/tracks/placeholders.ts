// Makes unknown what a file gives in place of a value, or what cannot be true. It changes the fixes.
import { STEP_POINTS, type Steps } from '~/engine/steps';
import { MAX_SPEED_MPS } from '~/engine/track/limits';
import type { Fix } from '~/model/sample';
import { distanceM } from '~/util/geo';
import { MINUTE_MS, SECOND_MS } from '~/util/time';

/** From the Dead Sea to Everest. */
const ALTITUDE_M = { min: -450, max: 8900 };
/** A 0 or -1 is an altitude only next to others this near the sea. */
const SHORE_M = 30;
/** More than a receiver's altitude wanders, and than anything climbs or drops. */
const LEAP = { m: 100, mps: 30 };
/** An altitude that stays the same to the last digit for this long, and never is another, is none. */
const MAX_LEVEL_MS = 10 * MINUTE_MS;
/** A speed is compared with the way over this many points, where that is brisk and without a gap. */
const CHORD = { points: 4, every: 16, minMps: 3, maxS: 40 };
/** Knots, the nearest other unit, read 1.94 times too high. */
const SPEED_RATIO = { min: 0.6, max: 1.6 };

/** Receivers say 0,0 when they have no position, and a FIT file's latitude can pass the pole. */
export const isRealPlace = ({ lat, lon }: Fix) =>
  (lat !== 0 || lon !== 0) && lat <= 90 && lat >= -90;

type IsFake = (first: Fix, last: Fix, before: Fix | undefined, after: Fix | undefined) => boolean;

/** Asks of each stretch of one altitude, between the known altitudes on either side of it. */
function* dropLevels(fixes: readonly Fix[], isFake: IsFake): Steps<void> {
  let before: Fix | undefined;
  let first = -1;
  let last = -1;
  for (let i = 0; i <= fixes.length; i++) {
    if (i % STEP_POINTS === 0) yield 0;
    const fix = fixes[i];
    if (fix?.altM === null) continue;
    if (first < 0) first = i;
    else if (fix?.altM !== fixes[first]!.altM) {
      if (isFake(fixes[first]!, fixes[last]!, before, fix)) {
        for (let k = first; k <= last; k++) fixes[k]!.altM = null;
      } else {
        before = fixes[last];
      }
      first = i;
    }
    last = i;
  }
}

const isInland = (fix: Fix | undefined) => !fix || Math.abs(fix.altM!) > SHORE_M || isNought(fix);
const isNought = ({ altM }: Fix) => altM === 0 || altM === -1;
const leaps = (from: Fix | undefined, to: Fix | undefined) =>
  !from ||
  !to ||
  Math.abs(to.altM! - from.altM!) > LEAP.m + (LEAP.mps * (to.t - from.t)) / SECOND_MS;

const isFakeNought: IsFake = (first, _, before, after) =>
  isNought(first) && isInland(before) && isInland(after);

/** Reached and left by a leap, as a spike is, or the last altitude from another place. */
const isIsland: IsFake = (first, last, before, after) =>
  before || after ? leaps(before, first) && leaps(last, after) : last.t - first.t > MAX_LEVEL_MS;

/** Whether the speeds are in another unit than the format says, or are all 0. */
function* speedsAreOff(fixes: readonly Fix[]): Steps<boolean> {
  let votes = 0;
  for (let i = 0; i + CHORD.points < fixes.length; i += CHORD.every) {
    if (i % STEP_POINTS === 0) yield 0;
    const [from, to] = [fixes[i]!, fixes[i + CHORD.points]!];
    const { speedMs } = fixes[i + CHORD.points / 2]!;
    if (speedMs === null) continue;
    const seconds = (to.t - from.t) / SECOND_MS;
    const chordMps = distanceM(from.lat, from.lon, to.lat, to.lon) / seconds;
    if (seconds > CHORD.maxS || chordMps < CHORD.minMps || chordMps > MAX_SPEED_MPS) continue;
    const ratio = speedMs / chordMps;
    votes += ratio < SPEED_RATIO.min || ratio > SPEED_RATIO.max ? 1 : -1;
  }
  return votes > 0;
}

/** For one day's fixes, in time order. */
export function* dropPlaceholders(fixes: readonly Fix[]): Steps<void> {
  const speedsOff = yield* speedsAreOff(fixes);
  let hasNought = false;
  for (let i = 0; i < fixes.length; i++) {
    if (i % STEP_POINTS === 0) yield 0;
    const fix = fixes[i]!;
    const { altM, speedMs } = fix;
    if (!(altM! >= ALTITUDE_M.min && altM! <= ALTITUDE_M.max) || !isRealPlace(fix)) fix.altM = null;
    else hasNought ||= isNought(fix);
    if (speedsOff || !(speedMs! >= 0 && speedMs! <= MAX_SPEED_MPS)) fix.speedMs = null;
    if (!(fix.accuracyM! > 0)) fix.accuracyM = null;
  }
  if (hasNought) yield* dropLevels(fixes, isFakeNought);
  yield* dropLevels(fixes, isIsland);
}
