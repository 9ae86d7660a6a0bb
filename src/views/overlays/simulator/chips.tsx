import type { ReactNode } from 'react';

import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';
import { Column, Line } from '~/views/components/stack';
import { Tappable } from '~/views/components/tappable';
import { AppText } from '~/views/components/text';

interface Props {
  label: string;
  on?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Chip({ label, on, ...rest }: Props) {
  const colors = useTheme();
  const look = {
    backgroundColor: on ? colors.brand : colors.alertCall,
    borderRadius: SIZES.corner,
    paddingHorizontal: SPACE.m,
  };

  return (
    <Tappable aria-pressed={on} {...rest} style={[look, { justifyContent: 'center' }]}>
      <AppText size="small" maxScale={1} weight="bold" color="onBrand" centered>
        {label}
      </AppText>
    </Tappable>
  );
}

export function ChipGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <AppText size="small" color="onBrand">
        {title}
      </AppText>
      <Line gap="xs" style={{ flexWrap: 'wrap' }}>
        {children}
      </Line>
    </Column>
  );
}
