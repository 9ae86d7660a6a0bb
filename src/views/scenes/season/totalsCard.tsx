import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { SeasonTotals } from '~/model/day';
import { known } from '~/model/run';
import { Card } from '~/views/components/card';
import { Stat } from '~/views/components/card/stat';

export function TotalsCard({ season }: { season: SeasonTotals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { verticalM, distanceM } = known(season);

  return (
    <Card testID="season-totals">
      <Stat
        icon="calendar-outline"
        label={t('season.dayCount')}
        value={format.number(season.days.length)}
      />
      <Stat
        icon="repeat-outline"
        label={t('summary.descents')}
        value={format.number(season.descentCount)}
      />
      <Stat
        icon="trending-down-outline"
        label={t('run.vertical')}
        value={format.height(verticalM)}
      />
      <Stat icon="map-outline" label={t('run.distance')} value={format.distance(distanceM)} />
    </Card>
  );
}
