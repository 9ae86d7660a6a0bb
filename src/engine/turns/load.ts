import type { Moment } from './moment';
import { Vector } from '~/util/vector';

/** The level force that bends the path, in g. All of a skier takes the same path, so any pocket feels it. */
export interface Load {
  meanG: number;
  peakG: number;
}

/** The height of a half sine wave over the length of the two means of its halves, at any phase. */
const PEAK_OVER_HALVES = Math.PI / 2 / Math.SQRT2;

/** The mean level force of the moments from `from` up to but not including `to`. */
function levelForce(moments: readonly Moment[], from: number, to: number): Vector {
  let x = 0;
  let y = 0;
  let z = 0;
  for (let i = from; i < to; i++) {
    const { accel, up } = moments[i]!;
    const upward = accel.x * up.x + accel.y * up.y + accel.z * up.z;
    x += accel.x - upward * up.x;
    y += accel.y - upward * up.y;
    z += accel.z - upward * up.z;
  }
  const count = to - from || 1;
  return new Vector(x / count, y / count, z / count);
}

/**
 * From means over half a turn, since chatter swamps any single reading. The force lags further
 * behind a chest than behind a leg, and the two halves together give its height whatever the lag.
 */
export function loadOf(moments: readonly Moment[]): Load {
  const middle = (moments.length + 1) >> 1;
  const entry = levelForce(moments, 1, middle);
  const exit = levelForce(moments, middle, moments.length);
  const peakG = PEAK_OVER_HALVES * Math.sqrt(entry.dot(entry) + exit.dot(exit));
  return { peakG, meanG: entry.add(exit, 1).length() / 2 };
}
