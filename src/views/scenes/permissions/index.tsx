import { useEffect, useState } from 'react';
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

/** Welcome's Continue lies in the same place, and a double tap must not skip what this page says. */
const DEAF_MS = 1000;

export function PermissionsScene() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(true), DEAF_MS);
    return () => clearTimeout(timer);
  }, []);

  const ask = async () => {
    setAsking(true);
    try {
      for (const { kind } of PERMISSIONS) await requestPermission(kind);
    } finally {
      changeSettings({ onboarded: true });
    }
  };

  return (
    <Page
      rows
      footer={<Button label={t('common.continue')} disabled={asking || !seen} onPress={ask} />}
    >
      <Inset>
        <Banner icon="shield-outline" text={t('permissions.fallLimits')} />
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
    </Page>
  );
}
