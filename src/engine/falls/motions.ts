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

/** A slide or a tuck shows steps or turns by chance, but not for this share of its time. */
const CHANCE_SHARE = 1 / 3;

const chanceMs = (slices: readonly Slice[]) =>
  CHANCE_SHARE * sum(slices, ({ fromT, toT }) => toT - fromT);

export const showsWalking = (slices: readonly Slice[]) => steppingMs(slices) > chanceMs(slices);
export const showsSkiing = (slices: readonly Slice[]) => turningMs(slices) > chanceMs(slices);

/** The time spent in turns that bent the path. A body that slides yaws without doing so. */
function turningMs(slices: readonly Slice[]): number {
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
