import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';

import { Plot } from '../chart/plot';
import type { ChartProps } from './bands';
import { gradeOf, GRADES } from './looks';
import { timeAxis } from './timeAxis';

/** Each turn as a bar as tall as its quality: left turns upward, right turns downward. */
export const TurnChart = memo(function TurnChart({ stretch, ...rest }: ChartProps) {
  const { t } = useTranslation();
  const colors = useTheme();

  return (
    <Plot
      label={t('chart.turns')}
      xAxis={timeAxis(stretch, useFormat())}
      yRange={[-100, 100]}
      yUnit={t('chart.turnAxis')}
      {...rest}
    >
      {({ x, y }) =>
        GRADES.map(grade => (
          <Path
            key={grade.name}
            fill={colors[grade.name]}
            d={stretch.turns
              .filter(turn => gradeOf(turn.quality) === grade)
              .map(({ startT, endT, side, quality }) => {
                const tip = y(side === 'left' ? quality : -quality);
                return `M${x(startT)} ${y(0)}V${tip}H${x(endT)}V${y(0)}z`;
              })
              .join('')}
          />
        ))
      }
    </Plot>
  );
});
