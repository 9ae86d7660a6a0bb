import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '~/util/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        {
          minHeight: SIZES.touch,
          minWidth: SIZES.touch,
          opacity: pressed || rest.disabled ? 0.6 : 1,
        },
        style,
      ]}
      {...rest}
    />
  );
}
