// A body also turns while it stands, walks or shuffles in a queue. The accelerometer tells skiing apart.
import { GRAVITY_MS2, RAD_PER_DEG } from '~/util/math';
import type { Moment } from './moment';
import type { Swing } from './swings';
import { Vector } from './vector';

export interface Ride {
  /** The mean level force through the turn. */
  sideG: number;
  /** Whether the motion sensors alone take it for skiing. */
  onSkis: boolean;
  /** It needs no other turns to bear that out. */
  beyondDoubt: boolean;
}

/** A step lasts at least this many moments. */
const SHORTEST_STEP = 3;
/** The longest step or stride in moments, and how exactly it repeats. */
const WALKING = { longest: 14, repetition: 0.55 };
/** Short turns bounce evenly too, but not this fast. */
const RUNNING = { longest: 5, repetition: 0.65 };
/** No one on foot holds the first through a turn; runners can hold the second, and few walkers the third. */
const SIDE_G = { certain: 0.45, carving: 0.25, skiing: 0.12 };
/** Snow changes the load by at least this from one moment to the next. */
const GLIDING_SHAKE_G = 0.11;
/**
 * Side force over yaw rate is a speed, and below this the body is swivelling on the spot.
 * In a longer turn the force is underrated, since the vertical gives way to it.
 */
const SWIVEL = { speedMs: 1, longestS: 5 };
/** Without side force, a smaller change of heading is only swaying. */
const LEAST_SWEEP_DEG = 20;
/** No body holds a phone this still while turning: the accelerometer is absent or stuck. */
const DEAD_SPREAD_G = 0.03;
/** Then yaw alone decides, if it is more °/s than a gyroscope's drift or a cable car's sway. */
const LEAST_YAW_RATE = 8;

/** Whether the load's bounce matches itself a step later. */
function shows(gait: typeof WALKING, moments: readonly Moment[]): boolean {
  const bounce: number[] = [];
  let energy = 0;
  for (let i = 2; i < moments.length; i++) {
    const g = moments[i]!.loadG - moments[i - 2]!.loadG;
    bounce.push(g);
    energy += g * g;
  }
  const count = bounce.length;
  for (let lag = SHORTEST_STEP; lag <= gait.longest && lag <= count / 3; lag++) {
    let match = 0;
    for (let i = lag; i < count; i++) match += bounce[i]! * bounce[i - lag]!;
    if (match / (count - lag) > (gait.repetition * energy) / count) return true;
  }
  return false;
}

/** The mean level force, the mean change of load, and the spread of the readings, all in g. */
function forcesOf(moments: readonly Moment[]) {
  const count = moments.length;
  const level = new Vector();
  const total = new Vector();
  let squares = 0;
  let shake = 0;
  let lastG = moments[0]!.loadG;
  for (let i = 0; i < count; i++) {
    const { accel, up, loadG } = moments[i]!;
    level.add(up, -accel.dot(up));
    total.add(accel, 1);
    squares += loadG * loadG;
    shake += Math.abs(loadG - lastG);
    lastG = loadG;
  }
  return {
    sideG: level.add(total, 1).length() / count,
    shakeG: shake / count,
    spreadG: Math.sqrt(Math.max(0, squares / count - total.dot(total) / count ** 2)),
  };
}

export function rideOf({ moments, lately, seconds }: Swing, sweptDeg: number): Ride {
  const { sideG, shakeG, spreadG } = forcesOf(moments);
  const isSkiing = () => {
    if (spreadG < DEAD_SPREAD_G) return sweptDeg > LEAST_YAW_RATE * seconds;
    if (sideG >= SIDE_G.carving) return !shows(RUNNING, lately);
    const impliedMs = (sideG * GRAVITY_MS2 * seconds) / (sweptDeg * RAD_PER_DEG);
    const swivels = impliedMs < SWIVEL.speedMs && seconds < SWIVEL.longestS;
    const rides = sideG >= SIDE_G.skiing || shakeG >= GLIDING_SHAKE_G;
    return rides && !swivels && sweptDeg >= LEAST_SWEEP_DEG && !shows(WALKING, lately);
  };
  const onSkis = isSkiing();
  return {
    sideG,
    onSkis,
    beyondDoubt: onSkis && (spreadG < DEAD_SPREAD_G || sideG >= SIDE_G.certain),
  };
}
