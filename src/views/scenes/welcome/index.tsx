import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { useSettingName } from '~/hooks/useSettingName';
import { regionalNumber, USUAL_EMERGENCY_NUMBERS } from '~/lib/alert/emergencyNumber';
import { deviceLocale } from '~/lib/device/locale';
import { LANGUAGES, UNITS } from '~/model/settings';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { Button } from '~/views/components/button';
import { EmergencyOptions } from '~/views/components/emergencyOptions';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { Poster } from '~/views/components/slope/poster';
import { Toggle } from '~/views/components/toggle';

export function WelcomeScene() {
  const { t } = useTranslation();
  const router = useRouter();
  const nameOf = useSettingName();
  const { language, units } = useSettingsStore();
  const regional = regionalNumber(deviceLocale().regionCode);

  return (
    <Page
      rows
      footer={
        <Button label={t('common.continue')} onPress={() => router.navigate('Permissions')} />
      }
    >
      <Poster title={t('welcome.title')} text={`${t('welcome.pitch')} ${t('welcome.privacy')}`} />
      <Inset>
        <Toggle
          label={t('settings.language')}
          options={LANGUAGES}
          chosen={language}
          nameOf={nameOf}
          onChoose={chosen => changeSettings({ language: chosen })}
        />
        <Toggle
          label={t('settings.units')}
          options={UNITS}
          chosen={units}
          nameOf={nameOf}
          onChoose={chosen => changeSettings({ units: chosen })}
        />
      </Inset>
      {regional && (
        <EmergencyOptions
          title={t('emergency.label')}
          numbers={[USUAL_EMERGENCY_NUMBERS[0], regional]}
          onChoose={emergencyNumber => changeSettings({ emergencyNumber })}
        />
      )}
    </Page>
  );
}
