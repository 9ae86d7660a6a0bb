// What some seconds of slices show, read as a trail would read them. A plain watch keeps none.
import { sum } from 'd3-array';

import { Carriage } from '~/engine/motion/carriage';
import type { Slice } from '~/engine/motion/slice';
import { FIRM_FORCE_G } from '~/engine/turns/measure';
import { TurnFinder } from '~/engine/turns/turnFinder';

export function steppingMs(slices: readonly Slice[]): number {
  const carriage = new Carriage(() => false);
  return sum(slices, slice => {
    carriage.add(slice);
    return carriage.stepsMs > 0 ? slice.toT - slice.fromT : 0;
  });
}

/** The time spent in turns that bent the path. A body that slides yaws without doing so. */
export function turningMs(slices: readonly Slice[]): number {
  let ms = 0;
  const finder = new TurnFinder(({ onSkis, forceG, startT, endT }) => {
    if (onSkis && forceG >= FIRM_FORCE_G) ms += endT - startT;
  });
  for (const { fromT, toT, spin, accel, afterGap } of slices) {
    if (spin) finder.moment(toT, afterGap ? null : toT - fromT, spin, accel);
  }
  finder.finish();
  return ms;
}
