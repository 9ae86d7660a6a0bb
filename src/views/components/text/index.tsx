import { Text, type TextProps } from 'react-native';
import { scale, verticalScale } from 'react-native-size-matters';

import { useTheme } from '~/hooks/useTheme';
import { useSettingsStore } from '~/store/settings';
import { clamp } from '~/util/math';
import { FONTS, TEXT_SIZES, type ColorName } from '~/util/theme';

/** Figures that fill the screen follow the phone's size, not the text size. */
const PHONE_SCALES: Partial<Record<keyof typeof TEXT_SIZES, number>> = {
  display: Math.min(1, scale(1)),
  smallHero: Math.min(1, scale(1)),
  hero: clamp(Math.min(verticalScale(1) ** 2, 1.1 * scale(1)), 0.75, 1.3),
};

export const HERO_HEIGHT = TEXT_SIZES.hero * PHONE_SCALES.hero!;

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
  const phoneScale = PHONE_SCALES[size];
  const fontSize = TEXT_SIZES[size] * (phoneScale ?? Math.min(textScale, maxScale ?? Infinity));

  return (
    <Text
      maxFontSizeMultiplier={phoneScale ? 1 : maxScale}
      style={[
        { color: colors[color], fontFamily: FONTS[weight], fontSize, flexShrink: 1 },
        // Digits have no descenders, so the room kept for those can go to other figures.
        (size === 'hero' || size === 'smallHero') && { lineHeight: fontSize },
        centered && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}

/** A remark in small print. */
export function Note(props: AppTextProps) {
  return <AppText size="small" color="muted" {...props} />;
}
