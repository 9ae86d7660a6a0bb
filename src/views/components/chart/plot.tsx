import { nice, ticks } from 'd3-array';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useWidth } from '~/hooks/useWidth';
import { clamp } from '~/util/math';
import { SIZES } from '~/util/theme';

import { Caption } from './caption';

const MARGIN = { top: 22, right: 20, bottom: 22, left: 32 };
const Y_TICKS = 4;

export interface Scales {
  x(value: number): number;
  y(value: number): number;
  top: number;
  bottom: number;
}

interface Props {
  label: string;
  xRange: readonly [number, number];
  xTicks: number[];
  xLabel(value: number): string;
  /** The y axis runs from 0 to a round number at or above this. */
  yMax: number;
  yUnit: string;
  onDrag?(x: number): void;
  children(scales: Scales): ReactNode;
}

/** The labelled axes and grid of a chart. */
export function Plot({
  label,
  xRange: [from, to],
  xTicks,
  xLabel,
  yMax,
  yUnit,
  onDrag,
  children,
}: Props) {
  const colors = useTheme();
  const [width, onLayout] = useWidth();
  const [, yEnd] = nice(0, Math.max(yMax, Y_TICKS), Y_TICKS);
  const { top, left } = MARGIN;
  const bottom = SIZES.chart - MARGIN.bottom;
  const span = width - left - MARGIN.right;
  const x = (value: number) => left + (span * (value - from)) / (to - from || 1);
  const y = (value: number) => bottom - ((bottom - top) * value) / yEnd;
  const drag = ({ nativeEvent }: GestureResponderEvent) =>
    onDrag?.(from + (to - from) * clamp((nativeEvent.locationX - left) / span, 0, 1));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: SIZES.chart, pointerEvents: 'box-only' }}
      onLayout={onLayout}
      onStartShouldSetResponder={() => Boolean(onDrag)}
      onResponderGrant={drag}
      onResponderMove={drag}
    >
      {width > 0 && (
        <Svg width={width} height={SIZES.chart}>
          <Caption y={10}>{yUnit}</Caption>
          {ticks(0, yEnd, Y_TICKS).map(tick => (
            <G key={tick}>
              <Line x1={left} x2={left + span} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
              <Caption x={left - 6} y={y(tick) + 4} textAnchor="end">
                {tick}
              </Caption>
            </G>
          ))}
          {xTicks.map(tick => (
            <Caption key={tick} x={x(tick)} y={SIZES.chart - 4} textAnchor="middle">
              {xLabel(tick)}
            </Caption>
          ))}
          {children({ x, y, top, bottom })}
        </Svg>
      )}
    </View>
  );
}
