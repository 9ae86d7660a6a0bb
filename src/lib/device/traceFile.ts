import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TraceFile } from '~/lib/ports/traceFile';
import { append, remove } from './files';

/** A trace must not take the room that the run itself needs. */
const LEAST_FREE_BYTES = 100 * 2 ** 20;

// In the cache, which neither platform backs up.
const folder = () => new Directory(Paths.cache, 'trace');

function kept(): File | undefined {
  return folder().exists
    ? folder()
        .list()
        .find(entry => entry instanceof File)
    : undefined;
}

export const traceFile: TraceFile = {
  describe() {
    const file = kept();
    return file?.size ? { name: file.name, bytes: file.size } : null;
  },
  begin(name) {
    remove(folder());
    folder().create({ intermediates: true, idempotent: true });
    new File(folder(), name).create({ overwrite: true });
  },
  append(bytes) {
    if (Paths.availableDiskSpace < LEAST_FREE_BYTES) throw new Error('Storage is short');
    append(kept()!, bytes);
  },
  share: async () => shareAsync(kept()!.uri, { mimeType: 'application/gzip' }),
  remove: () => remove(folder()),
};
