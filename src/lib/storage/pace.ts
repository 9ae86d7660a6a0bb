/** Work between two turns of the screen. With the piece that ends it, it stays within 100 ms. */
const SLICE_MS = 30;

/**
 * Lets touches, drawing and the recorder through during a long job. Timers freeze on a locked
 * Android phone, so a job may rest only between calls to the archive, never within one.
 */
export class Pacer {
  /** Ends a rest whose timer is frozen. */
  wake = () => {};

  constructor(private restedT = Date.now()) {}

  /** To await between the steps of the job. It returns at once until a slice is used up. */
  async rest(): Promise<void> {
    if (Math.abs(Date.now() - this.restedT) < SLICE_MS) return;
    // A promise alone would let nothing through.
    await new Promise<void>(resolve => setTimeout((this.wake = resolve), 0));
    this.restedT = Date.now();
  }
}
