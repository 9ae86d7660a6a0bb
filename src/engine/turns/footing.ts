// A body also turns while it stands, walks or shuffles in a queue. The accelerometer tells skiing apart.
import { RUNNING, showsGait, WALKING } from '~/engine/motion/gait';
import type { Moment } from './moment';
import type { Swing } from './swings';
import { Vector } from '~/util/vector';

export interface Footing {
  /** The mean level force through the turn. */
  sideG: number;
  /** Whether the motion sensors alone take it for skiing. */
  onSkis: boolean;
  /** It yaws as a turn does, and without steps, so any travel bears it out. */
  stepless: boolean;
  /** It needs no other turns to bear that out. */
  beyondDoubt: boolean;
}

/** No one on foot holds the first through a turn, and only a runner the second. */
const SIDE_G = { certain: 0.45, firm: 0.25 };
/** Sliding on snow pushes or shakes the phone by this much. A body that stands gets half of it. */
const GLIDING_G = 0.1;
/** Without a firm side force, a turn yaws by more °/s than a gyroscope drifts or a cable car sways. */
const LEAST_YAW_RATE = 8;
/** No body holds a phone this still while turning: the accelerometer is absent or stuck. */
const DEAD_SPREAD_G = 0.03;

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
  const yaws = sweptDeg > LEAST_YAW_RATE * seconds;
  if (spreadG < DEAD_SPREAD_G) return { sideG, onSkis: yaws, stepless: yaws, beyondDoubt: yaws };

  const firm = sideG >= SIDE_G.firm;
  const glides = firm || (yaws && Math.max(sideG, shakeG) >= GLIDING_G);
  const loadsG = lately.map(moment => moment.loadG);
  const stepless = (firm || yaws) && !showsGait(firm ? RUNNING : WALKING, loadsG);
  const onSkis = glides && stepless;
  return { sideG, onSkis, stepless, beyondDoubt: onSkis && sideG >= SIDE_G.certain };
}
