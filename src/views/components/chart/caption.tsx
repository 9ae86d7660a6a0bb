import { Text, type TextProps } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useSettingsStore } from '~/store/settings';
import { FONTS, TEXT_SIZES } from '~/util/theme';

/** Any larger, and the labels of an axis would run into each other on a small phone. */
const MAX_SCALE = 1.2;

export function useCaptionSize(): number {
  return useSettingsStore(state => TEXT_SIZES.tiny * Math.min(state.textScale, MAX_SCALE));
}

/** Text inside a drawing. */
export function Caption(props: TextProps) {
  return (
    <Text
      fill={useTheme().muted}
      fontFamily={FONTS.regular}
      fontSize={useCaptionSize()}
      {...props}
    />
  );
}
