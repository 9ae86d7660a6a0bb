import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { Descent } from '~/model/run';
import { Badge } from '~/views/components/badge';
import { ListItem } from '~/views/components/list/item';
import { SectionTitle } from '~/views/components/list/sectionTitle';

/** More would push the turn list out of reach, and slow the opening of a long day. */
const FIRST_SHOWN = 8;

export function Descents({ descents }: { descents: Descent[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!descents.length) return null;

  return (
    <>
      <SectionTitle title={t('summary.descents')} />
      {descents.slice(0, shown).map((descent, i) => (
        <ListItem
          key={descent.startT}
          testID="descent-row"
          lead={<Badge value={format.number(i + 1)} />}
          title={`${t('live.max')} ${format.speed(descent.maxSpeedMs)}`}
          detail={`${t('live.average')} ${format.speed(descent.avgSpeedMs)}`}
          value={format.distance(descent.distanceM)}
          subvalue={`↓ ${format.height(descent.verticalM)}`}
        />
      ))}
      {descents.length > shown && (
        <ListItem
          lead="chevron-down"
          color="accent"
          title={t('summary.allDescents', { total: descents.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </>
  );
}
