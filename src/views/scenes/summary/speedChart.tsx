import { greatest, max, pairs, range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Path } from 'react-native-svg';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import type { RunOverview } from '~/lib/storage/types';
import type { TrackPoint } from '~/model/run';
import { FONTS } from '~/util/theme';
import { SECOND_MS } from '~/util/time';
import { Caption } from '~/views/components/chart/caption';
import { Plot } from '~/views/components/chart/plot';
import { Stroke } from '~/views/components/chart/stroke';

import { FallMark } from './fallMark';

/** Steps that read well on a clock. */
const TICK_STEPS_S = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14400];
const MOST_TICKS = 4;

interface Props {
  overview: RunOverview;
  picked: TrackPoint | undefined;
  onPick(t: number): void;
}

export function SpeedChart({ overview: { run, points, falls }, picked, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const from = run.startedAt;
  const to = Math.max(run.endedAt ?? from, points.at(-1)!.t);
  const spanS = (to - from) / SECOND_MS;
  const stepS = TICK_STEPS_S.find(step => spanS / step < MOST_TICKS) ?? spanS;
  const peak = greatest(points, point => (point.phase === 'skiing' ? (point.speedMs ?? 0) : 0))!;
  const speeds = { max: format.speed(run.maxSpeedMs), average: format.speed(run.avgSpeedMs) };

  return (
    <Plot
      label={t('summary.chart', speeds)}
      xRange={[from, to]}
      xTicks={range(from, to + 1, stepS * SECOND_MS)}
      xLabel={time => format.duration((time - from) / SECOND_MS)}
      yMax={format.inSpeedUnit(max(points, point => point.speedMs) ?? 0)}
      yUnit={format.speedUnit}
      onDrag={onPick}
    >
      {({ x, y, top, bottom }) => {
        const level = (ms: number) => y(format.inSpeedUnit(ms));
        const lifts = pairs(points).filter(([, point]) => point.phase === 'lift');
        const spots = points.flatMap(({ t: time, speedMs, afterGap }) => {
          const spot = speedMs === null ? null : ([x(time), level(speedMs)] as const);
          return afterGap ? [null, spot] : [spot];
        });
        return (
          <>
            <Path
              fill={colors.liftSoft}
              d={lifts.map(([a, b]) => `M${x(a.t)} ${top}H${x(b.t)}V${bottom}H${x(a.t)}z`).join('')}
            />
            <Stroke stroke={colors.accent} spots={spots} />
            <Line
              x1={x(from)}
              x2={x(to)}
              y1={level(run.avgSpeedMs)}
              y2={level(run.avgSpeedMs)}
              stroke={colors.text}
              strokeDasharray="2 3"
            />
            <Circle cx={x(peak.t)} cy={level(run.maxSpeedMs)} r={4} fill={colors.accent} />
            <Caption
              x={x(peak.t)}
              y={level(run.maxSpeedMs) - 8}
              textAnchor="middle"
              fill={colors.text}
              fontFamily={FONTS.bold}
            >
              {format.speedFigure(run.maxSpeedMs)}
            </Caption>
            {falls.map(fall => (
              <FallMark key={fall.id} at={[x(fall.t), bottom]} />
            ))}
            {picked && (
              <Line
                x1={x(picked.t)}
                x2={x(picked.t)}
                y1={top}
                y2={bottom}
                stroke={colors.text}
                strokeWidth={2}
              />
            )}
          </>
        );
      }}
    </Plot>
  );
}
