import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '~/hooks/useTheme';
import { SPACE, type ColorName } from '~/util/theme';

export function LiveDot({ color = 'accent' }: { color?: ColorName }) {
  const faded = useSharedValue(0);
  useEffect(() => faded.set(withRepeat(withTiming(0.8, { duration: 800 }), -1, true)), [faded]);
  const flashing = useAnimatedStyle(() => ({ opacity: 1 - faded.get() }));
  const dot = {
    width: SPACE.m,
    height: SPACE.m,
    borderRadius: SPACE.m,
    backgroundColor: useTheme()[color],
  };

  return <Animated.View style={[dot, flashing]} />;
}
