import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '~/util/theme';

import { Column } from '../stack';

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
  const { bottom } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const end = { paddingBottom: SPACE.m + (aboveTabs ? 0 : bottom) };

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
      {footer && (
        <Column gap="s" style={[{ padding: SPACE.m, paddingTop: SPACE.s }, end]}>
          {footer}
        </Column>
      )}
    </Column>
  );
}
