/** Work between two turns of the screen. */
const SLICE_MS = 30;

/** Gives a pause to await between the steps of a long job. It lets touches and drawing through. */
export function pacer(): () => Promise<void> {
  let rested = Date.now();
  return async () => {
    if (Math.abs(Date.now() - rested) < SLICE_MS) return;
    await new Promise(resolve => setTimeout(resolve, 0));
    rested = Date.now();
  };
}
