import { View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';

/** A thin bar, filled from 0 to 1. */
export function Meter({ fraction }: { fraction: number }) {
  const colors = useTheme();
  return (
    <View style={{ height: SPACE.s, backgroundColor: colors.border }}>
      <View style={{ flex: 1, width: `${fraction * 100}%`, backgroundColor: colors.accent }} />
    </View>
  );
}
