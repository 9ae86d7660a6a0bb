import { useTranslation } from 'react-i18next';

import { useOfferPro } from '~/hooks/usePro';

import { Button } from '../button';

/** Stands where subscores are left out for the free tier. */
export function MoreWithPro() {
  const { t } = useTranslation();
  const offerPro = useOfferPro();
  return (
    <Button
      kind="outline"
      icon="lock-closed-outline"
      label={t('summary.moreWithPro')}
      onPress={() => offerPro('general')}
    />
  );
}
