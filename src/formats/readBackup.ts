import { sum } from 'd3-array';

import { FileError } from './errors';
import { MAX_JSON_BYTES, refuseOver } from './limits';
import { readRunJson, type RunFile } from './readJson';
import { unzipEntry, type ZipEntry, zipEntries } from './zipReader';

/** A track packs about 10 to 1, and one without any sensor data under 100 to 1. */
const MAX_COMPRESSION = 250;
/** JSON in any folder, but not the `._` shadows that macOS adds when it zips one again. */
const JSON_NAME = /(^|\/)[^./][^/]*\.json$/i;

/** The entries of an all-runs zip that may hold a run. Nothing is unpacked yet. */
export function backupEntries(zip: Uint8Array): ZipEntry[] {
  const entries = zipEntries(zip).filter(({ name }) => JSON_NAME.test(name));
  if (sum(entries, ({ size }) => size) > MAX_COMPRESSION * zip.length) {
    throw new FileError('backup', 'runaway');
  }
  for (const { size } of entries) refuseOver(MAX_JSON_BYTES, size, 'backup');
  return entries;
}

/** `readRunJson` for an entry, with its name in any error. */
export async function readBackupEntry(
  entry: ZipEntry,
  pause: () => Promise<void>,
): Promise<RunFile | null> {
  const bytes = await unzipEntry(entry, pause);
  try {
    return readRunJson(bytes);
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const detail = error.detail ? `${entry.name}: ${error.detail}` : entry.name;
    throw new FileError(error.kind, error.reason, detail);
  }
}
