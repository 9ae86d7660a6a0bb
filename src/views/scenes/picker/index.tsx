import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SceneProps } from '~/hooks/useRouter';
import { useSettingName } from '~/hooks/useSettingName';
import { LANGUAGES, UNITS, VERBOSITIES } from '~/model/settings';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { OptionItem } from '~/views/components/list/option';
import { Page } from '~/views/components/page';

const OPTIONS = { language: LANGUAGES, units: UNITS, verbosity: VERBOSITIES };

export function PickerScene({ route, navigation }: SceneProps<'Picker'>) {
  const { setting } = route.params;
  const { t } = useTranslation();
  const nameOf = useSettingName();
  const current = useSettingsStore(state => state[setting]);

  return (
    <Page rows>
      <View role="radiogroup" aria-label={t(`settings.${setting}`)}>
        {OPTIONS[setting].map(option => (
          <OptionItem
            key={option}
            title={nameOf(option)}
            chosen={option === current}
            onPress={() => {
              changeSettings({ [setting]: option });
              navigation.goBack();
            }}
          />
        ))}
      </View>
    </Page>
  );
}
