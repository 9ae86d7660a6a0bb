import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { SeasonTotals } from '~/model/day';
import { known } from '~/model/run';
import { Card } from '~/views/components/card';
import { FigureGrid } from '~/views/components/figure';

export function TotalsCard({ season }: { season: SeasonTotals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { verticalM, distanceM } = known(season);

  return (
    <Card testID="season-totals">
      <FigureGrid
        figures={[
          { label: t('season.dayCount'), value: format.number(season.days.length) },
          { label: t('summary.descents'), value: format.number(season.descentCount) },
          { label: t('run.vertical'), value: format.height(verticalM) },
          { label: t('run.distance'), value: format.distance(distanceM) },
        ]}
      />
    </Card>
  );
}
