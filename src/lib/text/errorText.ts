import type { ParseKeys } from 'i18next';

import { i18n } from '~/lib/i18n';
import { NewerFormatError } from '~/lib/storage/errors';

/** What to tell the user: the error's cause where it names one, and else the likely one. */
export function errorText(error: unknown, fallbackKey: ParseKeys & `errors.${string}`): string {
  return i18n.t(error instanceof NewerFormatError ? 'errors.newerFormat' : fallbackKey);
}
