import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { Files } from '~/lib/ports/files';
import { attempt } from './attempt';

// In the cache, which neither platform backs up.
const EXPORTS = 'exports';
const PICKER_COPIES = 'DocumentPicker';

/** Deleting what is not there throws. */
export const remove = (entry: File | Directory) => void attempt(() => entry.delete());

/** Through a handle, because on a full iPhone `File.write` with `append` crashes and does not throw. */
export function append(file: File, chunk: string | Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk);
  } finally {
    handle.close();
  }
}

function head(file: File, count: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(count);
  } finally {
    handle.close();
  }
}

let exportCount = 0;

export const files: Files = {
  canShare: isAvailableAsync,
  create(name, mimeType) {
    // Runs of one minute share a name, and another app may still be reading the last export.
    const folder = new Directory(Paths.cache, EXPORTS, String(exportCount++));
    folder.create({ intermediates: true, idempotent: true });
    const file = new File(folder, name);
    file.create({ overwrite: true });
    return {
      append: chunk => append(file, chunk),
      share: () => shareAsync(file.uri, { mimeType }),
      discard: () => remove(folder),
    };
  },
  async pick() {
    // With any narrower type, both platforms grey out some GPX files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return {
      size: file.size,
      bytes: async count => (count ? head(file, count) : file.bytes()),
      discard: () => remove(file),
    };
  },
  clearTemporary() {
    for (const name of [EXPORTS, PICKER_COPIES]) remove(new Directory(Paths.cache, name));
  },
};
