import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';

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
  /** Days on different scales are not joined, and not set against each other. */
  scaleOf?(day: DayTotals): number | null;
}

/** For each day, whether its scale differs from that of the last day that had one. */
function scaleChanges(scales: (number | null)[]): boolean[] {
  let last: number | null = null;
  return scales.map(scale => {
    const changed = scale !== null && last !== null && scale !== last;
    last = scale ?? last;
    return changed;
  });
}

export function TrendCard({ title, unit, days, firstDay, lastDay, read, yMax, scaleOf }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const readings = days.map(read);
  const values = readings.filter(value => value !== null);
  const changed = scaleChanges(days.map(day => scaleOf?.(day) ?? null));
  const alike = readings
    .slice(Math.max(0, changed.lastIndexOf(true)))
    .filter(value => value !== null);

  return (
    <Card title={title}>
      {values.length < LEAST_DAYS ? (
        <AppText color="muted">{t('progress.unmeasured')}</AppText>
      ) : (
        <Plot
          label={t('progress.chart', {
            title,
            first: format.number(alike[0]!),
            last: format.number(alike.at(-1)!),
          })}
          xRange={[firstDay, lastDay]}
          xTicks={[0, 1, 2, 3].map(third =>
            Math.round(firstDay + ((lastDay - firstDay) * third) / 3),
          )}
          xLabel={format.shortDay}
          yMax={yMax ?? max(values)!}
          yUnit={unit}
        >
          {({ x, y, top, bottom }) => {
            const spots = readings.map((value, i) =>
              value === null ? null : ([x(days[i]!.day), y(value)] as const),
            );
            return (
              <>
                {days.map(({ day }, i) => {
                  const at = changed[i] && (x(day) + x(days[i - 1]!.day)) / 2;
                  return (
                    at && (
                      <Line
                        key={day}
                        testID="scale-mark"
                        x1={at}
                        x2={at}
                        y1={top}
                        y2={bottom}
                        stroke={colors.muted}
                        strokeDasharray="4 4"
                      />
                    )
                  );
                })}
                <Stroke
                  stroke={colors.accent}
                  spots={spots.flatMap((spot, i) => (changed[i] ? [null, spot] : [spot]))}
                />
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
      {changed.includes(true) && (
        <AppText size="small" color="muted">
          {t('progress.scalesChanged')}
        </AppText>
      )}
    </Card>
  );
}
