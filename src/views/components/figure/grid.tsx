import { type ColorName, SPACE } from '~/util/theme';

import { Column, Line } from '../stack';
import { AppText } from '../text';

interface GridFigure {
  label: string;
  value: string;
}

interface Props {
  figures: (GridFigure | false)[];
  color?: ColorName;
  /** In a picture, the text does not follow the text size. */
  fixed?: boolean;
}

/** Totals, three to a row. */
export function FigureGrid({ figures, color, fixed }: Props) {
  return (
    <Line style={{ flexWrap: 'wrap', alignItems: 'flex-start', gap: 0, rowGap: SPACE.m }}>
      {figures.map(
        figure =>
          figure && (
            <Column
              key={figure.label}
              accessible
              role="group"
              aria-label={`${figure.label}: ${figure.value}`}
              style={{ flexGrow: 1, minWidth: '33%' }}
            >
              <AppText size="title" maxScale={1} weight="heavy" color={color} centered tabular>
                {figure.value}
              </AppText>
              <AppText size="small" maxScale={fixed ? 1 : 1.2} color={color ?? 'muted'} centered>
                {figure.label}
              </AppText>
            </Column>
          ),
      )}
    </Line>
  );
}
