import { RAD_PER_DEG } from '~/util/math';
import { falling, jumping, sitting } from './impacts';
import { ease, type Noise } from './noise';
import {
  LYING_ROLL,
  type Move,
  type Pose,
  RESTING_SHAKE_G,
  SEATED_PITCH,
  SHAKE_G_PER_MS,
  STANDING_SHAKE_G,
  steepness,
} from './pose';
import type { Lift, Act } from './script';
import { skiing } from './skiing';

const WALK = { speedMs: 1.1, strideHz: 0.9, heaveMs: 0.25, shakeG: 0.1 };
/** How far the thigh swings in a stride. */
const STRIDE = { pitch: 20 * RAD_PER_DEG, yaw: 5 * RAD_PER_DEG, roll: 3 * RAD_PER_DEG };
const LIFT = { speedMs: 4, rampS: 4, swayHz: 0.25, sway: 2 * RAD_PER_DEG, shakeG: 0.02 };

function walking(s: number, pose: Pose): void {
  const stride = 2 * Math.PI * WALK.strideHz * s;
  const swing = Math.sin(stride);
  pose.speedMs = WALK.speedMs;
  pose.climbMs = WALK.heaveMs * Math.sin(2 * stride);
  pose.yaw += STRIDE.yaw * swing;
  pose.pitch = STRIDE.pitch * swing;
  pose.roll = STRIDE.roll * swing;
  pose.shakeG = WALK.shakeG;
}

/** Turns round to face uphill, rides, and turns downhill again at the top. */
function riding({ seconds, riseM, speedMs = LIFT.speedMs, seated = true, halts = [] }: Lift): Move {
  const movingS = halts.reduce((left, halt) => left - halt.seconds, seconds - LIFT.rampS);
  const since = (s: number, atS: number) => ease((s - atS) / LIFT.rampS);
  return {
    seconds,
    shape(s, pose) {
      const boarded = since(s, 0);
      const left = since(s, seconds - LIFT.rampS);
      let pace = boarded - left;
      for (const halt of halts) pace -= since(s, halt.atS) - since(s, halt.atS + halt.seconds);
      pose.speedMs = speedMs * pace;
      pose.climbMs = (riseM / movingS) * pace;
      pose.yaw = pose.course += Math.PI * (boarded - left);
      pose.pitch = seated ? SEATED_PITCH * (1 - left) : 0;
      pose.roll = LIFT.sway * Math.sin(2 * Math.PI * LIFT.swayHz * s);
      pose.shakeG = RESTING_SHAKE_G + LIFT.shakeG * pace;
    },
  };
}

/** The motion that an act asks for, after one that ended in `from`. */
export function moveOf(act: Act, from: Pose, noise: Noise): Move {
  const holding = (seconds: number, held: Partial<Pose>): Move => ({
    seconds,
    shape: (_, pose) => void Object.assign(pose, held),
  });
  switch (act.kind) {
    case 'ski':
      return skiing(act, noise);
    case 'straight': {
      const { seconds, speedMs } = act;
      const climbMs = -speedMs * steepness(act, speedMs * seconds);
      return holding(seconds, { speedMs, climbMs, shakeG: SHAKE_G_PER_MS * speedMs });
    }
    case 'stand':
      return holding(act.seconds, { shakeG: STANDING_SHAKE_G });
    case 'lie':
      return holding(act.seconds, {
        roll: LYING_ROLL,
        pitch: from.pitch,
        shakeG: RESTING_SHAKE_G,
      });
    case 'walk':
      return { seconds: act.seconds, shape: walking };
    case 'lift':
      return riding(act);
    case 'sit':
      return sitting(act.seconds, act.peakG);
    case 'jump':
      return jumping(from, act.airS, act.peakG);
    case 'fall':
      return falling(act, from);
  }
}
