import type { Steps } from '~/engine/steps';

/**
 * Awaited between pieces of long work, with the share that is done. It may let the screen have a
 * turn, or reject to end the work. A share below an earlier one only pauses.
 */
export type Step = (fraction: number) => Promise<void>;

/** The steps of the share from `from` to `to`. */
export function span(step: Step, from: number, to: number): Step {
  return fraction => step(from + fraction * (to - from));
}

/** The steps of part `index` of `count` equal parts. */
export function part(step: Step, index: number, count: number): Step {
  return span(step, index / count, (index + 1) / count);
}

export async function stepThrough<T>(steps: Steps<T>, step: Step): Promise<T> {
  for (;;) {
    const next = steps.next();
    if (next.done) return next.value;
    await step(next.value);
  }
}
