import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDelete } from '~/hooks/useDelete';
import { useTheme } from '~/hooks/useTheme';
import type { Run } from '~/model/run';
import { SIZES } from '~/util/theme';
import { Icon } from '~/views/components/icon';
import { RunRow } from '~/views/components/run/row';

/** A run that asks to be deleted on a swipe, a long press or a screen reader's action. */
export function SwipeRow({ run }: { run: Run }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { deleteRuns } = useDelete();
  const row = useRef<SwipeableMethods>(null);
  const askToDelete = () => deleteRuns([run.id]);

  // The list reuses rows for other runs.
  useEffect(() => row.current?.reset(), [run.id]);

  return (
    <Swipeable
      ref={row}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpen={() => {
        row.current?.close();
        askToDelete();
      }}
      renderRightActions={() => (
        <View
          style={{
            width: SIZES.glove,
            backgroundColor: colors.alert,
            alignItems: 'center',
            justifyContent: 'center',
          }}
        >
          <Icon name="trash" color="onBrand" />
        </View>
      )}
    >
      <RunRow
        run={run}
        onLongPress={askToDelete}
        accessibilityActions={[{ name: 'delete', label: t('delete.action') }]}
        onAccessibilityAction={askToDelete}
      />
    </Swipeable>
  );
}
