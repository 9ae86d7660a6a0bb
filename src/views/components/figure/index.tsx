import type { ReactNode } from 'react';

import { type ColorName, SPACE } from '~/util/theme';

import { Column, Line } from '../stack';
import { AppText } from '../text';

interface Props {
  label: string;
  value: string;
  /** Read out after the value. */
  unit?: string;
  size?: 'title' | 'figure' | 'display';
  color?: ColorName;
  /** In a picture, the label does not follow the text size. */
  fixed?: boolean;
  /** The least of a row's width that it takes. By default the figures of a row share it. */
  share?: `${number}%`;
}

/** A big number over its label. */
export function Figure({ label, value, unit = '', size = 'figure', color, fixed, share }: Props) {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={share ? { flexGrow: 1, minWidth: share } : { flex: 1 }}
    >
      <AppText size={size} maxScale={1} weight="heavy" color={color} centered tabular>
        {value}
      </AppText>
      <AppText
        size="small"
        maxScale={fixed ? 1 : 1.15}
        weight={size === 'title' ? 'regular' : 'bold'}
        color={color ?? 'muted'}
        centered
      >
        {label}
      </AppText>
    </Column>
  );
}

export function FigureRow({ children }: { children: ReactNode }) {
  return <Line style={{ alignItems: 'flex-start' }}>{children}</Line>;
}

interface GridProps extends Pick<Props, 'color' | 'fixed'> {
  figures: (Pick<Props, 'label' | 'value'> | false)[];
}

/** Totals, three to a row, or two where that leaves none alone. */
export function FigureGrid({ figures, ...look }: GridProps) {
  const shown = figures.filter(figure => figure !== false);
  const share = shown.length === 4 ? '50%' : '33%';

  return (
    <Line style={{ flexWrap: 'wrap', alignItems: 'flex-start', gap: 0, rowGap: SPACE.m }}>
      {shown.map(figure => (
        <Figure key={figure.label} size="title" share={share} {...figure} {...look} />
      ))}
    </Line>
  );
}
