import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettingName } from '~/hooks/useSettingName';
import type { PickedSetting } from '~/lib/routes';
import { LANGUAGES, UNITS, VERBOSITIES } from '~/model/settings';
import { changeSettings, useSettingsStore } from '~/store/settings';

import { OptionItem } from '../list/option';

const OPTIONS = { language: LANGUAGES, units: UNITS, verbosity: VERBOSITIES };

export function SettingOptions({
  setting,
  onChosen,
}: {
  setting: PickedSetting;
  onChosen?: () => void;
}) {
  const { t } = useTranslation();
  const nameOf = useSettingName();
  const current = useSettingsStore(state => state[setting]);

  return (
    <View role="radiogroup" aria-label={t(`settings.${setting}`)}>
      {OPTIONS[setting].map(option => (
        <OptionItem
          key={option}
          title={nameOf(option)}
          chosen={option === current}
          onPress={() => {
            changeSettings({ [setting]: option });
            onChosen?.();
          }}
        />
      ))}
    </View>
  );
}
