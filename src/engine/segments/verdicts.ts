// What one stretch is, by its own evidence. Skiing is the default: any other kind needs a reason.
import { metresBetween, offsetFrom } from '~/engine/track/located';
import type { SegmentKind } from '~/model/run';
import { type Climb, MAX_LIFT_MPS } from './climbFinder';
import type { Evidence } from './evidence';
import type { Reading } from './gauge';

/** One that is not `sure` gives way to its neighbours, and ends no descent. */
export interface Verdict {
  kind: SegmentKind;
  sure: boolean;
}

/** Roads are built no steeper than this. Pistes and the lifts that serve them are. */
const ROAD_GRADE = 0.12;
/** Skis run by themselves from about here. */
const GLIDING_GRADE = 0.03;
/** More than a receiver's altitude is off by within a minute or two. */
export const CLEAR_DROP_M = 30;
/** Over twice what a receiver's altitude can explain. A straight, level 10 m/s takes 150 s to reach it. */
export const POWERED_M = 60;
/** The fastest chairs and gondolas. Cable cars and funiculars are faster, but also steep. */
export const CHAIR_MPS = 7;
/** A cable is straight and keeps its speed, but for the stations. */
const CABLE = { straightness: 0.95, unevenness: 0.25, levelS: 60, steepS: 150, paceSlack: 0.15 };
/** Two rides of one lift begin, and end, this close together. */
export const STATION_M = 60;
/** A road this winding is no lift, which has one bend at most. */
const WINDING = 0.8;
/** No piste is this long, fast and gentle without a halt. */
const ROAD = { metres: 3000, mps: 9, grade: 0.1, anyGradeMps: 25 };
/** Someone on foot also swings round now and then, but seldom this many times running. */
export const SERIES_TURNS = 3;
/** Turns this close together leave no room for walking, and no road has such bends. */
const TURN_EVERY_S = 6;
/** Faster than anyone loses height on foot. */
const SINKING_MPS = 0.5;
/** A receiver shows a walker above walking pace for less than this share of the time. */
const WALKING_FAST_SHARE = 0.25;
/** Fewer seconds of steps are shuffling on the spot. */
const LEAST_WALK_S = 8;
/** A traverse may be poled, or glided without a stir, for a minute. None is for three. */
export const SURE_S = { direct: 60, indirect: 180 };

/** More than a standing receiver drifts, and half of the way back. */
export const RETURN = { leastM: 20, share: 0.5, longestS: 300, skiedS: 15, maxGrade: 0.3 };
const BEGINNER_MPS = 4;
/** Nobody skates faster than this for long. */
const SKATING_MPS = 6;

const verdict = (kind: SegmentKind, sure: boolean): Verdict => ({ kind, sure });

export function isDownhill({ dropM, noiseM, grade }: Evidence): boolean {
  return dropM >= noiseM && !(grade < GLIDING_GRADE);
}

export function isSteep({ grade }: Evidence): boolean {
  return Math.abs(grade) >= ROAD_GRADE;
}

export function isAtWalkingPace({ fastShare }: Evidence): boolean {
  return fastShare < WALKING_FAST_SHARE;
}

/** The drop that is missing, where the skier's own legs cannot have made up for it. */
export function poweredM(e: Evidence): number {
  return (e.lively && e.speedMs < SKATING_MPS ? 0 : e.missingDropM) || 0;
}

function linksTurns({ turns, seconds }: Evidence): boolean {
  return turns * TURN_EVERY_S > seconds;
}

function isOnCable(e: Evidence, fastestMps: number): boolean {
  const even = e.straightness >= CABLE.straightness && e.unevenness <= CABLE.unevenness;
  return even && e.fromRest && e.speedMs <= fastestMps;
}

export function judgeClimb(e: Evidence): Verdict {
  if (e.onFoot) return verdict('walk', true);
  // Traffic lowers a car's mean speed, but spreads it too.
  const fast = e.speedMs * (1 + e.unevenness) > CHAIR_MPS;
  const onRoad = -e.grade < ROAD_GRADE && (fast || e.straightness < WINDING);
  return verdict(onRoad && !isAtWalkingPace(e) ? 'vehicle' : 'lift', true);
}

/** Short turns and moguls bounce as evenly as steps do. */
export function judgeSteps(e: Evidence): Verdict {
  const { seconds, dropM, noiseM } = e;
  const sinks = dropM >= noiseM && dropM > SINKING_MPS * seconds;
  if (sinks || linksTurns(e)) return verdict('descent', sinks);
  if (!e.onFoot) return judgeTravel(e);
  return verdict(seconds < LEAST_WALK_S ? 'stop' : 'walk', seconds >= SURE_S.direct);
}

/** Whether a way back up from it may be looked for. Stray positions have no turns and no slope. */
export function mayBeNursery({ turns, grade, seconds }: Evidence): boolean {
  const sloped = grade >= GLIDING_GRADE && grade < RETURN.maxGrade;
  return turns >= SERIES_TURNS || (sloped && seconds >= RETURN.skiedS);
}

/** Going slowly back to where the last skiing began is a way up too small for the height to show. */
export function judgeReturn(
  skied: { from: Reading; to: Reading },
  now: Reading,
  e: Evidence,
): Verdict | null {
  const [top, foot] = [skied.from.place, skied.to.place];
  if (!top || !foot || !now.place || now.byBarometer) return null;
  if (!isAtWalkingPace(e) || e.seconds > RETURN.longestS || e.turns >= SERIES_TURNS) return null;
  if (e.dropM > e.noiseM / 3) return null;
  const slopeM = metresBetween(top, foot);
  const regainedM = -offsetFrom(top, foot, now.place).onM;
  // A body that is carried needs no proof that it keeps to that line, and a carpet may run beside it.
  const backM = e.calm && regainedM > 0 ? metresBetween(foot, now.place) : regainedM;
  if (!(backM >= Math.max(RETURN.leastM, RETURN.share * slopeM))) return null;
  return verdict(e.onFoot ? 'walk' : 'lift', true);
}

/** The speed over the mean metre, which no halt lowers. */
function cruisingMps(from: Reading, to: Reading): number {
  return (to.speedSquares - from.speedSquares) / (to.metres - from.metres);
}

/** A gondola goes down as it went up: between the same two stations, and at the same speed. */
export function judgeRideDown(
  climbs: readonly Climb[],
  top: Reading,
  foot: Reading,
  e: Evidence,
): Verdict | null {
  if (e.lively || e.turns > 0 || e.seconds < CABLE.levelS || !isOnCable(e, MAX_LIFT_MPS))
    return null;
  const meet = (a: Reading, b: Reading) =>
    a.place !== null && b.place !== null && metresBetween(a.place, b.place) < STATION_M;
  const retraces = ({ from, to }: Climb) =>
    meet(to, top) &&
    meet(from, foot) &&
    Math.abs(cruisingMps(from, to) / cruisingMps(top, foot) - 1) < CABLE.paceSlack;
  return climbs.some(retraces) ? verdict('lift', true) : null;
}

/** Turns where no sensor shows travel: there is none that could, or the receiver has frozen. */
export function judgeTurns(e: Evidence): Verdict {
  if (e.calm) return verdict('vehicle', false);
  const blind = Number.isNaN(e.metres) && Number.isNaN(e.dropM);
  return verdict('descent', blind && e.turns >= SERIES_TURNS);
}

export function judgeTravel(e: Evidence): Verdict {
  const { seconds, dropM, noiseM, grade } = e;
  if (!(e.metres > 0) && !(dropM >= noiseM / 2)) return verdict('stop', false);
  if (e.calm && !mayBeBeginner(e)) return judgeRide(e);

  const level = Math.abs(grade) < GLIDING_GRADE;
  if (!e.lively && e.turns === 0 && isOnCable(e, CHAIR_MPS) && !isAtWalkingPace(e)) {
    // Nobody keeps an even speed in a straight line, either on the level or down a steep slope.
    if (seconds >= (level ? CABLE.levelS : grade >= ROAD_GRADE ? CABLE.steepS : Infinity))
      return verdict('lift', true);
  }
  if (e.lively && e.turns >= 2 * SERIES_TURNS && linksTurns(e)) return verdict('descent', true);
  if (poweredM(e) > POWERED_M) return verdict('vehicle', true);
  const likePiste = Number.isNaN(grade) ? e.turns >= SERIES_TURNS : grade >= ROAD_GRADE;
  if (dropM >= CLEAR_DROP_M && likePiste) return verdict('descent', true);
  if (e.turns >= SERIES_TURNS && linksTurns(e))
    return verdict('descent', isDownhill(e) || Number.isNaN(dropM));
  const onRoad = grade < ROAD.grade ? e.speedMs >= ROAD.mps : e.speedMs >= ROAD.anyGradeMps;
  if (e.metres >= ROAD.metres && onRoad && !e.lively) {
    return verdict('vehicle', true);
  }
  // A lift in its first seconds: nobody skis uphill from rest.
  if (e.fromRest && -dropM >= noiseM / 2 && !isAtWalkingPace(e)) return verdict('lift', false);
  if (isAtWalkingPace(e) && e.turns === 0 && !isDownhill(e)) {
    return verdict('walk', seconds >= SURE_S.indirect && !(grade >= GLIDING_GRADE));
  }
  return verdict('descent', false);
}

/** A slow snowplough on smooth snow hardly stirs a jacket. No ride is both this slow and this short. */
function mayBeBeginner(e: Evidence): boolean {
  const slow = Number.isNaN(e.speedMs)
    ? e.dropM < SINKING_MPS * e.seconds
    : e.speedMs < BEGINNER_MPS;
  return (
    slow &&
    e.dropM > 0 &&
    !(e.grade < GLIDING_GRADE) &&
    (e.seconds < SURE_S.indirect || e.turns >= SERIES_TURNS)
  );
}

/** The body is at rest while it travels, so something carries it, or the snow is very smooth. */
function judgeRide(e: Evidence): Verdict {
  const { seconds, dropM, grade } = e;
  const steep = Number.isNaN(grade) ? dropM > 2 * SINKING_MPS * seconds : isSteep(e);
  const onLift = steep ? !(e.speedMs > MAX_LIFT_MPS) : isOnCable(e, CHAIR_MPS);
  const proven = e.fromRest && (onLift || e.missingDropM > e.noiseM);
  return verdict(
    onLift ? 'lift' : 'vehicle',
    seconds >= (proven ? SURE_S.direct : SURE_S.indirect),
  );
}
