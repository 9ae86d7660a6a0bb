import type { ViewProps } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';

import { Column } from '../stack';
import { AppText } from '../text';

export function Card({ title, children, style, ...rest }: ViewProps & { title?: string }) {
  const colors = useTheme();
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: SIZES.hairline,
    borderRadius: SIZES.corner,
    boxShadow: colors.shadow,
    padding: SPACE.m,
  };

  return (
    <Column gap="m" style={[look, style]} {...rest}>
      {title && (
        <AppText role="heading" weight="bold" size="title">
          {title}
        </AppText>
      )}
      {children}
    </Column>
  );
}
