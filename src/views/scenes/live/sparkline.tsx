import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useWidth } from '~/hooks/useWidth';
import { RECENT_S } from '~/lib/live/state';
import { useLiveStore } from '~/store/live';
import { SIZES, SPACE } from '~/util/theme';
import { Stroke } from '~/views/components/chart/stroke';

/** Keeps a shuffle in a queue from filling the height. */
const LEAST_TOP_MPS = 5;

/** The last minute's speed, newest at the right. */
export function Sparkline() {
  const colors = useTheme();
  const [width, onLayout] = useWidth();
  const speeds = useLiveStore(state => state.recentSpeeds);
  const top = Math.max(LEAST_TOP_MPS, ...speeds.map(speed => speed ?? 0));
  const floor = SIZES.sparkline - SPACE.xs;
  const x = (i: number) => (width - SPACE.xs) * (1 - (speeds.length - 1 - i) / RECENT_S);
  const y = (speed: number) => floor - ((floor - SPACE.xs) * speed) / top;

  return (
    <View aria-hidden onLayout={onLayout} style={{ height: SIZES.sparkline }}>
      <Svg width={width} height={SIZES.sparkline}>
        <Line x2={width} y1={floor} y2={floor} stroke={colors.border} />
        <Stroke
          stroke={colors.accent}
          strokeWidth={3}
          spots={speeds.map((speed, i) => (speed === null ? null : [x(i), y(speed)]))}
        />
      </Svg>
    </View>
  );
}
