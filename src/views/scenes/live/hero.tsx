import type { ReactNode } from 'react';

import { Card } from '~/views/components/card';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

/** The card that takes the screen's spare height. */
export function HeroCard({ children }: { children: ReactNode }) {
  return <Card style={{ flexGrow: 1, justifyContent: 'space-evenly', gap: 0 }}>{children}</Card>;
}

/** The one figure to be read at arm's length. With a unit, that stands in place of the label. */
export function Hero({ label, value, unit }: { label: string; value: string; unit?: string }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
      <AppText size="hero" weight="heavy" centered tabular>
        {value}
      </AppText>
      <AppText size="title" maxScale={1.2} weight="bold" color="muted" centered>
        {unit ?? label}
      </AppText>
    </Column>
  );
}
