import { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';

import type { Spot } from '../chart/path';

export function FallMark({ at: [x, y] }: { at: Spot }) {
  const colors = useTheme();
  return (
    <Path
      testID="fall-mark"
      d={`M${x} ${y - 8}l8 14h-16z`}
      fill={colors.danger}
      stroke={colors.surface}
      strokeWidth={1.5}
    />
  );
}
