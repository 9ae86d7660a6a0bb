import { FileError, type FileErrorKind, type FileErrorReason } from '~/formats/errors';
import { NewerFormatError } from '~/lib/storage/errors';

/** The screen's hold on a long piece of work. */
export interface Job {
  /** From 0 to 1, never backward. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/** Reports progress and lets the screen have a turn. Rejects with `Cancelled` once aborted. */
export type Step = (fraction: number) => Promise<void>;

export class Cancelled extends Error {}

/** Work between two turns of the screen. A tap is still answered within a tenth of a second. */
const SLICE_MS = 40;

export function stepsOf({ onProgress, signal }: Job): Step {
  let rested = -Infinity;
  return async fraction => {
    onProgress(fraction);
    // A promise alone would not let touches and drawing through.
    if (Math.abs(Date.now() - rested) >= SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      rested = Date.now();
    }
    if (signal.aborted) throw new Cancelled();
  };
}

/** The steps of part `index` of `count` equal parts. */
export function part(step: Step, index: number, count: number): Step {
  return fraction => step((index + fraction) / count);
}

/** Calls the device or the archive, and names a failure of unknown cause by the likely one. */
export async function orFail<T>(
  kind: FileErrorKind,
  reason: FileErrorReason,
  call: () => T | Promise<T>,
): Promise<T> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof NewerFormatError) throw error;
    throw new FileError(kind, reason, (error as Error).message);
  }
}
