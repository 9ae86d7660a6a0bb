import { useTranslation } from 'react-i18next';

import { useOfferPro, usePro } from '~/hooks/usePro';
import { usePurchase } from '~/hooks/usePurchase';
import { ListItem } from '~/views/components/list/item';
import { LinkItem } from '~/views/components/list/link';
import { PurchaseProgress } from '~/views/components/purchaseProgress';

export function ProRows() {
  const { t } = useTranslation();
  const offerPro = useOfferPro();
  const { status, restore } = usePurchase();

  if (usePro()) return <ListItem lead="star" title={t('pro.owned')} />;
  return (
    <>
      <LinkItem
        lead="star-outline"
        title={t('pro.get')}
        detail={t('pro.once')}
        onPress={() => offerPro('general')}
      />
      <ListItem
        lead="refresh-outline"
        title={t('pro.restore')}
        disabled={status === 'busy'}
        onPress={restore}
      />
      <PurchaseProgress status={status} />
    </>
  );
}
