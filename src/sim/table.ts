import { blowSeconds } from './impacts';
import { ease } from './noise';
import type { Move, Pose } from './pose';
import type { Table } from './script';

/** A hand gets the phone out and level, holds it, and lowers it until the table stops it. */
const HAND = { turnS: 1.5, liftMps: 0.5, lowerS: 0.6, lowerMps: 0.4, shakeG: 0.06, letGoS: 0.3 };
const CLICK_AT_S = 3;

const swell = (u: number) => ease(2 * u) - ease(2 * u - 1);

/** On the table nothing moves the phone, so that it reads its own noise alone. */
export function onTable({ seconds, peakG = 2.5, faceDown = false }: Table, from: Pose): Move {
  const clickS = blowSeconds(peakG, HAND.lowerMps);
  const touchS = CLICK_AT_S - clickS / 2;
  const pickUpS = CLICK_AT_S + seconds;
  return {
    seconds: pickUpS + HAND.turnS,
    shape(s, pose) {
      const [taken, returned] = [s / HAND.turnS, (s - pickUpS) / HAND.turnS];
      const out = ease(taken) - ease(returned);
      const lowering = ease((s - touchS) / HAND.lowerS + 1) - ease((s - touchS) / clickS);
      const released = ease((s - touchS) / HAND.letGoS) - ease((s - pickUpS) / HAND.letGoS);
      pose.unpocketed = out;
      pose.pitch = from.pitch * (1 - out);
      pose.roll = faceDown ? Math.PI * out : 0;
      pose.climbMps = HAND.liftMps * (swell(taken) - swell(returned)) - HAND.lowerMps * lowering;
      pose.shakeG = HAND.shakeG * (1 - released);
    },
  };
}
