import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePro } from '~/hooks/usePro';
import { usePrice, usePurchase } from '~/hooks/usePurchase';
import type { SceneProps } from '~/hooks/useRouter';
import { FREE_RUNS_PER_DAY } from '~/lib/tiers';
import { usePaywallStore } from '~/store/paywall';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Page } from '~/views/components/page';
import { PurchaseProgress } from '~/views/components/purchaseProgress';
import { WatchButton } from '~/views/components/run/watchButton';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

const BENEFITS = ['runs', 'coaching', 'export'] as const;

export function PaywallScene({ route, navigation }: SceneProps<'Paywall'>) {
  const { t } = useTranslation();
  const pro = usePro();
  const price = usePrice();
  const { status, buy, restore } = usePurchase();
  const busy = status === 'busy';

  // Follows the setting and not the button, as a purchase can succeed after its timeout.
  useEffect(() => {
    if (!pro) return;
    navigation.goBack();
    usePaywallStore.getState().resume?.();
  }, [pro, navigation]);

  return (
    <Page>
      <Card title={t(`pro.reason.${route.params.reason}`, { runs: FREE_RUNS_PER_DAY })}>
        {BENEFITS.map(benefit => (
          <Line key={benefit} gap="m">
            <Icon name="checkmark-circle" />
            <AppText>{t(`pro.benefit.${benefit}`)}</AppText>
          </Line>
        ))}
        <AppText color="muted">{t('pro.once')}</AppText>
        <PurchaseProgress status={status} />
        <Button
          label={price ? t('pro.buyFor', { price }) : t('pro.buy')}
          disabled={busy}
          onPress={buy}
        />
        <Button kind="outline" label={t('pro.restore')} disabled={busy} onPress={restore} />
      </Card>
      <Card>
        <AppText>{t('pro.fallsFree')}</AppText>
        <WatchButton />
      </Card>
    </Page>
  );
}
