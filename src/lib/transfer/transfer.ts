import { FileError } from '~/formats/errors';
import type { ExportFormat } from '~/formats/export';
import type { Step } from '~/formats/step';
import type { Files, PickedFile } from '~/lib/ports/files';

import { exportAll, type Exported, exportOne } from './exportRuns';
import { importFiles } from './importFiles';
import { Cancelled, type Job, orFail, RunningJob } from './job';
import type { Phone } from './phone';
import { emptyReport, type ImportReport } from './report';

interface ShareResult extends Exported {
  status: 'shared' | 'cancelled' | 'busy';
}

interface ImportResult extends ImportReport {
  status: 'imported' | 'cancelled' | 'busy';
}

/** Moves runs in and out, one job at a time. It rejects with `FileError` or `NewerFormatError`. */
interface Transfer {
  shareRun(id: string, format: ExportFormat, job: Job): Promise<ShareResult>;
  shareAll(format: ExportFormat, job: Job): Promise<ShareResult>;
  /** A file that cannot be read is in the report, and no reason to reject. */
  importPicked(job: Job): Promise<ImportResult>;
  /** The same for files that another app has handed over. Unless it is busy, it discards them. */
  importOpened(files: PickedFile[], job: Job): Promise<ImportResult>;
  /** Ends the job under way. Once this resolves, it changes the archive no more. */
  stop(): Promise<void>;
}

export function createTransfer({ files, ...phone }: Phone & { files: Files }): Transfer {
  let current: RunningJob | null = null;
  let importing: Promise<unknown> = Promise.resolve();

  /** A second share sheet or picker would throw, so a double tap does nothing. */
  async function alone<T>(job: Job, work: (running: RunningJob) => Promise<T>) {
    if (current) return 'busy';
    current = new RunningJob(job);
    try {
      return await work(current);
    } catch (error) {
      if (error instanceof Cancelled) return 'cancelled';
      throw error;
    } finally {
      current = null;
    }
  }

  async function share(job: Job, write: (step: Step) => Promise<Exported>): Promise<ShareResult> {
    const outcome = await alone(job, async ({ step }) => {
      const canShare = await orFail('export', 'noShareSheet', () => files.canShare());
      if (!canShare) throw new FileError('export', 'noShareSheet');
      return write(step);
    });
    return typeof outcome === 'string'
      ? { status: outcome, skipped: 0, partial: 0 }
      : { status: 'shared', ...outcome };
  }

  async function importFrom(choose: () => Promise<PickedFile[]>, job: Job): Promise<ImportResult> {
    const outcome = await alone(job, async running => {
      const chosen = await orFail('file', 'cannotOpen', choose);
      if (chosen.length === 0) return 'cancelled';
      const work = importFiles(phone, chosen, running);
      importing = work.catch(() => {});
      return work.finally(() => chosen.forEach(file => file.discard()));
    });
    return typeof outcome === 'string'
      ? { status: outcome, ...emptyReport() }
      : { status: 'imported', ...outcome };
  }

  return {
    shareRun: (id, format, job) => share(job, step => exportOne(phone, files, id, format, step)),
    shareAll: (format, job) => share(job, step => exportAll(phone, files, format, step)),
    importPicked: job => importFrom(() => files.pick(), job),
    importOpened: (opened, job) => importFrom(async () => opened, job),
    async stop() {
      current?.stop();
      await importing;
    },
  };
}
