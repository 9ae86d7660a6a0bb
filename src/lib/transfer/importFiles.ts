import type { Source } from '~/formats/content';
import { FileError } from '~/formats/errors';
import { type Found, isLeftOut, readAny } from '~/formats/readAny';
import { part, type Step } from '~/formats/step';
import type { PickedFile } from '~/lib/ports/files';
import type { Archive } from '~/lib/storage/types';

import { Importer } from './importer';
import { orFail, type Pace } from './job';
import type { ImportReport } from './report';

async function* findings(picked: PickedFile, pace: Pace, step: Step): AsyncGenerator<Found> {
  const orCannotOpen = <T>(call: () => Promise<T>) => orFail('file', 'cannotOpen', call);
  let source: Source;
  try {
    source = await orCannotOpen(() => pace.unlessEnded(picked.open()));
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    return yield { path: '', error };
  }
  const read: Source['read'] = (at, count) => orCannotOpen(() => source.read(at, count));
  yield* readAny({ size: source.size, read }, step);
}

async function take(importer: Importer, name: string, found: Found): Promise<void> {
  const { report } = importer;
  if ('error' in found) {
    const file = found.path ? `${name}/${found.path}` : name;
    if (isLeftOut(found)) report.leftOut++;
    else report.failures.push({ file, error: found.error });
  } else if ('backup' in found) {
    await orFail('backup', 'diskFull', () => importer.restore(found.backup, found.step));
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
  archive: Archive,
  files: readonly PickedFile[],
  utcOffsetMin: (t: number) => number,
  pace: Pace,
): Promise<ImportReport> {
  const importer = new Importer(archive, utcOffsetMin);
  try {
    for (const [i, picked] of files.entries()) {
      const step = part(pace.step, i, files.length);
      await step(0);
      for await (const found of findings(picked, pace, step))
        await take(importer, picked.name, found);
      await step(1);
    }
  } catch (error) {
    if (!pace.isStopped) await orFail('file', 'diskFull', () => importer.undo(pace.rest));
    throw error;
  }
  await orFail('file', 'diskFull', () => importer.finish(pace.rest));
  return importer.report;
}
