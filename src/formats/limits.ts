import { FileError, type FileErrorKind } from './errors';

const MB = 1024 * 1024;

export const MAX_GPX_BYTES = 50 * MB;
/** The largest GPX becomes a run whose JSON is about three times its size, and that must restore. */
export const MAX_JSON_BYTES = 4 * MAX_GPX_BYTES;
/** A zip is read whole. This is some thousand full ski days. */
export const MAX_ZIP_BYTES = 500 * MB;

export function refuseOver(limit: number, size: number, kind: FileErrorKind): void {
  if (size > limit) throw new FileError(kind, 'tooLarge', `> ${limit / MB} MB`);
}
