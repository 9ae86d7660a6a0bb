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

/** Totals, three to a row, or two where that leaves none alone. */
export function FigureGrid({ figures, color, fixed }: Props) {
  const shown = figures.filter(figure => figure !== false);
  const share = shown.length === 4 ? '50%' : '33%';

  return (
    <Line style={{ flexWrap: 'wrap', alignItems: 'flex-start', gap: 0, rowGap: SPACE.m }}>
      {shown.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={{ flexGrow: 1, flexBasis: share }}
        >
          <AppText size="title" maxScale={1} weight="heavy" color={color} centered tabular>
            {value}
          </AppText>
          <AppText size="small" maxScale={fixed ? 1 : 1.2} color={color ?? 'muted'} centered>
            {label}
          </AppText>
        </Column>
      ))}
    </Line>
  );
}
