// Files that come in from the picker or from another app.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Source } from '~/formats/content';
import type { PickedFile } from '~/lib/ports/files';
import { attempt } from './attempt';

/** In the cache. The picker copies to the first on iOS, and the app to the second on Android. */
const PICKER_COPIES = 'DocumentPicker';
const OWN_COPIES = 'incoming';
/** In the documents. iOS copies a file there that is opened with the app. */
const INBOX = 'Inbox';

/** Deleting what is not there throws. */
export const remove = (entry: File | Directory) => void attempt(() => entry.delete());

/** The addresses of the files that have been handed on, and not yet discarded. */
const inHand = new Set<string>();
let copyCount = 0;

export const isInHand = (uri: string) => inHand.has(uri);
export const isInInbox = (uri: string) =>
  uri.startsWith('file:') && new File(uri).parentDirectory.name === INBOX;

function sourceOf(file: File): Source {
  if (!file.exists) throw new Error('It is not there.');
  return {
    size: file.size,
    async read(at, count) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = at;
        return handle.readBytes(count);
      } finally {
        handle.close();
      }
    },
  };
}

/** `uri` is Android's `content:` address, or the `file:` one of a copy that iOS has made for the app. */
export function incoming(uri: string, name: string): PickedFile {
  const isCopy = uri.startsWith('file:');
  const folder = new Directory(Paths.cache, OWN_COPIES);
  const copy = isCopy ? new File(uri) : new File(folder, String(copyCount++));
  let copying: Promise<unknown> = Promise.resolve();
  inHand.add(uri);
  return {
    name,
    async open() {
      if (!isCopy) {
        // Most providers can only be read from the start. The copying is on a thread of its own.
        folder.create({ idempotent: true });
        copying = new File(uri).copy(copy, { overwrite: true });
        await copying;
      }
      return sourceOf(copy);
    },
    discard() {
      inHand.delete(uri);
      const removeCopy = () => remove(copy);
      copying.then(removeCopy, removeCopy);
    },
  };
}

/** Removes the copies, but for those in the inbox that are still to be imported. */
export function clearIncoming(): void {
  for (const name of [PICKER_COPIES, OWN_COPIES]) remove(new Directory(Paths.cache, name));
  const waiting = [...inHand].filter(isInInbox).map(uri => new File(uri).name);
  const inbox = new Directory(Paths.document, INBOX);
  if (!inbox.exists) return;
  for (const entry of inbox.list()) if (!waiting.includes(entry.name)) remove(entry);
}
