import type { OutgoingFile } from '~/lib/ports/files';
import type { TraceFile } from '~/lib/ports/traceFile';
import { files } from './files';

/** In memory, so until the page is closed. */
let kept: { name: string; bytes: number; file: OutgoingFile } | null = null;

export const traceFile: TraceFile = {
  describe: () => (kept?.bytes ? { name: kept.name, bytes: kept.bytes } : null),
  begin(name) {
    kept = { name, bytes: 0, file: files.create(name, 'application/gzip') };
  },
  append(bytes) {
    kept!.file.append(bytes);
    kept!.bytes += bytes.length;
  },
  share: () => kept!.file.share(),
  remove() {
    kept = null;
  },
};
