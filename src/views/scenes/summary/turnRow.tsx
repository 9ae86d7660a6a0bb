import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { Turn } from '~/model/run';
import { Badge } from '~/views/components/badge';
import { ListItem } from '~/views/components/list/item';

export function TurnRow({ turn, index }: { turn: Turn; index: number }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListItem
      testID="turn-row"
      lead={<Badge value={String(index + 1)} />}
      title={t(`turn.${turn.side}`)}
      detail={t('turn.detail', {
        radius: format.radius(turn.radiusM),
        edge: format.number(turn.edgeAngleDeg),
      })}
      value={format.number(turn.quality)}
      subvalue={t('turn.quality')}
    />
  );
}
