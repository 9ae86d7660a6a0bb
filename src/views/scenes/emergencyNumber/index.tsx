import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SceneProps } from '~/hooks/useRouter';
import { parseEmergencyNumber, USUAL_EMERGENCY_NUMBERS } from '~/lib/alert/emergencyNumber';
import { deviceLocale } from '~/lib/device/locale';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { Button } from '~/views/components/button';
import { EmergencyOptions } from '~/views/components/emergencyOptions';
import { Field } from '~/views/components/field';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';

const parse = (typed: string) => parseEmergencyNumber(typed, deviceLocale().regionCode);

export function EmergencyNumberScene({ navigation }: SceneProps<'EmergencyNumber'>) {
  const { t } = useTranslation();
  const saved = useSettingsStore(state => state.emergencyNumber);
  const [typed, setTyped] = useState(saved);
  const [refused, setRefused] = useState(false);

  const save = (text: string) => {
    const emergencyNumber = parse(text);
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
          error={refused && !parse(typed) ? t('emergency.invalid') : undefined}
          onChangeText={setTyped}
          onSubmitEditing={() => save(typed)}
        />
        <Button label={t('common.save')} onPress={() => save(typed)} />
      </Inset>
      <EmergencyOptions
        title={t('emergency.usual')}
        numbers={USUAL_EMERGENCY_NUMBERS}
        onChoose={save}
      />
    </Page>
  );
}
