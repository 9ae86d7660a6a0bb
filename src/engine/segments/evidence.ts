import { metresBetween } from '~/engine/track/located';
import { SECOND_MS } from '~/util/time';
import type { Reading } from './gauge';

/**
 * The grade that just keeps a tucked skier going: snow's least friction, and the air's drag at a
 * free-fall speed of 70 m/s.
 */
const COASTING = { friction: 0.02, terminalMps: 70 };

/** What the sensors say of a stretch. NaN is unknown, and so fails every test put to it. */
export interface Evidence {
  seconds: number;
  metres: number;
  speedMs: number;
  /** The spread of the speed, as a share of it. */
  unevenness: number;
  /** The share of the time above walking pace. */
  fastShare: number;
  /** The line between its ends, as a share of the way. */
  straightness: number;
  dropM: number;
  noiseM: number;
  /** Metres of drop for each metre of the way. */
  grade: number;
  /** How much more drop a skier would have needed to go this far, this fast. */
  missingDropM: number;
  calm: boolean;
  lively: boolean;
  onFoot: boolean;
  turns: number;
  /** The skier was seen to stand or walk just before it. */
  fromRest: boolean;
}

/** More than a brief impression, and for most of the time. */
const MOSTLY = { minS: 4, share: 0.6 };

function mostly(partS: number, from: Reading, to: Reading): boolean {
  return partS >= MOSTLY.minS && partS * SECOND_MS > MOSTLY.share * (to.t - from.t);
}

export function isCalm(from: Reading, to: Reading): boolean {
  return mostly(to.calmS - from.calmS, from, to);
}

export function isLively(from: Reading, to: Reading): boolean {
  return mostly(to.livelyS - from.livelyS, from, to);
}

export function evidenceOf(from: Reading, to: Reading, turns: number, fromRest: boolean): Evidence {
  const seconds = (to.t - from.t) / SECOND_MS;
  const locatedS = to.locatedS - from.locatedS;
  const metres = locatedS > seconds / 2 ? to.metres - from.metres : NaN;
  const speedMs = metres / locatedS;
  const meanSquare = (to.speedSquares - from.speedSquares) / locatedS;
  // An altitude that has not changed by a hair is frozen, or a placeholder.
  const changeM = (to.heightKnown && from.heightM - to.heightM) || NaN;
  // One that changes faster than the position is still settling.
  const dropM = !to.byBarometer && metres > 0 && Math.abs(changeM) > metres ? NaN : changeM;
  const coastingGrade = COASTING.friction + meanSquare / COASTING.terminalMps ** 2;
  return {
    seconds,
    metres,
    speedMs,
    unevenness: Math.sqrt(Math.max(0, meanSquare - speedMs * speedMs)) / speedMs,
    fastShare: metres >= 0 ? (to.fastS - from.fastS) / locatedS : NaN,
    straightness: from.place && to.place ? metresBetween(from.place, to.place) / metres : NaN,
    dropM,
    noiseM: to.noiseM,
    grade: dropM / metres,
    missingDropM: coastingGrade * metres - dropM,
    calm: isCalm(from, to),
    lively: isLively(from, to),
    onFoot: mostly(to.stepS - from.stepS, from, to),
    turns,
    fromRest,
  };
}
