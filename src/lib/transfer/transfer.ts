import { FileError } from '~/formats/errors';
import type { ExportFormat } from '~/formats/export';

import { exportAll, type Exported, exportOne, type TransferParts } from './exportRuns';
import { type Imported, importFile } from './importFile';
import { Cancelled, type Job, orFail, type Step, stepsOf } from './job';

interface ShareResult extends Exported {
  status: 'shared' | 'cancelled' | 'busy';
}

interface ImportResult extends Imported {
  status: 'imported' | 'cancelled' | 'busy';
}

/** Moves runs in and out, one job at a time. It rejects with `FileError` or `NewerFormatError`. */
interface Transfer {
  shareRun(id: string, format: ExportFormat, job: Job): Promise<ShareResult>;
  shareAll(format: ExportFormat, job: Job): Promise<ShareResult>;
  importPicked(job: Job): Promise<ImportResult>;
}

export function createTransfer(parts: TransferParts): Transfer {
  const { archive, files, utcOffsetMin } = parts;
  let busy = false;

  /** A second share sheet or picker would throw, so a double tap does nothing. */
  async function alone<T>(work: () => Promise<T>): Promise<T | 'busy' | 'cancelled'> {
    if (busy) return 'busy';
    busy = true;
    try {
      return await work();
    } catch (error) {
      if (error instanceof Cancelled) return 'cancelled';
      throw error;
    } finally {
      busy = false;
    }
  }

  async function share(job: Job, write: (step: Step) => Promise<Exported>): Promise<ShareResult> {
    const outcome = await alone(async () => {
      const canShare = await orFail('export', 'noShareSheet', () => files.canShare());
      if (!canShare) throw new FileError('export', 'noShareSheet');
      return write(stepsOf(job));
    });
    return typeof outcome === 'string'
      ? { status: outcome, skipped: 0, partial: 0 }
      : { status: 'shared', ...outcome };
  }

  async function importPicked(job: Job): Promise<ImportResult> {
    const outcome = await alone(async () => {
      const picked = await orFail('gpx', 'cannotOpen', () => files.pick());
      if (!picked) return 'cancelled';
      try {
        const imported = await importFile(archive, picked, utcOffsetMin, stepsOf(job));
        job.onProgress(1);
        return imported;
      } finally {
        picked.discard();
      }
    });
    return typeof outcome === 'string'
      ? { status: outcome, added: [], duplicates: 0, repaired: 0 }
      : { status: 'imported', ...outcome };
  }

  return {
    shareRun: (id, format, job) => share(job, step => exportOne(parts, id, format, step)),
    shareAll: (format, job) => share(job, step => exportAll(parts, format, step)),
    importPicked,
  };
}
