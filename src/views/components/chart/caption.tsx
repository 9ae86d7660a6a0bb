import { Text, type TextProps } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { FONTS, TEXT_SIZES } from '~/util/theme';

/** Text inside a drawing. */
export function Caption(props: TextProps) {
  return (
    <Text
      fill={useTheme().muted}
      fontFamily={FONTS.regular}
      fontSize={TEXT_SIZES.tiny}
      {...props}
    />
  );
}
