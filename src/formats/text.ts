import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** UTF-8, or UTF-16 by its byte order mark. Latin-1 loses only accents, and GPX names go unread. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes);
}

/** Enough for a byte order mark and any blank lines that an editor left at the top. */
export const HEAD_BYTES = 1024;

/** A file's first visible character, which tells XML from JSON without decoding all of it. */
export function firstCharacter(bytes: Uint8Array): string {
  return decodeText(bytes.subarray(0, HEAD_BYTES)).trimStart().charAt(0);
}
