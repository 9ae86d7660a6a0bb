import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { weakerSide } from '~/lib/days/findings';
import type { BySide, SideFigures } from '~/model/day';
import { SIDES } from '~/model/run';

import { Card } from '../card';
import { Table } from '../table';
import { AppText } from '../text';

/** Left turns against right, where a sensor has measured any. */
export function SidesCard({ sides, children }: { sides: BySide; children?: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (SIDES.every(side => sides[side].quality === null)) return null;
  const weaker = weakerSide(sides);
  const row = (label: string, name: keyof SideFigures, show: (value: number | null) => string) => ({
    label,
    values: SIDES.map(side => show(sides[side][name])),
  });

  return (
    <Card title={t('sides.title')}>
      {weaker && <AppText>{t(`sides.${weaker.side}`, { degrees: weaker.degrees })}</AppText>}
      <Table
        testID="sides"
        heads={SIDES.map(side => t(`turn.${side}`))}
        rows={[
          row(t('run.turnCount'), 'count', format.number),
          row(t('sides.edge'), 'edgeAngleDeg', format.degrees),
          row(t('sides.radius'), 'radiusM', format.radius),
          row(t('sides.quality'), 'quality', format.number),
        ]}
      />
      {children}
    </Card>
  );
}
