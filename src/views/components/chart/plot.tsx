import { nice, ticks } from 'd3-array';
import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { useFormat } from '~/hooks/useFormat';
import { useTheme } from '~/hooks/useTheme';
import { useWidth } from '~/hooks/useWidth';
import { clamp } from '~/util/math';
import { SIZES } from '~/util/theme';

import { Caption, useCaptionSize } from './caption';
import { Cursor } from './cursor';

/** In heights of a caption. The left has room for "10,000". */
const MARGIN = { top: 1.9, right: 1.9, bottom: 1.9, left: 3.7 };
const ROOM_A_TICK = 40;

export interface Scales {
  x(value: number): number;
  y(value: number): number;
  top: number;
  bottom: number;
}

export interface Axis {
  range: readonly [number, number];
  ticks: number[];
  label(value: number): string;
}

interface Props {
  label: string;
  xAxis: Axis;
  /** From 0, the y axis reaches up to a round number. Without this the chart has none. */
  yRange: readonly [number, number] | null;
  yUnit: string;
  height?: number;
  onPick(x: number): void;
  children(scales: Scales): ReactNode;
}

/** The labelled axes and grid of a chart. A tap or a drag picks a place along it. */
export function Plot(props: Props) {
  const { label, xAxis, yRange, yUnit, height = SIZES.chart, onPick, children } = props;
  const colors = useTheme();
  const format = useFormat();
  const em = useCaptionSize();
  const [width, onLayout] = useWidth();
  const [from, to] = xAxis.range;
  const tickCount = Math.floor(height / ROOM_A_TICK);
  const [least, most] = yRange ?? [0, 0];
  const reach = Math.max(most, least + tickCount);
  const [low, high] = least === 0 ? nice(0, reach, tickCount) : [least, reach];
  const [top, bottom, left] = [em * MARGIN.top, height - em * MARGIN.bottom, em * MARGIN.left];
  const span = width - left - em * MARGIN.right;
  const x = (value: number) => left + (span * (value - from)) / (to - from || 1);
  const y = (value: number) => bottom - ((bottom - top) * (value - low)) / (high - low);
  const pick = ({ nativeEvent }: GestureResponderEvent) =>
    onPick(from + (to - from) * clamp((nativeEvent.locationX - left) / span, 0, 1));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height, pointerEvents: 'box-only' }}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={pick}
      onResponderMove={pick}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Caption y={em}>{yUnit}</Caption>
          {(yRange ? ticks(low, high, tickCount) : []).map(tick => (
            <G key={tick}>
              <Line x1={left} x2={left + span} y1={y(tick)} y2={y(tick)} stroke={colors.border} />
              <Caption x={left - em / 2} y={y(tick) + em / 3} textAnchor="end">
                {format.number(low === -high ? Math.abs(tick) : tick)}
              </Caption>
            </G>
          ))}
          {xAxis.ticks.map(tick => (
            <Caption key={tick} x={x(tick)} y={height - em / 3} textAnchor="middle">
              {xAxis.label(tick)}
            </Caption>
          ))}
          {children({ x, y, top, bottom })}
          <Cursor x={value => x(clamp(value, from, to))} top={top} bottom={bottom} />
        </Svg>
      )}
    </View>
  );
}
