import { useTranslation } from 'react-i18next';

import { createRunText } from '~/lib/text/runText';

import { useFormat } from './useFormat';

export function useRunText() {
  return createRunText(useTranslation().t, useFormat());
}
