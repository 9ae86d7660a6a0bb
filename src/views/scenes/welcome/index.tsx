import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { regionalNumber, USUAL_EMERGENCY_NUMBERS } from '~/lib/alert/emergencyNumber';
import { deviceLocale } from '~/lib/device/locale';
import { changeSettings } from '~/store/settings';
import { Button } from '~/views/components/button';
import { EmergencyOptions } from '~/views/components/emergencyOptions';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { SettingOptions } from '~/views/components/settingOptions';
import { AppText } from '~/views/components/text';

export function WelcomeScene() {
  const { t } = useTranslation();
  const router = useRouter();
  const regional = regionalNumber(deviceLocale().regionCode);

  return (
    <Page
      rows
      footer={
        <Button label={t('common.continue')} onPress={() => router.navigate('Permissions')} />
      }
    >
      <Inset>
        <AppText size="title" weight="bold">
          {t('welcome.pitch')}
        </AppText>
        <AppText color="muted">{t('welcome.privacy')}</AppText>
      </Inset>
      <SectionTitle title={t('settings.language')} />
      <SettingOptions setting="language" />
      <SectionTitle title={t('settings.units')} />
      <SettingOptions setting="units" />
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
