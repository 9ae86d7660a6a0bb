import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE, type ColorName } from '~/util/theme';

import { Icon, type IconName } from '../icon';
import { Tappable } from '../tappable';
import { AppText } from '../text';

const KINDS = {
  solid: { fill: 'brand', ink: 'onBrand', edge: 'brand' },
  outline: { fill: 'surface', ink: 'accent', edge: 'accent' },
  danger: { fill: 'surface', ink: 'danger', edge: 'danger' },
  ok: { fill: 'alertOk', ink: 'onAlertOk', edge: 'alertOk' },
  call: { fill: 'alertCall', ink: 'onBrand', edge: 'onBrand' },
} satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  /** For the slope: large enough for a glove. */
  huge?: boolean;
  /** Drawn behind the label. */
  backdrop?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, icon, kind = 'solid', huge, backdrop, style, ...rest }: Props) {
  const colors = useTheme();
  const { fill, ink, edge } = KINDS[kind];

  return (
    <Tappable
      style={[
        buttonStyles.button,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        huge && buttonStyles.huge,
        style,
      ]}
      {...rest}
    >
      {backdrop}
      {icon && <Icon name={icon} color={ink} size={huge ? SIZES.icon * 1.4 : SIZES.icon} />}
      <AppText
        size={huge ? 'figure' : 'body'}
        maxScale={huge ? 1.1 : undefined}
        weight="bold"
        color={ink}
        centered
      >
        {label}
      </AppText>
    </Tappable>
  );
}

export const buttonStyles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: SIZES.corner,
    borderWidth: 2,
  },
  huge: { minHeight: SIZES.glove },
});
