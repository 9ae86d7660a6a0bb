// Moves that end in a blow. Each is a change of vertical speed, so the peak follows from the motion.
import { GRAVITY_MPS2 } from '~/util/math';
import { ease, EASE_PEAK_SLOPE } from './noise';
import { LYING_ROLL, type Move, type Pose, RESTING_SHAKE_G, SEATED_PITCH } from './pose';
import type { Sit, Wipeout } from './script';

/** How long a seat takes to stop the body. */
const SEAT_BLOW_S = 0.1;
/** Three in four staged falls land faster than this. */
const FALL_LANDING_MPS = 2.6;
/** A body that topples or sits down never quite falls freely. */
const DROP_G = 0.8;
const SLIDE_BRAKING_MPS2 = 0.7 * GRAVITY_MPS2;
const SHORTEST_STOP_S = 0.3;
const SLIDE_SHAKE_G = 0.3;
const TUMBLE = { rollsPerS: 1, heaveMps: 1.2 };
const TAKE_OFF_S = 0.3;

/** How long a blow that reads `peakG` takes to stop `mps`. The softer the ground, the longer. */
export const blowSeconds = (peakG: number, mps: number) =>
  (EASE_PEAK_SLOPE * mps) / ((peakG - 1) * GRAVITY_MPS2);

/** A drop that reaches `landingMps`, ended by a blow that reads `peakG`. */
function drop(peakG: number, landingMps: number) {
  const dropS = (EASE_PEAK_SLOPE * landingMps) / (DROP_G * GRAVITY_MPS2);
  const blowS = blowSeconds(peakG, landingMps);
  return {
    dropS,
    downS: dropS + blowS,
    climbMps: (s: number) => landingMps * (ease((s - dropS) / blowS) - ease(s / dropS)),
  };
}

export function sitting({ seconds, peakG = 2.2, landingMps }: Sit): Move {
  const { dropS, climbMps } = drop(peakG, landingMps ?? SEAT_BLOW_S / blowSeconds(peakG, 1));
  return {
    seconds,
    shape(s, pose) {
      pose.climbMps = climbMps(s);
      pose.pitch = SEATED_PITCH * ease(s / (2 * dropS));
      pose.shakeG = RESTING_SHAKE_G;
    },
  };
}

export function falling(fall: Wipeout, from: Pose): Move {
  const { peakG = 5, landingMps = FALL_LANDING_MPS, tumbleS = 0 } = fall;
  const { slideS = Math.max(0, from.speedMs / SLIDE_BRAKING_MPS2 - tumbleS) } = fall;
  const { dropS, downS, climbMps } = drop(peakG, landingMps);
  const stopS = Math.max(SHORTEST_STOP_S, tumbleS + slideS);
  const rolls = Math.ceil(tumbleS * TUMBLE.rollsPerS);
  const shakeG = tumbleS + slideS > SHORTEST_STOP_S ? SLIDE_SHAKE_G : RESTING_SHAKE_G;
  return {
    seconds: downS + stopS,
    shape(s, pose) {
      const moving = 1 - ease((s - downS) / stopS);
      const rolled = rolls && 2 * Math.PI * rolls * ease((s - downS) / tumbleS);
      pose.speedMs = from.speedMs * moving;
      // The body bounces twice in each roll.
      pose.climbMps = from.climbMps * moving + climbMps(s) + TUMBLE.heaveMps * Math.sin(2 * rolled);
      pose.roll = from.roll + (LYING_ROLL - from.roll) * ease(s / downS) + rolled;
      pose.pitch = from.pitch;
      pose.shakeG = (from.shakeG + (shakeG - from.shakeG) * ease(s / dropS)) * Math.sqrt(moving);
    },
  };
}

export function jumping(from: Pose, airS = 0.7, peakG = 5): Move {
  const upMps = (GRAVITY_MPS2 * airS) / 2;
  const landS = blowSeconds(peakG, upMps);
  return {
    seconds: TAKE_OFF_S + airS + landS,
    shape(s, pose) {
      const flownS = Math.max(0, Math.min(airS, s - TAKE_OFF_S));
      const landed = ease((s - TAKE_OFF_S - airS) / landS);
      const pushes = ease(s / TAKE_OFF_S) + landed;
      pose.speedMs = from.speedMs;
      pose.climbMps = from.climbMps + upMps * pushes - GRAVITY_MPS2 * flownS;
      pose.shakeG = from.shakeG * Math.abs(1 - pushes);
    },
  };
}
