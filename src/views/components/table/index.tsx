import { useTheme } from '~/hooks/useTheme';
import { SIZES, SPACE } from '~/util/theme';

import { Column, Line } from '../stack';
import { AppText } from '../text';

const CELL = { flex: 1, textAlign: 'right' } as const;
const LABEL = { flex: 1.5 };

export interface TableRow {
  label: string;
  values: string[];
}

/** Two columns of figures side by side. */
export function Table({
  heads,
  rows,
  testID,
}: {
  heads: string[];
  rows: TableRow[];
  testID: string;
}) {
  const text = { size: 'small', maxScale: 1.25 } as const;
  const rule = {
    borderTopWidth: SIZES.hairline,
    borderColor: useTheme().border,
    paddingTop: SPACE.xs,
  };
  return (
    <Column gap="xs" testID={testID}>
      <Line aria-hidden>
        <Column style={LABEL} />
        {heads.map((head, i) => (
          <AppText key={i} {...text} color="muted" style={CELL}>
            {head}
          </AppText>
        ))}
      </Line>
      {rows.map(({ label, values }) => (
        <Line
          key={label}
          accessible
          role="group"
          style={rule}
          aria-label={`${label}: ${heads.map((head, i) => `${head} ${values[i]}`).join(', ')}`}
        >
          <AppText {...text} style={LABEL}>
            {label}
          </AppText>
          {values.map((value, i) => (
            <AppText key={i} {...text} weight="bold" tabular style={CELL}>
              {value}
            </AppText>
          ))}
        </Line>
      ))}
    </Column>
  );
}
