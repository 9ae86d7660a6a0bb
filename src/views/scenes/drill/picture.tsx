import { range } from 'd3-array';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { Drawing } from '~/lib/coaching/drills';
import { RAD_PER_DEG } from '~/util/math';
import { SIZES } from '~/util/theme';
import { Stroke } from '~/views/components/chart/stroke';

const BOX = { width: 300, height: 210, margin: 20 };
const STEPS = 24;
/** Which phases of a turn are marked, from 0 at one change of side to 1 at the next. */
const MARKED: Record<Drawing['marked'], (phase: number) => boolean> = {
  start: phase => phase <= 0.35,
  middle: phase => phase >= 0.3 && phase <= 0.7,
  end: phase => phase >= 0.65,
  change: phase => phase <= 0.17 || phase >= 0.83,
  whole: () => true,
};
const SKI = { halfLength: 13, apart: 3.5, wedgeDeg: 17 };

/** The track from above, with the fall line dashed and the skis at two places. */
export function Picture({
  drawing: { turns, width, marked, skis },
  label,
}: {
  drawing: Drawing;
  label: string;
}) {
  const colors = useTheme();
  const pitch = (BOX.height - 2 * BOX.margin) / turns;
  const reach = pitch * (0.15 + 0.65 * width);
  // Each turn is half an ellipse, flattened toward a wave as it gets narrower.
  const at = (u: number) => {
    const down = u - (width * Math.sin(2 * Math.PI * u)) / (2.4 * Math.PI);
    return [BOX.width / 2 + reach * Math.sin(Math.PI * u), BOX.margin + pitch * down] as const;
  };
  const phases = range(turns * STEPS + 1).map(step => step / STEPS);
  const bottom = BOX.height - 6;

  const pair = (u: number, wedge: boolean) => {
    const [[x, y], [nextX, nextY]] = [at(u), at(u + 0.01)];
    const heading = Math.atan2(nextY - y, nextX - x) / RAD_PER_DEG;
    return (
      <G transform={`translate(${x} ${y}) rotate(${heading})`}>
        {[-1, 1].map(side => (
          <Line
            key={side}
            x1={-SKI.halfLength}
            x2={SKI.halfLength}
            transform={`translate(0 ${side * (wedge ? 1.8 : 1) * SKI.apart}) rotate(${wedge ? -side * SKI.wedgeDeg : 0})`}
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
      </G>
    );
  };

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={SIZES.trace - 30} viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
        <Rect width={BOX.width} height={BOX.height} rx={SIZES.corner} fill={colors.liftSoft} />
        <Path d={`M${BOX.width / 2} 6V${bottom}`} stroke={colors.muted} strokeDasharray="4 5" />
        <Path
          d={`M${BOX.width / 2 - 5} ${bottom - 7}l5 7l5 -7`}
          stroke={colors.muted}
          fill="none"
        />
        <Stroke stroke={colors.muted} strokeWidth={2} spots={phases.map(at)} />
        <Stroke
          stroke={colors.accent}
          strokeWidth={6}
          spots={phases.map(u => (MARKED[marked](u % 1) ? at(u) : null))}
        />
        {pair(0.25, skis !== 'parallel')}
        {pair(turns - 0.25, skis === 'wedge')}
      </Svg>
    </View>
  );
}
