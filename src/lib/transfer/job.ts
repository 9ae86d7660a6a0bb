import { FileError, type FileErrorKind, type FileErrorReason } from '~/formats/errors';
import type { Step } from '~/formats/step';
import { NewerFormatError } from '~/lib/storage/errors';
import { Pacer } from '~/lib/storage/pace';

/** The screen's hold on a long piece of work. */
export interface Job {
  /** From 0 to 1, never backward. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export class Cancelled extends Error {}

/** Reports a job's progress, lets the screen and the recorder have their turns, and ends it. */
export class RunningJob {
  isStopped = false;

  private done = 0;
  private readonly pacer = new Pacer(-Infinity);
  private giveUp = () => {};

  constructor(private readonly job: Job) {}

  /** Rejects with `Cancelled` once the job is aborted or stopped. */
  readonly step: Step = async fraction => {
    this.done = Math.min(1, Math.max(this.done, fraction));
    this.job.onProgress(this.done);
    await this.rest();
    if (this.job.signal.aborted) throw new Cancelled();
  };

  /** For tidying up, which only `stop` ends. */
  readonly rest = async (): Promise<void> => {
    if (!this.isStopped) await this.pacer.rest();
    if (this.isStopped) throw new Cancelled();
  };

  /** For a call to the device that may take long, and cannot itself be cancelled. */
  unlessEnded<T>(call: Promise<T>): Promise<T> {
    const { signal } = this.job;
    return new Promise((resolve, reject) => {
      const cancel = (this.giveUp = () => reject(new Cancelled()));
      signal.addEventListener('abort', cancel);
      void call.then(resolve, reject).then(() => signal.removeEventListener('abort', cancel));
    });
  }

  /** Ends the job without any tidying up. */
  stop(): void {
    this.isStopped = true;
    this.pacer.wake();
    this.giveUp();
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
