import { useTranslation } from 'react-i18next';

import { createCoachText } from '~/lib/text/coachText';
import { useSettingsStore } from '~/store/settings';

import { useFormat } from './useFormat';

export function useCoachText() {
  const { t } = useTranslation();
  const language = useSettingsStore(state => state.language);
  return { ...createCoachText(t, useFormat(), language), language };
}
