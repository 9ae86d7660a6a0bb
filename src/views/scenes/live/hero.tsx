import type { ReactNode } from 'react';

import { Card } from '~/views/components/card';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

/** Out of the flow, so that the figure stays centred. */
const BESIDE = { position: 'absolute', right: 0, bottom: '8%' } as const;

/** The card that takes the screen's spare height. */
export function HeroCard({ children }: { children: ReactNode }) {
  return <Card style={{ flexGrow: 1, justifyContent: 'space-evenly', gap: 0 }}>{children}</Card>;
}

/** The one figure to be read at arm's length. A unit stands beside it, in place of the label. */
export function Hero({ label, value, unit }: { label: string; value: string; unit?: string }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
      <AppText size="hero" weight="heavy" centered tabular>
        {value}
      </AppText>
      <AppText
        size="title"
        maxScale={unit ? 1 : 1.2}
        weight="bold"
        color="muted"
        centered
        style={unit ? BESIDE : null}
      >
        {unit ?? label}
      </AppText>
    </Column>
  );
}
