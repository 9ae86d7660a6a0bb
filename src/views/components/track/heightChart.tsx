import { extent } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { heightsOf } from '~/lib/days/stretch';
import type { TrackPoint } from '~/model/run';

import { Plot } from '../chart/plot';
import { Stroke } from '../chart/stroke';
import { strandsByLook } from '../trace/strands';
import { Bands, type ChartProps, pointsInRange } from './bands';
import { phaseLook } from './looks';
import { timeAxis } from './timeAxis';

/** Height over time, drawn by what the skier was doing. Without heights, the segments alone. */
export const HeightChart = memo(function HeightChart({ stretch, ...rest }: ChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const heights = heightsOf(stretch);
  const points = pointsInRange(stretch).filter(point => heights && heights.of(point) !== null);
  const [low = null, high = null] = extent(points, point => heights!.of(point));
  const unit = format.heightUnit;

  return (
    <Plot
      label={t('chart.height', { low: format.height(low), high: format.height(high) })}
      xAxis={timeAxis(stretch, format)}
      yRange={low === null ? null : [format.inHeightUnit(low), format.inHeightUnit(high!)]}
      yUnit={heights ? t(heights.aboveSea ? 'chart.aboveSea' : 'chart.aboveLowest', { unit }) : ''}
      {...rest}
    >
      {scales => {
        const byPhase = strandsByLook(points, point => point.phase);
        const spotOf = (point: TrackPoint) =>
          [scales.x(point.t), scales.y(format.inHeightUnit(heights!.of(point)!))] as const;
        return (
          <>
            <Bands stretch={stretch} scales={scales} />
            {[...byPhase].map(([phase, strands]) => (
              <Stroke
                key={phase}
                {...phaseLook(phase, colors)}
                spots={strands.flatMap(strand => [null, ...strand.map(spotOf)])}
              />
            ))}
          </>
        );
      }}
    </Plot>
  );
});
