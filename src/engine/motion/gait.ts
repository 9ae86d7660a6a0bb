/** A step lasts at least this many tenths of a second. */
const SHORTEST_STEP = 3;
/** The softest step changes the load by this much. Less is the snow's own flutter, however even. */
const LEAST_BOUNCE_G = 0.1;

/** The longest step or stride in tenths of a second, and how exactly it repeats. */
interface Gait {
  longest: number;
  repetition: number;
}

export const WALKING: Gait = { longest: 14, repetition: 0.55 };
/** Short turns bounce evenly too, but not this fast. */
export const RUNNING: Gait = { longest: 5, repetition: 0.65 };
/** It takes this many tenths of a second to tell a gait. */
export const GAIT_TENTHS = 50;

/** Whether the bounce of the load, given ten times a second, matches itself a step later. */
export function showsGait({ longest, repetition }: Gait, loadsG: readonly number[]): boolean {
  const bounce: number[] = [];
  let energy = 0;
  for (let i = 2; i < loadsG.length; i++) {
    const g = loadsG[i]! - loadsG[i - 2]!;
    bounce.push(g);
    energy += g * g;
  }
  const count = bounce.length;
  if (energy < count * LEAST_BOUNCE_G ** 2) return false;
  for (let lag = SHORTEST_STEP; lag <= longest && lag <= count / 3; lag++) {
    let match = 0;
    for (let i = lag, j = 0; i < count; i++, j++) match += bounce[i]! * bounce[j]!;
    if (match / (count - lag) > (repetition * energy) / count) return true;
  }
  return false;
}
