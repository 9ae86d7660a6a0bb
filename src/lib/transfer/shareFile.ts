import type { Files } from '~/lib/ports/files';

import { orFail } from './job';

type Append = (chunk: string | Uint8Array) => Promise<void>;

/** Has `fill` write a temporary file, and opens the share sheet on it. */
export async function shareFile<T>(
  files: Files,
  { name, mimeType }: { name: string; mimeType: string },
  fill: (append: Append) => Promise<T>,
): Promise<T> {
  const file = await orFail('export', 'diskFull', () => files.create(name, mimeType));
  try {
    const result = await fill(chunk => orFail('export', 'diskFull', () => file.append(chunk)));
    // The file outlives this call: the receiving app may read it after the sheet has closed.
    await orFail('export', 'noShareSheet', () => file.share());
    return result;
  } catch (error) {
    file.discard();
    throw error;
  }
}
