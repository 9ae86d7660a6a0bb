import type { ReactNode } from 'react';

import type { ColorName } from '~/util/theme';

import { Column, Line } from '../stack';
import { AppText } from '../text';

interface Props {
  label: string;
  value: string;
  /** Read out after the value. */
  unit?: string;
  large?: boolean;
  color?: ColorName;
}

/** A big number over its label. */
export function Figure({ label, value, unit = '', large, color }: Props) {
  return (
    <Column grow accessible role="group" aria-label={`${label}: ${value} ${unit}`.trim()}>
      <AppText
        size={large ? 'display' : 'figure'}
        maxScale={1}
        weight="heavy"
        color={color}
        centered
        tabular
      >
        {value}
      </AppText>
      <AppText size="small" maxScale={1.2} weight="bold" color={color ?? 'muted'} centered>
        {label}
      </AppText>
    </Column>
  );
}

export function FigureRow({ children }: { children: ReactNode }) {
  return <Line style={{ alignItems: 'flex-start' }}>{children}</Line>;
}
