// What one stretch is, by its own evidence. Skiing is the default: any other kind needs a reason.
import type { SegmentKind } from '~/model/run';
import { MAX_LIFT_MPS } from './climbFinder';
import type { Evidence } from './evidence';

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
const CHAIR_MPS = 7;
/** A cable is straight and keeps its speed, but for the stations. */
const CABLE = { straightness: 0.95, unevenness: 0.25 };
/** A road this winding is no lift, which has one bend at most. */
const WINDING = 0.8;
/** No piste is this long, fast and gentle without a halt. */
const ROAD = { metres: 3000, mps: 9, grade: 0.1 };
/** Someone on foot also swings round now and then, but seldom this many times running. */
const SERIES_TURNS = 3;
/** Turns this close together leave no room for walking. */
const TURN_EVERY_S = 6;
/** Faster than anyone loses height on foot. */
const SINKING_MPS = 0.5;
/** A receiver shows a walker above walking pace for less than this share of the time. */
const WALKING_FAST_SHARE = 0.25;
/** A traverse may be poled, or glided without a stir, for a minute. None is for three. */
const SURE_S = { direct: 60, indirect: 180 };

const verdict = (kind: SegmentKind, sure: boolean): Verdict => ({ kind, sure });

export function isDownhill({ dropM, noiseM, grade }: Evidence): boolean {
  return dropM >= noiseM && !(grade < GLIDING_GRADE);
}

export function isAtWalkingPace({ fastShare }: Evidence): boolean {
  return fastShare < WALKING_FAST_SHARE;
}

function isOnCable(e: Evidence, fastestMps: number): boolean {
  const even = e.straightness >= CABLE.straightness && e.unevenness <= CABLE.unevenness;
  return even && e.fromRest && e.speedMs <= fastestMps;
}

export function judgeClimb(e: Evidence): Verdict {
  if (e.onFoot) return verdict('walk', true);
  const onRoad = -e.grade < ROAD_GRADE && (e.speedMs > CHAIR_MPS || e.straightness < WINDING);
  return verdict(onRoad && !isAtWalkingPace(e) ? 'vehicle' : 'lift', true);
}

/** Short turns and moguls bounce as evenly as steps do. */
export function judgeSteps({ seconds, turns, dropM, noiseM }: Evidence): Verdict {
  const sinks = dropM >= noiseM && dropM > SINKING_MPS * seconds;
  if (sinks || turns * TURN_EVERY_S > seconds) return verdict('descent', sinks);
  return verdict('walk', seconds >= SURE_S.direct);
}

/** Turns where no sensor shows travel: there is none that could, or the receiver has frozen. */
export function judgeTurns(e: Evidence): Verdict {
  if (e.calm) return verdict('vehicle', false);
  const blind = Number.isNaN(e.metres) && Number.isNaN(e.dropM);
  return verdict('descent', blind && e.turns >= SERIES_TURNS);
}

export function judgeTravel(e: Evidence): Verdict {
  const { seconds, dropM, noiseM, grade } = e;
  if (!(e.metres > 0) && !(dropM >= noiseM) && e.turns === 0) return verdict('stop', false);
  if (e.calm) return judgeRide(e);

  const level = Math.abs(grade) < GLIDING_GRADE;
  if (!e.lively && e.turns === 0 && isOnCable(e, CHAIR_MPS) && !isAtWalkingPace(e)) {
    // Nobody keeps an even speed in a straight line, either on the level or down a steep slope.
    if (level && seconds >= SURE_S.direct) return verdict('lift', true);
    if (grade >= ROAD_GRADE && seconds >= SURE_S.indirect) return verdict('lift', true);
  }
  const turning = e.turns >= SERIES_TURNS;
  if (e.poweredM > POWERED_M && !e.lively && !turning) return verdict('vehicle', true);
  const steep = grade >= ROAD_GRADE && grade < 1 && dropM >= CLEAR_DROP_M;
  if (steep || ((turning || e.lively) && isDownhill(e))) return verdict('descent', true);
  if (turning && !(e.poweredM > noiseM)) return verdict('descent', !(dropM < 0));
  if (e.metres >= ROAD.metres && e.speedMs >= ROAD.mps && grade < ROAD.grade && !e.lively) {
    return verdict('vehicle', true);
  }
  // A lift in its first seconds: nobody skis uphill from rest.
  if (e.fromRest && -dropM >= noiseM / 2 && !isAtWalkingPace(e)) return verdict('lift', false);
  if (isAtWalkingPace(e) && e.turns === 0 && !isDownhill(e)) {
    return verdict('walk', seconds >= SURE_S.indirect);
  }
  return verdict('descent', false);
}

/** The body is at rest while it travels, so something carries it, or the snow is very smooth. */
function judgeRide(e: Evidence): Verdict {
  const { seconds, dropM, grade } = e;
  const steep = Number.isNaN(grade)
    ? dropM > 2 * SINKING_MPS * seconds
    : Math.abs(grade) >= ROAD_GRADE;
  const onLift = steep ? !(e.speedMs > MAX_LIFT_MPS) : isOnCable(e, CHAIR_MPS);
  const proven = e.fromRest && (onLift || e.poweredM > e.noiseM);
  return verdict(
    onLift ? 'lift' : 'vehicle',
    seconds >= (proven ? SURE_S.direct : SURE_S.indirect),
  );
}
