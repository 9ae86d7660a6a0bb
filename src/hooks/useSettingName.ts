import { useTranslation } from 'react-i18next';

import type { PickedSetting } from '~/lib/routes';
import { LANGUAGE_NAMES, type Language, type Settings } from '~/model/settings';

const isLanguage = (value: string): value is Language => value in LANGUAGE_NAMES;

/** Names a value of the language, units or coaching setting. */
export function useSettingName() {
  const { t } = useTranslation();
  return (value: Settings[PickedSetting]) =>
    isLanguage(value) ? LANGUAGE_NAMES[value] : t(`settings.option.${value}`);
}
