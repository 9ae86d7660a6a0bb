import { atOnce, STEP_POINTS, type Steps } from '~/engine/steps';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { RunRecord } from '~/model/run';

import { FORMAT_KEY } from './keys';

/** Work between two turns of the screen. With the piece that ends it, it stays within 100 ms. */
const SLICE_MS = 30;

/**
 * Lets touches, drawing and the recorder through during a long job. A job may rest so only between
 * calls to the archive: nothing that a locked phone might hold up may hold up a checkpoint.
 */
export class Pacer {
  /** Ends a rest at once. */
  wake = () => {};

  constructor(private restedT = Date.now()) {}

  /** To await between the steps of the job. It returns at once until a slice is used up. */
  async rest(): Promise<void> {
    if (Math.abs(Date.now() - this.restedT) < SLICE_MS) return;
    // A promise alone would let nothing through.
    await new Promise<void>(resolve => {
      setTimeout((this.wake = resolve), 0);
      // This one comes on a locked Android phone too. Node and Safari have none.
      globalThis.requestIdleCallback?.(() => resolve());
    });
    this.restedT = Date.now();
  }
}

/**
 * The way to rest within a call to the archive. On a phone a read lets everything else through,
 * and is answered also when the phone is locked.
 */
export async function restOn(store: KeyValueStore): Promise<void> {
  await store.getItem(FORMAT_KEY).catch(() => {});
}

/** Any work on a run with no more points fits a slice. */
const SLICE_POINTS = 3 * STEP_POINTS;

/** Does work on a run within a call to the archive. */
export async function inSteps<T>(
  store: KeyValueStore,
  { points }: Pick<RunRecord, 'points'>,
  steps: Steps<T>,
): Promise<T> {
  if (points.length <= SLICE_POINTS) return atOnce(steps);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await restOn(store);
  }
}
