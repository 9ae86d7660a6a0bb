import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '~/lib/ports/files';
import { clearIncoming, incoming, remove } from './incoming';

// In the cache, which neither platform backs up.
const EXPORTS = 'exports';

export { remove };

/** Through a handle, because on a full iPhone `File.write` with `append` crashes and does not throw. */
export function append(file: File, chunk: string | Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk);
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
    // With any narrower type, both platforms grey out some GPX files. Android would copy on the
    // screen's thread, and fail for all files if one cannot be read.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory,
    });
    return (assets ?? []).map(({ uri, name }) => incoming(uri, name));
  },
  clearTemporary() {
    remove(new Directory(Paths.cache, EXPORTS));
    clearIncoming();
  },
};
