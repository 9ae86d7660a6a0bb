// Posture is the direction of "up" in the phone's own axes, so it holds in any pocket.
import { RAD_PER_DEG } from '~/util/math';
import { SECOND_MS } from '~/util/time';
import { between, meanAccel, type Slice, stretches } from '~/engine/motion/slice';
import { Vector } from '~/util/vector';

/** How long a body takes to go down. Its posture is read before that. */
export const FALLING_MS = 1.5 * SECOND_MS;
/** A turn each way, so that their leans cancel. */
const STANCE_MS = 4 * SECOND_MS;

/** Which way was up before the impact, or `undefined` when nothing was recorded then. */
export function postureBefore(slices: readonly Slice[], impact: Slice): Vector | undefined {
  const fallingFromT = impact.fromT - FALLING_MS;
  const before = between(slices, fallingFromT - STANCE_MS, fallingFromT);
  return before.length > 0
    ? meanAccel(before)
    : between(slices, fallingFromT, impact.fromT)[0]?.accel;
}

/** More than a jump's landing or a hard sit turns the trunk. */
const SAME_POSTURE_DEG = 30;

export function samePosture(a: Vector, b: Vector): boolean {
  return a.angleDegTo(b) <= SAME_POSTURE_DEG;
}

/** Whether no second since the impact was spent in the old posture, riding it out or getting up. */
export function stayedDown(after: readonly Slice[], upright: Vector): boolean {
  return !stretches(after, SECOND_MS).some(second => samePosture(meanAccel(second), upright));
}

/** Long enough to be no rebound, short enough to follow a roll. */
const GLIMPSE_MS = 300;
/** In the air the reading is too weak to have a direction. */
const AIRBORNE_G = 0.5;
/** Nearly upside down: further than a leg swings, a skier leans or a chattering ski can fake. */
const OVERTURNED_DEG = 135;
/** Half a roll within two seconds. */
const ROLL = { deg: 180, slices: 20 };

/** Whether the phone went head over heels, by either sensor. */
export function tumbled(after: readonly Slice[], upright: Vector): boolean {
  const turned = new Vector();
  const count = (slice: Slice | undefined, sign: number) =>
    slice?.spin && turned.add(slice.spin, (sign * (slice.toT - slice.fromT)) / SECOND_MS);
  const rolled = after.slice(1).some((slice, i, slices) => {
    count(slice, 1);
    count(slices[i - ROLL.slices], -1);
    // A spin on skis, about the body's own axis, is no tumble.
    const spun = turned.dot(upright) ** 2 / upright.dot(upright);
    return turned.dot(turned) - spun > (ROLL.deg * RAD_PER_DEG) ** 2;
  });
  const overturned = (up: Vector) =>
    up.length() > AIRBORNE_G && up.angleDegTo(upright) > OVERTURNED_DEG;
  return rolled || stretches(after, GLIMPSE_MS).map(meanAccel).some(overturned);
}
