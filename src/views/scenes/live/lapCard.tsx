import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { facilityName } from '~/lib/text/place';
import type { Facility } from '~/model/facility';
import { Card } from '~/views/components/card';
import { FigureRow } from '~/views/components/figure';

import { LiveFigure } from './liveFigure';

export function LapCard({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card title={facilityName(facility, t, format)}>
      <FigureRow>
        <LiveFigure large label={t('live.runs')} read={state => format.number(state.runCount)} />
        <LiveFigure
          large
          label={t('run.vertical')}
          read={state => format.height(state.verticalM)}
        />
      </FigureRow>
    </Card>
  );
}
