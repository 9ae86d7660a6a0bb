import { FileError, type FileErrorKind, type FileErrorReason } from '~/formats/errors';
import type { Step } from '~/formats/step';
import { NewerFormatError } from '~/lib/storage/errors';

/** The screen's hold on a long piece of work. */
export interface Job {
  /** From 0 to 1, never backward. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export class Cancelled extends Error {}

/** Work between two turns of the screen. With the piece that ends it, it stays within 100 ms. */
const SLICE_MS = 30;

/**
 * Lets the screen and the recorder have their turns during a job. Timers freeze on a locked Android
 * phone, so a job rests only between calls to the archive, and `stop` wakes it.
 */
export class Pace {
  isStopped = false;

  private done = 0;
  private rested = -Infinity;
  private wake = () => {};

  constructor(private readonly job: Job) {}

  /** Reports progress. Rejects with `Cancelled` once the job is aborted or stopped. */
  readonly step: Step = async fraction => {
    this.done = Math.min(1, Math.max(this.done, fraction));
    this.job.onProgress(this.done);
    await this.rest(fraction);
    if (this.job.signal.aborted) throw new Cancelled();
  };

  /** For tidying up, which only `stop` ends. */
  readonly rest: Step = async () => {
    if (!this.isStopped && Math.abs(Date.now() - this.rested) >= SLICE_MS) {
      // A promise alone would not let touches and drawing through.
      await new Promise<void>(resolve => setTimeout((this.wake = resolve), 0));
      this.rested = Date.now();
    }
    if (this.isStopped) throw new Cancelled();
  };

  /** For a call to the device that may take long, and cannot itself be cancelled. */
  unlessEnded<T>(call: Promise<T>): Promise<T> {
    const { signal } = this.job;
    return new Promise((resolve, reject) => {
      const cancel = (this.wake = () => reject(new Cancelled()));
      signal.addEventListener('abort', cancel);
      void call.then(resolve, reject).then(() => signal.removeEventListener('abort', cancel));
    });
  }

  /** Ends the job without any tidying up. */
  stop(): void {
    this.isStopped = true;
    this.wake();
  }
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
    if (error instanceof NewerFormatError || error instanceof Cancelled) throw error;
    throw new FileError(kind, reason, (error as Error).message);
  }
}
