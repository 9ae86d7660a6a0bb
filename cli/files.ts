import { closeSync, fstatSync, openSync, readFileSync, readSync } from 'node:fs';
import { getSystemErrorMap } from 'node:util';

import { type Source, sourceOf } from '~/formats/content';

function orCannotOpen<T>(call: () => T): T {
  try {
    return call();
  } catch (error) {
    const { errno = 0, message } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the file: ${getSystemErrorMap().get(errno)?.[1] ?? message}`);
  }
}

function sourceAt(descriptor: number): Source {
  const stats = fstatSync(descriptor);
  // A pipe can be read only once.
  if (!stats.isFile()) return sourceOf(readFileSync(descriptor));
  return {
    size: stats.size,
    async read(at, count) {
      const bytes = new Uint8Array(count);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, count, at));
    },
  };
}

export async function withFile<T>(file: string, work: (source: Source) => Promise<T>): Promise<T> {
  const descriptor = orCannotOpen(() => openSync(file, 'r'));
  try {
    return await work(orCannotOpen(() => sourceAt(descriptor)));
  } finally {
    closeSync(descriptor);
  }
}
