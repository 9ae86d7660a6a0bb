import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { type Content, HEAD_BYTES, readChunks } from './content';
import type { Step } from './step';

/** UTF-8, or UTF-16 by its byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes);
}

/** A file's first visible character, which tells XML from JSON without decoding all of it. */
export function firstCharacter(bytes: Uint8Array): string {
  return decodeText(bytes.subarray(0, HEAD_BYTES)).trimStart().charAt(0);
}

/** `decodeText` a chunk at a time. `encoding` is for a file without a byte order mark. */
export function readText(
  content: Content,
  { maxBytes, encoding }: { maxBytes: number; encoding?: string },
  step: Step,
  take: (text: string) => void,
): Promise<void> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  return readChunks(content, maxBytes, step, bytes => {
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? encoding);
    take(decoder.decode(bytes, { stream: true }));
  });
}

export function jsonOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
