import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SceneProps } from '~/hooks/useRouter';
import { parseEmergencyNumber, USUAL_EMERGENCY_NUMBERS } from '~/lib/alert/emergencyNumber';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { Button } from '~/views/components/button';
import { Field } from '~/views/components/field';
import { OptionItem } from '~/views/components/list/option';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';

export function EmergencyNumberScene({ navigation }: SceneProps<'EmergencyNumber'>) {
  const { t } = useTranslation();
  const saved = useSettingsStore(state => state.emergencyNumber);
  const [typed, setTyped] = useState(saved);
  const [refused, setRefused] = useState(false);

  const save = (text: string) => {
    const emergencyNumber = parseEmergencyNumber(text);
    if (!emergencyNumber) return setRefused(true);
    changeSettings({ emergencyNumber });
    navigation.goBack();
  };

  return (
    <Page rows>
      <Inset>
        <Field
          label={t('emergency.label')}
          inputMode="tel"
          value={typed}
          error={refused && !parseEmergencyNumber(typed) ? t('emergency.invalid') : undefined}
          onChangeText={setTyped}
          onSubmitEditing={() => save(typed)}
        />
        <Button label={t('common.save')} onPress={() => save(typed)} />
      </Inset>
      <SectionTitle title={t('emergency.usual')} />
      <View role="radiogroup" aria-label={t('emergency.usual')}>
        {USUAL_EMERGENCY_NUMBERS.map(({ id, number }) => (
          <OptionItem
            key={id}
            title={t(`emergency.service.${id}`)}
            value={number}
            chosen={number === saved}
            onPress={() => save(number)}
          />
        ))}
      </View>
    </Page>
  );
}
