import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { Turn } from '~/model/run';
import { Badge } from '~/views/components/badge';
import { ListItem } from '~/views/components/list/item';

export function TurnRow({ turn, index }: { turn: Turn; index: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const edge = t('turn.edge', { degrees: format.number(turn.edgeAngleDeg) });

  return (
    <ListItem
      testID="turn-row"
      lead={<Badge value={String(index + 1)} />}
      title={t(`turn.${turn.side}`)}
      detail={
        turn.radiusM === null
          ? edge
          : `${edge} · ${t('turn.radius', { radius: format.radius(turn.radiusM) })}`
      }
      value={format.number(turn.quality)}
      subvalue={t('turn.quality')}
    />
  );
}
