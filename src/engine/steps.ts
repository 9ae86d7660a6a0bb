/** Long work that pauses now and then, and says what share of it is done. */
export type Steps<T> = Generator<number, T, void>;

/** Points between pauses: some 10 ms of the slowest work without a JIT. */
export const STEP_POINTS = 1024;

export function atOnce<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** The same work as the share from `from` to `to` of a longer one. */
export function* stage<T>(steps: Steps<T>, from: number, to: number): Steps<T> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
