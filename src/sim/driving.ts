import { GRAVITY_MPS2, RAD_PER_DEG } from '~/util/math';
import { CHANNEL, ease, type Noise } from './noise';
import { type Move, SEATED_PITCH } from './pose';
import { Road } from './road';
import type { Drive } from './script';

/** The mean, in pulling away and in braking to a halt. */
const SPEED_CHANGE_MPS2 = 1.4;
/** Traffic takes up to this share off the speed, and changes about this often. */
const TRAFFIC = { share: 0.25, everyS: 25 };
/** The engine at idle, and the road's part, which is all there at `fullMps`. */
const SHAKE = { idleG: 0.01, roadG: 0.045, fullMps: 25 };
/** The springs let the body roll out of a bend. */
const ROLL_PER_G = 6 * RAD_PER_DEG;
const STEP_S = 0.05;

export function driving(drive: Drive, noise: Noise): Move {
  const { seconds, riseM = 0, halts = [], rough = 1 } = drive;
  const road = new Road(drive, noise);
  const rampS = drive.speedMs / SPEED_CHANGE_MPS2;

  function speedAt(s: number, atM: number): number {
    const traffic = (1 + Math.tanh(noise.smooth(CHANNEL.traffic, s / TRAFFIC.everyS))) / 2;
    let pace = ease(s / rampS) * ease((seconds - s) / rampS) * (1 - TRAFFIC.share * traffic);
    for (const { atS, seconds: haltS } of halts) {
      pace *= ease(Math.max(atS - s, s - atS - haltS) / rampS);
    }
    return pace * road.speedMs(atM);
  }

  // The speed depends on the place, so the places are summed beforehand.
  const places = new Float64Array(Math.ceil(seconds / STEP_S) + 2);
  for (let i = 1; i < places.length; i++) {
    places[i] = places[i - 1]! + speedAt((i - 0.5) * STEP_S, places[i - 1]!) * STEP_S;
  }
  const grade = riseM / (places[places.length - 1] || 1);
  const pitch = SEATED_PITCH - Math.atan(grade);

  return {
    seconds,
    shape(s, pose) {
      const i = Math.min(Math.floor(s / STEP_S), places.length - 2);
      const atM = places[i]! + (places[i + 1]! - places[i]!) * (s / STEP_S - i);
      const speedMs = speedAt(s, atM);
      const roll = (ROLL_PER_G * speedMs ** 2 * road.curvature(atM)) / GRAVITY_MPS2;
      pose.speedMs = speedMs;
      pose.climbMps = grade * speedMs;
      pose.course += road.heading(atM);
      pose.pitch = pitch;
      // The roll is about the road's line, which for a seated body is part roll and part yaw.
      pose.roll = roll / Math.cos(pitch);
      pose.yaw = pose.course + roll * Math.tan(pitch);
      const onRoad = Math.sqrt(Math.min(1, speedMs / SHAKE.fullMps));
      pose.shakeG = rough * (SHAKE.idleG + SHAKE.roadG * onRoad);
    },
  };
}
