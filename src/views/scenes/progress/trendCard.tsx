import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import type { DayTotals } from '~/lib/storage/types';
import { Card } from '~/views/components/card';
import { Plot } from '~/views/components/chart/plot';
import { Stroke } from '~/views/components/chart/stroke';
import { AppText } from '~/views/components/text';

export const LEAST_DAYS = 2;

interface Props {
  title: string;
  unit: string;
  days: DayTotals[];
  firstDay: number;
  lastDay: number;
  /** A day that gives `null` is a gap in the line. */
  read(day: DayTotals): number | null;
  yMax?: number;
}

export function TrendCard({ title, unit, days, firstDay, lastDay, read, yMax }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const readings = days.map(read);
  const values = readings.filter(value => value !== null);

  return (
    <Card title={title}>
      {values.length < LEAST_DAYS ? (
        <AppText color="muted">{t('progress.unmeasured')}</AppText>
      ) : (
        <Plot
          label={t('progress.chart', {
            title,
            first: format.number(values[0]!),
            last: format.number(values.at(-1)!),
          })}
          xRange={[firstDay, lastDay]}
          xTicks={[0, 1, 2, 3].map(third =>
            Math.round(firstDay + ((lastDay - firstDay) * third) / 3),
          )}
          xLabel={format.shortDay}
          yMax={yMax ?? max(values)!}
          yUnit={unit}
        >
          {({ x, y }) => {
            const spots = readings.map((value, i) =>
              value === null ? null : ([x(days[i]!.day), y(value)] as const),
            );
            return (
              <>
                <Stroke stroke={colors.accent} spots={spots} />
                <Stroke
                  stroke={colors.accent}
                  strokeWidth={7}
                  spots={spots.flatMap(spot => [spot, null])}
                />
              </>
            );
          }}
        </Plot>
      )}
    </Card>
  );
}
