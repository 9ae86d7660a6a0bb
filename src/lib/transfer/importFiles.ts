import type { Source } from '~/formats/content';
import { FileError } from '~/formats/errors';
import { type Found, isLeftOut, readAny } from '~/formats/readAny';
import { part, type Step } from '~/formats/step';
import type { PickedFile } from '~/lib/ports/files';

import { Importer } from './importer';
import { orFail, type RunningJob } from './job';
import type { Phone } from './phone';
import type { ImportReport } from './report';

async function* findings(picked: PickedFile, job: RunningJob, step: Step): AsyncGenerator<Found> {
  const orCannotOpen = <T>(call: () => Promise<T>) => orFail('file', 'cannotOpen', call);
  let source: Source;
  try {
    source = await orCannotOpen(() => job.unlessEnded(picked.open()));
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    return yield { path: '', error };
  }
  const read: Source['read'] = (at, count) => orCannotOpen(() => source.read(at, count));
  yield* readAny({ size: source.size, read }, step);
}

async function take(importer: Importer, name: string, found: Found): Promise<void> {
  const { report } = importer;
  const file = found.path ? `${name}/${found.path}` : name;
  if ('error' in found) {
    if (isLeftOut(found)) report.leftOut++;
    else report.failures.push({ file, error: found.error });
  } else if ('backup' in found) {
    const { backup, step } = found;
    if ('skiers' in backup) importer.skiers.push(backup.skiers);
    else await orFail('backup', 'diskFull', () => importer.restore(backup, step));
    // Every run of a pupil has their learner, and one mention will do.
    if (backup.lostLearner && !report.failures.some(({ error }) => error.reason === 'coachLost')) {
      report.failures.push({ file, error: new FileError('backup', 'coachLost') });
    }
  } else {
    for (const [i, day] of found.days.entries()) {
      const step = part(found.step, i, found.days.length);
      await orFail('file', 'diskFull', () => importer.importDay(day, step));
    }
  }
}

/**
 * Imports tracks and restores backups, whatever the files are named. A bad file is reported and the
 * others go on. Cancelling, or a failure of the archive, takes the new runs out again.
 */
export async function importFiles(
  phone: Phone,
  files: readonly PickedFile[],
  job: RunningJob,
): Promise<ImportReport> {
  const importer = new Importer(phone);
  const orDiskFull = (call: () => Promise<void>) => orFail('file', 'diskFull', call);
  try {
    for (const [i, picked] of files.entries()) {
      const step = part(job.step, i, files.length);
      await step(0);
      for await (const found of findings(picked, job, step))
        await take(importer, picked.name, found);
      await step(1);
    }
    await orDiskFull(() => importer.complete(job.step));
  } catch (error) {
    if (!job.isStopped) await orDiskFull(() => importer.undo(job.rest));
    throw error;
  }
  await orDiskFull(() => importer.commit(job.rest));
  return importer.report;
}
