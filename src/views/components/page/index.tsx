import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACE } from '~/util/theme';

import { Column } from '../stack';
import { useClearance } from './useClearance';

interface Props {
  children: ReactNode;
  /** Rows run from edge to edge; cards have a margin. */
  rows?: boolean;
  /** With less room between the cards, for a page that should not need scrolling. */
  tight?: boolean;
  /** Stays in view under the scrolling part. */
  footer?: ReactNode;
}

export function Page({ children, rows, tight, footer }: Props) {
  const end = { paddingBottom: SPACE.m + useClearance() };

  return (
    <Column grow>
      <ScrollView
        tabIndex={0}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          { flexGrow: 1 },
          !rows && { padding: SPACE.m, gap: SPACE.m },
          tight && { paddingVertical: SPACE.s, gap: SPACE.s },
          !footer && end,
        ]}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Column>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  const paddingBottom = SPACE.m + useClearance();
  return (
    <Column gap="s" style={{ padding: SPACE.m, paddingTop: SPACE.s, paddingBottom }}>
      {children}
    </Column>
  );
}
