import { RAD_PER_DEG } from '~/util/math';
import { driving } from './driving';
import { falling, jumping, sitting } from './impacts';
import { CHANNEL, ease, type Noise } from './noise';
import type { Shares } from './placement';
import {
  LYING_ROLL,
  type Move,
  type Pose,
  RESTING_SHAKE_G,
  SEATED_PITCH,
  SHAKE_G_PER_MPS,
  STANDING_SHAKE_G,
  steepness,
} from './pose';
import type { Act, Lift, Walk } from './script';
import { skiing } from './skiing';
import { onTable } from './table';

const WALK = { speedMs: 1.1, strideHz: 0.9, heaveMps: 0.25, shakeG: 0.1 };
/** How far the thigh swings in a stride. */
const STRIDE = { pitch: 20 * RAD_PER_DEG, yaw: 5 * RAD_PER_DEG, roll: 3 * RAD_PER_DEG };
const LIFT = { speedMs: 4, swayHz: 0.25, sway: 2 * RAD_PER_DEG, shakeG: 0.02 };
/** A fast lift takes longer than the turn at its station to reach its speed. */
const LIFT_GAIN_MPS2 = 1;
const TURN_ROUND_S = 4;
const REST = { settleS: 8, swayHz: 0.2, sway: 1 * RAD_PER_DEG, shakeG: 0.008 };

/** From 0 to 1 over the first `rampS` of an act, and back over the last. */
const underWay = (s: number, seconds: number, rampS: number) =>
  ease(s / rampS) - ease((s - seconds + rampS) / rampS);

/** A climb turns round to face uphill, and downhill again at the top. */
function walking({ seconds, speedMs = WALK.speedMs, riseM = 0 }: Walk): Move {
  // A faster walker takes both longer and quicker steps.
  const vigour = Math.sqrt(speedMs / WALK.speedMs);
  return {
    seconds,
    shape(s, pose) {
      const stride = 2 * Math.PI * WALK.strideHz * vigour * s;
      const swing = Math.sin(stride);
      if (riseM > 0) pose.yaw = pose.course += Math.PI * underWay(s, seconds, TURN_ROUND_S);
      pose.speedMs = speedMs;
      pose.climbMps = riseM / seconds + WALK.heaveMps * vigour * Math.sin(2 * stride);
      pose.yaw += STRIDE.yaw * swing;
      pose.pitch = STRIDE.pitch * vigour * swing;
      pose.roll = STRIDE.roll * swing;
      pose.shakeG = WALK.shakeG;
    },
  };
}

/** A lift that climbs turns round to face uphill, and downhill again at the top. */
function riding({ seconds, riseM, speedMs = LIFT.speedMs, seated = true, halts = [] }: Lift): Move {
  const rampS = Math.max(TURN_ROUND_S, speedMs / LIFT_GAIN_MPS2);
  const movingS = halts.reduce((left, halt) => left - halt.seconds, seconds - rampS);
  const since = (s: number, atS: number) => ease((s - atS) / rampS);
  return {
    seconds,
    shape(s, pose) {
      let pace = underWay(s, seconds, rampS);
      for (const halt of halts) pace -= since(s, halt.atS) - since(s, halt.atS + halt.seconds);
      pose.speedMs = speedMs * pace;
      pose.climbMps = (riseM / movingS) * pace;
      if (riseM > 0) pose.yaw = pose.course += Math.PI * underWay(s, seconds, TURN_ROUND_S);
      pose.pitch = seated ? SEATED_PITCH * ease((seconds - s) / TURN_ROUND_S) : 0;
      pose.roll = LIFT.sway * Math.sin(2 * Math.PI * LIFT.swayHz * s);
      pose.shakeG = RESTING_SHAKE_G + LIFT.shakeG * pace;
    },
  };
}

function resting(seconds: number, from: Pose, noise: Noise): Move {
  return {
    seconds,
    shape(s, pose) {
      const settled = ease(s / REST.settleS);
      pose.pitch = from.pitch + (SEATED_PITCH - from.pitch) * settled;
      pose.roll = REST.sway * settled * noise.smooth(CHANNEL.sway, s * REST.swayHz);
      pose.shakeG = REST.shakeG;
    },
  };
}

/** The motion that an act asks for, after one that ended in `from`. */
export function moveOf(act: Act, from: Pose, noise: Noise, shares: Shares): Move {
  const holding = (seconds: number, held: Partial<Pose>): Move => ({
    seconds,
    shape: (_, pose) => void Object.assign(pose, held),
  });
  switch (act.kind) {
    case 'ski':
      return skiing(act, noise, shares);
    case 'straight': {
      const { seconds, speedMs } = act;
      const climbMps = -speedMs * steepness(act, speedMs * seconds);
      return holding(seconds, { speedMs, climbMps, shakeG: SHAKE_G_PER_MPS * speedMs });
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
      return walking(act);
    case 'rest':
      return resting(act.seconds, from, noise);
    case 'drive':
      return driving(act, noise);
    case 'lift':
      return riding(act);
    case 'sit':
      return sitting(act);
    case 'table':
      return onTable(act, from);
    case 'jump':
      return jumping(from, act.airS, act.peakG);
    case 'fall':
      return falling(act, from);
  }
}
