import type { ReactNode } from 'react';

import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

/** Out of the flow, so that the figure stays centred. */
const BESIDE = { position: 'absolute', right: 0, bottom: '8%' } as const;

/** The card that takes the screen's spare height. */
export function HeroCard({ children }: { children: ReactNode }) {
  return (
    <Card style={{ flexGrow: 1, justifyContent: 'space-evenly', gap: 0, paddingVertical: SPACE.s }}>
      {children}
    </Card>
  );
}

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** For a screen without room. */
  small?: boolean;
}

/** The one figure to be read at arm's length. A unit takes the place of the label. */
export function Hero({ label, value, unit, small }: Props) {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={small && unit ? { flex: 1.2 } : null}
    >
      <AppText size={small ? 'smallHero' : 'hero'} weight="heavy" centered tabular>
        {value}
      </AppText>
      <AppText
        size={small ? 'small' : 'title'}
        maxScale={unit ? 1 : 1.2}
        weight="bold"
        color="muted"
        centered
        style={unit && !small ? BESIDE : null}
      >
        {unit ?? label}
      </AppText>
    </Column>
  );
}
