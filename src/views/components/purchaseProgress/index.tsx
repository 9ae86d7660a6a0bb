import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { PurchaseStatus } from '~/hooks/usePurchase';
import { useTheme } from '~/hooks/useTheme';

import { Banner } from '../banner';

/** The wait for the store, then its answer where that needs words. */
export function PurchaseProgress({ status }: { status: PurchaseStatus }) {
  const { t } = useTranslation();
  const colors = useTheme();

  if (status === 'busy')
    return <ActivityIndicator aria-label={t('pro.waiting')} size="large" color={colors.accent} />;
  if (status === null || status === 'success' || status === 'cancelled') return null;
  return <Banner text={t(`pro.status.${status}`)} />;
}
