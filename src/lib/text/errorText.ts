import type { ParseKeys } from 'i18next';

import { CorrectionError } from '~/engine/run/correctParts';
import type { FileError } from '~/formats/errors';
import { i18n } from '~/lib/i18n';
import { NewerFormatError } from '~/lib/storage/errors';

/** What to tell the user: the error's cause where it names one, and else the likely one. */
export function errorText(error: unknown, fallbackKey: ParseKeys & `errors.${string}`): string {
  if (error instanceof CorrectionError) return i18n.t(`correct.refused.${error.reason}`);
  return i18n.t(error instanceof NewerFormatError ? 'errors.newerFormat' : fallbackKey);
}

/** What went wrong with a file, and why. A full storage is no fault of the file's. */
export function fileErrorText({ kind, reason }: Pick<FileError, 'kind' | 'reason'>) {
  const noRoom = reason === 'diskFull' && kind !== 'export';
  return {
    text: i18n.t(`files.failed.${noRoom ? 'noRoom' : kind}`),
    detail: i18n.t(`files.reason.${reason}`),
  };
}
