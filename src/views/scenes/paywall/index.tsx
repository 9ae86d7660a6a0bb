import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePro } from '~/hooks/usePro';
import { usePrice, usePurchase } from '~/hooks/usePurchase';
import type { SceneProps } from '~/hooks/useRouter';
import { useRunsToday } from '~/hooks/useRunsToday';
import { FREE_RUNS_PER_DAY, runsLeft } from '~/lib/tiers';
import { usePaywallStore } from '~/store/paywall';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { PurchaseProgress } from '~/views/components/purchaseProgress';
import { WatchButton } from '~/views/components/run/watchButton';
import { Poster } from '~/views/components/slope/poster';
import { Line } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

const BENEFITS = ['runs', 'coaching', 'export'] as const;

export function PaywallScene({ route, navigation }: SceneProps<'Paywall'>) {
  const { t } = useTranslation();
  const pro = usePro();
  const price = usePrice();
  const { status, buy, restore } = usePurchase();
  const busy = status === 'busy';

  const resume = usePaywallStore(state => state.resume);
  const { reason } = route.params;
  // Midnight has come while it was open.
  const freeAgain = runsLeft(false, useRunsToday() ?? Infinity) > 0 && reason === 'limit';

  // A purchase can also go through hours after its press. That unlocks, and starts nothing.
  useEffect(() => {
    if (!pro || busy) return;
    navigation.goBack();
    if (status === 'success') resume?.();
  }, [pro, busy, status, navigation, resume]);

  const start = () => {
    navigation.goBack();
    resume?.();
  };

  return (
    <Page rows>
      <Poster
        title={t(`pro.reason.${freeAgain ? 'general' : reason}`, { runs: FREE_RUNS_PER_DAY })}
        text={t('pro.once')}
      />
      <Inset>
        {freeAgain && (
          <Card>
            <AppText weight="bold">{t('pro.newDay', { runs: FREE_RUNS_PER_DAY })}</AppText>
            {resume && <Button huge icon="play" label={t('home.start')} onPress={start} />}
          </Card>
        )}
        <Card title={t('pro.with')}>
          {BENEFITS.map(benefit => (
            <Line key={benefit} gap="m">
              <Icon name="checkmark-circle" />
              <AppText>{t(`pro.benefit.${benefit}`)}</AppText>
            </Line>
          ))}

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
      </Inset>
    </Page>
  );
}
