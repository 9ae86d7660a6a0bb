import { greatest, max } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line } from 'react-native-svg';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { known, type TrackPoint } from '~/model/run';
import { FONTS } from '~/util/theme';

import { Caption } from '../chart/caption';
import { Plot } from '../chart/plot';
import { Stroke } from '../chart/stroke';
import { Bands, type ChartProps, pointsInRange } from './bands';
import { isPassage } from './looks';
import { timeAxis } from './timeAxis';

/** The points round a speed, and the max is not rounded. */
const ROUNDING_MPS = 0.01;

export const SpeedChart = memo(function SpeedChart({ stretch, ...rest }: ChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const { figures, range } = stretch;
  const points = pointsInRange(stretch);
  const peak = greatest(
    points.filter(point => point.phase === 'skiing'),
    point => point.speedMs ?? 0,
  );
  // The fastest moment of a damaged run may lie in a hole.
  const showsMax = (peak?.speedMs ?? 0) >= figures.maxSpeedMs - ROUNDING_MPS;
  const { maxSpeedMs, avgSpeedMs } = known(figures);
  const speeds = {
    max: format.speed(peak ? maxSpeedMs : null),
    average: format.speed(peak ? avgSpeedMs : null),
  };
  // Beside skiing, a vehicle's speed would own the axis. Its band is drawn, but not its line.
  const speedOf = ({ phase, speedMs }: TrackPoint) =>
    speedMs === null || (peak && phase === 'vehicle') ? null : format.inSpeedUnit(speedMs);

  return (
    <Plot
      label={t('summary.chart', speeds)}
      xAxis={timeAxis(stretch, format)}
      yRange={[0, max(points, speedOf) ?? 0]}
      yUnit={format.speedUnit}
      {...rest}
    >
      {scales => {
        const { x, y } = scales;
        const level = (mps: number) => y(format.inSpeedUnit(mps));
        const skied = (point: TrackPoint) => (isPassage(point.phase) ? null : speedOf(point));
        const spotsOf = (valueOf: typeof speedOf) =>
          points.flatMap(point => {
            const value = valueOf(point);
            const spot = value === null ? null : ([x(point.t), y(value)] as const);
            return point.afterGap ? [null, spot] : [spot];
          });
        return (
          <>
            <Bands stretch={stretch} scales={scales} />
            <Stroke stroke={colors.muted} strokeWidth={1} spots={spotsOf(speedOf)} />
            <Stroke stroke={colors.accent} spots={spotsOf(skied)} />
            {peak && (
              <Line
                x1={x(range[0])}
                x2={x(range[1])}
                y1={level(figures.avgSpeedMs)}
                y2={level(figures.avgSpeedMs)}
                stroke={colors.text}
                strokeDasharray="2 3"
              />
            )}
            {peak && showsMax && (
              <>
                <Circle cx={x(peak.t)} cy={level(figures.maxSpeedMs)} r={4} fill={colors.accent} />
                <Caption
                  x={x(peak.t)}
                  y={level(figures.maxSpeedMs) - 8}
                  textAnchor="middle"
                  fill={colors.text}
                  fontFamily={FONTS.bold}
                >
                  {format.speedFigure(figures.maxSpeedMs)}
                </Caption>
              </>
            )}
          </>
        );
      }}
    </Plot>
  );
});
