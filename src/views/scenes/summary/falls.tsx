import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { FallEvent } from '~/model/run';
import { Icon } from '~/views/components/icon';
import { ListItem } from '~/views/components/list/item';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Outset } from '~/views/components/page/inset';

export function Falls({ falls, utcOffsetMin }: { falls: FallEvent[]; utcOffsetMin: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!falls.length) return null;

  return (
    <Outset>
      <SectionTitle title={t('summary.falls')} />
      {falls.map(fall => (
        <ListItem
          key={fall.id}
          testID="fall-row"
          lead={<Icon name="warning" color="danger" />}
          title={format.clock(fall.t, utcOffsetMin)}
          detail={t(`summary.outcome.${fall.outcome}`)}
          value={t('summary.peak', { g: format.number(fall.peakG, 1) })}
        />
      ))}
    </Outset>
  );
}
