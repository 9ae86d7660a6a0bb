import { greatest, max, range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Rect } from 'react-native-svg';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import type { RunOverview } from '~/lib/storage/types';
import { known, type TrackPoint } from '~/model/run';
import { clamp } from '~/util/math';
import { FONTS } from '~/util/theme';
import { SECOND_MS } from '~/util/time';
import { Caption } from '~/views/components/chart/caption';
import { Plot } from '~/views/components/chart/plot';
import { Stroke } from '~/views/components/chart/stroke';

import { FallMark } from './fallMark';
import { framedTimes } from './framing';
import { isPassage } from './passages';

/** Steps that read well on a clock. */
const TICK_STEPS_S = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14400];
const MOST_TICKS = 4;

interface Props {
  overview: RunOverview;
  picked: TrackPoint | undefined;
  onPick(t: number): void;
}

export function SpeedChart({ overview, picked, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useTheme();
  const { run, segments, falls, holes } = overview;
  const [from, to] = framedTimes(overview);
  const points = overview.points.filter(point => point.t >= from && point.t <= to);
  const spanS = (to - from) / SECOND_MS;
  const stepS = TICK_STEPS_S.find(step => spanS / step < MOST_TICKS) ?? spanS;
  const peak = greatest(
    points.filter(point => point.phase === 'skiing'),
    point => point.speedMs ?? 0,
  );
  // The run's fastest moment may lie in a hole.
  const showsMax = !holes || (peak?.speedMs ?? 0) >= run.maxSpeedMs;
  const { maxSpeedMs, avgSpeedMs } = known(run);
  const speeds = {
    max: format.speed(peak ? maxSpeedMs : null),
    average: format.speed(peak ? avgSpeedMs : null),
  };
  // Beside skiing, a vehicle's speed would own the axis. Its band is drawn, but not its line.
  const speedOf = ({ phase, speedMs }: TrackPoint) =>
    peak && phase === 'vehicle' ? null : speedMs;

  return (
    <Plot
      label={t('summary.chart', speeds)}
      xRange={[from, to]}
      xTicks={range(run.startedAt, to + 1, stepS * SECOND_MS).filter(time => time >= from)}
      xLabel={time => format.duration((time - run.startedAt) / SECOND_MS)}
      yMax={format.inSpeedUnit(max(points, speedOf) ?? 0)}
      yUnit={format.speedUnit}
      onDrag={onPick}
    >
      {({ x, y, top, bottom }) => {
        const level = (mps: number) => y(format.inSpeedUnit(mps));
        const across = (time: number) => x(clamp(time, from, to));
        const spotsOf = (drawn: (point: TrackPoint) => boolean) =>
          points.flatMap(point => {
            const speedMs = drawn(point) ? speedOf(point) : null;
            const spot = speedMs === null ? null : ([x(point.t), level(speedMs)] as const);
            return point.afterGap ? [null, spot] : [spot];
          });
        return (
          <>
            {segments.map(
              ({ kind, startT, endT }) =>
                isPassage(kind) && (
                  <Rect
                    key={startT}
                    x={across(startT)}
                    width={across(endT) - across(startT)}
                    y={top}
                    height={bottom - top}
                    fill={colors[`${kind}Soft`]}
                  />
                ),
            )}
            <Stroke stroke={colors.muted} strokeWidth={1} spots={spotsOf(() => true)} />
            <Stroke stroke={colors.accent} spots={spotsOf(point => !isPassage(point.phase))} />
            {peak && (
              <Line
                x1={x(from)}
                x2={x(to)}
                y1={level(run.avgSpeedMs)}
                y2={level(run.avgSpeedMs)}
                stroke={colors.text}
                strokeDasharray="2 3"
              />
            )}
            {peak && showsMax && (
              <>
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
              </>
            )}
            {falls.map(fall => (
              <FallMark key={fall.id} at={[x(fall.t), bottom]} />
            ))}
            {picked && (
              <Line
                x1={across(picked.t)}
                x2={across(picked.t)}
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
