import type { ReactNode } from 'react';

import { Column, Line } from '../stack';
import { AppText } from '../text';

interface Props {
  title: string;
  when?: string;
  /** A style or a stage. */
  kind?: string | null;
  lead?: ReactNode;
  trail?: ReactNode;
}

/** Names the day, run, descent, visit or pupil that a screen is about. */
export function CardHead({ title, when, kind, lead, trail }: Props) {
  return (
    <Line gap="m">
      {lead}
      <Column grow>
        <AppText testID="title" role="heading" size="title" maxScale={1.2} weight="bold">
          {title}
        </AppText>
        {when && (
          <AppText size="small" color="muted" maxScale={1.3}>
            {when}
          </AppText>
        )}
        {kind && (
          <AppText testID="style" weight="bold" color="accent" maxScale={1.2}>
            {kind}
          </AppText>
        )}
      </Column>
      {trail}
    </Line>
  );
}
