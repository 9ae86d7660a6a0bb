import { along, type Scale } from '~/engine/score/marks';
import { atOnce, STEP_POINTS, type Steps } from '~/engine/steps';
import { SKIING_MPS } from '~/engine/track/limits';
import type { Point } from '~/engine/track/pointMaker';
import { DECIMALS, type Turn } from '~/model/run';
import { eastM, northM } from '~/util/geo';
import { GRAVITY_MPS2, RAD_PER_DEG, round } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { MIN_TURN_MS } from './turnFinder';

/** Over a shorter step, the scatter of positions would decide its direction. */
const LEAST_STEP_M = 4;
/** Points further apart show no turn. */
const LONGEST_STEP_MS = 6000;
/** The course has to swing this far for a turn, and as far back to end it. */
const LEAST_SWING = 25 * RAD_PER_DEG;
/** A curve wider than this is the piste's. */
const WIDEST_RADIUS_M = 100;
/** A round turn's tightest part bends this much more than its mean. */
const PEAK_OVER_MEAN = Math.PI / 2;
/** Positions show nothing of technique but how far a turn was finished. */
const FINISHED_DEG: Scale = [0, 90];

/** The middle of a step: its time, its unwrapped course (left is positive), and the way so far. */
interface Waypoint {
  t: number;
  course: number;
  metres: number;
}

function addTurn(turns: Turn[], from: Waypoint, to: Waypoint): void {
  const arc = Math.abs(to.course - from.course);
  const metres = to.metres - from.metres;
  const radiusM = metres / arc;
  if (to.t - from.t < MIN_TURN_MS || !(radiusM <= WIDEST_RADIUS_M)) return;
  const speedMs = (metres * SECOND_MS) / (to.t - from.t);
  const lean = Math.atan((PEAK_OVER_MEAN * speedMs * speedMs) / (radiusM * GRAVITY_MPS2));
  turns.push({
    side: to.course > from.course ? 'left' : 'right',
    startT: from.t,
    endT: to.t,
    edgeAngleDeg: round(lean / RAD_PER_DEG, DECIMALS.edgeAngleDeg),
    radiusM: round(radiusM, DECIMALS.radiusM),
    quality: Math.round(100 * along(arc / RAD_PER_DEG, FINISHED_DEG)),
    measures: null,
  });
}

/** Adds the swings of one unbroken stretch of skiing. */
function addTurns(turns: Turn[], way: readonly Waypoint[]): void {
  let left = way[0]!;
  let right = left;
  let sign = 0;
  for (let i = 1; i < way.length; i++) {
    const at = way[i]!;
    const { course } = at;
    if (course > left.course) left = at;
    else if (course < right.course) right = at;
    if (sign !== 1 && course - right.course > LEAST_SWING) {
      if (sign !== 0) addTurn(turns, left, right);
      sign = 1;
      left = at;
    } else if (sign !== -1 && left.course - course > LEAST_SWING) {
      if (sign !== 0) addTurn(turns, right, left);
      sign = -1;
      right = at;
    }
  }
  if (sign > 0) addTurn(turns, right, left);
  if (sign < 0) addTurn(turns, left, right);
}

/** The turns that positions alone show. Those shorter than about two points go unseen. */
export function* findTurns(points: readonly Point[]): Steps<Turn[]> {
  const turns: Turn[] = [];
  let way: Waypoint[] = [];
  let from: Point | null = null;
  let [course, metres] = [0, 0];
  const endStretch = () => {
    if (way.length > 0) addTurns(turns, way);
    way = [];
  };

  for (let i = 0; i < points.length; i++) {
    if (i % STEP_POINTS === 0) yield i / points.length;
    const point = points[i]!;
    const { t, lat, lon } = point;
    if (lat === null || lon === null || !point.speedMs) {
      if (from) endStretch();
      from = null;
      continue;
    }
    if (from === null || point.afterGap || t - from.t > LONGEST_STEP_MS) {
      endStretch();
      from = point;
      continue;
    }
    const east = eastM(lat, from.lon!, lon);
    const north = northM(from.lat!, lat);
    const stepM = Math.sqrt(east * east + north * north);
    if (stepM < LEAST_STEP_M) continue;
    const ms = t - from.t;
    from = point;
    if (stepM * SECOND_MS < SKIING_MPS * ms) {
      endStretch();
      continue;
    }
    const bend = Math.atan2(north, east) - course;
    course += bend - 2 * Math.PI * Math.round(bend / (2 * Math.PI));
    way.push({ t: t - (ms >> 1), course, metres: metres + stepM / 2 });
    metres += stepM;
  }
  endStretch();
  return turns;
}

export function turnsFromPoints(points: readonly Point[]): Turn[] {
  return atOnce(findTurns(points));
}
