// A body also turns while it stands, walks or shuffles in a queue. The accelerometer tells skiing apart.
import { RUNNING, showsGait, WALKING } from '~/engine/motion/gait';
import { GRAVITY_MPS2, RAD_PER_DEG } from '~/util/math';
import type { Moment } from './moment';
import type { Swing } from './swings';
import { Vector } from '~/util/vector';

export interface Footing {
  /** The mean level force through the turn. */
  sideG: number;
  /** Whether the motion sensors alone take it for skiing. */
  onSkis: boolean;
  /** It needs no other turns to bear that out. */
  beyondDoubt: boolean;
}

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

export function footingOf({ moments, lately, seconds }: Swing, sweptDeg: number): Footing {
  const { sideG, shakeG, spreadG } = forcesOf(moments);
  const loadsG = () => lately.map(moment => moment.loadG);
  const isSkiing = () => {
    if (spreadG < DEAD_SPREAD_G) return sweptDeg > LEAST_YAW_RATE * seconds;
    if (sideG >= SIDE_G.carving) return !showsGait(RUNNING, loadsG());
    const impliedMps = (sideG * GRAVITY_MPS2 * seconds) / (sweptDeg * RAD_PER_DEG);
    const swivels = impliedMps < SWIVEL.speedMs && seconds < SWIVEL.longestS;
    const rides = sideG >= SIDE_G.skiing || shakeG >= GLIDING_SHAKE_G;
    return rides && !swivels && sweptDeg >= LEAST_SWEEP_DEG && !showsGait(WALKING, loadsG());
  };
  const onSkis = isSkiing();
  return {
    sideG,
    onSkis,
    beyondDoubt: onSkis && (spreadG < DEAD_SPREAD_G || sideG >= SIDE_G.certain),
  };
}
