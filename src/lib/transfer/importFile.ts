import { FileError, type FileErrorKind } from '~/formats/errors';
import { MAX_GPX_BYTES, MAX_JSON_BYTES, MAX_ZIP_BYTES, refuseOver } from '~/formats/limits';
import { backupEntries, readBackupEntry } from '~/formats/readBackup';
import { readRunJson, type RunFile } from '~/formats/readJson';
import { firstCharacter, HEAD_BYTES } from '~/formats/text';
import { isZip } from '~/formats/zipReader';
import type { PickedFile } from '~/lib/ports/files';
import type { Archive } from '~/lib/storage/types';
import { ifDamaged } from '~/lib/storage/values';
import type { Run, RunRecord } from '~/model/run';

import { importGpx } from './importGpx';
import { orFail, part, type Step } from './job';
import { mend } from './mend';

export interface Imported {
  added: Run[];
  /** Runs of the file that were stored already, and are left as they were. */
  duplicates: number;
  /** Damaged runs to which the file has added. */
  repaired: number;
}

/** Whether the backup had anything that the stored run lacks. */
async function repair(archive: Archive, backup: RunRecord): Promise<boolean> {
  const stored = await ifDamaged(archive.read(backup.run.id), null);
  const mended = stored ? stored.holes && mend(stored, backup) : backup;
  if (mended) await archive.save(mended);
  return Boolean(mended);
}

/** Stores the runs that are new, and repairs damaged ones. A failure takes the new ones out again. */
async function store(
  archive: Archive,
  kind: FileErrorKind,
  readEach: (take: (file: RunFile) => Promise<void>) => Promise<void>,
): Promise<Imported> {
  const added: Run[] = [];
  const sessionIds = new Set<string>();
  let duplicates = 0;
  let repaired = 0;

  async function take({ record, session }: RunFile): Promise<void> {
    const run = { ...record.run, countsTowardLimit: false };
    if (await archive.has(run.id)) {
      if (await repair(archive, { ...record, run })) repaired++;
      else duplicates++;
      return;
    }
    // The session first, so that a kill never leaves a run without it.
    if (session && !sessionIds.has(session.id)) {
      if (!(await archive.session(session.id))) await archive.saveSession(session);
      sessionIds.add(session.id);
    }
    // Before the save, since one that fails late has stored the run.
    added.push(run);
    await archive.save({ ...record, run });
  }

  try {
    await readEach(file => orFail(kind, 'diskFull', () => take(file)));
  } catch (error) {
    for (const run of added) await orFail(kind, 'diskFull', () => archive.remove(run.id));
    throw error;
  }
  return { added, duplicates, repaired };
}

async function restoreZip(archive: Archive, zip: Uint8Array, step: Step): Promise<Imported> {
  const entries = backupEntries(zip);
  async function readEach(take: (file: RunFile) => Promise<void>, pass: Step): Promise<void> {
    for (const [i, entry] of entries.entries()) {
      const file = await readBackupEntry(entry, () => pass(i / entries.length));
      if (file) await take(file);
    }
  }

  // Every run is checked before the first is stored. They do not fit in memory, so each is read twice.
  let runs = 0;
  await readEach(async () => void runs++, part(step, 0, 2));
  if (runs === 0) throw new FileError('gpx', 'zipWithoutBackup');
  return store(archive, 'backup', take => readEach(take, part(step, 1, 2)));
}

/** Goes by how a file begins, so that one over its kind's limit is never loaded. */
function refuseLarge(head: Uint8Array, size: number): void {
  if (isZip(head)) refuseOver(MAX_ZIP_BYTES, size, 'backup');
  else if (firstCharacter(head) === '{') refuseOver(MAX_JSON_BYTES, size, 'backup');
  else refuseOver(MAX_GPX_BYTES, size, 'gpx');
}

/** Imports a GPX file, or restores a JSON export, single or zipped. Content decides, not the name. */
export async function importFile(
  archive: Archive,
  picked: PickedFile,
  utcOffsetMin: (t: number) => number,
  step: Step,
): Promise<Imported> {
  const read = (count?: number) => orFail('gpx', 'cannotOpen', () => picked.bytes(count));
  if (picked.size > MAX_GPX_BYTES) refuseLarge(await read(HEAD_BYTES), picked.size);
  await step(0);
  const bytes = await read();
  if (isZip(bytes)) return restoreZip(archive, bytes, step);

  const backup = firstCharacter(bytes) === '{' ? readRunJson(bytes) : null;
  const file = backup ?? { record: importGpx(bytes, utcOffsetMin), session: null };
  await step(0.5);
  return store(archive, backup ? 'backup' : 'gpx', take => take(file));
}
