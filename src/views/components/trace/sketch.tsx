import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { Sketch as Lines } from '~/model/day';
import { SIZES } from '~/util/theme';

import { Stroke } from '../chart/stroke';
import { Icon, type IconName } from '../icon';
import { type Box, fit, groundAround } from './camera';
import { spotsOf } from './strands';

interface Props extends Partial<Box> {
  lines: Lines;
  /** Stands in where there are no positions. */
  icon: IconName;
}

/** A trace to glance at: descents and lifts, without a scale or a place. */
export function Sketch({ lines, icon, width = SIZES.sketch, height = width }: Props) {
  const colors = useTheme();
  const box = { width, height };
  const ground = {
    ...box,
    backgroundColor: colors.page,
    borderRadius: SIZES.corner,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const origin = lines[0]?.points[0];
  if (!origin) {
    return (
      <View aria-hidden style={ground}>
        <Icon name={icon} size={height * 0.4} />
      </View>
    );
  }

  const strandsOf = (kind: Lines[number]['kind']) =>
    lines.filter(line => line.kind === kind).map(line => line.points.map(groundAround(origin)));
  const [lifts, descents] = [strandsOf('lift'), strandsOf('descent')];
  const camera = fit([...lifts, ...descents].flat(), box, height / 12);
  const weight = Math.sqrt(height / SIZES.sketch);
  return (
    <View aria-hidden testID="sketch" style={ground}>
      <Svg {...box}>
        <Stroke
          stroke={colors.lift}
          strokeWidth={0.8 * weight}
          strokeDasharray={[2 * weight, 3 * weight]}
          spots={spotsOf(lifts, camera, box)}
        />
        <Stroke
          stroke={colors.accent}
          strokeWidth={1.3 * weight}
          spots={spotsOf(descents, camera, box)}
        />
      </Svg>
    </View>
  );
}
