import { Text, type TextProps } from 'react-native';
import { moderateScale } from 'react-native-size-matters';

import { useTheme } from '~/hooks/useTheme';
import { useSettingsStore } from '~/store/settings';
import { FONTS, TEXT_SIZES, type ColorName } from '~/util/theme';

/** Figures that fill the screen's width shrink with a narrow phone. */
const WIDTH_SCALE = Math.min(1, moderateScale(1, 1));

export interface AppTextProps extends TextProps {
  size?: keyof typeof TEXT_SIZES;
  weight?: keyof typeof FONTS;
  color?: ColorName;
  centered?: boolean;
  /** Digits of one width, for figures that change or line up. */
  tabular?: boolean;
  /** The most that the app's text size, and the system's, may each enlarge it. */
  maxScale?: number;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  centered,
  tabular,
  maxScale,
  style,
  ...rest
}: AppTextProps) {
  const colors = useTheme();
  const textScale = useSettingsStore(state => state.textScale);
  const fillsWidth = size === 'hero' || size === 'display';
  const fontSize =
    TEXT_SIZES[size] * (fillsWidth ? WIDTH_SCALE : Math.min(textScale, maxScale ?? Infinity));

  return (
    <Text
      maxFontSizeMultiplier={fillsWidth ? 1 : maxScale}
      style={[
        { color: colors[color], fontFamily: FONTS[weight], fontSize, flexShrink: 1 },
        centered && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
