import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { Button } from '~/views/components/button';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { SettingOptions } from '~/views/components/settingOptions';
import { AppText } from '~/views/components/text';

export function WelcomeScene() {
  const { t } = useTranslation();
  const router = useRouter();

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
    </Page>
  );
}
