import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { requestPermission } from '~/lib/device/permissions';
import { changeSettings } from '~/store/settings';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { ListItem } from '~/views/components/list/item';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { AppText } from '~/views/components/text';

const PERMISSIONS = [
  { kind: 'location', icon: 'location-outline' },
  { kind: 'motion', icon: 'pulse-outline' },
  { kind: 'notifications', icon: 'notifications-outline' },
  ...(Platform.OS === 'ios' ? ([{ kind: 'systemAlarm', icon: 'alarm-outline' }] as const) : []),
] as const;

export function PermissionsScene() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  const ask = async () => {
    setAsking(true);
    try {
      for (const { kind } of PERMISSIONS) await requestPermission(kind);
    } finally {
      changeSettings({ onboarded: true });
    }
  };

  return (
    <Page rows footer={<Button label={t('common.continue')} disabled={asking} onPress={ask} />}>
      <Inset>
        <AppText>{t('permissions.intro')}</AppText>
      </Inset>
      {PERMISSIONS.map(({ kind, icon }) => (
        <ListItem
          key={kind}
          lead={icon}
          title={t(`permissions.${kind}.title`)}
          detail={t(`permissions.${kind}.why`)}
        />
      ))}
      <Inset>
        <Banner icon="shield-outline" text={t('permissions.fallLimits')} />
      </Inset>
    </Page>
  );
}
